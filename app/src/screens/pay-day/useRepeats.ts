import { payCheckRoutes, repeatedBy, type EarlierPayment } from '@timesheet/domain/cash/pay-checks';
import { groupBy } from '@timesheet/domain/group-by';
import { sum } from '@timesheet/domain/money/decimal';
import { useAll } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { call } from '@/services/api';
import type { PayDay } from './usePayDay';

/**
 * Names the standing payments that this pay day repeats, a sentence for each account, date and author. Nothing until they
 * are known. One that is made afterwards moves a balance, which refuses the save.
 */
export function useRepeats({ upTo, date, account, ticked }: PayDay): string[] | undefined {
  const { t, money, day } = useLocale().brief;
  const today = useToday();
  const query = useAll(
    account && call(payCheckRoutes.earlier, { query: { up_to: upTo, date, cash_account_id: account.id } }),
  );
  const [earlier] = useFirstFresh(query);
  if (!earlier) return query.error ? [] : undefined;

  const repeated = repeatedBy(earlier, ticked, date);
  const keyOf = (payment: EarlierPayment): string =>
    [payment.account_name, payment.date, payment.created_by_name].join();
  return [...groupBy(repeated, keyOf).values()].map((payments) => {
    const [sample] = payments;
    return t('payDay.repeats', {
      count: new Set(payments.map(({ staff_id }) => staff_id)).size,
      amount: money(sum(payments.map(({ amount }) => amount))),
      account: sample.account_name,
      when: sample.date === today ? t('payDay.today') : t('payDay.onDate', { date: day(sample.date) }),
      name: sample.created_by_name ?? '–',
    });
  });
}
