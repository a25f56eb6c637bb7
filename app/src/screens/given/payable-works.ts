import type { Assignment, GivenProject } from '@timesheet/domain/given/contract';
import { shareOfBalance } from '@timesheet/domain/given/rules';
import { signOf } from '@timesheet/domain/money/decimal';
import type { Work } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

const hasProgress = (job: Assignment): boolean => signOf(job.progress) > 0;

/** Any other job counts as done as far as it is paid, so paying it would leave what is due as it was. */
const isMeasured = (job: Assignment): boolean => job.status === 'done' || hasProgress(job);

const jobWork = (job: Assignment): Work => ({
  label: joinFacts(job.description, job.project_name),
  balance: job.left_to_pay,
  due: (isMeasured(job) && job.due) || undefined,
  paid: job.paid,
  assignment_id: job.id,
});

const projectWork = ({ t }: Locale, project: GivenProject): Work => ({
  label: project.project_name === null ? t('payment.noWork') : t('given.wholeProject', { name: project.project_name }),
  balance: shareOfBalance(project),
  paid: project.paid,
  project_id: project.taken_project_id,
});

/** A project as a whole, then its unpaid jobs. */
export function projectAndJobs(locale: Locale, project: GivenProject, unpaidJobs: readonly Assignment[]): Work[] {
  const jobs = unpaidJobs.filter((job) => job.taken_project_id === project.taken_project_id);
  // Money on account is never work done, nor is a project's money beside a measured job.
  const paysOffDue = project.taken_project_id === null || jobs.some(hasProgress) || jobs.every(isMeasured);
  const due = (paysOffDue && project.due) || undefined;
  return [{ ...projectWork(locale, project), due }, ...jobs.map(jobWork)];
}

/** Each unpaid job, under its project as a whole wherever that is not the same thing. */
export const acrossProjects = (
  locale: Locale,
  projects: readonly GivenProject[],
  unpaidJobs: readonly Assignment[],
): Work[] =>
  projects.flatMap((project) => {
    const works = projectAndJobs(locale, project, unpaidJobs);
    return works.length === 2 || project.taken_project_id === null ? works.slice(1) : works;
  });

/** What money can come back on. Work that was paid more than it is agreed for shows the excess, and comes first. */
export function paidWorks(locale: Locale, projects: readonly GivenProject[], paidJobs: readonly Assignment[]): Work[] {
  const works = [
    ...paidJobs.map((job) => ({ ...jobWork(job), balance: signOf(job.balance) < 0 ? job.balance : job.left_to_pay })),
    ...projects
      .filter(({ taken_project_id, paid }) => taken_project_id !== null && signOf(paid) > 0)
      .map((project) => projectWork(locale, project)),
  ];
  return works.sort((a, b) => Number(signOf(b.balance) < 0) - Number(signOf(a.balance) < 0));
}
