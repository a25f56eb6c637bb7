-- A count says what an account really held. Its difference from the book is a line there, and takes up every change
-- before it, so that the cash since stays as it is.
call private.protect('cash_counts', $$(select can_view('cash')) or cash_account_id = (select my_box())$$, $$(select can_edit('cash'))$$);
grant select, insert (cash_account_id, date, balance), update (balance, version), delete on cash_counts to timesheet_runtime;
call private.keep_versions('cash_counts');
call private.after_changes('cash_counts', 'guard_dates');
call private.track('cash_counts', readers => '{cash}', editor => 'cash', shown => '{cash_account_id,date}',
  decimals => '{balance,first_difference}', hidden => '{place,created_by}');
call private.undoable('cash_counts', '{create,update}');

call private.protect('count_totals', $$(select can_view('cash')) or cash_account_id = (select my_box())$$);
-- Not for a holder, who would read single wages here.
call private.protect('count_changes', $$(select can_view('cash'))$$);
grant select on count_totals, count_changes to timesheet_runtime;

-- How many places in the order of saves a count keeps free before itself.
create function private.room_before_count() returns int language sql immutable return 1000;

-- The count that takes up a change at this place in a book.
create function private.count_after(company uuid, account uuid, day date, spot bigint) returns setof count_totals
language sql stable
begin atomic
  select * from count_totals c where c.company_id = company and c.cash_account_id = account and (c.date, c.place) > (day, spot)
  order by c.date, c.place limit 1;
end;

-- What a count finds against the book without any other count of its day. It works back from the next count, or from today.
create function private.difference_of(counted cash_counts) returns numeric language plpgsql as $$
declare
  later count_totals;
begin
  select * into later from private.count_after(counted.company_id, counted.cash_account_id, counted.date, day_end());
  return counted.balance
    - coalesce((select balance - later.difference from cash_counts where company_id = later.company_id and id = later.id),
               private.balance_of(counted.company_id, counted.cash_account_id))
    + coalesce((select sum(cash_effect) from cash_movements
                where company_id = counted.company_id and cash_account_id = counted.cash_account_id and not already_counted
                  and date between counted.date and coalesce(later.date, 'infinity')
                  and (date, coalesce(early_seq, seq)) > (counted.date, counted.place)
                  and (later.id is null or (date, coalesce(early_seq, seq)) < (later.date, later.place))), 0)
    + coalesce((select difference from count_totals
                where company_id = counted.company_id and cash_account_id = counted.cash_account_id and date = counted.date), 0);
end $$;

-- A second count of a day is written over the first, and is as new as any other.
create function private.place_count() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if private.undoing() is not null then return new; end if;
  new.seq := (select max(nextval('save_order')) from generate_series(0, private.room_before_count()));
  new.place := case when new.date < private.today_of(new.company_id) then day_end() else new.seq end;
  new.first_difference := coalesce(private.difference_of(new), 0); -- An unknown account is refused by the key.
  new.created_by := my_user_id();
  new.created_at := clock();
  return new;
end $$;
create trigger place_count before insert or update on cash_counts for each row execute function private.place_count();

create function private.keep_count() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  counted constant cash_counts := case tg_op when 'DELETE' then old else new end;
  account cash_accounts;
  former numeric;
  found_now numeric := 0;
  explained numeric;
begin
  select * into account from cash_accounts where company_id = counted.company_id and id = counted.cash_account_id;
  if tg_op <> 'DELETE' then
    if new.date < greatest(account.added_on, account.opens_on) then
      perform refuse('count_before_account', 'date', jsonb_build_object('added_on', greatest(account.added_on, account.opens_on)));
    end if;
    found_now := private.difference_of(new);
  end if;
  delete from count_totals t where company_id = counted.company_id and id = counted.id returning t.difference into former;

  if tg_op <> 'DELETE' then
    -- One that is put back may find that the book has changed while it was gone.
    select new.first_difference + coalesce(sum(amount), 0) into explained from count_changes
    where company_id = new.company_id and count_seq = new.seq;
    insert into count_totals values (new.company_id, new.id, new.cash_account_id, new.date, new.place, new.seq, explained);
    insert into count_changes (company_id, cash_account_id, count_seq, user_id, action, kind, row_id, date, amount)
    select new.company_id, new.cash_account_id, new.seq, my_user_id(), 'update', 'count', new.id, new.date, found_now - explained
    where found_now <> explained;
  end if;

  insert into count_changes (company_id, cash_account_id, count_seq, user_id, action, kind, row_id, date, amount)
  select company_id, cash_account_id, count_seq, my_user_id(), case tg_op when 'INSERT' then 'create' else lower(tg_op) end,
         'count', counted.id, counted.date, amount
  from private.count_after(counted.company_id, counted.cash_account_id, counted.date, day_end()),
       (values (coalesce(former, 0) - found_now)) shift (amount)
  where amount <> 0;

  if not account.active and private.balance_of(account.company_id, account.id) <> 0 then
    perform refuse('account_closed', 'balance', jsonb_build_object('name', account.name));
  end if;
  return null;
end $$;
create trigger keep_count after insert or update or delete on cash_counts for each row execute function private.keep_count();

-- A movement that is to stand before a count that was saved earlier takes one of the count's free places.
-- So does one that is already counted, since it moved before the account was added.
create function private.place_movement() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  count_place bigint;
  taken bigint[];
begin
  if (new.cash_account_id, new.date, new.before_count, new.already_counted)
     = (old.cash_account_id, old.date, old.before_count, old.already_counted) then
    return new;
  end if;
  select place into count_place from count_totals
  where company_id = new.company_id and cash_account_id = new.cash_account_id and date = new.date and place < new.seq
    and (new.before_count or new.already_counted);
  if count_place is null and (private.undoing() is null or new.early_seq is null) then
    new.early_seq := null;
    return new;
  end if;
  taken := array(select early_seq from cash_movements
                 where company_id = new.company_id and cash_account_id = new.cash_account_id and date = new.date
                   and early_seq is not null and id <> new.id);
  -- One that comes back keeps its place, unless another has taken it.
  if private.undoing() is not null and new.early_seq is not null and new.early_seq <> all (taken) then return new; end if;
  new.early_seq := (select greatest(max(seq) + 1, count_place - private.room_before_count()) from unnest(taken) seq
                    where seq < count_place);
  if new.early_seq = count_place then perform refuse('too_many_before_count'); end if;
  return new;
end $$;
create trigger place_new_movement before insert on cash_movements for each row
  when (new.before_count or new.already_counted) execute function private.place_movement();
create trigger place_old_movement before update on cash_movements for each row
  when (new.before_count or new.already_counted or old.early_seq is not null) execute function private.place_movement();

-- Hands what one statement did to movements to the counts that they stand before.
create function private.hold_counts(added cash_movements[], removed cash_movements[]) returns void language plpgsql as $$
begin
  if not exists (select from (select distinct company_id, cash_account_id from unnest(added || removed)) a
                 where exists (select from count_totals c
                               where c.company_id = a.company_id and c.cash_account_id = a.cash_account_id offset 0)) then
    return;
  end if;
  insert into count_changes (company_id, cash_account_id, count_seq, user_id, action, kind, row_id, date, amount)
  select m.company_id, m.cash_account_id, c.count_seq, (select my_user_id()),
         case when removed is null then 'create' when added is null then 'delete' else 'update' end,
         (array_agg(m.kind order by sign desc))[1], m.id, (array_agg(m.date order by sign desc))[1], -sum(sign * cash_effect)
  from (select *, 1 as sign from unnest(added) union all select *, -1 from unnest(removed)) m,
       private.count_after(m.company_id, m.cash_account_id, m.date, coalesce(m.early_seq, m.seq)) c
  where not already_counted
  group by m.company_id, m.cash_account_id, c.count_seq, m.id having sum(sign * cash_effect) <> 0
  order by min(m.seq);
end $$;

create function private.hold_first_count() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into count_changes (company_id, cash_account_id, count_seq, user_id, action, kind, row_id, amount)
  select company_id, cash_account_id, count_seq, my_user_id(), 'update', 'opening', new.id, old.opening_balance - new.opening_balance
  from private.count_after(new.company_id, new.id, '-infinity', 0);
  return null;
end $$;
create trigger hold_first_count after update on cash_accounts for each row
  when (new.opening_balance <> old.opening_balance) execute function private.hold_first_count();

create function private.shift_differences() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not exists (select from new_rows) then return null; end if;
  update count_totals t set difference = t.difference + shift.amount
  from (select company_id, cash_account_id, count_seq, sum(amount) as amount from new_rows
        group by company_id, cash_account_id, count_seq) shift
  where t.company_id = shift.company_id and t.cash_account_id = shift.cash_account_id and t.count_seq = shift.count_seq;
  return null;
end $$;
create trigger shift_differences after insert on count_changes referencing new table as new_rows
  for each statement execute function private.shift_differences();

-- A difference is money in or out, with no project.
create function private.add_differences(counts count_totals[], sign int) returns void language plpgsql as $$
begin
  update account_totals t set money_in = t.money_in + sign * d.money_in, money_out = t.money_out + sign * d.money_out
  from (select company_id, cash_account_id, sum(greatest(difference, 0)) as money_in, sum(greatest(-difference, 0)) as money_out
        from unnest(counts) group by company_id, cash_account_id) d
  where t.company_id = d.company_id and t.cash_account_id = d.cash_account_id;

  insert into book_totals as t
  select company_id, cash_account_id, date, 'count', case when difference < 0 then 'out' else 'in' end, sign, sign * difference
  from unnest(counts)
  on conflict on constraint book_totals_pkey do update set lines = t.lines + excluded.lines, amount = t.amount + excluded.amount;
end $$;

create function private.total_differences() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then perform private.add_differences(array(select o::count_totals from old_rows o), -1); end if;
  if tg_op <> 'DELETE' then perform private.add_differences(array(select n::count_totals from new_rows n), 1); end if;
  return null;
end $$;
call private.after_changes('count_totals', 'total_differences');
call private.keep_costs('count_totals', $$
  select company_id, null::uuid, case when difference < 0 then 'expenses' else 'other_income' end, abs(difference)
  from changed where difference <> 0$$);

create function private.guard_difference() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.require_open(new.company_id, new.date, null);
  return null;
end $$;
create trigger guard_difference after update on count_totals for each row when (new.difference <> old.difference)
  execute function private.guard_difference();

create view cash_count_rows with (security_invoker) as
select c.id, c.cash_account_id, c.date, c.balance, (select difference from count_totals t where t.id = c.id) as difference,
       c.first_difference, c.place::float8, c.place = day_end() as at_day_end,
       c.created_by, (select my_authors()) ->> c.created_by::text as created_by_name, c.created_at, c.seq, c.version
from cash_counts c;

create view count_change_rows with (security_invoker) as
select count_seq, seq, at, (select my_authors()) ->> user_id::text as changed_by_name, action, kind, row_id, date, amount
from count_changes;
grant select on cash_count_rows, count_change_rows to timesheet_runtime;

create view private.count_lines as
select t.*, (select json_build_object('balance', c.balance::text, 'created_by_name', (select my_authors()) ->> c.created_by::text)
             from cash_counts c where c.company_id = t.company_id and c.id = t.id) as facts
from count_totals t;
