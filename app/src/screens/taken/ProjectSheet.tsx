import { zero } from '@timesheet/domain/money/decimal';
import { clientRoutes, projectRoutes, projectStatuses, type Project } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import { ClientSheet } from './ClientSheet';

interface Props {
  project?: Project;
  /** The client that a new project starts with. */
  clientId?: string;
  onClose(saved?: Project): void;
  /** Offers Delete. */
  onDeleted?(): void;
}

export function ProjectSheet({ project, clientId, onClose, onDeleted }: Props): ReactElement {
  const { t, money } = useLocale();
  const clients = useSearch(useAll(call(clientRoutes.list)).data, nameOf).found;
  const form = useRecordForm({
    routes: projectRoutes,
    row: project,
    valuesOf: (row?: Project) => ({
      name: row?.name ?? '',
      client_id: row?.client_id ?? clientId ?? '',
      status: row?.status ?? 'active',
      start_date: row?.start_date ?? null,
    }),
    bodyOf: (values) => values,
    onSaved: (saved: Project) => onClose(saved),
  });

  const deleteProject = ({ name, total }: Project): Promise<void> =>
    form.remove(
      { title: t('common.deleteTitle', { name }), message: t('taken.deleteProject', { total: money(total ?? zero) }) },
      onDeleted,
    );

  return (
    <FormSheet
      form={form}
      title={t(project ? 'taken.editProject' : 'taken.addProject')}
      onClose={() => onClose()}
      actions={project && <HistoryButton rowId={project.id} />}
      onDelete={project && onDeleted && (() => deleteProject(form.row ?? project))}
    >
      <TextField form={form} name="name" kind="name" label={t('taken.projectName')} autoFocus={!project} />
      <PickField
        form={form}
        name="client_id"
        label={t('taken.client')}
        options={clients.map(({ id, name }) => ({ value: id, label: name }))}
        add={{ label: t('taken.addClient'), sheet: (done) => <ClientSheet onClose={(saved) => done(saved?.id)} /> }}
      />
      <ChoiceField
        form={form}
        name="status"
        label={t('common.status')}
        hint={t('taken.statusHint')}
        choices={projectStatuses.map((value) => ({ value, label: t(`taken.statuses.${value}`) }))}
      />
      <DateField form={form} name="start_date" label={t('taken.startDate')} future optional />
    </FormSheet>
  );
}
