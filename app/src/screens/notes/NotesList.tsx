import { noteRoutes, type Note } from '@timesheet/domain/notes/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/theme';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useSettled } from '@/hooks/useSettled';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { NoteSheet } from './NoteSheet';
import type { NoteLink } from './useLinkOptions';

interface RowProps {
  note: Note;
  showsLink: boolean;
  /** Without it the note cannot be opened, so it shows in full. */
  onPress?(): void;
}

function NoteRow({ note, showsLink, onPress }: RowProps): ReactElement {
  const { instant } = useLocale();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={styles.row}>
      <Text numberOfLines={onPress && 8}>{note.body}</Text>
      <Text variant="caption" color="muted">
        {joinFacts(showsLink && note.linked_name, note.created_by_name, instant(note.created_at))}
      </Text>
    </Frame>
  );
}

interface Props {
  link?: NoteLink;
  header?: ReactNode;
  emptyAction?: { label: string; onPress(): void } | false;
}

/** A screen's whole body: the notes of one person, project or contractor, or without `link` all of them. */
export function NotesList({ link, header, emptyAction }: Props): ReactElement {
  const { t } = useLocale();
  const canEdit = useCan(noteRoutes.create.access);
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim()) || undefined;
  const notes = usePages(call(noteRoutes.list, { query: { linked_type: link?.type, linked_id: link?.id, search } }));
  const [editing, setEditing] = useState<{ note?: Note }>();

  return (
    <>
      <ScreenList
        query={notes}
        rows={notes.data}
        header={
          <>
            {header}
            {link && canEdit && (
              <Button look="tinted" icon="add" label={t('notes.add')} onPress={() => setEditing({})} />
            )}
            {!!(typed || search || notes.data?.length) && <SearchField value={typed} onChange={setTyped} />}
          </>
        }
        search={search}
        renderRow={(note) => (
          <NoteRow note={note} showsLink={!link} onPress={canEdit ? () => setEditing({ note }) : undefined} />
        )}
        empty={<EmptyState icon="document-text-outline" tone="green" message={t('notes.empty')} action={emptyAction} />}
      />
      {editing && <NoteSheet note={editing.note} link={link} onClose={() => setEditing(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.m - space.xs,
    borderRadius: radius.l,
    outlineOffset: -2,
  },
});
