// Opens a screen in another tab. The navigator's own way, by nested parameters, drops a form there without asking.
import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, TabName } from './routes';

interface Route {
  /** Only once it has been shown. */
  key?: string;
  name: string;
  params?: object;
}

/** What the user sees: the last of `routes`, over the screens that its Back button leads to. */
export interface Page {
  tab?: TabName;
  routes: Route[];
}

export const appNavigation = createNavigationContainerRef<ParamListBase>();

/** A tab has none until it is drawn. */
function stackOf(tab: TabName | undefined): NavigationState | undefined {
  const root = appNavigation.getRootState();
  const stack = tab ? root?.routes.find(({ name }) => name === tab)?.state : root;
  return stack?.stale === false ? stack : undefined;
}

export function pageInView(): Page | undefined {
  const root = appNavigation.getRootState();
  const tab = root?.type === 'tab' ? (root.routes[root.index]?.name as TabName) : undefined;
  const stack = stackOf(tab);
  return stack && { tab, routes: stack.routes };
}

function enter({ tab, routes }: Page, change: (shown: Route[]) => NavigationAction): void {
  const stack = stackOf(tab);
  // The tab goes first, so that a form which asks is in view.
  if (tab) appNavigation.dispatch(CommonActions.navigate(tab, stack ? undefined : { state: { routes } }));
  if (stack) appNavigation.dispatch({ ...change(stack.routes), target: stack.key });
}

export const openFirstScreen = (tab: TabName, name: ScreenName, params?: object): void =>
  enter({ tab, routes: [{ name, params }] }, () => CommonActions.navigate(name, params, { pop: true }));

/** Screens that are already in their place stay as they are, and other tabs are not touched. */
export function showPage(page: Page): void {
  enter(page, (shown) => {
    const routes = page.routes.map((route, index) => {
      const there = shown[index];
      const isSame = route.key ? route.key === there?.key : index === 0 || !(route.params ?? there?.params);
      if (there?.name !== route.name || !isSame) return route;
      return index < page.routes.length - 1 ? there : { ...there, params: route.params };
    });
    return CommonActions.reset({ routes });
  });
}
