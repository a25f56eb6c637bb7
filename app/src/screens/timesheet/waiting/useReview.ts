import { useQueryClient } from '@tanstack/react-query';
import { timesheetRoutes, type CrewMember } from '@timesheet/domain/timesheet/contract';
import { useState } from 'react';
import { useAllOfEach, type Loadable } from '@/hooks/useApi';
import { describeClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { sendKept } from '@/screens/cash/first-page';
import { call } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { crewDraftName, type CrewDraft } from '@/services/drafts';
import { haptics } from '@/services/haptics';
import { showToast } from '@/services/overlays';
import { isSettledWell, type Write } from '@/services/write';
import { dismiss, sendDraft } from '@/services/writes';
import { useSiteNames } from '../crew/useSite';
import { requestToSave } from '../saving';
import { describePlace, listSome } from '../wording';
import { planDay, type DayPlan } from './day-plan';
import type { Waiting } from './useWaiting';

export interface ReviewedDay {
  draft: CrewDraft;
  /** Missing until the books are loaded, and for a day that cannot be sent. */
  plan?: DayPlan;
  /** Why it cannot be sent. */
  obstacle?: string;
}

interface Review {
  /** The books on the waiting dates. */
  query: Loadable<unknown> | undefined;
  days: ReviewedDay[];
  isSending: boolean;
  canSend: boolean;
  send(): Promise<void>;
}

/** Sends each waiting item as a write of its own, so that one that is refused stops no other. */
export function useReview({ days: drafts, kept }: Waiting): Review {
  const locale = useLocale();
  const { t } = locale;
  const client = useQueryClient();
  const isOnline = useOnline();
  const siteNames = useSiteNames();
  const canMark = useCan(timesheetRoutes.save.access);
  const closedThrough = useMe().company.closed_through;
  const [isSending, setIsSending] = useState(false);

  // Held while sending, since each day that leaves would have the rest loaded again.
  const allDates = [...new Set(drafts.map(({ date }) => date))];
  const [datesAtSave, setDatesAtSave] = useState(allDates);
  const dates = isSending ? datesAtSave : allDates;
  const needsBooks = canMark && dates.length > 0;
  const query = useAllOfEach<CrewMember>(
    needsBooks ? dates.map((date) => call(timesheetRoutes.crew, { query: { date, inactive: 'true' } })) : [],
  );

  const days = drafts.map((draft): ReviewedDay => {
    if (!canMark) return { draft, obstacle: locale.problem({ code: 'not_permitted' }) };
    const closed = describeClosedBooks(locale, closedThrough, draft.date);
    if (closed) return { draft, obstacle: closed };
    const crew = query.data?.[dates.indexOf(draft.date)];
    return { draft, plan: crew && planDay(draft, crew, drafts) };
  });
  const sendable = days.flatMap(({ draft, plan }) => (plan?.entries.length ? { draft, plan } : []));

  async function daySenders(): Promise<(() => Promise<Write | undefined>)[] | undefined> {
    const early = sendable.flatMap(({ draft, plan }) => plan.early.map((person) => ({ ...person, date: draft.date })));
    const all = sendable.flatMap(({ plan }) => plan.entries);
    const names = early.map(({ name, date }) => `${name} ${locale.day(date, 'short')}`);
    const whole = await requestToSave(locale, all, {
      includes: ({ staff_id, date }) => early.some((one) => one.id === staff_id && one.date === date),
      message: t('waiting.early', { names: listSome(locale, names) }),
      rest: { written: all.length - early.length, amount: null },
    });
    if (!whole) return undefined;
    const { entries, move_start_date } = whole.body as { entries: DayPlan['entries']; move_start_date: boolean };
    const wanted = new Set(entries);
    return sendable.flatMap(({ draft, plan }) => {
      const own = plan.entries.filter((entry) => wanted.has(entry));
      const request = call(timesheetRoutes.save, { body: { entries: own, move_start_date } });
      const about = { subject: crewDraftName(draft), input: JSON.stringify(draft) };
      const label = describePlace(locale, draft, siteNames);
      return own.length > 0 ? () => sendDraft(request, { ...about, label }) : [];
    });
  }

  async function send(): Promise<void> {
    const ofDays = await daySenders();
    if (!ofDays) return;
    setDatesAtSave(allDates);
    setIsSending(true);
    let [saved, message]: [number, string?] = [0];
    for (const sendOne of [...ofDays, ...kept.map((write) => () => sendKept(locale, write))]) {
      const write = await sendOne().catch((error) => void (message = locale.problem(ApiError.from(error))));
      if (write?.state === 'saved') saved++;
      if (write && isSettledWell(write)) await dismiss(write);
    }
    void client.invalidateQueries();
    setIsSending(false);
    if (saved > 0) haptics.saved();
    showToast({ message: message ?? t('waiting.saved', { saved, count: ofDays.length + kept.length }) });
  }

  // The days are checked against fresh books. If those cannot be had, the rest need not wait.
  const isChecking = needsBooks && (query.isLoading || (query.error !== null && query.data !== undefined));
  return {
    ...{ days, isSending, send },
    query: needsBooks && isOnline ? query : undefined,
    canSend: isOnline && !isSending && !isChecking && sendable.length + kept.length > 0,
  };
}
