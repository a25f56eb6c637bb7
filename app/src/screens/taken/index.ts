export { ProjectSheet } from './ProjectSheet';
