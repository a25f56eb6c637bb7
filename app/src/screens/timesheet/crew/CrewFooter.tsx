import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { totalsOf } from '@timesheet/domain/timesheet/crew-draft';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { SaveBar } from '@/components/form/SaveBar';
import { useLocale } from '@/hooks/useLocale';
import { summarise } from '../wording';
import { ticksOn, type DraftStore } from './drafts';
import type { CrewSave } from './useCrewSave';

interface Props {
  store: DraftStore;
  date: Day;
  crew: readonly PersonDay[];
  form: CrewSave;
}

export function CrewFooter({ store, date, crew, form }: Props): ReactElement {
  const locale = useLocale();
  const ticks = useStore(store, (drafts) => ticksOn(drafts, date));
  const totals = totalsOf(crew, ({ id }) => ticks[id]);
  const people = locale.t('marks.people', { count: totals.written });
  return (
    <SaveBar form={form} disabled={totals.written + totals.skipped === 0} summary={summarise(locale, totals, people)} />
  );
}
