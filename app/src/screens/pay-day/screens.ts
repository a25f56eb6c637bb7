export { PayDayScreen as PayDay } from './PayDayScreen';
