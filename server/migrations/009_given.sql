create table contractors (
  company_id uuid not null references companies,
  id uuid not null default new_id(),
  name text not null,
  trade text not null,
  phone text,
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id)
);
call private.protect('contractors', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (name, trade, phone), update (name, trade, phone, version), delete on contractors to timesheet_runtime;
call private.keep_versions('contractors');
call private.after_changes('contractors', 'record_history');

create table contractor_totals (
  company_id uuid not null,
  contractor_id uuid not null,
  agreed numeric(20, 2) not null default 0,
  paid numeric(20, 2) not null default 0,
  balance numeric(20, 2) generated always as (agreed - paid) stored,
  primary key (company_id, contractor_id),
  foreign key (company_id, contractor_id) references contractors on delete cascade
);
create trigger open_totals after insert on contractors for each row
  execute function private.open_totals('contractor_totals', 'contractor_id');

-- One row for each contractor and project that has work or payments. A null project is the "No project" row.
create table given_totals (
  company_id uuid not null,
  id uuid not null default new_id(),
  contractor_id uuid not null,
  project_id uuid,
  agreed numeric(20, 2) not null,
  paid numeric(20, 2) not null,
  balance numeric(20, 2) generated always as (agreed - paid) stored,
  jobs int not null,
  jobs_in_progress int not null,
  jobs_done int not null,
  payments int not null,
  seq bigint not null default nextval('save_order'),
  primary key (company_id, id),
  unique nulls not distinct (company_id, contractor_id, project_id)
);
create index on given_totals (company_id, seq);
create index on given_totals (company_id, project_id, seq);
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

create table assignments (
  company_id uuid not null,
  id uuid not null default new_id(),
  contractor_id uuid not null,
  taken_project_id uuid,
  work_item_id uuid,
  description text not null,
  agreed_amount numeric(12, 2) not null check (agreed_amount >= 0),
  date date not null default today(),
  status text not null default 'assigned' check (status in ('assigned', 'in_progress', 'done')),
  seq bigint not null default nextval('save_order'),
  version int not null default 1,
  created_at timestamptz not null default clock(),
  primary key (company_id, id),
  foreign key (company_id, contractor_id) references contractors,
  foreign key (company_id, taken_project_id) references taken_projects,
  foreign key (company_id, work_item_id) references work_items
);
create index on assignments (company_id, seq);
create index on assignments (company_id, contractor_id, seq);
create index on assignments (company_id, contractor_id, taken_project_id, seq);
create index on assignments (company_id, taken_project_id, seq);
create index on assignments (company_id, work_item_id) where work_item_id is not null;
call private.protect('assignments', $$(select can_view('given'))$$, $$(select can_edit('given'))$$);
grant select, insert (contractor_id, taken_project_id, work_item_id, description, agreed_amount, date, status),
  update (contractor_id, taken_project_id, work_item_id, description, agreed_amount, date, status, version), delete
  on assignments to timesheet_runtime;
call private.keep_versions('assignments');
call private.after_changes('assignments', 'record_history');

-- By how much an agreed amount changed on a later day. The first amount is the agreed one less these.
create table assignment_revisions (
  company_id uuid not null,
  id uuid not null default new_id(),
  assignment_id uuid not null,
  date date not null,
  amount numeric(12, 2) not null,
  seq bigint not null default nextval('save_order'),
  primary key (company_id, id),
  foreign key (company_id, assignment_id) references assignments on delete cascade
);
create index on assignment_revisions (company_id, assignment_id);
call private.protect('assignment_revisions', $$(select can_view('given'))$$);
grant select on assignment_revisions to timesheet_runtime;
call private.after_changes('assignment_revisions', 'guard_dates');
call private.after_changes('assignment_revisions', 'record_history');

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
