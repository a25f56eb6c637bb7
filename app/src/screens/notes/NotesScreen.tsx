import { noteRoutes } from '@timesheet/domain/notes/contract';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { NoteSheet } from './NoteSheet';
import { NotesList } from './NotesList';

export function NotesScreen(): ReactElement {
  const { t } = useLocale();
  const [isAdding, setIsAdding] = useState(false);
  const add = useCan(noteRoutes.create.access) && { label: t('notes.add'), onPress: () => setIsAdding(true) };
  return (
    <Screen title={t('more.Notes')} actions={add && <IconButton icon="add" {...add} />}>
      <NotesList emptyAction={add} />
      {isAdding && <NoteSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
