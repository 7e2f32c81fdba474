import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';

import { scopeOf } from '../platform/identity';
import { useOptionalMe } from '../platform/session';
import { useColors, useLayout } from '../ui/theme';
import { navigationRef, onNavigationReady } from './go';
import { linking } from './linking';
import { ScreenFrame } from './screen-frame';
import { isTab, screenNames, screens, tabNames, type ScreenName } from './screens';
import { Slot } from './slot';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function Tabs() {
  const { phone } = useLayout();
  const ready = useOptionalMe()?.workspace.hasLocations;
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => phone && ready && <TabBar active={state.routes[state.index]?.name} />}
    >
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} component={ScreenFrame} />
      ))}
    </Tab.Navigator>
  );
}

const titleOf = (name = 'Dashboard') => screens[name as ScreenName]?.title ?? 'Dashboard';

/** Detail screens stack above the tabs. The sidebar stands outside both, so it stays in view. */
export function Navigator() {
  const colors = useColors();
  const { phone } = useLayout();
  const me = useOptionalMe();
  const [current, setCurrent] = useState<ScreenName>();
  const follow = () => setCurrent(navigationRef.getCurrentRoute()?.name as ScreenName);
  const info = current && screens[current];

  return (
    <NavigationContainer<ParamListBase>
      ref={navigationRef}
      linking={linking as LinkingOptions<ParamListBase>}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
      documentTitle={{ formatter: (_, route) => `${titleOf(route?.name)} · Local SEO` }}
      onStateChange={follow}
      onReady={() => {
        follow();
        onNavigationReady();
      }}
    >
      <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.canvas }}>
        {!phone && me?.workspace.hasLocations && !info?.bare && (
          <TabBar active={info?.tab ?? current} />
        )}
        <View style={{ flex: 1 }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {screenNames
              .filter((name) => !isTab(name))
              .map((name) => (
                <Stack.Screen key={name} name={name} component={ScreenFrame} />
              ))}
          </Stack.Navigator>
        </View>
      </View>
      {me && <Slot key={scopeOf(me)} name="root" />}
    </NavigationContainer>
  );
}
