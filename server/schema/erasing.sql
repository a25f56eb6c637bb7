-- Deleting a login or a whole company. It comes last, to find every other file's triggers.

-- Erasing a company is no change to its books: closed dates do not stop it, and it leaves no history and no totals.
-- A trigger with a condition of its own runs as ever.
do $$
declare
  definition text;
begin
  for definition in
    select pg_get_triggerdef(t.oid) from pg_trigger t join pg_class c on c.oid = t.tgrelid
    where c.relnamespace in ('public'::regnamespace, 'private'::regnamespace) and private.is_ours(t.oid)
      and not t.tgisinternal and t.tgconstraint = 0 and t.tgqual is null and t.tgtype & 8 <> 0 -- On delete.
  loop
    execute replace(replace(definition, 'CREATE TRIGGER', 'create or replace trigger'), 'EXECUTE FUNCTION',
      $when$when (current_setting('app.erasing', true) is distinct from 'on' or current_user = 'timesheet_runtime')
            execute function$when$);
  end loop;
end $$;

-- One statement empties every table that has a `company_id`, so the keys between them need no order.
create function private.erase_company(company uuid) returns void language plpgsql as $$
declare
  deletions constant text := (
    select string_agg(format('gone_%s as (delete from %s where company_id = $1)', c.oid, c.oid::regclass), ', ')
    from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'company_id'
    where c.relkind = 'r' and c.relnamespace in ('public'::regnamespace, 'private'::regnamespace));
begin
  perform set_config('app.erasing', 'on', true);
  execute format('with %s select', deletions) using company;
  perform set_config('app.erasing', '', true);
  insert into private.deleted_companies values (md5(company::text)) on conflict do nothing;
end $$;

-- Where the user has been a member, history goes on naming them, so that nobody can erase who made a change.
create function private.erase_login(who uuid) returns void language plpgsql as $$
declare
  address constant text := (select email from private.users where id = who);
  quoted constant text := to_json(address);
begin
  -- Other members' stored answers name them as a member or as an author. These now read as a fresh answer would.
  update private.answers
  set body = replace(replace(body, '"email":' || quoted, '"email":null'), quoted, to_json(split_part(address, '@', 1))::text)
  where company_id = any (array(select company_id from members where user_id = who)) and strpos(body, quoted) > 0;
  update members m set status = 'revoked', name = coalesce(m.name, split_part(u.email, '@', 1))
  from private.users u where u.id = who and m.user_id = who;
  delete from private.answers a using members m where m.user_id = who and a.company_id = m.company_id and a.user_id = who;
  update private.users set email = null, password_hash = null where id = who;
end $$;

create function delete_my_login() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if my_role() = 'owner' then perform refuse('owner_deletes_company'); end if;
  perform private.erase_login(my_user_id());
end $$;

create function delete_my_company() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  owner constant uuid := my_user_id();
  logins constant uuid[] := array(select user_id from members where company_id = my_company());
begin
  if my_role() is distinct from 'owner' then perform refuse('not_permitted'); end if;
  perform private.erase_company(my_company());
  perform private.erase_login(owner);
  delete from private.users u where id = any (logins) and not exists (select from members where user_id = u.id);
end $$;
