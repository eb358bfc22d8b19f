import { everyone } from '@icm/domain/api/access';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  useNavigationState,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { FeaturesContext, type ScreenDefinition } from '../feature';
import { useCan } from '../session/hooks';
import { useColors, useIsDark } from '../ui/theme';
import { FaultBoundary } from './fault-boundary';
import { RouterContext } from './go';
import { MoreScreen } from './more-screen';
import { ScreenContext } from './pages';
import { Shell } from './shell';
import { NotAllowed, NotFound } from './unavailable';

const Stack = createNativeStackNavigator();

const ownScreens: ScreenDefinition[] = [
  { path: '/more', title: 'More', section: 'more', listedAt: 0, component: MoreScreen },
  { path: '*', title: 'Not found', section: 'home', component: NotFound },
];

function ScreenFrame({
  screen,
  screens,
}: {
  screen: ScreenDefinition;
  screens: ScreenDefinition[];
}) {
  const mayOpen = useCan({ access: screen.access ?? everyone });
  const { key } = useRoute();
  // A browser's history grows all day. Screens from before the latest page do not stay mounted.
  const isLeftBehind = useNavigationState(({ routes }) =>
    routes
      .slice(routes.findIndex((route) => route.key === key) + 1)
      .some(
        ({ name, params = {} }) =>
          !('id' in params) &&
          screens.some(({ path, listedAt }) => path === name && listedAt !== undefined),
      ),
  );
  if (isLeftBehind && Platform.OS === 'web') return null;
  return (
    <ScreenContext value={screen}>
      <FaultBoundary>{mayOpen ? <screen.component /> : <NotAllowed />}</FaultBoundary>
    </ScreenContext>
  );
}

/** One stack of screens, each named by its address, inside the sidebar or the tabs. */
export function Navigator() {
  const features = useContext(FeaturesContext);
  const container = useNavigationContainerRef<ParamListBase>();
  const [{ screens, router, linking }] = useState(() => {
    const all = [...features.flatMap((feature) => feature.screens ?? []), ...ownScreens];
    const config = { screens: Object.fromEntries(all.map(({ path }) => [path, path])) };
    return {
      screens: all,
      router: { container, config },
      linking: { prefixes: ['icm://'], config },
    };
  });

  const [currentPath, setCurrentPath] = useState<string>();
  const notePath = () => setCurrentPath(container.getCurrentRoute()?.name);

  const [dark, { page }] = [useIsDark(), useColors()];
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }),
    [dark, page],
  );

  return (
    <RouterContext value={router}>
      <NavigationContainer
        ref={container}
        linking={linking}
        theme={theme}
        onReady={notePath}
        onStateChange={notePath}
      >
        <Shell current={screens.find(({ path }) => path === currentPath)}>
          <Stack.Navigator initialRouteName="/" screenOptions={{ headerShown: false }}>
            {screens.map((screen) => (
              <Stack.Screen
                key={screen.path}
                name={screen.path}
                options={({ route }) => ({
                  title: screen.title,
                  animation: screen.listedAt !== undefined && !route.params ? 'none' : 'default',
                })}
              >
                {() => <ScreenFrame screen={screen} screens={screens} />}
              </Stack.Screen>
            ))}
          </Stack.Navigator>
        </Shell>
      </NavigationContainer>
    </RouterContext>
  );
}
