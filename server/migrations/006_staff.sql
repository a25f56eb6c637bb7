-- Holds no money, so that `timesheet` alone may read it.
create table staff (
  company_id uuid not null references companies,
  id uuid not null default new_id(),
  name text not null,
  start_date date not null,
  active boolean not null default true,
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id)
);
create index on staff (company_id, seq);
call private.protect('staff', $$(select can_view('staff', 'timesheet')) or id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select, insert (name, start_date, active), update (name, start_date, active, version), delete
  on staff to timesheet_runtime;
call private.keep_versions('staff');
call private.after_changes('staff', 'record_history');

alter table members add foreign key (company_id, staff_id) references staff on delete set null (staff_id);

create table wages (
  company_id uuid not null,
  id uuid not null default new_id(),
  staff_id uuid not null,
  from_date date not null,
  amount numeric(12, 2) not null check (amount >= 0),
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  unique (company_id, staff_id, from_date) include (amount),
  foreign key (company_id, staff_id) references staff on delete cascade
);
call private.protect('wages', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select, insert (staff_id, from_date, amount), update (from_date, amount, version), delete
  on wages to timesheet_runtime;
call private.keep_versions('wages');
call private.after_changes('wages', 'record_history');

-- A wage holds until the next change, and the first one also covers earlier dates.
-- Returns a table so that the planner inlines it, which it does unless an argument is a subquery.
create function wage_on(company uuid, person uuid, day date) returns table (amount numeric) language sql stable
begin atomic
  select coalesce(
    (select w.amount from wages w where w.company_id = company and w.staff_id = person and w.from_date <= day
     order by w.from_date desc limit 1),
    (select w.amount from wages w where w.company_id = company and w.staff_id = person order by w.from_date limit 1));
end;

create function private.keep_one_wage() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from staff where company_id = old.company_id and id = old.staff_id)
     and not exists (select from wages where company_id = old.company_id and staff_id = old.staff_id) then
    perform refuse('only_wage');
  end if;
  return null;
end $$;
create trigger keep_one_wage after delete on wages for each row execute function private.keep_one_wage();

-- Kept by triggers, so a balance costs the same after ten years, and is right when some of its rows are hidden.
create table staff_totals (
  company_id uuid not null,
  staff_id uuid not null,
  earned numeric(20, 2) not null default 0,
  adjusted numeric(20, 2) not null default 0,
  paid numeric(20, 2) not null default 0,
  balance numeric(20, 2) generated always as (earned + adjusted - paid) stored,
  full_days int not null default 0,
  half_days int not null default 0,
  double_days int not null default 0,
  absent_days int not null default 0,
  overtime_hours numeric(12, 1) not null default 0,
  primary key (company_id, staff_id),
  foreign key (company_id, staff_id) references staff on delete cascade
) with (fillfactor = 40);
call private.protect('staff_totals', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$);
grant select on staff_totals to timesheet_runtime;
create trigger open_totals after insert on staff for each row
  execute function private.open_totals('staff_totals', 'staff_id');

create table staff_adjustments (
  company_id uuid not null,
  id uuid not null default new_id(),
  staff_id uuid not null,
  date date not null,
  kind text not null check (kind in ('opening', 'bonus', 'deduction')),
  amount numeric(12, 2) not null,
  effect numeric(12, 2) generated always as (case kind when 'deduction' then -amount else amount end) stored,
  description text not null default '',
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff,
  constraint "amount:must_be_positive" check (amount > 0 or kind = 'opening')
);
create index on staff_adjustments (company_id, staff_id, date, seq);
create index on staff_adjustments (company_id, date, seq);
call private.protect('staff_adjustments', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select, insert (staff_id, date, kind, amount, description),
  update (staff_id, date, kind, amount, description, version), delete on staff_adjustments to timesheet_runtime;
call private.keep_versions('staff_adjustments');
call private.after_changes('staff_adjustments', 'guard_dates');
call private.after_changes('staff_adjustments', 'record_history');

create function private.total_adjustments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update staff_totals set adjusted = adjusted - old.effect where company_id = old.company_id and staff_id = old.staff_id;
  update staff_totals set adjusted = adjusted + new.effect where company_id = new.company_id and staff_id = new.staff_id;
  return null;
end $$;
create trigger total_adjustments after insert or update or delete on staff_adjustments for each row
  execute function private.total_adjustments();

create view staff_rows with (security_invoker) as
select s.id, s.name, s.start_date, s.active, wage.amount as daily_wage, t.balance, s.seq, s.version
from staff s
left join staff_totals t on t.company_id = s.company_id and t.staff_id = s.id
cross join (select (select today()) as day) today
cross join wage_on(s.company_id, s.id, today.day) wage;

create view member_rows with (security_invoker) as
select m.id, m.user_id, l.email, m.name, m.role, m.staff_id, s.name as staff_name,
       levels_of(m.role, m.permissions) as permissions, m.status, l.code_expires_at, m.seq, m.version
from members m
join member_logins l on l.id = m.id
left join staff s on s.company_id = m.company_id and s.id = m.staff_id;
grant select on staff_rows, member_rows to timesheet_runtime;
