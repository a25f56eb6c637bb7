-- What pay day offers each person: what was earned and adjusted up to `day` less every payment so far, and never
-- more than today's balance. It works back from the kept balance, so it reads only the rows after `day`.
create function owed_up_to(day date) returns table (staff_id uuid, balance numeric, to_pay numeric) language sql stable
begin atomic
  select part.staff_id, sum(part.balance), greatest(sum(part.balance) - greatest(sum(part.later), 0), 0.00)
  from (select t.staff_id, t.balance, 0 as later from staff_totals t
        union all select e.staff_id, 0, e.amount from priced_entries e where e.date > day
        union all select a.staff_id, 0, a.effect from staff_adjustments a where a.date > day) part
  group by part.staff_id;
end;
