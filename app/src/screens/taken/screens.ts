export { ClientScreen as Client } from './ClientScreen';
export { ClientsScreen as Clients } from './ClientsScreen';
export { ProjectScreen as Project } from './ProjectScreen';
export { ProjectsScreen as Projects } from './ProjectsScreen';
