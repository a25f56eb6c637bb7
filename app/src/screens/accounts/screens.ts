export { AccountScreen as Account } from './AccountScreen';
export { AccountsScreen as Accounts } from './AccountsScreen';
