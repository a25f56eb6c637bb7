alter table companies add column working_days int[] not null default '{1,2,3,4,5,6}'
  constraint "working_days:no_working_day" check (working_days <> '{}' and working_days <@ '{1,2,3,4,5,6,7}');

-- A company starts with the days that its missed-day notice took for working days, going by the last six weeks: Monday to
-- Friday, Saturday unless most were empty, and Sunday if none was. A recent empty one was what the notice had to judge,
-- and did not count against itself. A company that has entered nothing lately goes by its last six weeks of work.
update companies c
set working_days = '{1,2,3,4,5}' || array(
  select weekday
  from (select weekday, count(*) filter (where is_entered) as entered,
               count(*) filter (where not is_entered) - (count(*) filter (where not is_entered and is_recent) > 0)::int as empty
        from unnest('{6,7}'::int[]) weekday
        left join (select day, day > weeks.last_day - 14 as is_recent,
                          exists (select from timesheet_entries e where e.company_id = c.id and e.date = day) as is_entered
                   from generate_series(0, weeks.last_day - weeks.first_day) step, lateral (select weeks.first_day + step as day) d
                  ) days on extract(isodow from day) = weekday
        group by weekday) counts
  where case weekday when 6 then entered >= empty else entered > 1 and empty = 0 end order by weekday)
from (select id, last_day,
             (select min(date) from timesheet_entries where company_id = f.id and date >= last_day - 41) as first_day
      from companies f,
           lateral (select (clock() at time zone time_zone)::date - 1 as yesterday) t,
           lateral (select case when max(date) < yesterday - 41 then max(date) else yesterday end as last_day
                    from timesheet_entries where company_id = f.id) l) weeks
where weeks.id = c.id;

-- Someone who needs a wage has no row in `wages`. `confirm_wage_from` is the day after the last one that a leaver had when
-- they were brought back by a member who could not set their wage.
alter table staff add column needs_wage boolean not null default false, add column confirm_wage_from date;
create index staff_with_wage_checks on staff (company_id, seq) where needs_wage or confirm_wage_from is not null;
