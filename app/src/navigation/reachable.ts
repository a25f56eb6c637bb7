import { allows } from '@timesheet/domain/access/permissions';
import type { Me } from '@timesheet/domain/members/contract';
import { places, type ScreenName } from './routes';

/** The screens that exist for this user, the one that they land on first. The others have no tab, row or URL. */
export function reachableScreens(me: Me | null): [ScreenName, ...ScreenName[]] {
  if (!me) return ['SignIn', 'SignUp', 'Join', 'NewPassword'];
  if (me.role === 'staff_viewer') return ['MyAccount', 'Settings'];
  const names = Object.keys(places) as ScreenName[];
  return ['Home', ...names.filter((name) => name !== 'Home' && places[name].tab && allows(me, places[name].access))];
}

export const hasTabs = (me: Me | null): boolean => me !== null && me.role !== 'staff_viewer';
