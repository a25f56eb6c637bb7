import { sum, type Money } from '../money/decimal';
import { lineTotal } from '../taken/rules';
import type { CellReader } from './cells';
import type { Columns } from './columns';
import { fieldsOf, holdsNumbers, type Cells, type ListKind, type Sum } from './list';
import type { SheetRow } from './roles';

const lastFigure = /(?:^|[\s:=])(-?[₺$€£]?\d[\d.,]*(?: ?(?:₺|TL))?)$/i;

/** Gives the reader of the figure that the sheet itself has for a row, as it was pasted. */
export function statedReader<Field extends string, Row>(
  rows: SheetRow<Field>[],
  kind: ListKind<Field, Row>,
  { read }: CellReader<Field>,
  columns: Columns<Field>,
): (sum: Sum<Field, Row>, row: SheetRow<Field>) => Money | undefined {
  const { count, rate, amount } = kind.product;
  const fields = fieldsOf(kind).filter((field) => holdsNumbers(kind.columns[field]));
  function valueOf(field: Field, cell: string | undefined): string | undefined {
    const found = cell ? read(field, cell) : undefined;
    return found && 'value' in found ? found.value : undefined;
  }
  const valuesIn = (cells: Cells<Field>): Cells<Field> =>
    Object.fromEntries(fields.map((field) => [field, valueOf(field, cells[field])])) as Cells<Field>;
  const ratesAdded = sum(
    rows.flatMap(({ role, cells }) => (role === 'entry' ? (valueOf(rate, cells[rate]) ?? []) : [])),
  );

  /** A bill's total may stand outside the amounts' column, or in one cell with its word. */
  function loneFigureIn({ line }: SheetRow<Field>): Money | undefined {
    const cells = line.cells.filter((cell, at) => columns[at] !== count && !cell.includes('%'));
    // A small number after a word is more likely a page's.
    const figures = cells.flatMap((cell) => lastFigure.exec(cell)?.[1] ?? []).filter((figure) => figure.length > 2);
    const figure = figures.length === 1 ? valueOf(amount, figures[0]) : undefined;
    return figure === ratesAdded && columns.includes(count) ? undefined : figure;
  }

  return ({ stated }, row) => {
    const values = valuesIn(row.cells);
    const own = stated(values);
    if (own !== undefined || !kind.isBill) return own;
    if (row.role !== 'entry') return loneFigureIn(row);
    const [quantity = '1', price] = [values[count], values[rate]];
    return price && !`${quantity}${price}`.includes('-') ? lineTotal(quantity, price) : undefined;
  };
}
