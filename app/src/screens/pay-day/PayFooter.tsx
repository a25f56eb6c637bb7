import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { CashNotices } from '@/screens/cash';
import { listSome } from '@/screens/timesheet';
import type { PayDay } from './usePayDay';

/** The warnings stand here rather than under the list, where a long crew would push them out of sight. */
export function PayFooter({ payDay, onPay }: { payDay: PayDay; onPay(): void }): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { saver, ticked, total, problems, account, isCounted } = payDay;
  const wrongLine = ticked.find(({ id }) => problems.has(id));
  const amountPaths = Object.keys(saver.error?.fields ?? {}).filter((path) => path.endsWith('.amount'));
  const moved = payDay.lines
    .filter(({ hasMoved }) => hasMoved)
    .map(({ name, isTicked }) => (isTicked ? name : t('payDay.unticked', { name })));
  return (
    <>
      {saver.error?.code === 'balance_moved' && moved.length > 0 && (
        <Notice kind="warning" message={`${t('payDay.changed')}: ${listSome(locale, moved)}`} />
      )}
      {payDay.isOutdated && !payDay.paid && (
        <Notice message={t('payDay.outdated')}>
          <Button look="plain" label={t('payDay.update')} onPress={payDay.refill} />
        </Notice>
      )}
      <CashNotices
        change={{
          after: {
            kind: 'staff_payment',
            direction: 'out',
            amount: total,
            date: payDay.date,
            cash_account_id: account?.id ?? null,
            already_counted: isCounted === true,
          },
        }}
      />
      {isCounted === null && <Notice kind="warning" message={t('payDay.answerFirst')} />}
      {wrongLine && <Notice kind="error" message={t('payDay.checkAmount', { name: wrongLine.name })} />}
      <SaveBar
        form={{ saver, submit: onPay, shownFields: new Set(amountPaths) }}
        label={t('payDay.pay')}
        disabled={ticked.length === 0 || payDay.paid !== undefined || isCounted === null}
        summary={{ title: money(total), caption: t('payDay.payments', { count: ticked.length }) }}
      />
    </>
  );
}
