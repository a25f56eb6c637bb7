import { assignmentRoutes, type Assignment } from '@timesheet/domain/given/contract';
import { signOf, subtract } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { decimalIn } from '@/components/form/NumberInput';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { RecordSheet } from '@/components/form/RecordSheet';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { HistoryButton } from '@/components/HistoryButton';
import { JobFacts } from './JobFacts';
import { OverPriceNotice } from './OverPriceNotice';
import { PlaceFields } from './PlaceFields';
import { statusChoices } from './statuses';

/** Edits or deletes an assignment. It is read-only without the right to change it. */
export function AssignmentSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(assignmentRoutes.get, { id }))}
      title={() => t('given.job')}
      rowId={id}
      canEdit={useCan(assignmentRoutes.update.access)}
      form={(job) => <AssignmentForm job={job} onClose={onClose} />}
      facts={(job) => <JobFacts job={job} whole withProject withStatus />}
      onClose={onClose}
    />
  );
}

function AssignmentForm({ job, onClose }: { job: Assignment; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const form = useRecordForm({
    routes: assignmentRoutes,
    row: job,
    valuesOf({ description, agreed_amount, status, contractor_id, taken_project_id, date }: Assignment = job) {
      return { description, agreed_amount, status, contractor_id, taken_project_id, date };
    },
    bodyOf: (values) => values,
    onSaved: onClose,
  });
  const [typed, projectId] = useWatch({ control: form.control, name: ['agreed_amount', 'taken_project_id'] });
  const isRevised = (decimalIn(typed) ?? job.agreed_amount) !== job.agreed_amount;
  const isMoved = projectId !== job.taken_project_id;
  const clientPrice = isMoved ? null : job.client_price;
  const hasPayments = signOf(job.paid) !== 0;

  const confirmDelete = ({ description, contractor_name, agreed_amount }: Assignment): Promise<void> =>
    form.remove(
      {
        title: t('common.deleteTitle', { name: description.slice(0, 80) }),
        message: t('given.deleteJob', { name: contractor_name, amount: money(agreed_amount) }),
      },
      onClose,
    );

  return (
    <FormSheet
      form={form}
      title={t('given.editJob')}
      actions={<HistoryButton rowId={job.id} />}
      onClose={onClose}
      onDelete={!hasPayments && (() => confirmDelete(form.row ?? job))}
    >
      <TextField form={form} name="description" label={t('given.job')} />
      <NumberField
        form={form}
        name="agreed_amount"
        label={t('given.agreedAmount')}
        hint={clientPrice ? t('given.clientPrice', { amount: money(clientPrice) }) : undefined}
      />
      {job.item_agreed && (
        <OverPriceNotice
          typed={typed}
          alreadyAgreed={subtract(job.item_agreed, job.agreed_amount)}
          clientPrice={clientPrice}
        />
      )}
      {isRevised && <Notice message={t('given.revision', { amount: money(job.agreed_amount) })} />}
      <ChoiceField form={form} name="status" label={t('common.status')} choices={statusChoices(locale)} />
      <PlaceFields form={form} projectHint={isMoved && hasPayments ? t('given.paymentsMoveAlong') : undefined} />
      {hasPayments && <Notice message={t('given.hasPayments', { amount: money(job.paid) })} />}
    </FormSheet>
  );
}
