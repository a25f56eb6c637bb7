export { MyAccountScreen as MyAccount } from './MyAccountScreen';
export { PersonScreen as Person } from './PersonScreen';
export { StaffListScreen as StaffList } from './StaffListScreen';
export { RaiseScreen as Raise } from './raise/RaiseScreen';
