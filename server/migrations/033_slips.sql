alter table pay_runs
  -- No payment of it comes after these, in a statement's order.
  add column paid_date date,
  add column paid_seq bigint,
  add column only_advances boolean,
  -- When it was made or put back, in `save_order`. Null while it is undone.
  add column standing_since bigint,
  add column undone_on date;
create index on pay_runs (company_id, paid_date, paid_seq) where paid_date is not null;

-- The key looked the same run up for each payment. `write_slips` does so once, and a run goes only with its company.
alter table cash_movements drop constraint cash_movements_company_id_pay_run_id_fkey;

-- A slip's figures as they were when it was paid. It has no key to its person or payment, which it outlasts.
create table private.slips (
  company_id uuid not null,
  pay_run_id uuid not null,
  staff_id uuid not null,
  name text not null,
  iban text,
  payment_id uuid not null,
  date date not null,
  seq bigint not null,
  amount numeric not null,
  -- The run of the slip that it starts from.
  starts_from uuid,
  from_date date not null,
  up_to date not null,
  -- The last payment that it counts: its own, unless the slip that it starts from counted a later one.
  paid_date date not null,
  paid_seq bigint not null,
  left_owed numeric not null,
  balance numeric,
  -- When it was written, in `save_order`.
  written bigint not null,
  -- Its run is not undone, and held more than advances. Kept here, so that the next slip finds its start by index.
  stands boolean not null,
  primary key (company_id, pay_run_id, staff_id)
);
create index on private.slips (company_id, staff_id, stands, up_to, seq);

-- Each change to a day, adjustment or payment that a slip may count: what it was with sign -1, and what it became with 1.
create table private.paid_changes (
  company_id uuid not null,
  staff_id uuid not null,
  id uuid not null,
  source text not null,
  date date not null,
  seq bigint not null,
  kind text not null,
  description text not null,
  amount numeric not null,
  facts text,
  sign int not null,
  written bigint not null,
  user_id uuid
);
create index on private.paid_changes (company_id, staff_id, written);

create index history_undoing on history (company_id, undoes) where undoes is not null;

update pay_runs r set paid_date = last.date, paid_seq = last.seq, only_advances = last.only_advances, standing_since = r.seq
from (select distinct on (company_id, pay_run_id) company_id, pay_run_id, date, seq,
             bool_and(advance) over (partition by company_id, pay_run_id) as only_advances
      from cash_movements where pay_run_id is not null and kind = 'staff_payment' and direction = 'out'
      order by company_id, pay_run_id, date desc, seq desc) last
where r.company_id = last.company_id and r.id = last.pay_run_id;

-- The slips of 0.2.0 as they read today. They start after the company's last cut-off, and from no slip.
with paid as (
  select distinct on (m.company_id, m.pay_run_id, m.staff_id) m.*, r.up_to, r.only_advances
  from cash_movements m join pay_runs r on r.company_id = m.company_id and r.id = m.pay_run_id
  where m.kind = 'staff_payment' and m.direction = 'out'
  order by m.company_id, m.pay_run_id, m.staff_id, m.date desc, m.seq desc
), earnings as (
  select company_id, id, sum(amount) over (partition by company_id, staff_id order by date) as so_far
  from (select company_id, staff_id, date, amount, null::uuid as id from timesheet_entries
        union all select company_id, staff_id, date, effect, null from staff_adjustments
        union all select company_id, staff_id, up_to, 0, id from paid) lines
), payouts as (
  select company_id, id, sum(cash_effect) over (partition by company_id, staff_id order by date, seq) as so_far
  from cash_movements where kind = 'staff_payment'
)
insert into private.slips (company_id, pay_run_id, staff_id, name, iban, payment_id, date, seq, amount, from_date, up_to,
                           paid_date, paid_seq, left_owed, written, stands)
select p.company_id, p.pay_run_id, p.staff_id, s.name, s.iban, p.id, p.date, p.seq, p.amount,
       coalesce((select max(up_to) + 1 from pay_runs r where r.company_id = p.company_id and r.up_to < p.up_to and not r.only_advances),
                date_trunc('month', p.up_to::timestamp)::date),
       p.up_to, p.date, p.seq, earnings.so_far + payouts.so_far, (select nextval('save_order')), not p.only_advances
from paid p
join staff s on s.company_id = p.company_id and s.id = p.staff_id
join earnings on earnings.company_id = p.company_id and earnings.id = p.id
join payouts on payouts.company_id = p.company_id and payouts.id = p.id;
