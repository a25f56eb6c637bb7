import { assignmentRoutes, progressRoutes, type Assignment } from '@timesheet/domain/given/contract';
import { measuresOf, type Measure } from '@timesheet/domain/given/progress';
import { add, compare, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { RecordSheet } from '@/components/form/RecordSheet';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
import { MoneyLines } from '@/components/MoneyLines';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import { ProgressList } from './ProgressList';
import { useProgressForm } from './useProgressForm';
import { wordMeasures, wordTerms } from './word-work';

/** Records the work done on a job, above what was recorded before. */
export function ProgressSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactElement {
  const { t } = useLocale();
  return (
    <RecordSheet
      query={useApi(call(assignmentRoutes.get, { id: jobId }))}
      title={() => t('progress.title')}
      canEdit={useCan(progressRoutes.create.access)}
      form={(job) => <NewProgress opened={job} onClose={onClose} />}
      facts={(job) => (
        <>
          <JobHeading job={job} />
          <ProgressList job={job} />
        </>
      )}
      onClose={onClose}
    />
  );
}

function JobHeading({ job }: { job: Assignment }): ReactElement {
  const locale = useLocale();
  return (
    <Column gap="none">
      <Text variant="strong" numberOfLines={2}>
        {job.description}
      </Text>
      <Text variant="caption" color="muted">
        {joinFacts(`${locale.t('given.agreed')} ${locale.money(job.agreed_amount)}`, wordTerms(locale, job))}
      </Text>
    </Column>
  );
}

function NewProgress({ opened, onClose }: { opened: Assignment; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const { form, job, values, value, reviseTo, shiftProgress } = useProgressForm(opened, onClose);
  const { measure, span } = values;
  const hasProgress = signOf(job.progress) > 0;
  const worth = value && signOf(value) > 0 ? value : undefined;
  const total = worth && add(job.progress, worth);

  const units: Record<Measure, string> = {
    quantity: job.unit || t('given.quantity'),
    percent: '%',
    amount: locale.currencySymbol,
  };
  const names: Record<Measure, string> = { ...units, percent: t('progress.percent'), amount: t('common.amount') };
  const figure = (label: string, amount: Money): { label: string; value: Money } => ({
    label: joinFacts(label, wordMeasures(locale, job, amount)),
    value: amount,
  });

  return (
    <FormSheet form={form} title={t('progress.title')} onClose={onClose}>
      <JobHeading job={job} />
      {form.saver.error?.code === 'progress_moved' && (
        <Notice kind="warning" message={t('progress.fresh', { amount: money(job.progress) })} />
      )}
      {job.status === 'done' && <Notice message={t('progress.jobIsDone')} />}
      <ChoiceField
        form={form}
        name="measure"
        label={t('progress.measure')}
        choices={measuresOf(job).map((choice) => ({ value: choice, label: names[choice] }))}
      />
      {hasProgress && (
        <ChoiceField
          form={form}
          name="span"
          label={t('progress.span')}
          choices={(['since', 'total'] as const).map((choice) => ({
            value: choice,
            label: t(`progress.spans.${choice}`),
          }))}
        />
      )}
      <NumberField
        key={measure}
        form={form}
        name={measure}
        kind={measure === 'amount' ? 'money' : 'quantity'}
        label={t(`progress.typed.${span}`, { measure: units[measure] })}
        autoFocus={!hasProgress}
      />
      {!!value && !worth && span === 'total' && <Notice kind="warning" message={t('progress.notMore')} />}
      {!!total && compare(total, job.agreed_amount) > 0 && (
        <Notice kind="warning" message={t('progress.past', { amount: money(total), agreed: money(job.agreed_amount) })}>
          <Button
            look="plain"
            label={t('progress.revise', { amount: money(total) })}
            disabled={!form.saver.canSave}
            onPress={() => reviseTo(total)}
          />
        </Notice>
      )}
      {(hasProgress || !!worth) && (
        <Column gap="xs" testID="progress-preview">
          <MoneyLines
            figures={[
              ...(hasProgress ? [figure(t('progress.soFar'), job.progress)] : []),
              ...(worth ? [figure(t('progress.thisEntry'), worth)] : []),
              ...(hasProgress && total ? [figure(t('progress.after'), total)] : []),
            ]}
          />
        </Column>
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      <TextField form={form} name="description" label={t('common.description')} />
      {hasProgress && <ProgressList job={job} onChanged={shiftProgress} />}
    </FormSheet>
  );
}
