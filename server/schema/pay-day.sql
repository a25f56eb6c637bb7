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

call private.protect('pay_runs', $$(select can_view('cash') and can_view('staff'))$$, $$(select can_edit('cash') and can_view('staff'))$$);
grant select (company_id, id, up_to, seq, paid_date, only_advances, standing_since, undone_on), insert (up_to)
  on pay_runs to timesheet_runtime;

-- A payment that was edited into something else has left its run.
create view run_payments with (security_invoker) as
select id, pay_run_id, staff_id, cash_account_id, date, amount, advance, already_counted, created_by, seq from cash_movements
where pay_run_id is not null and kind = 'staff_payment' and direction = 'out' and (select can_view('staff'));

create view run_payment_rows with (security_invoker) as
select p.id, p.pay_run_id, p.staff_id, (select name from staff s where s.id = p.staff_id) as name,
       (select iban from staff_contacts c where c.id = p.staff_id) as iban, p.date, p.amount, p.seq,
       p.cash_account_id, (select name from cash_accounts a where a.id = p.cash_account_id) as account_name, p.already_counted
from run_payments p;

create view pay_run_rows with (security_invoker) as
select r.id, r.up_to, paid.date, paid.count, paid.total, r.seq,
       (select string_agg(name, ', ' order by seq) from cash_accounts where id = any (paid.accounts)) as account_name
from pay_runs r,
     lateral (select max(date) as date, count(*)::int as count, sum(amount) as total,
                     array_agg(distinct cash_account_id) as accounts
              from run_payments where pay_run_id = r.id) paid
where paid.count > 0;
grant select on run_payments, run_payment_rows, pay_run_rows to timesheet_runtime;
