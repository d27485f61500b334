import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteParams } from './params';
import { screens, tabs } from './registry';
import { withoutFragment } from './linkToken';

// A browser's navigator is given no fragment, and would leave it in the address bar and the history.
if (Platform.OS === 'web')
  window.history.replaceState(window.history.state, '', withoutFragment(window.location.href));

export const linking: LinkingOptions<RouteParams> = {
  prefixes: ['hometowntax://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    // A link opens on top of the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(tabs.map(({ name, path }) => [name, path])) },
      ...Object.fromEntries(screens.map(([name, { path, parse }]) => [name, { path, parse }])),
    },
  },
  getStateFromPath: (path, options) => getStateFromPath(withoutFragment(path), options),
};
