import { zero, type Money } from '@timesheet/domain/money/decimal';
import type { Entry, LastChange, SaveResult } from '@timesheet/domain/timesheet/contract';
import type { SaveTotals } from '@timesheet/domain/timesheet/crew-draft';
import type { Mark } from '@timesheet/domain/timesheet/rules';
import type { WaitingDay } from '@timesheet/domain/timesheet/waiting-days';
import { describeMark, describeSites } from '@/utils/describe-mark';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

export const mostListed = 12;

/** "Full day · 2 h OT × 2 · Block A + Block B". */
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

export const describeWage = ({ t, money }: Locale, wage: Money): string =>
  wage === zero ? t('wageCheck.needsWage') : t('staff.perDay', { wage: money(wage) });

/** "repriced by Ayşe". */
export const describeChange = (
  { t }: Locale,
  { action, changed_by_name }: Pick<LastChange, 'action' | 'changed_by_name'>,
): string => t(`timesheet.collision.${action}`, { by: changed_by_name ?? t('timesheet.collision.someone') });

export function listSome({ t }: Locale, names: readonly string[], count = names.length): string {
  const listed = names.slice(0, mostListed).join(', ');
  return count > mostListed ? t('timesheet.andMore', { listed, count: count - mostListed }) : listed;
}

/** "22 written, 1 skipped. Already entered: Ahmet (Half day · Block B)." */
export function describeResult(
  locale: Locale,
  result: SaveResult,
  saved: 'savedPeople' | 'savedDays' | 'movedPeople',
  nameOf: (skipped: Entry) => string,
): string {
  const { written, skipped, skipped_entries, skipped_changes } = result;
  const counts =
    [locale.t(`timesheet.${saved}`, { count: written }), locale.t('timesheet.wereSkipped', { count: skipped })]
      .filter(Boolean)
      .join(', ') + '.';
  if (skipped === 0) return counts;
  const names = skipped_entries.slice(0, mostListed).map((entry) => {
    const change = skipped_changes?.find(({ id }) => id === entry.id);
    const what =
      change && change.action !== 'entered'
        ? joinFacts(describeDay(locale, entry), entry.note, describeChange(locale, change))
        : describeEntry(locale, entry);
    return `${nameOf(entry)} (${what})`;
  });
  return `${counts} ${locale.t('timesheet.alreadyEntered', { what: listSome(locale, names, skipped) })}.`;
}

/** For the bar beside Save. `rows` is how many are written, in words, and leads when there is no amount. */
export function summarise({ t, money }: Locale, totals: SaveTotals, rows: string): { title: string; caption: string } {
  const rest = joinFacts(
    t('marks.days', { count: totals.days }),
    !!totals.unpriced && t('wageCheck.atZero', { count: totals.unpriced }),
    totals.skipped > 0 && t('timesheet.skipping', { count: totals.skipped }),
  );
  return totals.amount
    ? { title: money(totals.amount), caption: joinFacts(rows, rest) }
    : { title: rows, caption: rest };
}
