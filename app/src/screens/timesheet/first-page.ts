export { EntrySheet } from './EntrySheet';
export { MissedDays, TimesheetGaps } from './MissedDays';
export { PaidNotice } from './PaidNotice';
export { SiteDays } from './sites/SiteDays';
export { useRosterKeeping } from './crew/useKnownCrew';
export { WaitingNotice } from './waiting/WaitingNotice';
export { listSome } from './wording';
