import type { ReactElement } from 'react';
import { AccountCard, CashShortcuts, useAccounts } from '@/screens/cash/first-page';

/** What is in the cash box that the member holds, and the two ways to spend from it. */
export function OwnBox({ id }: { id: string }): ReactElement {
  const box = useAccounts().accounts.find((account) => account.id === id);
  return (
    <>
      {box && <AccountCard account={box} />}
      {box?.active !== false && <CashShortcuts />}
    </>
  );
}
