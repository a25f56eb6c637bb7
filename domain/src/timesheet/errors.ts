export const timesheetErrors = {
  overtime_range: [400, 'Overtime runs from 0 to 16 hours, with at most one decimal.'],
  overtime_on_absent_day: [400, 'An absent day cannot have overtime.'],
  cannot_split_day: [400, 'Only a full or double day on a project can have a second one, and the two must differ.'],
  duplicate_day: [400, 'This person and date appear twice in one save.'],
  range_too_long: [400, 'The dates may span at most 366 days.'],
  no_working_day: [400, 'Choose at least one working day.'],
  before_start_date: [400, 'This is before the start date, %{start_date}.'],
  entry_deleted: [409, 'Nothing was saved: the entry of %{name} for %{date} was deleted meanwhile.'],
} as const;
