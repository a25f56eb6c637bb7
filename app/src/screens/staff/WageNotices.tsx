import { addDays, type Day } from '@timesheet/domain/calendar/dates';
import type { Wage } from '@timesheet/domain/staff/contract';
import { wageOn } from '@timesheet/domain/staff/rules';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { describePeriod } from './wages';

/** What a new wage leaves alone: saved days, and any later change. */
export function NewWageNotice({ wages, from }: { wages: readonly Wage[]; from: Day }): ReactElement {
  const { t, day, money } = useLocale();
  const last = wageOn(wages, from)?.to_date;
  const next = last && wageOn(wages, addDays(last, 1));
  const until = next ? ` ${t('wages.holdsUntil', { date: day(last), wage: money(next.amount) })}` : '';
  return <Notice message={t('wages.keepsAmounts') + until} />;
}

export function CorrectionNotice({ wage }: { wage: Wage }): ReactElement {
  const locale = useLocale();
  return (
    <Notice
      message={locale.t('wages.replaces', { wage: locale.money(wage.amount), period: describePeriod(locale, wage) })}
    />
  );
}
