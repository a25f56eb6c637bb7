import { excessOf } from '@timesheet/domain/cash/pay-day';
import { signOf } from '@timesheet/domain/money/decimal';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import type { ReactElement } from 'react';
import { Facts } from '@/components/Facts';
import { SaveBar } from '@/components/form/SaveBar';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { nameOf } from '@/hooks/useSearch';
import { CountedChoice } from '@/screens/cash';
import { call } from '@/services/api';
import { PeriodGaps } from './PeriodGaps';
import type { PayDay } from './usePayDay';
import { useRepeats } from './useRepeats';

/** The last look before anyone is paid. */
export function ReviewSheet({ payDay, onClose }: { payDay: PayDay; onClose(): void }): ReactElement {
  const { t, money, day, quantity } = useLocale();
  const { account, counting, isCounted, ticked, total, saver } = payDay;
  const repeats = useRepeats(payDay);
  const overpaid = ticked
    .map((line) => ({ name: line.name, excess: excessOf(line, line.amount) }))
    .filter(({ excess }) => signOf(excess) > 0);
  const staff = useAll(account?.type === 'bank' && call(staffRoutes.list)).data ?? [];
  const withoutIban = new Set(staff.flatMap(({ id, iban }) => (iban ? [] : id)));
  // A firm that keeps no IBANs needs no warning.
  const lacking = withoutIban.size < staff.length ? ticked.filter(({ id }) => withoutIban.has(id)) : [];
  return (
    <Sheet
      title={t('payDay.review')}
      onClose={onClose}
      footer={
        <SaveBar
          form={{ saver, submit: () => payDay.pay(onClose) }}
          label={t(repeats?.length ? 'payDay.payAgain' : 'payDay.payTotal', { amount: money(total) })}
          disabled={!repeats}
        />
      }
    >
      {repeats?.map((message) => (
        <Notice key={message} kind="warning" message={message} />
      ))}
      <Facts
        facts={[
          { label: t('cash.account'), value: account?.name ?? '' },
          counting === 'ask' && isCounted === true && { label: t('cash.opening'), value: t('cash.counted.short') },
          { label: t('common.date'), value: day(payDay.date) },
          { label: t('payDay.upTo'), value: day(payDay.upTo) },
          { label: t('payDay.people'), value: quantity(ticked.length) },
          { label: t('common.total'), value: money(total) },
        ]}
      />
      {account && counting === 'offer' && (
        <CountedChoice {...{ account, counting }} value={isCounted} onChange={payDay.setIsCounted} />
      )}
      {payDay.rule.way !== 'advance' && <PeriodGaps upTo={payDay.upTo} />}
      {lacking.length > 0 && (
        <Notice kind="warning" message={`${t('payDay.noIban')}: ${lacking.map(nameOf).join(', ')}`} />
      )}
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
