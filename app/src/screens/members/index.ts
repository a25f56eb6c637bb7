export * from './first-page';
export { LinkLoginSheet } from './LinkLoginSheet';
