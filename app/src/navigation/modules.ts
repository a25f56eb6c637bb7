import { places, type ScreenName } from './routes';

/** What More lists on a phone, and the rail in a wide window. */
export const moduleGroups = [
  [
    { name: 'GivenProjects', icon: 'hammer', tone: 'orange' },
    { name: 'Contractors', icon: 'construct', tone: 'orange' },
  ],
  [
    { name: 'Projects', icon: 'business', tone: 'indigo' },
    { name: 'Clients', icon: 'briefcase', tone: 'indigo' },
  ],
  [
    { name: 'Notes', icon: 'document-text', tone: 'green' },
    { name: 'Workbook', icon: 'grid', tone: 'green' },
    { name: 'History', icon: 'time', tone: 'blue' },
    { name: 'Members', icon: 'key', tone: 'blue' },
    { name: 'Settings', icon: 'settings', tone: 'grey' },
  ],
] as const;

export const modules = moduleGroups.flat();

const sectionOf = (name: ScreenName): string | undefined =>
  places[name === 'Assign' ? 'GivenProjects' : name].path.split('/')[0];

/** The module that a screen belongs to by its URL, as a contractor's page does to Contractors. */
export const moduleOf = (screen: string): ScreenName | undefined =>
  modules.find(({ name }) => sectionOf(name) === sectionOf(screen as ScreenName))?.name;
