-- When a project is receivable. Its items and their revisions stand on its statement only from such a day.
call private.protect('project_changes', $$(select can_view('taken'))$$);
grant select on project_changes to timesheet_runtime;
-- Shown in no history, since the project's own row tells the change.
call private.track('project_changes', readers => '{}', editor => 'taken', shown => '{}', hidden => '{project_id,date,receivable}');

-- The first day from `day` on which the project is receivable, or null. Returns a table so that the planner inlines it.
create function booked_on(company uuid, project uuid, status text, day date) returns table (date date) language sql stable
begin atomic
  select coalesce((select case when c.receivable then c.date else day end from project_changes c
                   where c.company_id = company and c.project_id = project and c.date >= day order by c.date, c.seq limit 1),
                  case when is_receivable(status) then day end)
  offset 0;
end;

-- A cancellation takes off what the items had come to by its day, and taking the project up again brings that back.
create view private.project_change_lines as
select c.*, case when c.receivable then 1 else -1 end * (
         select coalesce(sum(w.total - (select coalesce(sum(r.amount), 0) from work_item_revisions r
                                        where r.company_id = w.company_id and r.work_item_id = w.id and r.date > cancelled.date)), 0)
         from work_items w where w.company_id = c.company_id and w.project_id = c.project_id and w.date <= cancelled.date) as amount
from project_changes c,
     lateral (select max(date) as date from project_changes earlier
              where earlier.company_id = c.company_id and earlier.project_id = c.project_id and not earlier.receivable
                and (earlier.date, earlier.seq) <= (c.date, c.seq)) cancelled;

create function private.book_project() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := new.company_id;
  is_taken_back constant boolean := new.status = 'offer' and old.status <> 'offer';
begin
  if is_taken_back or new.client_id <> old.client_id then
    perform private.require_open(company, min(date), case when is_taken_back then 'status' else 'client_id' end)
    from private.taken_statement where company_id = company and subject_id = new.id and stands;
  end if;

  if is_taken_back then
    delete from project_changes where company_id = company and project_id = new.id;
    new.effective_date := null;
  elsif is_receivable(new.status) <> is_receivable(old.status) then
    new.effective_date := private.effective_date(
      company, (select max(date) from project_changes where company_id = company and project_id = new.id), private.first_open_day(company));
    perform private.require_open_change(company, new.effective_date, 'status');
    insert into project_changes (company_id, project_id, date, receivable)
    values (company, new.id, new.effective_date, is_receivable(new.status));
    -- An offer that is entered after it was won has items that are dated only by the day that they were typed.
    update work_items set date = new.effective_date
    where old.status = 'offer' and company_id = company and project_id = new.id and date = added_on and date > new.effective_date;
  end if;
  return new;
end $$;
create trigger book_project before update on taken_projects for each row execute function private.book_project();
