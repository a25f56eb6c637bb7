import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Me } from '@timesheet/domain/members/contract';
import { hasTabs, reachableScreens } from './reachable';
import { places, tabs, type ScreenName } from './routes';

/** One URL for each screen, whichever tab it is shown in. */
export function linkingFor(me: Me | null): LinkingOptions<ParamListBase> {
  const reachable = reachableScreens(me);
  const config = { screens: Object.fromEntries(reachable.map((name) => [name, places[name].path])) };
  return {
    prefixes: ['timesheet://'],

    getStateFromPath(path) {
      const found = getStateFromPath(path, config)?.routes[0];
      const name = (found?.name as ScreenName | undefined) ?? reachable[0];
      const tab = hasTabs(me) ? places[name].tab : undefined;
      const first = tab ? tabs[tab].first : reachable[0];
      const stack = { routes: [...(name === first ? [] : [{ name: first }]), { name, params: found?.params }] };
      return tab ? { routes: [{ name: tab, state: stack }] } : stack;
    },

    getPathFromState(state) {
      const { name = reachable[0], params } = findFocusedRoute(state) ?? {};
      // A tab that has not been drawn yet has no screen in the state.
      const route = name in tabs ? { name: tabs[name as keyof typeof tabs].first } : { name, params };
      return getPathFromState({ routes: [route] }, config);
    },
  };
}
