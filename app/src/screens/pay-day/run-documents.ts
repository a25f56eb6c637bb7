import type { WholePayRun } from '@timesheet/domain/cash/pay-runs';
import type { Slips } from '@timesheet/domain/cash/slips';
import { groupBy } from '@timesheet/domain/group-by';
import { sum } from '@timesheet/domain/money/decimal';
import { groupIban } from '@timesheet/domain/staff/iban';
import { sortByName } from '@timesheet/domain/text/search';
import type { Document, Format } from '@/documents/document';
import { nameOf } from '@/hooks/useSearch';
import { slipDocument } from '@/screens/staff';
import type { Locale } from '@/utils/locale';

/** A run as one account paid it. */
export type AccountRun = WholePayRun & { account_id: string };

/** A payment that has been moved to another account must leave the bank's list. */
export const byAccount = (run: WholePayRun): AccountRun[] =>
  [...groupBy(run.payments, ({ cash_account_id }) => cash_account_id)].map(([account_id, payments]) => ({
    ...run,
    account_id,
    account_name: payments[0].account_name,
    payments,
    total: sum(payments.map(({ amount }) => amount)),
  }));

const byName = <Row extends { name: string }>(rows: Row[], { language }: Locale): Row[] =>
  sortByName(rows, nameOf, language);

/** For the bank, or to be signed as the cash is handed over. */
export function listDocument(locale: Locale, run: AccountRun, format: Format): Document {
  const { t, day } = locale;
  const isPaper = format === 'pdf';
  return {
    title: t('payDay.list'),
    subject: `${run.account_name}, ${day(run.date)}`,
    facts: [{ label: t('payDay.upTo'), value: run.up_to, type: 'day' }],
    tables: [
      {
        name: t('payDay.list'),
        bare: true,
        columns: [
          { title: t('staff.name') },
          { title: t('staff.iban') },
          { title: t('common.amount'), type: 'money' },
          { title: t('payDay.signature'), type: 'signature' },
        ],
        rows: byName(run.payments, locale).map(({ name, iban, amount }) => [
          name,
          iban && isPaper ? groupIban(iban) : iban,
          amount,
        ]),
        totals: [t('common.total'), null, run.total],
      },
    ],
  };
}

/** A page for each person, or with `staffId` a file for that person alone. */
export function slipsDocument(locale: Locale, slips: Slips, staffId?: string): Document {
  const items = slips.items.filter((slip) => !staffId || slip.staff_id === staffId);
  const name = staffId && items[0]?.name;
  return {
    title: locale.t(name ? 'payDay.slip' : 'payDay.slips'),
    subject: [name, locale.day(slips.to)].filter(Boolean).join(', '),
    tables: [],
    parts: byName(items, locale).map((slip) => slipDocument(locale, slip)),
  };
}
