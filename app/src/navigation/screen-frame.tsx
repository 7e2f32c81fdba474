import {
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, type ComponentType } from 'react';
import { KeyboardAvoidingView, Platform, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthFinishScreen } from '../features/auth/auth-finish-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { DashboardScreen } from '../features/dashboard/dashboard-screen';
import { scopeOf } from '../platform/identity';
import { useOnline } from '../platform/online';
import {
  applySelectionParams,
  selectionParamNames,
  type SelectionParams,
} from '../platform/selection-params';
import { useAppState } from '../platform/store';
import { LoadFailed } from '../ui/lazy-part';
import { Screen } from '../ui/screen';
import { SkeletonRows } from '../ui/skeleton';
import { useColors, useLayout } from '../ui/theme';
import { ErrorBoundary } from './error-boundary';
import { Header } from './header';
import { isTab, screens, type ScreenName } from './screens';
import { lazyFeatures } from './slot';
import { StatusStrips } from './status-strips';

/** The screens that a visit can start with, which therefore wait for no further code. */
const firstScreens: Partial<Record<ScreenName, ComponentType>> = {
  SignIn: SignInScreen,
  AuthFinish: AuthFinishScreen,
  Dashboard: DashboardScreen,
};

// A browser's keyboard would still reach a tab that is only covered by another.
const coveredStyle = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

function LazyScreen({ name }: { name: ScreenName }) {
  const { part, failed } = lazyFeatures.usePart();
  const Loaded = part?.features.find((feature) => feature.screens[name])?.screens[name];
  if (Loaded) return <Loaded />;
  return (
    <Screen>{failed ? <LoadFailed onRetry={lazyFeatures.preload} /> : <SkeletonRows />}</Screen>
  );
}

/** Moves a link's selection into the store, and out of the URL, where it would go stale. */
function useSelectionFromLink(name: ScreenName, ready: boolean) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const params: SelectionParams | undefined = useRoute().params;
  const follows = screens[name].follows ?? (isTab(name) ? 'location' : undefined);
  useEffect(() => {
    const given =
      ready && follows ? selectionParamNames[follows].filter((key) => params?.[key]) : [];
    if (given.length === 0) return;
    applySelectionParams(Object.fromEntries(given.map((key) => [key, params?.[key]])));
    navigation.setParams(Object.fromEntries(given.map((key) => [key, undefined])));
  }, [follows, navigation, params, ready]);
}

/**
 * Surrounds every screen. What a screen still needs (a session, a connection, locations) is asked
 * for in its place, so that its link survives.
 */
export function ScreenFrame() {
  const name = useRoute().name as ScreenName;
  const { me, known } = useAppState((state) => state.session);
  const online = useOnline();
  const focused = useIsFocused();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { phone } = useLayout();
  const needs = screens[name].needs ?? (isTab(name) ? 'locations' : 'session');

  let shown = name;
  if (needs !== 'nothing' && !me) shown = 'SignIn';
  else if (needs === 'locations' && !me?.workspace.hasLocations) shown = 'Import';
  useSelectionFromLink(name, shown === name && !!me);

  if (!known && online && name !== 'AuthFinish') return null;
  if (shown !== name && !focused) return null;
  const First = firstScreens[shown];
  const aboveTabs = phone && isTab(name) && shown === name;
  const bare = screens[shown].bare;
  return (
    <KeyboardAvoidingView
      key={needs === 'nothing' ? null : scopeOf(me)}
      behavior="padding"
      style={[{ flex: 1, backgroundColor: colors.canvas }, !focused && coveredStyle]}
    >
      <View
        style={{ height: insets.top, backgroundColor: bare ? colors.canvas : colors.surface }}
      />
      <View
        style={{
          flex: 1,
          paddingBottom: aboveTabs ? 0 : insets.bottom,
          paddingRight: insets.right,
        }}
      >
        {!bare && <Header name={shown === 'Import' ? shown : name} />}
        <StatusStrips key={scopeOf(me)} />
        <View role="main" style={{ flex: 1 }}>
          <ErrorBoundary>{First ? <First /> : <LazyScreen name={shown} />}</ErrorBoundary>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
