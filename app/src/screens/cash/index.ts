export { AccountScreen as Account } from './AccountScreen';
export { AccountsScreen as Accounts } from './AccountsScreen';
export { PayDayScreen as PayDay } from './pay-day/PayDayScreen';
