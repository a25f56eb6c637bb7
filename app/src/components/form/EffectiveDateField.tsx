import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { useLocale } from '@/hooks/useLocale';
import type { SaveForm } from '@/hooks/useSaveForm';
import { DateField } from './DateField';

/** The day from which an edit changes money. A form shows it only once such a change is made. */
export function EffectiveDateField<Values extends { effective_date?: Day }>(props: {
  form: SaveForm<Values>;
}): ReactElement {
  return <DateField {...props} name={'effective_date' as Path<Values>} label={useLocale().t('common.dateOfChange')} />;
}
