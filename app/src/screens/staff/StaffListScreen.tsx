import { edit } from '@timesheet/domain/access/permissions';
import { sum, zero } from '@timesheet/domain/money/decimal';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { balanceColumns, BalanceRow } from '@/components/BalanceRow';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Column, Row } from '@/components/layout/Stack';
import { SearchField } from '@/components/SearchField';
import { Segmented } from '@/components/Segmented';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useIsWide } from '@/hooks/useTheme';
import { useNavigate } from '@/navigation/useNavigate';
import { usePasteSheet } from '@/screens/paste';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { AddPersonSheet } from './AddPersonSheet';
import { WageChecks } from './wage-checks/WageChecks';

export function StaffListScreen(): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const isWide = useIsWide();
  const { open, canOpen } = useNavigate();
  const query = useAll(call(staffRoutes.list));
  const people = query.data ?? [];
  const { search, setSearch, found } = useSearch(query.data, nameOf);
  const [group, setGroup] = useState<'active' | 'inactive'>('active');
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(edit('staff')) && { label: t('staff.add'), onPress: () => setIsAdding(true) };
  const paste = usePasteSheet();

  // A search looks through everyone, since who has left is often what the searcher does not know.
  const inactiveCount = people.filter(({ active }) => !active).length;
  const hasGroups = inactiveCount > 0 && !search;
  const rows = hasGroups ? found.filter(({ active }) => active === (group === 'active')) : found;

  const header = people.length > 0 && (
    <>
      <WageChecks />
      <SearchField value={search} onChange={setSearch} />
      {hasGroups && (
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
      footer={
        people.length > 0 &&
        (add || canOpen('PayDay')) && (
          <Row>
            {add && <Button look="tinted" label={t('raise.open')} onPress={() => open('Raise')} />}
            {canOpen('PayDay') && (
              <Column grow>
                <Button icon="cash-outline" label={t('payDay.title')} onPress={() => open('PayDay')} />
              </Column>
            )}
          </Row>
        )
      }
    >
      <ScreenList
        query={query}
        rows={rows}
        header={header}
        columns={
          isWide && {
            title: t('staff.name'),
            columns: [
              { title: t('staff.dailyWage'), total: money(sum(rows.map(({ daily_wage }) => daily_wage ?? zero))) },
              { title: t('statement.totals.earned'), total: money(sum(rows.map(({ earned }) => earned ?? zero))) },
              ...balanceColumns(
                locale,
                rows.map(({ balance }) => balance ?? zero),
              ),
            ],
          }
        }
        renderRow={(person) => <PersonRow {...{ person, isWide }} onPress={() => open('Person', { id: person.id })} />}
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

function PersonRow({ person, isWide, onPress }: { person: Person; isWide: boolean; onPress(): void }): ReactElement {
  const { t, money } = useLocale().brief;
  const { name, active, daily_wage, earned, balance } = person;
  const subtitle = joinFacts(
    !active && t('staff.inactive'),
    person.needs_wage && t('wageCheck.needsWage'),
    isWide ? person.phone : !person.needs_wage && daily_wage && t('staff.perDay', { wage: money(daily_wage) }),
  );
  return (
    <BalanceRow
      title={name}
      subtitle={subtitle}
      cells={isWide && [money(daily_wage ?? zero), money(earned ?? zero)]}
      balance={balance ?? zero}
      kind="staff_payment"
      onPress={onPress}
    />
  );
}
