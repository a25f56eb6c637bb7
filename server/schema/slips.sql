-- A person's standing slip with the latest cut-off before a day, the last made among equals.
create function private.standing_slip(company uuid, person uuid, before date) returns setof private.slips language sql stable
begin atomic
  select * from private.slips s
  where s.company_id = company and s.staff_id = person and s.stands and s.up_to < before
  order by s.up_to desc, s.seq desc limit 1;
end;

-- One slip a person, for their last payment of the run. It works back from the kept balance, so it reads only later rows.
create procedure private.add_slips(company uuid, run uuid, cut_off date, first_day date, settles boolean) language plpgsql as $$
declare
  moment constant bigint := nextval('save_order');
  earned_later jsonb;
  -- As a rule nothing stands after a new run, and then nobody's later lines need a look-up.
  is_followed constant boolean := private.undoing() is not null
    or exists (select from private.pay_lines where company_id = company and date > first_day);
begin
  if exists (select from private.slips where company_id = company and pay_run_id = run) then return; end if;
  -- One pass by date is quicker than a look-up for each person.
  select jsonb_object_agg(staff_id, amount) into earned_later
  from (select staff_id, sum(amount) as amount from private.pay_lines
        where company_id = company and source <> 'movement' and date > cut_off group by staff_id) people;

  insert into private.slips
  select company, run, p.staff_id, s.name, s.iban, p.id, p.date, p.seq, p.amount, start.pay_run_id,
         coalesce(start.up_to + 1, date_trunc('month', cut_off::timestamp)::date), cut_off, counted.date, counted.seq,
         t.balance - coalesce((earned_later -> p.staff_id::text)::numeric, 0) - later.paid, t.balance - later.after_the_day,
         moment, settles
  from (select distinct on (staff_id) staff_id, id, date, seq, amount from cash_movements
        where company_id = company and pay_run_id = run and kind = 'staff_payment' and direction = 'out'
        order by staff_id, date desc, seq desc) p
  left join lateral private.standing_slip(company, p.staff_id, cut_off) start on true,
  lateral (select name, iban from staff where company_id = company and id = p.staff_id offset 0) s,
  lateral (select balance from staff_totals where company_id = company and staff_id = p.staff_id offset 0) t,
  lateral (select greatest(p.date, start.paid_date) as date, greatest(p.date, start.paid_date, cut_off) as last_day,
                  case when start.paid_date > p.date then start.paid_seq else p.seq end as seq) counted,
  lateral (select coalesce(sum(amount) filter (where source = 'movement'), 0) as paid,
                  coalesce(sum(amount) filter (where date > counted.last_day), 0) as after_the_day
           from private.pay_lines
           where is_followed and company_id = company and staff_id = p.staff_id
             and case source when 'movement' then (date, seq) > (counted.date, counted.seq) else date > counted.last_day end) later;
end $$;

-- Advances settle no days, so they stand in the way only of other advances.
create procedure private.refuse_paid_since(run pay_runs) language plpgsql as $$
begin
  perform refuse('paid_since', null, jsonb_build_object('date', again.date,
                 'name', (select name from staff where company_id = run.company_id and id = again.staff_id)))
  from (select m.staff_id, m.date
        from pay_runs other, lateral (select staff_id, date from cash_movements
                                      where company_id = other.company_id and pay_run_id = other.id offset 0) m
        where other.company_id = run.company_id and other.standing_since > private.undoing()
          and (run.only_advances or not other.only_advances)
          -- As a value the list is hashed, where a join might reread it for each row.
          and (m.staff_id in (select staff_id from cash_movements where company_id = run.company_id and pay_run_id = run.id)) is true
        limit 1) again;
end $$;

-- A run that is put back keeps the slips that it had.
create function private.write_slips() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  added record;
  run pay_runs;
begin
  for added in
    select company_id, pay_run_id, min(date) as first_day, max(date) as date, max(seq) as seq, bool_and(advance) as only_advances
    from new_rows where pay_run_id is not null group by company_id, pay_run_id
  loop
    select * into strict run from pay_runs where company_id = added.company_id and id = added.pay_run_id;
    run.only_advances := coalesce(run.only_advances, added.only_advances);
    if run.standing_since is null and private.undoing() is not null then
      call private.refuse_paid_since(run);
      update private.slips set stands = not run.only_advances where company_id = run.company_id and pay_run_id = run.id;
    end if;
    update pay_runs
    set standing_since = coalesce(standing_since, nextval('save_order')), undone_on = null, only_advances = run.only_advances,
        paid_date = greatest(paid_date, added.date), paid_seq = greatest(paid_seq, added.seq)
    where company_id = run.company_id and id = run.id;
    call private.add_slips(run.company_id, run.id, run.up_to, added.first_day, not run.only_advances);
  end loop;
  return null;
end $$;
-- Triggers run in the order of their names, and this one needs the totals and the noted changes.
create trigger write_slips after insert on cash_movements referencing new table as new_rows
  for each statement execute function private.write_slips();

-- Deleting its payments by hand leaves a run's slips standing.
create function private.undo_runs() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  run record;
begin
  if private.undoing() is null then return null; end if;
  for run in select distinct company_id, pay_run_id as id from old_rows where pay_run_id is not null loop
    continue when exists (select from cash_movements where company_id = run.company_id and pay_run_id = run.id);
    update pay_runs set standing_since = null, undone_on = private.today_of(company_id)
    where company_id = run.company_id and id = run.id;
    update private.slips set stands = false where company_id = run.company_id and pay_run_id = run.id;
  end loop;
  return null;
end $$;
create trigger undo_runs after delete on cash_movements referencing old table as old_rows
  for each statement execute function private.undo_runs();

-- The lines are what changed behind the starting slip, and then the period's own. `brought_forward` is null without one.
create view private.slip_rows as
select s.payment_id as id, s.pay_run_id, s.staff_id, s.name, s.iban, s.date, s.amount, s.from_date as "from", s.up_to as "to",
       start.left_owed as brought_forward, s.left_owed as "left", nullif(s.balance, s.left_owed) as balance, s.seq,
       (select coalesce(json_agg(json_build_object(
                 'date', date, 'kind', kind, 'description', left(description, 200), 'amount', amount::text,
                 'entry', case source when 'entry' then facts end, 'movement', case source when 'movement' then facts end,
                 'presence', presence) order by date, seq, presence), '[]')
        from (select id, source, date, seq, kind, description, amount, facts, null::int as presence
              from private.lines_as_at(s.company_id, s.staff_id, least(s.from_date, start.paid_date),
                                       greatest(s.up_to, s.paid_date), s.written)
              where case source
                when 'movement' then (date, seq) <= (s.paid_date, s.paid_seq)
                                     and coalesce((date, seq) > (start.paid_date, start.paid_seq), date >= s.from_date)
                else date between s.from_date and s.up_to end
              union all
              -- A payment that was added is no late change, whatever its date.
              select id, source, date, seq, kind, description, amount, facts,
                     case when source <> 'movement' or presence <> 1 then presence end
              from private.changes_behind(s.company_id, s.staff_id, start.up_to, start.paid_date, start.paid_seq,
                                          start.written, s.written)) line
        where id <> s.payment_id) as lines,
       (select case when (min(m.date), -sum(m.cash_effect)) is distinct from (s.date, s.amount)
                    then json_build_object('date', min(m.date), 'amount', coalesce(-sum(m.cash_effect), 0.00)::text) end
        from (select * from cash_movements where company_id = s.company_id and id = s.payment_id offset 0) m
        where m.staff_id = s.staff_id) as payment_now
from private.slips s
left join lateral (select * from private.slips
                   where company_id = s.company_id and pay_run_id = s.starts_from and staff_id = s.staff_id limit 1) start on true
where s.company_id = (select my_company()) and ((select can_view('staff')) or s.staff_id = (select my_staff_id()))
  and (select standing_since is not null from pay_runs r where r.company_id = s.company_id and r.id = s.pay_run_id);

-- A function in a view reads as the member, so these views are reached through functions of the owner's.
create function slips_of_run(run uuid) returns setof private.slip_rows
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select * from private.slip_rows where pay_run_id = run order by seq;
end $$;

-- The page is found first, so that only its own lines are read.
create function slips_of_person(person uuid, before bigint, most int) returns setof private.slip_rows
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query
    select slip.* from (select pay_run_id from private.slip_rows where staff_id = person and (before is null or seq < before)
                        order by seq desc limit most) page,
         lateral (select * from private.slip_rows where pay_run_id = page.pay_run_id and staff_id = person limit 1) slip;
end $$;

-- Up to which day each person was paid. It holds no money, so that `timesheet` alone may read it.
create function paid_days(first_day date) returns table (staff_id uuid, up_to date)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  if not can_view('staff', 'timesheet') then return; end if;
  if not exists (select from pay_runs r where r.company_id = company and r.up_to >= first_day) then return; end if;
  return query select s.id, slip.up_to from staff s, private.standing_slip(company, s.id, 'infinity') slip
               where s.company_id = company and slip.up_to >= first_day;
end $$;

-- What pay day points out about a person since their last slip: changes to paid days, and an advance that may be there twice.
create view private.pay_mark_rows as
select s.id as staff_id,
       (select json_build_object('amount', sum(amount) filter (where place = 1)::text,
                                 'by', coalesce(json_agg(distinct name) filter (where name is not null), '[]'))
        from private.changes_behind(s.company_id, s.id, slip.up_to, null, null, slip.written, day_end()),
             unnest(authors) with ordinality author (id, place),
             lateral (select (select my_authors()) ->> author.id::text as name) named
        having count(*) > 0) as late,
       (select json_build_object('amount', second.amount::text, 'date', second.date, 'by', array(
                 select name from author_names
                 where user_id in (first.created_by, second.created_by) order by name))
        from cash_movements second,
             lateral (select created_by from cash_movements
                      where company_id = s.company_id and ref_id = s.id and date between second.date - 3 and second.date + 3
                        and advance and cash_effect = second.cash_effect and seq < second.seq offset 0) first
        where second.company_id = s.company_id and second.ref_id = s.id and second.advance and second.direction = 'out'
          and second.date > least(slip.up_to, (select today()) - 92) and second.seq > coalesce(slip.written, 0)
          and first.created_by <> second.created_by
        order by second.date desc limit 1) as twin_advance
from staff s left join lateral private.standing_slip(s.company_id, s.id, 'infinity') slip on true
where s.company_id = (select my_company()) and (select can_view('staff'));

create function pay_marks() returns setof private.pay_mark_rows
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query select * from (select * from private.pay_mark_rows offset 0) marks where late is not null or twin_advance is not null;
end $$;
