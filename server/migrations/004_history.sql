create table history (
  company_id uuid not null,
  -- Shared by every row that one request changed. Undo takes back a whole change.
  change_id bigint not null,
  seq bigint not null default nextval('save_order'),
  at timestamptz not null default clock(),
  user_id uuid,
  entity text not null,
  row_id uuid not null,
  action text not null check (action in ('create', 'update', 'delete')),
  before json,
  after json,
  undoes bigint,
  primary key (company_id, change_id, seq)
);
create index history_of_row on history (company_id, row_id, change_id, seq);

create function current_change() returns bigint language plpgsql as $$
begin
  return coalesce(nullif(current_setting('app.change_id', true), ''),
                  set_config('app.change_id', nextval('save_order')::text, true));
end $$;

create function private.record_history() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  change constant bigint := current_change();
  author constant uuid := my_user_id();
  undone constant bigint := nullif(current_setting('app.undoes', true), '');
begin
  if tg_op = 'INSERT' then
    insert into history (company_id, change_id, user_id, undoes, entity, row_id, action, after)
    select n.company_id, change, author, undone, tg_table_name, n.id, 'create', to_json(n) from new_rows n;
  elsif tg_op = 'DELETE' then
    insert into history (company_id, change_id, user_id, undoes, entity, row_id, action, before)
    select o.company_id, change, author, undone, tg_table_name, o.id, 'delete', to_json(o) from old_rows o;
  else
    -- Pairs the rows by grouping: a cached join plan made for one row would crawl on thousands.
    insert into history (company_id, change_id, user_id, undoes, entity, row_id, action, before, after)
    select company_id, change, author, undone, tg_table_name, id, 'update', max(before)::json, max(after)::json
    from (select o.company_id, o.id, to_json(o)::text as before, null as after from old_rows o
          union all
          select n.company_id, n.id, null, to_json(n)::text from new_rows n) sides
    group by company_id, id
    having max(before)::jsonb - 'version' <> max(after)::jsonb - 'version';
  end if;
  return null;
end $$;

-- The module of the other party to a cash movement.
create function party_module(kind text) returns text language sql immutable
return case kind when 'staff_payment' then 'staff' when 'contractor_payment' then 'given'
                 when 'collection' then 'taken' else 'cash' end;

-- Any of these modules shows a history row.
create function history_readers(entity text, content json) returns text[] language sql immutable
return case entity
  when 'timesheet_entries' then '{timesheet,staff}'
  when 'staff' then '{staff}'
  when 'wages' then '{staff}'
  when 'staff_adjustments' then '{staff}'
  when 'cash_accounts' then '{cash}'
  when 'cash_movements' then array['cash', party_module(content ->> 'kind')]
  when 'contractors' then '{given}'
  when 'assignments' then '{given}'
  when 'companies' then '{timesheet,staff,cash,given,taken}'
  else '{}'::text[] end;

call private.protect('history', $$history_readers(entity, coalesce(after, before)) && (select my_modules('view'))$$);
-- `before` and `after` hold wages and accounts, so they are read through a view that masks them.
grant select (company_id, change_id, seq, at, user_id, entity, row_id, action, undoes) on history to timesheet_runtime;

create trigger record_history after update on companies referencing old table as old_rows new table as new_rows
  for each statement execute function private.record_history();
