export { EntrySheet } from './EntrySheet';
export { daysTable } from './month/days-table';
export { monthTable } from './month/month-document';
