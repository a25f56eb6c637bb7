import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { DayMark } from '@/components/DayMark';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useApi } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useHeld';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { EntryForm } from './EntryForm';
import { useClosedBooks } from './useClosedBooks';
import { describeEntry } from './wording';

interface Props {
  staffId: string;
  date: Day;
  /** The project that a new entry starts with. */
  projectId?: string;
  onClose(): void;
}

/** Adds, edits or deletes one person's day. It only shows the day when the member or the closed books allow no change. */
export function EntrySheet({ staffId, date, projectId, onClose }: Props): ReactElement {
  const locale = useLocale();
  const closedBooks = useClosedBooks(date);
  const canEdit = useCan(timesheetRoutes.save.access);
  const query = useApi(call(timesheetRoutes.days, { query: { staff_id: staffId, from: date, to: date } }));
  const day = useFirstFresh(query)[0]?.items[0];

  const title = joinFacts(day?.name, locale.day(date, 'withWeekday'));
  if (day && canEdit && !closedBooks) return <EntryForm {...{ title, day, date, projectId, onClose }} />;
  return (
    <Sheet title={title} onClose={onClose}>
      {!day && <LoadState query={{ ...query, data: undefined }} />}
      {day && (
        <ListRow
          leading={day.entry && <DayMark dayType={day.entry.day_type} />}
          title={day.entry ? describeEntry(locale, day.entry) : locale.t('timesheet.notEntered')}
          value={day.entry?.amount ? locale.money(day.entry.amount) : undefined}
        />
      )}
      {canEdit && !!closedBooks && <Notice message={closedBooks} />}
    </Sheet>
  );
}
