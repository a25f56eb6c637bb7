export { LinkLoginSheet } from './LinkLoginSheet';
