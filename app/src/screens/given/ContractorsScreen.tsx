import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { sum } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { balanceColumns, BalanceRow } from '@/components/BalanceRow';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchField } from '@/components/SearchField';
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
  const { t, money } = locale;
  const isWide = useIsWide();
  const { open } = useNavigate();
  const contractors = useContractors();
  const { search, setSearch, found } = useSearch(contractors.data, nameAndTrade);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(contractorRoutes.create.access) && {
    label: t('given.addContractor'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen wide title={t('more.Contractors')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={contractors}
        rows={found}
        columns={
          isWide && {
            title: t('common.name'),
            columns: [
              ...(['agreed', 'paid'] as const).map((name) => ({
                title: t(`statement.totals.${name}`),
                total: money(sum(found.map((row) => row[name]))),
              })),
              ...balanceColumns(
                locale,
                found.map(({ balance }) => balance),
              ),
            ],
          }
        }
        header={!!contractors.data?.length && <SearchField value={search} onChange={setSearch} />}
        renderRow={({ id, name, trade, agreed, paid, balance, due }) => (
          <BalanceRow
            kind="contractor_payment"
            title={name}
            subtitle={joinFacts(trade, due && writeFigure(locale, dueFigure(locale, due)))}
            balance={balance}
            cells={isWide && [money(agreed), money(paid)]}
            onPress={() => open('Contractor', { id })}
          />
        )}
        search={search}
        empty={<EmptyState icon="hammer-outline" tone="orange" message={t('given.noContractors')} action={add} />}
      />
      {isAdding && <ContractorSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
