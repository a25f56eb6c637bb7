import { edit } from '@timesheet/domain/access/permissions';
import { zero } from '@timesheet/domain/money/decimal';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { balanceColumns, BalanceRow, moneyColumn } from '@/components/BalanceRow';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar, FilterButton } from '@/components/FilterBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Row } from '@/components/layout/Stack';
import { Segmented } from '@/components/Segmented';
import { TableRow, type TableColumn } from '@/components/Table';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useIsWide } from '@/hooks/useTheme';
import { useNavigate } from '@/navigation/useNavigate';
import { usePasteSheet } from '@/screens/paste';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { AddPersonSheet } from './AddPersonSheet';
import { WageChecks } from './wage-checks/WageChecks';

export function StaffListScreen(): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const isWide = useIsWide();
  const { open, canOpen } = useNavigate();
  const query = useAll(call(staffRoutes.list));
  const people = query.data ?? [];
  const { search, setSearch, found } = useSearch(query.data, nameOf);
  const [group, setGroup] = useState<'active' | 'inactive'>('active');
  const [showsFilters, setShowsFilters] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(edit('staff')) && { label: t('staff.add'), onPress: () => setIsAdding(true) };
  const paste = usePasteSheet();

  // A search looks through everyone, since who has left is often what the searcher does not know.
  const inactiveCount = people.filter(({ active }) => !active).length;
  const hasGroups = inactiveCount > 0 && !search;
  const rows = hasGroups ? found.filter(({ active }) => active === (group === 'active')) : found;

  const columns = isWide && staffColumns(locale, rows);

  const header = people.length > 0 && (
    <>
      <WageChecks />
      <FilterBar search={search} onSearch={setSearch}>
        {hasGroups && (
          <FilterButton count={group === 'active' ? 0 : 1} isOpen={showsFilters} onToggle={setShowsFilters} />
        )}
      </FilterBar>
      {hasGroups && showsFilters && (
        <Segmented<typeof group>
          label={t('common.status')}
          value={group}
          onChange={setGroup}
          segments={[
            { value: 'active', label: t('staff.activeCount', { count: people.length - inactiveCount }) },
            { value: 'inactive', label: t('staff.inactiveCount', { count: inactiveCount }) },
          ]}
        />
      )}
    </>
  );
  return (
    <Screen
      wide
      title={t('tabs.staff')}
      actions={
        add && (
          <>
            {people.length > 0 && <IconButton icon="clipboard-outline" {...paste.action} />}
            <IconButton icon="add" {...add} />
          </>
        )
      }
      buttons={
        people.length > 0 &&
        (add || canOpen('PayDay')) && (
          <Row>
            {add && <Button look="tinted" label={t('raise.open')} onPress={() => open('Raise')} />}
            {canOpen('PayDay') && (
              <Button
                icon="cash-outline"
                label={t('payDay.title')}
                onPress={() => open('PayDay')}
                style={styles.main}
              />
            )}
          </Row>
        )
      }
    >
      <ScreenList
        query={query}
        rows={rows}
        header={header}
        columns={columns}
        renderRow={(person) => {
          const onPress = (): void => open('Person', { id: person.id });
          return columns ? <TableRow {...{ columns, onPress }} row={person} /> : <PersonRow {...{ person, onPress }} />;
        }}
        search={search}
        empty={
          <>
            <EmptyState
              icon="people"
              message={t(people.length > 0 ? 'staff.nobodyActive' : 'staff.empty')}
              action={add && { ...add, label: t(people.length > 0 ? 'common.add' : 'staff.addFirst') }}
            />
            {add && people.length === 0 && <Button look="plain" icon="clipboard-outline" {...paste.action} />}
          </>
        }
      />
      {paste.sheet}
      {isAdding && (
        <AddPersonSheet
          onClose={(saved) => {
            setIsAdding(false);
            if (!saved) return;
            setSearch('');
            setGroup(saved.active ? 'active' : 'inactive');
          }}
        />
      )}
    </Screen>
  );
}

const statusOf = ({ t }: Locale, { active, needs_wage }: Person): string =>
  joinFacts(!active && t('staff.inactive'), needs_wage && t('wageCheck.needsWage'));

const staffColumns = (locale: Locale, people: Person[]): TableColumn<Person>[] => [
  { kind: 'main', title: locale.t('staff.name'), text: (person) => joinFacts(person.name, statusOf(locale, person)) },
  { kind: 'fact', title: locale.t('common.phone'), text: ({ phone }) => phone },
  moneyColumn(locale, locale.t('staff.dailyWage'), ({ daily_wage }) => daily_wage ?? zero, people),
  moneyColumn(locale, locale.t('statement.totals.earned'), ({ earned }) => earned ?? zero, people),
  ...balanceColumns(locale, ({ balance }) => balance ?? zero, people),
];

function PersonRow({ person, onPress }: { person: Person; onPress(): void }): ReactElement {
  const locale = useLocale().brief;
  const { name, needs_wage, daily_wage, balance } = person;
  const wage = !needs_wage && daily_wage && locale.t('staff.perDay', { wage: locale.money(daily_wage) });
  return (
    <BalanceRow
      title={name}
      subtitle={joinFacts(statusOf(locale, person), wage)}
      balance={balance ?? zero}
      kind="staff_payment"
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1, flexShrink: 1 } });
