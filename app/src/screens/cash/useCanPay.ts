import { edit, view } from '@timesheet/domain/access/permissions';
import { isPaymentKind, partyModules, type MovementKind } from '@timesheet/domain/cash/rules';
import { useCan } from '@/hooks/useMe';

/** Whether the member may write, edit or delete a movement of this kind. */
export const useCanPay = (kind: MovementKind): boolean =>
  useCan({ allOf: [edit('cash'), view(isPaymentKind(kind) ? partyModules[kind] : 'cash')] });
