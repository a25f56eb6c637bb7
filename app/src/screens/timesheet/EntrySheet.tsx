import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type PersonDay } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { DayMark } from '@/components/DayMark';
import { ListRow } from '@/components/ListRow';
import { RecordSheet } from '@/components/form/RecordSheet';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { EntryForm } from './EntryForm';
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
  const query = useApi(call(timesheetRoutes.days, { query: { staff_id: staffId, from: date, to: date } }));
  const titleOf = (day: PersonDay | undefined): string => joinFacts(day?.name, locale.day(date, 'withWeekday'));
  return (
    <RecordSheet
      query={{ ...query, data: query.data?.items[0] }}
      title={titleOf}
      canEdit={useCan(timesheetRoutes.save.access)}
      dateOf={() => date}
      form={(day) => <EntryForm title={titleOf(day)} {...{ day, date, projectId, onClose }} />}
      facts={({ entry }) => (
        <ListRow
          leading={entry && <DayMark dayType={entry.day_type} />}
          title={entry ? describeEntry(locale, entry) : locale.t('timesheet.notEntered')}
          value={entry?.amount ? locale.money(entry.amount) : undefined}
        />
      )}
      onClose={onClose}
    />
  );
}
