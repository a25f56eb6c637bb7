-- The table holds no money, so that `timesheet` alone may read it.
call private.protect('staff', $$(select can_view('staff', 'timesheet')) or id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select (company_id, id, name, start_date, active, needs_wage, confirm_wage_from, seq, version, created_at),
  insert (name, start_date, active, phone, iban), update (name, start_date, active, phone, iban, confirm_wage_from, version),
  delete on staff to timesheet_runtime;
call private.keep_versions('staff');
call private.track('staff', readers => '{staff}', editor => 'staff', named_for => '{staff,timesheet,cash}',
  shown => '{name,start_date,active,phone,iban,needs_wage,confirm_wage_from}', masked => '{"phone": "staff", "iban": "staff"}');

-- Kept by triggers, so a balance costs the same after ten years, and is right when some of its rows are hidden.
call private.protect('staff_totals', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$);
grant select on staff_totals to timesheet_runtime;
call private.keep_totals('staff', 'staff_totals', 'staff_id');

call private.protect('staff_adjustments', $$(select can_view('staff')) or staff_id = (select my_staff_id())$$,
                     $$(select can_edit('staff'))$$);
grant select, insert (staff_id, date, kind, amount, description),
  update (staff_id, date, kind, amount, description, version), delete on staff_adjustments to timesheet_runtime;
call private.keep_versions('staff_adjustments');
call private.after_changes('staff_adjustments', 'guard_dates');
call private.track('staff_adjustments', readers => '{staff}', editor => 'staff',
  shown => '{staff_id,date,kind,description}', decimals => '{amount}', hidden => '{effect}');

-- Adding people is undone with the wages and opening balances that came with them.
call private.undoable('staff', '{create}');
call private.undoable('staff_adjustments', '{create}', beside => 'staff');

create function private.add_to_adjusted(adjustments staff_adjustments[], sign int) returns void language plpgsql as $$
begin
  update staff_totals t set adjusted = t.adjusted + sign * d.effect
  from (select company_id, staff_id, sum(effect) as effect from unnest(adjustments) group by company_id, staff_id) d
  where t.company_id = d.company_id and t.staff_id = d.staff_id;
end $$;

create function private.total_adjustments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then perform private.add_to_adjusted(array(select o::staff_adjustments from old_rows o), -1); end if;
  if tg_op <> 'DELETE' then perform private.add_to_adjusted(array(select n::staff_adjustments from new_rows n), 1); end if;
  return null;
end $$;
call private.after_changes('staff_adjustments', 'total_adjustments');

create view staff_contacts with (security_barrier) as
select id, phone, iban from staff
where company_id = (select my_company()) and ((select can_view('staff')) or id = (select my_staff_id()));

-- A barrier view takes no ORDER BY from outside. With its own, the first rows leave while the rest are worked out.
create view staff_rows with (security_barrier) as
select s.id, s.name, s.start_date, s.active, s.needs_wage, s.confirm_wage_from,
       case when is_open then (select amount from wage_on(s.company_id, s.id, mine.day)) end as daily_wage,
       case when is_open then t.earned end as earned, case when is_open then t.balance end as balance,
       case when is_open then s.phone end as phone, case when is_open then s.iban end as iban, s.seq, s.version
from staff s,
     lateral (select * from staff_totals where company_id = s.company_id and staff_id = s.id offset 0) t,
     lateral (select (select can_view('staff')) or s.id = (select my_staff_id()) as is_open, (select today()) as day
              offset 0) mine -- As a subquery in its argument, the day would keep `wage_on` from being inlined.
where s.company_id = (select my_company()) and ((select can_view('staff', 'timesheet')) or s.id = (select my_staff_id()))
order by s.seq;
grant select on staff_contacts, staff_rows to timesheet_runtime;
