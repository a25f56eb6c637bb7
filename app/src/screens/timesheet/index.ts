export { EntrySheet } from './EntrySheet';
export { daysTable } from './month/days-table';
export { monthTable } from './month/month-document';
export { MissedDays, TimesheetGaps } from './MissedDays';
export { PaidNotice } from './PaidNotice';
export { SiteDays } from './sites/SiteDays';
export { useRosterKeeping } from './crew/useKnownCrew';
export { WaitingNotice } from './waiting/WaitingNotice';
export { listSome } from './wording';
