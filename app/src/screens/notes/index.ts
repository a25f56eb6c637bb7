export { NotesList } from './NotesList';
