// Moves the crew drafts of earlier releases to today's keys, which name a date and a site.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Day } from '@timesheet/domain/calendar/dates';
import type { Ticks } from '@timesheet/domain/timesheet/crew-draft';
import type { CrewDraft } from './drafts';
import { userStorage } from './session';

interface OldDraft {
  ticks: Ticks;
  projectId: string | null;
  names?: Record<string, string>;
}

/** Says whether there were any. */
export async function moveOldDrafts(
  prefix: string,
  keys: readonly string[],
  store: (draft: CrewDraft) => Promise<void>,
): Promise<boolean> {
  const move = (date: Day, { ticks, projectId: site, names = {} }: OldDraft): Promise<void> =>
    store({ date, site, ticks, names });

  // 0.1.0 kept all dates under one key, among what a sign-out wipes.
  const first = await userStorage.getItem('crew-drafts');
  if (first) {
    const { byDate, projectId } = JSON.parse(first) as { byDate: Record<Day, OldDraft>; projectId: string | null };
    for (const [date, draft] of Object.entries(byDate)) await move(date, draft);
    await AsyncStorage.setItem(`${prefix}site`, JSON.stringify(projectId));
    await userStorage.removeItem('crew-drafts');
  }
  // 0.2.0 had one key for each date.
  const second = keys.filter((key) => /\/crew\/[\d-]+$/.test(key));
  for (const [key, stored] of await AsyncStorage.multiGet(second)) {
    if (stored) await move(key.slice(`${prefix}crew/`.length), JSON.parse(stored) as OldDraft);
    await AsyncStorage.removeItem(key);
  }
  return first !== null || second.length > 0;
}
