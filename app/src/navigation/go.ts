import {
  createNavigationContainerRef,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';

import { linking } from './linking';
import { isTab, screens, type ParamsOf, type ScreenName } from './screens';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Args<Name extends ScreenName> =
  Partial<ParamsOf<Name>> extends ParamsOf<Name>
    ? [params?: ParamsOf<Name>]
    : [params: ParamsOf<Name>];

let waiting: (() => void) | undefined;

/** Makes the move that a push asked for before the navigator was there. */
export function onNavigationReady() {
  waiting?.();
  waiting = undefined;
}

function open(name: string, params: object | undefined, replace = false) {
  if (!navigationRef.isReady()) waiting = () => open(name, params, replace);
  else if (isTab(name))
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: name, params }));
  else if (replace && !isTab(navigationRef.getCurrentRoute()?.name ?? '')) {
    navigationRef.dispatch(StackActions.replace(name, params));
  } else navigationRef.navigate(name, params);
}

/** Opens any feature's screen, from anywhere. */
export const go = <Name extends ScreenName>(name: Name, ...[params]: Args<Name>) =>
  open(name, params);

/** Like `go`, but Back skips the screen that is being left. */
export const redirect = <Name extends ScreenName>(name: Name, ...[params]: Args<Name>) =>
  open(name, params, true);

/** Opens a screen by its URL path, such as `/metrics/calls?location=…&days=7`. */
export function goToPath(path: string, { replace = false } = {}) {
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  open(route?.name ?? 'NotFound', route?.params, replace);
}

export const currentPath = () =>
  getPathFromState(navigationRef.getRootState() ?? { routes: [] }, linking.config);

export function goBack() {
  const { routes = [] } = navigationRef.getRootState() ?? {};
  const { tab } = screens[navigationRef.getCurrentRoute()?.name as ScreenName];
  // After a deep link, the tabs beneath have not been visited: show the one that is lit.
  const unvisited = routes.length === 2 && 'path' in (routes[1] ?? {}) && routes[1]?.path;
  if (tab && unvisited) open(tab, undefined);
  else if (navigationRef.canGoBack()) navigationRef.goBack();
  else open('Dashboard', undefined);
}

/** Returns to a screen further down, or takes this one's place if there is none. */
export const goBackTo = (name: ScreenName) => navigationRef.dispatch(StackActions.popTo(name));

/** The params of the screen that the caller is on. The name only gives them their type. */
export const useParams = <Name extends ScreenName>(_name: Name) =>
  (useRoute().params ?? {}) as ParamsOf<Name>;

/** Changes some params, and the URL, in place. `undefined` removes one. */
export function useSetParams<Name extends ScreenName>(_name: Name) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (params: Partial<ParamsOf<Name>>) => navigation.setParams(params);
}
