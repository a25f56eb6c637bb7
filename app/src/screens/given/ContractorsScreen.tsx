import { contractorRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { wordBalance } from '@/utils/balance';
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

  function renderRow({ id, name, trade, balance }: Contractor): ReactElement {
    const { word, amount, isAhead } = wordBalance(locale, balance, 'contractor_payment');
    return (
      <ListRow
        title={name}
        subtitle={trade}
        value={amount}
        valueNote={word}
        valueColor={isAhead ? 'orange' : signOf(balance) === 0 ? 'muted' : 'text'}
        onPress={() => open('Contractor', { id })}
      />
    );
  }

  return (
    <Screen title={t('more.Contractors')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={contractors}
        rows={found}
        header={!!contractors.data?.length && <SearchField value={search} onChange={setSearch} />}
        renderRow={renderRow}
        empty={
          search ? (
            <EmptyState icon="search" message={t('common.nothingFound')} />
          ) : (
            <EmptyState icon="hammer-outline" tone="orange" message={t('given.noContractors')} action={add} />
          )
        }
      />
      {isAdding && <ContractorSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
