export { EntrySheet } from './EntrySheet';
