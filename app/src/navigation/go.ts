import {
  CommonActions,
  getStateFromPath,
  StackActions,
  useRoute,
  type LinkingOptions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../ui/confirm';
import { useIsWide } from '../ui/room';
import { useProvided } from '../ui/use-provided';
import { discardQuestion, hasUnsavedInput } from './leave-guard';
import { addressOf, ScreenContext, usePagesOf } from './pages';

export interface Router {
  container: NavigationContainerRef<ParamListBase>;
  config: LinkingOptions<ParamListBase>['config'];
}

export const RouterContext = createContext<Router | null>(null);

/** The `:name` parts and the query of the screen's address. */
export const useParams = <Name extends string = 'id'>() =>
  (useRoute().params ?? {}) as Partial<Record<Name, string>>;

/** Moves between screens by their addresses. */
export function useGo() {
  const { container, config } = useProvided(RouterContext);
  const confirm = useConfirm();
  const isWide = useIsWide();
  const screen = useContext(ScreenContext);
  const pages = usePagesOf()(screen?.section ?? 'home').map(addressOf);
  const parent = pages.filter((page) => screen?.path.startsWith(page)).at(-1) ?? pages[0] ?? '/';

  return useMemo(() => {
    const routeAt = (address: string) =>
      getStateFromPath(address, config)?.routes.at(-1) ?? { name: '/', params: {} };

    function to(address: string) {
      const { name, params } = routeAt(address);
      // Picking from a list that stays in view keeps that list's search and scroll position.
      const selectsInPlace =
        isWide && name.endsWith('?') && name === container.getCurrentRoute()?.name;
      container.dispatch(
        selectsInPlace
          ? CommonActions.replaceParams(params ?? {})
          : StackActions.push(name, params),
      );
    }

    function replace(address: string) {
      const { name, params } = routeAt(address);
      container.dispatch(StackActions.replace(name, params));
    }

    /** Opens a tab or a sidebar entry. A browser's Back returns from it; a phone's leads to Home. */
    async function toPage(address: string) {
      const { name, params } = routeAt(address);
      if (Platform.OS !== 'web') {
        const routes = name === '/' ? [{ name }] : [{ name: '/' }, { name, params }];
        return container.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
      }
      if (address === location.pathname) return;
      if (!hasUnsavedInput() || (await confirm(discardQuestion))) to(address);
    }

    /** After a reload there is nothing to go back to, so `fallback` is opened instead. */
    const back = (fallback = parent) =>
      container.canGoBack() ? container.goBack() : replace(fallback);

    return { to, replace, toPage, back };
  }, [container, config, confirm, isWide, parent]);
}
