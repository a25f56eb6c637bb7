export { OpeningChecks } from './OpeningChecks';
