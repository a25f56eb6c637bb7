import * as z from 'zod';
import { out } from '../api/fields';
import { sum, zero, type Money } from '../money/decimal';
import { dayTypes, type Mark, type OvertimeRate } from './rules';

const monthRow = z.object({
  id: out.id,
  name: out.text,
  active: z.boolean(),
  marks: z.array(out.text).meta({
    description: "One for each day: empty when unmarked, else the day type's first letter and any overtime",
    examples: [['f', '', 'h', 'd', 'a', 'f+1.5x2']],
  }),
  split_days: z.array(out.count).meta({
    description: "The days of the month that two projects share. A project's sheet counts half of each",
  }),
  days: out.count,
  overtime_hours: out.count,
  earned: out.hiddenMoney,
  // A balance belongs to no project, so these are also null on a project's sheet.
  brought_forward: out.hiddenMoney,
  adjustments: out.hiddenMoney,
  paid: out.hiddenMoney,
  remaining: out.hiddenMoney,
  paid_since: out.hiddenMoney,
  to_pay: out.hiddenMoney,
});
export type MonthRow = z.output<typeof monthRow>;

export const monthSheet = z.object({ month: out.text, project_id: out.id.nullable(), items: z.array(monthRow) });
export type MonthSheet = z.output<typeof monthSheet>;

/** Reads one of a row's `marks`. */
export function readMark(code: string): Mark | undefined {
  const day_type = dayTypes.find((type) => type[0] === code[0]);
  const [, hours = 0, rate = 1] = code.split(/[+x]/);
  return day_type && { day_type, overtime_hours: Number(hours), overtime_rate: Number(rate) as OvertimeRate };
}

export const writeMark = ({ day_type, overtime_hours, overtime_rate }: Mark): string =>
  day_type[0] + (overtime_hours > 0 ? `+${overtime_hours}x${overtime_rate}` : '');

export const moneyColumns = [
  'brought_forward',
  'earned',
  'adjustments',
  'paid',
  'remaining',
  'paid_since',
  'to_pay',
] as const;
export type MoneyColumn = (typeof moneyColumns)[number];
export type MonthFigures = Pick<MonthRow, 'days' | 'overtime_hours' | MoneyColumn>;

/** A money column that the sheet does not hold has no total. */
export function monthTotals(rows: readonly MonthRow[]): MonthFigures {
  const totalOf = (column: MoneyColumn): Money | null =>
    rows[0]?.[column] ? sum(rows.map((row) => row[column] ?? zero)) : null;
  return {
    days: rows.reduce((days, row) => days + row.days, 0),
    overtime_hours: rows.reduce((hundredths, row) => hundredths + Math.round(row.overtime_hours * 100), 0) / 100,
    ...(Object.fromEntries(moneyColumns.map((column) => [column, totalOf(column)])) as Pick<MonthRow, MoneyColumn>),
  };
}
