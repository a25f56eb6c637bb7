import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { useState, type ReactElement } from 'react';
import { BalanceRow } from '@/components/BalanceRow';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { joinFacts } from '@/utils/join-facts';
import { dueFigure, writeFigure } from '@/utils/work-figures';
import { ContractorSheet } from './ContractorSheet';
import { useContractors } from './useContractors';

const nameAndTrade = ({ name, trade }: Contractor): string => `${name} ${trade}`;

export function ContractorsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { open } = useNavigate();
  const contractors = useContractors();
  const { search, setSearch, found } = useSearch(contractors.data, nameAndTrade);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(contractorRoutes.create.access) && {
    label: t('given.addContractor'),
    onPress: () => setIsAdding(true),
  };

  return (
    <Screen title={t('more.Contractors')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={contractors}
        rows={found}
        header={!!contractors.data?.length && <SearchField value={search} onChange={setSearch} />}
        renderRow={({ id, name, trade, balance, due }) => (
          <BalanceRow
            kind="contractor_payment"
            title={name}
            subtitle={joinFacts(trade, due && writeFigure(locale, dueFigure(locale, due)))}
            balance={balance}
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
