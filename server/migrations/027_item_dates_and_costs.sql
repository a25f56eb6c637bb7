-- An item keeps the date that its statement showed, unless that is still to come.
alter table work_items add column date date;
update work_items w
set date = case when p.start_date <= (clock() at time zone c.time_zone)::date then p.start_date else w.added_on end
from taken_projects p join companies c on c.id = p.company_id
where p.company_id = w.company_id and p.id = w.project_id;
alter table work_items alter column date set not null;
create index on work_items (company_id, project_id, seq);

-- By how much an item's total changed on a later day, and the figures on either side of that.
create table work_item_revisions (
  company_id uuid not null,
  id uuid not null default new_id(),
  work_item_id uuid not null,
  date date not null,
  amount numeric(12, 2) not null,
  former json not null,
  revised json not null,
  seq bigint not null default nextval('save_order'),
  primary key (company_id, id),
  foreign key (company_id, work_item_id) references work_items on delete cascade
);
create index on work_item_revisions (company_id, work_item_id, seq);

-- A null project holds what has none. `part` is `labour`, `other_income`, `expenses` or a category of expense.
create table cost_totals (
  company_id uuid not null references companies on delete cascade,
  project_id uuid,
  part text not null,
  amount numeric(20, 2) not null,
  unique nulls not distinct (company_id, project_id, part)
) with (fillfactor = 40);

insert into cost_totals
select company_id, project_id, part, sum(amount)
from (select company_id, project_id, 'labour' as part,
             case when second_project_id is null then amount else round(amount / 2, 2) end as amount from timesheet_entries
      union all
      select company_id, second_project_id, 'labour', amount - round(amount / 2, 2) from timesheet_entries
      where second_project_id is not null
      union all
      select company_id, null, 'labour', effect from staff_adjustments where kind <> 'opening'
      union all
      select company_id, project_id, 'other_income', cash_effect from cash_movements where kind = 'other_income'
      union all
      select company_id, project_id, coalesce(category, 'expenses'), -cash_effect from cash_movements
      where kind = 'other_expense') costs
group by company_id, project_id, part;
create index on cash_movements (company_id, project_id, kind, date, seq) where kind in ('other_income', 'other_expense');
