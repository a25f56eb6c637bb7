export const historyErrors = {
  cannot_undo: [409, 'This kind of change cannot be undone. Edit the row instead.'],
  already_undone: [409, 'This has already been taken back.'],
  changed_since: [409, 'This cannot be taken back: something in it has changed since.'],
  paid_since: [409, 'This pay day cannot be put back: %{name} has been paid in another since, on %{date}.'],
  currency_changed: [409, 'Its amounts are in %{currency}, which is no longer the currency. Enter them again.'],
  put_back_first: [409, 'This needs “%{name}”, which has been deleted. Put that back first.'],
} as const;
