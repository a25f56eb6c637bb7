import type { Day } from '@timesheet/domain/calendar/dates';
import { historyRoutes } from '@timesheet/domain/history/contract';
import { adjustmentRoutes } from '@timesheet/domain/staff/contract';
import { timesheetRoutes, type DatedDay } from '@timesheet/domain/timesheet/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DayMark } from '@/components/DayMark';
import { ListRow } from '@/components/ListRow';
import { RecordSheet } from '@/components/form/RecordSheet';
import { useApi } from '@/hooks/useApi';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { DifferenceSheet } from './DifferenceSheet';
import { EntryAuthors } from './EntryAuthors';
import { EntryForm } from './EntryForm';
import { describeDay } from './wording';

interface Props {
  staffId: string;
  date: Day;
  /** The project that a new entry starts with, in place of the person's usual one. */
  projectId?: string;
  onClose(): void;
}

/** Adds, edits or deletes one person's day. It only shows the day when the member or the closed books allow no change. */
export function EntrySheet({ staffId, date, projectId, onClose }: Props): ReactElement {
  const locale = useLocale();
  const query = useApi(call(timesheetRoutes.days, { query: { staff_id: staffId, from: date, to: date } }));
  const titleOf = (day: DatedDay | undefined): string => joinFacts(day?.name, locale.day(date, 'withWeekday'));
  const shown = query.data?.items[0];
  const canEdit = useCan(timesheetRoutes.save.access);
  const canSeeHistory = useCan(historyRoutes.list.access);
  const [canAdjust, isClosed] = [useCan(adjustmentRoutes.create.access), Boolean(useClosedBooks(date))];
  const [isAdjusting, setIsAdjusting] = useState(false);
  if (isAdjusting && shown) return <DifferenceSheet day={shown} {...{ date, onClose }} />;
  return (
    <RecordSheet
      query={{ ...query, data: shown }}
      rowId={canSeeHistory ? shown?.entry?.id : undefined}
      title={titleOf}
      canEdit={canEdit}
      dateOf={() => date}
      form={(day) => <EntryForm title={titleOf(day)} {...{ day, date, projectId, onClose }} />}
      facts={({ entry }) => (
        <>
          <ListRow
            leading={entry && <DayMark dayType={entry.day_type} />}
            title={entry ? joinFacts(describeDay(locale, entry), entry.note) : locale.t('timesheet.notEntered')}
            value={entry?.amount ? locale.money(entry.amount) : undefined}
          />
          {entry && <EntryAuthors entry={entry} />}
          {isClosed && canAdjust && (
            <Button
              look="tinted"
              label={locale.t('timesheet.entry.addDifference')}
              onPress={() => setIsAdjusting(true)}
            />
          )}
        </>
      )}
      onClose={onClose}
    />
  );
}
