import { assignmentRoutes, progressRoutes, type Assignment } from '@timesheet/domain/given/contract';
import { addQuantities, measureOfWork, measuresOf, quantityDone, type Measure } from '@timesheet/domain/given/progress';
import { add, signOf, type Money } from '@timesheet/domain/money/decimal';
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
import { useAll, useApi } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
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
  const query = useApi(call(assignmentRoutes.get, { id: jobId }));
  // An entry for an earlier day is worked out from the others, so the form waits for them too.
  const entries = useAll(call(progressRoutes.list, { query: { assignment_id: jobId } }));
  return (
    <RecordSheet
      query={entries.data ? query : { ...entries, data: undefined }}
      title={() => t('progress.title')}
      canEdit={useCan(progressRoutes.create.access)}
      form={(job) => <NewProgress latest={query.data ?? job} onClose={onClose} />}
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

function ProgressForm({ latest, onClose }: { latest: Assignment; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money, day } = locale;
  const { form, job, values, dated, value, quantity, needed, shiftProgress } = useProgressForm(latest, onClose);
  const { measure, span, date } = values;
  const { error } = form.saver;
  const hasProgress = signOf(job.progress) > 0;
  const worth = value && signOf(value) > 0 ? value : undefined;
  const total = worth && add(dated.progress, worth);
  const [soFar, added] = [quantityDone(dated), worth && (quantity ?? measureOfWork(dated, worth, 'quantity'))];

  const units: Record<Measure, string> = {
    quantity: job.unit || t('given.quantity'),
    percent: '%',
    amount: locale.currencySymbol,
  };
  const names: Record<Measure, string> = { ...units, percent: t('progress.percent'), amount: t('common.amount') };
  const figure = (label: string, amount: Money, measured?: string): { label: string; value: Money } => ({
    label: joinFacts(label, wordMeasures(locale, dated, amount, measured)),
    value: amount,
  });

  return (
    <FormSheet form={form} title={t('progress.title')} onClose={onClose}>
      <JobHeading job={dated} />
      {error?.code === 'progress_moved' && (
        <Notice kind="warning" message={t('progress.fresh', { amount: money(job.progress) })} />
      )}
      {job.status === 'done' && <Notice message={t('progress.jobIsDone')} />}
      <ChoiceField
        form={form}
        name="measure"
        label={t('progress.measure')}
        choices={measuresOf(dated).map((choice) => ({ value: choice, label: names[choice] }))}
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
      {!!needed && needed !== values.revise_to && (
        <Notice
          kind="warning"
          message={t('progress.past', { amount: money(needed), agreed: money(dated.agreed_amount) })}
        >
          <Button
            look="plain"
            label={t('progress.revise', { amount: money(needed) })}
            onPress={() => {
              form.setValue('revise_to', needed);
              form.clearErrors();
            }}
          />
        </Notice>
      )}
      {!!needed && needed === values.revise_to && (
        <Notice
          message={t('progress.revises', {
            amount: money(needed),
            agreed: money(dated.agreed_amount),
            date: day(date),
          })}
        />
      )}
      {error?.code === 'progress_past_agreed' && !!error.params.date && error.params.date > date && (
        <Notice kind="warning" message={t('progress.pastLater', { date: day(error.params.date) })} />
      )}
      {(hasProgress || !!worth) && (
        <Column gap="xs" testID="progress-preview">
          <MoneyLines
            figures={[
              ...(hasProgress ? [figure(t('progress.soFar'), dated.progress, soFar)] : []),
              ...(worth ? [figure(t('progress.thisEntry'), worth, added)] : []),
              ...(hasProgress && total
                ? [figure(t('progress.after'), total, soFar && added && addQuantities([soFar, added]))]
                : []),
            ]}
          />
        </Column>
      )}
      <DateField form={form} name="date" label={t('common.date')} />
      {date < job.date && <Notice message={t('progress.movesJob', { date: day(job.date) })} />}
      <TextField form={form} name="description" label={t('common.description')} />
      {hasProgress && <ProgressList job={job} onChanged={shiftProgress} />}
    </FormSheet>
  );
}

const NewProgress = holdingFigures(ProgressForm, 'latest');
