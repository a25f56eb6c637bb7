export { AddPersonSheet } from './AddPersonSheet';
export { slipDocument } from './slips/slip-document';
export { WageChecks } from './wage-checks/WageChecks';
