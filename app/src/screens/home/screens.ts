export { HomeScreen as Home } from './HomeScreen';
