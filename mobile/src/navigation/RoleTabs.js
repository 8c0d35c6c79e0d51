import { holdsRole } from '@pelota/rules/people/accounts';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFreshUser } from '../user/useUser';
import { BottomBar } from './BottomBar';
import { OnceSeen } from './OnceSeen';
import { TABS } from './screens';
import { useNotificationTaps } from './useNotificationTaps';
import { Whose } from './Whose';
import { Worded } from './Worded';

const Tab = createBottomTabNavigator();

const renderBar = props => (
  <Worded>
    <BottomBar {...props} />
  </Worded>
);
const worded = ({ route, children }) => (
  <Worded>
    <OnceSeen>
      <Whose route={route}>{children}</Whose>
    </OnceSeen>
  </Worded>
);

/** The tabs that the user's roles grant. */
export function RoleTabs() {
  const user = useFreshUser();
  useNotificationTaps();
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
