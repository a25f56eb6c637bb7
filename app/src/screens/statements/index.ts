export * from './first-page';
export { BookList } from './BookList';
export { dayFigures, moneyFigures } from './figures';
export { PartyPayments } from './PartyPayments';
export { SummaryExport } from './SummaryExport';
export { SummaryList } from './SummaryList';
export { useSummary, type Summary } from './useSummary';
export { kindOf } from './word-line';
