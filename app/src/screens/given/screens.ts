export { AssignScreen as Assign } from './AssignScreen';
export { ContractorScreen as Contractor } from './ContractorScreen';
export { ContractorsScreen as Contractors } from './ContractorsScreen';
export { GivenProjectScreen as GivenProject } from './GivenProjectScreen';
export { GivenProjectsScreen as GivenProjects } from './GivenProjectsScreen';
