export { PastDaysScreen as PastDays } from './past-days/PastDaysScreen';
export { CrewScreen as Crew } from './crew/CrewScreen';
export { MonthSheetScreen as MonthSheet } from './month/MonthSheetScreen';
export { PaintScreen as Paint } from './paint/PaintScreen';
