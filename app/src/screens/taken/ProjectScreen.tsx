import { view } from '@timesheet/domain/access/permissions';
import { projectRoutes } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement } from 'react';
import type { Head } from '@/components/Balance';
import { IconButton } from '@/components/Button';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { useApi } from '@/hooks/useApi';
import { useDetailTabs } from '@/hooks/useDetailTabs';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { NotesList } from '@/screens/notes';
import { PartyPayments, SummaryExport, useSummary } from '@/screens/statements';
import { call } from '@/services/api';
import { CollectionSheet } from './CollectionSheet';
import { Costs } from './costs/Costs';
import { CostsExport } from './costs/CostsExport';
import { ProjectBalance } from './ProjectBalance';
import { ProjectSheet } from './ProjectSheet';
import { TakenSummary } from './TakenSummary';
import { WorkItemList } from './WorkItemList';

export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>): ReactElement {
  const { id } = route.params;
  const { t } = useLocale();
  const query = useApi(call(projectRoutes.get, { id }));
  const project = query.data;
  const canEdit = useCan(projectRoutes.update.access);
  const summary = useSummary({ type: 'project', id, name: project?.name ?? '', client: project?.client_name });
  const [sheet, setSheet] = useState<'edit' | 'collect'>();
  const [tab, tabs] = useDetailTabs([
    { value: 'items', label: t('taken.items') },
    { value: 'collections', label: t('taken.collections') },
    { value: 'costs', label: t('costs.title') },
    { value: 'summary', label: t('common.summary') },
    useCan(view('notes')) && { value: 'notes', label: t('common.notes') },
  ]);

  if (!project) return <PendingScreen title={t('common.project')} query={query} />;

  const close = (): void => setSheet(undefined);
  const head: Head = (tools) => (
    <ProjectBalance
      {...{ project, tools }}
      withSums={tab === 'items' || tab === 'collections'}
      onCollect={() => setSheet('collect')}
    />
  );

  return (
    <Screen
      wide
      title={project.name}
      tabs={tabs}
      actions={
        <>
          {canEdit && (
            <IconButton icon="create-outline" label={t('taken.editProject')} onPress={() => setSheet('edit')} />
          )}
          {tab === 'costs' ? <CostsExport project={project} /> : <SummaryExport summary={summary} />}
        </>
      }
    >
      {tab === 'items' && <WorkItemList project={project} header={head()} />}
      {tab === 'collections' && <PartyPayments subject={summary.subject} header={head()} />}
      {tab === 'costs' && (
        <ScreenScroll>
          {head()}
          <Costs projectId={id} onOpenContract={() => navigation.setParams({ tab: 'items' })} />
        </ScreenScroll>
      )}
      {tab === 'summary' && <TakenSummary summary={summary} head={head} />}
      {tab === 'notes' && <NotesList link={{ type: 'project', id }} header={head()} />}
      {sheet === 'edit' && <ProjectSheet project={project} onClose={close} onDeleted={navigation.goBack} />}
      {sheet === 'collect' && <CollectionSheet project={project} onClose={close} />}
    </Screen>
  );
}
