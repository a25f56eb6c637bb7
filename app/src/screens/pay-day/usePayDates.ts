import type { Day } from '@timesheet/domain/calendar/dates';
import { payCheckRoutes, type PayDayStart } from '@timesheet/domain/cash/pay-checks';
import { useState } from 'react';
import { useApi } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import type { ScreenParams } from '@/navigation/routes';
import { useDayParam } from '@/navigation/useDayParam';
import { call } from '@/services/api';

export interface PayDates {
  upTo: Day;
  setUpTo(day: Day): void;
  date: Day;
  setDate(day: Day): void;
  /** False while the server may still name another cut-off. */
  isSettled: boolean;
}

/** The user's own dates, else the link's, else those that the firm's last pay day suggests. */
export function usePayDates(params: ScreenParams['PayDay'] = {}): PayDates {
  const query = useApi(!params.up_to && call(payCheckRoutes.start));
  const [fresh] = useFirstFresh(query);
  const [chosen, setChosen] = useState<Partial<PayDayStart>>({});
  const start = fresh ?? query.data;
  return {
    upTo: useDayParam(chosen.up_to ?? params.up_to ?? start?.up_to),
    date: useDayParam(chosen.date ?? params.date ?? start?.date),
    setUpTo: (up_to) => setChosen({ ...chosen, up_to }),
    setDate: (date) => setChosen({ ...chosen, date }),
    isSettled: Boolean(chosen.up_to ?? params.up_to ?? fresh ?? query.error),
  };
}
