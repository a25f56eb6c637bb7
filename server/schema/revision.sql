-- Whoever changes a company's rows changes its revision, in the same transaction. `begin_request` reads it.
create function private.revise() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  changed uuid[];
  company uuid;
begin
  if tg_op = 'DELETE' then
    changed := array(select distinct company_id from old_rows);
  else
    changed := array(select distinct company_id from new_rows);
  end if;
  foreach company in array changed loop
    continue when current_setting('app.revised', true) = company::text;
    perform set_config('app.revised', company::text, true);
    insert into private.revisions (company_id) select id from companies where id = company
    on conflict (company_id) do update set nonce = excluded.nonce;
  end loop;
  return null;
end $$;

-- The part of `begin_request` that an idle screen needs. No row means no valid session.
create function private.find_revision(token_hash text) returns table (revision text, session_is_idle boolean)
language plpgsql as $$
begin
  perform set_config('app.token_hash', token_hash, true);
  return query select private.revision_of(me.company_id, private.today_of(me.company_id)), me.session_is_idle from private.me;
end $$;

-- A new table joins by itself. History and totals only follow the others, and the owner sees a code's expiry and who is paused.
do $$
declare
  target regclass;
begin
  for target in
    select c.oid from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attname = 'company_id'
    where c.relkind = 'r' and private.is_ours(c.oid)
      and (c.relnamespace = 'public'::regnamespace and c.relname !~ '^history|_totals$'
           or c.oid in ('private.codes'::regclass, 'private.paused_members'::regclass))
  loop
    call private.after_changes(target, 'revise');
  end loop;
end $$;
