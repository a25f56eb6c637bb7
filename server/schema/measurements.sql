-- A contractor's measured jobs as they stood at the end of a period, with the quantity before it and in it.
-- A quantity is null where an entry has none.
create function measured_jobs(contractor uuid, first_day date, last_day date)
returns table (id uuid, taken_project_id uuid, description text, unit text, unit_price numeric, retention_percent float8,
               is_done boolean, earlier_quantity numeric, quantity numeric, total_quantity numeric, done numeric,
               retention numeric, seq bigint)
language sql stable security definer set search_path = public, pg_temp as $$
  select a.id, a.taken_project_id, a.description, a.unit, case when a.date <= last_day then terms.unit_price end,
         a.retention_percent::float8, is_done, earlier, total - earlier, total, work.done::numeric(30, 2),
         work.retention::numeric(30, 2), a.seq
  from assignments a,
       lateral (select sum(amount) as progress,
                       case when every(p.quantity is not null) then sum(p.quantity) end as total,
                       case when every(p.quantity is not null)
                            then coalesce(sum(p.quantity) filter (where p.date < first_day), 0.000) end as earlier
                from progress_entries p where p.company_id = a.company_id and p.assignment_id = a.id and p.date <= last_day
                having count(*) > 0) measured,
       job_terms_on(a, last_day) terms,
       private.is_done_on(a.status, a.date, a.done_on, a.was_done, last_day) is_done,
       private.work_done(is_done, terms.agreed_amount, 0, progress, a.retention_percent) work
  where a.company_id = (select my_company()) and (select can_view('given')) and a.contractor_id = contractor
$$;
