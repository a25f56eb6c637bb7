import type { Day } from '@timesheet/domain/calendar/dates';
import { timesheetRoutes, type Entry, type PersonDay } from '@timesheet/domain/timesheet/contract';
import { fullDay, markOf, previewAmount } from '@timesheet/domain/timesheet/rules';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { HistoryButton } from '@/components/HistoryButton';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useDelete } from '@/hooks/useDelete';
import { useLocale } from '@/hooks/useLocale';
import { useProjectOptions } from '@/hooks/useProjects';
import { useSaveForm } from '@/hooks/useSaveForm';
import { describeMark } from '@/utils/describe-mark';
import { MarkFields } from './MarkFields';
import { requestToSave } from './saving';
import { describeEntry } from './wording';

interface Props {
  title: string;
  day: PersonDay;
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

  const form = useSaveForm({
    defaults: {
      mark: markOf(day.entry ?? fullDay),
      project_id: day.entry ? day.entry.project_id : (projectId ?? null),
    },
    request: ({ mark, project_id }) =>
      requestToSave(
        locale,
        [{ staff_id: day.staff_id, date, ...mark, project_id, replaces_version: standing?.version }],
        {
          includes: () => date < day.start_date,
          message: t('timesheet.beforeStart.oneDay', { name: day.name, date: locale.day(day.start_date) }),
        },
      ),
    onSaved: ({ skipped_entries: [inTheWay] }) => (inTheWay ? setStanding(inTheWay) : onClose()),
  });
  const deleteRow = useDelete(form.saver);
  const mark = useWatch({ control: form.control, name: 'mark' });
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
      onRefused: ({ current }) => current && setStanding(current as Entry),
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
      {theirs && (
        <Notice
          kind="warning"
          message={`${t('common.changedTo', { value: describeEntry(locale, theirs) })}. ${t('common.saveAgain')}`}
        />
      )}
      <MarkFields mark={mark} onChange={(next) => form.setValue('mark', next, { shouldDirty: true })} />
      {projects.length > 1 && (
        <PickField form={form} name="project_id" label={t('common.project')} options={projects} />
      )}
      <Row>
        <Column grow gap="none">
          {wage !== null && <Text color="muted">{t('staff.perDay', { wage: money(wage) })}</Text>}
          {!!standing?.created_by_name && (
            <Text variant="caption" color="muted">
              {t('timesheet.entry.enteredBy', { name: standing.created_by_name })}
            </Text>
          )}
        </Column>
        <Text variant="title">{amount && money(amount)}</Text>
      </Row>
    </FormSheet>
  );
}
