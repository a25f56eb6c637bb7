-- Undo needs what making the opposite change by hand would need.
create function private.may_undo(change history, editable text[], viewable text[]) returns boolean language sql immutable
return case change.entity
  when 'timesheet_entries' then
    case when change.before ->> 'wage_snapshot' <> change.after ->> 'wage_snapshot' then 'staff' else 'timesheet' end = any (editable)
  when 'cash_movements' then
    'cash' = any (editable) and party_module(change.before ->> 'kind') = any (viewable)
                            and party_module(change.after ->> 'kind') = any (viewable)
  when 'staff' then case change.action when 'update' then 'timesheet' else 'staff' end = any (editable)
  when 'assignment_revisions' then 'given' = any (editable)
  else history_readers(change.entity, null) && editable end;

-- The error code that stands in the way of this member undoing a change, or null.
create function undo_obstacle(change bigint) returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  editable constant text[] := my_modules('edit');
  viewable constant text[] := my_modules('view');
  changes constant history[] := array(select h from history h where company_id = company and change_id = change);
begin
  if cardinality(changes) = 0 then return 'not_found'; end if;
  if exists (select from unnest(changes) c where not private.may_undo(c, editable, viewable)) then
    return 'not_permitted';
  end if;
  -- A person is updated beside entries only when a save moved their start date.
  if exists (select from unnest(changes) c
             where action <> 'delete' and entity not in ('timesheet_entries', 'cash_movements')
               and not (entity = 'staff' and exists (select from unnest(changes) where entity = 'timesheet_entries'))) then
    return 'cannot_undo';
  end if;
  return (select case when bool_or(later.undoes = change) then 'already_undone' else 'changed_since' end
          from unnest(changes) c,
               lateral (select undoes from history
                        where company_id = company and row_id = c.row_id and change_id > change order by change_id limit 1) later
          having count(*) > 0);
end $$;

-- Takes back everything that one request did: a timesheet save, cash movements, or any deletion.
-- Rows return with their ids, snapshots and places in order, and pass the same triggers as any other write.
create function undo_change(change bigint) returns int
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  company constant uuid := my_company();
  parents_first constant text[] := '{staff,wages,cash_accounts,contractors,assignments,assignment_revisions,
                                     staff_adjustments,timesheet_entries,cash_movements}';
  obstacle constant text := undo_obstacle(change);
  changes constant history[] := array(select h from history h where company_id = company and change_id = change);
  step record;
  columns text;
begin
  if obstacle is not null then perform refuse(obstacle); end if;

  perform set_config('app.undoes', change::text, true);
  for step in
    select entity, action, array_agg(row_id) as ids,
           jsonb_agg(before::jsonb || jsonb_build_object('version', (before ->> 'version')::int + 1)) as old_rows
    from unnest(changes) group by entity, action
    order by action <> 'create', array_position(parents_first, entity)
  loop
    select string_agg(quote_ident(attname), ', ') into columns from pg_attribute
    where attrelid = step.entity::regclass and attnum > 0 and not attisdropped and attgenerated = '';
    execute format(case step.action
      when 'create' then 'delete from %1$I where company_id = $1 and id = any ($2)'
      when 'delete' then 'insert into %1$I (%2$s) select %2$s from jsonb_populate_recordset(null::%1$I, $3)'
      else 'update %1$I t set (%2$s) = (select %2$s from (select old_row.*) restored)
            from jsonb_populate_recordset(null::%1$I, $3) old_row where t.company_id = $1 and t.id = old_row.id' end,
      step.entity, columns) using company, step.ids, step.old_rows;
  end loop;
  return cardinality(changes);
exception when unique_violation or foreign_key_violation then
  perform refuse('changed_since');
end $$;
