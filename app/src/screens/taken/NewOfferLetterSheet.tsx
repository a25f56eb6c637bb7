import { addDays } from '@timesheet/domain/calendar/dates';
import { signOf, zero } from '@timesheet/domain/money/decimal';
import { offerLetterRoutes, projectRoutes, type Project } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';

interface Props {
  project: Project;
  /** The terms to start from. */
  terms: string;
  isFirst: boolean;
  onClose(): void;
}

const usualValidDays = 30;

export function NewOfferLetterSheet({ project, terms, isFirst, onClose }: Props): ReactElement {
  const { t, money } = useLocale();
  const { run } = useAction();
  const today = useToday();
  const form = useSaveForm({
    defaults: { date: today, valid_until: addDays(today, usualValidDays), terms },
    request: (values) => call(offerLetterRoutes.create, { body: { ...values, project_id: project.id } }),
    async onSaved() {
      const { id, status, version, collected, total } = project;
      const mayBeAnOffer = isFirst && status === 'active' && signOf(collected ?? zero) === 0;
      if (mayBeAnOffer) {
        await run(call(projectRoutes.update, { id, body: { status: 'offer', version } }), {
          question: {
            title: t('offers.stillOfferTitle'),
            message: t('offers.stillOfferMessage', { total: money(total ?? zero) }),
            confirmLabel: t('offers.stillOffer'),
            cancelLabel: t('offers.agreed'),
          },
        });
      }
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('offers.new')} saveLabel={t('offers.issue')} onClose={onClose}>
      <DateField form={form} name="date" label={t('common.date')} future />
      <DateField form={form} name="valid_until" label={t('offers.validUntil')} future />
      <TextField form={form} name="terms" kind="lines" label={t('offers.terms')} />
      <Notice message={t('offers.issueHint', { total: money(project.total ?? zero) })} />
    </FormSheet>
  );
}
