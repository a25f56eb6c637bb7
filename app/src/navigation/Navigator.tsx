import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createContext, useContext, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBarHeight } from '@/components/layout/Screen';
import { navigationTheme } from '@/constants/library-themes';
import { size } from '@/constants/theme';
import { useAfterQuiet } from '@/hooks/useAfterQuiet';
import { MeContext, useMe } from '@/hooks/useMe';
import { useIsWide, useTheme } from '@/hooks/useTheme';
import { CrashBoundary } from '@/screens/crash';
import { appNavigation } from './pages';
import { hasTabs, reachableScreens } from './reachable';
import { tabs, type ScreenName } from './routes';
import { ScreenByName } from './ScreenByName';
import { TabBar } from './TabBar';
import { createTrail, type Trail } from './trail';
import { useLinks } from './useLinks';

// Takes hidden tabs out of the page, and so out of the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const TrailContext = createContext<Trail | undefined>(undefined);

function ScreenStack({ first }: { first: ScreenName }): ReactElement {
  const trail = useContext(TrailContext);
  return (
    <Stack.Navigator
      initialRouteName={first}
      // From iOS 26 a swipe anywhere would go back, also one that paints days. The edge still does.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenListeners={{ beforeRemove: ({ target, data }) => trail?.noteRemoval(target, data.action.type) }}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
    >
      {reachableScreens(useContext(MeContext)).map((name) => (
        <Stack.Screen key={name} name={name} component={ScreenByName as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

/** The first screen's own requests and pictures go first. */
const otherTabsAfter = 1000;

function TabbedScreens(): ReactElement {
  const reachable = reachableScreens(useMe());
  const isWide = useIsWide();
  // The other tabs are drawn out of sight, so that they open at once.
  const lazy = !useAfterQuiet(otherTabsAfter);
  return (
    <TabBarHeight value={isWide ? 0 : size.tabBar}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ lazy, headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {Object.entries(tabs)
          .filter(([, { first }]) => reachable.includes(first))
          .map(([name, { first }]) => (
            <Tabs.Screen key={name} name={name}>
              {() => <ScreenStack first={first} />}
            </Tabs.Screen>
          ))}
      </Tabs.Navigator>
    </TabBarHeight>
  );
}

export function Navigator(): ReactElement {
  const me = useContext(MeContext);
  const theme = useTheme();
  const [trail] = useState(createTrail);
  return (
    <NavigationContainer
      ref={appNavigation}
      theme={useMemo(() => navigationTheme(theme), [theme])}
      {...useLinks(me, trail)}
    >
      <TrailContext value={trail}>
        {hasTabs(me) ? <TabbedScreens /> : <ScreenStack first={reachableScreens(me)[0]} />}
      </TrailContext>
    </NavigationContainer>
  );
}
