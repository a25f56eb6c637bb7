alter table cash_accounts add column active boolean not null default true, add column added_on date;
update cash_accounts a set added_on = (a.created_at at time zone c.time_zone)::date from companies c where c.id = a.company_id;
alter table cash_accounts alter column added_on set not null;

-- What the movements that the opening balance already includes come to.
alter table account_totals add column counted numeric(20, 2) not null default 0;

-- A cash book's lines, added up by day, kind and direction. `amount` is what they add to the balance.
create table book_totals (
  company_id uuid not null references companies on delete cascade,
  cash_account_id uuid not null,
  date date not null,
  kind text not null,
  direction text not null,
  lines int not null,
  amount numeric(20, 2) not null,
  primary key (company_id, cash_account_id, date, kind, direction)
) with (fillfactor = 90);
create index on book_totals (company_id, cash_account_id, kind, date);
insert into book_totals
select company_id, cash_account_id, date, kind, direction, count(*), sum(cash_effect) from cash_movements group by 1, 2, 3, 4, 5;

-- In the order of the book, so that a page of one project's lines reads no more than it shows.
drop index cash_movements_company_id_project_id_idx;
create index on cash_movements (company_id, project_id, date, seq) where project_id is not null;

-- One pay day. It holds no money: its payments point at it.
create table pay_runs (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default new_id(),
  up_to date not null,
  seq bigint not null default nextval('save_order'),
  primary key (company_id, id)
);
create index on pay_runs (company_id, seq);
create index on pay_runs (company_id, up_to);

alter table cash_movements
  add column already_counted boolean not null default false,
  add column advance boolean not null default false,
  add column category text check (category in ('materials', 'machines', 'fuel', 'food', 'transport', 'other')),
  add column pay_run_id uuid,
  add foreign key (company_id, pay_run_id) references pay_runs,
  add constraint "already_counted:not_for_this_kind" check (not already_counted or kind <> 'transfer'),
  add constraint "advance:not_for_this_kind" check (not advance or kind in ('staff_payment', 'contractor_payment', 'collection')),
  add constraint "category:not_for_this_kind" check (category is null or kind = 'other_expense');
create index on cash_movements (company_id, pay_run_id, seq) where pay_run_id is not null;

alter table staff add column phone text, add column iban text;

-- Taking back many new people checks each of them for payments and notes.
create index on cash_movements (company_id, staff_id) where staff_id is not null;
create index on notes (company_id, staff_id) where staff_id is not null;
