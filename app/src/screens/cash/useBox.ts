import type { CashAccount } from '@timesheet/domain/cash/contract';
import { absolute, signOf, type Money } from '@timesheet/domain/money/decimal';
import { useMe } from '@/hooks/useMe';
import type { Locale } from '@/utils/locale';

/** The id of the cash box that the member holds. */
export const useBox = (): string | undefined => useMe().cash_account_id ?? undefined;

/** Nothing for an account that nobody holds. */
export const holderOf = ({ t }: Locale, { holder_name }: CashAccount): string | undefined =>
  typeof holder_name === 'string' ? holder_name || t('members.unnamed') : undefined;

/** A held box below zero is the holder's own money, spent for the firm. */
export function describeDebt(
  locale: Locale,
  account: CashAccount,
  balance: Money = account.balance,
): string | undefined {
  const name = holderOf(locale, account);
  if (!name || signOf(balance) >= 0) return undefined;
  return locale.t(balance === account.balance ? 'cash.box.owes' : 'cash.box.willOwe', {
    name,
    amount: locale.money(absolute(balance)),
  });
}
