-- Each wage with the days that it covers. The first one starts with the person, whatever its own date.
create view wage_rows with (security_invoker) as
select w.id, w.staff_id, w.amount, period.from_date, period.to_date,
       exists (select from timesheet_entries e
               where e.company_id = w.company_id and e.staff_id = w.staff_id
                 and e.date between period.from_date and coalesce(period.to_date, 'infinity')) as has_entries,
       w.from_date as date, w.seq, w.version
from wages w
join staff s on s.company_id = w.company_id and s.id = w.staff_id
cross join lateral (
  select case when min(other.from_date) = w.from_date
               and s.start_date < coalesce(min(other.from_date) filter (where other.from_date > w.from_date), 'infinity')
              then s.start_date else w.from_date end as from_date,
         min(other.from_date) filter (where other.from_date > w.from_date) - 1 as to_date
  from wages other where other.company_id = w.company_id and other.staff_id = w.staff_id) period;
grant select on wage_rows to timesheet_runtime;

-- A person's form shows their wage, so a change of wages must make an open form stale.
-- A person who was written by this same request has a new version already.
create function private.bump_wage_earner() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update staff set version = version
  where company_id = coalesce(new.company_id, old.company_id) and id = coalesce(new.staff_id, old.staff_id)
    and xmin <> pg_current_xact_id()::xid;
  return null;
end $$;
create trigger bump_wage_earner after insert or update or delete on wages for each row
  execute function private.bump_wage_earner();
