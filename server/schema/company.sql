alter table companies enable row level security;
create policy reading on companies for select using (id = (select my_company()));
create policy changing on companies for update using (id = (select my_company()) and (select my_role()) = 'owner');
grant select (id, company_id, name, needs_name, owner_id, currency, time_zone, closed_through, address, phone, tax_no,
              working_days, version, created_at),
  update (name, needs_name, currency, time_zone, closed_through, address, phone, tax_no, working_days, version)
  on companies to timesheet_runtime;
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

-- No amount is ever converted, so the first one fixes the currency.
create function currency_is_fixed() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
begin
  return exists (select from wages where company_id = company and amount <> 0
                 union all select from timesheet_entries where company_id = company and amount <> 0
                 union all select from staff_adjustments where company_id = company
                 union all select from cash_accounts where company_id = company and opening_balance <> 0
                 union all select from cash_movements where company_id = company
                 union all select from cash_counts where company_id = company and balance <> 0
                 union all select from assignments where company_id = company
                 union all select from work_items where company_id = company and unit_price <> 0
                 union all select from offer_letters where company_id = company);
end $$;

create function private.guard_currency() returns trigger language plpgsql as $$
begin
  perform refuse('currency_in_use', 'currency') where currency_is_fixed();
  return new;
end $$;
create trigger guard_currency before update on companies for each row when (new.currency <> old.currency)
  execute function private.guard_currency();

-- With every amount deleted the currency is free again, and those amounts must not come back in the new one.
create function private.require_same_currency(company uuid, change bigint) returns void language plpgsql as $$
declare
  former constant text := (select before ->> 'currency' from history where company_id = company and row_id = company
                           and change_id > change order by change_id, seq limit 1);
begin
  if former <> (select currency from companies where id = company) then
    perform refuse('currency_changed', null, jsonb_build_object('currency', former))
    from history h join private.tracked_columns c using (entity)
    where h.company_id = company and h.change_id = change and c.form = 'decimal' and c.name <> 'quantity'
      and (h.before ->> c.name)::numeric <> 0;
  end if;
end $$;

call private.track('companies', readers => '{timesheet,staff,cash,given,taken}', editor => null,
  shown => '{name,currency,time_zone,closed_through,address,phone,tax_no,working_days}', hidden => '{needs_name,owner_id}');
-- A company's history holds its edits alone.
drop trigger record_companies_insert on companies;
drop trigger record_companies_delete on companies;
