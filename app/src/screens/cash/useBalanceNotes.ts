import type { CashAccount } from '@timesheet/domain/cash/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useLocale } from '@/hooks/useLocale';
import { describeDebt } from './useBox';
import { useKeptAmount } from './useKeptAmount';

/** What it means that an account is below zero, and what waits on this device and is not in its balance yet. */
export function useBalanceNotes(account: CashAccount | undefined): {
  belowZero: string | false;
  waiting: string | false;
} {
  const locale = useLocale().brief;
  const kept = useKeptAmount(account?.id);
  return {
    belowZero:
      !!account && signOf(account.balance) < 0 && (describeDebt(locale, account) ?? locale.t('cash.isBelowZero')),
    waiting: signOf(kept) > 0 && locale.t('cash.withoutKept', { amount: locale.money(kept) }),
  };
}
