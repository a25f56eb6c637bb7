import { assignmentRoutes, givenProjectRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { useMemo, type ReactElement } from 'react';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { PaymentSheet } from '@/screens/cash';
import { call } from '@/services/api';
import { useFirstFresh } from '@/hooks/useHeld';
import { acrossProjects, jobsOf, wholeProject } from './payable-works';

interface Props {
  contractor: Contractor;
  /** A project's id or `noProject`. Without it, any of the contractor's unpaid work is offered. */
  projectId?: string;
  onClose(): void;
}

/** The payment form, with the work that is still to be paid. */
export function ContractorPaymentSheet({ contractor, projectId, onClose }: Props): ReactElement {
  const locale = useLocale();
  const query = { contractor_id: contractor.id, taken_project_id: projectId, unpaid: 'true' } as const;
  const jobs = useAll(call(assignmentRoutes.list, { query }));
  // A project's own page can pay it ahead, so there its row is wanted even when it is settled.
  const projects = useAll(
    call(givenProjectRoutes.list, { query: projectId ? { ...query, unpaid: undefined } : query }),
  );

  const { works, meant } = useMemo(() => {
    const [project] = projects.data ?? [];
    if (!projectId || !project) return { works: acrossProjects(locale, projects.data ?? [], jobs.data ?? []) };
    const whole = wholeProject(locale, project);
    const unpaid = jobsOf(project, jobs.data ?? []);
    return { works: [whole, ...unpaid], meant: unpaid.length === 1 ? unpaid[0] : whole };
  }, [locale, projectId, projects.data, jobs.data]);

  // The form picks the only unpaid job, and must not do so from a list that is out of date.
  const [firstJobs] = useFirstFresh(jobs);
  const [firstProjects] = useFirstFresh(projects);
  if (!firstJobs || !firstProjects) {
    return (
      <Sheet title={locale.t('payment.title.out', { name: contractor.name })} onClose={onClose}>
        <LoadState query={{ ...(firstJobs ? projects : jobs), data: undefined }} />
      </Sheet>
    );
  }
  return (
    <PaymentSheet
      kind="contractor_payment"
      party={contractor}
      works={works}
      initialWorkKey={meant?.key}
      onClose={onClose}
    />
  );
}
