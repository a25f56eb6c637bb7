export * from './first-page';
export { slipDocument } from './slips/slip-document';
