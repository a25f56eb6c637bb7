call private.protect('work_items', $$(select can_view('taken', 'given'))$$, $$(select can_edit('taken'))$$);
grant select (company_id, id, project_id, description, unit, quantity, date, added_on, seq, version, created_at),
  insert (project_id, description, unit, quantity, unit_price, date),
  update (description, unit, quantity, unit_price, date, version), delete on work_items to timesheet_runtime;
call private.keep_versions('work_items');
call private.track('work_items', readers => '{taken}', editor => 'taken', named_for => '{taken,given}',
  shown => '{project_id,description,unit,date,effective_date}', decimals => '{quantity,unit_price,total,effective_amount}',
  hidden => '{added_on}');
call private.undoable('work_items', '{create}');

-- Read only through statements. Shown in no history, since the item's own row tells the change.
alter table work_item_revisions enable row level security;
call private.track('work_item_revisions', readers => '{}', editor => 'taken', shown => '{}',
  hidden => '{work_item_id,date,amount,former,revised}');

create view priced_work_items with (security_barrier) as
select * from work_items where company_id = (select my_company()) and (select can_view('taken'));

create function private.total_work_items() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then
    update project_totals t set total = t.total - d.total
    from (select company_id, project_id, sum(total) as total from old_rows group by company_id, project_id) d
    where t.company_id = d.company_id and t.project_id = d.project_id;
  end if;
  if tg_op <> 'DELETE' then
    update project_totals t set total = t.total + d.total
    from (select company_id, project_id, sum(total) as total from new_rows group by company_id, project_id) d
    where t.company_id = d.company_id and t.project_id = d.project_id;
  end if;
  return null;
end $$;
call private.after_changes('work_items', 'total_work_items');

-- The items that a project gets first are its contract, and stand at its start. Later ones stand at their own day.
create function private.date_work_item() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  today constant date := private.today_of(new.company_id);
  first_added constant date := (select added_on from work_items where company_id = new.company_id and project_id = new.project_id
                                order by seq limit 1);
begin
  new.date := coalesce((select p.start_date from taken_projects p join companies c on c.id = p.company_id
                        where p.company_id = new.company_id and p.id = new.project_id
                          and coalesce(first_added, today) >= today and p.start_date < today
                          and p.start_date > coalesce(c.closed_through, '-infinity')), today);
  return new;
end $$;
create trigger date_work_item before insert on work_items for each row when (new.date is null)
  execute function private.date_work_item();

-- What a statement says of an item beside its amount.
create function item_facts(quantity numeric, unit text, unit_price numeric) returns json language sql stable
return json_build_object('quantity', quantity::text, 'unit', unit, 'unit_price', unit_price::text);

-- The day that closed books judge an item's change by. An offer is in no one's books, and a project that is being deleted
-- has had its items checked.
create function private.item_day(company uuid, project uuid, day date) returns date language sql stable
return (select coalesce(booked.date, day) from taken_projects p, booked_on(company, project, p.status, day) booked
        where p.company_id = company and p.id = project and p.status <> 'offer');

create function private.book_work_item() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := coalesce(new.company_id, old.company_id);
  first_day constant date := least(new.date, old.date);
begin
  if new.date is distinct from old.date then
    perform private.require_not_future(company, new.date);
    if first_day < private.first_open_day(company) then
      perform private.require_open(company, private.item_day(company, coalesce(new.project_id, old.project_id), first_day));
    end if;
  end if;
  return null;
end $$;
create trigger book_work_item after insert or update or delete on work_items for each row
  execute function private.book_work_item();

-- A new quantity or price holds from its date until the next revision, which keeps its own.
create function private.revise_work_item() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := new.company_id;
  today constant date := private.today_of(company);
  revised_on constant date[] := array(select date from work_item_revisions where company_id = company and work_item_id = new.id
                                      order by date desc);
  day date;
  later work_item_revisions;
  held work_items := old;
  fresh work_items := new;
  change numeric;
begin
  select * into later from work_item_revisions
  where company_id = company and work_item_id = new.id and date > private.given_date() order by date, seq limit 1;
  if found then
    held.quantity := later.former ->> 'quantity';
    held.unit_price := later.former ->> 'unit_price';
  end if;
  fresh.quantity := private.dated_value('quantity', new.quantity, old.quantity, held.quantity);
  fresh.unit_price := private.dated_value('unit_price', new.unit_price, old.unit_price, held.unit_price);
  if (fresh.quantity, fresh.unit_price) = (held.quantity, held.unit_price) then return new; end if;

  day := private.effective_date(company, new.date, revised_on[1]);
  perform private.require_open_change(company, private.item_day(company, new.project_id, day), 'unit_price');
  change := round(fresh.quantity * fresh.unit_price, 2) - round(held.quantity * held.unit_price, 2);
  -- On its own date, or on the day that it was entered while that date is open, an item is only corrected.
  if day >= any (revised_on)
     or (day > new.date or private.given_date() is null)
        and (day < today or new.added_on < today or new.date < private.first_open_day(company)) then
    insert into work_item_revisions (company_id, work_item_id, date, amount, former, revised)
    values (company, new.id, day, change, item_facts(held.quantity, old.unit, held.unit_price),
            item_facts(fresh.quantity, new.unit, fresh.unit_price));
  end if;

  new.effective_date := day;
  new.effective_amount := null;
  if later.id is not null then
    update work_item_revisions set amount = amount - change, former = item_facts(fresh.quantity, new.unit, fresh.unit_price)
    where company_id = company and id = later.id;
    new.effective_amount := round(fresh.quantity * fresh.unit_price, 2);
    new.quantity := old.quantity;
    new.unit_price := old.unit_price;
  end if;
  return new;
end $$;
create trigger revise_work_item before update of quantity, unit_price on work_items for each row
  execute function private.revise_work_item();

create function private.guard_project_items() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.require_open(old.company_id, private.item_day(old.company_id, old.id, min(date)))
  from work_items where company_id = old.company_id and project_id = old.id;
  return old;
end $$;
create trigger guard_project_items before delete on taken_projects for each row when (old.status <> 'offer')
  execute function private.guard_project_items();

create view work_item_rows with (security_invoker) as
select w.id, w.project_id, w.description, w.unit, w.quantity,
       (select p.unit_price from priced_work_items p where p.id = w.id),
       (select p.total from priced_work_items p where p.id = w.id),
       w.date,
       case when (select can_view('given'))
            then array(select (select c.name from contractors c where c.id = a.contractor_id) from assignments a
                       where a.work_item_id = w.id group by a.contractor_id order by min(a.seq)) end as contractor_names,
       w.seq, w.version
from work_items w;
grant select on priced_work_items, work_item_rows to timesheet_runtime;
