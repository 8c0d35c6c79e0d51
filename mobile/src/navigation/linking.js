import { LINK_ROOT } from '../services/addresses';
import { DETAILS, TABS } from './screens';

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: ['pelota://'],
  config: {
    path: LINK_ROOT,
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(DETAILS) },
  },
};
