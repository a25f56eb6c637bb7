import { edit, view } from '@timesheet/domain/access/permissions';
import type { Movement } from '@timesheet/domain/cash/contract';
import { isPaymentKind, partyModules, type MovementKind } from '@timesheet/domain/cash/rules';
import { useCan, useMe } from '@/hooks/useMe';

/** Whether the member may write, edit or delete a movement of this kind. */
export const useCanPay = (kind: MovementKind): boolean =>
  useCan({ allOf: [edit('cash'), view(isPaymentKind(kind) ? partyModules[kind] : 'cash')] });

/** Whether it is an expense or an advance that the member wrote in the box that they hold. */
export function useIsOwn(movement: Movement | undefined): boolean {
  const { user_id, cash_account_id } = useMe();
  if (!movement || movement.created_by !== user_id || movement.cash_account_id !== cash_account_id) return false;
  return movement.kind === 'other_expense' || (movement.kind === 'staff_payment' && movement.advance);
}
