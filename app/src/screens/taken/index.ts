export { useProjectAdder } from './useProjectAdder';
