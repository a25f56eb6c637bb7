export { PayDayScreen as PayDay } from './PayDayScreen';
export { PayRunScreen as PayRun } from './PayRunScreen';
