import type { Day } from '@timesheet/domain/calendar/dates';
import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { awaitsMark, changesDeletedDay, entriesOf } from '@timesheet/domain/timesheet/crew-draft';
import { groupCrew } from '@timesheet/domain/timesheet/crew-groups';
import { fullDay } from '@timesheet/domain/timesheet/rules';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type Saver } from '@/hooks/useSave';
import { nameOf } from '@/hooks/useSearch';
import { refusedRows, requestToSave } from '../saving';
import { describeResult, listSome } from '../wording';
import { draftOn } from './drafts';

interface Options {
  date: Day;
  crew: readonly CrewMember[];
  site: string | null;
  siteName: string | null;
  /** Says who is in the draft and cannot be saved. */
  leftOut: string | false;
  onSaved(): void;
  onBadRow(staffId: string): void;
}

export interface CrewSave {
  saver: Saver;
  submit(): void;
  /** What the last save was refused for, by staff id. */
  problems: ReadonlyMap<string, string>;
}

export function useCrewSave({ date, crew, site, siteName, leftOut, onSaved, onBadRow }: Options): CrewSave {
  const locale = useLocale();
  const { t } = locale;
  const saver = useSave();
  const { announce } = useAction();

  function submit(): void {
    const ticks = draftOn(date)?.ticks ?? {};
    const early = crew.filter((person) => ticks[person.id] && date < person.start_date);
    const request = (): ReturnType<typeof requestToSave> =>
      requestToSave(locale, entriesOf(ticks, crew, date, site), {
        includes: (entry) => early.some(({ id }) => id === entry.staff_id),
        message: t('timesheet.beforeStart.people', {
          date: locale.day(date),
          names: listSome(locale, early.map(nameOf)),
        }),
      });
    void saver.save(request, {
      draft: `crew/${date}`,
      title: t('timesheet.crew.dayOf', { date: locale.day(date, 'withWeekday') }),
      onSaved(result) {
        const count = groupCrew(crew, date, site).own.filter(
          (person) => awaitsMark(person, date) && !ticks[person.id],
        ).length;
        const left = count > 0 && `${t('timesheet.crew.notEntered', { count })}.`;
        const deleted = crew.filter((person) => changesDeletedDay(person, ticks[person.id] ?? fullDay)).map(nameOf);
        onSaved();
        const sentences = [
          siteName && `${siteName}:`,
          describeResult(locale, result, 'savedPeople', (entry) => entry.staff_name),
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

  const problems = new Map(refusedRows(locale, saver).map(({ entry, message }) => [entry.staff_id, message]));
  return { saver, submit, problems };
}
