export { MembersScreen as Members } from './MembersScreen';
export { SettingsScreen as Settings } from './SettingsScreen';
