call private.protect('wages', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select, insert (staff_id, from_date, amount), update (from_date, amount, version), delete
  on wages to timesheet_runtime;
call private.keep_versions('wages');
call private.track('wages', readers => '{staff}', editor => 'staff', shown => '{staff_id,from_date}', decimals => '{amount}');

-- A wage holds until the next change, and the first one, which needs no date, covers all days before that.
-- Returns a table so that the planner inlines it, which it does unless an argument is a subquery.
create function wage_on(company uuid, person uuid, day date) returns table (amount numeric) language sql stable
begin atomic
  select coalesce(
    (select w.amount from wages w where w.company_id = company and w.staff_id = person and w.from_date <= day
     order by w.from_date desc nulls last limit 1),
    (select w.amount from wages w where w.company_id = company and w.staff_id = person order by w.from_date nulls first limit 1),
    -- Someone who needs a wage stands at zero, for those who may see their money.
    (select 0.00 from staff_totals t where t.company_id = company and t.staff_id = person));
end;

create function private.keep_one_wage() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from staff where company_id = old.company_id and id = old.staff_id)
     and not exists (select from wages where company_id = old.company_id and staff_id = old.staff_id)
     and not private.undoes_first_wage(old.company_id, old.staff_id) then
    perform refuse('only_wage');
  end if;
  return null;
end $$;
create trigger keep_one_wage after delete on wages for each row execute function private.keep_one_wage();

-- Each wage with the days that it covers. The first is shown from the start date, or as its last day if that is earlier.
create view wage_rows with (security_invoker) as
select w.id, w.staff_id, w.amount, period.from_date, others.to_date, others.is_first,
       latest.date is not null as has_entries, latest.date as last_entry,
       period.from_date as date, w.seq, w.version
from wages w
join staff s on s.company_id = w.company_id and s.id = w.staff_id
cross join lateral (
  select w.from_date is null or bool_and(other.from_date is not null and other.from_date >= w.from_date) as is_first,
         min(other.from_date) filter (where other.from_date > coalesce(w.from_date, '-infinity')) - 1 as to_date
  from wages other where other.company_id = w.company_id and other.staff_id = w.staff_id) others
-- Worked out apart, since row security would not let an expression reach the index.
cross join lateral (select case when is_first then least(s.start_date, others.to_date) else w.from_date end as from_date,
                           coalesce(others.to_date, 'infinity') as last_day offset 0) period
left join lateral (select e.date from timesheet_entries e
                   where e.company_id = w.company_id and e.staff_id between w.staff_id and w.staff_id and e.date <= period.last_day
                   order by e.staff_id desc, e.date desc limit 1) latest on latest.date >= period.from_date;
grant select on wage_rows to timesheet_runtime;

-- A person's form shows their wage, so a change of wages must make an open form stale.
-- A person who was written by this same request has a new version already.
create function private.bump_wage_earner() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed wages[];
begin
  if tg_op = 'DELETE' then changed := array(select o::wages from old_rows o);
  else changed := array(select n::wages from new_rows n); end if;
  -- No join, which statistics from a smaller firm would have read every person for each wage.
  update staff set version = version
  where company_id = any (array(select distinct company_id from unnest(changed)))
    and id = any (array(select staff_id from unnest(changed))) and xmin <> pg_current_xact_id()::xid;
  return null;
end $$;
call private.after_changes('wages', 'bump_wage_earner');

call private.undoable('wages', '{create,update}');
call private.undoable('staff', '{update}', beside => 'wages');

-- The only way that a snapshot changes. Each person has a period of their own.
create function reprice(people uuid[], first_days date[], last_days date[], preview boolean)
returns table (changed int, old_total numeric, new_total numeric)
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if not can_edit('staff') then perform refuse('not_permitted'); end if;
  if exists (select unnest(people) except select id from staff where company_id = company) then perform refuse('not_found'); end if;
  return query
    with days as (
      select e.id, e.amount, wage.amount as wage, wage.amount <> e.wage_snapshot as differs,
             entry_amount(wage.amount, e.day_type, e.overtime_hours, e.overtime_rate) as new_amount
      from unnest(people, first_days, last_days) wanted (person, first_day, last_day),
           lateral (select * from timesheet_entries
                    where company_id = company and staff_id = person and date between first_day and last_day offset 0) e,
           lateral (select amount from wage_on(company, person, e.date) offset 0) wage
    ), repriced as (
      update timesheet_entries e set wage_snapshot = days.wage
      from days where e.company_id = company and e.id = days.id and days.differs and not preview
    )
    select count(*) filter (where differs)::int, coalesce(sum(amount), 0.00), coalesce(sum(new_amount), 0.00) from days;
end $$;
