export { StaffListScreen as StaffList } from './StaffListScreen';
