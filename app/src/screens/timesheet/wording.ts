import type { Entry, SaveResult } from '@timesheet/domain/timesheet/contract';
import type { SaveTotals } from '@timesheet/domain/timesheet/crew-draft';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import type { WaitingDay } from '@timesheet/domain/timesheet/waiting-days';
import { describeMark, describeSites } from '@/utils/describe-mark';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

const mostListed = 12;

/** "Full day · 2 h × 2 · Block A + Block B". */
export const describeDay = (
  locale: Locale,
  entry: Mark & Pick<Entry, 'project_name' | 'second_project_name'>,
): string => joinFacts(describeMark(locale, entry), describeSites(entry));

/** The same, with its note and who entered it. */
export const describeEntry = (locale: Locale, entry: Entry): string =>
  joinFacts(
    describeDay(locale, entry),
    entry.note,
    entry.created_by_name && locale.t('timesheet.by', { name: entry.created_by_name }),
  );

/** "The timesheet for Tue 5 Jan (Block A)". */
export function describePlace(
  { t, day }: Locale,
  { date, site }: Pick<WaitingDay, 'date' | 'site'>,
  siteNames: ReadonlyMap<string | null, string>,
): string {
  const name = siteNames.get(site);
  return t('timesheet.crew.dayOf', { date: day(date, 'withWeekday') }) + (name ? ` (${name})` : '');
}

export function listSome({ t }: Locale, names: readonly string[]): string {
  const listed = names.slice(0, mostListed).join(', ');
  return names.length > mostListed ? t('timesheet.andMore', { listed, count: names.length - mostListed }) : listed;
}

/** "22 written, 1 skipped. Already entered: Ahmet (Half day · Block B)." */
export function describeResult(
  locale: Locale,
  result: SaveResult,
  saved: 'savedPeople' | 'savedDays' | 'movedPeople',
  nameOf: (skipped: Entry) => string,
): string {
  const { written, skipped, skipped_entries } = result;
  const counts =
    [locale.t(`timesheet.${saved}`, { count: written }), locale.t('timesheet.wereSkipped', { count: skipped })]
      .filter(Boolean)
      .join(', ') + '.';
  if (skipped === 0) return counts;
  const names = skipped_entries.map((entry) =>
    skipped > 1 ? nameOf(entry) : `${nameOf(entry)} (${describeEntry(locale, entry)})`,
  );
  return `${counts} ${locale.t('timesheet.alreadyEntered', { what: listSome(locale, names) })}.`;
}

/** For the bar beside Save. `rows` is how many are written, in words, and leads when there is no amount. */
export function summarise({ t, money }: Locale, totals: SaveTotals, rows: string): { title: string; caption: string } {
  const rest = joinFacts(
    t('marks.days', { count: totals.days }),
    totals.skipped > 0 && t('timesheet.skipping', { count: totals.skipped }),
  );
  return totals.amount
    ? { title: money(totals.amount), caption: joinFacts(rows, rest) }
    : { title: rows, caption: rest };
}
