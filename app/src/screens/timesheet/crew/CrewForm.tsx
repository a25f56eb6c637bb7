import { monthOf, type Day } from '@timesheet/domain/calendar/dates';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { timesheetRoutes, type PersonDay } from '@timesheet/domain/timesheet/contract';
import { useEffect, useEffectEvent, useMemo, useState, type ComponentPropsWithRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/Button';
import { CardSlice } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Blocks, Screen, useScreenScrolling } from '@/components/layout/Screen';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { EntrySheet } from '../EntrySheet';
import { useClosedBooks } from '@/hooks/useClosedBooks';
import { useRowScrolling } from '../useRowScrolling';
import { CrewFooter } from './CrewFooter';
import { CrewRow } from './CrewRow';
import { CrewTools } from './CrewTools';
import { DateBar } from './DateBar';
import { projectOn, type DraftStore } from './drafts';
import { EveryoneRow } from './EveryoneRow';
import { OtherDrafts } from './OtherDrafts';
import { useCrew } from './useCrew';
import { useCrewSave } from './useCrewSave';

const rowsInView = 7;

interface Props {
  store: DraftStore;
  date: Day;
  /** Without a date, the form goes back to today. */
  onDate(date?: Day): void;
}

export function CrewForm({ store, date, onDate }: Props): ReactElement {
  const { t } = useLocale();
  const { open, canOpen } = useNavigate();
  const closedBooks = useClosedBooks(date);
  const mayEdit = useCan(timesheetRoutes.save.access);
  const canEdit = mayEdit && !closedBooks;
  const canAddStaff = useCan(staffRoutes.create.access);
  const [editedId, setEditedId] = useState<string>();

  const query = useCrew(date);
  const crew = useSearch(query.data, nameOf).found;
  const { search, setSearch, found } = useSearch(crew, nameOf);
  const rows = useMemo(
    () => [...found].sort((a, b) => Number(a.start_date > date) - Number(b.start_date > date)),
    [found, date],
  );
  const firstNotStarted = rows.find((person) => person.start_date > date);
  const { scrollTo, listProps } = useRowScrolling(rows);

  // A project that was deleted since it was chosen is let go.
  const chosenId = useStore(store, (drafts) => projectOn(drafts, date));
  const projects = useAll(call(projectRoutes.list)).data;
  const projectId = projects?.every(({ id }) => id !== chosenId) ? null : chosenId;

  const form = useCrewSave({
    ...{ store, date, crew, projectId },
    onSaved() {
      setSearch('');
      onDate(undefined);
      open('Home');
    },
    onBadRow(staffId) {
      setSearch('');
      scrollTo(staffId);
    },
  });
  const forgetFailure = useEffectEvent(form.saver.clearError);
  useEffect(() => forgetFailure(), [date]);

  const header = (
    <Blocks>
      <DateBar date={date} onDate={onDate} />
      {mayEdit && <OtherDrafts store={store} date={date} onDate={onDate} />}
      {mayEdit && !!closedBooks && <Notice message={closedBooks} />}
      {crew.length > 0 && <CrewTools {...{ store, date, crew, projectId, canEdit, search, setSearch }} />}
      <LoadState query={query} />
      {rows.length > 0 && <EveryoneRow {...{ store, date, canEdit }} people={rows} isSearching={search !== ''} />}
    </Blocks>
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
            <IconButton icon="time-outline" label={t('timesheet.pastDays.title')} onPress={() => open('PastDays')} />
          )}
          <IconButton
            tone="indigo"
            icon="apps"
            label={t('timesheet.month.title')}
            onPress={() => open('MonthSheet', { month: monthOf(date) })}
          />
        </>
      }
      footer={canEdit && crew.length > 0 && <CrewFooter {...{ store, date, crew, form }} />}
    >
      <CrewList
        {...listProps}
        data={rows}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data && empty}
        renderItem={({ item: person, index }) => (
          <CardSlice isFirst={false} isLast={index === rows.length - 1}>
            <CrewRow
              key={date}
              {...{ store, date, person, canEdit }}
              isFarDown={index >= rowsInView}
              isFirstNotStarted={person === firstNotStarted}
              problem={form.problems?.get(person.id)}
              onOpen={setEditedId}
            />
          </CardSlice>
        )}
      />
      {!!editedId && <EntrySheet staffId={editedId} date={date} onClose={() => setEditedId(undefined)} />}
    </Screen>
  );
}

/** Its window is small, because Everyone draws each mounted row again. */
function CrewList(props: ComponentPropsWithRef<typeof FlatList<PersonDay>>): ReactElement {
  return <FlatList initialNumToRender={rowsInView} windowSize={3} {...useScreenScrolling()} {...props} />;
}
