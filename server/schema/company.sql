alter table companies enable row level security;
create policy reading on companies for select using (id = (select my_company()));
create policy changing on companies for update using (id = (select my_company()) and (select my_role()) = 'owner');
grant select (id, company_id, name, owner_id, currency, time_zone, closed_through, address, phone, tax_no, version, created_at),
  update (name, time_zone, closed_through, address, phone, tax_no, version) on companies to timesheet_runtime;
call private.keep_versions('companies');

create function private.check_company() returns trigger language plpgsql as $$
begin
  if new.closed_through is distinct from old.closed_through
     and new.closed_through > (clock() at time zone new.time_zone)::date then
    perform refuse('future_date', 'closed_through');
  end if;
  perform clock() at time zone new.time_zone;
  return new;
exception when invalid_parameter_value then
  perform refuse('invalid_time_zone', 'time_zone');
end $$;
create trigger check_company before insert or update on companies for each row execute function private.check_company();

call private.track('companies', readers => '{timesheet,staff,cash,given,taken}', editor => null,
  shown => '{name,time_zone,closed_through,address,phone,tax_no}', hidden => '{owner_id,currency}');
-- A company's history holds its edits alone.
drop trigger record_history_insert on companies;
drop trigger record_history_delete on companies;
