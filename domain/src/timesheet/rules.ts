import { mergeEdits } from '../api/differences';
import { scale, subtract, type Money } from '../money/decimal';

export const dayTypes = ['full', 'half', 'double', 'absent'] as const;
export const overtimeRates = [1, 2, 3] as const;
export const mostOvertimeHours = 16;
export const longestSaveInDays = 366;

export type DayType = (typeof dayTypes)[number];
export type OvertimeRate = (typeof overtimeRates)[number];

/** What is written for one person on one day. */
export interface Mark {
  day_type: DayType;
  overtime_hours: number;
  overtime_rate: OvertimeRate;
}

export const fullDay: Mark = { day_type: 'full', overtime_hours: 0, overtime_rate: 1 };
export const dayValues: Record<DayType, number> = { full: 1, half: 0.5, double: 2, absent: 0 };
export const daySymbols: Record<DayType, string> = { full: '1', half: '½', double: '2', absent: '–' };

export const workedDays = (marks: readonly Pick<Mark, 'day_type'>[]): number =>
  marks.reduce((days, mark) => days + dayValues[mark.day_type], 0);

export const isOvertimeAllowed = (hours: number): boolean =>
  hours >= 0 && hours <= mostOvertimeHours && Math.round(hours * 10) / 10 === hours;

/** Only the mark, out of anything that holds one. */
export const markOf = ({ day_type, overtime_hours, overtime_rate }: Mark): Mark => ({
  day_type,
  overtime_hours,
  overtime_rate,
});

/** Someone who was absent worked no overtime. */
export const withDayType = (mark: Mark, day_type: DayType): Mark =>
  day_type === 'absent' ? { ...fullDay, day_type } : { ...markOf(mark), day_type };

/** Two edits of one mark. Mine stands whole if merging them would give an absent day overtime. */
export function mergeMarks(before: Mark, theirs: Mark, mine: Mark): Mark {
  const merged = mergeEdits(before, theirs, mine);
  return merged.day_type === 'absent' && merged.overtime_hours !== 0 ? mine : merged;
}

/** Names the saved day that a mark overwrites. The id counts too, since a day that is entered anew starts at version 1. */
export interface Replacing {
  replaces_version?: number;
  replaces_id?: string;
}

type Saved = { id: string; version: number } | null | undefined;

export const replacing = (saved: Saved): Replacing => ({ replaces_version: saved?.version, replaces_id: saved?.id });

/** Whether a mark was made over this saved day, or over none where there is none. A draft of 0.1.0 has no id. */
export const wasMadeOver = ({ replaces_version, replaces_id }: Replacing, saved: Saved): boolean =>
  replaces_version === saved?.version && (replaces_id === undefined || replaces_id === saved?.id);

/** Where a day was worked. A second project takes half of it. */
export interface Sites {
  project_id: string | null;
  second_project_id: string | null;
}

export const canSplit = (day_type: DayType): boolean => day_type === 'full' || day_type === 'double';

/** The sites that a day of this type keeps, since a second needs a whole day and a first that differs from it. */
export const sitesOf = ({
  day_type,
  project_id = null,
  second_project_id = null,
}: Pick<Mark, 'day_type'> & Partial<Sites>): Sites => ({
  project_id,
  second_project_id: canSplit(day_type) && project_id && project_id !== second_project_id ? second_project_id : null,
});

/** One project's part of an entry's amount, as in the database's `entry_shares`. The first of two takes the odd kuruş. */
export function shareOf(entry: Sites & { amount: Money | null }, projectId: string): Money | null {
  const { amount, project_id, second_project_id } = entry;
  if (amount === null || second_project_id === null) return amount;
  const first = scale(amount, 1n, 2n);
  return project_id === projectId ? first : subtract(amount, first);
}

/** The live preview of what the database's `entry_amount` will store. */
export function entryAmount(wage: Money, mark: Mark): Money {
  const tenthsOfAnHour = dayValues[mark.day_type] * 80 + Math.round(mark.overtime_hours * 10) * mark.overtime_rate;
  return scale(wage, BigInt(tenthsOfAnHour), 80n);
}

/** Nothing while the wage is hidden, or the overtime as typed could not be saved. */
export const previewAmount = (wage: Money | null, mark: Mark): Money | null =>
  wage !== null && isOvertimeAllowed(mark.overtime_hours) ? entryAmount(wage, mark) : null;
