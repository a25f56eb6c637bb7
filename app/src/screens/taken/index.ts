export { useProjectAdder } from './useProjectAdder';
export { ProjectSheet } from './ProjectSheet';
