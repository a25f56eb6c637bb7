import type { CrewMember } from '@timesheet/domain/timesheet/contract';
import { crewGroups, groupCrew, type CrewGroup } from '@timesheet/domain/timesheet/crew-groups';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '@/services/drafts';
import { ticksAt, type Place } from './drafts';

/** A person, or the heading of a group. */
export type CrewListRow = { id: string; person: CrewMember } | { id: Exclude<CrewGroup, 'own'>; people: CrewMember[] };

interface CrewRows {
  rows: CrewListRow[];
  /** Those whom Everyone is about: the site's own crew, or all who were found. */
  own: CrewMember[];
  notStarted: number;
  isUnfolded: boolean;
  toggleFold(): void;
}

/** The site's own crew first. Other sites' people are folded away, except anyone who is ticked or searched for. */
export function useCrewRows(crew: CrewMember[], found: CrewMember[] | undefined, place: Place): CrewRows {
  const [unfoldedFor, setUnfoldedFor] = useState<Place>();
  const { date, site } = place;
  const isUnfolded = unfoldedFor === place;
  const groups = useMemo(() => groupCrew(found ?? crew, date, found ? null : site), [crew, found, date, site]);
  const tickedElsewhere = useDrafts(
    useShallow(({ drafts }) => groups.elsewhere.filter(({ id }) => ticksAt(drafts, place)[id])),
  );
  const rows = useMemo(
    () =>
      crewGroups.flatMap((id): CrewListRow[] => {
        const people = groups[id];
        const shown = (id === 'elsewhere' && !isUnfolded ? tickedElsewhere : people).map((person) => ({
          id: person.id,
          person,
        }));
        return id === 'own' || people.length === 0 ? shown : [{ id, people }, ...shown];
      }),
    [groups, isUnfolded, tickedElsewhere],
  );
  return {
    rows,
    own: groups.own,
    notStarted: groups.notStarted.length,
    isUnfolded,
    toggleFold: () => setUnfoldedFor(isUnfolded ? undefined : place),
  };
}
