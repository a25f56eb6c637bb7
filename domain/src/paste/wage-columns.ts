import { added, areEqual, multiplied, negated, productRows, sizesOf, type Figures } from './arithmetic';
import { distinct, isMostly, searched, taking, type Option, type Proposal, type SheetColumn } from './columns';
import type { PersonField } from './people';
import { otherPeriod } from './words';

type Column = SheetColumn<PersonField>;

interface Earning {
  days: Column;
  wage: Column;
  amount: Column;
  /** Whether the days, and not the wage too, can be a count of days. */
  isClear: boolean;
  rows: number;
}

const mostDays = 62;
const byTheDay = /gunluk|gundeli|y[eo]vm|\b(daily|day)\b|\bgun ucret/;
const allowance = /\b(yemek|yol|sgk|sigorta|prim|meal|travel|bonus)/;
const summed = /tutar|toplam|hakedis|total|amount/;

const canBeDays = (size: number): boolean => size <= mostDays && Number.isInteger(size * 2);
const looksLikeDays = ({ figures }: Column): boolean => isMostly(sizesOf(figures).filter(Boolean), canBeDays);
const isOtherPay = ({ words }: Column): boolean => otherPeriod.test(words) || allowance.test(words);
const namesWage = (column: Column): boolean =>
  !isOtherPay(column) &&
  (column.field === 'daily_wage' ||
    (!column.field &&
      column.holds === 'figures' &&
      (byTheDay.test(column.words) || /ucret|wage|rate/.test(column.words))));

/** Every days × wage = amount that the sheet holds. */
function earningsIn(columns: Column[]): Earning[] {
  const factors = columns.filter((column) => !isOtherPay(column) || /\b(gun|days?)\b/.test(column.words));
  return factors.flatMap((days) =>
    factors.flatMap((wage) =>
      columns.flatMap((amount) => {
        const isThree = new Set([days, wage, amount]).size === 3 && !isOtherPay(wage);
        const rows = isThree ? productRows(days.figures, wage.figures, amount.figures) : [];
        // Among a month's marks, a row or two may multiply out by chance.
        if (rows.length === 0 || rows.length * 3 < sizesOf(wage.figures).filter(Boolean).length) return [];
        const [daysCan, wageCan] = [days, wage].map(({ figures }) =>
          sizesOf(figures).every((size, row) => canBeDays(size) || !rows.includes(row)),
        );
        return wageCan && !daysCan ? [] : [{ days, wage, amount, isClear: daysCan !== wageCan, rows: rows.length }];
      }),
    ),
  );
}

/** Whether one or two other columns, such as overtime and an advance, are all that parts the amount from days × wage. */
function hasExtras({ days, wage, amount }: Partial<Earning>, columns: Column[]): boolean {
  if (!days || !wage || !amount) return false;
  const earned = multiplied(days.figures, wage.figures);
  const extras = columns
    .filter((column) => ![days, wage, amount].includes(column))
    .flatMap(({ figures }) => [figures, negated(figures)]);
  const gives = (...some: Figures[]): boolean => areEqual(added(earned, ...some), amount.figures);
  return !gives() && extras.some((one, at) => gives(one) || extras.slice(at + 1).some((other) => gives(one, other)));
}

/** Whether the column is a factor or the result of any product. */
const multiplies = ({ figures: own }: Column, columns: Column[]): boolean =>
  columns.some(({ figures: one }) =>
    columns.some(({ figures: other }) => productRows(own, one, other).length + productRows(one, other, own).length > 0),
  );

function wageProposal(columns: Column[]): Proposal<PersonField> {
  const field = 'daily_wage';
  const figures = searched(columns);
  const optionOf = (earning: Partial<Earning>): Option<PersonField> => [
    ...taking('daily_wage', earning.wage),
    ...taking('days', earning.days),
    ...taking('total', earning.days && !hasExtras(earning, figures) ? earning.amount : undefined),
  ];
  const named = columns.filter(namesWage);
  const earnings = earningsIn(figures).sort(
    (a, b) => b.rows - a.rows || Number(looksLikeDays(a.wage)) - Number(looksLikeDays(b.wage)),
  );
  if (earnings.length > 0) {
    const headed = earnings.filter(({ wage }) => named.includes(wage));
    const proven = distinct(headed.length > 0 ? headed : earnings, ({ wage }) => wage.figures);
    const takesPart = (column: Column): boolean => earnings.some((earning) => Object.values(earning).includes(column));
    const rivals = headed.length > 0 ? [] : named.filter((column) => !takesPart(column) && !looksLikeDays(column));
    const options = [...proven.map(optionOf), ...rivals.map((wage) => optionOf({ wage }))];
    return { field, options, isSure: options.length === 1 && proven.every(({ isClear }) => isClear) };
  }

  const filled = named.filter(({ holds }) => holds !== 'nothing');
  const wages = distinct(filled.length > 0 ? filled : named, (column) => column.figures).filter(
    (column) => !looksLikeDays(column),
  );
  const days = figures.find((column) => (column.field === 'days' || named.includes(column)) && looksLikeDays(column));
  const amount = figures.find((column) => column.field === 'total' && !looksLikeDays(column));
  const byDivision = (total: Column | undefined): Option<PersonField>[] =>
    days && total ? [[...taking('total', total), ...taking('days', days)]] : [];
  const [only] = wages;
  if (only?.field && wages.length === 1) {
    // A plain "pay" may be for all the days, or for an hour.
    const isDaily = byTheDay.test(only.words) && !summed.test(only.words);
    const isSure = isDaily || ((!days || !!amount) && !multiplies(only, figures));
    return { field, options: [optionOf({ wage: only, days, amount }), ...byDivision(amount ?? only)], isSure };
  }
  const others = figures.filter((column) => (!column.field || named.includes(column)) && !isOtherPay(column));
  const likely = others.filter((column) => !looksLikeDays(column));
  const offered = wages.length > 1 ? wages : likely.length > 0 ? likely : others;
  const isBareList = figures.length === 1 && columns.every(({ heading }) => !heading);
  return {
    field,
    options: [...byDivision(amount), ...offered.map((wage) => optionOf({ wage }))],
    isSure: isBareList && !offered.some(looksLikeDays),
  };
}

/** An opening balance is one column, or credit less debit. Of several it is the user who knows which. */
function balanceProposal(columns: Column[], amount: Column | undefined): Proposal<PersonField> {
  const [field, against] = ['opening_balance', 'debt'] as const;
  const filled = columns.filter(({ holds }) => holds !== 'nothing');
  const balances = filled.filter((column) => column.field === field);
  const isCredit = ({ words }: Column): boolean => /^(alaca[kg]|credit|cr\b)/.test(words);
  const isDebit = ({ words }: Column): boolean => /^(borc|debit|dr\b)/.test(words);
  const credit = columns.find((column) => column.field === field && isCredit(column));
  // An advance is already in a balance, but may not be in a credit.
  const debts = filled.filter((column) => column.field === against && (credit ?? isDebit(column)));
  const [debt] = debts;
  const singles = distinct(balances, (column) => column.figures).map((column) => taking(field, column));
  if (!debt) {
    const isSure = singles.length <= 1 && !balances.some((column) => column === amount);
    return { field, options: [...singles, []], isSure };
  }

  const both = [...taking(field, credit), ...taking(against, ...debts)];
  const net = credit && added(credit.figures, ...debts.map(({ figures }) => negated(figures)));
  const unsigned = (figures: Figures): Figures => [sizesOf(figures), sizesOf(figures)];
  const nets = balances.filter((column) => column !== credit);
  const agree = !!net && nets.every(({ figures }) => areEqual(unsigned(figures), unsigned(net)));
  const isSure = agree && (debts.every(isDebit) || nets.length > 0) && credit !== amount;
  return { field, against, options: [both, ...singles, ...(credit ? [] : [taking(field, debt)]), []], isSure };
}

export function proposeWages(columns: Column[]): Proposal<PersonField>[] {
  const wage = wageProposal(columns);
  const [amount] = wage.options[0]?.find(([, field]) => field === 'total') ?? [];
  return [wage, balanceProposal(columns, amount)];
}
