export { AccountCard } from './AccountCard';
export { AccountSheet } from './AccountSheet';
export { CashShortcuts } from './CashShortcuts';
export { askAboutMovement, sendKept } from './questions';
export { describeDebt, holderOf, useBox } from './useBox';
export { rememberAccount, useAccounts, useOfferedAccount } from './useAccounts';
