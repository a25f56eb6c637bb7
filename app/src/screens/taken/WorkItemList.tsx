import { edit } from '@timesheet/domain/access/permissions';
import { workItemRoutes, type Project } from '@timesheet/domain/taken/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/layout/ScreenList';
import { Row } from '@/components/layout/Stack';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useNavigate } from '@/navigation/useNavigate';
import { usePasteSheet } from '@/screens/paste';
import { call } from '@/services/api';
import { AddWorkItemSheet } from './AddWorkItemSheet';
import { OfferLettersSheet } from './OfferLettersSheet';
import { WorkItemRow } from './WorkItemRow';
import { WorkItemSheet } from './WorkItemSheet';

export function WorkItemList({ project, header }: { project: Project; header: ReactNode }): ReactElement {
  const { t } = useLocale();
  const canEdit = useCan(workItemRoutes.create.access);
  const canAssign = useCan(edit('given'));
  const { open } = useNavigate();
  const items = useAll(call(workItemRoutes.list, { query: { project_id: project.id } }));
  const [isAdding, setIsAdding] = useState(false);
  const [openedId, setOpenedId] = useState<string>();
  const [showsLetters, setShowsLetters] = useState(false);
  const paste = usePasteSheet(project.id);

  return (
    <>
      <ScreenList
        query={items}
        rows={items.data}
        header={
          <>
            {header}
            <Row wrap>
              {canEdit && (
                <Button
                  look="tinted"
                  icon="add"
                  label={t('taken.addItem')}
                  onPress={() => setIsAdding(true)}
                  style={styles.button}
                />
              )}
              <Button
                look="tinted"
                tone="orange"
                icon="document-text-outline"
                label={t('offers.letter')}
                onPress={() => setShowsLetters(true)}
                style={styles.button}
              />
              {canEdit && <Button look="tinted" icon="clipboard-outline" {...paste.action} style={styles.button} />}
            </Row>
          </>
        }
        renderRow={(item) => <WorkItemRow item={item} onPress={() => setOpenedId(item.id)} />}
        footer={
          canAssign &&
          !!items.data?.length && (
            <Button
              look="tinted"
              icon="hammer-outline"
              label={t('taken.assign')}
              onPress={() => open('Assign', { project_id: project.id })}
            />
          )
        }
        empty={<EmptyState icon="list-outline" tone="indigo" message={t('taken.noItems')} />}
      />
      {isAdding && <AddWorkItemSheet projectId={project.id} onClose={() => setIsAdding(false)} />}
      {openedId && <WorkItemSheet projectId={project.id} id={openedId} onClose={() => setOpenedId(undefined)} />}
      {paste.sheet}
      {showsLetters && (
        <OfferLettersSheet project={project} hasItems={!!items.data?.length} onClose={() => setShowsLetters(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
