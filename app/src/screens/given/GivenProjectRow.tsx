import { noProject, type GivenProject } from '@timesheet/domain/given/contract';
import { coveredByOthers, shareOfBalance } from '@timesheet/domain/given/rules';
import { absolute, signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { joinFacts } from '@/utils/join-facts';
import { coveredFigure, dueFigure, writeFigure } from '@/utils/work-figures';
import { Amounts } from './Amounts';
import { JobProgress } from './JobProgress';
import { StatusBadge } from './StatusBadge';

/** Who does what on which project, how far it is, and what was agreed, paid and is left. */
export function GivenProjectRow({ project }: { project: GivenProject }): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const { open } = useNavigate();
  const { contractor_id, first_jobs, due } = project;
  const [balance, covered] = [shareOfBalance(project), coveredByOthers(project)];
  const unnamedJobs = project.jobs - first_jobs.length;
  const jobs = first_jobs.join(', ') + (unnamedJobs > 0 ? ` +${unnamedJobs}` : '');
  const isAhead = signOf(balance) < 0;
  const notes = joinFacts(
    signOf(covered) !== 0 && writeFigure(locale, coveredFigure(locale, covered)),
    due && signOf(due) > 0 && writeFigure(locale, dueFigure(locale, due)),
  );
  return (
    <Touchable
      style={styles.row}
      onPress={() => open('GivenProject', { contractor_id, project_id: project.taken_project_id ?? noProject })}
    >
      <Row style={styles.top}>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={3}>
            {joinFacts(project.project_name ?? t('common.noProject'), project.contractor_name)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {jobs || t('given.onlyPayments')}
          </Text>
        </Column>
        {project.status && <StatusBadge status={project.status} />}
      </Row>
      <JobProgress project={project} />
      <Amounts
        amounts={[
          { label: t('given.agreed'), amount: project.agreed },
          { label: t('given.paid'), amount: project.paid },
          {
            label: t(isAhead ? 'balance.payee.ahead' : 'balance.payee.owed'),
            amount: absolute(balance),
            warns: isAhead,
          },
        ]}
      />
      {!!notes && <Text variant="caption">{notes}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.m - space.xs,
    borderRadius: radius.l,
    outlineOffset: -2,
  },
  top: { alignItems: 'flex-start' },
});
