import { zero } from '@timesheet/domain/money/decimal';
import { clientRoutes, projectRoutes, projectStatuses, type Project } from '@timesheet/domain/taken/contract';
import { isReceivable } from '@timesheet/domain/taken/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { EffectiveDateField } from '@/components/form/EffectiveDateField';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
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
  const today = useToday();
  const form = useRecordForm({
    routes: projectRoutes,
    row: project,
    valuesOf: (row?: Project) => ({
      name: row?.name ?? '',
      client_id: row?.client_id ?? clientId ?? '',
      status: row?.status ?? 'active',
      start_date: row?.start_date ?? null,
      effective_date: today,
    }),
    bodyOf: ({ effective_date, ...values }) => ({ ...values, ...(project && { effective_date }) }),
    onSaved: (saved: Project) => onClose(saved),
  });
  const status = useWatch({ control: form.control, name: 'status' });
  const isDated = project && status !== 'offer' && isReceivable(status) !== isReceivable((form.row ?? project).status);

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
      {isDated && <EffectiveDateField form={form} />}
      <DateField form={form} name="start_date" label={t('taken.startDate')} future optional />
    </FormSheet>
  );
}
