import { addDays, monthOf } from '@timesheet/domain/calendar/dates';
import { companyRoutes } from '@timesheet/domain/members/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { TimesheetGaps } from '@/screens/timesheet';
import { call } from '@/services/api';

/** Closes the books through a date, which starts as the end of last month, or reopens them. */
export function BooksSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t, day } = useLocale();
  const { closed_through: closedThrough, version } = useMe().company;
  const { run, canRun } = useAction();
  const endOfLastMonth = addDays(`${monthOf(useToday())}-01`, -1);
  const form = useSaveForm({
    defaults: { closed_through: closedThrough && closedThrough > endOfLastMonth ? closedThrough : endOfLastMonth },
    request: (values) => call(companyRoutes.update, { body: { ...values, version } }),
    onSaved: onClose,
  });
  const chosen = useWatch({ control: form.control, name: 'closed_through' });

  const reopen = (date: string): Promise<void> =>
    run(call(companyRoutes.update, { body: { closed_through: null, version } }), {
      question: {
        title: t('settings.books.reopenTitle'),
        message: t('settings.books.reopenMessage', { date }),
        confirmLabel: t('settings.books.reopen'),
      },
      onDone: onClose,
    });

  return (
    <FormSheet form={form} title={t('settings.books.title')} saveLabel={t('settings.books.title')} onClose={onClose}>
      {closedThrough && <Notice message={t('settings.books.closedThrough', { date: day(closedThrough) })} />}
      <DateField form={form} name="closed_through" label={t('settings.books.date')} />
      {closedThrough && chosen < closedThrough && (
        <Notice kind="warning" message={t('settings.books.reopensFrom', { date: day(addDays(chosen, 1)) })} />
      )}
      {chosen > (closedThrough ?? '') && <TimesheetGaps to={chosen} />}
      <Text color="muted">{t('settings.books.explanation')}</Text>
      {closedThrough && (
        <Button
          look="tinted"
          icon="lock-open-outline"
          label={t('settings.books.reopen')}
          disabled={!canRun}
          onPress={() => reopen(day(closedThrough))}
        />
      )}
    </FormSheet>
  );
}
