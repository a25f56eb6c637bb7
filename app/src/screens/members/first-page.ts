export { RecoveryOffer } from './RecoveryOffer';
export { PausedMembers } from './PausedMembers';
