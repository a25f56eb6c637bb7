import { assignmentRoutes } from '@timesheet/domain/given/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/layout/ScreenList';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useProjectNamer } from '@/hooks/useProjects';
import { useIsWide } from '@/hooks/useTheme';
import { call } from '@/services/api';
import { AssignmentSheet } from './AssignmentSheet';
import { FinishSheet } from './FinishSheet';
import { jobColumns, JobRow } from './JobRow';
import { ProgressSheet } from './ProgressSheet';

interface Props {
  contractorId: string;
  /** A project's id or `noProject`. Without it, the list runs across all projects. */
  projectId?: string;
  header: ReactNode;
  footer: ReactNode;
}

/** A contractor's assignments, as a screen's whole scrolling body. */
export function JobList({ contractorId, projectId, header, footer }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t } = locale;
  const columns = useIsWide() && jobColumns(locale, !projectId);
  const jobs = usePages(
    call(assignmentRoutes.list, { query: { contractor_id: contractorId, taken_project_id: projectId } }),
  );
  const [opened, setOpened] = useState<{ id: string; sheet: 'job' | 'progress' | 'finish' }>();
  const named = useProjectNamer(!projectId);
  const close = (): void => setOpened(undefined);
  return (
    <>
      <ScreenList
        query={jobs}
        rows={jobs.data}
        {...{ header, footer, columns }}
        renderRow={(job) => (
          <JobRow
            job={named(job)}
            columns={columns}
            withProject={!projectId}
            onOpen={() => setOpened({ id: job.id, sheet: 'job' })}
            onMeasure={() => setOpened({ id: job.id, sheet: 'progress' })}
            onFinish={() => setOpened({ id: job.id, sheet: 'finish' })}
          />
        )}
        empty={<EmptyState icon="hammer-outline" tone="orange" message={t('given.noJobs')} />}
      />
      {opened?.sheet === 'job' && (
        <AssignmentSheet id={opened.id} onMeasure={() => setOpened({ ...opened, sheet: 'progress' })} onClose={close} />
      )}
      {opened?.sheet === 'finish' && <FinishSheet jobId={opened.id} onClose={close} />}
      {opened?.sheet === 'progress' && <ProgressSheet jobId={opened.id} onClose={close} />}
    </>
  );
}
