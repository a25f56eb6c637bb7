import { excessOf } from '@timesheet/domain/cash/pay-day';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Facts } from '@/components/Facts';
import { SaveBar } from '@/components/form/SaveBar';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocale } from '@/hooks/useLocale';
import type { PayDay } from './usePayDay';

/** The last look before anyone is paid. */
export function ReviewSheet({ payDay, onClose }: { payDay: PayDay; onClose(): void }): ReactElement {
  const { t, money, day, quantity } = useLocale();
  const { account, ticked, total, saver } = payDay;
  const overpaid = ticked
    .map((line) => ({ name: line.name, excess: excessOf(line, line.amount) }))
    .filter(({ excess }) => signOf(excess) > 0);
  return (
    <Sheet
      title={t('payDay.review')}
      onClose={onClose}
      footer={
        <SaveBar
          form={{ saver, submit: () => payDay.pay(onClose) }}
          label={t('payDay.payTotal', { amount: money(total) })}
        />
      }
    >
      <Facts
        facts={[
          { label: t('cash.account'), value: account?.name ?? '' },
          payDay.isCounted === true && { label: t('cash.opening'), value: t('cash.counted.short') },
          { label: t('common.date'), value: day(payDay.date) },
          { label: t('payDay.people'), value: quantity(ticked.length) },
          { label: t('common.total'), value: money(total) },
        ]}
      />
      {overpaid.length > 0 && (
        <>
          <Notice kind="warning" message={t('payDay.overpaid', { count: overpaid.length })} />
          <Facts
            facts={overpaid.map(({ name, excess }) => ({
              label: name,
              value: t('payDay.over', { amount: money(excess) }),
            }))}
          />
        </>
      )}
    </Sheet>
  );
}
