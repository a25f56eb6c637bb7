import { countRoutes } from '@timesheet/domain/cash/counts';
import { accountEffects, accountsHeldByCount, countEffects, type FlowChange } from '@timesheet/domain/cash/effects';
import { absolute } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { wordShift } from './describe-movement';
import { useAccounts } from './useAccounts';
import { describeDebt } from './useBox';

/** What a change does to counts that were made since: a line for each account, then one for each difference. */
export function useCountsBehind(change: FlowChange): string[] {
  const locale = useLocale();
  const { accounts } = useAccounts();
  const held = accountsHeldByCount(accounts, change);
  const [from] = [change.before?.date, change.after?.date].sort();
  const counts = useAll(held.length > 0 && call(countRoutes.list, { query: { from } })).data;
  const shifts = countEffects(accounts, counts ?? [], change);
  return held.flatMap(({ id, name }) => {
    const own = shifts.filter(({ count }) => count.cash_account_id === id);
    if (counts && own.length === 0) return [];
    return [
      locale.t('cash.count.behind', { name }),
      ...own.map(({ count, after }) => wordShift(locale, count.date, count.difference, after)),
    ];
  });
}

/** Says where saving would take an account below zero, which is allowed, or change a count's difference. */
export function CashNotices({ change }: { change: FlowChange }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const { accounts } = useAccounts();
  const behind = useCountsBehind(change);
  return (
    <>
      {accountEffects(accounts, change)
        .filter(({ overdraws }) => overdraws)
        .map(({ account, after }) => (
          <Notice
            key={account.id}
            kind="warning"
            message={
              describeDebt(locale, account, after) ??
              t('cash.willBeBelowZero', { name: account.name, amount: money(absolute(after)) })
            }
          />
        ))}
      {behind.length > 0 && <Notice message={behind.join('\n')} />}
    </>
  );
}
