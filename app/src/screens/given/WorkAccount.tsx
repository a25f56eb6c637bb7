import { assignmentRoutes, noProject, type Contractor, type GivenProject } from '@timesheet/domain/given/contract';
import { coveredByOthers, shareOfBalance } from '@timesheet/domain/given/rules';
import { noteRoutes } from '@timesheet/domain/notes/contract';
import { signOf, zero } from '@timesheet/domain/money/decimal';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Balance, type Head } from '@/components/Balance';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/layout/Screen';
import { MoneyLines } from '@/components/MoneyLines';
import { useDetailTabs } from '@/hooks/useDetailTabs';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjects } from '@/hooks/useProjects';
import { useNavigate } from '@/navigation/useNavigate';
import { useCanPay } from '@/screens/cash';
import { NotesList } from '@/screens/notes';
import { PartyPayments, SummaryExport, SummaryList, useSummary } from '@/screens/statements';
import { joinFacts } from '@/utils/join-facts';
import { coveredFigure, dueFigure, workFigures, writeFigure } from '@/utils/work-figures';
import { AssignmentSheet } from './AssignmentSheet';
import { ContractorPaymentSheet } from './ContractorPaymentSheet';
import { JobList } from './JobList';
import { progressTables } from './progress-table';

interface Props {
  contractor: Contractor;
  /** Narrows the page to the contractor's work on one project. */
  project?: GivenProject;
  /** Round buttons in the header. */
  actions?: ReactNode;
  /** Says that the balance could not be refreshed. */
  state: ReactNode;
  /** Under the jobs. */
  details: ReactNode;
}

const renderLineSheet = (line: StatementLine, close: () => void): ReactNode => (
  <AssignmentSheet id={line.source_id} onClose={close} />
);

/** The page of a contractor or of one of their projects: balance, jobs, payments and Summary. */
export function WorkAccount({ contractor, project, actions, state, details }: Props): ReactElement {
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
  const place = project && (project.project_name ?? t('common.noProject'));
  const subject = project
    ? ({ type: 'given', id, projectId: project.taken_project_id, name: joinFacts(name, place) } as const)
    : ({ type: 'contractor', id, name } as const);
  const summary = useSummary(subject);
  const assign = (): void => open('Assign', { contractor_id: id, project_id: projectId });

  const { brief } = locale;
  const work = project ?? contractor;
  const covered = project ? coveredByOthers(project) : zero;
  // The Summary has its own totals.
  const sums =
    tab !== 'summary' && t('given.agreedAndPaid', { agreed: brief.money(work.agreed), paid: brief.money(work.paid) });
  const head: Head = (tools) => (
    <>
      {state}
      <Balance
        kind="contractor_payment"
        balance={project ? shareOfBalance(project) : contractor.balance}
        caption={joinFacts(
          project && name,
          work.due ? writeFigure(brief, dueFigure(brief, work.due)) : sums,
          signOf(covered) !== 0 && writeFigure(brief, coveredFigure(brief, covered)),
        )}
        action={canPay && <Button label={t('given.pay')} onPress={() => setIsPaying(true)} />}
        tools={tools}
      />
    </>
  );
  const underJobs = (
    <>
      {!!work.due && (
        <Card testID="work-done">
          <MoneyLines brief figures={workFigures(locale, work)} />
        </Card>
      )}
      {details}
    </>
  );

  return (
    <Screen
      wide
      title={place ?? name}
      tabs={tabs}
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
      buttons={
        tab === 'jobs' && canAssign && <Button look="tinted" icon="add" label={t('given.assign')} onPress={assign} />
      }
    >
      {tab === 'jobs' && <JobList contractorId={id} projectId={projectId} header={head()} footer={underJobs} />}
      {tab === 'payments' && <PartyPayments subject={subject} header={head()} />}
      {tab === 'summary' && <SummaryList summary={summary} head={head} renderLineSheet={renderLineSheet} />}
      {tab === 'notes' && <NotesList link={{ type: 'contractor', id }} header={head()} />}
      {isPaying && (
        <ContractorPaymentSheet contractor={contractor} projectId={projectId} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
