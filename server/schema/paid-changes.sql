-- Paying stores a slip's figures but not its lines, which would be thousands of rows. Instead, whatever changes behind a
-- pay day is noted, so that the lines can be read as they were.

create procedure private.note_paid_changes(target regclass, line text, last_counted text) language plpgsql as $$
declare
  side constant text := format('select company_id, staff_id, id, source, date, seq, kind, description, amount, facts::text
                                from (%s) line where (date, seq) <= (last_date, last_seq)', line);
  was constant text := format(side, 'old_rows');
  became constant text := format(side, 'new_rows');
  noting constant text := 'insert into private.paid_changes select *, %s, moment, (select my_user_id()) from (%s) sides';
begin
  execute format($function$
    create function private.note_paid_%s() returns trigger
    language plpgsql security definer set search_path = public, pg_temp as $body$
    declare
      company uuid;
      last_date date;
      last_seq bigint;
      moment bigint;
    begin
      if tg_op = 'DELETE' then company := (select company_id from old_rows limit 1);
      else company := (select company_id from new_rows limit 1); end if;
      %s limit 1 into last_date, last_seq;
      if last_date is null then return null; end if;
      moment := nextval('save_order');
      case tg_op when 'INSERT' then %s; when 'DELETE' then %s; else %s; %s; end case;
      return null;
    end $body$
  $function$, target, last_counted, format(noting, 1, became), format(noting, -1, was),
    format(noting, -1, was || ' except ' || became), format(noting, 1, became || ' except ' || was));
  call private.after_changes(target, 'note_paid_' || target);
end $$;

-- Each table's row as a slip's line. Undone runs count too, since they can be put back.
do $$
declare
  day constant text := $line$
    select company_id, staff_id, id, 'entry' as source, date, seq, 'entry' as kind, '' as description, amount::numeric,
           json_build_object('day_type', day_type, 'overtime_hours', overtime_hours, 'overtime_rate', overtime_rate,
                             'wage_snapshot', wage_snapshot::text) as facts
    from %s$line$;
  adjustment constant text := $line$
    select company_id, staff_id, id, 'adjustment' as source, date, seq, kind, description, effect::numeric as amount,
           null::json as facts
    from %s$line$;
  payment constant text := $line$
    select company_id, ref_id as staff_id, id, 'movement' as source, date, seq, kind, description, cash_effect::numeric as amount,
           json_build_object('direction', direction, 'advance', advance, 'category', null, 'already_counted', null,
                             'party_name', null, 'job', null) as facts
    from %s where kind = 'staff_payment'$line$;
  last_cut_off constant text := 'select up_to, day_end() from pay_runs where company_id = company order by up_to desc';
begin
  call private.note_paid_changes('timesheet_entries', day, last_cut_off);
  call private.note_paid_changes('staff_adjustments', adjustment, last_cut_off);
  call private.note_paid_changes('cash_movements', payment,
    'select paid_date, paid_seq from pay_runs where company_id = company and paid_date is not null
     order by paid_date desc, paid_seq desc');
  execute format('create view private.pay_lines as %s union all %s union all %s',
    format(day, 'timesheet_entries'), format(adjustment, 'staff_adjustments'), format(payment, 'cash_movements'));
end $$;

-- A person's lines in a period as they stood at a moment: those untouched since, and the first noted side of the others.
create function private.lines_as_at(company uuid, person uuid, first_day date, last_day date, moment bigint)
returns table (id uuid, source text, date date, seq bigint, kind text, description text, amount numeric, facts json)
language sql stable
begin atomic
  select id, source, date, seq, kind, description, amount, facts from private.pay_lines
  where company_id = company and staff_id = person and date between first_day and last_day
    and id <> all (array(select c.id from private.paid_changes c
                         where c.company_id = company and c.staff_id = person and c.written > moment))
  union all
  select id, source, date, seq, kind, description, amount, facts::json
  from (select distinct on (id) * from private.paid_changes
        where company_id = company and staff_id = person and written > moment order by id, written, sign) first_side
  where sign = -1 and date between first_day and last_day;
end;

-- What became of each line that a slip counted, or would have, from its writing until a moment. `amount` is the difference,
-- and `presence` is 1 for a line that was added and -1 for one that has gone. The rest is as the line last stood.
create function private.changes_behind(company uuid, person uuid, cut_off date, last_date date, last_seq bigint,
                                       since bigint, until bigint)
returns table (id uuid, source text, date date, seq bigint, kind text, description text, amount numeric, facts json,
               presence int, authors uuid[])
language sql stable
begin atomic
  select * from (
    select distinct on (id) id, source, date, seq, kind, description, sum(sign * amount) over line as difference, facts::json,
           (sum(sign) over line)::int, array_agg(user_id) over line
    from private.paid_changes
    where company_id = company and staff_id = person and written > since and written < until
      and case source when 'movement' then (date, seq) <= (last_date, last_seq) else date <= cut_off end
    window line as (partition by id) order by id, written desc, sign desc) changed
  where difference <> 0;
end;
