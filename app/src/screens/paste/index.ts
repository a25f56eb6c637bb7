export { usePasteSheet } from './usePasteSheet';
