import type { Day } from '@timesheet/domain/calendar/dates';
import { assignmentRoutes, type Assignment } from '@timesheet/domain/given/contract';
import { unmeasuredRest } from '@timesheet/domain/given/progress';
import { zero } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { RecordSheet } from '@/components/form/RecordSheet';
import { Notice } from '@/components/Notice';
import { useApi } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { measuredTerms } from './job-terms';
import { JobFacts } from './JobFacts';

interface Values {
  closesAt: 'measured' | 'full';
  effective_date: Day;
}

/** Asks whether a job that was measured only in part is Done at that, or in full. */
export function FinishSheet({ jobId, onClose }: { jobId: string; onClose(): void }): ReactElement {
  const { t } = useLocale();
  const query = useApi(call(assignmentRoutes.get, { id: jobId }));
  return (
    <RecordSheet
      query={query}
      title={() => t('given.finish.title')}
      canEdit
      form={(job) => <HeldForm job={query.data ?? job} onClose={onClose} />}
      facts={(job) => <JobFacts job={job} />}
      onClose={onClose}
    />
  );
}

function FinishForm({ job, onClose }: { job: Assignment; onClose(): void }): ReactElement {
  const { t, money } = useLocale();
  const today = useToday();
  const form = useSaveForm<Values, Assignment>({
    defaults: { closesAt: 'measured', effective_date: today },
    request: ({ closesAt, effective_date }) =>
      call(assignmentRoutes.update, {
        id: job.id,
        body: {
          ...(closesAt === 'measured' && measuredTerms(job)),
          status: 'done',
          effective_date: effective_date === today ? undefined : effective_date,
          version: job.version,
        },
      }),
    onSaved: onClose,
  });
  const closesAt = useWatch({ control: form.control, name: 'closesAt' });
  return (
    <FormSheet form={form} title={t('given.finish.title')} onClose={onClose}>
      <JobFacts job={job} />
      <ChoiceField
        form={form}
        name="closesAt"
        label={t('given.finish.closesAt')}
        choices={(['measured', 'full'] as const).map((value) => ({ value, label: t(`given.finish.choices.${value}`) }))}
      />
      <Notice
        kind={closesAt === 'full' ? 'warning' : 'info'}
        message={t(`given.finish.${closesAt}`, {
          amount: money(job.progress),
          rest: money(unmeasuredRest(job) ?? zero),
        })}
      />
      <DateField form={form} name="effective_date" label={t('common.date')} />
    </FormSheet>
  );
}

const HeldForm = holdingFigures(FinishForm, 'job');
