create or replace function day_value(day_type text) returns numeric language sql immutable
return case day_type when 'full' then 1 when 'half' then 0.5 when 'double' then 2 else 0 end;

-- Rounded once, half up. An hour is an eighth of the wage.
create or replace function entry_amount(wage numeric, day_type text, hours numeric, rate int) returns numeric language sql immutable
return round(wage * (day_value(day_type) + hours * rate * 0.125), 2);

-- What each project takes of an entry: one row, or two halves of which the first has the odd cent.
-- `days` and `overtime_hours` are halved too. An entry with no project gives one row whose `project_id` is null.
create function entry_shares(first_project uuid, second_project uuid, day_type text, hours numeric, whole numeric)
returns table (project_id uuid, days numeric, overtime_hours numeric, amount numeric) language sql immutable
begin atomic
  select first_project,
         case when second_project is null then day_value(day_type) else day_value(day_type) * 0.5 end,
         case when second_project is null then hours else hours * 0.5 end,
         case when second_project is null then whole else round(whole * 0.5, 2) end
  union all
  select second_project, day_value(day_type) * 0.5, hours * 0.5, whole - round(whole * 0.5, 2)
  where second_project is not null;
end;

call private.protect('timesheet_entries', $$(select can_view('timesheet', 'staff')) or staff_id = (select my_staff_id())$$,
                     $$(select can_edit('timesheet'))$$);
-- The amount reveals the wage, so neither is granted; nor is the note, which a staff viewer may not see.
-- Rows are added only by `save_entries`, which copies the wage.
grant select (company_id, id, staff_id, date, day_type, overtime_hours, overtime_rate, project_id, second_project_id,
              created_by, seq, written_seq, version, created_at),
  update (day_type, overtime_hours, overtime_rate, project_id, second_project_id, note, version), delete
  on timesheet_entries to timesheet_runtime;
call private.keep_versions('timesheet_entries');
call private.after_changes('timesheet_entries', 'guard_dates');
call private.track('timesheet_entries', readers => '{timesheet,staff}', editor => 'timesheet',
  shown => '{staff_id,date,day_type,overtime_hours,overtime_rate,project_id,second_project_id,note}',
  decimals => '{wage_snapshot,amount}',
  masked => '{"wage_snapshot": "staff", "amount": "staff"}', hidden => '{created_by,written_seq}');
call private.undoable('timesheet_entries', '{create,update}');
call private.undoable('timesheet_entries', '{update}', changing => 'wage_snapshot', editor => 'staff');
-- A person is updated beside entries only when a save moved their start date.
call private.undoable('staff', '{update}', beside => 'timesheet_entries', editor => 'timesheet');

-- Only a second project that the edit left as it was. One that the edit names is refused by the table's check.
create function private.drop_second_project() returns trigger language plpgsql as $$
begin
  new.second_project_id := null;
  return new;
end $$;
create trigger drop_second_project before update on timesheet_entries for each row
  when (new.second_project_id = old.second_project_id
        and (new.day_type in ('half', 'absent') or new.project_id is null or new.project_id = new.second_project_id))
  execute function private.drop_second_project();

create view priced_entries with (security_barrier) as
select company_id, id, staff_id, date, day_type, overtime_hours, overtime_rate, project_id, second_project_id, wage_snapshot,
       amount, created_by, seq, written_seq, version, created_at
from timesheet_entries
where company_id = (select my_company()) and ((select can_view('staff')) or staff_id = (select my_staff_id()));

create view entry_notes with (security_barrier) as
select id, note from timesheet_entries
where company_id = (select my_company()) and note is not null and (select can_view('timesheet', 'staff'));

create view entry_rows with (security_invoker) as
select e.id, e.staff_id,
       (select s.name from staff s where s.id = e.staff_id) as staff_name,
       e.date, e.day_type, e.overtime_hours::float8, e.overtime_rate, e.project_id,
       (select p.name from taken_projects p where p.id = e.project_id) as project_name,
       e.second_project_id,
       case when e.second_project_id is not null
            then (select p.name from taken_projects p where p.id = e.second_project_id) end as second_project_name,
       (select n.note from entry_notes n where n.id = e.id),
       (select p.wage_snapshot from priced_entries p where p.id = e.id),
       (select p.amount from priced_entries p where p.id = e.id),
       e.created_by,
       (select my_authors()) ->> e.created_by::text as created_by_name,
       e.created_at, e.seq, e.written_seq, e.version
from timesheet_entries e;
grant select on priced_entries, entry_notes, entry_rows to timesheet_runtime;

create function private.add_to_staff_totals(entries timesheet_entries[], sign int) returns void language plpgsql as $$
begin
  update staff_totals t
  set earned = t.earned + sign * d.earned,
      full_days = t.full_days + sign * d.full_days,
      half_days = t.half_days + sign * d.half_days,
      double_days = t.double_days + sign * d.double_days,
      absent_days = t.absent_days + sign * d.absent_days,
      overtime_hours = t.overtime_hours + sign * d.overtime_hours
  from (select company_id, staff_id, sum(amount) as earned, sum(overtime_hours) as overtime_hours,
               count(*) filter (where day_type = 'full') as full_days,
               count(*) filter (where day_type = 'half') as half_days,
               count(*) filter (where day_type = 'double') as double_days,
               count(*) filter (where day_type = 'absent') as absent_days
        from unnest(entries) group by company_id, staff_id) d
  where t.company_id = d.company_id and t.staff_id = d.staff_id;
end $$;

create function private.total_entries() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then
    perform private.add_to_staff_totals(array(select o::timesheet_entries from old_rows o), -1);
  end if;
  if tg_op <> 'DELETE' then
    perform private.add_to_staff_totals(array(select n::timesheet_entries from new_rows n), 1);
  end if;
  return null;
end $$;
call private.after_changes('timesheet_entries', 'total_entries');

create function private.guard_start_dates() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refuse('before_start_date', 'date',
                 jsonb_build_object('staff_id', n.staff_id, 'date', n.date, 'start_date', s.start_date))
  from (select company_id, staff_id, min(date) as date from new_rows group by company_id, staff_id) n,
       lateral (select start_date from staff where company_id = n.company_id and id = n.staff_id limit 1) s
  where n.date < s.start_date;
  return null;
end $$;
create trigger guard_start_dates after insert on timesheet_entries referencing new table as new_rows
  for each statement execute function private.guard_start_dates();

create function private.guard_later_start() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform refuse('start_after_entries', 'start_date', jsonb_build_object('date', min(date)))
  from timesheet_entries where company_id = new.company_id and staff_id = new.id
  having min(date) < new.start_date;
  return new;
end $$;
create trigger guard_later_start before update on staff for each row when (new.start_date > old.start_date)
  execute function private.guard_later_start();

-- The limit makes each use a look-up by key, whatever the statistics say.
create function private.entry_on(company uuid, person uuid, day date) returns table (id uuid, version int) language sql stable
begin atomic
  select e.id, e.version from timesheet_entries e where e.company_id = company and e.staff_id = person and e.date = day limit 1;
end;

-- Writes one entry for each position in the arrays, and returns the ids of the entries that stood in the way.
-- An array that is null stands for a column of nulls.
-- A standing entry is replaced with `overwrite`, or when it has the version, and any id, that `replaced_…` name.
create function save_entries(staff_ids uuid[], dates date[], day_types text[], hours numeric[], rates int[],
                             project_ids uuid[], second_project_ids uuid[], notes text[], replaced_versions int[],
                             replaced_ids uuid[], overwrite boolean, move_start_date boolean)
returns uuid[] language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  author constant uuid := my_user_id();
  replaced uuid[];
  skipped uuid[];
begin
  if not can_edit('timesheet') then perform refuse('not_permitted'); end if;

  perform refuse('not_found', 'staff_id',
                 jsonb_build_object('staff_id', id, 'by', (select changed_by_name from last_changes(array[unknown.id]))))
  from (select unnest(staff_ids) except select id from staff where company_id = company) unknown (id);
  perform refuse('not_found', 'project_id', jsonb_build_object('project_id', id))
  from (select unnest(project_ids) except select id from taken_projects where company_id = company) unknown (id)
  where id is not null;
  if second_project_ids is not null then
    perform refuse('not_found', 'second_project_id', jsonb_build_object('second_project_id', id))
    from (select unnest(second_project_ids) except select id from taken_projects where company_id = company) unknown (id)
    where id is not null;
  end if;

  if replaced_ids is not null and not overwrite then
    perform refuse('entry_deleted', 'date', jsonb_build_object('staff_id', w.staff_id, 'date', w.date,
                   'by', (select changed_by_name from last_changes(array[w.id])),
                   'name', (select s.name from staff s where s.company_id = company and s.id = w.staff_id)))
    from unnest(staff_ids, dates, replaced_ids) w (staff_id, date, id)
    where w.id is not null and not exists (select from private.entry_on(company, w.staff_id, w.date));
  end if;

  if move_start_date then
    update staff s set start_date = earliest.date
    from (select staff_id, min(date) as date from unnest(staff_ids, dates) wanted (staff_id, date) group by staff_id) earliest
    where s.company_id = company and s.id = earliest.staff_id and earliest.date < s.start_date;
  end if;

  -- Apart, since an update of no rows would still run every trigger.
  if overwrite or replaced_versions is not null then
    with wanted as materialized (
      select w.*, standing.id as standing_id
      from unnest(staff_ids, dates, day_types, hours, rates, project_ids, second_project_ids, notes,
                  replaced_versions, replaced_ids)
           w (staff_id, date, day_type, overtime_hours, overtime_rate, project_id, second_project_id, note, version, id),
           private.entry_on(company, w.staff_id, w.date) standing
      where overwrite or (standing.version = w.version and standing.id = coalesce(w.id, standing.id))
    ), updated as (
      update timesheet_entries e
      set day_type = w.day_type, overtime_hours = w.overtime_hours, overtime_rate = w.overtime_rate,
          project_id = w.project_id, second_project_id = w.second_project_id, note = w.note,
          created_by = author, written_seq = default
      from wanted w where e.company_id = company and e.id = w.standing_id
      returning e.id
    )
    select array(select id from updated) into replaced;
  end if;

  with wanted as (
    select w.*, standing.id as standing_id
    from unnest(staff_ids, dates, day_types, hours, rates, project_ids, second_project_ids, notes)
         w (staff_id, date, day_type, overtime_hours, overtime_rate, project_id, second_project_id, note)
    left join private.entry_on(company, w.staff_id, w.date) standing on true
  ), added as (
    insert into timesheet_entries (company_id, staff_id, date, day_type, overtime_hours, overtime_rate, project_id,
                                   second_project_id, note, wage_snapshot, created_by)
    select company, w.staff_id, w.date, w.day_type, w.overtime_hours, w.overtime_rate, w.project_id,
           w.second_project_id, w.note, wage.amount, author
    from wanted w, wage_on(company, w.staff_id, w.date) wage
    where w.standing_id is null
  )
  select array(select standing_id from wanted where standing_id is not null except select unnest(replaced)) into skipped;
  return skipped;
end $$;
