create table notes (
  company_id uuid not null references companies,
  id uuid not null default new_id(),
  body text not null,
  staff_id uuid,
  project_id uuid,
  contractor_id uuid,
  linked_type text generated always as (case when staff_id is not null then 'staff' when project_id is not null then 'project'
                                             when contractor_id is not null then 'contractor' end) stored,
  linked_id uuid generated always as (coalesce(staff_id, project_id, contractor_id)) stored,
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  foreign key (company_id, staff_id) references staff,
  foreign key (company_id, project_id) references taken_projects,
  foreign key (company_id, contractor_id) references contractors,
  check (num_nonnulls(staff_id, project_id, contractor_id) <= 1)
);
create index on notes (company_id, seq);
create index on notes (company_id, linked_id, seq) where linked_id is not null;
call private.protect('notes', $$(select can_view('notes'))$$, $$(select can_edit('notes'))$$);
create policy linked_module on notes as restrictive using (
  (staff_id is null or (select can_view('staff')))
  and (project_id is null or (select can_view('taken')))
  and (contractor_id is null or (select can_view('given'))));
grant select, insert (body, staff_id, project_id, contractor_id),
  update (body, staff_id, project_id, contractor_id, version), delete on notes to timesheet_runtime;
call private.keep_versions('notes');

create view note_rows with (security_invoker) as
select n.id, n.body, n.linked_type, n.linked_id,
       coalesce((select name from staff where id = n.staff_id), (select name from taken_projects where id = n.project_id),
                (select name from contractors where id = n.contractor_id)) as linked_name,
       n.created_at, n.seq, n.version
from notes n;
grant select on note_rows to timesheet_runtime;
