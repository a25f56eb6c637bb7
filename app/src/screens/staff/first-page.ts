export { AddPersonSheet } from './AddPersonSheet';
export { WageChecks } from './wage-checks/WageChecks';
