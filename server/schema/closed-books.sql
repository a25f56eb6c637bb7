create function private.require_open(company uuid, day date, field text default 'date') returns void
language plpgsql stable as $$
declare
  closed constant date := (select closed_through from companies where id = company);
begin
  if day <= closed then
    perform refuse('books_closed', field, jsonb_build_object('date', day, 'closed_through', closed));
  end if;
end $$;

create function private.require_not_future(company uuid, day date) returns void language plpgsql stable as $$
begin
  if day > private.today_of(company) then
    perform refuse('future_date', 'date', jsonb_build_object('date', day));
  end if;
end $$;

-- For tables whose rows stand at a `date`: nothing after today, and no change in closed books.
create function private.guard_dates() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then
    perform private.require_open(company_id, min(date)) from old_rows group by company_id;
  end if;
  if tg_op = 'INSERT' then
    perform private.require_not_future(company_id, max(date)), private.require_open(company_id, min(date))
    from new_rows group by company_id;
  elsif tg_op = 'UPDATE' then
    -- Only a date that is being set: a change of time zone can leave a saved one after today.
    perform private.require_not_future(company_id, max(date)), private.require_open(company_id, min(date))
    from (select company_id, id, date from new_rows except select company_id, id, date from old_rows) moved
    group by company_id;
  end if;
  return null;
end $$;
