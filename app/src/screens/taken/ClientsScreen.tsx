import { clientRoutes } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { BalanceRow } from '@/components/BalanceRow';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FilterBar } from '@/components/FilterBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { clientBalances } from './client-balances';
import { ClientSheet } from './ClientSheet';

export function ClientsScreen(): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const { open } = useNavigate();
  const clients = useAll(call(clientRoutes.list));
  const { search, setSearch, found } = useSearch(clients.data, nameOf);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(clientRoutes.create.access) && { label: t('taken.addClient'), onPress: () => setIsAdding(true) };

  return (
    <Screen wide title={t('more.Clients')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={clients}
        rows={found}
        renderRow={(client) => {
          const { balance, remark } = clientBalances(locale, client);
          return (
            <BalanceRow
              kind="collection"
              title={client.name}
              subtitle={joinFacts(remark, client.phone)}
              balance={balance}
              onPress={() => open('Client', { id: client.id })}
            />
          );
        }}
        header={!!clients.data?.length && <FilterBar search={search} onSearch={setSearch} />}
        search={search}
        empty={<EmptyState icon="briefcase-outline" tone="indigo" message={t('taken.noClients')} action={add} />}
      />
      {isAdding && <ClientSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
