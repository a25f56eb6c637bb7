alter table members
  add column cash_account_id uuid,
  add foreign key (company_id, cash_account_id) references cash_accounts on delete set null (cash_account_id),
  add constraint "cash_account_id:cannot_hold"
    check (cash_account_id is null or role = 'subuser' and permissions ->> 'cash' is distinct from 'edit');

-- `first_change` is the save that added a movement. `early_seq` takes the place of `seq` in the cash book, for one that
-- was saved after a count of its day and stands before it.
alter table cash_movements
  add column created_by uuid,
  add column first_change bigint,
  add column before_count boolean not null default false,
  add column early_seq bigint,
  drop constraint "already_counted:not_for_this_kind";
create index on cash_movements (company_id, cash_account_id, date, early_seq) where early_seq is not null;

create temporary table first_saves as
select distinct on (company_id, row_id) company_id, row_id, user_id, change_id from history
where entity = 'cash_movements' and action = 'create' order by company_id, row_id, change_id;
create index on first_saves (company_id, row_id);
update cash_movements m set (created_by, first_change) =
  (select user_id, change_id from first_saves f where f.company_id = m.company_id and f.row_id = m.id);
-- A deleted movement comes back with its author, and not as the work of whoever puts it back.
update history h set before = (before::jsonb || jsonb_build_object('created_by', f.user_id, 'first_change', f.change_id))::json
from first_saves f
where h.entity = 'cash_movements' and h.action = 'delete' and f.company_id = h.company_id and f.row_id = h.row_id;
drop table first_saves;

-- What an account really held. `place` is its order among that day's movements: its `seq`, or one beyond them all.
create table cash_counts (
  company_id uuid not null,
  id uuid not null default new_id(),
  cash_account_id uuid not null,
  date date not null,
  balance numeric(12, 2) not null,
  first_difference numeric(20, 2) not null,
  place bigint not null,
  created_by uuid,
  seq bigint not null,
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  unique (company_id, cash_account_id, date),
  foreign key (company_id, cash_account_id) references cash_accounts
);

-- Today's difference of each count. It is apart from the count, so that it can move without changing the count's history.
create table count_totals (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  cash_account_id uuid not null,
  date date not null,
  place bigint not null,
  count_seq bigint not null,
  difference numeric(20, 2) not null,
  primary key (company_id, cash_account_id, date, place),
  unique (company_id, id)
);

-- What has changed behind a count, each with what it added to the difference. With no key to the count, it outlasts a
-- delete and Put back. `count_seq` tells a count from the one that it replaced.
create table count_changes (
  company_id uuid not null references companies on delete cascade,
  cash_account_id uuid not null,
  count_seq bigint not null,
  seq bigint not null default nextval('save_order'),
  at timestamptz not null default clock(),
  user_id uuid,
  action text not null,
  kind text not null,
  row_id uuid not null,
  date date,
  amount numeric(20, 2) not null,
  primary key (company_id, count_seq, seq)
);

-- What an opening balance includes is kept for each side, so that taking a day away never reads as a payment.
alter table opening_balances rename column included to included_earned;
alter table opening_balances add column included_paid numeric not null default 0;
update opening_balances set included_earned = greatest(included_earned, 0), included_paid = greatest(-included_earned, 0);

-- It is given for the day that its person was added. Nobody is asked about what was entered before that was so.
update opening_balances o
set given_for = greatest(o.given_for, added.day),
    (included_earned, included_paid) = (
      select o.included_earned + coalesce(sum(greatest(amount, 0)), 0), o.included_paid + coalesce(sum(greatest(-amount, 0)), 0)
      from (select date, amount from timesheet_entries where company_id = o.company_id and staff_id = o.staff_id
            union all select date, effect from staff_adjustments
            where company_id = o.company_id and staff_id = o.staff_id and id <> o.adjustment_id
            union all select date, cash_effect from cash_movements where company_id = o.company_id and ref_id = o.staff_id) lines
      where date >= o.given_for and date < added.day)
from (select s.company_id, s.id, (s.created_at at time zone c.time_zone)::date as day
      from staff s join companies c on c.id = s.company_id) added
where added.company_id = o.company_id and added.id = o.staff_id;
