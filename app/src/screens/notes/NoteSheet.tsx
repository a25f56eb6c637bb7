import { noteRoutes, type Note } from '@timesheet/domain/notes/contract';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { linkFields, linkKey, useLinkOptions, type NoteLink } from './useLinkOptions';

interface Props {
  note?: Note;
  /** What a new note is tied to at first. */
  link?: NoteLink;
  onClose(): void;
}

export function NoteSheet({ note, link, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const form = useRecordForm({
    routes: noteRoutes,
    row: note,
    valuesOf: (row) => ({
      body: row?.body ?? '',
      linked_id: row ? linkKey(row.linked_type, row.linked_id) : linkKey(link?.type, link?.id),
    }),
    bodyOf: ({ body, linked_id }) => ({ body, ...linkFields(linked_id) }),
    onSaved: onClose,
  });

  const deleteNote = ({ body }: Note): Promise<void> =>
    form.remove(
      { title: t('notes.deleteTitle'), message: body.length > 120 ? `${body.slice(0, 120)}…` : body },
      onClose,
    );

  return (
    <FormSheet
      form={form}
      title={t(note ? 'notes.edit' : 'notes.add')}
      onClose={onClose}
      actions={note && <HistoryButton rowId={note.id} />}
      onDelete={note && (() => deleteNote(form.row ?? note))}
    >
      <TextField form={form} name="body" kind="lines" label={t('notes.body')} autoFocus={!note} />
      <PickField form={form} name="linked_id" label={t('notes.link')} options={useLinkOptions()} />
    </FormSheet>
  );
}
