import type { Day } from '@timesheet/domain/calendar/dates';
import { absolute, signOf, subtract, zero, type Money } from '@timesheet/domain/money/decimal';
import { adjustmentRoutes, type Adjustment } from '@timesheet/domain/staff/contract';
import { languages } from '@timesheet/domain/text/language';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { withChange } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, markOf, previewAmount, type Mark } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Facts } from '@/components/Facts';
import { FormSheet } from '@/components/form/FormSheet';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAll } from '@/hooks/useApi';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { describeMark } from '@/utils/describe-mark';
import { localeFor } from '@/utils/locale';
import { MarkFields } from './MarkFields';

interface Props {
  day: PersonDay;
  date: Day;
  onClose(): void;
}

/** A day's differences are known by their descriptions, which begin with that day in their author's language. */
function useAddedFor(staff_id: string, date: Day): Adjustment[] {
  const { currency, time_zone } = useMe().company;
  const beginnings = languages.map((language) => `${localeFor(language, currency, time_zone).day(date)}: `);
  const later = useAll(call(adjustmentRoutes.list, { query: { staff_id, from: date } })).data ?? [];
  return later.filter(({ description }) => beginnings.some((beginning) => description.startsWith(beginning)));
}

function DifferenceForm({ day: { staff_id, name, entry, daily_wage }, date, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const today = useToday();
  const added = useAddedFor(staff_id, date);
  const saved = entry?.amount ?? zero;

  function differenceFor(mark: Mark): { kind: 'bonus' | 'deduction'; amount: Money } {
    const difference = subtract(previewAmount(entry?.wage_snapshot ?? daily_wage, mark) ?? saved, saved);
    return { kind: signOf(difference) < 0 ? 'deduction' : 'bonus', amount: absolute(difference) };
  }

  const form = useSaveForm({
    defaults: { mark: markOf(entry ?? fullDay) },
    request({ mark }) {
      const was = entry ? describeMark(locale, entry) : t('timesheet.notEntered');
      const description = `${locale.day(date)}: ${was} → ${describeMark(locale, mark)}`;
      return call(adjustmentRoutes.create, { body: { staff_id, date: today, description, ...differenceFor(mark) } });
    },
    onSaved({ kind, amount }) {
      showToast({ message: `${name}: ${t(`adjustmentKinds.${kind}`)} ${money(amount)}` });
      onClose();
    },
  });
  const mark = useWatch({ control: form.control, name: 'mark' });
  const { kind, amount } = differenceFor(mark);

  return (
    <FormSheet
      form={{ ...form, submit: signOf(amount) === 0 ? onClose : form.submit }}
      title={t('timesheet.entry.addDifference')}
      onClose={onClose}
    >
      <Text color="muted">{t('timesheet.entry.shouldHaveBeen', { name, date: locale.day(date) })}</Text>
      {added.map((earlier) => (
        <Notice
          key={earlier.id}
          kind="warning"
          message={t('timesheet.entry.differenceAdded', {
            date: locale.day(earlier.date),
            what: `${t(`adjustmentKinds.${earlier.kind}`)} ${money(earlier.amount)}`,
          })}
        />
      ))}
      <MarkFields
        mark={mark}
        onChange={(change) => form.setValue('mark', withChange(mark, change), { shouldDirty: true })}
      />
      <Facts facts={[{ label: t(`adjustmentKinds.${kind}`), value: money(amount) }]} />
    </FormSheet>
  );
}

/** Puts a day of closed books right with a bonus or deduction of today, worked out from what the day should have been. */
export const DifferenceSheet = holdingFigures(DifferenceForm);
