export { LinkLoginSheet } from './LinkLoginSheet';
export { RecoveryOffer } from './RecoveryOffer';
