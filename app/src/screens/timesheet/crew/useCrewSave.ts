import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { awaitsMark, entriesOf } from '@timesheet/domain/timesheet/crew-draft';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type Saver } from '@/hooks/useSave';
import { showToast } from '@/services/overlays';
import { refusedRows, requestToSave } from '../saving';
import { describeResult, listSome } from '../wording';
import { discardDraft, ticksOn, type DraftStore } from './drafts';

interface Options {
  store: DraftStore;
  date: Day;
  crew: readonly PersonDay[];
  projectId: string | null;
  onSaved(): void;
  onBadRow(staffId: string): void;
}

export interface CrewSave {
  saver: Saver;
  submit(): void;
  /** What the last save was refused for, by staff id. */
  problems?: ReadonlyMap<string, string>;
}

export function useCrewSave({ store, date, crew, projectId, onSaved, onBadRow }: Options): CrewSave {
  const locale = useLocale();
  const { t } = locale;
  const saver = useSave();
  const { undoAction } = useAction();
  const [problems, setProblems] = useState<Map<string, string>>();

  async function submit(): Promise<void> {
    const ticks = ticksOn(store.getState(), date);
    const early = crew.filter((person) => ticks[person.id] && date < person.start_date);
    const request = await requestToSave(locale, entriesOf(ticks, crew, date, projectId), {
      includes: (entry) => early.some(({ id }) => id === entry.staff_id),
      message: t('timesheet.beforeStart.people', {
        date: locale.day(date),
        names: listSome(
          locale,
          early.map(({ name }) => name),
        ),
      }),
    });
    if (!request) return;
    await saver.save(request, {
      onSaved(result) {
        const count = crew.filter((person) => awaitsMark(person, date) && !ticks[person.id]).length;
        const left = count > 0 ? ` ${t('timesheet.crew.notEntered', { count })}.` : '';
        onSaved();
        discardDraft(store, date);
        showToast({
          message: describeResult(locale, result, (entry) => entry.staff_name) + left,
          action: result.written > 0 ? undoAction(result.change_id) : undefined,
        });
      },
      onRefused(error) {
        const refused = refusedRows(locale, error, request.entries);
        setProblems(new Map(refused.map(({ entry, message }) => [entry.staff_id, message])));
        if (refused[0]) onBadRow(refused[0].entry.staff_id);
      },
    });
  }

  return { saver, submit: () => void submit(), problems: saver.error && problems };
}
