-- How a table joins history, and how its changes are recorded.
truncate private.tracked_tables, private.tracked_columns, private.undo_rules;

create or replace function current_change() returns bigint language plpgsql as $$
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

-- Writes the trigger function that records a table's changes. It is the table's own, so that it reads the kind, person and
-- account from their columns rather than parsing each row's JSON again.
create procedure private.keep_history(tracked private.tracked_tables) language plpgsql as $$
declare
  side constant text := format(
    '(select company_id, id, to_json(r) as content, concat_ws('':'', %L, %s) as topic, %s::uuid as person, %s::uuid as account from %%s r)',
    tracked.entity, coalesce(tracked.kind_column, 'null'), coalesce(tracked.person_column, 'null'), coalesce(tracked.account_column, 'null'));
  follows constant text := '(select h.change_id from history h
    where h.company_id = w.company_id and h.row_id >= w.id and (h.row_id, h.change_id) < (w.id, change)
    order by h.row_id desc, h.change_id desc limit 1)';
  -- A name outlives its row, for the history of the rows that pointed at it.
  naming constant text := case when tracked.name_column is not null then format($naming$, named as (
      insert into private.names select company_id, id, after ->> %L from written where after is not null
      on conflict (company_id, id) do update set name = excluded.name where names.name <> excluded.name
    )$naming$, tracked.name_column) end;
  recording constant text := concat($recording$
    with written as (
      select *, nextval('save_order') as seq
      from (%s) w (company_id, id, before, after, topic, person, account, former_topic, former_person, former_account)
    ), added as (
      insert into history (company_id, change_id, seq, user_id, undoes, entity, row_id, action, before, after, topic, former_topic, follows)
      select company_id, change, seq, author, undone, tg_table_name, id, deed, before, after, topic, former_topic, %s from written w
    ), subjects as (
      -- A payment that an edit moves to another person or account stands in the history of both.
      insert into history_subjects (company_id, subject_id, topic, change_id, seq, action, needs)
      select company_id, subject, topic, change, seq, deed, needs
      from (select company_id, person, topic, seq, null from written
            union all select company_id, account, topic, seq, 'cash' from written
            union all select company_id, former_person, topic, seq, 'staff' from written
            union all select company_id, former_account, topic, seq, 'cash' from written) ties (company_id, subject, topic, seq, needs)
      where subject is not null
    )$recording$, naming, $recording$
    insert into history_parts (company_id, change_id, first_seqs, entity, topic, action, row_count)
    select company_id, change, (array_agg(seq order by seq))[1:2], tg_table_name, topic, deed, count(*)
    from written group by company_id, topic
  $recording$);
  no_former constant text := 'null::text, null::uuid, null::uuid';
begin
  execute format($function$
    create function private.record_%s() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $body$
    declare
      change constant bigint := current_change();
      author constant uuid := my_user_id();
      undone constant bigint := private.undoing();
      deed constant text := case tg_op when 'INSERT' then 'create' else lower(tg_op) end;
    begin
      case tg_op when 'INSERT' then %s; when 'DELETE' then %s; else %s; end case;
      return null;
    end $body$
  $function$, tracked.entity,
    format(recording, format('select company_id, id, null::json, content, topic, person, account, %s from %s n', no_former, format(side, 'new_rows')), 'undone'),
    format(recording, format('select company_id, id, content, null::json, topic, person, account, %s from %s o', no_former, format(side, 'old_rows')), follows),
    -- A full join is never a nested loop, which a plan made for one row would choose and then crawl through on thousands.
    format(recording, format($pairs$
      select * from (
        select company_id, id, o.content as before, n.content as after, n.topic, n.person, n.account,
               nullif(o.topic, n.topic), nullif(o.person, n.person), nullif(o.account, n.account)
        from %s o full join %s n using (company_id, id) offset 0) pairs
      where before::jsonb - 'version' <> after::jsonb - 'version'$pairs$, format(side, 'old_rows'), format(side, 'new_rows')), follows));
  call private.after_changes(tracked.entity::regclass, 'record_' || tracked.entity);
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
declare
  tracked private.tracked_tables;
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
         (select max(cardinality(path)) from parents),
         (select max(name) from links where name in ('name', 'description') and target in (select confrelid from pg_constraint))
  returning * into tracked;

  call private.undoable(target, '{delete}');
  call private.keep_history(tracked);
end $$;

create view private.topics as
select concat_ws(':', entity, kind) as topic, entity, readers, party_reads,
       case when kind is not null then party_module(kind) end as party
from private.tracked_tables, unnest(kinds || array[null]) kind;
