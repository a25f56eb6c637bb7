-- The member behind this transaction's token. Looked up afresh by each statement, so a revocation holds at once.
-- The session is found first, or a plan may walk through every company's members.
create view private.me as
select m.*, s.token_hash, s.last_used_at < clock() - interval '10 minutes' as session_is_idle
from private.sessions s, lateral (select * from members where company_id = s.company_id and id = s.member_id offset 0) m
where s.token_hash = current_setting('app.token_hash', true)
  and s.last_used_at > clock() - interval '30 days'
  and m.status = 'active';

create function module_levels(role text, permissions jsonb) returns table (module text, level text) language sql immutable
begin atomic
  select name, case role when 'owner' then 'edit' when 'subuser' then coalesce(permissions ->> name, 'none') else 'none' end
  from unnest('{timesheet,staff,taken,given,cash,notes,export}'::text[]) name;
end;

create function levels_of(role text, permissions jsonb) returns jsonb language plpgsql immutable as $$
begin
  return (select jsonb_object_agg(module, level) from module_levels(role, permissions));
end $$;

-- Policies call these as `(select fn())`, which runs them once a statement instead of once a row.
create or replace function my_company() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select company_id from private.me);
end $$;

create or replace function my_user_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select user_id from private.me);
end $$;

create function my_role() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select role from private.me);
end $$;

create function my_staff_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select staff_id from private.me where role = 'staff_viewer');
end $$;

-- The cash account that the member holds.
create function my_box() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select cash_account_id from private.me);
end $$;

create function my_modules(at_least text) returns text[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select module from private.me, module_levels(role, permissions) where level in (at_least, 'edit'));
end $$;

-- True with view or edit on any of the modules.
create function can_view(variadic modules text[]) returns boolean language sql stable
return my_modules('view') && modules;

create function can_edit(module text) returns boolean language sql stable
return module = any (my_modules('edit'));

create function private.today_of(company uuid) returns date language plpgsql stable as $$
begin
  return (select (clock() at time zone time_zone)::date from companies where id = company);
end $$;

create or replace function today() returns date
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return private.today_of(my_company());
end $$;

-- The usual pair of policies: `readers` see the company's rows, and `editor` changes them.
create procedure private.protect(target regclass, readers text, editor text default null) language plpgsql as $$
declare
  mine constant text := 'company_id = (select my_company())';
begin
  execute format('alter table %s enable row level security', target);
  execute format('create policy reading on %s for select using (%s and (%s))', target, mine, readers);
  if editor is not null then
    -- A default is worked out for each row, so it takes what `begin_request` has looked up. The policy checks it.
    execute format($policies$
      alter table %1$s alter column company_id
        set default coalesce(nullif(current_setting('app.writing_company', true), '')::uuid, my_company());
      create policy adding on %1$s for insert with check (%2$s and (%3$s));
      create policy changing on %1$s for update using (%2$s and (%3$s));
      create policy removing on %1$s for delete using (%2$s and (%3$s));
    $policies$, target, mine, editor);
  end if;
end $$;
