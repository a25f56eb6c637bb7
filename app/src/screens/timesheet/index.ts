export { BackdatedScreen as Backdated } from './backdated/BackdatedScreen';
export { CrewScreen as Crew } from './crew/CrewScreen';
export { MonthSheetScreen as MonthSheet } from './month/MonthSheetScreen';
