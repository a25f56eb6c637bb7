import type { Day } from '@timesheet/domain/calendar/dates';
import { absolute, signOf, subtract, zero, type Money } from '@timesheet/domain/money/decimal';
import { adjustmentRoutes } from '@timesheet/domain/staff/contract';
import type { PersonDay } from '@timesheet/domain/timesheet/contract';
import { withChange } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay, markOf, previewAmount, type Mark } from '@timesheet/domain/timesheet/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Facts } from '@/components/Facts';
import { FormSheet } from '@/components/form/FormSheet';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useSaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { describeMark } from '@/utils/describe-mark';
import { MarkFields } from './MarkFields';

interface Props {
  day: PersonDay;
  date: Day;
  onClose(): void;
}

/** Puts a day of closed books right with a bonus or deduction of today, worked out from what the day should have been. */
export function DifferenceSheet({ day: { staff_id, name, entry, daily_wage }, date, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, money } = locale;
  const today = useToday();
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
      <MarkFields
        mark={mark}
        onChange={(change) => form.setValue('mark', withChange(mark, change), { shouldDirty: true })}
      />
      <Facts facts={[{ label: t(`adjustmentKinds.${kind}`), value: money(amount) }]} />
    </FormSheet>
  );
}
