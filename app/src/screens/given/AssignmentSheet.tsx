import { assignmentRoutes } from '@timesheet/domain/given/contract';
import type { ReactElement } from 'react';
import { RecordSheet } from '@/components/form/RecordSheet';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { AssignmentForm } from './AssignmentForm';
import { JobFacts } from './JobFacts';

interface Props {
  id: string;
  /** Leaves the job for its progress. */
  onMeasure?(): void;
  onClose(): void;
}

/** Edits or deletes an assignment. It is read-only without the right to change it. */
export function AssignmentSheet({ id, onMeasure, onClose }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(assignmentRoutes.get, { id }))}
      title={() => t('given.job')}
      rowId={id}
      canEdit={useCan(assignmentRoutes.update.access)}
      form={(job) => <AssignmentForm job={job} onMeasure={onMeasure} onClose={onClose} />}
      facts={(job) => <JobFacts job={job} whole />}
      onClose={onClose}
    />
  );
}
