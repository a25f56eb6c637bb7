-- How much each company stores in a day. `server/src/http/allowance.ts` holds it to the limit.

-- In UTC, since an owner can change the company's time zone.
create function private.allowance_day() returns date language sql stable
return (clock() at time zone 'UTC')::date;

create function private.weigh() returns trigger language plpgsql as $$
begin
  perform set_config('app.stored_bytes', (coalesce(nullif(current_setting('app.stored_bytes', true), '')::bigint, 0)
                                          + sum(pg_column_size(new_rows.*) + tg_argv[0]::int))::text, true)
  from new_rows having count(*) > 0;
  return null;
end $$;

-- A new table joins by itself. A row weighs its own size, its slot in a page and its entry in each index, whose pages are
-- two thirds full. A changed row weighs as much, if it has text that can grow: the room of a changed total is reused.
do $$
declare
  target regclass;
  overhead int;
  definition constant text := 'create trigger weigh_%1$s after %1$s on %2$s referencing new table as new_rows
                               for each statement execute function private.weigh(%3$s)';
begin
  for target, overhead in
    select c.oid, 8 + (select coalesce(sum(12 + (select sum(case when attlen > 0 then attlen else 48 end)
                                                 from pg_attribute where attrelid = indexrelid)), 0) * 1.5
                       from pg_index where indrelid = c.oid)
    from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'company_id'
    where c.relkind = 'r' and c.relnamespace in ('public'::regnamespace, 'private'::regnamespace) and private.is_ours(c.oid)
      and c.oid <> 'private.revisions'::regclass
  loop
    execute format(definition, 'insert', target, overhead);
    if target::text !~ '_totals$'
       and exists (select from pg_attribute where attrelid = target and attlen = -1 and atttypid <> 'numeric'::regtype) then
      execute format(definition, 'update', target, overhead);
    end if;
  end loop;
end $$;

-- What the writing member's company, and the others of its pool, have stored today.
create function bytes_today() returns float8
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  return (select coalesce(sum(bytes), 0) from private.allowances
          where pool = (select pool from private.allowances where holder = nullif(current_setting('app.writing_company', true), '')::uuid)
            and day = private.allowance_day());
end $$;

-- The last step of each write.
create function charge_allowance() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  stored constant bigint := nullif(current_setting('app.stored_bytes', true), '');
begin
  if stored is null then return; end if;
  insert into private.allowances as a (holder, day, bytes)
  select id, private.allowance_day(), stored from companies where id = current_setting('app.writing_company')::uuid
  on conflict (holder) do update set day = excluded.day, bytes = stored + case when a.day = excluded.day then a.bytes else 0 end;
end $$;

-- Companies that one address makes on one day stay in one pool, or waiting for midnight would multiply the allowance.
create function private.join_pool(company uuid, network text) returns void language plpgsql as $$
declare
  here constant text := md5(concat(private.allowance_day(), ' ', network));
begin
  perform pg_advisory_xact_lock(1, hashtext(here));
  insert into private.allowances (holder, pool, origin, day)
  values (company, coalesce((select pool from private.allowances where origin = here limit 1), gen_random_uuid()), here,
          private.allowance_day());
end $$;

create procedure private.tidy_allowances() language sql
begin atomic
  delete from private.allowances where holder is null and day < private.allowance_day();
  update private.allowances set origin = null
  where origin is not null and (select (created_at at time zone 'UTC')::date from companies where id = holder) < private.allowance_day();
end;

-- Signing in works past the allowance, so it has a bound of its own.
create function private.end_oldest_sessions() returns trigger language plpgsql as $$
begin
  delete from private.sessions where token_hash = any (array(
    select token_hash from private.sessions where company_id = new.company_id and member_id = new.member_id
    order by last_used_at desc offset 99));
  return new;
end $$;
create trigger end_oldest_sessions before insert on private.sessions for each row execute function private.end_oldest_sessions();
