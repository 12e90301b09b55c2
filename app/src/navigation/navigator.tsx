import { APP_LINK } from '@coached/domain/contract/link';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  type LinkingOptions,
  NavigationContainer,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { mapValues } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useOpenOnTap } from '../notifications/open.ts';
import { usePlatform } from '../platform/platform.ts';
import { useColors, useScheme } from '../ui/theme.ts';
import { useHasPainted } from '../ui/use-first-screen.ts';
import { useReopenPlayer } from '../workouts/player/use-stay-open.ts';
import { Guarded } from './guarded.tsx';
import { screens, tabs } from './screens.ts';
import { Shell } from './shell.tsx';
import { TabBar } from './tab-bar.tsx';
import { HOME_TABS, useRole } from './use-role.ts';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const HOME = { routes: [{ name: 'Tabs' }] };

function Tabs(): ReactNode {
  const role = useRole();
  const [home] = useState(HOME_TABS[role]);
  const buildsAhead = useHasPainted() && Platform.OS === 'web';
  useReopenPlayer();
  // Not in the shell, which mounts before the navigator can be told where to go.
  useOpenOnTap();
  return (
    <Tab.Navigator
      initialRouteName={home}
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <TabBar current={state.routes[state.index]?.name} />}
    >
      {Object.entries(tabs).map(([name, tab]) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            lazy: !(buildsAhead && tab.builtAhead && tab.role === role),
          }}
        >
          {({ route }) => <Guarded screen={tab} params={route.params} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function Navigator({ followsLink }: { followsLink: boolean }): ReactNode {
  const { links, network } = usePlatform();
  const { background } = useColors();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const linking = useMemo(
    (): LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> => ({
      prefixes: [APP_LINK, network.serverUrl],
      // The default misses a link opened at the sign-in screen, and gives up on a slow start.
      getInitialURL: links.opening,
      subscribe: links.onOpen,
      config: {
        initialRouteName: 'Tabs',
        screens: {
          Tabs: { screens: mapValues(tabs, ({ path }) => path) },
          ...mapValues(screens, ({ path }) => path),
        },
      },
    }),
    [links, network],
  );

  // Otherwise the next person to sign in on this phone is offered the same invite.
  useEffect(() => links.forget, [links]);

  return (
    <NavigationContainer
      linking={linking}
      initialState={followsLink ? undefined : HOME}
      theme={{ ...base, colors: { ...base.colors, background } }}
      // Each screen gives the page its own heading as a title.
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) => <Guarded screen={screen} params={route.params} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
