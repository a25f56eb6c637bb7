export { NotesScreen as Notes } from './NotesScreen';
