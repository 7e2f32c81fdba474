import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';

import { isTab, screenNames, screens } from './screens';

type Routes = { Tabs: NavigatorScreenParams<ParamListBase> };

const pathsOf = (names: typeof screenNames) =>
  Object.fromEntries(names.map((name) => [name, screens[name].path]));

export const linking: LinkingOptions<Routes> = {
  // The systems hand over an https link only for the server that the app was built for.
  prefixes: ['localseo://', process.env.EXPO_PUBLIC_SERVER_URL ?? []].flat(),
  config: {
    // A deep link opens on top of the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: pathsOf(screenNames.filter(isTab)) },
      ...pathsOf(screenNames.filter((name) => !isTab(name))),
    },
  },
};
