import type { Entry } from '@timesheet/domain/timesheet/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { useLastChanges } from './useLastChanges';
import { describeChange, describeDay, describeWage } from './wording';

/** Says who did what to a day while its form was open. */
export function Collision({ entry }: { entry: Entry }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const change = useLastChanges([entry.id]).get(entry.id);
  const wage = change?.action === 'repriced' && entry.wage_snapshot;
  const value = joinFacts(describeDay(locale, entry), entry.note, wage && describeWage(locale, wage));
  const what = change
    ? t('timesheet.collision.day', { change: describeChange(locale, change), value })
    : t('common.changedTo', { value });
  return <Notice kind="warning" message={`${what}. ${t('common.saveAgain')}`} />;
}
