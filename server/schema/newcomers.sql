-- `timesheet` edit may add a person by name alone, and bring a leaver back. The wage is left to someone with `staff` edit.
create function add_by_name(person_name text, first_day date) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  added uuid;
begin
  if not (can_edit('timesheet') or can_edit('staff')) then perform refuse('not_permitted'); end if;
  insert into staff (company_id, name, start_date, needs_wage) values (my_company(), person_name, first_day, true)
  returning id into added;
  return added;
end $$;

create function bring_back(person uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if not can_edit('timesheet') then perform refuse('not_permitted'); end if;
  update staff
  set active = true,
      confirm_wage_from = case when not needs_wage then coalesce(
        confirm_wage_from,
        (select date + 1 from timesheet_entries where company_id = company and staff_id = person order by date desc limit 1),
        start_date) end
  where company_id = company and id = person and not active;
end $$;

create function private.ever_needed_wage(company uuid, person uuid) returns boolean language sql stable
return exists (select from history where company_id = company and row_id = person and (after ->> 'needs_wage')::boolean);

-- Whether this request is an Undo that leaves the person in need of a wage again.
create function private.undoes_first_wage(company uuid, person uuid) returns boolean language sql stable
return exists (select from history where company_id = company and row_id = person and change_id = private.undoing()
                 and (before ->> 'needs_wage')::boolean);

-- Any wage answers the question about it, and the first prices all the days that stood at zero.
create function private.take_wages() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  person record;
begin
  if private.undoing() is null then
    for person in
      select company_id, id, needs_wage from staff
      where (needs_wage or confirm_wage_from is not null)
        and company_id = any (array(select distinct company_id from new_rows)) and id in (select staff_id from new_rows)
    loop
      update staff set needs_wage = false, confirm_wage_from = null where company_id = person.company_id and id = person.id;
      if person.needs_wage then call private.price_days(person.company_id, person.id); end if;
    end loop;
  elsif tg_op = 'INSERT' then
    -- A first wage that is put back also prices the days that were entered while it was gone.
    for person in select company_id, staff_id from new_rows where private.ever_needed_wage(company_id, staff_id) loop
      call private.price_days(person.company_id, person.staff_id);
    end loop;
  end if;
  return null;
end $$;
create trigger take_wages_insert after insert on wages referencing new table as new_rows
  for each statement execute function private.take_wages();
create trigger take_wages_update after update on wages referencing new table as new_rows
  for each statement execute function private.take_wages();

-- Gives the days at zero their wage, or, while the person has none, puts every day at zero.
create procedure private.price_days(company uuid, person uuid) language plpgsql as $$
begin
  update timesheet_entries e set wage_snapshot = (select amount from wage_on(company, person, e.date))
  where company_id = company and staff_id = person
    and case when (select needs_wage from staff where company_id = company and id = person) then wage_snapshot <> 0
             else wage_snapshot = 0 and (select amount from wage_on(company, person, e.date)) <> 0 end;
end $$;

-- A day that was deleted at zero and comes back after the first wage would else stay unpaid, with nothing to say so.
create function private.price_returned_days() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  person record;
begin
  for person in select distinct company_id, staff_id from new_rows loop
    if private.ever_needed_wage(person.company_id, person.staff_id) then
      call private.price_days(person.company_id, person.staff_id);
    end if;
  end loop;
  return null;
end $$;
create trigger price_returned_days after insert on timesheet_entries referencing new table as new_rows
  for each statement when (private.undoing() is not null) execute function private.price_returned_days();

-- A first wage cannot be taken back from under a later wage, or from under days that were entered at it.
create function private.guard_first_wage() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refuse('changed_since')
  where exists (select from wages where company_id = new.company_id and staff_id = new.id)
     or exists (select from timesheet_entries e
                where company_id = new.company_id and staff_id = new.id and wage_snapshot <> 0
                  and not exists (select from history h
                                  where h.company_id = e.company_id and h.row_id = e.id and h.change_id = private.undoing()));
  return new;
end $$;
create trigger guard_first_wage before update on staff for each row when (new.needs_wage and not old.needs_wage)
  execute function private.guard_first_wage();
call private.undoable('staff', '{update}', changing => 'needs_wage', editor => 'staff');

create function private.guard_unpriced_days() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refuse('needs_wage', 'closed_through', jsonb_build_object('staff_id', s.id, 'name', s.name, 'date', first.date))
  from staff s,
       lateral (select date from timesheet_entries where company_id = s.company_id and staff_id = s.id order by date limit 1) first
  where s.company_id = new.id and s.needs_wage and first.date <= new.closed_through;
  return new;
end $$;
create trigger guard_unpriced_days before update on companies for each row
  when (new.closed_through > coalesce(old.closed_through, '-infinity')) execute function private.guard_unpriced_days();
