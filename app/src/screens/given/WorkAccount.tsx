import { assignmentRoutes, noProject, type Contractor, type GivenProject } from '@timesheet/domain/given/contract';
import { noteRoutes } from '@timesheet/domain/notes/contract';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { useDetailTabs } from '@/hooks/useDetailTabs';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjects } from '@/hooks/useProjects';
import { useNavigate } from '@/navigation/useNavigate';
import { useCanPay } from '@/screens/cash';
import { NotesList } from '@/screens/notes';
import { PartyPayments, SummaryExport, SummaryList, useSummary } from '@/screens/statements';
import { joinFacts } from '@/utils/join-facts';
import { AssignmentSheet } from './AssignmentSheet';
import { ContractorPaymentSheet } from './ContractorPaymentSheet';
import { JobList } from './JobList';
import { progressTables } from './progress-table';
import { WorkBalance } from './WorkBalance';

interface Props {
  contractor: Contractor;
  /** Narrows the page to the contractor's work on one project. */
  project?: GivenProject;
  /** Round buttons in the header. */
  actions?: ReactNode;
  /** Under the balance, in its card. */
  facts: ReactNode;
  /** Between that card and the tabs. */
  details: ReactNode;
}

const renderLineSheet = (line: StatementLine, close: () => void): ReactNode => (
  <AssignmentSheet id={line.source_id} onClose={close} />
);

/** The page of a contractor or of one of their projects: balance, jobs, payments and Summary. */
export function WorkAccount({ contractor, project, actions, facts, details }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { open } = useNavigate();
  const canPay = useCanPay('contractor_payment');
  const canAssign = useCan(assignmentRoutes.createMany.access);
  const canReadNotes = useCan(noteRoutes.list.access);
  const projects = useProjects();
  const [isPaying, setIsPaying] = useState(false);
  const [tab, tabs] = useDetailTabs([
    { value: 'jobs', label: t('given.jobs') },
    { value: 'payments', label: t('common.payments') },
    { value: 'summary', label: t('common.summary') },
    !project && canReadNotes && { value: 'notes', label: t('common.notes') },
  ]);

  const { id, name } = contractor;
  const projectId = project && (project.taken_project_id ?? noProject);
  const title = project ? (project.project_name ?? t('common.noProject')) : name;
  const subject = project
    ? ({ type: 'given', id, projectId: project.taken_project_id, name: joinFacts(name, title) } as const)
    : ({ type: 'contractor', id, name } as const);
  const summary = useSummary(subject);
  const assign = (): void => open('Assign', { contractor_id: id, project_id: projectId });

  const header = (
    <>
      <WorkBalance
        work={project ?? contractor}
        action={canPay && <Button label={t('given.pay')} onPress={() => setIsPaying(true)} />}
      >
        {facts}
      </WorkBalance>
      {details}
      {tabs}
    </>
  );

  return (
    <Screen
      title={title}
      actions={
        <>
          {actions}
          <SummaryExport
            summary={summary}
            appendix={({ standing }) =>
              progressTables(locale, {
                contractorId: id,
                query: { ...summary.period, taken_project_id: projectId },
                done: standing?.done,
                projectOf: (job) =>
                  project ? undefined : projects.find((one) => one.id === job.taken_project_id)?.name,
              })
            }
          />
        </>
      }
      footer={
        tab === 'jobs' && canAssign && <Button look="tinted" icon="add" label={t('given.assign')} onPress={assign} />
      }
    >
      {tab === 'jobs' && <JobList contractorId={id} projectId={projectId} header={header} />}
      {tab === 'payments' && <PartyPayments subject={subject} header={header} />}
      {tab === 'summary' && <SummaryList summary={summary} header={header} renderLineSheet={renderLineSheet} />}
      {tab === 'notes' && <NotesList link={{ type: 'contractor', id }} header={header} />}
      {isPaying && (
        <ContractorPaymentSheet contractor={contractor} projectId={projectId} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
