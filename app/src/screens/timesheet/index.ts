export { EntrySheet } from './EntrySheet';
export { daysTable } from './month/days-table';
export { monthTable } from './month/month-document';
export { MissedDays } from './MissedDays';
export { SiteDays } from './sites/SiteDays';
export { listSome } from './wording';
