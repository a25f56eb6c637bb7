// The last known crew and sites. They are stored apart from the cache, which a new release throws away.
import type { Day } from '@timesheet/domain/calendar/dates';
import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { rosterOf, type Roster } from '@timesheet/domain/timesheet/waiting-days';
import { create } from 'zustand';
import { cacheKey, userStorage, useSession } from './session';

export interface StoredRoster extends Roster {
  sites: { id: string; name: string }[];
}

const rosterKey = 'roster';

export const useRoster = create<{ roster?: StoredRoster }>(() => ({}));

export async function keepRoster(
  date: Day,
  crew: readonly CrewMember[],
  projects: StoredRoster['sites'],
): Promise<void> {
  const roster = { ...rosterOf(date, crew), sites: projects.map(({ id, name }) => ({ id, name })) };
  useRoster.setState({ roster });
  await userStorage.setItem(rosterKey, JSON.stringify(roster));
}

interface CachedAnswer {
  queryKey: [path: string, shape: string, id: null, query: { date?: Day }];
  state: { data: unknown };
}

/** Version 0.2.0 had the crew only in its cache. */
async function takeFromOldCache(): Promise<void> {
  const cache = JSON.parse((await userStorage.getItem(cacheKey)) ?? 'null');
  const answers: CachedAnswer[] = cache?.clientState.queries ?? [];
  const lists = (path: string): CachedAnswer[] =>
    answers.filter(({ queryKey }) => queryKey[0] === path && queryKey[1] === 'all');
  const dateOf = ({ queryKey }: CachedAnswer): Day => queryKey[3].date ?? '';
  const [crew] = lists('/timesheet/crew').sort((one, other) => dateOf(other).localeCompare(dateOf(one)));
  const projects = (lists('/taken-projects')[0]?.state.data ?? []) as StoredRoster['sites'];
  if (crew) await keepRoster(dateOf(crew), crew.state.data as CrewMember[], projects);
}

/** At launch, before the cache is opened. */
export async function restoreRoster(): Promise<void> {
  const stored = await userStorage.getItem(rosterKey);
  if (stored) useRoster.setState({ roster: JSON.parse(stored) as StoredRoster });
  else if (useSession.getState().me?.permissions.timesheet === 'edit') await takeFromOldCache();
}

useSession.subscribe(({ me }, before) => {
  if (!before.me || (me?.user_id === before.me.user_id && me.permissions.timesheet !== 'none')) return;
  useRoster.setState({ roster: undefined });
  if (me?.user_id === before.me.user_id) void userStorage.removeItem(rosterKey);
});
