import { monthOf } from '@timesheet/domain/calendar/dates';
import { adjustmentRoutes, type Person } from '@timesheet/domain/staff/contract';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import { useState, type ReactElement } from 'react';
import type { Head } from '@/components/Balance';
import { Button } from '@/components/Button';
import { ScreenScroll } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { useNavigate } from '@/navigation/useNavigate';
import { NotesList } from '@/screens/notes';
import { PartyPayments, SummaryList, type Summary } from '@/screens/statements';
import { EntrySheet } from '@/screens/timesheet';
import { AdjustmentForm, AdjustmentSheet } from './AdjustmentSheet';
import { PersonMonth } from './PersonMonth';

interface Props {
  tab: 'timesheet' | 'payments' | 'summary' | 'notes' | undefined;
  person: Person;
  summary: Summary;
  head: Head;
}

export function PersonTab({ tab, person, summary, head }: Props): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [isAdjusting, setIsAdjusting] = useState(false);
  const canAdjust = useCan(adjustmentRoutes.create.access);

  const renderLineSheet = (line: StatementLine, close: () => void): ReactElement =>
    line.source === 'entry' ? (
      <EntrySheet staffId={person.id} date={line.date} onClose={close} />
    ) : (
      <AdjustmentSheet id={line.source_id} person={person} onClose={close} />
    );

  switch (tab) {
    case 'timesheet':
      return (
        <ScreenScroll>
          {head()}
          <PersonMonth staffId={person.id} month={month} onMonthChange={setMonth} />
          {canOpen('PastDays') && (
            <Button
              look="tinted"
              icon="calendar-outline"
              label={t('staff.pastDays')}
              onPress={() => open('PastDays', { staff_id: person.id, month })}
            />
          )}
        </ScreenScroll>
      );
    case 'summary':
      return <SummaryList summary={summary} head={head} renderLineSheet={renderLineSheet} />;
    case 'notes':
      return <NotesList link={{ type: 'staff', id: person.id }} header={head()} />;
    default:
      return (
        <>
          <PartyPayments
            subject={summary.subject}
            header={head(
              canAdjust && (
                <Button look="tinted" icon="add" label={t('adjustments.add')} onPress={() => setIsAdjusting(true)} />
              ),
            )}
            renderLineSheet={renderLineSheet}
          />
          {isAdjusting && <AdjustmentForm person={person} onClose={() => setIsAdjusting(false)} />}
        </>
      );
  }
}
