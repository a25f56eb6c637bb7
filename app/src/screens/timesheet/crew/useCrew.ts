import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { withWaitingDays, type CrewMemberHere } from '@timesheet/domain/timesheet/waiting-days';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import { call } from '@/services/api';
import { useDrafts } from '@/services/drafts';
import { useLastChanges } from '../useLastChanges';
import { describeChange } from '../wording';
import { draftAt, ticksAt, useWaitingDays, type Place } from './drafts';
import { useKnownCrew } from './useKnownCrew';
import { useSiteNames } from './useSite';

interface Crew {
  query: Loadable<CrewMemberHere[]>;
  isFromRoster: boolean;
  /** Those in the draft who have been deleted since. */
  deletedNames: string[];
}

/** The crew of a form: with anyone in its draft who has left since, and with the days that wait in other drafts. */
export function useCrew(place: Place): Crew {
  const locale = useLocale();
  const { t } = locale;
  const { date } = place;
  const { query: listed, isFromRoster } = useKnownCrew(date);
  const people = listed.data;
  const listedIds = useMemo(() => people && new Set(people.map(({ id }) => id)), [people]);
  const unlistedIds = useDrafts(
    useShallow(({ drafts }) =>
      Object.entries(ticksAt(drafts, place)).flatMap(([id, tick]) => (tick && listedIds?.has(id) === false ? id : [])),
    ),
  );
  const everyone = useAll(unlistedIds.length > 0 && call(timesheetRoutes.crew, { query: { date, inactive: 'true' } }));
  const all = everyone.data;
  const isOnline = useOnline();
  // Nothing is saved offline, so there the leavers can wait.
  const isListedEnough = unlistedIds.length === 0 || (!all && !isOnline);

  const otherDays = useWaitingDays(place);
  const names = useSiteNames();
  const data = useMemo(() => {
    const crew = isListedEnough ? people : all?.filter(({ id }) => listedIds?.has(id) || unlistedIds.includes(id));
    if (!crew || otherDays.length === 0) return crew;
    // Someone who is ticked twice, as from two tabs, is this form's.
    const isOwn = (id: string): boolean => draftAt(place)?.ticks[id] !== undefined;
    return withWaitingDays(crew, date, otherDays, names).map((person, index) =>
      person.waitsIn && isOwn(person.id) ? (crew[index] ?? person) : person,
    );
  }, [isListedEnough, people, all, listedIds, unlistedIds, otherDays, names, place, date]);

  const deletedIds = unlistedIds.filter((id) => all?.every((person) => person.id !== id));
  const deletions = useLastChanges(deletedIds);
  const source = isListedEnough ? listed : everyone;
  return {
    query: data === source.data ? source : { ...source, data },
    isFromRoster,
    deletedNames: deletedIds.map((id) => {
      const [name, deletion] = [draftAt(place)?.names[id] ?? t('timesheet.pastDays.person'), deletions.get(id)];
      return deletion ? `${name} (${describeChange(locale, deletion)})` : name;
    }),
  };
}
