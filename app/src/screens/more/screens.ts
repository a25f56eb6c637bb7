export { MoreScreen as More } from './MoreScreen';
