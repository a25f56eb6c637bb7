import type { Queries } from '../db/database';
import { inSchemas, inTheWay, isOurs } from './ownership';

const relations = (kind: string): string =>
  `select oid from pg_class where relkind = '${kind}' and relnamespace ${inSchemas} and ${isOurs('oid')}`;
const routines = `select oid from pg_proc where pronamespace ${inSchemas} and ${isOurs('oid')}`;

const dropAll = `
  do $$
  declare
    command text;
    dropped boolean := true;
  begin
    for command in
      with tables as (${relations('r')})
      select format('drop trigger %I on %s', tgname, tgrelid::regclass) from pg_trigger
      where tgrelid in (table tables) and not tgisinternal and ${isOurs('oid')}
      union all
      select format('drop policy %I on %s', polname, polrelid::regclass) from pg_policy
      where polrelid in (table tables) and ${isOurs('oid')}
      union all
      select format('revoke all on %s from timesheet_runtime', oid::regclass) from tables
    loop
      execute command;
    end loop;

    -- Views and routines use each other, so one that is still needed waits for the next round.
    while dropped loop
      dropped := false;
      for command in
        select 'drop view ' || oid::regclass, oid from (${relations('v')}) views
        union all
        select 'drop routine ' || oid::regprocedure, oid from (${routines}) routines
        order by oid desc
      loop
        begin
          execute command;
          dropped := true;
        exception when dependent_objects_still_exist then
          null;
        end;
      end loop;
    end loop;
  end $$`;

/** What else holds on to a view or routine that should have gone. One that a table needs stays in any case. */
const blockers = `
  with recursive uses as (
    select coalesce(r.ev_class, a.adrelid, k.conrelid, i.indrelid, d.objid) as holder,
           case when r.oid is null then d.classid else 'pg_class'::regclass::oid end as classid,
           coalesce(r.ev_class, d.objid) as objid,
           case when t.oid is null then d.refclassid else 'pg_class'::regclass::oid end as used_class,
           coalesce(t.typrelid, d.refobjid) as used
    from pg_depend d
    left join pg_rewrite r on (r.tableoid, r.oid) = (d.classid, d.objid)
    left join pg_attrdef a on (a.tableoid, a.oid) = (d.classid, d.objid)
    left join pg_constraint k on (k.tableoid, k.oid) = (d.classid, d.objid)
    left join pg_index i on d.classid = 'pg_class'::regclass and i.indexrelid = d.objid
    left join pg_type t on (t.tableoid, t.oid) = (d.refclassid, d.refobjid)
    where d.deptype = 'n'),
  needed as (${relations('r')} union select used from uses join needed on needed.oid = holder),
  remaining as (${relations('v')} union ${routines} except table needed)
  select distinct pg_describe_object(classid, objid, 0) || ' uses ' || pg_describe_object(used_class, used, 0) as what
  from uses where used in (table remaining) and holder not in (table remaining) order by 1`;

/**
 * Drops all that the schema folder defines, and nothing else. Nothing cascades, so no column or index can go with it: a
 * function that a table needs stays. Row security stays on, and with no policy it shows no row.
 */
export async function clearSchema(db: Queries): Promise<void> {
  await db.script(dropAll);
  const blocking = await db.script<{ what: string }>(blockers);
  if (blocking.length > 0) throw inTheWay(blocking.map(({ what }) => what).join('; '));
}
