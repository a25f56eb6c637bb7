call private.protect('notes', $$(select can_view('notes'))$$, $$(select can_edit('notes'))$$);
create policy linked_module on notes as restrictive using (
  (staff_id is null or (select can_view('staff')))
  and (project_id is null or (select can_view('taken')))
  and (contractor_id is null or (select can_view('given'))));
grant select, insert (body, staff_id, project_id, contractor_id),
  update (body, staff_id, project_id, contractor_id, version), delete on notes to timesheet_runtime;
call private.keep_versions('notes');
call private.track('notes', readers => '{notes}', editor => 'notes', kind_column => 'linked_type', kinds => '{staff,project,contractor}',
  shown => '{body,linked_type,linked_id}', hidden => '{staff_id,project_id,contractor_id,created_by}');

-- A note that is put back keeps its author.
create function private.sign_note() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if private.undoing() is null then new.created_by := my_user_id(); end if;
  return new;
end $$;
create trigger sign_note before insert on notes for each row execute function private.sign_note();

create view note_rows with (security_invoker) as
select n.id, n.body, n.linked_type, n.linked_id,
       coalesce((select name from staff where id = n.staff_id), (select name from taken_projects where id = n.project_id),
                (select name from contractors where id = n.contractor_id)) as linked_name,
       n.created_by, (select my_authors()) ->> n.created_by::text as created_by_name,
       n.created_at, n.seq, n.version
from notes n;
grant select on note_rows to timesheet_runtime;
