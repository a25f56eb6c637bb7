-- What a job was on any day: its terms, and whether it was Done.

-- By how much an agreed amount changed on a later day. The first amount is the agreed one less these.
-- One that its job's date has overtaken stands at that date, so closed books lock it through the job.
call private.protect('assignment_revisions', $$(select can_view('given'))$$);
grant select on assignment_revisions to timesheet_runtime;
-- Shown to no one, since the assignment's own row tells the change. They come back with a deleted assignment.
call private.track('assignment_revisions', readers => '{}', editor => 'given', shown => '{}',
  hidden => '{assignment_id,date,amount,former,revised}');

-- Returns a table so that the planner inlines it.
create function job_terms_on(job assignments, day date) returns table (agreed_amount numeric, quantity numeric, unit_price numeric)
language sql stable as $$
  select job.agreed_amount - amount,
         case when former is null then job.quantity else (former ->> 'quantity')::numeric end,
         case when former is null then job.unit_price else (former ->> 'unit_price')::numeric end
  from (select coalesce(sum(r.amount), 0) as amount,
               (array_agg(r.former order by r.date, r.seq) filter (where r.former is not null))[1] as former
        from assignment_revisions r where r.company_id = job.company_id and r.assignment_id = job.id and r.date > day) later
$$;

create function private.is_done_on(status text, date date, done_on date, was_done datemultirange, day date) returns boolean
language sql immutable return date <= day and (status = 'done' and coalesce(done_on, date) <= day or was_done @> day);

-- New terms hold from their date until the next revision, which keeps its own.
create function private.revise_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := new.company_id;
  revised_on constant date[] := array(select date from assignment_revisions where company_id = company and assignment_id = new.id
                                      order by date desc);
  day date;
  held record;
  fresh assignments := new;
  change numeric;
begin
  if private.undoing() is not null then return new; end if; -- It brings the revisions back itself.
  select * into held from job_terms_on(old, coalesce(private.given_date(), 'infinity'));
  fresh.agreed_amount := private.dated_value('agreed_amount', new.agreed_amount, old.agreed_amount, held.agreed_amount);
  fresh.quantity := private.dated_value('quantity', new.quantity, old.quantity, held.quantity);
  fresh.unit_price := private.dated_value('unit_price', new.unit_price, old.unit_price, held.unit_price);
  change := fresh.agreed_amount - held.agreed_amount;
  if change = 0 and (fresh.quantity, fresh.unit_price) is not distinct from (held.quantity, held.unit_price) then return new; end if;

  day := private.effective_date(company, new.date, revised_on[1]);
  perform private.require_open_change(company, day, 'agreed_amount');
  -- On its own date a job is only corrected.
  if day > new.date or day >= any (revised_on) then
    insert into assignment_revisions (company_id, assignment_id, date, amount, former, revised)
    values (company, new.id, day, change, item_facts(held.quantity, old.unit, held.unit_price),
            item_facts(fresh.quantity, new.unit, fresh.unit_price));
  end if;

  new.effective_date := day;
  new.effective_amount := null;
  if day < revised_on[1] then
    update assignment_revisions set amount = amount - change, former = item_facts(fresh.quantity, new.unit, fresh.unit_price)
    where company_id = company and id = (select id from assignment_revisions
                                         where company_id = company and assignment_id = new.id and date > day order by date, seq limit 1);
    new.effective_amount := fresh.agreed_amount;
    new.agreed_amount := old.agreed_amount;
    new.quantity := old.quantity;
    new.unit_price := old.unit_price;
  end if;
  return new;
end $$;
create trigger revise_job before update of agreed_amount, quantity, unit_price, work_item_id on assignments for each row
  execute function private.revise_job();

-- Done, and taking that back, hold from their date on, and leave the days before it as they were.
create function private.finish_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  day date;
begin
  if private.undoing() is not null then return new; end if;
  day := private.effective_date(new.company_id, new.date, greatest(old.done_on, private.first_open_day(new.company_id)));
  perform private.require_open_change(new.company_id, day, 'status');
  if old.status = 'done' then
    new.was_done := old.was_done + datemultirange(daterange(coalesce(old.done_on, old.date), null));
  end if;
  new.was_done := new.was_done - datemultirange(daterange(day, null));
  new.done_on := case new.status when 'done' then day end;
  new.effective_date := day;
  new.effective_amount := null;
  return new;
end $$;
create trigger finish_job before update on assignments for each row
  when ((new.status = 'done') <> (old.status = 'done')) execute function private.finish_job();

-- A date that comes with no new terms could only be meant for Done, whose day does not move.
create function private.keep_done_day() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  done_since constant date := coalesce(old.done_on, old.date);
begin
  if private.given_date() <> done_since and nullif(current_setting('app.dated_fields', true), '')::text[] <@ '{status,version}' then
    perform refuse('already_done', 'effective_date', jsonb_build_object('date', done_since));
  end if;
  return new;
end $$;
create trigger keep_done_day before update on assignments for each row
  when (old.status = 'done' and new.status = 'done') execute function private.keep_done_day();
