export * from './first-page';
export { daysTable } from './month/days-table';
export { monthTable } from './month/month-document';
