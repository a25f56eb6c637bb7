import { allows, type Access } from '@timesheet/domain/access/permissions';
import { addDays, dayIn, type Day } from '@timesheet/domain/calendar/dates';
import type { Me } from '@timesheet/domain/members/contract';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSession } from '@/services/session';

/** Through context rather than the store, so that screens never see the moment of signing out. */
export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen');
  return me;
}

/** Give it a route's `access` to show a control only to those who may use it. */
export const useCan = (access: Access): boolean => allows(useMe(), access);

function everyMinute(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  return () => clearInterval(timer);
}

// Each row of a list asks, and looking a time zone up is slow.
let latest: { asked: string; today: Day } | undefined;

function todayIn(timeZone: string, clockError: number): Day {
  const asked = `${timeZone} ${clockError} ${Math.floor(Date.now() / 60_000)}`;
  if (latest?.asked !== asked) latest = { asked, today: addDays(dayIn(timeZone, new Date()), clockError) };
  return latest.today;
}

/** Today in the company's time zone. It moves on at midnight, also offline. */
export function useToday(): Day {
  const timeZone = useMe().company.time_zone;
  const clockError = useSession((session) => session.clockError);
  return useSyncExternalStore(everyMinute, () => todayIn(timeZone, clockError));
}
