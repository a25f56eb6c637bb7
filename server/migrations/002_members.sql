create table private.users (
  id uuid primary key default new_id(),
  email text not null unique,
  password_hash text not null,
  created_at timestamptz not null default clock()
);

create table companies (
  id uuid primary key default new_id(),
  -- Lets the shared triggers and a future shard key treat this table like every other.
  company_id uuid generated always as (id) stored,
  name text not null,
  owner_id uuid not null references private.users,
  currency text not null default 'TRY',
  time_zone text not null default 'Europe/Istanbul',
  closed_through date,
  address text,
  phone text,
  tax_no text,
  version int not null default 1,
  created_at timestamptz not null default clock()
);

create table members (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default new_id(),
  user_id uuid references private.users,
  name text,
  role text not null check (role in ('owner', 'subuser', 'staff_viewer')),
  staff_id uuid,
  permissions jsonb not null default '{}',
  status text not null default 'invited' check (status in ('invited', 'active', 'revoked')),
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  constraint "status:owner_is_fixed" check (role <> 'owner' or status = 'active'),
  constraint "status:invite_not_accepted" check (status <> 'active' or user_id is not null),
  constraint "staff_id:has_login" check (role <> 'staff_viewer' or status = 'revoked' or staff_id is not null)
);
create unique index "email:email_taken" on members (user_id) where status = 'active';

create table private.sessions (
  token_hash text primary key,
  company_id uuid not null,
  member_id uuid not null,
  last_used_at timestamptz not null default clock(),
  foreign key (company_id, member_id) references members on delete cascade
);
create index on private.sessions (company_id, member_id);

-- An invitation, or a forgotten password. A member has at most one code.
create table private.codes (
  company_id uuid not null,
  member_id uuid not null,
  code_hash text not null unique,
  expires_at timestamptz not null,
  used boolean not null default false,
  primary key (company_id, member_id),
  foreign key (company_id, member_id) references members on delete cascade
);

-- The member behind this transaction's token. Looked up afresh by each statement, so a revocation holds at once.
create view private.me as
select m.*, s.token_hash, s.last_used_at
from private.sessions s
join members m on m.company_id = s.company_id and m.id = s.member_id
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
create function my_company() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select company_id from private.me);
end $$;

create function my_user_id() returns uuid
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

create function today() returns date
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
    execute format($policies$
      alter table %1$s alter column company_id set default my_company();
      create policy adding on %1$s for insert with check (%2$s and (%3$s));
      create policy changing on %1$s for update using (%2$s and (%3$s));
      create policy removing on %1$s for delete using (%2$s and (%3$s));
    $policies$, target, mine, editor);
  end if;
end $$;

alter table companies enable row level security;
create policy reading on companies for select using (id = (select my_company()));
create policy changing on companies for update using (id = (select my_company()) and (select my_role()) = 'owner');
grant select, update (name, time_zone, closed_through, address, phone, tax_no, version) on companies to timesheet_runtime;
call private.keep_versions('companies');

create function private.check_company() returns trigger language plpgsql as $$
begin
  if new.closed_through is distinct from old.closed_through
     and new.closed_through > (clock() at time zone new.time_zone)::date then
    perform refuse('future_date', 'closed_through');
  end if;
  perform clock() at time zone new.time_zone;
  return new;
exception when invalid_parameter_value then
  perform refuse('invalid_time_zone', 'time_zone');
end $$;
create trigger check_company before insert or update on companies for each row execute function private.check_company();

call private.protect('members', $$(select my_role()) = 'owner'$$, $$(select my_role()) = 'owner'$$);
create policy one_owner on members as restrictive for insert with check (role <> 'owner');
grant select, insert (name, role, staff_id, permissions), update (name, permissions, status, version)
  on members to timesheet_runtime;
call private.keep_versions('members');

-- A token or code from before a revocation stays dead if the member is let back in.
create function private.end_access() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from private.sessions where company_id = new.company_id and member_id = new.id;
  delete from private.codes where company_id = new.company_id and member_id = new.id;
  return null;
end $$;
create trigger end_access after update on members for each row when (new.status = 'revoked')
  execute function private.end_access();

-- Views without `security_invoker` read as the database's owner, so each one filters by company and permission itself.
create view member_logins with (security_barrier) as
select m.id, u.email, case when not c.used then c.expires_at end as code_expires_at
from members m
left join private.users u on u.id = m.user_id
left join private.codes c on c.company_id = m.company_id and c.member_id = m.id
where m.company_id = (select my_company()) and (select my_role()) = 'owner';

-- What to call the person who made a change.
create view author_names with (security_barrier) as
select m.user_id, coalesce(max(m.name), max(u.email)) as name
from members m
join private.users u on u.id = m.user_id
where m.company_id = (select my_company()) and m.role <> 'staff_viewer' and (select my_modules('view')) <> '{}'
group by m.user_id;
grant select on member_logins, author_names to timesheet_runtime;

create function issue_code(member uuid, hash text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target members;
begin
  if my_role() is distinct from 'owner' then perform refuse('not_permitted'); end if;
  select * into target from members where company_id = my_company() and id = member;
  if not found then perform refuse('not_found'); end if;
  if target.role = 'owner' then perform refuse('owner_is_fixed'); end if;
  if target.status = 'revoked' then perform refuse('member_revoked'); end if;
  insert into private.codes (company_id, member_id, code_hash, expires_at)
  values (target.company_id, target.id, hash, clock() + interval '7 days')
  on conflict (company_id, member_id) do update
    set code_hash = excluded.code_hash, expires_at = excluded.expires_at, used = false;
end $$;

create function my_password_hash() returns text
language sql stable security definer set search_path = public, pg_temp
return (select password_hash from private.users where id = my_user_id());

create function change_my_password(hash text) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  update private.users set password_hash = hash where id = my_user_id();
  delete from private.codes c using private.me where c.company_id = me.company_id and c.member_id = me.id;
  delete from private.sessions s using private.me
  where s.company_id = me.company_id and s.member_id = me.id and s.token_hash <> me.token_hash;
end;

create function end_my_session() returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  delete from private.sessions where token_hash = current_setting('app.token_hash', true);
end;
