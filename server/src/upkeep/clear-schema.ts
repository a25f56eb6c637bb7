import type { Queries } from '../db/database';

const ours = `in (select oid from pg_namespace where nspname in ('public', 'private'))`;
const isOwn = (owner: string): string =>
  `pg_has_role(${owner}, 'usage') and not exists (select from pg_depend where objid = o.oid and deptype = 'e')`;

/**
 * Drops all that the schema folder defines. Nothing cascades, so no column or index can go with it: a function that a
 * table needs stays. Row security stays on, and with no policy it shows no row.
 */
export async function clearSchema(db: Queries): Promise<void> {
  await db.script(`
    do $$
    declare
      command text;
      dropped boolean := true;
    begin
      for command in
        with tables as (select oid from pg_class o where relkind = 'r' and relnamespace ${ours} and ${isOwn('relowner')})
        select format('drop trigger %I on %s', tgname, tgrelid::regclass) from pg_trigger
        where tgrelid in (table tables) and not tgisinternal
        union all
        select format('drop policy %I on %s', polname, polrelid::regclass) from pg_policy where polrelid in (table tables)
        union all
        select format('revoke all on %s from timesheet_runtime', oid::regclass) from tables
      loop
        execute command;
      end loop;

      -- Views and routines use each other, so one that is still needed waits for the next round.
      while dropped loop
        dropped := false;
        for command in
          select 'drop view ' || oid::regclass, oid from pg_class o
          where relkind = 'v' and relnamespace ${ours} and ${isOwn('relowner')}
          union all
          select 'drop routine ' || oid::regprocedure, oid from pg_proc o
          where pronamespace ${ours} and ${isOwn('proowner')}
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
    end $$`);
}
