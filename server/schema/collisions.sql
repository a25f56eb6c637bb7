-- Who last changed a day or deleted a person, and how. It tells no amount, so `timesheet` alone may ask.
create function last_changes(ids uuid[]) returns table (id uuid, action text, changed_by_name text, name text)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if not can_view('timesheet') then perform refuse('not_permitted'); end if;
  return query
    select wanted,
           case when h.action = 'create' then 'entered' when h.action = 'delete' then 'deleted'
                when h.before ->> 'wage_snapshot' <> h.after ->> 'wage_snapshot' then 'repriced' else 'changed' end,
           (select a.name from author_names a where a.user_id = h.user_id), h.before ->> 'name'
    from unnest(ids) wanted,
         lateral (select * from history where company_id = company and row_id between wanted and wanted
                  order by row_id desc, change_id desc, seq desc limit 1) h
    where h.entity = 'timesheet_entries' or (h.entity = 'staff' and h.action = 'delete');
end $$;
