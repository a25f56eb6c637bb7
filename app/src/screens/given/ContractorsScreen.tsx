import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { useState, type ReactElement } from 'react';
import { balanceColumns, BalanceRow, moneyColumn } from '@/components/BalanceRow';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar } from '@/components/FilterBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { TableRow, type TableColumn } from '@/components/Table';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { useIsWide } from '@/hooks/useTheme';
import { useNavigate } from '@/navigation/useNavigate';
import { joinFacts } from '@/utils/join-facts';
import { dueFigure, writeFigure } from '@/utils/work-figures';
import { ContractorSheet } from './ContractorSheet';
import { useContractors } from './useContractors';

const nameAndTrade = ({ name, trade }: Contractor): string => `${name} ${trade}`;

export function ContractorsScreen(): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const isWide = useIsWide();
  const { open } = useNavigate();
  const contractors = useContractors();
  const { search, setSearch, found } = useSearch(contractors.data, nameAndTrade);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(contractorRoutes.create.access) && {
    label: t('given.addContractor'),
    onPress: () => setIsAdding(true),
  };
  const factsOf = ({ trade, due }: Contractor): string =>
    joinFacts(trade, due && writeFigure(locale, dueFigure(locale, due)));
  const columns: TableColumn<Contractor>[] | false = isWide && [
    { kind: 'main', title: t('common.name'), text: ({ name }) => name },
    {
      kind: 'wordy',
      title: joinFacts(t('given.trade'), found.some(({ due }) => due) && t('given.due')),
      text: factsOf,
    },
    ...(['agreed', 'paid'] as const).map((name) =>
      moneyColumn(locale, t(`statement.totals.${name}`), (row) => row[name], found),
    ),
    ...balanceColumns(locale, ({ balance }) => balance, found),
  ];

  return (
    <Screen wide title={t('more.Contractors')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={contractors}
        rows={found}
        columns={columns}
        header={!!contractors.data?.length && <FilterBar search={search} onSearch={setSearch} />}
        renderRow={(row) => {
          const onPress = (): void => open('Contractor', { id: row.id });
          if (columns) return <TableRow {...{ columns, row, onPress }} />;
          return (
            <BalanceRow
              kind="contractor_payment"
              title={row.name}
              subtitle={factsOf(row)}
              balance={row.balance}
              onPress={onPress}
            />
          );
        }}
        search={search}
        empty={<EmptyState icon="hammer-outline" tone="orange" message={t('given.noContractors')} action={add} />}
      />
      {isAdding && <ContractorSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
