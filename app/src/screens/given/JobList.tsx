import { assignmentRoutes } from '@timesheet/domain/given/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/layout/ScreenList';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { call } from '@/services/api';
import { AssignmentSheet } from './AssignmentSheet';
import { JobRow } from './JobRow';

interface Props {
  contractorId: string;
  /** A project's id or `noProject`. Without it, the list runs across all projects. */
  projectId?: string;
  header: ReactNode;
}

/** A contractor's assignments, as a screen's whole scrolling body. */
export function JobList({ contractorId, projectId, header }: Props): ReactElement {
  const { t } = useLocale();
  const jobs = usePages(
    call(assignmentRoutes.list, { query: { contractor_id: contractorId, taken_project_id: projectId } }),
  );
  const [opened, setOpened] = useState<string>();
  return (
    <>
      <ScreenList
        query={jobs}
        rows={jobs.data}
        header={header}
        renderRow={(job) => <JobRow job={job} withProject={!projectId} onOpen={() => setOpened(job.id)} />}
        empty={<EmptyState icon="hammer-outline" tone="orange" message={t('given.noJobs')} />}
      />
      {opened && <AssignmentSheet id={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
