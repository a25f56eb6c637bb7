call private.protect('progress_entries', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (assignment_id, date, amount, description), update (assignment_id, date, amount, description, version),
  delete on progress_entries to timesheet_runtime;
call private.keep_versions('progress_entries');
call private.after_changes('progress_entries', 'guard_dates');
call private.track('progress_entries', readers => '{given}', editor => 'given', shown => '{assignment_id,date,description}',
  decimals => '{amount}');
call private.undoable('progress_entries', '{create,update}');

create function private.require_within_agreed(job assignments, code text, field text) returns void language plpgsql as $$
begin
  perform refuse(code, field, jsonb_build_object('progress', sum(amount)::text, 'agreed', job.agreed_amount::text))
  from progress_entries where company_id = job.company_id and assignment_id = job.id
  having sum(amount) > job.agreed_amount;
end $$;

create function private.guard_progress() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.require_within_agreed(job, 'progress_past_agreed', 'amount')
  from assignments job where company_id = new.company_id and id = new.assignment_id;
  return null;
end $$;
create trigger guard_progress after insert or update on progress_entries for each row
  execute function private.guard_progress();

-- Progress goes wherever its job goes, and so out of a closed statement.
create function private.guard_measured_job() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.require_within_agreed(new, 'agreed_below_progress', 'agreed_amount');
  if (new.contractor_id, new.taken_project_id) is distinct from (old.contractor_id, old.taken_project_id) then
    perform private.require_open(new.company_id, min(date))
    from progress_entries where company_id = new.company_id and assignment_id = new.id;
  end if;
  return null;
end $$;
create trigger guard_measured_job after update on assignments for each row execute function private.guard_measured_job();

create view progress_rows with (security_invoker) as
select p.id, p.assignment_id, left(a.description, 200) as job, a.contractor_id, a.taken_project_id, p.date, p.amount,
       p.description, p.seq, p.version
from progress_entries p
join assignments a on a.company_id = p.company_id and a.id = p.assignment_id;
grant select on progress_rows to timesheet_runtime;
