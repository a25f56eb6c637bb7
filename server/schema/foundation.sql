-- The one place that reads the time, so that a test database can replace it.
create or replace function clock() returns timestamptz language sql stable return now();

-- The time and a count, so that new rows land at one place in an index however large it is. An id is no secret.
create or replace function new_id() returns uuid language sql
return (to_hex(date_part('epoch', now())::bigint) || '000040008000' || lpad(to_hex(nextval('save_order')), 12, '0'))::uuid;

-- Ends the request with one of the API's error codes. `params` reaches the member, so it never holds hidden money.
create function refuse(code text, field text default null, params jsonb default null) returns void
language plpgsql as $$
begin
  raise exception using errcode = 'TS000', message = code,
    hint = jsonb_strip_nulls(jsonb_build_object('field', field, 'params', params));
end $$;

-- Whether the product made this table or trigger, and not the operator. It answers only while this folder is applied.
create function private.is_ours(object oid) returns boolean language sql stable
return object <> all (current_setting('app.not_ours')::oid[]);

create function private.bump_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;

create procedure private.keep_versions(target regclass) language plpgsql as $$
begin
  execute format('create trigger bump_version before update on %s for each row execute function private.bump_version()', target);
end $$;

-- Runs `handler` once a statement, with the changed rows as `old_rows` and `new_rows`.
create procedure private.after_changes(target regclass, handler text) language plpgsql as $$
begin
  execute format($triggers$
    create trigger %2$s_insert after insert on %1$s referencing new table as new_rows
      for each statement execute function private.%2$s();
    create trigger %2$s_update after update on %1$s referencing old table as old_rows new table as new_rows
      for each statement execute function private.%2$s();
    create trigger %2$s_delete after delete on %1$s referencing old table as old_rows
      for each statement execute function private.%2$s();
  $triggers$, target, handler);
end $$;

create function private.open_totals() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  execute format('insert into %I (company_id, %I) select company_id, id from new_rows', tg_argv[0], tg_argv[1]);
  return null;
end $$;

-- Gives each new row its zeroed row in `totals`, whose `key` points at it.
create procedure private.keep_totals(target regclass, totals text, key text) language plpgsql as $$
begin
  execute format('create trigger open_totals after insert on %s referencing new table as new_rows
                  for each statement execute function private.open_totals(%L, %L)', target, totals, key);
end $$;
