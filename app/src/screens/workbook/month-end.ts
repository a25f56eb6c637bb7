import { allows } from '@timesheet/domain/access/permissions';
import type { Document } from '@/documents/document';
import { daysTable, monthTable } from '@/screens/timesheet';
import type { Locale } from '@/utils/locale';
import { wordPeriod } from '@/utils/periods';
import { asAtEnd } from './as-at-end';
import { balanceTables } from './balance-tables';
import { parts } from './parts';
import { withProjectsApart } from './project-names';
import { isPast, lastDayOf, readBooks, type Reading } from './read-books';
import { movementsTable, recordTables } from './record-tables';

/** A period's books as one workbook. Nothing once it is cancelled. */
export async function monthEndDocument(
  reading: Reading & { locale: Locale },
  companyName: string,
): Promise<Document | undefined> {
  const { locale, me, period } = reading;
  const read = await readBooks(reading);
  if (!read) return undefined;
  const books = withProjectsApart(locale, isPast(reading) ? asAtEnd(read, lastDayOf(reading)) : read);
  reading.onProgress(1);
  // Writing holds the thread, so the screen first says that it has begun.
  await new Promise((resolve) => setTimeout(resolve, 30));

  const entries = books.months.flatMap((month) => month.entries);
  return {
    title: companyName || locale.t('more.Workbook'),
    subject: wordPeriod(locale, period),
    holdsDays: { to: period?.to },
    tables: [
      ...(allows(me, parts.days) ? [daysTable(locale, entries)] : []),
      ...(books.accounts ? [movementsTable(locale, books)] : []),
      ...balanceTables(locale, books, lastDayOf(reading)),
      ...recordTables(locale, books, period, me.company.time_zone),
      ...books.months.flatMap(({ sheet, entries: days }) =>
        sheet ? [{ ...monthTable(locale, sheet, days), name: locale.month(sheet.month), bare: true }] : [],
      ),
    ],
  };
}
