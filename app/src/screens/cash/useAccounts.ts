import { accountRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import type { MovementKind } from '@timesheet/domain/cash/rules';
import { useEffect, useState } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import { userStorage } from '@/services/session';

/** Clients may pay into the bank while advances leave the cash box, so each purpose has its own last account. */
type Purpose = MovementKind | 'pay_day';
const lastUsedKey = (purpose: Purpose): string => `last-account/${purpose}`;

/** Every cash account, in the user's alphabet. */
export function useAccounts(): { query: Loadable<CashAccount[]>; accounts: CashAccount[] } {
  const query = useAll(call(accountRoutes.list));
  return { query, accounts: useSearch(query.data, nameOf).found };
}

export const rememberAccount = (purpose: Purpose, id: string): void =>
  void userStorage.setItem(lastUsedKey(purpose), id);

/** The account to start a payment with: the last one used for it on this device, or the only one. It is offered once. */
export function useOfferedAccount(purpose: Purpose, except?: string): string | undefined {
  const { accounts } = useAccounts();
  const [offered, setOffered] = useState<string>();
  useEffect(() => {
    void userStorage.getItem(lastUsedKey(purpose)).then((lastUsed) => {
      const open = accounts.filter(({ id, active }) => active && id !== except);
      // A box that someone holds on site does not make the office's only account a choice.
      const unheld = open.filter(({ holder_name }) => typeof holder_name !== 'string');
      const [only, second] = unheld.length > 0 ? unheld : open;
      const account = open.find(({ id }) => id === lastUsed) ?? (second ? undefined : only);
      setOffered((earlier) => earlier ?? account?.id);
    });
  }, [accounts, purpose, except]);
  return offered;
}
