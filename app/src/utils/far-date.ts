import { check } from '@timesheet/domain/api/field-errors';
import type { Day } from '@timesheet/domain/calendar/dates';
import { yearsAway } from '@timesheet/domain/calendar/far-dates';
import type { Call } from '@/services/api';
import type { Question } from '@/services/overlays';
import type { Locale } from './locale';

type Dated = Partial<Record<'date' | 'effective_date', Day | null>>;
type Body = Dated & Partial<Record<'movements' | 'jobs' | 'items', Dated[]>>;

/** The question for a write that dates money, or a numbered letter, more than a year from today. */
export function farDateQuestion({ t, day }: Locale, { route, body }: Call, today: Day): Question | undefined {
  const { movements = [], jobs = [], items = [], ...own } = (body ?? {}) as Body;
  const date = [own, ...movements, ...jobs, ...items]
    .flatMap((row) => [row.date, row.effective_date])
    .find((typed) => typed && yearsAway(typed, today) !== 0);
  // What its contract refuses is mended first.
  if (!date || (route.body && check(route.body, body).fields)) return undefined;
  const years = yearsAway(date, today);
  return {
    title: t(years < 0 ? 'common.yearsAgo' : 'common.yearsAhead', { count: Math.abs(years) }),
    message: t('common.isDateRight', { date: day(date) }),
    confirmLabel: t('common.keepDate', { date: day(date) }),
    cancelLabel: t('common.keepEditing'),
  };
}
