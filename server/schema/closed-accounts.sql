-- An opening balance has no date of its own, so closed books would show one that came later, or lose one that left.

-- An account that is added or put back starts after closed books, and stays there when they are reopened.
create function private.open_account() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  new.opens_on := greatest(new.opens_on, private.first_open_day(new.company_id));
  return new;
end $$;
create trigger open_account before insert on cash_accounts for each row execute function private.open_account();

-- Refuses to move the book's opening line once a closed period shows the account.
create function private.require_open_account(account cash_accounts, field text) returns void language plpgsql stable as $$
begin
  perform private.require_open(account.company_id, least(
    coalesce(account.opens_on, (select closed_through from companies where id = account.company_id)),
    (select min(date) from cash_movements where company_id = account.company_id and cash_account_id = account.id)), field);
end $$;

create function private.guard_opening_balance() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if coalesce(new.opening_balance, 0) <> old.opening_balance then
    perform private.require_open_account(old, case tg_op when 'UPDATE' then 'opening_balance' end);
  end if;
  return null;
end $$;
create trigger guard_opening_balance after update or delete on cash_accounts for each row
  execute function private.guard_opening_balance();

-- The opening balance of such an account is a line of its book, and any other has no `date`. `amount` is worked back by
-- what is already counted.
create view private.opening_lines as
select company_id, id, opens_on as date, seq,
       (opening_balance - (select t.counted from account_totals t
                           where t.company_id = a.company_id and t.cash_account_id = a.id))::numeric as amount
from cash_accounts a;

create view account_openings with (security_barrier) as
select id, date, amount from private.opening_lines
where company_id = (select my_company()) and ((select can_view('cash')) or id = (select my_box()));
grant select on account_openings to timesheet_runtime;
