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
