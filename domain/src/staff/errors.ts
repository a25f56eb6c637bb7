export const staffErrors = {
  start_after_entries: [400, 'There is an entry on %{date}, so the start date cannot be later.'],
  only_wage: [409, 'A person needs at least one wage. Correct this one instead.'],
  needs_wage: [409, '%{name} needs a wage first: their days from %{date} stand at zero.'],
  only_name: [400, 'A person who needs a wage is added with a name and a start date alone.'],
  duplicate_person: [400, 'This person appears twice in one save.'],
  total_moved: [409, 'Days or wages have changed since the preview. Check the fresh totals.'],
  wage_moved: [409, 'This wage has changed since it was shown. Check the fresh one.'],
  question_moved: [409, 'Someone else has answered this, or entered more, since it was shown. Check it again.'],
  invalid_iban: [400, 'This is not a valid IBAN. Check each digit, and start with the country, such as TR.'],
} as const;
