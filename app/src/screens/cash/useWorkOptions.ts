import type { Movement } from '@timesheet/domain/cash/contract';
import { assignmentRoutes } from '@timesheet/domain/given/contract';
import type { Option } from '@/components/overlays/PickerSheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useProjects } from '@/hooks/useProjects';
import { call } from '@/services/api';
import { noParticularWork, workValue } from './movement-values';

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
