import { assignmentRoutes, type Assignment, type AssignmentStatus } from '@timesheet/domain/given/contract';
import { unmeasuredRest } from '@timesheet/domain/given/progress';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { moneyColumn } from '@/components/BalanceRow';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { TableRow, type TableColumn } from '@/components/Table';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { writeFigure } from '@/utils/work-figures';
import { wordDone, wordTerms } from './word-work';

const placeOf = ({ t }: Locale, job: Assignment): string => job.project_name ?? t('common.noProject');

const stateOf = (locale: Locale, job: Assignment): string =>
  joinFacts(locale.t(`given.status.${job.status}`), signOf(job.progress) > 0 && wordDone(locale, job));

export function jobColumns(locale: Locale, withProject: boolean): TableColumn<Assignment>[] {
  const { t } = locale;
  return [
    {
      kind: 'main',
      title: t('given.job'),
      text: (job) => joinFacts(job.description, withProject && placeOf(locale, job), wordTerms(locale, job)),
    },
    { kind: 'date', title: t('common.date'), text: ({ date }) => locale.day(date) },
    { kind: 'fact', title: t('common.status'), text: (job) => stateOf(locale, job) },
    moneyColumn(locale, t('statement.totals.agreed'), (job) => job.agreed_amount),
    moneyColumn(locale, t('balance.payee.owed'), (job) => job.left_to_pay),
    { kind: 'controls', title: '' },
  ];
}

interface Props {
  job: Assignment;
  columns: TableColumn<Assignment>[] | false;
  withProject: boolean;
  onOpen(): void;
  onMeasure(): void;
  onFinish(): void;
}

/** A job in a list. It starts and finishes in one tap, unless Done would count work that was not measured. */
export function JobRow({ job: listed, columns, withProject, onOpen, onMeasure, onFinish }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const canEdit = useCan(assignmentRoutes.update.access);
  const { run, canRun } = useAction();
  // Until the list has reloaded, the last answer holds the version that the next tap must send.
  const [saved, setSaved] = useState(listed);
  const job = saved.version > listed.version ? saved : listed;
  const name = job.description.slice(0, 80);
  const isOpen = canEdit && job.status !== 'done';
  const isMeasured = (isOpen && (job.unit_price !== null || job.retention_percent > 0)) || signOf(job.progress) > 0;

  const setStatus = (
    { id, version }: Assignment,
    status: AssignmentStatus,
    onDone: (changed: Assignment) => void,
  ): Promise<void> => run(call(assignmentRoutes.update, { id, body: { status, version } }), { onDone });

  function change(status: AssignmentStatus): void {
    if (status === 'done' && unmeasuredRest(job)) return onFinish();
    void setStatus(job, status, (changed) => {
      setSaved(changed);
      // Done makes the retention and all unpaid work due, and its button stands next to Progress.
      if (status !== 'done') return;
      showToast({
        message: `${name}: ${t('given.status.done')}`,
        action: { label: t('common.undo'), onPress: () => void setStatus(changed, job.status, setSaved) },
      });
    });
  }

  const step = (status: 'in_progress' | 'done'): ReactElement => (
    <Button
      look="plain"
      tone={status === 'done' ? 'green' : 'blue'}
      label={t(`given.steps.${status}`)}
      accessibleName={`${t(`given.steps.${status}`)}: ${name}`}
      disabled={!canRun}
      onPress={() => change(status)}
    />
  );
  const controls = (isOpen || isMeasured) && (
    <>
      {isMeasured ? (
        <Button
          look="plain"
          label={t('progress.title')}
          accessibleName={t('progress.of', { name })}
          onPress={onMeasure}
        />
      ) : (
        job.status === 'assigned' && step('in_progress')
      )}
      {isOpen && step('done')}
    </>
  );
  if (columns) return <TableRow {...{ columns, controls }} row={job} onPress={onOpen} />;
  return (
    <ListRow
      dense
      title={job.description}
      subtitle={joinFacts(withProject && placeOf(locale, job), t(`given.status.${job.status}`))}
      remark={joinFacts(
        signOf(job.left_to_pay) === 0 &&
          writeFigure(locale, { label: t('statement.totals.agreed'), value: job.agreed_amount }),
        wordBalance(locale, job.left_to_pay).text,
      )}
      controls={controls}
      onPress={onOpen}
    />
  );
}
