export const takenErrors = {
  no_work_items: [400, 'Add a work item before making an offer letter.'],
} as const;
