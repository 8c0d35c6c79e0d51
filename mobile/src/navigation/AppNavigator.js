import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment } from 'react';
import { palette } from '../theme';
import { linking } from './linking';
import { RoleTabs } from './RoleTabs';
import { DETAILS } from './screens';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: palette.page, primary: palette.brand },
};

// A link or a notification may turn the open screen to another match, which must start afresh.
const keyedById = ({ route, children }) => <Fragment key={route.params?.id}>{children}</Fragment>;

export function AppNavigator() {
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={keyedById} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {DETAILS.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
