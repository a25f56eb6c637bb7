export const givenErrors = {
  item_of_other_project: [400, 'This work item belongs to another project.'],
  other_contractors_work: [400, 'This work is assigned to another contractor.'],
  work_of_other_project: [400, 'This work belongs to another project.'],
  paid_work_cannot_move: [409, 'Work with payments cannot be moved to another contractor.'],
} as const;
