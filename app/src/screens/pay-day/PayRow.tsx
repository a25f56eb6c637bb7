import type { ErrorCode } from '@timesheet/domain/api/errors';
import type { Day } from '@timesheet/domain/calendar/dates';
import type { PayMark } from '@timesheet/domain/cash/pay-checks';
import { excessOf, type PayLine } from '@timesheet/domain/cash/pay-day';
import { greater, signOf, subtract } from '@timesheet/domain/money/decimal';
import { memo, type ReactElement } from 'react';
import { AmountRow } from '@/components/AmountRow';
import { decimalIn } from '@/components/form/NumberInput';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import type { PayLines } from './usePayLines';

interface Props {
  line: PayLine;
  mark?: PayMark;
  upTo: Day;
  problem?: ErrorCode;
  change: PayLines['change'];
}

/** Why the amount is not today's balance. */
function explain({ t, money, day }: Locale, line: PayLine, upTo: Day): string | false {
  const amount = line.isTicked && decimalIn(line.amount);
  if (!amount || amount === line.balance) return false;
  const excess = excessOf(line, amount);
  if (signOf(excess) > 0) return t('payDay.over', { amount: money(excess) });
  const rest = subtract(line.to_pay, amount);
  const later = subtract(line.balance, greater(line.to_pay, amount));
  return joinFacts(
    signOf(later) > 0 && t('payDay.later', { amount: money(later), date: day(upTo, 'short') }),
    signOf(rest) > 0 && t('payDay.leaves', { amount: money(rest) }),
  );
}

function warn({ t, money, day }: Locale, { late, twin_advance: twin }: PayMark): string {
  return joinFacts(
    late &&
      t('payDay.onPaidDays', {
        amount: (signOf(late.amount) > 0 ? '+' : '') + money(late.amount),
        names: late.by.join(', '),
      }),
    twin &&
      t('payDay.twinAdvance', { amount: money(twin.amount), date: day(twin.date, 'short'), names: twin.by.join(', ') }),
  );
}

export const PayRow = memo(function PayRow({ line, mark, upTo, problem, change }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const isThis = ({ id }: PayLine): boolean => id === line.id;
  return (
    <AmountRow
      name={line.name}
      caption={joinFacts(
        wordBalance(locale, line.balance).text,
        !line.active && t('staff.inactive'),
        line.hasMoved && t('payDay.changed'),
      )}
      note={explain(locale, line, upTo)}
      warning={mark && warn(locale, mark)}
      isTicked={line.isTicked}
      onTick={(isTicked) => change(isThis, { isTicked, isTickChosen: true })}
      amount={
        (line.isTicked || (line.hasMoved === true && line.isAmountTyped === true)) && {
          label: t('payDay.amountFor', { name: line.name }),
          value: line.amount,
          onChange: (amount) => change(isThis, { amount, isAmountTyped: true, isTicked: true }),
          error: problem && locale.problem({ code: problem }),
        }
      }
    />
  );
});
