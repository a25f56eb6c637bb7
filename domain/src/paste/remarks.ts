import { foldText } from '../text/search';
import type { Columns } from './columns';
import type { PersonField } from './people';
import type { SheetRow } from './roles';
import { otherPeriod } from './words';

const hasLeft =
  /\b(ayrildi|cikti|cikarildi|cikis yapti|birakti|calismiyor|pasif|has left|resigned|dismissed)\b|^left\b/;
const leavers = /\b(ayrilan|cikan|cikis yapan|eski (personel|isci|calisan)|pasif|leavers|former)/;
const debitSide = /^\(?(b|borc|borclu|dr)\)?$/;

/** Follows what a crew list says in words: who has left, whose pay is not by the day, and whose balance is a debt. */
export function withRemarks(rows: SheetRow<PersonField>[], columns: Columns<PersonField>): SheetRow<PersonField>[] {
  const balanceAt = columns.indexOf('opening_balance');
  let isUnderLeavers = false;
  return rows.map((row) => {
    const [first = '', second] = row.line.cells.filter(Boolean);
    if (!second && row.role !== 'headings' && row.role !== 'total') {
      const isLeavers = leavers.test(foldText(first));
      // A name alone may be a person, and one in capitals is more likely the next team.
      if (isLeavers || row.role === 'title' || first === first.toUpperCase()) isUnderLeavers = isLeavers;
      if (isLeavers) return { ...row, role: 'title' };
    }
    if (row.role !== 'entry' && row.role !== 'total') return row;

    const remarks = row.line.cells.filter((cell, at) => !columns[at] && /\p{L}/u.test(cell));
    const cells = { ...row.cells };
    if (isUnderLeavers || remarks.some((remark) => hasLeft.test(foldText(remark)))) cells.active ??= 'no';
    const period = remarks.find(
      (remark) =>
        /^\p{L}+( \p{L}+)?$/u.test(remark) &&
        /^(aylik|maas|haftalik|saatlik|monthly|weekly|hourly|salar)/.test(foldText(remark)),
    );
    if (period && cells.daily_wage && !otherPeriod.test(foldText(cells.daily_wage))) cells.daily_wage += ` ${period}`;
    const side = balanceAt >= 0 && !columns[balanceAt + 1] ? row.line.cells[balanceAt + 1] : undefined;
    if (!side || cells.debt || !debitSide.test(foldText(side))) return { ...row, cells };
    const { opening_balance, ...others } = cells;
    return { ...row, cells: { ...others, debt: opening_balance } };
  });
}
