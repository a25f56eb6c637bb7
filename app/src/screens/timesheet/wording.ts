import type { Entry } from '@timesheet/domain/timesheet/contract';
import { describeMark } from '@/utils/describe-mark';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

/** "Full day · 2 h × 2 · Block A · by Murat". */
export const describeEntry = (locale: Locale, entry: Entry): string =>
  joinFacts(
    describeMark(locale, entry),
    entry.project_name,
    entry.created_by_name && locale.t('timesheet.by', { name: entry.created_by_name }),
  );
