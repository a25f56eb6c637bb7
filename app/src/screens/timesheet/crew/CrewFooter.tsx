import type { Day } from '@timesheet/domain/calendar/dates';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { totalsOf, type Ticks } from '@timesheet/domain/timesheet/crew-draft';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { SaveBar } from '@/components/form/SaveBar';
import { useLocale } from '@/hooks/useLocale';
import { summarise } from '../wording';
import { useTicks } from './drafts';
import type { CrewSave } from './useCrewSave';

interface Props {
  date: Day;
  crew: readonly PersonDay[];
  form: CrewSave;
}

/** The totals follow a tap by a frame, so that the row under the thumb answers first. */
export function CrewFooter({ date, crew, form }: Props): ReactElement {
  const ticks = useDeferredValue(useTicks(date));
  return <Totals {...{ crew, form, ticks }} />;
}

const Totals = memo(function Totals({
  crew,
  form,
  ticks,
}: Pick<Props, 'crew' | 'form'> & { ticks: Ticks }): ReactElement {
  const locale = useLocale().brief;
  const totals = totalsOf(crew, ({ id }) => ticks[id]);
  const people = locale.t('marks.people', { count: totals.written });
  return (
    <SaveBar form={form} disabled={totals.written + totals.skipped === 0} summary={summarise(locale, totals, people)} />
  );
});
