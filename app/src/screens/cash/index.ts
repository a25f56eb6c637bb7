export { AccountSheet } from './AccountSheet';
export { BelowZero } from './BelowZero';
export { MovementSheet } from './MovementSheet';
export { NewMovementSheet, type OwnKind } from './NewMovementSheet';
export { PaymentSheet } from './PaymentSheet';
export type { Work, WorkChoices } from './works';
export { useAccountPicker } from './useAccountPicker';
export { rememberAccount, useAccounts, useOfferedAccount } from './useAccounts';
export { useCanPay } from './useCanPay';
