import type { Day } from '../calendar/dates';
import type { CrewMember, Entry, NewEntry, PersonDay } from './contract';
import { markOf, replacing, sitesOf, type Sites } from './rules';

export const crewGroups = ['own', 'siteless', 'notStarted', 'elsewhere'] as const;
export type CrewGroup = (typeof crewGroups)[number];

export const isOnSite = ({ project_id, second_project_id }: Sites, site: string | null): boolean =>
  project_id === site || (site !== null && second_project_id === site);

/** Sorts people for a site's form. With no site, or one that has no crew yet, all who can be entered are its own. */
export function groupCrew(
  crew: readonly CrewMember[],
  date: Day,
  site: string | null,
): Record<CrewGroup, CrewMember[]> {
  const usualSites = new Set(crew.flatMap(({ usual_project_id }) => usual_project_id ?? []));
  const hasStarted = crew.some(({ start_date }) => start_date <= date);

  function groupOf({ entry, start_date, usual_project_id, last_worked_on }: CrewMember): CrewGroup {
    if (entry) return site === null || entry.project_id === null || isOnSite(entry, site) ? 'own' : 'elsewhere';
    if (start_date > date && hasStarted) return 'notStarted';
    if (site === null || !usualSites.has(site) || usual_project_id === site) return 'own';
    if (usual_project_id !== null) return 'elsewhere';
    // A firm with one site hires for that site.
    return last_worked_on === null && usualSites.size === 1 ? 'own' : 'siteless';
  }

  const groups: Record<CrewGroup, CrewMember[]> = { own: [], siteless: [], notStarted: [], elsewhere: [] };
  for (const person of crew) groups[groupOf(person)].push(person);
  return groups;
}

/** Half a day on another site, whose other half may have been worked here. */
export const lacksHalf = ({ entry }: PersonDay, site: string | null): boolean =>
  entry?.day_type === 'half' && site !== null && entry.project_id !== null && entry.project_id !== site;

/** The same day with one of its sites changed. */
export function movedEntry(entry: Entry, from: string | null, to: string | null): NewEntry {
  const sites = { ...entry, ...(entry.project_id === from ? { project_id: to } : { second_project_id: to }) };
  const { staff_id, date, note } = entry;
  return { staff_id, date, note, ...markOf(entry), ...sitesOf(sites), ...replacing(entry) };
}
