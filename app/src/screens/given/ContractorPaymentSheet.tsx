import { assignmentRoutes, givenProjectRoutes, type Contractor } from '@timesheet/domain/given/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useMemo, type ReactElement } from 'react';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { useAll } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useLocale } from '@/hooks/useLocale';
import { useProjectNamer } from '@/hooks/useProjects';
import { PaymentSheet, type Work, type WorkChoices } from '@/screens/cash';
import { call } from '@/services/api';
import { acrossProjects, paidWorks, projectAndJobs } from './payable-works';

interface Props {
  contractor: Contractor;
  /** A project's id or `noProject`. Without it, any of the contractor's unpaid work is offered. */
  projectId?: string;
  onClose(): void;
}

const only = (works: readonly Work[]): Work | undefined => (works.length === 1 ? works[0] : undefined);

/** The payment form, with the work that is still to be paid, and the work that money can come back on. */
export function ContractorPaymentSheet({ contractor, projectId, onClose }: Props): ReactElement {
  const locale = useLocale();
  const named = useProjectNamer();
  const place = { contractor_id: contractor.id, taken_project_id: projectId };
  const jobs = useAll(call(assignmentRoutes.list, { query: { ...place, unpaid: 'true' } }));
  const projects = useAll(call(givenProjectRoutes.list, { query: place }));
  const paidJobs = useAll(call(assignmentRoutes.list, { query: { ...place, paid: 'true' } }));

  const paying = useMemo((): WorkChoices => {
    const [rows, unpaid] = [projects.data?.map(named) ?? [], jobs.data?.map(named) ?? []];
    // A project's own page can pay it ahead, so there it is offered even when it is settled.
    const project = projectId && rows[0];
    const works = project
      ? projectAndJobs(locale, project, unpaid)
      : acrossProjects(
          locale,
          rows.filter(({ left_to_pay }) => signOf(left_to_pay) > 0),
          unpaid,
        );
    const jobWorks = works.filter(({ assignment_id }) => assignment_id);
    const dueWorks = jobWorks.filter(({ due }) => due && signOf(due) > 0);
    return {
      works,
      dueOnAccount: contractor.due ?? undefined,
      meant: only(jobWorks) ?? only(dueWorks) ?? (project ? works[0] : only(works)),
    };
  }, [locale, named, projectId, contractor.due, projects.data, jobs.data]);

  const returning = useMemo((): WorkChoices => {
    const works = paidWorks(locale, projects.data?.map(named) ?? [], paidJobs.data?.map(named) ?? []);
    const overpaid = works.filter(({ balance }) => signOf(balance) < 0);
    const overpaidJobs = overpaid.filter(({ assignment_id }) => assignment_id);
    return { works, meant: paidJobs.data && (only(overpaidJobs) ?? only(overpaid)) };
  }, [locale, named, projects.data, paidJobs.data]);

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
      choices={{ out: paying, in: returning }}
      onClose={onClose}
    />
  );
}
