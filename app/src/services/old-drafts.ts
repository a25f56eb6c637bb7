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

async function move(prefix: string, date: Day, { ticks, projectId: site, names }: OldDraft): Promise<void> {
  const key = `${prefix}crew/${date}/${site ?? 'none'}`;
  const newer = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as CrewDraft | null;
  const draft: CrewDraft = { date, site, ticks: { ...ticks, ...newer?.ticks }, names: { ...names, ...newer?.names } };
  await AsyncStorage.setItem(key, JSON.stringify(draft));
}

export async function moveOldDrafts(prefix: string, keys: readonly string[]): Promise<void> {
  // 0.1.0 kept all dates under one key, among what a sign-out wipes.
  const first = await userStorage.getItem('crew-drafts');
  if (first) {
    const { byDate, projectId } = JSON.parse(first) as { byDate: Record<Day, OldDraft>; projectId: string | null };
    for (const [date, draft] of Object.entries(byDate)) await move(prefix, date, draft);
    await AsyncStorage.setItem(`${prefix}site`, JSON.stringify(projectId));
    await userStorage.removeItem('crew-drafts');
  }
  // 0.2.0 had one key for each date.
  for (const key of keys) {
    const date = /\/crew\/([\d-]+)$/.exec(key)?.[1];
    const stored = date && (await AsyncStorage.getItem(key));
    if (!stored) continue;
    await move(prefix, date, JSON.parse(stored) as OldDraft);
    await AsyncStorage.removeItem(key);
  }
}
