import { mergeEdits } from '@timesheet/domain/api/differences';
import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type DatedDay, type Entry } from '@timesheet/domain/timesheet/contract';
import { withChange } from '@timesheet/domain/timesheet/crew-draft';
import {
  canSplit,
  fullDay,
  markOf,
  mergeMarks,
  previewAmount,
  replacing,
  sitesOf,
  type Mark,
  type Sites,
} from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { HistoryButton } from '@/components/HistoryButton';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useDelete } from '@/hooks/useDelete';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { describeMark } from '@/utils/describe-mark';
import { Collision } from './Collision';
import { EntryAuthors } from './EntryAuthors';
import { MarkFields } from './MarkFields';
import { NoteInput } from './NoteInput';
import { PaidNotice } from './PaidNotice';
import { requestToSave } from './saving';
import { describeWage } from './wording';

interface Props {
  title: string;
  day: DatedDay;
  date: Day;
  projectId?: string;
  onClose(): void;
}

export function EntryForm({ title, day, date, projectId, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const projects = useProjectOptions(t('common.noProject'));
  const [standing, setStanding] = useState(day.entry);
  const theirs = standing !== day.entry && standing;

  const valuesOf = (entry: Entry | null): Sites & { mark: Mark; note: string } => ({
    mark: markOf(entry ?? fullDay),
    project_id: entry ? entry.project_id : (projectId ?? day.usual_project_id),
    second_project_id: entry?.second_project_id ?? null,
    note: entry?.note ?? '',
  });

  /** Shows what someone else saved meanwhile, and keeps what the user changed. */
  function showTheirs(entry: Entry): void {
    setStanding(entry);
    const [before, now, typed] = [valuesOf(standing), valuesOf(entry), form.getValues()];
    // On a new day, even an untouched mark is the user's choice.
    const mark = standing ? mergeMarks(before.mark, now.mark, typed.mark) : typed.mark;
    form.reset({ ...mergeEdits(before, now, typed), mark }, { keepDefaultValues: true });
  }

  const form: SaveForm<ReturnType<typeof valuesOf>> = useSaveForm({
    defaults: valuesOf(day.entry),
    title: t('timesheet.crew.dayOf', { date: `${day.name}, ${locale.day(date, 'short')}` }),
    request: ({ mark, note, ...sites }) =>
      requestToSave(
        locale,
        [
          {
            staff_id: day.staff_id,
            date,
            ...mark,
            ...sitesOf({ ...mark, ...sites }),
            note,
            ...replacing(standing),
          },
        ],
        {
          includes: () => date < day.start_date,
          message: t('timesheet.beforeStart.oneDay', { name: day.name, date: locale.day(day.start_date) }),
        },
      ),
    onSaved: ({ skipped_entries: [inTheWay] }) => (inTheWay ? showTheirs(inTheWay) : onClose()),
    onRefused: ({ code }) => code === 'entry_deleted' && setStanding(null),
  });
  const deleteRow = useDelete(form.saver);
  const [mark, firstId, secondId, note] = useWatch({
    control: form.control,
    name: ['mark', 'project_id', 'second_project_id', 'note'],
  });
  const [isSplitting, setIsSplitting] = useState(false);
  const mayShare = canSplit(mark.day_type) && firstId !== null && projects.length > 2;
  const wage = standing?.wage_snapshot ?? day.daily_wage;
  const amount = previewAmount(wage, mark);

  function remove(): void {
    if (!standing) return;
    const facts = { name: day.name, date: locale.day(date), mark: describeMark(locale, standing) };
    const effect = standing.amount ? ` ${t('timesheet.entry.deleteEffect', { amount: money(standing.amount) })}` : '';
    const question = {
      title: t('timesheet.entry.deleteTitle'),
      message: t('timesheet.entry.deleteMessage', facts) + effect,
    };
    void deleteRow(timesheetRoutes.remove, standing, question, {
      onSaved: onClose,
      onRefused: ({ current }) => current && showTheirs(current as Entry),
    });
  }

  return (
    <FormSheet
      {...{ title, onClose }}
      form={{
        ...form,
        // A save that was skipped leaves the input unsaved, and one that changes nothing would only change the author.
        hasUnsavedInput: () => Boolean(theirs) || form.hasUnsavedInput(),
        submit: standing && !theirs && !form.formState.isDirty ? onClose : form.submit,
      }}
      onDelete={standing !== null && remove}
      actions={standing && <HistoryButton rowId={standing.id} />}
    >
      {theirs && <Collision entry={theirs} />}
      <PaidNotice days={[{ staff_id: day.staff_id, date }]} from={date} />
      <MarkFields
        mark={mark}
        onChange={(change) => form.setValue('mark', withChange(mark, change), { shouldDirty: true })}
      />
      {projects.length > 1 && (
        <PickField form={form} name="project_id" label={t('common.project')} options={projects} />
      )}
      {mayShare &&
        (isSplitting || secondId ? (
          <PickField
            form={form}
            name="second_project_id"
            label={t('timesheet.secondProject')}
            options={projects.filter(({ value }) => value !== firstId)}
          />
        ) : (
          <Button look="plain" label={t('timesheet.entry.split')} onPress={() => setIsSplitting(true)} />
        ))}
      <FieldFrame label={t('timesheet.note')}>
        <NoteInput value={note} onChange={(text) => form.setValue('note', text, { shouldDirty: true })} />
      </FieldFrame>
      <Row>
        <Column grow gap="none">
          {wage !== null && <Text color="muted">{describeWage(locale, wage)}</Text>}
          {standing && <EntryAuthors entry={standing} />}
        </Column>
        <Text variant="title">{amount && money(amount)}</Text>
      </Row>
    </FormSheet>
  );
}
