import { accountRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import { useEffect, useState } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import { userStorage } from '@/services/session';

const lastUsedKey = 'last-account';

/** Every cash account, in the user's alphabet. */
export function useAccounts(): { query: Loadable<CashAccount[]>; accounts: CashAccount[] } {
  const query = useAll(call(accountRoutes.list));
  return { query, accounts: useSearch(query.data, nameOf).found };
}

export const rememberAccount = (id: string): void => void userStorage.setItem(lastUsedKey, id);

/** The account to start a payment with: the last one used on this device, or the only one. It is offered once. */
export function useOfferedAccount(except?: string): string | undefined {
  const { accounts } = useAccounts();
  const [offered, setOffered] = useState<string>();
  useEffect(() => {
    void userStorage.getItem(lastUsedKey).then((lastUsed) => {
      const open = accounts.filter(({ id, active }) => active && id !== except);
      // A box that someone holds on site does not make the office's only account a choice.
      const unheld = open.filter(({ holder_name }) => typeof holder_name !== 'string');
      const [only, second] = unheld.length > 0 ? unheld : open;
      const account = open.find(({ id }) => id === lastUsed) ?? (second ? undefined : only);
      setOffered((earlier) => earlier ?? account?.id);
    });
  }, [accounts, except]);
  return offered;
}
