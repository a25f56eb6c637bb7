export { LinkLoginSheet } from './LinkLoginSheet';
export { RecoveryOffer } from './RecoveryOffer';
export { PausedMembers } from './PausedMembers';
