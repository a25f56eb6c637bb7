import { StackActions, useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/useMe';
import { openFirstScreen } from './pages';
import { reachableScreens } from './reachable';
import { tabs, type Navigation, type ScreenName, type ScreenParams, type TabName } from './routes';

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

interface Navigate {
  /** A tab's first screen opens in its own tab, and any other over the current screen. */
  open<Name extends ScreenName>(...destination: Destination<Name>): void;
  canOpen(name: ScreenName): boolean;
  back(): void;
}

export function useNavigate(): Navigate {
  const navigation = useNavigation<Navigation>();
  const me = useMe();
  return {
    open(...[name, params]) {
      const [tab] = Object.entries(tabs).find(([, { first }]) => first === name) ?? [];
      if (tab) openFirstScreen(tab as TabName, name, params);
      else navigation.dispatch(StackActions.push(name, params));
    },
    canOpen: (name) => reachableScreens(me).includes(name),
    back: navigation.goBack,
  };
}
