import type { CashAccount } from '@timesheet/domain/cash/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement, ReactNode } from 'react';
import { BalanceCard } from '@/components/BalanceCard';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { describeDebt } from './useBox';
import { useKeptAmount } from './useKeptAmount';

interface Props {
  account: CashAccount;
  label: string;
  caption?: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** What an account holds, and what it means when that is below zero. */
export function AccountCard({ account, children, ...card }: Props): ReactElement {
  const locale = useLocale().brief;
  const kept = useKeptAmount(account.id);
  return (
    <BalanceCard {...card} balance={account.balance}>
      {signOf(account.balance) < 0 && (
        <Notice kind="warning" message={describeDebt(locale, account) ?? locale.t('cash.isBelowZero')} />
      )}
      {signOf(kept) > 0 && <Notice message={locale.t('cash.withoutKept', { amount: locale.money(kept) })} />}
      {children}
    </BalanceCard>
  );
}
