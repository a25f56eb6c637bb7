call private.protect('contractors', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (name, trade, phone), update (name, trade, phone, version), delete on contractors to timesheet_runtime;
call private.keep_versions('contractors');
call private.track('contractors', readers => '{given}', editor => 'given', named_for => '{given,cash}',
  shown => '{name,trade,phone}');

create trigger open_totals after insert on contractors for each row
  execute function private.open_totals('contractor_totals', 'contractor_id');

call private.protect('contractor_totals', $$(select can_view('given'))$$);
call private.protect('given_totals', $$(select can_view('given'))$$);
grant select on contractor_totals, given_totals to timesheet_runtime;

-- Adds (sign 1) or takes away (sign -1) one job with its status, or one payment (no status).
create function private.add_to_given_totals(company uuid, contractor uuid, project uuid, sign int, amount numeric,
                                            status text default null) returns void
language plpgsql as $$
declare
  job constant int := sign * (status is not null)::int;
  payment constant int := sign - job;
  totals given_totals;
begin
  update contractor_totals set agreed = agreed + job * amount, paid = paid + payment * amount
  where company_id = company and contractor_id = contractor;
  insert into given_totals as t (company_id, contractor_id, project_id, agreed, paid, jobs, jobs_in_progress, jobs_done, payments)
  values (company, contractor, project, job * amount, payment * amount, job,
          case status when 'in_progress' then job else 0 end, case status when 'done' then job else 0 end, payment)
  on conflict (company_id, contractor_id, project_id) do update
    set agreed = t.agreed + excluded.agreed, paid = t.paid + excluded.paid, jobs = t.jobs + excluded.jobs,
        jobs_in_progress = t.jobs_in_progress + excluded.jobs_in_progress, jobs_done = t.jobs_done + excluded.jobs_done,
        payments = t.payments + excluded.payments
  returning * into totals;
  if totals.jobs = 0 and totals.payments = 0 then
    delete from given_totals where company_id = company and id = totals.id;
  end if;
end $$;

call private.protect('assignments', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (contractor_id, taken_project_id, work_item_id, description, agreed_amount, date, status),
  update (contractor_id, taken_project_id, work_item_id, description, agreed_amount, date, status, version), delete
  on assignments to timesheet_runtime;
call private.keep_versions('assignments');
call private.track('assignments', readers => '{given}', editor => 'given',
  shown => '{contractor_id,taken_project_id,work_item_id,description,date,status}', decimals => '{agreed_amount}');

-- By how much an agreed amount changed on a later day. The first amount is the agreed one less these.
call private.protect('assignment_revisions', $$(select can_view('given'))$$);
grant select on assignment_revisions to timesheet_runtime;
call private.after_changes('assignment_revisions', 'guard_dates');
-- Shown to no one, since the assignment's own row tells the change. They come back with a deleted assignment.
call private.track('assignment_revisions', readers => '{}', editor => 'given', shown => '{}', hidden => '{assignment_id,date,amount}');

-- A work item implies its project, and stays behind when the assignment moves to another.
create function private.place_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item_project constant uuid := (select project_id from work_items where company_id = new.company_id and id = new.work_item_id);
begin
  if item_project is null or item_project = new.taken_project_id then
    return new;
  elsif new.work_item_id = old.work_item_id then
    new.work_item_id := null;
  elsif new.taken_project_id is null or new.taken_project_id = old.taken_project_id then
    new.taken_project_id := item_project;
  else
    perform refuse('item_of_other_project', 'work_item_id', jsonb_build_object('work_item_id', new.work_item_id));
  end if;
  return new;
end $$;
create trigger place_assignment before insert or update on assignments for each row
  execute function private.place_assignment();

create function private.book_assignment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := coalesce(new.company_id, old.company_id);
  today constant date := private.today_of(company);
begin
  if (new.date, new.contractor_id, new.taken_project_id) is distinct from (old.date, old.contractor_id, old.taken_project_id) then
    perform private.require_not_future(company, new.date), private.require_open(company, least(new.date, old.date));
  end if;
  -- No revision stands before its assignment: those that a later date overtakes become part of the first amount.
  if new.date > old.date then
    delete from assignment_revisions where company_id = company and assignment_id = new.id and date <= new.date;
  end if;
  if new.agreed_amount <> old.agreed_amount then
    perform private.require_open(company, today, 'agreed_amount');
    if new.date < today then
      insert into assignment_revisions (company_id, assignment_id, date, amount)
      values (company, new.id, today, new.agreed_amount - old.agreed_amount);
    end if;
  end if;
  -- Adding first keeps the totals row, and so its id, through an edit.
  if tg_op <> 'DELETE' then
    perform private.add_to_given_totals(company, new.contractor_id, new.taken_project_id, 1, new.agreed_amount, new.status);
  end if;
  if tg_op <> 'INSERT' then
    perform private.add_to_given_totals(company, old.contractor_id, old.taken_project_id, -1, old.agreed_amount, old.status);
  end if;
  return null;
end $$;
create trigger book_assignment after insert or update or delete on assignments for each row
  execute function private.book_assignment();

create view contractor_rows with (security_invoker) as
select c.id, c.name, c.trade, c.phone, t.agreed, t.paid, t.balance, c.seq, c.version
from contractors c
join contractor_totals t on t.company_id = c.company_id and t.contractor_id = c.id;

-- A project and "no project" are looked up apart in these views, because no index serves `is not distinct from`.
create view assignment_rows with (security_invoker) as
select a.id, a.contractor_id,
       (select c.name from contractors c where c.id = a.contractor_id) as contractor_name,
       a.taken_project_id,
       (select p.name from taken_projects p where p.id = a.taken_project_id) as project_name,
       a.work_item_id,
       (select w.total from priced_work_items w where w.id = a.work_item_id) as client_price,
       (select sum(same.agreed_amount) from assignments same where same.work_item_id = a.work_item_id) as item_agreed,
       a.description, a.agreed_amount, job.paid, a.agreed_amount - job.paid as balance,
       -- A payment for the project as a whole names no job, so a job has no more left than its project has.
       greatest(0.00, least(a.agreed_amount - job.paid,
         case when a.taken_project_id is null
              then (select t.balance from given_totals t where t.contractor_id = a.contractor_id and t.project_id is null)
              else (select t.balance from given_totals t where t.contractor_id = a.contractor_id and t.project_id = a.taken_project_id)
         end)) as left_to_pay,
       a.date, a.status, a.seq, a.version
from assignments a,
     lateral (select coalesce(-sum(cash_effect), 0.00) as paid from payments where assignment_id = a.id) job;

create view given_project_rows with (security_invoker) as
select t.id, t.contractor_id,
       (select c.name from contractors c where c.id = t.contractor_id) as contractor_name,
       t.project_id as taken_project_id,
       (select p.name from taken_projects p where p.id = t.project_id) as project_name,
       t.agreed, t.paid, t.balance, t.jobs, t.jobs_in_progress, t.jobs_done,
       case when t.project_id is null
            then array(select left(a.description, 80) from assignments a
                       where a.contractor_id = t.contractor_id and a.taken_project_id is null order by a.seq limit 3)
            else array(select left(a.description, 80) from assignments a
                       where a.contractor_id = t.contractor_id and a.taken_project_id = t.project_id order by a.seq limit 3)
       end as first_jobs,
       case when t.jobs = 0 then null
            when t.jobs_done = t.jobs then 'done'
            when t.jobs_done + t.jobs_in_progress > 0 then 'in_progress'
            else 'assigned' end as status,
       t.seq
from given_totals t;
grant select on contractor_rows, assignment_rows, given_project_rows to timesheet_runtime;
