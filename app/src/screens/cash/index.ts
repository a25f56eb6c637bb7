export { AccountsScreen as Accounts } from './AccountsScreen';
