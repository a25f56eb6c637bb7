-- The opening balance given with a person is what was owed before their first day or payment here.
call private.protect('opening_balances', $$(select can_view('staff'))$$);

create function private.note_opening_balance() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into opening_balances (company_id, staff_id, adjustment_id, given_for)
  select company_id, staff_id, id,
         greatest(date, (select (s.created_at at time zone c.time_zone)::date from staff s, companies c
                         where s.company_id = a.company_id and s.id = a.staff_id and c.id = a.company_id))
  from new_rows a
  -- The same change added the person, or put them back.
  where kind = 'opening' and (select h.action = 'create' and h.change_id = (select current_change()) from history h
                              where h.company_id = a.company_id and h.row_id between a.staff_id and a.staff_id
                              order by h.row_id desc, h.change_id desc, h.seq desc limit 1)
  on conflict do nothing;
  return null;
end $$;
create trigger note_opening_balance after insert on staff_adjustments referencing new table as new_rows
  for each statement execute function private.note_opening_balance();

-- It stays ahead of the person's days, as far as the books are open. So does one that was added later at the start date.
create function private.move_opening_balance() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  first_day constant date := greatest(new.start_date, (select closed_through + 1 from companies where id = new.company_id));
begin
  if private.undoing() is not null then return null; end if;
  update staff_adjustments set date = first_day
  where company_id = new.company_id and staff_id = new.id and kind = 'opening' and date > first_day
    and (date <= old.start_date
         or id = (select adjustment_id from opening_balances where company_id = new.company_id and staff_id = new.id));
  return null;
end $$;
create trigger move_opening_balance after update on staff for each row when (new.start_date < old.start_date)
  execute function private.move_opening_balance();
call private.undoable('staff_adjustments', '{update}', beside => 'timesheet_entries', editor => 'timesheet');

-- The opening balances that something earlier has been entered behind, and that the member has not been asked about.
-- Only what goes beyond the part that one is known to include is a question, so a deletion raises none.
create view opening_check_rows with (security_barrier) as
select a.id, o.staff_id, (select name from staff where company_id = o.company_id and id = o.staff_id) as name,
       a.amount, o.given_for, earlier.amount as earlier, earlier.earned, earlier.paid, a.seq, a.version
from opening_balances o,
     lateral (select greatest(sum(greatest(amount, 0)) - o.included_earned, 0.00) as earned,
                     greatest(sum(greatest(-amount, 0)) - o.included_paid, 0.00) as paid
              from (select amount from timesheet_entries
                    where company_id = o.company_id and staff_id = o.staff_id and date < o.given_for
                    union all
                    select effect from staff_adjustments
                    where company_id = o.company_id and staff_id = o.staff_id and date < o.given_for and id <> o.adjustment_id
                    union all
                    select cash_effect from cash_movements
                    where company_id = o.company_id and ref_id = o.staff_id and date < o.given_for) lines offset 0) sides,
     lateral (select earned, paid, earned - paid as amount) earlier,
     lateral (select id, amount, seq, version from staff_adjustments
              where earlier.amount <> 0 and company_id = o.company_id and id = o.adjustment_id
                and staff_id = o.staff_id and kind = 'opening' limit 1) a
where o.company_id = (select my_company()) and (select can_view('staff'))
  and not o.is_checked and (select my_user_id()) <> all (o.told);
grant select on opening_check_rows to timesheet_runtime;

-- Only someone who could have corrected a balance settles the question for everyone. One that was corrected is known to
-- include earlier days, so it is asked about again when more of them are entered.
create function settle_opening_checks(kept uuid[], corrected uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if not can_view('staff') or (corrected <> '{}' and not can_edit('staff')) then perform refuse('not_permitted'); end if;
  with asked as materialized (select staff_id, earned, paid from opening_check_rows where id = any (corrected))
  update opening_balances o set included_earned = included_earned + earned, included_paid = included_paid + paid
  from asked where o.company_id = company and o.staff_id = asked.staff_id;
  update opening_balances set is_checked = can_edit('staff'), told = told || my_user_id()
  where company_id = company and not is_checked and adjustment_id = any (kept);
end $$;
