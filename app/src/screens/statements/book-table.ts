import type { Statement, StatementLine } from '@timesheet/domain/statements/contract';
import type { Cell, CellKind } from '@/components/Table';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { lineCells, lineColumns } from './line-columns';
import type { Subject } from './subject';
import { kindOf, wordLine } from './word-line';

const factKinds: CellKind[] = ['date', 'main', 'fact', 'fact', 'word'];

const cellsOf = (texts: string[]): Cell[] => texts.map((text, index) => ({ kind: factKinds[index] ?? 'money', text }));

/** The headings of a cash book on a desktop. */
export function bookHeadings(
  locale: Locale,
  statement: Statement,
  isWhole: boolean,
): { titles: Cell[]; totals: Cell[] | false } {
  const { t } = locale;
  const { columns } = lineColumns(locale, statement, isWhole);
  const facts = ['common.date', 'common.description', 'statement.kind', 'common.project', 'cash.category'] as const;
  return {
    titles: cellsOf([...facts.map((key) => t(key)), ...columns.map(({ title }) => title)]),
    totals: isWhole && cellsOf([t('common.total'), '', '', '', '', ...columns.map(({ total }) => total ?? '')]),
  };
}

export function bookCells(locale: Locale, subject: Subject, line: StatementLine): Cell[] {
  const { movement } = line;
  const { title, detail } = wordLine(locale, subject, line, { hasFactColumns: true });
  return cellsOf([
    locale.day(line.date),
    joinFacts(title, detail),
    kindOf(locale, subject, { ...line, movement: movement && { ...movement, category: null } }),
    line.project_name ?? '',
    movement?.category ? locale.t(`cash.categories.${movement.category}`) : '',
    ...lineCells(locale, subject, line),
  ]);
}
