call private.protect('members', $$(select my_role()) = 'owner'$$, $$(select my_role()) = 'owner'$$);
create policy one_owner on members as restrictive for insert with check (role <> 'owner');
grant select, insert (name, role, staff_id, permissions, cash_account_id), update (name, permissions, status, cash_account_id, version)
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

create function private.check_return() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from private.users where id = new.user_id and email is null) then perform refuse('login_deleted'); end if;
  if exists (select from members where user_id = new.user_id and status = 'active') then perform refuse('member_rejoined'); end if;
  if new.role = 'staff_viewer' and new.staff_id is null then perform refuse('person_deleted'); end if;
  return new;
end $$;
create trigger check_return before update on members for each row when (old.status = 'revoked' and new.status = 'active')
  execute function private.check_return();

-- A person has one login or invitation at a time. A new one withdraws an open invitation, and an index refuses a second login.
create function private.withdraw_invitation() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update members set status = 'revoked'
  where company_id = new.company_id and staff_id = new.staff_id and status = 'invited' and id <> new.id;
  return new;
end $$;
create trigger withdraw_invitation before insert or update of status on members for each row
  when (new.staff_id is not null and new.status <> 'revoked') execute function private.withdraw_invitation();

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
from private.me, lateral (select * from members where company_id = me.company_id offset 0) m
join private.users u on u.id = m.user_id
where m.role <> 'staff_viewer'
  and (me.cash_account_id is not null or exists (select from module_levels(me.role, me.permissions) where level <> 'none'))
group by m.user_id;
grant select on member_logins, author_names to timesheet_runtime;

-- The same by user id, for a view that names the author of each row. As a function it costs nothing until a row asks.
create function my_authors() returns jsonb language plpgsql stable as $$
begin
  return (select jsonb_object_agg(user_id, name) from author_names);
end $$;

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
  -- The owner's is a recovery code, which they have put away and count on.
  delete from private.codes c using private.me where c.company_id = me.company_id and c.member_id = me.id and me.role <> 'owner';
  delete from private.sessions s using private.me
  where s.company_id = me.company_id and s.member_id = me.id and s.token_hash <> me.token_hash;
end;

create function my_session_id() returns uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select id from private.sessions where token_hash = current_setting('app.token_hash', true));
end $$;

create function end_my_session() returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  delete from private.sessions where token_hash = current_setting('app.token_hash', true);
end;

create view member_rows with (security_invoker) as
select m.id, m.user_id, l.email, m.name, m.role, m.staff_id, s.name as staff_name,
       levels_of(m.role, m.permissions) as permissions, m.status, l.code_expires_at, m.cash_account_id, m.seq, m.version
from members m
join member_logins l on l.id = m.id
left join staff s on s.company_id = m.company_id and s.id = m.staff_id;
grant select on member_rows to timesheet_runtime;
