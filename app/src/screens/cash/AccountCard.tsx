import type { CashAccount } from '@timesheet/domain/cash/contract';
import type { ReactElement } from 'react';
import { Balance } from '@/components/Balance';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useBalanceNotes } from './useBalanceNotes';

export function AccountCard({ account }: { account: CashAccount }): ReactElement {
  const { belowZero, waiting } = useBalanceNotes(account);
  return (
    <Card>
      <Balance label={account.name} balance={account.balance} />
      {!!belowZero && <Notice kind="warning" message={belowZero} />}
      {!!waiting && <Notice message={waiting} />}
    </Card>
  );
}
