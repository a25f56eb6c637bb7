import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SaveBar } from '@/components/form/SaveBar';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { isInDoubt } from '@/hooks/useHeld';
import { BelowZero } from '@/screens/cash';
import type { PayDay } from './usePayDay';

/** The warnings stand here rather than under the list, where a long crew would push them out of sight. */
export function PayFooter({ payDay, onPay }: { payDay: PayDay; onPay(): void }): ReactElement {
  const { t, money } = useLocale();
  const { saver, ticked, total, problems, accountId = null } = payDay;
  const wrongLine = ticked.find(({ id }) => problems.has(id));
  const amountPaths = Object.keys(saver.error?.fields ?? {}).filter((path) => path.endsWith('.amount'));
  return (
    <>
      {payDay.isOutdated && !isInDoubt(saver) && !payDay.isPaid && (
        <Notice message={t('payDay.outdated')}>
          <Button look="plain" label={t('payDay.update')} onPress={payDay.refill} />
        </Notice>
      )}
      <BelowZero
        saver={saver}
        change={{ after: { kind: 'staff_payment', direction: 'out', amount: total, cash_account_id: accountId } }}
      />
      {wrongLine && <Notice kind="error" message={t('payDay.checkAmount', { name: wrongLine.name })} />}
      <SaveBar
        form={{ saver, submit: onPay, shownFields: new Set(amountPaths) }}
        label={t('payDay.pay')}
        disabled={ticked.length === 0 || payDay.isPaid}
        summary={{ title: money(total), caption: t('payDay.payments', { count: ticked.length }) }}
      />
    </>
  );
}
