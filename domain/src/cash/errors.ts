export const cashErrors = {
  same_account: [400, 'Choose two different accounts.'],
  not_for_this_kind: [400, 'This kind of movement does not take this.'],
  transfer_has_two_legs: [400, 'A transfer is made between two accounts, and stays a transfer.'],
  balance_moved: [409, 'The balance has changed since you opened this. Check the fresh amount.'],
} as const;
