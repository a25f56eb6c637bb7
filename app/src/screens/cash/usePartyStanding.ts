import type { Movement } from '@timesheet/domain/cash/contract';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import { contractorRoutes } from '@timesheet/domain/given/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { useApi } from '@/hooks/useApi';
import { call } from '@/services/api';
import { useCanPay } from './useCanPay';
import type { Standing } from './useCheckedBalance';

export const partyRoutes = {
  staff_payment: staffRoutes.get,
  contractor_payment: contractorRoutes.get,
  collection: projectRoutes.get,
};

/** The figures of a payment's other party, once they have loaded. */
export function usePartyStanding({ kind, ref_id }: Movement): Standing | undefined {
  const canPay = useCanPay(kind);
  const { data } = useApi<{ balance: Money | null }>(
    canPay && isPaymentKind(kind) && ref_id && call(partyRoutes[kind], { id: ref_id }),
  );
  return data?.balance ? (data as Standing) : undefined;
}
