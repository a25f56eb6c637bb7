import { edit } from '@timesheet/domain/access/permissions';
import { monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { changeTicks, tickAll } from '@timesheet/domain/timesheet/crew-draft';
import { useEffect, useEffectEvent, useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { CardSlice } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { HeaderChip } from '@/components/layout/HeaderChip';
import { Blocks, Screen, useScreenScrolling } from '@/components/layout/Screen';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useToday } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { AddByName } from '../AddByName';
import { EntrySheet } from '../EntrySheet';
import { useRowScrolling } from '../useRowScrolling';
import { CrewFooter } from './CrewFooter';
import { CrewRow } from './CrewRow';
import { CrewTools } from './CrewTools';
import { DateBar } from './DateBar';
import { setTicks } from './drafts';
import { EveryoneRow } from './EveryoneRow';
import { GroupHeading } from './GroupHeading';
import { OtherDrafts } from './OtherDrafts';
import { useCrew } from './useCrew';
import { useCrewRows, type CrewListRow } from './useCrewRows';
import { useCrewSave } from './useCrewSave';
import { usePlace, useSiteNames } from './useSite';

const rowsInView = 7;

interface Props {
  date: Day;
  /** Without a date, the form goes back to today. */
  onDate(date?: Day): void;
}

export function CrewForm({ date, onDate }: Props): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const closedBooks = useClosedBooks(date);
  const mayEdit = useCan(timesheetRoutes.save.access);
  const canEdit = mayEdit && !closedBooks;
  const canAddStaff = useCan(edit('staff'));
  const [editedId, setEditedId] = useState<string>();

  const place = usePlace(date);
  const { site } = place;
  const siteNames = useSiteNames();
  const { query, isFromRoster, deletedNames } = useCrew(place);
  const crew = useSearch(query.data, nameOf).found;
  const { search, setSearch, found } = useSearch(crew, nameOf);
  const { rows, own, notStarted, isUnfolded, toggleFold } = useCrewRows(crew, search ? found : undefined, place);
  const { scrollTo, listProps } = useRowScrolling(rows);
  const today = useToday();
  const leftOut = deletedNames.length > 0 && t('timesheet.crew.deleted', { names: deletedNames.join(', ') });

  const form = useCrewSave({
    ...{ place, crew, siteNames, leftOut },
    onDone() {
      setSearch('');
      onDate(undefined);
      open('Home', { date: date < today ? date : undefined });
    },
    onBadRow(staffId) {
      setSearch('');
      scrollTo(staffId);
    },
  });
  const letGo = useEffectEvent(form.saver.letGo);
  useEffect(() => letGo(), [place]);

  const header = (
    <Blocks>
      <DateBar date={date} onDate={onDate} />
      {mayEdit && <OtherDrafts place={place} onDate={onDate} />}
      {mayEdit && !!closedBooks && <Notice message={closedBooks} />}
      {!!leftOut && (
        <Notice kind="warning" message={leftOut}>
          <Button
            look="plain"
            tone="orange"
            label={t('timesheet.crew.dropDraft')}
            onPress={() => setTicks(place, [], (ticks) => changeTicks({}, crew, (_, { id }) => ticks[id]))}
          />
        </Notice>
      )}
      {crew.length > 0 && <CrewTools {...{ place, crew, canEdit, search, setSearch }} />}
      <LoadState query={query} />
      {rows.length > 0 && (
        <EveryoneRow {...{ place, canEdit, notStarted }} people={own} inView={found} isSearching={search !== ''} />
      )}
    </Blocks>
  );
  const adding = canEdit && search.trim() !== '' && (
    <AddByName
      {...{ search, date, found }}
      onPick={(person) => {
        setTicks(place, [person], (ticks) => tickAll(ticks, [person]));
        setSearch(person.name);
      }}
    />
  );
  const empty = search ? (
    <EmptyState icon="search" message={t('common.nothingFound')} />
  ) : (
    <EmptyState
      icon="people-outline"
      message={t(canAddStaff ? 'timesheet.crew.empty' : 'timesheet.crew.emptyAskOwner')}
      action={canAddStaff && { label: t('staff.add'), onPress: () => open('StaffList') }}
    />
  );

  return (
    <Screen
      title={t('timesheet.title')}
      actions={
        <>
          {canOpen('PastDays') && (
            <HeaderChip
              icon="calendar-outline"
              label={t('timesheet.pastDays.title')}
              onPress={() => open('PastDays')}
            />
          )}
          <HeaderChip
            icon="apps-outline"
            tone="indigo"
            label={t('timesheet.month.title')}
            onPress={() => open('MonthSheet', { month: monthOf(date) })}
          />
        </>
      }
      footer={canEdit && crew.length > 0 && <CrewFooter {...{ place, crew, form, isFromRoster }} />}
    >
      <CrewList
        {...listProps}
        data={rows}
        ListHeaderComponent={header}
        ListEmptyComponent={adding ? null : query.data && empty}
        ListFooterComponent={adding || null}
        renderItem={({ item: row, index }) => (
          <CardSlice isFirst={false} isLast={index === rows.length - 1}>
            {'person' in row ? (
              <CrewRow
                key={`${date} ${site}`}
                {...{ place, siteNames, canEdit }}
                person={row.person}
                isFarDown={index >= rowsInView}
                problem={form.problems.get(row.id)}
                onOpen={setEditedId}
              />
            ) : (
              <GroupHeading group={row.id} people={row.people} {...{ site, isUnfolded }} onToggle={toggleFold} />
            )}
          </CardSlice>
        )}
      />
      {!!editedId && <EntrySheet staffId={editedId} date={date} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}

/** Its window is small, because Everyone draws each mounted row again. */
function CrewList(props: ComponentPropsWithRef<typeof FlatList<CrewListRow>>): ReactElement {
  return (
    <FlatList
      initialNumToRender={rowsInView}
      maxToRenderPerBatch={3}
      windowSize={3}
      {...useScreenScrolling()}
      {...props}
    />
  );
}
