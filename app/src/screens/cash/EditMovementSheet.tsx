import { movementRoutes, type Movement } from '@timesheet/domain/cash/contract';
import { standsBefore, type Flow } from '@timesheet/domain/cash/effects';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import type { ReactElement } from 'react';
import { CheckField } from '@/components/form/CheckField';
import { FormSheet } from '@/components/form/FormSheet';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm, type RecordForm } from '@/hooks/useRecordForm';
import { showToast } from '@/services/overlays';
import { useCountsBehind } from './CashNotices';
import { describeDeletion, movementTitle } from './describe-movement';
import { HistoryButton } from '@/components/HistoryButton';
import { bodyOf, flowOf, savedValues, type MovementValues } from './movement-values';
import { MovementFields } from './MovementFields';
import { PartyBalance } from './PartyBalance';
import { askAboutMovement } from './questions';
import { useAccounts } from './useAccounts';
import { useCheckedBalance } from './useCheckedBalance';
import { useCounting } from './useCounting';
import { useMovementValues } from './useMovementValues';
import { usePartyStanding } from './usePartyStanding';
import { useWorkOptions } from './useWorkOptions';

function EditMovementForm({ movement, onClose }: { movement: Movement; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { accounts } = useAccounts();
  const closeWith = (message: string): void => {
    showToast({ message });
    onClose();
  };
  const party = usePartyStanding(movement);
  const checked = useCheckedBalance(party);
  const count = useCounting(movement);
  const form: RecordForm<MovementValues, Movement> = useRecordForm({
    routes: movementRoutes,
    row: movement,
    valuesOf: (row = movement) => savedValues(row),
    bodyOf(values) {
      const movesBalance = values.amount !== form.row?.amount || values.direction !== form.row.direction;
      return { ...bodyOf(count(values).values), ...(movesBalance && checked.fieldsFor(values.amount)) };
    },
    async beforeChange(values, showBusy) {
      const [saved, flow] = [form.row ?? movement, flowOf(count(values).values)];
      const differs = (...fields: (keyof Flow)[]): boolean =>
        fields.some((field) => (flow?.[field] ?? null) !== saved[field]);
      const isPlaced = !differs('date', 'cash_account_id', 'other_account_id');
      const mayRepeat = differs('date', 'amount', 'direction', ...(saved.ref_id ? [] : (['cash_account_id'] as const)));
      if (!flow || (isPlaced && !mayRepeat)) return {};
      showBusy();
      return askAboutMovement(locale, { ...saved, ...flow }, { mayRepeat, isPlaced });
    },
    onRefused: (error) => checked.onRefused(error, form.row),
    onSaved: () => closeWith(t('common.saved')),
  });
  const balance = party?.balance;
  const after = flowOf(useMovementValues(form));
  // One that was put before a count has its place only from that answer.
  const place = movement.before_count ? undefined : movement.place;
  const change = after ? { before: movement, after: { ...after, place } } : {};
  const followsCount = accounts.some(
    ({ id, last_count }) =>
      [movement.cash_account_id, movement.other_account_id].includes(id) &&
      last_count?.date === movement.date &&
      !standsBefore({ ...movement, place, before_count: false }, last_count),
  );
  const behindCounts = useCountsBehind({ before: form.row ?? movement });

  const remove = (): Promise<void> =>
    form.remove(
      {
        title: t('cash.deleteMovement'),
        message: describeDeletion(locale, form.row ?? movement, accounts, balance, behindCounts),
      },
      () => closeWith(t('cash.deleted')),
    );

  return (
    <FormSheet
      form={form}
      title={movementTitle(locale, movement)}
      actions={<HistoryButton rowId={movement.id} />}
      onClose={onClose}
      onDelete={remove}
    >
      {isPaymentKind(movement.kind) && balance && (
        <PartyBalance kind={movement.kind} balance={balance} change={change} error={form.saver.error} />
      )}
      <MovementFields form={form} saved={movement} change={change} workOptions={useWorkOptions(movement)}>
        {followsCount && <CheckField form={form} name="before_count" label={t('cash.count.before')} />}
      </MovementFields>
    </FormSheet>
  );
}

export const EditMovementSheet = holdingFigures(EditMovementForm, 'movement');
