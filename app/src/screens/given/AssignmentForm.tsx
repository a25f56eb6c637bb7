import { assignmentRoutes, type Assignment } from '@timesheet/domain/given/contract';
import { unmeasuredRest } from '@timesheet/domain/given/progress';
import { coveredByOthers, quantityLeft } from '@timesheet/domain/given/rules';
import { signOf, subtract, zero } from '@timesheet/domain/money/decimal';
import { workItemRoutes } from '@timesheet/domain/taken/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EffectiveDateField } from '@/components/form/EffectiveDateField';
import { FormSheet } from '@/components/form/FormSheet';
import { decimalIn } from '@/components/form/NumberInput';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { HistoryButton } from '@/components/HistoryButton';
import { Notice } from '@/components/Notice';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useRecordForm } from '@/hooks/useRecordForm';
import { call } from '@/services/api';
import { bodyWithTerms, measuredTerms, termsOf } from './job-terms';
import { OverPriceNotice } from './OverPriceNotice';
import { PlaceFields } from './PlaceFields';
import { statusChoices } from './statuses';
import { TermsFields } from './TermsFields';

interface Props {
  job: Assignment;
  onMeasure?(): void;
  onClose(): void;
}

export function AssignmentForm({ job: opened, onMeasure, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const today = useToday();
  const form = useRecordForm({
    routes: assignmentRoutes,
    row: opened,
    valuesOf(row: Assignment = opened) {
      const { description, status, contractor_id, taken_project_id, work_item_id, date } = row;
      return {
        description,
        status,
        contractor_id,
        taken_project_id,
        work_item_id,
        date,
        ...termsOf(row),
        effective_date: today,
      };
    },
    bodyOf: (values) => bodyWithTerms(values),
    onSaved: onClose,
  });
  const { row: job = opened, control, setValue, getValues } = form;
  const { dirtyFields } = form.formState;
  const [typed, status, contractorId, projectId, itemId] = useWatch({
    control,
    name: ['agreed_amount', 'status', 'contractor_id', 'taken_project_id', 'work_item_id'],
  });

  // A work item stays with its project, and is linked again when the job comes back.
  function followProject(): void {
    const isBack = getValues('taken_project_id') === job.taken_project_id;
    setValue('work_item_id', isBack ? job.work_item_id : null, { shouldDirty: true });
  }

  const items = useAll(projectId && call(workItemRoutes.list, { query: { project_id: projectId } })).data ?? [];
  const isRelinked = itemId !== job.work_item_id;
  const item = items.find(({ id }) => id === itemId);
  const holders = useAll(isRelinked && itemId && call(assignmentRoutes.list, { query: { work_item_id: itemId } }));
  const clientPrice = isRelinked ? (item?.total ?? null) : job.client_price;
  const alreadyAgreed = isRelinked
    ? holders.data?.[0]?.item_agreed
    : job.item_agreed && subtract(job.item_agreed, job.agreed_amount);

  // Left empty, the job would take the item's whole quantity, whoever else has it.
  const left = item && holders.data?.length ? quantityLeft(item, holders.data) : undefined;
  useEffect(() => {
    if (left && !getValues('quantity')) setValue('quantity', left, { shouldDirty: true });
  }, [left, getValues, setValue]);

  const isFinished = status === 'done' && job.status !== 'done';
  const rest = isFinished && unmeasuredRest({ ...job, agreed_amount: decimalIn(typed) ?? job.agreed_amount });
  function closeAtMeasured(): void {
    const { agreed_amount, quantity = '' } = measuredTerms(job);
    setValue('quantity', quantity, { shouldDirty: true });
    setValue('agreed_amount', agreed_amount, { shouldDirty: true });
  }

  const isRevised = (decimalIn(typed) ?? job.agreed_amount) !== job.agreed_amount;
  const isDated =
    isRevised || dirtyFields.quantity || dirtyFields.unit_price || (status === 'done') !== (job.status === 'done');
  const isMoved = projectId !== job.taken_project_id;
  const isHandedOver = contractorId !== job.contractor_id;
  const hasPayments = signOf(job.paid) !== 0;
  const covered = coveredByOthers(job);

  const confirmDelete = (): Promise<void> =>
    form.remove(
      {
        title: t('common.deleteTitle', { name: job.description.slice(0, 80) }),
        message: t('given.deleteJob', { name: job.contractor_name, amount: money(job.agreed_amount) }),
      },
      onClose,
    );

  return (
    <FormSheet
      form={form}
      title={t('given.editJob')}
      actions={<HistoryButton rowId={job.id} />}
      onClose={onClose}
      onDelete={!hasPayments && signOf(job.progress) === 0 && confirmDelete}
    >
      <TextField form={form} name="description" kind="long" label={t('given.job')} />
      <TermsFields form={form} hint={clientPrice ? t('given.clientPrice', { amount: money(clientPrice) }) : undefined}>
        <OverPriceNotice typed={typed} alreadyAgreed={alreadyAgreed ?? zero} clientPrice={clientPrice} />
        {isRevised && <Notice message={t('given.revision', { amount: money(job.agreed_amount) })} />}
      </TermsFields>
      <ChoiceField form={form} name="status" label={t('common.status')} choices={statusChoices(locale, job)} />
      {!!rest && (
        <Notice kind="warning" message={t('given.finish.full', { rest: money(rest) })}>
          <Button look="plain" label={t('given.finish.atMeasured')} onPress={closeAtMeasured} />
        </Notice>
      )}
      {isDated && <EffectiveDateField form={form} />}
      {onMeasure && (
        <Button
          look="tinted"
          icon="trending-up"
          label={t('progress.title')}
          disabled={form.formState.isDirty}
          onPress={onMeasure}
        />
      )}
      <PlaceFields
        form={form}
        onProjectEdited={followProject}
        projectHint={isMoved && hasPayments ? t('given.paymentsMoveAlong') : undefined}
        warning={
          (isHandedOver || isMoved) && signOf(covered) > 0
            ? t(isHandedOver ? 'given.coveredMoves' : 'given.coveredLeaves', {
                amount: money(covered),
                name: job.contractor_name,
              })
            : undefined
        }
      />
      {(items.length > 0 || job.work_item_id !== null) && (
        <PickField
          form={form}
          name="work_item_id"
          label={t('given.workItem')}
          hint={isMoved && job.work_item_id && !itemId ? t('given.itemLeftBehind') : undefined}
          options={[
            { value: null, label: t('given.noWorkItem') },
            ...items.map(({ id, description }) => ({ value: id, label: description })),
          ]}
        />
      )}
      {hasPayments && <Notice message={t('given.hasPayments', { amount: money(job.paid) })} />}
    </FormSheet>
  );
}
