export { AddPersonSheet } from './AddPersonSheet';
