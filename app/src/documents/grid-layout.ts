// The month sheet on paper: even day columns, two type sizes, and a crew of 25 on one page.
import type { Column } from './document';
import { boldShare, widest, widthOf } from './text-width';

export const gridType = { size: 7, smallShare: 0.82, padding: { x: 1.5, y: 0.4 }, rule: 0.4 };

/** In ems. A day has room for "+2×3" in the small size. */
const ems = { day: 1.93, name: 9.5, longName: 14.5, signature: 5.7, wideSignature: 9 };

export interface GridLine {
  text: string;
  fontSize: number;
}

/** Each column's width with its padding, and the size at which they all fit. Titles and totals are set small. */
export function fitGrid(
  columns: Column[],
  rows: string[][],
  totals: string[] | undefined,
  room: number,
): { widths: number[]; fontSize: number } {
  // Padding does not shrink with the type, so it is set aside in points.
  const paddings = columns.map(({ type }) => (type === 'narrow' ? 0 : 2 * gridType.padding.x + gridType.rule));
  const inner = paddings.reduce((left, padding) => left - padding, room);
  const needs = columns.map(({ title, type = 'text' }, index) => {
    const content = widest(rows.map((row) => row[index] ?? ''));
    if (type === 'narrow') return { least: ems.day, most: ems.day * 1.3 };
    if (type === 'signature') return { least: ems.signature, most: ems.wideSignature };
    if (type === 'text') return { least: ems.name, most: Math.max(ems.name, Math.min(content, ems.longName)) };
    const bold = Math.max(boldShare * widest(title.split(/\s/)), widthOf(totals?.[index] ?? ''));
    const least = Math.max(content, gridType.smallShare * bold);
    return { least, most: least + 0.5 };
  });
  const [least, most] = (['least', 'most'] as const).map((key) => needs.reduce((sum, need) => sum + need[key], 0)) as [
    number,
    number,
  ];
  const fontSize = Math.min(gridType.size, inner / least);
  const share = (inner / fontSize - least) / (most - least);
  return {
    fontSize,
    widths: needs.map(
      (need, index) => (paddings[index] ?? 0) + fontSize * (need.least + share * (need.most - need.least)),
    ),
  };
}

/** In points, between the overtime of one day and the next. */
const overtimeGap = 2;
/** Overtime shrinks no further than this share of its size. */
const leastOvertimeShare = 0.8;

/** A day's mark, and its overtime small beneath it. A rate that does not fit beside the hours goes under them. */
export function dayLines(text: string, fontSize: number, width: number): GridLine[] {
  const [mark = '', overtime = ''] = text.split('\n');
  const small = fontSize * gridType.smallShare;
  const sizeFor = (line: string): number => Math.min(small, (width - overtimeGap) / widthOf(line));
  const parts = sizeFor(overtime) < leastOvertimeShare * small ? overtime.split(/(?=×)/) : [overtime];
  // The second line stands even when it is empty, so that rows are even and have room for a signature.
  return [
    { text: mark || '\u00a0', fontSize },
    ...parts.map((part) => ({ text: part || '\u00a0', fontSize: sizeFor(part) })),
  ];
}
