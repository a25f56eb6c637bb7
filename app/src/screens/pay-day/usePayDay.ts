import type { ErrorCode } from '@timesheet/domain/api/errors';
import { check } from '@timesheet/domain/api/field-errors';
import type { AnswerOf } from '@timesheet/domain/api/route';
import { movementRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import { countedBy, countingFor, type Counting } from '@timesheet/domain/cash/counting';
import { getsPaid, type PayLine } from '@timesheet/domain/cash/pay-day';
import { greater, sum, zero, type Money } from '@timesheet/domain/money/decimal';
import { sortByName } from '@timesheet/domain/text/search';
import { useState } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { useLocale } from '@/hooks/useLocale';
import { useSave, type Saver } from '@/hooks/useSave';
import { nameOf } from '@/hooks/useSearch';
import type { ScreenParams } from '@/navigation/routes';
import { askAboutMovement, rememberAccount, useAccounts, useOfferedAccount } from '@/screens/cash';
import { call, type Call } from '@/services/api';
import { usePayDates, type PayDates } from './usePayDates';
import { usePayLines, type PayLines } from './usePayLines';

export interface PayDay extends PayLines, PayDates {
  account: CashAccount | undefined;
  setAccountId(id: string): void;
  counting: Counting;
  /** Whether the account's opening balance already includes the payments. `null` while that question is open. */
  isCounted: boolean | null;
  setIsCounted(isCounted: boolean): void;
  /** Those who get a payment, in the user's alphabet. */
  ticked: PayLine[];
  total: Money;
  saver: Saver;
  /** Whether the payments pass the contract, and so are ready for review. If not, `pay` shows why and sends nothing. */
  isValid(): boolean;
  pay(onRefused?: () => void): void;
  paid: ScreenParams['PayRun'] | undefined;
  /** The amounts that the last save refused and that are still as they were, by person. */
  problems: Map<string, ErrorCode>;
}

export function usePayDay(params: ScreenParams['PayDay'] = {}): PayDay {
  const { other_than, counted } = params;
  const locale = useLocale();
  const { t, day, money, language } = locale;
  const dates = usePayDates(params);
  const { upTo, date } = dates;
  const payLines = usePayLines(dates);
  const saver = useSave();
  const offeredAccount = useOfferedAccount('pay_day', other_than);
  const [accountId = offeredAccount, setAccountId] = useState<string>();
  const account = useAccounts().accounts.find(({ id }) => id === accountId);
  const [answer, setIsCounted] = useState<boolean | null>(counted ? true : null);
  const counting = account ? countingFor(account, date) : 'none';
  const isCounted = countedBy(counting, answer);
  const [paid, setPaid] = useState<PayDay['paid']>();
  const [sent, setSent] = useState<PayLine[]>([]);

  // The cash book lists them in the order in which they are written.
  const ticked = sortByName(payLines.lines.filter(getsPaid), nameOf, language);
  const total = sum(ticked.map(({ amount }) => greater(decimalIn(amount) ?? zero, zero)));

  function request(answers = {}): Call<AnswerOf<typeof movementRoutes.createMany>> {
    const advance = payLines.rule.way === 'advance';
    const description = advance ? '' : t('payDay.description', { date: day(upTo) });
    const payment = {
      kind: 'staff_payment',
      direction: 'out',
      cash_account_id: accountId ?? '',
      date,
      description,
      advance,
    } as const;
    const movements = ticked.map(({ id, amount, balance }) => ({
      ...payment,
      ref_id: id,
      amount,
      expected_balance: balance,
      already_counted: isCounted === true,
      ...answers,
    }));
    return call(movementRoutes.createMany, { body: { movements, up_to: upTo } });
  }

  const isValid = (): boolean => !check(movementRoutes.createMany.body, request().body).fields;

  async function placedRequest(showBusy: () => void): Promise<ReturnType<typeof request> | undefined> {
    if (!account || !isValid()) return request();
    showBusy();
    const payments = {
      kind: 'staff_payment',
      direction: 'out',
      amount: total,
      cash_account_id: account.id,
      date,
    } as const;
    const answers = await askAboutMovement(locale, { ...payments, already_counted: isCounted }, { mayRepeat: false });
    return answers && request(answers);
  }

  function pay(onRefused?: () => void): void {
    setSent(ticked);
    void saver.save(placedRequest, {
      input: request().body,
      title: `${t('payDay.title')} (${money(total)})`,
      onSaved({ change_id, pay_run_id = '' }) {
        // The account for the rest is the exception, and not the one to offer next time.
        if (accountId && !other_than) rememberAccount('pay_day', accountId);
        setPaid({ id: pay_run_id, change_id });
      },
      onRefused({ code }) {
        if (code === 'balance_moved' || code === 'key_reused' || code === 'not_found') payLines.refill();
        onRefused?.();
      },
    });
  }

  const problems = new Map(
    sent.flatMap((line, index) => {
      const code = saver.error?.fields[`movements.${index}.amount`];
      return code && ticked.includes(line) ? [[line.id, code] as const] : [];
    }),
  );

  return {
    ...payLines,
    ...dates,
    ...{ account, setAccountId, counting, isCounted, setIsCounted },
    ...{ ticked, total, saver, pay, paid, problems },
    isValid,
  };
}
