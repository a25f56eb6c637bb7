import { accountRoutes, movementRoutes, type CashAccount } from '@timesheet/domain/cash/contract';
import { accountTypes } from '@timesheet/domain/cash/rules';
import { absolute, add, signOf, subtract, zero } from '@timesheet/domain/money/decimal';
import { foldText } from '@timesheet/domain/text/search';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CheckField } from '@/components/form/CheckField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { decimalIn } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { HistoryButton } from '@/components/HistoryButton';
import { useAccounts } from './useAccounts';

interface Props {
  account?: CashAccount;
  onClose(saved?: CashAccount): void;
  onDeleted?(): void;
  /** Leaves the form for a count. */
  onCount?(): void;
}

function AccountForm({ account, onClose, onCount, onDeleted = onClose }: Props): ReactElement {
  const { t, money, day } = useLocale();
  const form = useRecordForm({
    routes: accountRoutes,
    row: account,
    valuesOf: (row: CashAccount | undefined) => ({
      name: row?.name ?? '',
      type: row?.type ?? 'cash',
      opening_balance: row?.opening_balance ?? '',
      closed: row?.active === false,
    }),
    bodyOf: ({ closed, ...values }) => ({
      ...values,
      opening_balance: values.opening_balance || zero,
      active: !closed,
    }),
    onSaved: (saved) => onClose(saved),
  });
  const latest = useApi(account && call(movementRoutes.list, { query: { cash_account_id: account.id, limit: 1 } }));
  const hasMovements = Boolean(account?.last_count ?? latest.data?.items.length);

  const [name, opening, closed] = useWatch({ control: form.control, name: ['name', 'opening_balance', 'closed'] });
  const others = useAccounts().accounts.filter(({ id }) => id !== account?.id);
  const hasNamesake = others.some((other) => foldText(other.name) === foldText(name));
  const raisedBy = subtract(decimalIn(opening) ?? zero, account?.opening_balance ?? zero);
  // A count takes up the change.
  const balance = add(account?.balance ?? zero, account?.last_count ? zero : raisedBy);

  const remove = (gone: CashAccount): Promise<void> =>
    form.remove(
      {
        title: t('common.deleteTitle', { name: gone.name }),
        message: t('cash.deleteAccountMessage', { amount: money(gone.balance) }),
      },
      () => onDeleted(),
    );

  return (
    <FormSheet
      form={form}
      title={t(account ? 'cash.editAccount' : 'cash.addAccount')}
      actions={account && <HistoryButton rowId={account.id} />}
      onClose={() => onClose()}
      onDelete={account && latest.data && !hasMovements && (() => remove(form.row ?? account))}
    >
      <TextField form={form} name="name" kind="name" label={t('common.name')} autoFocus={!account} />
      {hasNamesake && <Notice kind="warning" message={t('cash.sameName')} />}
      <ChoiceField
        form={form}
        name="type"
        label={t('cash.type')}
        choices={accountTypes.map((value) => ({ value, label: t(`cash.types.${value}`) }))}
      />
      <NumberField
        form={form}
        name="opening_balance"
        signed
        label={t('cash.opening')}
        hint={account && hasMovements ? t('cash.openingWas', { date: day(account.added_on) }) : t('cash.openingHint')}
      />
      {account && hasMovements && signOf(raisedBy) !== 0 && (
        <Notice
          kind="warning"
          message={
            account.last_count
              ? t('cash.count.behind', { name: account.name })
              : t('cash.openingMoves', { before: money(account.balance), after: money(balance) })
          }
        >
          {onCount && account.active && (
            <Button look="plain" tone="orange" label={t('cash.count.action')} onPress={onCount} />
          )}
        </Notice>
      )}
      {signOf(raisedBy) < 0 && signOf(balance) < 0 && !account?.last_count && (
        <Notice
          kind="warning"
          message={t('cash.willBeBelowZero', { name: name || t('cash.account'), amount: money(absolute(balance)) })}
        />
      )}
      {account && (closed || signOf(balance) === 0) && (
        <CheckField form={form} name="closed" label={t('cash.active.false')} hint={t('cash.closedHint')} />
      )}
      {hasMovements && (
        <Text variant="caption" color="muted">
          {t('cash.cannotDelete')}
        </Text>
      )}
    </FormSheet>
  );
}

export const AccountSheet = holdingFigures(AccountForm);
