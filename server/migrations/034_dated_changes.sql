-- The day of the opening balance of an account that was added while the books were closed. Any other has always had it.
alter table cash_accounts add column opens_on date;
