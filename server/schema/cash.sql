call private.protect('cash_accounts', $$(select can_view('cash')) or id = (select my_box())$$, $$(select can_edit('cash'))$$);
grant select, insert (name, type, opening_balance, active), update (name, type, opening_balance, active, version), delete
  on cash_accounts to timesheet_runtime;
call private.keep_versions('cash_accounts');
call private.track('cash_accounts', readers => '{cash}', editor => 'cash', shown => '{name,type,active}',
  decimals => '{opening_balance}', hidden => '{added_on,opens_on}');

-- Not a default, since an account that the first release deleted is put back with only its `created_at`.
create function private.date_account() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.added_on := (select new.created_at at time zone time_zone from companies where id = new.company_id)::date;
  return new;
end $$;
create trigger date_account before insert on cash_accounts for each row when (new.added_on is null)
  execute function private.date_account();

call private.protect('account_totals', $$(select can_view('cash')) or cash_account_id = (select my_box())$$);
call private.protect('book_totals', $$(select can_view('cash'))$$);
grant select on account_totals, book_totals to timesheet_runtime;
call private.keep_totals('cash_accounts', 'account_totals', 'cash_account_id');

-- What the holder of a cash box writes, and what they read row by row.
create function is_petty(kind text, advance boolean) returns boolean language sql immutable
return kind = 'other_expense' or kind = 'staff_payment' and advance;
create function shown_to_holder(kind text, advance boolean) returns boolean language sql immutable
return is_petty(kind, advance) or kind in ('other_income', 'transfer');

-- A payment is its movement: there is no second row to keep in step.
call private.protect('cash_movements',
  $$(select can_view('cash')) or cash_account_id = (select my_box()) and shown_to_holder(kind, advance)$$,
  $$(select can_edit('cash')) and array[party_module(kind)] <@ (select my_modules('view'))
    or cash_account_id = (select my_box()) and created_by = (select my_user_id()) and is_petty(kind, advance)
       and not already_counted and (staff_id is null or (select can_view('timesheet', 'staff')))
       and (project_id is null or (select can_view('timesheet', 'taken', 'given')))$$);
alter table cash_movements
  alter column created_by set default coalesce(nullif(current_setting('app.writing_user', true), '')::uuid, my_user_id()),
  alter column first_change set default coalesce(nullif(current_setting('app.change_id', true), '')::bigint, current_change());
grant select,
  insert (cash_account_id, direction, amount, date, kind, staff_id, contractor_id, project_id, assignment_id,
          transfer_pair_id, description, already_counted, advance, category, before_count, pay_run_id),
  update (cash_account_id, direction, amount, date, kind, staff_id, contractor_id, project_id, assignment_id,
          description, already_counted, advance, category, before_count, version),
  delete on cash_movements to timesheet_runtime;
call private.keep_versions('cash_movements');
call private.after_changes('cash_movements', 'guard_dates');
call private.track('cash_movements', readers => '{cash}', editor => 'cash',
  shown => '{cash_account_id,direction,date,kind,staff_id,contractor_id,project_id,assignment_id,ref_id,transfer_pair_id,
             description,already_counted,advance,category,before_count}',
  decimals => '{amount}', masked => '{"cash_account_id": "cash", "already_counted": "cash", "before_count": "cash"}',
  hidden => '{cash_effect,pay_run_id,created_by,first_change,early_seq}',
  kind_column => 'kind', party_reads => true,
  kinds => '{staff_payment,collection,contractor_payment,other_income,other_expense,transfer}');
call private.undoable('cash_movements', '{create,update}');

-- An assignment implies its project, and belongs to the contractor who is paid.
create function private.place_payment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  job assignments;
begin
  select * into job from assignments where company_id = new.company_id and id = new.assignment_id;
  if not found or new.kind <> 'contractor_payment' or not can_view('given') and my_company() is not null then
    return new; -- A constraint or policy refuses it, without telling anything about the assignment.
  end if;
  if job.contractor_id <> new.contractor_id then
    perform refuse('other_contractors_work', 'assignment_id', jsonb_build_object('assignment_id', job.id));
  end if;
  -- A payment that is put back follows its assignment, as it would have had it stayed.
  if new.project_id is distinct from job.taken_project_id and new.project_id is distinct from old.project_id
     and new.project_id is not null and private.undoing() is null then
    perform refuse('work_of_other_project', 'project_id', jsonb_build_object('assignment_id', job.id));
  end if;
  new.project_id := job.taken_project_id;
  return new;
end $$;
create trigger place_payment before insert or update on cash_movements for each row
  when (new.assignment_id is not null) execute function private.place_payment();

create function private.carry_payments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.contractor_id <> old.contractor_id
     and exists (select from cash_movements where company_id = new.company_id and assignment_id = new.id) then
    perform refuse('paid_work_cannot_move', 'contractor_id');
  end if;
  update cash_movements set project_id = new.taken_project_id
  where company_id = new.company_id and assignment_id = new.id and project_id is distinct from new.taken_project_id;
  return null;
end $$;
create trigger carry_payments after update on assignments for each row execute function private.carry_payments();

create function private.guard_transfer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform case when count(*) <> 2 or sum(cash_effect) <> 0 or min(date) <> max(date) then refuse('transfer_has_two_legs')
               when count(distinct cash_account_id) = 1 then refuse('same_account', 'cash_account_id') end
  from cash_movements
  where company_id = coalesce(new.company_id, old.company_id)
    and transfer_pair_id = coalesce(new.transfer_pair_id, old.transfer_pair_id)
  having count(*) > 0;
  return null;
end $$;
-- Row triggers run when the statement ends, so both legs must be written by one statement.
create trigger guard_new_transfer after insert on cash_movements for each row
  when (new.kind = 'transfer') execute function private.guard_transfer();
create trigger guard_old_transfer after update or delete on cash_movements for each row
  when (old.kind = 'transfer') execute function private.guard_transfer();

-- A movement that the opening balance already includes leaves the balance alone.
create function account_balance(opening numeric, money_in numeric, money_out numeric, counted numeric) returns numeric
language sql immutable return opening - counted + money_in - money_out;

create function private.balance_of(company uuid, account uuid) returns numeric language sql stable
return (select account_balance(a.opening_balance, t.money_in, t.money_out, t.counted) from cash_accounts a, account_totals t
        where a.company_id = company and a.id = account and t.company_id = company and t.cash_account_id = account);

create function private.guard_closing() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform case when tg_op = 'INSERT' or old.active then refuse('account_not_empty', 'active')
               else refuse('account_closed', 'opening_balance', jsonb_build_object('name', new.name)) end
  -- A new account has no totals yet.
  where coalesce((select account_balance(new.opening_balance, money_in, money_out, counted) from account_totals
                  where company_id = new.company_id and cash_account_id = new.id), new.opening_balance) <> 0;
  return null;
end $$;
create trigger stay_empty after insert or update on cash_accounts for each row when (not new.active)
  execute function private.guard_closing();

-- Judges what one statement did to each account.
create function private.guard_accounts(added cash_movements[], removed cash_movements[]) returns void language plpgsql as $$
declare
  change record;
  account cash_accounts;
begin
  for change in
    select company_id, cash_account_id, sum(sign * cash_effect) filter (where already_counted) as counted,
           max(date) filter (where already_counted and sign = 1) as last_counted
    from (select *, 1 as sign from unnest(added) union all select *, -1 from unnest(removed)) movements
    group by company_id, cash_account_id
  loop
    select * into account from cash_accounts where company_id = change.company_id and id = change.cash_account_id;
    if change.last_counted > account.added_on then
      perform refuse('counted_after_opening', 'already_counted', jsonb_build_object(
        'cash_account_id', account.id, 'date', change.last_counted, 'added_on', account.added_on));
    end if;
    -- It moves the book's opening line, and with it every balance in the closed part.
    if change.counted <> 0 then
      perform private.require_open_account(account, 'already_counted');
    end if;
    if not account.active and private.balance_of(account.company_id, account.id) <> 0 then
      perform refuse('account_closed', 'cash_account_id', jsonb_build_object('cash_account_id', account.id, 'name', account.name));
    end if;
  end loop;
end $$;

create function private.add_to_cash_totals(movements cash_movements[], sign int) returns void language plpgsql as $$
begin
  update account_totals t
  set money_in = t.money_in + sign * d.money_in, money_out = t.money_out + sign * d.money_out,
      counted = t.counted + sign * d.counted
  from (select company_id, cash_account_id, sum(greatest(cash_effect, 0)) as money_in, sum(greatest(-cash_effect, 0)) as money_out,
               coalesce(sum(cash_effect) filter (where already_counted), 0) as counted
        from unnest(movements) group by company_id, cash_account_id) d
  where t.company_id = d.company_id and t.cash_account_id = d.cash_account_id;

  insert into book_totals as t
  select company_id, cash_account_id, date, kind, direction, sign * count(*), sign * sum(cash_effect)
  from unnest(movements) group by company_id, cash_account_id, date, kind, direction
  on conflict on constraint book_totals_pkey do update set lines = t.lines + excluded.lines, amount = t.amount + excluded.amount;

  update staff_totals t set paid = t.paid - sign * d.cash_effect
  from (select company_id, staff_id, sum(cash_effect) as cash_effect from unnest(movements)
        where kind = 'staff_payment' group by company_id, staff_id) d
  where t.company_id = d.company_id and t.staff_id = d.staff_id;

  update project_totals t set collected = t.collected + sign * d.cash_effect
  from (select company_id, project_id, sum(cash_effect) as cash_effect from unnest(movements)
        where kind = 'collection' group by company_id, project_id) d
  where t.company_id = d.company_id and t.project_id = d.project_id;
end $$;

create function private.total_movements() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  added cash_movements[];
  removed cash_movements[];
begin
  if tg_op <> 'DELETE' then
    added := array(select n::cash_movements from new_rows n);
    perform private.add_to_cash_totals(added, 1);
  end if;
  if tg_op <> 'INSERT' then
    removed := array(select o::cash_movements from old_rows o);
    perform private.add_to_cash_totals(removed, -1);
  end if;
  perform private.hold_counts(added, removed);
  perform private.guard_accounts(added, removed);
  return null;
end $$;
call private.after_changes('cash_movements', 'total_movements');

-- A party's payments for whoever may see that party, with or without `cash`, and so without the account.
create view payments with (security_barrier) as
select id, kind, direction, amount, cash_effect, date, ref_id, project_id, assignment_id, description, seq
from cash_movements
where company_id = (select my_company()) and ref_id is not null
  and (array[party_module(kind)] <@ (select my_modules('view')) or staff_id = (select my_staff_id()));

create view private.named_movements as
select m.*, (select name from private.names where company_id = m.company_id and id = m.ref_id) as party_name,
  (select (select name from private.names where company_id = other.company_id and id = other.cash_account_id)
   from cash_movements other
   where other.company_id = m.company_id and other.transfer_pair_id = m.transfer_pair_id and other.id <> m.id) as other_account
from cash_movements m;

-- `cash` shows the other party's name and nothing else about them.
create view movement_parties with (security_barrier) as
select id, party_name as name from private.named_movements
where company_id = (select my_company())
  and ((select can_view('cash'))
       or cash_account_id = (select my_box()) and is_petty(kind, advance) and (select can_view('timesheet', 'staff')));

create view account_holders with (security_barrier) as
select m.cash_account_id, coalesce(m.name, u.email, '') as name, m.seq
from members m left join private.users u on u.id = m.user_id
where m.company_id = (select my_company()) and m.status <> 'revoked' and m.cash_account_id is not null
  and ((select can_view('cash')) or m.cash_account_id = (select my_box()));

-- A place after every `seq` of a day, such as that of a count which stands after all its movements.
create function day_end() returns bigint language sql immutable return 1000000000000000;

create view cash_account_rows with (security_invoker) as
select a.id, a.name, a.type, a.opening_balance, a.active, a.added_on,
       account_balance(a.opening_balance, t.money_in, t.money_out, t.counted) as balance, t.counted as already_counted,
       (select string_agg(name, ', ' order by seq) from account_holders h where h.cash_account_id = a.id) as holder_name,
       (select json_build_object('date', date, 'place', place, 'at_day_end', place = day_end(), 'difference', difference::text)
        from count_totals c where c.cash_account_id = a.id order by date desc limit 1) as last_count,
       a.seq, a.version
from cash_accounts a
join account_totals t on t.company_id = a.company_id and t.cash_account_id = a.id;

create view movement_rows with (security_invoker) as
select m.id, m.cash_account_id, m.direction, m.amount, m.date, m.kind, m.ref_id,
       -- Where the member may read the person, that is the shorter way.
       case when m.ref_id is not null then coalesce((select s.name from staff s where s.id = m.staff_id),
                                                    (select p.name from movement_parties p where p.id = m.id)) end as party_name,
       m.project_id, m.assignment_id, m.transfer_pair_id,
       case m.kind when 'transfer' then (select other.cash_account_id from cash_movements other
                                         where other.transfer_pair_id = m.transfer_pair_id and other.id <> m.id) end as other_account_id,
       m.description, m.already_counted, m.advance, m.category, m.before_count, coalesce(m.early_seq, m.seq)::float8 as place,
       m.kind = 'transfer' and exists (select from cash_movements other where other.transfer_pair_id = m.transfer_pair_id
                                       and other.id <> m.id and other.already_counted offset 0) as other_counted,
       m.created_by, (select my_authors()) ->> m.created_by::text as created_by_name, m.seq, m.version
from cash_movements m;
grant select on payments, movement_parties, account_holders, cash_account_rows, movement_rows to timesheet_runtime;
