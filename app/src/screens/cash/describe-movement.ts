import type { Day } from '@timesheet/domain/calendar/dates';
import type { CashAccount, Movement } from '@timesheet/domain/cash/contract';
import { accountEffects, partyBalanceAfter } from '@timesheet/domain/cash/effects';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import { absolute, signOf, type Money } from '@timesheet/domain/money/decimal';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

export const movementTitle = ({ t }: Locale, { kind, party_name }: Movement): string =>
  joinFacts(t(`movementKinds.${kind}`), party_name);

/** What a count found. */
export const wordDifference = ({ t, money }: Locale, difference: Money): string =>
  signOf(difference) === 0
    ? t('cash.count.even')
    : t(signOf(difference) < 0 ? 'cash.count.short' : 'cash.count.over', { amount: money(absolute(difference)) });

/** In words, since a minus sign can be left behind at the end of a line. */
export const wordShift = (locale: Locale, date: Day, before: Money, after: Money): string =>
  locale.t('cash.count.shift', {
    date: locale.day(date),
    before: wordDifference(locale, before),
    after: wordDifference(locale, after),
  });

/** What a delete takes away, and then a line for each balance that it changes. */
export function describeDeletion(
  locale: Locale,
  movement: Movement,
  accounts: readonly CashAccount[],
  partyBalance: Money | undefined,
  behindCounts: string[],
): string {
  const { t, money, day } = locale;
  const { kind, party_name } = movement;
  const change = { before: movement };
  const lines = accountEffects(accounts, change).map(({ account: { name, balance }, after, overdraws }) =>
    t(overdraws ? 'cash.goesBelowZero' : 'cash.goes', { name, before: money(balance), after: money(after) }),
  );
  if (isPaymentKind(kind) && party_name && partyBalance) {
    const before = wordBalance(locale, partyBalance, kind).text;
    const after = wordBalance(locale, partyBalanceAfter(partyBalance, change), kind).text;
    lines.unshift(t('cash.goes', { name: party_name, before, after }));
  }
  return [
    joinFacts(movementTitle(locale, movement), money(movement.amount), day(movement.date)),
    '',
    ...lines,
    ...behindCounts,
  ].join('\n');
}
