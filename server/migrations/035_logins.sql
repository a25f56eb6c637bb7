-- An owner's recovery code never expires.
alter table private.codes alter column expires_at drop not null;

-- What Home says while the owner has no working recovery code. Without a row it offers a first one.
create table private.recovery_prompts (
  company_id uuid primary key references companies on delete cascade,
  prompt text not null check (prompt in ('declined', 'void'))
);

-- Enough to end a session and not to use it, so a device may keep it after signing out.
alter table private.sessions add column id uuid not null unique default gen_random_uuid();

-- Tells a device that the drafts which it holds can go. A company that is merely missing may yet be restored.
create table private.deleted_companies (id_hash text primary key);

-- A company that was given no name took the start of its owner's e-mail.
alter table companies add column needs_name boolean not null default false;
update companies c set needs_name = true from private.users u where u.id = c.owner_id and c.name = split_part(u.email, '@', 1);

-- Few days have a note, so looking for one costs next to nothing.
create index entries_with_notes on timesheet_entries (company_id, id) where note is not null;

-- A person keeps their newest login, or their newest invitation if they have no login.
create temporary table second_logins on commit drop as
select company_id, id, user_id
from (select *, row_number() over (partition by company_id, staff_id order by status = 'active' desc, seq desc) as place
      from members where staff_id is not null and status <> 'revoked') ranked
where place > 1;
update members m set status = 'revoked', version = version + 1 from second_logins s where (m.company_id, m.id) = (s.company_id, s.id);
delete from private.sessions where (company_id, member_id) in (select company_id, id from second_logins);
delete from private.codes where (company_id, member_id) in (select company_id, id from second_logins);
create unique index "staff_id:person_has_login" on members (company_id, staff_id) where status <> 'revoked' and staff_id is not null;

select format('Removed the access of %s to company %s: the same person has a newer login.', to_json(u.email), s.company_id) as notice
from second_logins s join private.users u on u.id = s.user_id order by s.company_id, u.email;
