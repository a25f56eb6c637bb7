call private.protect('clients', $$(select can_view('taken'))$$, $$(select can_edit('taken'))$$);
grant select, insert (name, phone, tax_no), update (name, phone, tax_no, version), delete on clients to timesheet_runtime;
call private.keep_versions('clients');
call private.track('clients', readers => '{taken}', editor => 'taken', shown => '{name,phone,tax_no}');

-- The table holds no money, so that `timesheet` and `given` may read the names.
call private.protect('taken_projects', $$(select can_view('taken', 'given', 'timesheet'))$$, $$(select can_edit('taken'))$$);
grant select (company_id, id, client_id, name, status, start_date, seq, version, created_at),
  insert (client_id, name, status, start_date), update (client_id, name, status, start_date, version), delete
  on taken_projects to timesheet_runtime;
call private.keep_versions('taken_projects');
call private.track('taken_projects', readers => '{taken}', editor => 'taken', named_for => '{taken,given,timesheet}',
  shown => '{client_id,name,status,start_date,effective_date}');

call private.protect('project_totals', $$(select can_view('taken'))$$);
grant select on project_totals to timesheet_runtime;
call private.keep_totals('taken_projects', 'project_totals', 'project_id');

-- Only active and done projects are receivable; money collected on any other was received ahead.
create function is_receivable(status text) returns boolean language sql immutable return status in ('active', 'done');

create view taken_project_rows with (security_invoker) as
select p.id, c.id as client_id, c.name as client_name, p.name, p.status, p.start_date, t.total, t.collected,
       case when is_receivable(p.status) then t.total else 0 end - t.collected as balance, p.seq, p.version
from taken_projects p
left join clients c on c.company_id = p.company_id and c.id = p.client_id
left join project_totals t on t.company_id = p.company_id and t.project_id = p.id;

create view client_rows with (security_invoker) as
select c.id, c.name, c.phone, c.tax_no, coalesce(p.balance, 0.00) as balance,
       coalesce(p.receivable, 0.00) as receivable, coalesce(p.receivable - p.balance, 0.00) as received_ahead, c.seq, c.version
from clients c
left join (select client_id, sum(balance) as balance, sum(greatest(balance, 0.00)) as receivable
           from taken_project_rows group by client_id) p on p.client_id = c.id;
grant select on taken_project_rows, client_rows to timesheet_runtime;

-- Never changed or deleted: a letter keeps its number and lines once it is issued.
call private.protect('offer_letters', $$(select can_view('taken'))$$, $$(select can_edit('taken'))$$);
grant select, insert (project_id, number, date, valid_until, terms, project_name, client, lines, total)
  on offer_letters to timesheet_runtime;
