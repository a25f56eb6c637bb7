-- No wage changes on a closed day. A first wage has no date, and reaches closed books only where the person has a day in them.
create function private.require_open_wages(changed wages[]) returns void language plpgsql stable as $$
begin
  perform private.require_open(c.id, c.closed_through, 'from_date')
  from unnest(changed) w,
       lateral (select id, closed_through from companies where id = w.company_id and closed_through is not null offset 0) c,
       lateral (select w.from_date is null or not exists (
                  select from wages earlier where earlier.company_id = c.id and earlier.staff_id = w.staff_id and earlier.id <> w.id
                                              and coalesce(earlier.from_date, '-infinity') < w.from_date) as is_first) place
  where (is_first or w.from_date <= c.closed_through)
    and (not is_first and private.undoing() is null -- A person is put back with all their wages.
         or exists (select from timesheet_entries e
                    where e.company_id = c.id and e.staff_id = w.staff_id and e.date <= c.closed_through offset 0))
    and exists (select from staff s where s.company_id = c.id and s.id = w.staff_id offset 0)
  limit 1;
end $$;

create function private.guard_wages() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op = 'INSERT' then
    perform private.require_open_wages(array(select n::wages from new_rows n));
  elsif tg_op = 'DELETE' then
    perform private.require_open_wages(array(select o::wages from old_rows o));
  else
    -- A first wage that only loses or regains its date covers the same days.
    perform private.require_open_wages(array(
      select unnest(array[o, n])
      from (select id, r::wages as o from old_rows r) former full join (select id, r::wages as n from new_rows r) fresh using (id)
      where (o).amount <> (n).amount or (o).from_date <> (n).from_date));
  end if;
  return null;
end $$;
call private.after_changes('wages', 'guard_wages');
