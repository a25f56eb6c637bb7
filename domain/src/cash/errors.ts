export const cashErrors = {
  same_account: [400, 'Choose two different accounts.'],
  not_for_this_kind: [400, 'This kind of movement does not take this.'],
  transfer_has_two_legs: [400, 'A transfer is made between two accounts, and stays a transfer.'],
  balance_moved: [409, 'The balance has changed since you opened this. Check the fresh amount.'],
  needs_answer: [409, 'One like it, or a count of its day, is in the cash book. Check there before you send it again.'],
  account_not_empty: [409, 'Only an account at zero can be closed. Transfer what it holds first.'],
  account_closed: [409, '%{name} is closed. Reopen it to change its balance.'],
  counted_after_opening: [
    400,
    'The account was added on %{added_on}, so its opening balance cannot include a later day.',
  ],
  count_before_account: [400, 'The account was added on %{added_on}, and cannot be counted for an earlier day.'],
  too_many_before_count: [409, 'Too much has been entered before this count since it was made. Count again.'],
  stands_before_count: [403, 'This stands before the count of %{date}. Ask the office to change it.'],
  cannot_hold: [400, 'Only a user without Edit on Cash can hold a cash box.'],
} as const;
