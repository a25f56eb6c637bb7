import { useNavigation } from '@react-navigation/native';
import { useMe } from '@/hooks/useMe';
import { reachableScreens } from './reachable';
import { tabs, type Navigation, type ScreenName, type ScreenParams } from './routes';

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
      const payload = tab ? { name: tab, params: { screen: name, params, pop: true } } : { name, params };
      navigation.dispatch({ type: tab ? 'NAVIGATE' : 'PUSH', payload });
    },
    canOpen: (name) => reachableScreens(me).includes(name),
    back: navigation.goBack,
  };
}
