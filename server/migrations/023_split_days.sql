alter table timesheet_entries
  add column second_project_id uuid,
  add column note text,
  add foreign key (company_id, second_project_id) references taken_projects,
  add constraint "second_project_id:cannot_split_day" check (
    second_project_id is null
    or (day_type in ('full', 'double') and project_id is not null and project_id <> second_project_id));
create index on timesheet_entries (company_id, second_project_id, date) where second_project_id is not null;
