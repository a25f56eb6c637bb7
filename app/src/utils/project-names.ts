import { groupBy } from '@timesheet/domain/group-by';
import type { Project } from '@timesheet/domain/taken/contract';
import { foldText } from '@timesheet/domain/text/search';
import { joinFacts } from './join-facts';
import type { Locale } from './locale';

/** Adds to a name that projects share what tells them apart: the client, then the start date, and failing those a number. */
export function withDistinctNames({ day }: Locale, projects: Project[]): Project[] {
  const byName = groupBy(projects, ({ name }) => foldText(name));
  return projects.map((project) => {
    const { id, name, client_name, start_date } = project;
    const namesakes = byName.get(foldText(name)) ?? [];
    if (namesakes.length < 2) return project;
    const ofClient = namesakes.filter((other) => other.client_name === client_name);
    // Ids rise with time, so a number stays with its project.
    const alike = ofClient.filter((other) => other.start_date === start_date).map((other) => other.id);
    const date = ofClient.length > 1 && start_date && day(start_date);
    const numbered = alike.length > 1 ? `${name} (${alike.sort().indexOf(id) + 1})` : name;
    return { ...project, name: joinFacts(numbered, client_name, date) };
  });
}
