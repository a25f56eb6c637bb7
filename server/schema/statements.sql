-- What each kind of row says on a statement. Money inside JSON is text, so that it stays exact.
create view private.movement_lines as
select company_id, id, id as source_id, 'movement' as source, date, seq, kind, description,
       cash_effect, cash_account_id, ref_id, project_id, job, early_seq,
       -- A payment from before its job was an advance on it.
       json_build_object('direction', direction, 'advance', advance or (direction = 'out' and date < job_date) is true,
                         'category', null, 'already_counted', null, 'party_name', null, 'job', job) as for_party,
       -- `cash` shows the other party's name and nothing else about them.
       json_build_object('direction', direction, 'advance', advance, 'category', category, 'already_counted', already_counted,
                         'party_name', case kind when 'transfer' then other_account else party_name end, 'job', null,
                         'created_by_name', (select my_authors()) ->> created_by::text) as for_account,
       -- The condition spares a search the look-up on every other line.
       case kind when 'transfer' then other_account end as other_account
from (select m.*,
             (select a.description from assignments a where a.company_id = m.company_id and a.id = m.assignment_id) as job,
             (select a.date from assignments a where a.company_id = m.company_id and a.id = m.assignment_id) as job_date
      from private.named_movements m) movements;

-- Makes the views of one kind of statement. Kinds that shared a view would each pay for starting the others' subqueries.
-- `subject_id` is whose statement a line is on, and `amount` what it adds to that balance. For a search, `named` is the job
-- or account that its `facts` name, and `party_id` the party.
-- A branch says in `stands` what would be its WHERE, since only bare tables can be merged in the order of their indexes.
-- A barrier view takes no ORDER BY from outside, so each order has its own view, from which a page reads only its rows.
create procedure private.make_statement(book text, readers text, lines text) language plpgsql as $$
declare
  mine constant text := format('select subject_id, project_id, id, source_id, source, date, seq, kind, description, named,
                                       party_id, amount, day_type, overtime_hours, facts
                                from private.%s_statement where stands and company_id = (select my_company()) and (%s)', book, readers);
begin
  execute format($views$
    create view private.%1$s_statement as
    select null::uuid as subject_id, false as stands, null::numeric as amount, null::uuid as project_id, null::uuid as company_id,
           null::uuid as id, null::uuid as source_id, '' as source, null::date as date, null::bigint as seq, '' as kind,
           '' as description, '' as named, null::uuid as party_id, '' as day_type, null::numeric as overtime_hours,
           null::json as facts
    union all %2$s;
    create view %1$s_statement with (security_barrier) as %3$s;
    create view %1$s_statement_oldest_first with (security_barrier) as %3$s order by date, seq;
    create view %1$s_statement_newest_first with (security_barrier) as %3$s order by date desc, seq desc;
    grant select on %1$s_statement, %1$s_statement_oldest_first, %1$s_statement_newest_first to timesheet_runtime;
  $views$, book, lines, mine);
end $$;

call private.make_statement('staff', $$(select can_view('staff')) or subject_id = (select my_staff_id())$$, $$
  select staff_id, true, amount::numeric, project_id, company_id, id, id, 'entry', date, seq, 'entry', '', null,
         null, day_type, overtime_hours::numeric,
         json_build_object('day_type', day_type, 'overtime_hours', overtime_hours, 'overtime_rate', overtime_rate,
                           'wage_snapshot', wage_snapshot::text)
  from timesheet_entries
  union all
  select staff_id, true, effect, null, company_id, id, id, 'adjustment', date, seq, kind, description,
         null, null, null, null, null
  from staff_adjustments
  union all
  select ref_id, kind = 'staff_payment', cash_effect, project_id, company_id, id, source_id, source, date, seq,
         kind, description, job, null, null, null, for_party
  from private.movement_lines$$);

-- Whoever reads a cash book sees the same counts and opening line beside its `movements`.
create procedure private.make_cash_book(book text, readers text, movements text) language plpgsql as $$
begin
  call private.make_statement(book, readers, movements || $lines$
    union all
    select cash_account_id, true, difference, null, company_id, id, id, 'count', date, place, 'count', '', null, null, null, null, facts
    from private.count_lines
    union all
    select id, date is not null and amount <> 0, amount, null, company_id, id, id, 'account', date, seq, 'opening', '',
           null, null, null, null, null
    from private.opening_lines$lines$);
end $$;

call private.make_cash_book('cash', $$(select can_view('cash'))$$, $$
  select cash_account_id, early_seq is null, cash_effect, project_id, company_id, id, source_id, source, date, seq,
         kind, description, other_account, ref_id, null, null, for_account
  from private.movement_lines
  union all
  select cash_account_id, early_seq is not null, cash_effect, project_id, company_id, id, source_id, source, date, early_seq,
         kind, description, other_account, ref_id, null, null, for_account
  from private.movement_lines$$);

-- The same book as its holder reads it.
call private.make_cash_book('held', $$subject_id = (select my_box())$$, $$
  select cash_account_id, early_seq is null and stands, amount, project_id, company_id, id, id, 'movement', date, seq,
         kind, description, other_account, party_id, null, null, facts
  from private.held_lines
  union all
  select cash_account_id, early_seq is not null and stands, amount, project_id, company_id, id, id, 'movement', date, early_seq,
         kind, description, other_account, party_id, null, null, facts
  from private.held_lines$$);

call private.make_statement('given', $$(select can_view('given'))$$, $$
  select ref_id, kind = 'contractor_payment', cash_effect, project_id, company_id, id, source_id, source, date, seq,
         kind, description, job, null, null, null, for_party
  from private.movement_lines
  union all
  select contractor_id, true,
         agreed_amount - (select coalesce(sum(r.amount), 0) from assignment_revisions r
                          where r.company_id = a.company_id and r.assignment_id = a.id),
         taken_project_id, company_id, id, id, 'assignment', date, seq, 'assignment', description, null, null, null, null,
         (select item_facts(first.quantity, a.unit, first.unit_price) from job_terms_on(a, '-infinity') first)
  from assignments a
  union all
  select a.contractor_id, r.amount <> 0, r.amount, a.taken_project_id, a.company_id, r.id, a.id, 'assignment',
         greatest(r.date, a.date), r.seq, 'revision', a.description, null, null, null, null, r.revised
  from assignment_revisions r
  join assignments a on a.company_id = r.company_id and a.id = r.assignment_id$$);

call private.make_statement('taken', $$(select can_view('taken'))$$, $$
  select ref_id, kind = 'collection', -cash_effect, project_id, company_id, id, source_id, source, date, seq,
         kind, description, job, null, null, null, for_party
  from private.movement_lines
  union all
  select w.project_id, booked.date is not null,
         w.total - (select coalesce(sum(r.amount), 0) from work_item_revisions r
                    where r.company_id = w.company_id and r.work_item_id = w.id),
         w.project_id, w.company_id, w.id, w.id, 'work_item', booked.date, w.seq, 'work_item', w.description, null, null, null, null,
         coalesce((select r.former from work_item_revisions r where r.company_id = w.company_id and r.work_item_id = w.id
                   order by r.date, r.seq limit 1), item_facts(w.quantity, w.unit, w.unit_price))
  from work_items w
  join taken_projects p on p.company_id = w.company_id and p.id = w.project_id,
       booked_on(p.company_id, p.id, p.status, w.date) booked
  union all
  select w.project_id, booked.date is not null and r.amount <> 0, r.amount, w.project_id, w.company_id, r.id, w.id,
         'work_item', booked.date, r.seq, 'revision', w.description, null, null, null, null, r.revised
  from work_item_revisions r
  join work_items w on w.company_id = r.company_id and w.id = r.work_item_id
  join taken_projects p on p.company_id = w.company_id and p.id = w.project_id,
       booked_on(p.company_id, p.id, p.status, greatest(r.date, w.date)) booked
  union all
  select project_id, amount <> 0, amount, project_id, company_id, id, project_id, 'project', date, seq,
         case when receivable then 'resumption' else 'cancellation' end, '', null, null, null, null, null
  from private.project_change_lines$$);

-- The names that a cash book's `party_id` may stand for. `cash` alone shows only those that are on a movement.
-- A view would be planned anew for each word of a search.
create function party_names() returns table (id uuid, name text)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  modules constant text[] := my_modules('view');
begin
  return query
    select party.id, party.name
    from (select 'staff' as module, s.company_id, s.id, s.name from staff s
          union all select 'given', c.company_id, c.id, c.name from contractors c
          union all select 'taken', p.company_id, p.id, p.name from taken_projects p) party
    where party.company_id = company
      and case when 'cash' = any (modules)
               then module = any (modules)
                    or exists (select from cash_movements m where m.company_id = company and m.ref_id = party.id offset 0)
               else module = 'staff' and modules && '{timesheet,staff}' end;
end $$;
