import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import type { Ticks } from '@timesheet/domain/timesheet/crew-draft';
import { useShallow } from 'zustand/react/shallow';
import { crewDraftName, crewDrafts, setDraft, useDrafts, type CrewDraft, type Drafts } from '@/services/drafts';
import { askForLastingStorage } from '@/services/lasting-storage';
import { confirm } from '@/services/overlays';
import type { Locale } from '@/utils/locale';

/** Which draft: a date and a site. */
export type Place = Pick<CrewDraft, 'date' | 'site'>;

const noTicks: Ticks = {};

export const ticksAt = (drafts: Drafts, place: Place): Ticks => drafts[crewDraftName(place)]?.ticks ?? noTicks;
export const draftAt = (place: Place): CrewDraft | undefined => useDrafts.getState().drafts[crewDraftName(place)];
const discardDraft = (place: Place): void => setDraft(crewDraftName(place), undefined);

/** A tap draws its own row and the totals again, and not the list. */
export const useTicks = (place: Place): Ticks => useDrafts(({ drafts }) => ticksAt(drafts, place));

/** The days that wait on this device, oldest first, apart from one. */
export const useWaitingDays = (except?: Place): CrewDraft[] =>
  useDrafts(
    useShallow(({ drafts }) =>
      crewDrafts(drafts).filter(({ date, site }) => date !== except?.date || site !== except.site),
    ),
  );

/** `people` are those whom the change may tick. */
export function setTicks(
  { date, site }: Place,
  people: readonly Pick<PersonDay, 'id' | 'name'>[],
  change: (ticks: Ticks) => Ticks,
): void {
  const draft = draftAt({ date, site });
  if (!draft) askForLastingStorage();
  const ticks = change(draft?.ticks ?? noTicks);
  const names = {
    ...draft?.names,
    ...Object.fromEntries(people.filter(({ id }) => ticks[id]).map(({ id, name }) => [id, name])),
  };
  setDraft(
    crewDraftName({ date, site }),
    Object.values(ticks).some(Boolean) ? { date, site, ticks, names } : undefined,
  );
}

/** Takes a date's ticks to another site's form. Those that `stay` are still saved on the site that they were made for. */
export function carryTicks(from: Place, site: string | null, { stay }: { stay: boolean }): void {
  const draft = draftAt(from);
  if (!draft || site === from.site) return;
  const people = Object.entries(draft.names).map(([id, name]) => ({ id, name }));
  const carried = Object.entries(draft.ticks).flatMap(([id, tick]) => {
    if (!tick) return [];
    const { project_id = from.site } = tick;
    return [[id, { ...tick, project_id: stay && project_id !== site ? project_id : undefined }]];
  });
  setTicks({ ...from, site }, people, (ticks) => ({ ...ticks, ...Object.fromEntries(carried) }));
  discardDraft(from);
}

export const chooseSite = (site: string | null): void => setDraft('site', site);

export async function discardAfterQuestion({ t }: Locale, place: Place, message: string): Promise<void> {
  const question = { title: t('common.discardTitle'), message, confirmLabel: t('timesheet.crew.dropDraft') };
  if (await confirm({ ...question, destructive: true })) discardDraft(place);
}
