import type { ReactElement } from 'react';
import type { Head } from '@/components/Balance';
import { SummaryList, type Summary } from '@/screens/statements';
import { WorkItemSheet } from './WorkItemSheet';

/** The Summary of a project or a client, whose lines open their work items. */
export function TakenSummary({ summary, head }: { summary: Summary; head: Head }): ReactElement {
  return (
    <SummaryList
      summary={summary}
      head={head}
      renderLineSheet={({ source, source_id, project_id }, close) =>
        source === 'work_item' && project_id && <WorkItemSheet projectId={project_id} id={source_id} onClose={close} />
      }
    />
  );
}
