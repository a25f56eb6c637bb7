-- The day of the opening balance of an account that was added while the books were closed. Any other has always had it.
alter table cash_accounts add column opens_on date;

-- For history: the date of the row's last change of money, and its amount where a later change keeps the row itself as it was.
alter table assignments add column effective_date date, add column effective_amount numeric(12, 2);
alter table work_items add column effective_date date, add column effective_amount numeric(12, 2);
alter table taken_projects add column effective_date date;

create index on assignments (company_id, date, seq);

-- The days on which a job stood as Done before it was taken up again.
alter table assignments add column was_done datemultirange not null default '{}';

-- The quantity and unit price on either side of a revision. Older ones have none.
alter table assignment_revisions add column former json, add column revised json;

-- An entry keeps its quantity. One that was given only a value has the share of the job's quantity that it showed.
alter table progress_entries
  add column quantity numeric(12, 3) check (quantity >= 0),
  add column is_quantity_implied boolean not null default false;
update progress_entries p
set quantity = case when a.quantity > 0 then round(p.amount * a.quantity / a.agreed_amount, 3) end, is_quantity_implied = true
from assignments a where a.company_id = p.company_id and a.id = p.assignment_id;

-- The days on which a project became receivable, or ceased to be. One with none has always been as it is now.
create table project_changes (
  company_id uuid not null,
  id uuid not null default new_id(),
  project_id uuid not null,
  date date not null,
  receivable boolean not null,
  seq bigint not null default nextval('save_order'),
  primary key (company_id, id),
  foreign key (company_id, project_id) references taken_projects on delete cascade
);
create index on project_changes (company_id, project_id, date, seq);
