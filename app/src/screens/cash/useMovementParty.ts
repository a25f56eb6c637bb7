import type { Movement } from '@timesheet/domain/cash/contract';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import { assignmentRoutes, contractorRoutes } from '@timesheet/domain/given/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import type { Option } from '@/components/overlays/PickerSheet';
import { useAll, useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useProjects } from '@/hooks/useProjects';
import { call } from '@/services/api';
import { noParticularWork, workValue } from './movement-values';
import type { Standing } from './useCheckedBalance';

const partyRoutes = {
  staff_payment: staffRoutes.get,
  contractor_payment: contractorRoutes.get,
  collection: projectRoutes.get,
};

/** The figures of a payment's other party, once they have loaded. */
export function usePartyStanding({ kind, ref_id }: Movement): Standing | undefined {
  const { data } = useApi<{ balance: Money | null }>(
    isPaymentKind(kind) && ref_id && call(partyRoutes[kind], { id: ref_id }),
  );
  return data?.balance ? (data as Standing) : undefined;
}

/** What a saved payment to a contractor can be moved to: any of their assignments or projects, paid off or not. */
export function useWorkOptions({ kind, ref_id, project_id }: Movement): Option[] {
  const { t } = useLocale();
  const projects = useProjects();
  const { data: jobs } = useAll(
    kind === 'contractor_payment' && ref_id && call(assignmentRoutes.list, { query: { contractor_id: ref_id } }),
  );
  if (!jobs) return [];
  const projectIds = new Set([project_id, ...jobs.map((job) => job.taken_project_id)]);
  return [
    ...jobs.map((job) => ({
      value: workValue({ assignment_id: job.id }),
      label: job.description,
      detail: job.project_name ?? undefined,
    })),
    ...projects
      .filter(({ id }) => projectIds.has(id))
      .map(({ id, name }) => ({
        value: workValue({ project_id: id }),
        label: name,
        detail: t('payment.wholeProject'),
      })),
    { value: noParticularWork, label: t('payment.noWork') },
  ];
}
