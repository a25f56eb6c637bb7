import type { Day } from '@timesheet/domain/calendar/dates';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { Ticks } from '@timesheet/domain/timesheet/crew-draft';
import { useAll } from '@/hooks/useApi';
import { call } from '@/services/api';
import { setDraft, useDrafts, type CrewDraft, type Drafts } from '@/services/drafts';

const noTicks: Ticks = {};

export const ticksOn = (drafts: Drafts, date: Day): Ticks => drafts[`crew/${date}`]?.ticks ?? noTicks;
export const draftOn = (date: Day): CrewDraft | undefined => useDrafts.getState().drafts[`crew/${date}`];
export const discardDraft = (date: Day): void => setDraft(`crew/${date}`, undefined);

/** A tap draws its own row and the totals again, and not the list. */
export const useTicks = (date: Day): Ticks => useDrafts(({ drafts }) => ticksOn(drafts, date));

/** `people` are those whom the change may tick. */
export function setTicks(date: Day, people: readonly PersonDay[], change: (ticks: Ticks) => Ticks): void {
  const draft = draftOn(date) ?? { ticks: noTicks, projectId: useDrafts.getState().drafts.site ?? null };
  const ticks = change(draft.ticks);
  const names = {
    ...draft.names,
    ...Object.fromEntries(people.filter(({ id }) => ticks[id]).map(({ id, name }) => [id, name])),
  };
  setDraft(`crew/${date}`, Object.values(ticks).some(Boolean) ? { ...draft, ticks, names } : undefined);
}

/** The site that the form's new days go to: its draft's, or else the one chosen last. */
export function useSite(date: Day): string | null {
  const chosenId = useDrafts(({ drafts }) => (drafts[`crew/${date}`] ?? { projectId: drafts.site ?? null }).projectId);
  const projects = useAll(call(projectRoutes.list));
  // A project that was deleted since it was chosen is let go. One that was just added may not be listed yet.
  return chosenId && projects.data?.every(({ id }) => id !== chosenId) && !projects.isLoading ? null : chosenId;
}

export function setSite(date: Day, projectId: string | null): void {
  setDraft('site', projectId);
  const draft = draftOn(date);
  if (draft) setDraft(`crew/${date}`, { ...draft, projectId });
}
