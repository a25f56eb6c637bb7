export const takenErrors = {
  no_work_items: [400, 'Add a work item before making an offer letter.'],
  letter_too_long: [400, 'An offer letter holds at most 5,000 work items and 2 MB of text. Split the project.'],
} as const;
