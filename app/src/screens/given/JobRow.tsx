import { assignmentRoutes, type Assignment, type AssignmentStatus } from '@timesheet/domain/given/contract';
import { unmeasuredRest } from '@timesheet/domain/given/progress';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/layout/Stack';
import { Segmented } from '@/components/Segmented';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { JobFacts } from './JobFacts';
import { statusChoices, statusTones } from './statuses';

interface Props {
  job: Assignment;
  withProject: boolean;
  onOpen(): void;
  onMeasure(): void;
  onFinish(): void;
}

/** A job in a list. Its status changes in one tap, unless Done would count work that was not measured. */
export function JobRow({ job: listed, withProject, onOpen, onMeasure, onFinish }: Props): ReactElement {
  const locale = useLocale().brief;
  const canEdit = useCan(assignmentRoutes.update.access);
  const { run, canRun } = useAction();
  // Until the list has reloaded, the last answer holds the version that the next tap must send.
  const [saved, setSaved] = useState(listed);
  const job = saved.version > listed.version ? saved : listed;
  const name = job.description.slice(0, 80);
  const awaitsProgress = canEdit && job.status !== 'done' && (job.unit_price !== null || job.retention_percent > 0);
  const isMeasured = awaitsProgress || signOf(job.progress) > 0;

  function change(status: AssignmentStatus): void {
    if (status === job.status) return;
    if (status === 'done' && unmeasuredRest(job)) return onFinish();
    void run(call(assignmentRoutes.update, { id: job.id, body: { status, version: job.version } }), {
      onDone: setSaved,
    });
  }

  return (
    <>
      <Touchable onPress={onOpen} style={styles.facts}>
        <JobFacts job={job} withProject={withProject} withStatus={!canEdit} />
      </Touchable>
      {(canEdit || isMeasured) && (
        <Row wrap style={styles.actions}>
          {canEdit && (
            <Segmented
              savesAtOnce
              label={locale.t('given.statusOf', { name })}
              segments={statusChoices(locale, job).map((choice) => ({
                ...choice,
                tone: choice.value === 'assigned' ? undefined : statusTones[choice.value],
              }))}
              value={job.status}
              onChange={change}
              disabled={!canRun}
              style={styles.status}
            />
          )}
          {isMeasured && (
            <Chip
              icon="trending-up"
              label={locale.t('progress.title')}
              accessibleName={locale.t('progress.of', { name })}
              onPress={onMeasure}
            />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: { paddingHorizontal: space.m, paddingVertical: space.m - space.xs, borderRadius: radius.l, outlineOffset: -2 },
  actions: { marginHorizontal: space.m, marginBottom: space.m - space.xs },
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 360 },
});
