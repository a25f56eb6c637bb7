// The month sheet on paper: even day columns, two type sizes, and a crew of 25 on one page.
import type { Column } from './document';
import { widest, widthOf } from './text-width';

export const gridType = { size: 7, smallShare: 0.82, padding: { x: 1.5, y: 0.4 } };

/** In ems. A day has room for "+2×3" in the small size. */
const ems = { day: 1.93, name: 10, longName: 15, signature: 6.2, wideSignature: 9 };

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
  const padding = (2 * gridType.padding.x) / gridType.size;
  const needs = columns.map(({ title, type = 'text' }, index) => {
    const content = widest(rows.map((row) => row[index] ?? ''));
    if (type === 'narrow') return { least: ems.day, most: ems.day * 1.3 };
    if (type === 'signature') return { least: ems.signature, most: ems.wideSignature };
    if (type === 'text')
      return { least: ems.name, most: Math.max(ems.name, Math.min(content + padding, ems.longName)) };
    const least =
      padding + Math.max(content, gridType.smallShare * widest([...title.split(/\s/), totals?.[index] ?? '']));
    return { least, most: least + 0.5 };
  });
  const [least, most] = (['least', 'most'] as const).map((key) => needs.reduce((sum, need) => sum + need[key], 0)) as [
    number,
    number,
  ];
  const fontSize = Math.min(gridType.size, room / least);
  const share = (room / fontSize - least) / (most - least);
  return { fontSize, widths: needs.map((need) => fontSize * (need.least + share * (need.most - need.least))) };
}

/** A day's mark, and its overtime small beneath it. A rate that does not fit beside the hours goes under them. */
export function dayLines(text: string, fontSize: number, width: number): GridLine[] {
  const [mark = '', overtime = ''] = text.split('\n');
  const small = fontSize * gridType.smallShare;
  const parts = widthOf(overtime) * small > width + 0.5 ? overtime.split(/(?=×)/) : [overtime];
  // The second line stands even when it is empty, so that rows are even and have room for a signature.
  return [{ text: mark || '\u00a0', fontSize }, ...parts.map((part) => ({ text: part || '\u00a0', fontSize: small }))];
}
