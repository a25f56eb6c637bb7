call private.protect('contractor_totals', $$(select can_view('given'))$$);
call private.protect('given_totals', $$(select can_view('given'))$$);
call private.protect('job_totals', $$(select can_view('given'))$$);
call private.protect('given_item_totals', $$(select can_view('given'))$$);
grant select on contractor_totals, given_totals, job_totals, given_item_totals to timesheet_runtime;
call private.keep_totals('contractors', 'contractor_totals', 'contractor_id');

-- What counts as done on a job, and what is held back from that. One with no progress is done as far as `paid_for`.
-- Returns a table so that the planner inlines it.
create function private.work_done(is_done boolean, agreed numeric, paid_for numeric, progress numeric, retention_percent numeric)
returns table (done numeric, retention numeric) language sql immutable as $$
  select case when is_done then agreed when progress > 0 then progress else paid_for end,
         case when is_done then 0 else round(progress * retention_percent / 100, 2) end
$$;

create function job_status(status text, progress numeric) returns text language sql immutable
return case when status = 'assigned' and progress > 0 then 'in_progress' else status end;

-- Shares contractors' money out over their jobs, as it stood at the end of `day`. Answers a row for each job, and one
-- with no job for what was paid for a project as a whole, or on account.
-- Grouping and windows stand in for joins, so that no plan can make it grow faster than the rows that it reads.
create function private.share_payments(company uuid, payees uuid[], day date)
returns table (contractor_id uuid, project_id uuid, job_id uuid, seq bigint, status text, payments int, agreed numeric,
               paid numeric, left_to_pay numeric, paid_ahead numeric, progress numeric, done numeric, retention numeric)
language sql stable as $$
  with lines as (
    select a.contractor_id, a.taken_project_id as project_id, a.id as job_id, a.seq, a.status, a.retention_percent,
           case when a.date <= day then a.date end as date,
           private.is_done_on(a.status, a.date, a.done_on, a.was_done, day) as is_done,
           case when day = 'infinity' then a.agreed_amount
                when a.date > day then 0
                else a.agreed_amount - (select coalesce(sum(r.amount), 0) from assignment_revisions r
                                        where r.company_id = company and r.assignment_id = a.id and r.date > day) end as agreed,
           -- Only the job's index gives this order, so no plan reads every job's progress for each.
           (select coalesce(sum(amount), 0)
            from (select amount from progress_entries p
                  where p.company_id = company and p.assignment_id between a.id and a.id and p.date <= day
                  order by p.assignment_id) measured) as progress,
           0 as paid, 0 as payments
    from unnest(payees) payee,
         lateral (select * from assignments a where a.company_id = company and a.contractor_id = payee offset 0) a
    union all
    select m.contractor_id, m.project_id, m.assignment_id, case when m.assignment_id is null then m.seq end,
           null, 0, null, false, 0, 0, -m.cash_effect, 1
    from unnest(payees) payee,
         lateral (select * from cash_movements m where m.company_id = company and m.ref_id = payee and m.date <= day offset 0) m
  ), netted as (
    select contractor_id, project_id, job_id, min(seq) as seq, max(status) as status, max(date) as date,
           max(retention_percent) as retention_percent, bool_or(is_done) as is_done, sum(progress) as progress,
           sum(agreed) as agreed, sum(paid) as paid, sum(payments)::int as payments,
           sum(agreed) - least(greatest(sum(paid), 0), sum(agreed)) as unpaid,
           case when job_id is null and project_id is not null then greatest(sum(paid), 0) else 0 end as for_project
    from lines group by contractor_id, project_id, job_id
  ), after_projects as (
    -- A project's money covers its jobs, oldest first.
    select *, least(greatest(sum(unpaid) over so_far - sum(for_project) over project, 0), unpaid) as rest,
           greatest(paid - agreed - least(for_project, sum(unpaid) over project), 0) as excess,
           sum(progress) over project > 0 as is_project_measured
    from netted
    window project as (partition by contractor_id, project_id),
           so_far as (project order by date, seq rows unbounded preceding)
  ), pooled as (
    -- Without any job, the last row is the one that most money came back on.
    select *, sum(agreed - paid) over contractor as balance, sum(rest - agreed + paid) over contractor as on_account,
           sum(rest) over so_far as rest_so_far, sum(excess) over contractor - sum(excess) over so_far as later_excess,
           lead(false, 1, true) over so_far as is_newest
    from after_projects
    window contractor as (partition by contractor_id),
           so_far as (contractor order by date nulls first, case when date is null then paid end desc, seq
                      rows unbounded preceding)
  ), shared as (
    -- Money on account covers the rest, oldest first. If more came back than was paid, the newest job carries it.
    select *, least(greatest(rest_so_far - on_account, 0), rest)
              + case when is_newest then greatest(-on_account, 0) else 0 end as left_to_pay
    from pooled
  )
  select contractor_id, project_id, job_id, seq, job_status(status, progress), payments, agreed, paid, left_to_pay,
         least(greatest(-balance - later_excess, 0), excess), progress, done, retention
  -- Money on account is never work done, nor a project's money where that may be for a measured job.
  from shared, private.work_done(is_done, agreed, agreed - case when is_project_measured then unpaid else rest end, progress,
                                 retention_percent)
$$;

-- Works out all of these contractors' totals afresh, since one payment can change what is left on any of their jobs.
create procedure private.total_contractors(company uuid, payees uuid[]) language plpgsql as $$
begin
  with shares as (select * from private.share_payments(company, payees, 'infinity')),
  by_project as (
    select contractor_id, project_id, min(seq) as seq, sum(agreed) as agreed, sum(paid) as paid, count(status)::int as jobs,
           count(*) filter (where status = 'in_progress')::int as jobs_in_progress,
           count(*) filter (where status = 'done')::int as jobs_done, sum(payments)::int as payments,
           sum(left_to_pay) as left_to_pay, sum(paid_ahead) as paid_ahead, sum(progress) as progress, sum(done) as done,
           sum(retention) as retention
    from shares group by contractor_id, project_id
  ), jobs as (
    insert into job_totals (company_id, assignment_id, paid, left_to_pay, progress, done, retention)
    select company, job_id, paid, left_to_pay, progress, done, retention from shares s
    where status is not null and (paid, left_to_pay, progress, done, retention) is distinct from
      (select (t.paid, t.left_to_pay, t.progress, t.done, t.retention) from job_totals t
       where t.company_id = company and t.assignment_id = s.job_id)
    on conflict (company_id, assignment_id) do update
      set (paid, left_to_pay, progress, done, retention) =
          (excluded.paid, excluded.left_to_pay, excluded.progress, excluded.done, excluded.retention)
  ), projects as (
    insert into given_totals as t (company_id, contractor_id, project_id, agreed, paid, jobs, jobs_in_progress, jobs_done,
                                   payments, left_to_pay, paid_ahead, progress, done, retention)
    select company, contractor_id, project_id, agreed, paid, jobs, jobs_in_progress, jobs_done,
           payments, left_to_pay, paid_ahead, progress, done, retention
    from by_project order by seq
    on conflict (company_id, contractor_id, project_id) do update
      set (agreed, paid, jobs, jobs_in_progress, jobs_done, payments, left_to_pay, paid_ahead, progress, done, retention) =
          (excluded.agreed, excluded.paid, excluded.jobs, excluded.jobs_in_progress, excluded.jobs_done, excluded.payments,
           excluded.left_to_pay, excluded.paid_ahead, excluded.progress, excluded.done, excluded.retention)
      where (t.agreed, t.paid, t.jobs, t.jobs_in_progress, t.jobs_done, t.payments, t.left_to_pay, t.paid_ahead, t.progress,
             t.done, t.retention) <>
            (excluded.agreed, excluded.paid, excluded.jobs, excluded.jobs_in_progress, excluded.jobs_done, excluded.payments,
             excluded.left_to_pay, excluded.paid_ahead, excluded.progress, excluded.done, excluded.retention)
  )
  delete from given_totals
  where company_id = company and contractor_id = any (payees)
    and (contractor_id, coalesce(project_id, company)) not in (select contractor_id, coalesce(project_id, company) from by_project);

  update contractor_totals c
  set (agreed, paid, progress, done, retention) = (
    select coalesce(sum(t.agreed), 0), coalesce(sum(t.paid), 0), coalesce(sum(t.progress), 0), coalesce(sum(t.done), 0),
           coalesce(sum(t.retention), 0)
    from given_totals t where t.company_id = company and t.contractor_id = c.contractor_id)
  where c.company_id = company and c.contractor_id = any (payees);
end $$;

create function private.total_given() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  companies uuid[];
  payees uuid[];
  touched record;
begin
  if tg_op <> 'DELETE' then
    select array_agg(company_id), array_agg(contractor_id) into companies, payees from new_rows where contractor_id is not null;
  end if;
  if tg_op <> 'INSERT' then
    select companies || array_agg(company_id), payees || array_agg(contractor_id) into companies, payees from old_rows
    where contractor_id is not null;
  end if;
  if payees is null then return null; end if;
  for touched in select company, array_agg(distinct payee) as ids from unnest(companies, payees) pairs (company, payee) group by company loop
    call private.total_contractors(touched.company, touched.ids);
  end loop;
  return null;
end $$;
call private.after_changes('assignments', 'total_given');
call private.after_changes('cash_movements', 'total_given');

-- Progress moves no money, so the shares stand. The job is worked out afresh, and the sums above it follow its change.
-- The shares are needed only when it loses its last entry, or gets its first where a project's money counted as work done.
create function private.total_job_progress(company uuid, job uuid) returns void language plpgsql as $$
declare
  change record;
begin
  select a.contractor_id, a.taken_project_id as project_id, measured.progress - t.progress as progress,
         work.done - t.done as done, work.retention - t.retention as retention,
         measured.progress = 0 as is_unmeasured, t.progress = 0 as was_unmeasured, a.status into change
  from assignments a, job_totals t,
       (select coalesce(sum(amount), 0) as progress from progress_entries
        where company_id = company and assignment_id = job) measured,
       private.work_done(a.status = 'done', a.agreed_amount, t.done, measured.progress, a.retention_percent) work
  where a.company_id = company and a.id = job and t.company_id = company and t.assignment_id = job;
  if not found then return; end if;
  if change.is_unmeasured or change.was_unmeasured and exists (
       select from cash_movements where company_id = company and ref_id = change.contractor_id and project_id = change.project_id
                                    and assignment_id is null) then
    call private.total_contractors(company, array[change.contractor_id]);
    return;
  end if;

  update job_totals set progress = progress + change.progress, done = done + change.done, retention = retention + change.retention
  where company_id = company and assignment_id = job;
  update given_totals
  set progress = progress + change.progress, done = done + change.done, retention = retention + change.retention,
      jobs_in_progress = jobs_in_progress + (change.was_unmeasured and change.status = 'assigned')::int
  where company_id = company and contractor_id = change.contractor_id and project_id is not distinct from change.project_id;
  update contractor_totals
  set progress = progress + change.progress, done = done + change.done, retention = retention + change.retention
  where company_id = company and contractor_id = change.contractor_id;
end $$;

create function private.total_progress() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'DELETE' then
    perform private.total_job_progress(company_id, assignment_id) from new_rows group by company_id, assignment_id;
  end if;
  if tg_op <> 'INSERT' then
    perform private.total_job_progress(company_id, assignment_id) from old_rows group by company_id, assignment_id;
  end if;
  return null;
end $$;
call private.after_changes('progress_entries', 'total_progress');

create function private.add_to_item_totals(jobs assignments[], sign int) returns void language plpgsql as $$
begin
  insert into given_item_totals as t (company_id, work_item_id, agreed)
  select company_id, work_item_id, sign * sum(agreed_amount) from unnest(jobs) job
  where exists (select from work_items w where w.company_id = job.company_id and w.id = job.work_item_id offset 0)
  group by company_id, work_item_id
  on conflict (company_id, work_item_id) do update set agreed = t.agreed + excluded.agreed;
end $$;

create function private.total_given_items() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'DELETE' then
    perform private.add_to_item_totals(array(select n::assignments from new_rows n where work_item_id is not null), 1);
  end if;
  if tg_op <> 'INSERT' then
    perform private.add_to_item_totals(array(select o::assignments from old_rows o where work_item_id is not null), -1);
  end if;
  return null;
end $$;
call private.after_changes('assignments', 'total_given_items');

-- Totals that an older release kept follow today's rule from here on.
do $$
declare
  company record;
begin
  for company in select company_id as id, array_agg(id) as payees from contractors group by company_id loop
    call private.total_contractors(company.id, company.payees);
  end loop;
end $$;

-- A contractor's totals by project, as they stood at the end of a past day.
create function given_totals_on(contractor uuid, day date)
returns table (project_id uuid, agreed numeric, paid numeric, left_to_pay numeric, paid_ahead numeric, progress numeric,
               done numeric, retention numeric)
language sql stable security definer set search_path = public, pg_temp as $$
  select project_id, sum(agreed), sum(paid), sum(left_to_pay), sum(paid_ahead), sum(progress), sum(done), sum(retention)
  from private.share_payments(my_company(), array[contractor], day) where (select can_view('given')) group by project_id
$$;

-- Work done, less retention and all the money that counts towards it.
create function due_now(done numeric, retention numeric, agreed numeric, unpaid numeric) returns numeric
language sql immutable return done - retention - (agreed - unpaid);

create view contractor_rows with (security_invoker) as
select c.id, c.name, c.trade, c.phone, t.agreed, t.paid, t.balance, t.done, t.retention,
       case when t.progress > 0 then due_now(t.done, t.retention, t.agreed, t.balance) end as due, c.seq, c.version
from contractors c
join contractor_totals t on t.company_id = c.company_id and t.contractor_id = c.id;

create view assignment_rows with (security_invoker) as
select a.id, a.contractor_id,
       (select c.name from contractors c where c.id = a.contractor_id) as contractor_name,
       a.taken_project_id,
       (select p.name from taken_projects p where p.id = a.taken_project_id) as project_name,
       a.work_item_id,
       (select w.total from priced_work_items w where w.id = a.work_item_id) as client_price,
       (select i.agreed from given_item_totals i where i.work_item_id = a.work_item_id) as item_agreed,
       a.description, a.agreed_amount, a.quantity, a.unit, a.unit_price, a.retention_percent::float8,
       t.paid, a.agreed_amount - t.paid as balance, t.left_to_pay, t.progress, t.done, t.retention,
       (select due_now(t.done, t.retention, a.agreed_amount, t.left_to_pay) from contractor_totals c
        where c.contractor_id = a.contractor_id and c.progress > 0) as due,
       case when t.progress > 0 then (select sum(p.quantity) from progress_entries p where p.assignment_id = a.id
                                      having every(p.quantity is not null)) end as measured_quantity,
       (select coalesce(json_agg(json_build_object('until', until, 'agreed_amount', terms.agreed_amount::text,
                                                   'quantity', terms.quantity::text, 'unit_price', terms.unit_price::text)
                                 order by until), '[]')
        from (select distinct r.date - 1 as until from assignment_revisions r where r.assignment_id = a.id and r.date > a.date) revised,
             job_terms_on(a, until) terms) as earlier_terms,
       a.date, job_status(a.status, t.progress) as status, a.seq, a.version
from assignments a,
     lateral (select * from job_totals t where t.company_id = a.company_id and t.assignment_id = a.id offset 0) t;

-- A project and "no project" are looked up apart, because no index serves `is not distinct from`.
create view given_project_rows with (security_invoker) as
select t.id, t.contractor_id,
       (select c.name from contractors c where c.id = t.contractor_id) as contractor_name,
       t.project_id as taken_project_id,
       (select p.name from taken_projects p where p.id = t.project_id) as project_name,
       t.agreed, t.paid, t.balance, t.left_to_pay, t.paid_ahead, t.done, t.retention,
       (select due_now(t.done, t.retention, t.agreed, t.left_to_pay - t.paid_ahead) from contractor_totals c
        where c.contractor_id = t.contractor_id and c.progress > 0) as due,
       t.jobs, t.jobs_in_progress, t.jobs_done,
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
