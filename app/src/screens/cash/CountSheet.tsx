import type { CashAccount } from '@timesheet/domain/cash/contract';
import { countRoutes } from '@timesheet/domain/cash/counts';
import { subtract, zero } from '@timesheet/domain/money/decimal';
import { statementRoutes } from '@timesheet/domain/statements/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Facts } from '@/components/Facts';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { wordDifference } from './describe-movement';

function CountForm({
  account: { id, name, balance: cashNow },
  onClose,
}: {
  account: CashAccount;
  onClose(): void;
}): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const { announce } = useAction();
  const today = useToday();
  const form: SaveForm<{ date: string; balance: string }> = useSaveForm({
    defaults: { date: today, balance: '' },
    title: `${t('cash.count.name')}: ${name}`,
    request: (values) =>
      call(countRoutes.create, { body: { ...values, cash_account_id: id, expected_balance: closing } }),
    onSaved(saved) {
      announce(`${name}: ${wordDifference(locale, saved.difference)}`, saved);
      onClose();
    },
  });
  const [date, typed] = useWatch({ control: form.control, name: ['date', 'balance'] });
  const day = useApi(
    date !== today && call(statementRoutes.account, { id, query: { to: date, order: 'newest', limit: 1 } }),
  ).data;
  const closing = date === today ? cashNow : day?.closing_balance;
  const [replaced] =
    useApi(call(countRoutes.list, { query: { cash_account_id: id, from: date, to: date } })).data?.items ?? [];
  const book = closing && subtract(closing, replaced?.difference ?? zero);
  const counted = decimalIn(typed);

  return (
    <FormSheet form={form} title={`${t('cash.count.name')}: ${name}`} onClose={onClose}>
      <NumberField form={form} name="balance" signed autoFocus label={t('cash.count.really')} />
      {!!book && (
        <Facts
          facts={[
            { label: t('cash.count.book'), value: money(book) },
            !!counted && { label: t('cash.count.difference'), value: wordDifference(locale, subtract(counted, book)) },
          ]}
        />
      )}
      <DateField
        form={form}
        name="date"
        label={t('common.date')}
        hint={date === today ? undefined : t('cash.count.atDayEnd')}
      />
      {replaced && <Notice message={t('cash.count.replaces', { amount: money(replaced.balance) })} />}
    </FormSheet>
  );
}

/** Takes what an account really holds, and shows how far the book is from it. */
export const CountSheet = holdingFigures(CountForm, 'account');
