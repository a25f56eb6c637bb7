call private.protect('progress_entries', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (assignment_id, date, amount, quantity, description),
  update (assignment_id, date, amount, quantity, description, version), delete on progress_entries to timesheet_runtime;
call private.keep_versions('progress_entries');
call private.after_changes('progress_entries', 'guard_dates');
call private.track('progress_entries', readers => '{given}', editor => 'given', shown => '{assignment_id,date,description}',
  decimals => '{amount,quantity}', hidden => '{is_quantity_implied}');
call private.undoable('progress_entries', '{create,update}');
-- An entry may move its job's date back and revise it, and is undone with both.
call private.undoable('assignments', '{update}', beside => 'progress_entries');
call private.undoable('assignment_revisions', '{create,update}', beside => 'progress_entries');

-- No work is done before its job. An entry that is given only a value keeps the quantity that this stood for on its day.
create function private.place_progress() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- An update that finds no row would still run all of the table's triggers.
  if (new.date, new.assignment_id) is distinct from (old.date, old.assignment_id)
     and exists (select from assignments where company_id = new.company_id and id = new.assignment_id and date > new.date)
     and can_edit('given') then
    update assignments set date = new.date, done_on = case status when 'done' then coalesce(done_on, date) end
    where company_id = new.company_id and id = new.assignment_id;
  end if;

  if private.undoing() is null then
    new.is_quantity_implied := new.is_quantity_implied and new.quantity is not distinct from old.quantity;
    if new.is_quantity_implied then
      new.quantity := case new.assignment_id when old.assignment_id then old.quantity * new.amount / old.amount end;
    end if;
  end if;
  if new.quantity is null then
    new.is_quantity_implied := true;
    -- Too large a value is refused as past the agreed amount, and must not overflow first.
    select least(new.amount * terms.quantity / terms.agreed_amount, 999999999) into new.quantity
    from assignments job, job_terms_on(job, new.date) terms
    where job.company_id = new.company_id and job.id = new.assignment_id and terms.quantity > 0 and terms.agreed_amount > 0;
  end if;
  return new;
end $$;
create trigger place_progress before insert or update on progress_entries for each row execute function private.place_progress();

-- Progress stays within the amount that is agreed on `since`, and on every later day.
create function private.require_within_agreed(company uuid, job_id uuid, since date, code text, field text) returns void
language plpgsql as $$
begin
  perform refuse(code, field, jsonb_build_object('progress', progress::text, 'agreed', agreed::text, 'date', day))
  from (select day, sum(sum(done)) over so_far as progress,
               job.agreed_amount - sum(sum(revised)) over () + sum(sum(revised)) over so_far as agreed
        from assignments job,
             lateral (select date, amount as done, 0.00 as revised from progress_entries where company_id = company and assignment_id = job_id
                      union all
                      select date, 0, amount from assignment_revisions where company_id = company and assignment_id = job_id) events,
             greatest(events.date, job.date, since) day
        where job.company_id = company and job.id = job_id
        group by day, job.agreed_amount window so_far as (order by day)) days
  where progress > agreed order by day limit 1;
end $$;

create function private.guard_progress() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op = 'INSERT' or new.amount > old.amount or new.date < old.date or new.assignment_id <> old.assignment_id then
    perform private.require_within_agreed(new.company_id, new.assignment_id, new.date, 'progress_past_agreed', 'amount');
  end if;
  return null;
end $$;
-- Both guards can be put off, so that a save which changes a job with its progress is judged as a whole.
create constraint trigger guard_progress after insert or update on progress_entries deferrable for each row
  execute function private.guard_progress();

create function private.guard_measured_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  first_measured constant date := (select min(date) from progress_entries where company_id = new.company_id and assignment_id = new.id);
begin
  if first_measured is null then return null; end if;
  if (new.agreed_amount, new.effective_date, new.effective_amount) is distinct from
     (old.agreed_amount, old.effective_date, old.effective_amount) then
    perform private.require_within_agreed(new.company_id, new.id,
      case when private.undoing() is null then new.effective_date else old.effective_date end, 'agreed_below_progress', 'agreed_amount');
  end if;
  if new.date > old.date and new.date > first_measured then
    perform refuse('dated_after_progress', 'date', jsonb_build_object('date', first_measured));
  end if;
  -- Progress goes wherever its job goes, and is what the retention is held from.
  if (new.contractor_id, new.taken_project_id) is distinct from (old.contractor_id, old.taken_project_id) then
    perform private.require_open(new.company_id, first_measured);
  elsif new.retention_percent <> old.retention_percent then
    perform private.require_open(new.company_id, first_measured, 'retention_percent');
  end if;
  return null;
end $$;
create constraint trigger guard_measured_job after update on assignments deferrable for each row
  execute function private.guard_measured_job();

create view progress_rows with (security_invoker) as
select p.id, p.assignment_id, left(a.description, 200) as job, a.contractor_id, a.taken_project_id, p.date, p.amount,
       p.quantity, a.unit, a.retention_percent::float8, p.description, p.seq, p.version
from progress_entries p
join assignments a on a.company_id = p.company_id and a.id = p.assignment_id;
grant select on progress_rows to timesheet_runtime;
