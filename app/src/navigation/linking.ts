import { getPathFromState, getStateFromPath, type InitialState } from '@react-navigation/native';
import type { Me } from '@timesheet/domain/members/contract';
import { isWide } from '@/hooks/useTheme';
import { moduleOf } from './modules';
import type { Page } from './pages';
import { hasTabs, reachableScreens } from './reachable';
import { places, tabs, type ScreenName } from './routes';

/** One URL for each screen, whichever tab it is shown in. */
const pathsOf = (names: string[]): { screens: Record<string, string> } => ({
  screens: Object.fromEntries(names.map((name) => [name, places[name as ScreenName].path])),
});

/** A path that names nothing for this user gives their first screen. */
export function pageAt(path: string, me: Me | null): Page {
  const reachable = reachableScreens(me);
  const found = getStateFromPath(path, pathsOf(reachable))?.routes[0];
  const name = (found?.name as ScreenName | undefined) ?? reachable[0];
  const tab = hasTabs(me) ? places[name].tab : undefined;
  // Beside the rail, Back leads to the screen's module, and not to the phone's menu.
  const below = [tab ? tabs[tab].first : reachable[0], tab && isWide() && moduleOf(name)];
  const routes = below.flatMap((screen) => (screen && screen !== name ? { name: screen } : []));
  return { tab, routes: [...routes, { name, params: found?.params }] };
}

export function pathOf({ routes }: Page): string {
  const shown = routes.slice(-1).map(({ name, params }) => ({ name, params }));
  return getPathFromState({ routes: shown }, pathsOf(shown.map(({ name }) => name)));
}

export const stateOf = ({ tab, routes }: Page): InitialState =>
  tab ? { routes: [{ name: tab, state: { routes } }] } : { routes };
