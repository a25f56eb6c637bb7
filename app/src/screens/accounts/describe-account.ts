import type { CashAccount } from '@timesheet/domain/cash/contract';
import { holderOf } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

/** Who holds an account, and when it was last counted. */
export function describeCare(locale: Locale, account: CashAccount): string {
  const name = holderOf(locale, account);
  return joinFacts(
    name && locale.t('cash.box.heldBy', { name }),
    account.last_count && locale.t('cash.count.last', { date: locale.day(account.last_count.date) }),
  );
}
