import type { Day } from '@timesheet/domain/calendar/dates';
import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { awaitsMark, changesDeletedDay, entriesOf } from '@timesheet/domain/timesheet/crew-draft';
import { groupCrew } from '@timesheet/domain/timesheet/crew-groups';
import { fullDay } from '@timesheet/domain/timesheet/rules';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type Saver } from '@/hooks/useSave';
import { nameOf } from '@/hooks/useSearch';
import { showToast } from '@/services/overlays';
import { refusedRows, useRequestToSave } from '../saving';
import { describeResult, listSome } from '../wording';
import { changeDraft, discardDraft, draftOn } from './drafts';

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
  problems?: ReadonlyMap<string, string>;
}

export function useCrewSave({ date, crew, site, siteName, leftOut, onSaved, onBadRow }: Options): CrewSave {
  const locale = useLocale();
  const { t } = locale;
  const saver = useSave();
  const requestToSave = useRequestToSave();
  const { undoAction } = useAction();
  const [problems, setProblems] = useState<Map<string, string>>();

  async function submit(): Promise<void> {
    const ticks = draftOn(date)?.ticks ?? {};
    const early = crew.filter((person) => ticks[person.id] && date < person.start_date);
    const request = await requestToSave(saver, entriesOf(ticks, crew, date, site), {
      includes: (entry) => early.some(({ id }) => id === entry.staff_id),
      message: t('timesheet.beforeStart.people', {
        date: locale.day(date),
        names: listSome(locale, early.map(nameOf)),
      }),
    });
    if (!request) return;
    await saver.save(request, {
      subject: date,
      onSaved(result) {
        const count = groupCrew(crew, date, site).own.filter(
          (person) => awaitsMark(person, date) && !ticks[person.id],
        ).length;
        const left = count > 0 && `${t('timesheet.crew.notEntered', { count })}.`;
        const deleted = crew.filter((person) => changesDeletedDay(person, ticks[person.id] ?? fullDay)).map(nameOf);
        onSaved();
        discardDraft(date);
        showToast({
          message: [
            siteName && `${siteName}:`,
            describeResult(locale, result, 'savedPeople', (entry) => entry.staff_name),
            left,
            leftOut,
            deleted.length > 0 && t('timesheet.crew.deletedDays', { names: listSome(locale, deleted) }),
          ]
            .filter(Boolean)
            .join(' '),
          action: result.written > 0 ? undoAction(result.change_id) : undefined,
        });
      },
      onRefused(error) {
        if (error.isIndefinite) changeDraft(date, { isInDoubt: true });
        const refused = refusedRows(locale, error, request.entries);
        setProblems(new Map(refused.map(({ entry, message }) => [entry.staff_id, message])));
        if (refused[0]) onBadRow(refused[0].entry.staff_id);
      },
    });
  }

  return { saver, submit: () => void submit(), problems: saver.error && problems };
}
