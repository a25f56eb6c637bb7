-- A backup knows nothing of who has been removed since it was made. So a restore removes everyone but the owners.
create procedure private.pause_members(backup_at timestamptz) language sql
begin atomic
  with paused as (update members set status = 'revoked' where status = 'active' and role <> 'owner' returning company_id, id)
  insert into private.paused_members select company_id, id, backup_at from paused;
end;

-- Giving access back by any route answers the question for that member.
create function private.end_pause() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from private.paused_members where company_id = new.company_id and member_id = new.id;
  return null;
end $$;
create trigger end_pause after update on members for each row when (old.status = 'revoked' and new.status = 'active')
  execute function private.end_pause();

-- Without those who cannot come back: they have joined again, here or elsewhere, or their person was deleted.
create view member_pauses with (security_barrier) as
select p.member_id as id, p.backup_at
from private.paused_members p
join members m on m.company_id = p.company_id and m.id = p.member_id
join private.users u on u.id = m.user_id
where p.company_id = (select my_company()) and (select my_role()) = 'owner' and u.email is not null
  and (m.role <> 'staff_viewer' or m.staff_id is not null)
  and not exists (select from members where user_id = m.user_id and status = 'active' offset 0)
  and not exists (select from members where company_id = m.company_id and staff_id = m.staff_id and status <> 'revoked' offset 0);

create view paused_member_rows with (security_invoker) as
select m.*, p.backup_at from member_pauses p, lateral (select * from member_rows where id = p.id offset 0) m;
grant select on member_pauses, paused_member_rows to timesheet_runtime;

create function end_pauses() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if my_role() is distinct from 'owner' then perform refuse('not_permitted'); end if;
  delete from private.paused_members where company_id = my_company();
end $$;
