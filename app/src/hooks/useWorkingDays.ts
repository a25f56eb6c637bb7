import type { Company } from '@timesheet/domain/members/contract';
import { mondayToSaturday, type Weekdays } from '@timesheet/domain/timesheet/working-days';
import { useMe } from './useMe';

/** A session that 0.2.0 stored has none until the server answers. */
export const useWorkingDays = (): Weekdays => (useMe().company as Partial<Company>).working_days ?? mondayToSaturday;
