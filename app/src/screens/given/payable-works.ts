import type { Assignment, GivenProject } from '@timesheet/domain/given/contract';
import type { Work } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

export function wholeProject({ t }: Locale, { id, project_name, taken_project_id, balance }: GivenProject): Work {
  const label = project_name === null ? t('payment.noWork') : t('given.wholeProject', { name: project_name });
  return { key: id, label, balance, project_id: taken_project_id };
}

export const jobsOf = (project: GivenProject, unpaidJobs: readonly Assignment[]): Work[] =>
  unpaidJobs
    .filter((job) => job.taken_project_id === project.taken_project_id)
    .map((job) => ({
      key: job.id,
      label: joinFacts(job.description, job.project_name),
      balance: job.left_to_pay,
      assignment_id: job.id,
    }));

/** Each unpaid job, under its project as a whole wherever that is not the same thing. */
export const acrossProjects = (
  locale: Locale,
  projects: readonly GivenProject[],
  unpaidJobs: readonly Assignment[],
): Work[] =>
  projects.flatMap((project) => {
    const jobs = jobsOf(project, unpaidJobs);
    return jobs.length === 1 || project.taken_project_id === null ? jobs : [wholeProject(locale, project), ...jobs];
  });
