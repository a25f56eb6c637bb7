export const givenErrors = {
  item_of_other_project: [400, 'This work item belongs to another project.'],
  other_contractors_work: [400, 'This job is assigned to another contractor.'],
  work_of_other_project: [400, 'This job belongs to another project.'],
  paid_work_cannot_move: [409, 'A job with payments cannot be moved to another contractor.'],
  invalid_percent: [400, 'Enter a percentage from 0 to 100.'],
  progress_past_agreed: [409, 'This is more work than was agreed. Revise the agreed amount first.'],
  agreed_below_progress: [409, 'More work than this is recorded as done by %{date}. Correct the progress first.'],
  dated_after_progress: [409, 'This job has progress from %{date}, so it cannot begin later.'],
  already_done: [
    409,
    'This job has been Done since %{date}. To change that day, make it In progress from that date, then Done again.',
  ],
  progress_moved: [409, "This job's progress has changed since it was shown."],
  agreed_moved: [409, "This job's agreed amount has changed since it was shown."],
  has_progress: [409, 'A job with progress cannot be deleted. Delete its progress first.'],
} as const;
