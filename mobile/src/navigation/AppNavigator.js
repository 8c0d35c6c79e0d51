import { DarkTheme, NavigationContainer, getStateFromPath } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { FailedWrites } from '../components/FailedWrites';
import { Outcome } from '../features/account/components/Outcome';
import { usePushDelivery } from '../features/notifications/usePushDelivery';
import { selectOpening, selectOutcome } from '../state/signInSlice';
import { layout, palette } from '../theme';
import { rootedPath } from '../utils/useOpenPath';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';
import { DETAILS, TABS_ROUTE } from './screens';
import { Whose } from './Whose';
import { Worded } from './Worded';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.brand },
};

// From iOS 26 a swipe anywhere goes back, and would take touches from the point keys and the bracket.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const TABS_OPTIONS = { contentStyle: layout.column };

// A link or a notification may turn the open screen to another match, which must start afresh.
const keyedById = ({ route, children }) =>
  route.name === TABS_ROUTE ? (
    children
  ) : (
    <Worded key={route.params?.id}>
      <Whose route={route}>{children}</Whose>
    </Worded>
  );

/** Whoever comes to the front gets new screens, so that nothing open or typed passes to them. */
export function AppNavigator() {
  const { count, route } = useSelector(selectOpening);
  const outcome = useSelector(selectOutcome);
  usePushDelivery();
  // An old sign-in may be refused while the link that opened the app is still being read.
  const hasOpened = useRef(false);
  const start = route === '/' && !hasOpened.current ? null : route;
  return (
    <>
      <NavigationContainer
        key={count}
        initialState={start ? getStateFromPath(rootedPath(start), linking.config) : undefined}
        onReady={() => (hasOpened.current = true)}
        linking={linking}
        theme={theme}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenLayout={keyedById} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name={TABS_ROUTE} component={RoleTabs} options={TABS_OPTIONS} />
          {DETAILS.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {outcome ? <Outcome /> : <FailedWrites />}
    </>
  );
}
