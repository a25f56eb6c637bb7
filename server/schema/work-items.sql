call private.protect('work_items', $$(select can_view('taken', 'given'))$$, $$(select can_edit('taken'))$$);
grant select (company_id, id, project_id, description, unit, quantity, date, added_on, seq, version, created_at),
  insert (project_id, description, unit, quantity, unit_price, date),
  update (description, unit, quantity, unit_price, date, version), delete on work_items to timesheet_runtime;
call private.keep_versions('work_items');
call private.track('work_items', readers => '{taken}', editor => 'taken', named_for => '{taken,given}',
  shown => '{project_id,description,unit,date}', decimals => '{quantity,unit_price,total}', hidden => '{added_on}');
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

create function private.book_work_item() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := coalesce(new.company_id, old.company_id);
  -- An offer is in no one's books. A project that is being deleted has had its items checked.
  is_booked constant boolean := exists (select from taken_projects where company_id = company
                                        and id = coalesce(new.project_id, old.project_id) and status <> 'offer');
  today date;
begin
  if new.date is distinct from old.date then
    perform private.require_not_future(company, new.date);
    if is_booked then perform private.require_open(company, least(new.date, old.date)); end if;
  end if;
  if new.total <> old.total then
    today := private.today_of(company);
    if is_booked then perform private.require_open(company, today, 'unit_price'); end if;
    if new.added_on < today or new.date <= (select closed_through from companies where id = company) then
      insert into work_item_revisions (company_id, work_item_id, date, amount, former, revised)
      values (company, new.id, today, new.total - old.total, item_facts(old.quantity, old.unit, old.unit_price),
              item_facts(new.quantity, new.unit, new.unit_price));
    end if;
  end if;
  return null;
end $$;
create trigger book_work_item after insert or update or delete on work_items for each row
  execute function private.book_work_item();

create function private.guard_project_items() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.require_open(old.company_id, min(date)) from work_items where company_id = old.company_id and project_id = old.id;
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
