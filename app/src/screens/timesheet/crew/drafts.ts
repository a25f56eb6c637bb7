import type { Day } from '@timesheet/domain/calendar/dates';
import type { Ticks } from '@timesheet/domain/timesheet/crew-draft';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { userStorage } from '@/services/session';

interface Draft {
  ticks: Ticks;
  projectId: string | null;
}

interface Drafts {
  /** Only dates that have a tick. */
  byDate: Partial<Record<Day, Draft>>;
  /** The project last chosen on this device, which a new draft starts with. */
  projectId: string | null;
}

/** A store, so that a tap draws its own row and the totals again, and not the list. */
export type DraftStore = StoreApi<Drafts>;

const storageKey = 'crew-drafts';
const noTicks: Ticks = {};

export const ticksOn = ({ byDate }: Drafts, date: Day): Ticks => byDate[date]?.ticks ?? noTicks;
export const projectOn = (drafts: Drafts, date: Day): string | null => (drafts.byDate[date] ?? drafts).projectId;

export function setTicks(store: DraftStore, date: Day, change: (ticks: Ticks) => Ticks): void {
  store.setState((drafts) => {
    const ticks = change(ticksOn(drafts, date));
    const { [date]: _replaced, ...others } = drafts.byDate;
    const isEmpty = !Object.values(ticks).some(Boolean);
    return { byDate: isEmpty ? others : { ...others, [date]: { ticks, projectId: projectOn(drafts, date) } } };
  });
}

export const discardDraft = (store: DraftStore, date: Day): void => setTicks(store, date, () => noTicks);

export function setProject(store: DraftStore, date: Day, projectId: string | null): void {
  store.setState(({ byDate }) => ({
    projectId,
    byDate: byDate[date] ? { ...byDate, [date]: { ...byDate[date], projectId } } : byDate,
  }));
}

/** The half-filled crew forms, once they are read from the device. Every change is written back at once. */
export function useDraftStore(): DraftStore | undefined {
  const [store, setStore] = useState<DraftStore>();
  useEffect(() => {
    void userStorage.getItem(storageKey).then((stored) => {
      const drafts = createStore<Drafts>(() =>
        stored ? (JSON.parse(stored) as Drafts) : { byDate: {}, projectId: null },
      );
      drafts.subscribe((state) => void userStorage.setItem(storageKey, JSON.stringify(state)));
      setStore(drafts);
    });
  }, []);
  return store;
}
