-- How a table joins history, and how its changes are recorded.
truncate private.tracked_tables, private.tracked_columns, private.undo_rules;

create function current_change() returns bigint language plpgsql as $$
begin
  return coalesce(nullif(current_setting('app.change_id', true), ''),
                  set_config('app.change_id', nextval('save_order')::text, true));
end $$;

-- The change that this request takes back, or null.
create function private.undoing() returns bigint language sql stable
return nullif(current_setting('app.undoes', true), '')::bigint;

-- The module of the other party to a cash movement, or of what a note is tied to.
create function party_module(kind text) returns text language sql immutable
return case when kind in ('staff_payment', 'staff') then 'staff' when kind in ('contractor_payment', 'contractor') then 'given'
            when kind in ('collection', 'project') then 'taken' else 'cash' end;

create function private.record_history() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  change constant bigint := current_change();
  author constant uuid := my_user_id();
  undone constant bigint := private.undoing();
  kind text;
  person text;
  account text;
  companies uuid[];
  ids uuid[];
  befores json[];
  afters json[];
begin
  if tg_op = 'INSERT' then
    select array_agg(n.company_id), array_agg(n.id), array_agg(to_json(n)) into companies, ids, afters from new_rows n;
  elsif tg_op = 'DELETE' then
    select array_agg(o.company_id), array_agg(o.id), array_agg(to_json(o)) into companies, ids, befores from old_rows o;
  else
    -- Pairs the rows by grouping: a cached join plan made for one row would crawl on thousands.
    select array_agg(company_id), array_agg(id), array_agg(before::json), array_agg(after::json)
    into companies, ids, befores, afters
    from (select company_id, id, max(before) as before, max(after) as after
          from (select o.company_id, o.id, to_json(o)::text as before, null as after from old_rows o
                union all
                select n.company_id, n.id, null, to_json(n)::text from new_rows n) sides
          group by company_id, id) pairs
    where before::jsonb - 'version' <> after::jsonb - 'version';
  end if;
  if ids is null then return null; end if;

  select kind_column, person_column, account_column into kind, person, account
  from private.tracked_tables where entity = tg_table_name;
  with added as (
    insert into history (company_id, change_id, user_id, undoes, entity, row_id, action, before, after, topic, former_topic, follows)
    select r.company_id, change, author, undone, tg_table_name, r.id,
           case tg_op when 'INSERT' then 'create' else lower(tg_op) end, r.before, r.after,
           concat_ws(':', tg_table_name, coalesce(r.after, r.before) ->> kind),
           case when tg_op = 'UPDATE' and r.before ->> kind is distinct from r.after ->> kind
                then concat_ws(':', tg_table_name, r.before ->> kind) end,
           case when tg_op = 'INSERT' then undone
                else (select h.change_id from history h
                      where h.company_id = r.company_id and h.row_id >= r.id and (h.row_id, h.change_id) < (r.id, change)
                      order by h.row_id desc, h.change_id desc limit 1) end
    from unnest(companies, ids, befores, afters) r (company_id, id, before, after)
    returning *
  )
  -- A payment that an edit moves to another person or account stands in the history of both.
  insert into history_subjects (company_id, subject_id, topic, change_id, seq, action, needs)
  select company_id, subject.id::uuid, topic, change_id, seq, action, subject.needs
  from added,
       lateral (values (coalesce(after, before) ->> person, null), (coalesce(after, before) ->> account, 'cash'),
                       (case action when 'update' then nullif(before ->> person, after ->> person) end, 'staff'),
                       (case action when 'update' then nullif(before ->> account, after ->> account) end, 'cash'))
               subject (id, needs)
  where subject.id is not null;
  return null;
end $$;

-- Lets Undo take back these actions on a table's rows, with edit on `editor`, which is by default the table's own.
-- A rule that holds only for an edit `changing` a column, or only `beside` rows of another table, wins over a plain one.
create procedure private.undoable(target regclass, actions text[], editor text default null,
                                  changing text default null, beside regclass default null) language sql
begin atomic
  insert into private.undo_rules values (target::text, actions, editor, changing, beside::text);
end;

-- The one description of a table in history. Restore order, the names of ids and the filters follow from its foreign keys.
--   readers      Any of these modules shows its rows.
--   editor       Edit on this module puts a deleted row back.
--   shown        Columns that come out as they are. `decimals` come out as strings, and `hidden` never.
--   masked       Columns that are null without view on a module: `{"amount": "staff"}`.
--   named_for    Who sees a row's name where another row points at it. By default, its readers.
--   kind_column  Ties each row, by one of `kinds`, to the module of its other party, without which it cannot be undone.
--                With `party_reads` that module shows the row too. Without, the readers need it as well.
create procedure private.track(target regclass, readers text[], editor text, shown text[], decimals text[] default '{}',
                               hidden text[] default '{}', masked jsonb default '{}', named_for text[] default null,
                               kind_column text default null, kinds text[] default '{}', party_reads boolean default false)
language plpgsql as $$
begin
  insert into private.tracked_columns (entity, name, form, needs, points_at)
  select target, name, form, masked ->> name,
         (select k.confrelid::regclass from pg_constraint k join pg_attribute a on a.attrelid = k.conrelid and a.attnum = k.conkey[2]
          where k.conrelid = target and k.contype = 'f' and a.attname = name)
  from (select unnest(shown || '{id}'), 'plain' union all select unnest(decimals), 'decimal'
        union all select unnest(hidden), 'hidden') listed (name, form);

  insert into private.tracked_tables
  with recursive parents (parent, path) as (
    select target::oid, array[target::oid]
    union all
    select confrelid, path || confrelid from parents join pg_constraint on conrelid = parent and contype = 'f'
    where confrelid <> all (path)
  ), links as (
    select name, case name when 'id' then entity else points_at end as points_at from private.tracked_columns
    where entity = target::text
  )
  select target, readers, editor, coalesce(named_for, readers), kind_column, kinds, party_reads,
         (select name from links where points_at = 'staff'), (select name from links where points_at = 'cash_accounts'),
         (select max(cardinality(path)) from parents);

  call private.undoable(target, '{delete}');
  call private.after_changes(target, 'record_history');
end $$;

create view private.topics as
select concat_ws(':', entity, kind) as topic, entity, readers, party_reads,
       case when kind is not null then party_module(kind) end as party
from private.tracked_tables, unnest(kinds || array[null]) kind;
