alter table assignments
  add column quantity numeric(12, 3) check (quantity >= 0),
  add column unit text,
  add column unit_price numeric(12, 2) check (unit_price >= 0),
  add column retention_percent numeric(5, 2) not null default 0 check (retention_percent between 0 and 100),
  -- The day that it was marked Done. Null for a job that is not, or that was Done from its own date.
  add column done_on date;
update assignments a set quantity = w.quantity, unit = w.unit
from work_items w where w.company_id = a.company_id and w.id = a.work_item_id;

create table progress_entries (
  company_id uuid not null,
  id uuid not null default new_id(),
  assignment_id uuid not null,
  date date not null,
  amount numeric(12, 2) not null check (amount > 0),
  description text not null default '',
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  foreign key (company_id, assignment_id) references assignments
);
create index on progress_entries (company_id, assignment_id, date, seq);
create index on progress_entries (company_id, date, seq);

-- The schema folder fills this table, and the new columns of the other totals whenever it is applied.
create table job_totals (
  company_id uuid not null,
  assignment_id uuid not null,
  paid numeric(20, 2) not null,
  left_to_pay numeric(20, 2) not null,
  progress numeric(20, 2) not null,
  done numeric(20, 2) not null,
  retention numeric(20, 2) not null,
  primary key (company_id, assignment_id),
  foreign key (company_id, assignment_id) references assignments on delete cascade
);

alter table given_totals
  add column left_to_pay numeric(20, 2) not null default 0,
  add column paid_ahead numeric(20, 2) not null default 0,
  add column progress numeric(20, 2) not null default 0,
  add column done numeric(20, 2) not null default 0,
  add column retention numeric(20, 2) not null default 0;
create index on given_totals (company_id, seq) where left_to_pay > 0;

alter table contractor_totals
  add column progress numeric(20, 2) not null default 0,
  add column done numeric(20, 2) not null default 0,
  add column retention numeric(20, 2) not null default 0;

create table given_item_totals (
  company_id uuid not null,
  work_item_id uuid not null,
  agreed numeric(20, 2) not null,
  primary key (company_id, work_item_id),
  foreign key (company_id, work_item_id) references work_items on delete cascade
);
insert into given_item_totals
select company_id, work_item_id, sum(agreed_amount) from assignments where work_item_id is not null group by 1, 2;
