import { clientRoutes, type Client } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { wordBalance } from '@/utils/balance';
import { ClientSheet } from './ClientSheet';

export function ClientsScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { open } = useNavigate();
  const clients = useAll(call(clientRoutes.list));
  const { search, setSearch, found } = useSearch(clients.data, nameOf);
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(clientRoutes.create.access) && { label: t('taken.addClient'), onPress: () => setIsAdding(true) };

  function renderRow({ id, name, phone, balance }: Client): ReactElement {
    const { amount, word, isAhead } = wordBalance(locale, balance, 'collection');
    return (
      <ListRow
        title={name}
        subtitle={phone ?? undefined}
        value={amount}
        valueNote={word}
        valueColor={isAhead ? 'orange' : undefined}
        onPress={() => open('Client', { id })}
      />
    );
  }

  return (
    <Screen title={t('more.Clients')} actions={add && <IconButton icon="add" {...add} />}>
      <ScreenList
        query={clients}
        rows={found}
        renderRow={renderRow}
        header={!!clients.data?.length && <SearchField value={search} onChange={setSearch} />}
        empty={
          <EmptyState
            icon="briefcase-outline"
            tone="indigo"
            message={t(search ? 'common.nothingFound' : 'taken.noClients')}
            action={!search && add}
          />
        }
      />
      {isAdding && <ClientSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
