-- What the holder of a cash box may do, beyond the policies in `cash.sql`, and what their book shows.

-- A count has confirmed what stands before it, so only someone with Edit on Cash changes that.
create function private.guard_counted() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  box constant uuid := my_box();
begin
  if box is null then return null; end if;
  perform refuse('stands_before_count', null, jsonb_build_object('date', c.date))
  from old_rows o, private.count_after(o.company_id, box, o.date, coalesce(o.early_seq, o.seq)) c
  where o.cash_account_id = box and is_petty(o.kind, o.advance);
  return null;
end $$;
create trigger guard_counted_update after update on cash_movements referencing old table as old_rows
  for each statement execute function private.guard_counted();
create trigger guard_counted_delete after delete on cash_movements referencing old table as old_rows
  for each statement execute function private.guard_counted();

-- A save's payments and collections, other than advances, become one line, which stands at the first of them.
create view private.held_lines as
select m.company_id, m.cash_account_id, m.id, m.date, m.seq, m.early_seq, m.kind,
       shown_to_holder(kind, advance) or not exists (
         select from cash_movements o
         where o.company_id = m.company_id and o.cash_account_id = m.cash_account_id and o.date = m.date and o.seq < m.seq
           and o.first_change = m.first_change and o.direction = m.direction and not shown_to_holder(o.kind, o.advance)
           and (o.early_seq is null) = (m.early_seq is null)) as stands,
       case when shown_to_holder(kind, advance) or first_change is null then cash_effect else (
         select sum(o.cash_effect) from cash_movements o
         where o.company_id = m.company_id and o.cash_account_id = m.cash_account_id and o.date = m.date and o.seq >= m.seq
           and o.first_change = m.first_change and o.direction = m.direction and not shown_to_holder(o.kind, o.advance)
           and (o.early_seq is null) = (m.early_seq is null)) end as amount,
       case when shown_to_holder(kind, advance) then description else '' end as description,
       case when shown_to_holder(kind, advance) then project_id end as project_id,
       case when shown_to_holder(kind, advance) then ref_id end as party_id,
       case kind when 'transfer' then other_account end as other_account,
       json_build_object(
         'direction', direction, 'advance', advance and shown_to_holder(kind, advance), 'category', category,
         'already_counted', already_counted, 'job', null, 'withheld', not shown_to_holder(kind, advance),
         'party_name', case when kind = 'transfer' then other_account
                            when shown_to_holder(kind, advance) and (select can_view('timesheet', 'staff')) then party_name end,
         'created_by_name', (select my_authors()) ->> created_by::text) as facts
from private.named_movements m;

-- The newest changes before one that touched the holder's box, or only those of one row.
create function held_changes(ceiling bigint, most int, of_row uuid) returns setof bigint
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  box constant uuid := my_box();
begin
  if box is null then return; end if;
  if of_row is not null then
    return query select distinct change_id from history
                 where company_id = company and row_id = of_row and change_id < ceiling order by change_id desc limit most;
    return;
  end if;
  return query
    select distinct latest.change_id from private.topics t, lateral (
      select distinct change_id from history_subjects
      where company_id = company and subject_id = box and topic = t.topic and change_id < ceiling
      order by change_id desc limit most) latest
    where t.entity = 'cash_movements' order by latest.change_id desc limit most;
end $$;

-- What changes did to the holder's box, in the shape of `history_rows`. Unless it is to be `whole`, it leaves out what
-- their modules show them anyway. A change's payments and collections come as one row, with only what they added or took.
create function held_history(changes bigint[], whole boolean) returns setof history_rows
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  box constant uuid := my_box();
  authors constant jsonb := my_authors();
  seen constant text[] := case when whole then '{}' else my_topics() end;
  forms constant jsonb := my_history_columns() -> 'cash_movements' || jsonb_build_object(
    'cash_account_id', 'named', 'already_counted', 'plain', 'before_count', 'plain',
    'ref_id', case when can_view('timesheet', 'staff') then 'named' else 'plain' end);
begin
  return query
    with sides as (
      select h.change_id, h.seq, h.at, h.user_id, h.row_id, h.action, h.undoes, side.*, m.date, m.kind, m.cash_effect,
             shown_to_holder(m.kind, m.advance is true) as is_shown
      from history h, lateral (values (-1, h.before), (1, h.after)) side (sign, content),
           json_to_record(content) m (cash_account_id uuid, date date, kind text, advance boolean, cash_effect numeric)
      where h.company_id = company and h.change_id = any (changes) and h.entity = 'cash_movements' and h.topic <> all (seen)
        and m.cash_account_id = box
    ), shown as (
      select change_id, seq, at, user_id, row_id, action, undoes,
             (array_agg(content) filter (where sign = -1))[1] as before, (array_agg(content) filter (where sign = 1))[1] as after
      from sides where is_shown group by change_id, seq, at, user_id, row_id, action, undoes
    ), summed as (
      select change_id, min(seq) as seq, at, user_id, (array_agg(row_id order by seq))[1] as row_id, action, undoes,
             min(date) as date, min(kind) as kind, sum(case action when 'update' then sign else 1 end * cash_effect) as effect
      from sides where not is_shown and seq not in (select seq from shown) group by change_id, at, user_id, action, undoes
    ), listed as (
      select * from shown
      union all
      select change_id, seq, at, user_id, row_id, action, undoes,
             case when action = 'delete' then content end, case when action <> 'delete' then content end
      from summed, json_build_object('cash_account_id', box, 'date', date, 'kind', kind, 'amount', abs(effect),
                                     'direction', case when effect > 0 then 'in' else 'out' end) content
      where effect <> 0
    )
    select h.seq::text, h.change_id, h.seq, h.at, h.user_id, authors ->> h.user_id::text, 'cash_movements', h.row_id, h.action, h.undoes,
           earlier.fields, later.fields,
           (select coalesce(json_object_agg(n.id, n.name), '{}') from private.names n
            where n.company_id = company and n.id = any (earlier.links || later.links))
    from listed h, shown_side(h.before, forms) earlier, shown_side(h.after, forms) later;
end $$;

-- A holder may take back what they did themselves to their own expenses and advances, until a count has confirmed it.
create function private.is_holders_change(company uuid, change bigint) returns boolean language plpgsql stable as $$
declare
  box constant uuid := my_box();
  holder constant uuid := my_user_id();
begin
  if box is null then return false; end if;
  return not exists (
    select from history h, unnest(array[h.before, h.after]) content
    where h.company_id = company and h.change_id = change and content is not null
      and (h.entity = 'cash_movements' and h.user_id = holder and content ->> 'created_by' = holder::text
           and content ->> 'cash_account_id' = box::text and content ->> 'already_counted' = 'false'
           and is_petty(content ->> 'kind', content ->> 'advance' = 'true')
           and not exists (select from private.count_after(company, box, (h.after ->> 'date')::date,
                                                           coalesce(h.after ->> 'early_seq', h.after ->> 'seq')::bigint))
          ) is not true);
end $$;
