-- A first wage has no date. Those of the first release keep theirs until a change is dated on or before it.
alter table wages alter column from_date drop not null, drop constraint wages_company_id_staff_id_from_date_amount_key;
create unique index wages_by_date on wages (company_id, staff_id, from_date nulls first) include (amount) nulls not distinct;

-- The opening balance that was given with a person. It has no key to the adjustment, and so outlasts a delete and Put back.
-- `given_for` is its first date. `told` are the users who were asked about it but may not correct it.
create table opening_balances (
  company_id uuid not null,
  staff_id uuid not null,
  adjustment_id uuid not null,
  given_for date not null,
  -- What had been entered earlier when a user last said that the balance includes it. More of that is asked about again.
  included numeric not null default 0,
  is_checked boolean not null default false,
  told uuid[] not null default '{}',
  primary key (company_id, staff_id),
  foreign key (company_id, staff_id) references staff on delete cascade
);
create index on opening_balances (company_id, staff_id) where not is_checked;

-- Nobody is asked about what was entered before there was a question.
insert into opening_balances (company_id, staff_id, adjustment_id, given_for, is_checked)
select s.company_id, s.id, opening.row_id, first_date,
       exists (select from timesheet_entries where company_id = s.company_id and staff_id = s.id and date < first_date)
       or exists (select from staff_adjustments where company_id = s.company_id and staff_id = s.id and date < first_date)
       or exists (select from cash_movements where company_id = s.company_id and ref_id = s.id and date < first_date)
from staff s
join history hired on hired.company_id = s.company_id and hired.row_id = s.id and hired.action = 'create'
join history opening on opening.company_id = s.company_id and opening.change_id = hired.change_id
                    and opening.entity = 'staff_adjustments' and opening.action = 'create',
     cast(opening.after ->> 'date' as date) first_date;
