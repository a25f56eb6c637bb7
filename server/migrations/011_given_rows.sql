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
