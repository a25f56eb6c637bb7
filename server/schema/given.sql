call private.protect('contractors', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (name, trade, phone), update (name, trade, phone, version), delete on contractors to timesheet_runtime;
call private.keep_versions('contractors');
call private.track('contractors', readers => '{given}', editor => 'given', named_for => '{given,cash}',
  shown => '{name,trade,phone}');

call private.protect('assignments', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select,
  insert (contractor_id, taken_project_id, work_item_id, description, agreed_amount, quantity, unit, unit_price,
          retention_percent, date, status),
  update (contractor_id, taken_project_id, work_item_id, description, agreed_amount, quantity, unit, unit_price,
          retention_percent, date, status, version),
  delete on assignments to timesheet_runtime;
call private.keep_versions('assignments');
call private.track('assignments', readers => '{given}', editor => 'given',
  shown => '{contractor_id,taken_project_id,work_item_id,description,unit,retention_percent,date,status,effective_date}',
  decimals => '{agreed_amount,quantity,unit_price,effective_amount}', hidden => '{done_on,was_done}');

-- A work item implies its project, and stays behind when the assignment moves to another.
create function private.place_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item_project constant uuid := (select project_id from work_items where company_id = new.company_id and id = new.work_item_id);
begin
  if item_project is null or item_project = new.taken_project_id then
    return new;
  elsif new.work_item_id = old.work_item_id then
    new.work_item_id := null;
  elsif new.taken_project_id is null or new.taken_project_id = old.taken_project_id then
    new.taken_project_id := item_project;
  else
    perform refuse('item_of_other_project', 'work_item_id', jsonb_build_object('work_item_id', new.work_item_id));
  end if;
  return new;
end $$;
create trigger place_assignment before insert or update on assignments for each row
  execute function private.place_assignment();

-- Fills in what a job may leave unsaid. The client's unit price is never among it.
create function private.price_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.work_item_id is distinct from old.work_item_id and new.work_item_id is not null and private.undoing() is null then
    select coalesce(new.quantity, max(quantity)), coalesce(new.unit, max(unit)) into new.quantity, new.unit
    from work_items where company_id = new.company_id and id = new.work_item_id;
  end if;
  -- Only an unknown work item leaves it empty, and its foreign key names that.
  new.agreed_amount := coalesce(new.agreed_amount, round(new.quantity * new.unit_price, 2), 0);
  return new;
end $$;
create trigger price_assignment before insert or update on assignments for each row
  execute function private.price_assignment();

create function private.book_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := coalesce(new.company_id, old.company_id);
begin
  if (new.date, new.contractor_id, new.taken_project_id) is distinct from (old.date, old.contractor_id, old.taken_project_id) then
    perform private.require_not_future(company, new.date), private.require_open(company, least(new.date, old.date));
  end if;
  return null;
end $$;
create trigger book_assignment after update or delete on assignments for each row
  execute function private.book_assignment();
-- New jobs come by the thousand, and need only their dates checked.
create trigger book_assignments after insert on assignments referencing new table as new_rows
  for each statement execute function private.guard_dates();
