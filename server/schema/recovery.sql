-- The owner's recovery code is their row in `private.codes`, so it is redeemed like any code for a forgotten password.
call private.after_changes('private.recovery_prompts', 'revise');

-- Null for all but the owner.
create function my_recovery_code_state() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select coalesce((select 'made' from private.codes where company_id = me.company_id and member_id = me.id and not used),
                          (select prompt from private.recovery_prompts where company_id = me.company_id), 'none')
          from private.me where role = 'owner');
end $$;

create procedure private.set_recovery_prompt(company uuid, new_prompt text) language sql
begin atomic
  insert into private.recovery_prompts values (company, new_prompt) on conflict (company_id) do update set prompt = excluded.prompt;
end;

create function issue_recovery_code(hash text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if my_role() is distinct from 'owner' then perform refuse('not_permitted'); end if;
  insert into private.codes (company_id, member_id, code_hash) select company_id, id, hash from private.me
  on conflict (company_id, member_id) do update set code_hash = excluded.code_hash, used = false;
  -- For when it has been used.
  call private.set_recovery_prompt(company, 'void');
end $$;

create function decline_recovery_code() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if my_role() is distinct from 'owner' then perform refuse('not_permitted'); end if;
  if my_recovery_code_state() <> 'made' then call private.set_recovery_prompt(company, 'declined'); end if;
end $$;

-- After a restore. Every owner is asked, since the backup knows nothing of the codes that were made after it.
create procedure private.ask_for_new_recovery_codes() language sql
begin atomic
  insert into private.recovery_prompts select id, 'void' from companies on conflict (company_id) do update set prompt = excluded.prompt;
end;
