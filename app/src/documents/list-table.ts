import type { Cell, Table, ValueType } from './document';

export type ListColumn<Row> = [title: string, cellOf: (row: Row) => Cell | undefined, type?: ValueType];

/** A workbook's sheet with a row for each record and no total, so that it can be sorted, filtered and summed. */
export function listTable<Row>(name: string, rows: readonly Row[], given: (ListColumn<Row> | false)[]): Table {
  const columns = given.filter((column) => column !== false);
  return {
    name,
    bare: true,
    columns: columns.map(([title, , type]) => ({ title, type })),
    rows: rows.map((row) => columns.map(([, cellOf]) => cellOf(row) ?? null)),
  };
}
