import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { palette } from '../theme';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';
import { DETAILS, TABS_ROUTE } from './screens';
import { Worded } from './Worded';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.brand },
};

// From iOS 26 a swipe anywhere goes back, and would take touches from the point keys and the bracket.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// A link or a notification may turn the open screen to another match, which must start afresh.
const keyedById = ({ route, children }) =>
  route.name === TABS_ROUTE ? children : <Worded key={route.params?.id}>{children}</Worded>;

export function AppNavigator() {
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={keyedById} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={TABS_ROUTE} component={RoleTabs} />
        {DETAILS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
