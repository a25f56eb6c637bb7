import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';
import { NotesList } from './NotesList';

export function NotesScreen(): ReactElement {
  return (
    <Screen title={useLocale().t('more.Notes')}>
      <NotesList />
    </Screen>
  );
}
