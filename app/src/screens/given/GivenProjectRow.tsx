import { noProject, type GivenProject, type GivenTotals } from '@timesheet/domain/given/contract';
import { coveredByOthers, shareOfBalance } from '@timesheet/domain/given/rules';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { balanceColumns, BalanceRow, moneyColumn } from '@/components/BalanceRow';
import { TableRow, type TableColumn } from '@/components/Table';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { coveredFigure, dueFigure, writeFigure } from '@/utils/work-figures';

const placeOf = ({ t }: Locale, project: GivenProject): string => project.project_name ?? t('common.noProject');

function jobsOf({ t }: Locale, { jobs, first_jobs }: GivenProject): string {
  const unnamed = jobs - first_jobs.length;
  return first_jobs.join(', ') + (unnamed > 0 ? ` +${unnamed}` : '') || t('given.onlyPayments');
}

/** How far the work is, and what of it is due. */
function stateOf(locale: Locale, project: GivenProject): string {
  const { jobs, jobs_done: done, status, due } = project;
  return joinFacts(
    jobs > 1 && done < jobs ? locale.t('given.progress', { done, jobs }) : status && locale.t(`given.status.${status}`),
    due && signOf(due) > 0 && writeFigure(locale, dueFigure(locale, due)),
  );
}

/** Without this, what was agreed less what was paid would not give what is owed. */
function coverOf(locale: Locale, project: GivenProject): string | false {
  const covered = coveredByOthers(project);
  return signOf(covered) !== 0 && writeFigure(locale, coveredFigure(locale, covered));
}

/** What is owed has no total here, since it stands right above the headings. */
export function givenColumns(locale: Locale, totals?: GivenTotals | null): TableColumn<GivenProject>[] {
  const { t, money } = locale;
  return [
    {
      kind: 'main',
      title: joinFacts(t('common.project'), t('given.contractor')),
      text: (project) => joinFacts(placeOf(locale, project), project.contractor_name),
    },
    { kind: 'fact', title: t('given.jobs'), text: (project) => jobsOf(locale, project) },
    { kind: 'fact', title: t('common.status'), text: (row) => joinFacts(stateOf(locale, row), coverOf(locale, row)) },
    ...(['agreed', 'paid'] as const).map((name) => ({
      ...moneyColumn<GivenProject>(locale, t(`statement.totals.${name}`), (project) => project[name]),
      total: totals ? money(totals[name]) : undefined,
    })),
    ...balanceColumns<GivenProject>(locale, shareOfBalance),
  ];
}

interface Props {
  project: GivenProject;
  columns: TableColumn<GivenProject>[] | false;
}

/** Who does what on which project, how far it is, and what is left to pay. */
export function GivenProjectRow({ project, columns }: Props): ReactElement {
  const locale = useLocale().brief;
  const { open } = useNavigate();
  const { contractor_id, contractor_name, taken_project_id } = project;
  const onPress = (): void => open('GivenProject', { contractor_id, project_id: taken_project_id ?? noProject });
  if (columns) return <TableRow {...{ columns, onPress }} row={project} />;
  return (
    <BalanceRow
      kind="contractor_payment"
      title={placeOf(locale, project)}
      subtitle={joinFacts(contractor_name, stateOf(locale, project), jobsOf(locale, project))}
      balance={shareOfBalance(project)}
      onPress={onPress}
    />
  );
}
