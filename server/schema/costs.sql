-- What each project has cost. No payment counts here: labour is what was earned, and contractors what was agreed.
call private.protect('cost_totals', $$case part when 'labour' then (select can_view('staff')) else (select can_view('cash')) end$$);
grant select (company_id, project_id, part, amount) on cost_totals to timesheet_runtime;

create function private.add_costs(costs cost_totals[], sign int) returns void language plpgsql as $$
begin
  if cardinality(costs) = 0 then return; end if;
  insert into cost_totals as t
  select company_id, project_id, part, sign * sum(amount) from unnest(costs) group by company_id, project_id, part
  on conflict (company_id, project_id, part) do update set amount = t.amount + excluded.amount;
end $$;

-- Keeps the totals of a table. `costs` selects its changed rows, which it calls `changed`, as rows of `cost_totals`.
create procedure private.keep_costs(target regclass, costs text) language plpgsql as $$
declare
  adding constant text := 'perform private.add_costs(array(with changed as not materialized (table %s)
                             select cost::cost_totals from (%s) cost), %s)';
begin
  execute format($function$
    create function private.cost_%s() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $body$
    begin
      if tg_op <> 'INSERT' then %s; end if;
      if tg_op <> 'DELETE' then %s; end if;
      return null;
    end $body$
  $function$, target, format(adding, 'old_rows', costs, -1), format(adding, 'new_rows', costs, 1));
  call private.after_changes(target, 'cost_' || target);
end $$;

call private.keep_costs('timesheet_entries', $$
  select e.company_id, share.project_id, 'labour', sum(share.amount)
  from changed e, entry_shares(e.project_id, e.second_project_id, e.day_type, e.overtime_hours, e.amount) share
  group by e.company_id, share.project_id$$);
call private.keep_costs('staff_adjustments', $$
  select company_id, null::uuid, 'labour', effect from changed where kind <> 'opening'$$);
call private.keep_costs('cash_movements', $$
  select company_id, project_id, case kind when 'other_income' then kind else coalesce(category, 'expenses') end,
         case kind when 'other_income' then cash_effect else -cash_effect end
  from changed where kind in ('other_income', 'other_expense')$$);

-- A part that the member may not see is null, and so then is the margin. The row of what has no project comes last.
create view project_cost_rows with (security_invoker) as
with parts as (
  select project_id, part, amount from cost_totals
  union all select project_id, 'contractors', agreed from given_totals
  union all select id, 'contract', case when is_receivable(status) then total else 0 end from taken_project_rows
  union all select null, 'contract', 0
), sums as (
  select project_id, sum(amount) filter (where part = 'contract') + 0.00 as contract,
         case when (select can_view('cash')) then coalesce(sum(amount) filter (where part = 'other_income'), 0.00) end as other_income,
         case when (select can_view('staff')) then coalesce(sum(amount) filter (where part = 'labour'), 0.00) end as labour,
         case when (select can_view('given')) then coalesce(sum(amount) filter (where part = 'contractors'), 0.00) end as contractors,
         case when (select can_view('cash')) then coalesce(sum(amount) filter (where is_expense), 0.00) end as expenses,
         case when (select can_view('cash')) then
           coalesce(json_agg(json_build_object('category', nullif(part, 'expenses'), 'amount', amount::text) order by amount desc, part)
                    filter (where is_expense and amount <> 0), '[]') end as categories
  from parts, lateral (select part not in ('contract', 'other_income', 'labour', 'contractors') as is_expense) kind
  group by project_id
)
select s.*, contract + other_income - labour - contractors - expenses as margin,
       coalesce((select p.seq from taken_projects p where p.id = s.project_id), 999999999999999999) as seq
from sums s
where contract is not null and (select can_view('taken'));
grant select on project_cost_rows to timesheet_runtime;
