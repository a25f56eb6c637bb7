import type { ErrorCode } from '@timesheet/domain/api/errors';
import type { Day } from '@timesheet/domain/calendar/dates';
import { movementRoutes } from '@timesheet/domain/cash/contract';
import type { PayLine } from '@timesheet/domain/cash/pay-day';
import { greater, sum, zero, type Money } from '@timesheet/domain/money/decimal';
import { sortByName } from '@timesheet/domain/text/search';
import { useState } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSave, type Saver } from '@/hooks/useSave';
import { nameOf } from '@/hooks/useSearch';
import { rememberAccount, useOfferedAccount } from '@/screens/cash';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { usePayLines, type PayLines } from './usePayLines';

export interface PayDay extends PayLines {
  accountId: string | undefined;
  setAccountId(id: string): void;
  date: Day;
  setDate(day: Day): void;
  ticked: PayLine[];
  total: Money;
  saver: Saver;
  pay(accountId: string): void;
  isPaid: boolean;
  /** The amounts that the last save refused and that are still as they were, by person. */
  problems: Map<string, ErrorCode>;
}

export function usePayDay(): PayDay {
  const { t, money, day, language } = useLocale();
  const payLines = usePayLines();
  const saver = useSave();
  const { undoAction } = useAction();
  const offeredAccount = useOfferedAccount();
  const [accountId = offeredAccount, setAccountId] = useState<string>();
  const [date, setDate] = useState(useToday());
  const [isPaid, setIsPaid] = useState(false);
  const [sent, setSent] = useState<PayLine[]>([]);

  const ticked = payLines.lines.filter(({ isTicked }) => isTicked);
  const total = sum(ticked.map(({ amount }) => greater(decimalIn(amount) ?? zero, zero)));

  function pay(cash_account_id: string): void {
    const description = t('payDay.description', { date: day(payLines.upTo) });
    const payment = { kind: 'staff_payment', direction: 'out', cash_account_id, date, description } as const;
    // The cash book lists them in the order in which they are written.
    const lines = sortByName(ticked, nameOf, language);
    const movements = lines.map(({ id, amount, balance }) => ({
      ...payment,
      ref_id: id,
      amount,
      expected_balance: balance,
    }));
    setSent(lines);
    void saver.save(call(movementRoutes.createMany, { body: { movements } }), {
      onSaved({ change_id }) {
        rememberAccount(cash_account_id);
        setIsPaid(true);
        showToast({
          message: t('payDay.paid', { count: ticked.length, amount: money(total) }),
          action: undoAction(change_id),
        });
      },
      onRefused({ code }) {
        if (code === 'balance_moved' || code === 'key_reused' || code === 'not_found') payLines.refill();
      },
    });
  }

  const problems = new Map(
    sent.flatMap((line, index) => {
      const code = saver.error?.fields[`movements.${index}.amount`];
      return code && ticked.includes(line) ? [[line.id, code] as const] : [];
    }),
  );
  return { ...payLines, accountId, setAccountId, date, setDate, ticked, total, saver, pay, isPaid, problems };
}
