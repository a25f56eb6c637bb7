import { payDayRoutes, type PayDayRow } from '@timesheet/domain/cash/contract';
import { applyRule, fillPayLines, type PayLine, type PayRule } from '@timesheet/domain/cash/pay-day';
import { useCallback, useState } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { call } from '@/services/api';
import type { PayDates } from './usePayDates';

export interface PayLines {
  /** Its data is there once the lines are filled in for `upTo`. */
  query: Loadable<unknown>;
  lines: PayLine[];
  change(applies: (line: PayLine) => boolean, changes: Partial<PayLine>): void;
  rule: PayRule;
  setRule(rule: PayRule): void;
  /** The server has newer figures than the lines. */
  isOutdated: boolean;
  refill(): void;
}

const noLines: PayLine[] = [];

/** Pay day's amounts. A background refresh never changes them: only `refill` and another `upTo` do. */
export function usePayLines({ upTo, isSettled }: PayDates): PayLines {
  const [rule, setRule] = useState<PayRule>({ way: 'owed' });
  const query = useAll(call(payDayRoutes.list, { query: { up_to: upTo } }));
  const [taken, refill] = useFirstFresh(isSettled ? query : { ...query, data: undefined });
  const [takenUpTo, setTakenUpTo] = useState(upTo);
  if (takenUpTo !== upTo) {
    setTakenUpTo(upTo);
    refill();
  }
  const rows = takenUpTo === upTo ? taken : undefined;
  const [filled, setFilled] = useState<{ rows: PayDayRow[]; lines: PayLine[] }>();
  if (rows && rows !== filled?.rows) setFilled({ rows, lines: fillPayLines(rows, filled?.lines, rule) });

  const change: PayLines['change'] = useCallback(
    (applies, changes) =>
      setFilled(
        (old) => old && { ...old, lines: old.lines.map((line) => (applies(line) ? { ...line, ...changes } : line)) },
      ),
    [],
  );

  return {
    query: { ...query, data: rows },
    lines: (rows && filled?.lines) ?? noLines,
    change,
    rule,
    setRule(next) {
      setRule(next);
      setFilled((old) => old && { ...old, lines: applyRule(old.lines, next) });
    },
    isOutdated: Boolean(rows && query.data && query.data !== rows),
    refill,
  };
}
