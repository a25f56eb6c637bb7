import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { awaitsMark, changesDeletedDay, entriesOf, totalsOf } from '@timesheet/domain/timesheet/crew-draft';
import { groupCrew } from '@timesheet/domain/timesheet/crew-groups';
import { fullDay, isOvertimeAllowed } from '@timesheet/domain/timesheet/rules';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type Saver } from '@/hooks/useSave';
import { nameOf } from '@/hooks/useSearch';
import { crewDraftName, draftShelf } from '@/services/drafts';
import { showToast } from '@/services/overlays';
import { describeDropped, refusedRows, requestToSave } from '../saving';
import { describePlace, describeResult, listSome } from '../wording';
import { draftAt, type Place } from './drafts';

interface Options {
  place: Place;
  crew: readonly CrewMember[];
  siteNames: ReadonlyMap<string | null, string>;
  /** Says who is in the draft and cannot be saved. */
  leftOut: string | false;
  /** Saved or kept. */
  onDone(): void;
  onBadRow(staffId: string): void;
}

export interface CrewSave {
  saver: Saver;
  submit(): void;
  keep(): void;
  /** What the last save was refused for, by staff id. */
  problems: ReadonlyMap<string, string>;
}

export function useCrewSave({ place, crew, siteNames, leftOut, onDone, onBadRow }: Options): CrewSave {
  const locale = useLocale();
  const { t } = locale;
  const { date, site } = place;
  const saver = useSave();
  const { announce } = useAction();

  function submit(): void {
    const ticks = draftAt(place)?.ticks ?? {};
    const early = crew.filter((person) => ticks[person.id] && date < person.start_date);
    const entries = entriesOf(ticks, crew, date, site);
    const request = (): ReturnType<typeof requestToSave> =>
      requestToSave(locale, entries, {
        includes: (entry) => early.some(({ id }) => id === entry.staff_id),
        message: t('timesheet.beforeStart.people', {
          date: locale.day(date),
          names: listSome(locale, early.map(nameOf)),
        }),
        rest: totalsOf(crew, (person) => (early.includes(person) ? undefined : ticks[person.id])),
      });
    void saver.save(request, {
      draft: crewDraftName(place),
      title: describePlace(locale, place, siteNames),
      onSaved(result) {
        const count = groupCrew(crew, date, site).own.filter(
          (person) => awaitsMark(person, date) && !ticks[person.id],
        ).length;
        const left = count > 0 && `${t('timesheet.crew.notEntered', { count })}.`;
        const deleted = crew.filter((person) => changesDeletedDay(person, ticks[person.id] ?? fullDay)).map(nameOf);
        onDone();
        const ticked = Object.values(ticks).flatMap((tick) => (tick ? [tick.project_id ?? site] : []));
        const sites = [...new Set(ticked)].flatMap((id) => siteNames.get(id) ?? []);
        const sentences = [
          sites.length > 0 && `${sites.join(', ')}:`,
          describeResult(locale, result, 'savedPeople', (entry) => entry.staff_name) +
            describeDropped(locale, entries.length, result),
          left,
          leftOut,
          deleted.length > 0 && t('timesheet.crew.deletedDays', { names: listSome(locale, deleted) }),
        ];
        announce(sentences.filter(Boolean).join(' '), result);
      },
      onRefused(error, sent) {
        const [first] = refusedRows(locale, { error, sent });
        if (first) onBadRow(first.entry.staff_id);
      },
    });
  }

  /** Each tap has stored the draft already. This waits for the storage, and checks what Save would check. */
  async function keep(): Promise<void> {
    const draft = draftAt(place);
    const wrong = crew.find(({ id }) => !isOvertimeAllowed(draft?.ticks[id]?.overtime_hours ?? 0));
    if (wrong) return onBadRow(wrong.id);
    if (!(await draftShelf().set(crewDraftName(place), draft))) return showToast({ message: t('errors.not_kept') });
    saver.letGo();
    onDone();
  }

  const problems = new Map(refusedRows(locale, saver).map(({ entry, message }) => [entry.staff_id, message]));
  return { saver, submit, keep: () => void keep(), problems };
}
