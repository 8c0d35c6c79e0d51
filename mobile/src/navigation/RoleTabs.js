import { holdsRole } from '@pelota/rules/accounts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { usePushDelivery } from '../features/notifications/usePushDelivery';
import { watchTaps } from '../services/notifier';
import { useFreshUser } from '../user/useUser';
import { useOpenPath } from '../utils/useOpenPath';
import { BottomBar } from './BottomBar';
import { TABS } from './screens';
import { Worded } from './Worded';

const Tab = createBottomTabNavigator();

const renderBar = props => (
  <Worded>
    <BottomBar {...props} />
  </Worded>
);
const worded = ({ children }) => <Worded>{children}</Worded>;

/** The tabs that the user's roles grant. */
export function RoleTabs() {
  const user = useFreshUser();
  const openPath = useOpenPath();
  usePushDelivery();
  useEffect(() => watchTaps(openPath), [openPath]);
  return (
    <Tab.Navigator tabBar={renderBar} screenLayout={worded} screenOptions={{ headerShown: false }}>
      {TABS.filter(({ roles }) => !roles || holdsRole(user, roles)).map(
        ({ name, component, title, icon }) => (
          <Tab.Screen key={name} name={name} component={component} options={{ title, icon }} />
        ),
      )}
    </Tab.Navigator>
  );
}
