export { AddPersonSheet } from './AddPersonSheet';
export { slipDocument } from './slips/slip-document';
