import type { Day } from '@timesheet/domain/calendar/dates';
import { payDayRoutes, type PayDayRow } from '@timesheet/domain/cash/contract';
import { fillPayLines, type PayLine } from '@timesheet/domain/cash/pay-day';
import { useCallback, useState } from 'react';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useToday } from '@/hooks/useMe';
import { call } from '@/services/api';
import { useFirstFresh } from '@/hooks/useHeld';

export interface PayLines {
  /** Its data is there once the lines are filled in for `upTo`. */
  query: Loadable<unknown>;
  lines: PayLine[];
  change(applies: (line: PayLine) => boolean, changes: Partial<PayLine>): void;
  upTo: Day;
  setUpTo(day: Day): void;
  /** The server has newer figures than the lines. */
  isOutdated: boolean;
  refill(): void;
}

const noLines: PayLine[] = [];

/** Pay day's amounts. A background refresh never changes them: only `refill` and another `upTo` do. */
export function usePayLines(): PayLines {
  const [upTo, setUpTo] = useState(useToday());
  const query = useAll(call(payDayRoutes.list, { query: { up_to: upTo } }));
  const [rows, refill] = useFirstFresh(query);
  const [filled, setFilled] = useState<{ rows: PayDayRow[]; lines: PayLine[] }>();
  if (rows && rows !== filled?.rows) setFilled({ rows, lines: fillPayLines(rows, filled?.lines) });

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
    upTo,
    setUpTo(day) {
      setUpTo(day);
      refill();
    },
    isOutdated: Boolean(rows && query.data && query.data !== rows),
    refill,
  };
}
