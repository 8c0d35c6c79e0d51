import { Linking } from 'react-native';
import { scheme } from '../../app.json';
import { LINK_ROOT } from '../services/addresses';
import { DETAILS, TABS, TABS_ROUTE } from './screens';

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [`${scheme}://`],
  // React Navigation's own gives up after 150 ms, which a cold start on a slow phone outlasts.
  getInitialURL: () => Linking.getInitialURL().catch(() => null),
  config: {
    path: LINK_ROOT,
    initialRouteName: TABS_ROUTE,
    screens: { [TABS_ROUTE]: { screens: pathsOf(TABS) }, ...pathsOf(DETAILS) },
  },
};
