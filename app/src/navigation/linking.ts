import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { appScheme, readInvitation } from '@timesheet/domain/members/addresses';
import type { Me } from '@timesheet/domain/members/contract';
import { hasTabs, reachableScreens } from './reachable';
import { places, tabs, type ScreenName } from './routes';

export type Linking = LinkingOptions<ParamListBase> &
  Required<Pick<LinkingOptions<ParamListBase>, 'getStateFromPath' | 'getPathFromState'>>;

/** One URL for each screen, whichever tab it is shown in. */
export function linkingFor(me: Me | null): Linking {
  const reachable = reachableScreens(me);
  const config = { screens: Object.fromEntries(reachable.map((name) => [name, places[name].path])) };
  return {
    prefixes: [appScheme],
    // The link that opened the app comes as the navigator's first state.
    getInitialURL: () => null,
    // Someone who is signed in is asked about an invitation, and stays where they are.
    filter: (url) => !(me && readInvitation(url)),

    getStateFromPath(path) {
      const found = getStateFromPath(path.replace(/#.*/, ''), config)?.routes[0];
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
