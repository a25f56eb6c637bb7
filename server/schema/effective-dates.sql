-- An edit that changes money has a date. It is no column of the row, so the request names it before it writes.

-- `fields` are those that the edit sets. A row cannot tell, where one is set to today's value from an earlier day.
create function date_changes(day date, fields text[]) returns void language sql
begin atomic
  select set_config('app.effective_date', day::text, true), set_config('app.dated_fields', fields::text, true);
end;

create function private.given_date() returns date language sql stable
return nullif(current_setting('app.effective_date', true), '')::date;

-- What a field holds from the edit's date: its new value if the edit sets it, or else what it held on that day.
create function private.dated_value(field text, fresh numeric, former numeric, on_day numeric) returns numeric language sql stable
return case when fresh is distinct from former or field = any (nullif(current_setting('app.dated_fields', true), '')::text[])
            then fresh else on_day end;

-- The edit's date, which may not lie before `earliest`. Left out, it is today, or `latest` if that is later: a move of the
-- time zone can leave saved changes after today.
create function private.effective_date(company uuid, earliest date, latest date) returns date language plpgsql stable as $$
declare
  given constant date := private.given_date();
  today constant date := private.today_of(company);
begin
  if given > today then
    perform refuse('future_date', 'effective_date');
  elsif given < earliest then
    perform refuse('dated_too_early', 'effective_date', jsonb_build_object('date', earliest));
  end if;
  return coalesce(given, greatest(today, earliest, latest));
end $$;

-- Points at the date if one was given, and otherwise at the field that changes.
create function private.require_open_change(company uuid, day date, field text) returns void language plpgsql stable as $$
begin
  perform private.require_open(company, day, case when private.given_date() is null then field else 'effective_date' end);
end $$;

create function private.first_open_day(company uuid) returns date language sql stable
return (select closed_through + 1 from companies where id = company);
