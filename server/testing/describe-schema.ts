// Reads the database's catalogue back as text. Everything is ordered by name, so that a change shows as a small difference.
const ours = `in ('public'::regnamespace, 'private'::regnamespace)`;
const lines = (line, from) => `(select string_agg(${line} || E'\\n', '' order by ${line} collate "C") from ${from})`;
const runtime = `grantee = 'timesheet_runtime'::regrole`;

const grants = `concat(
  ${lines(
    `format('grant %s on %s to timesheet_runtime;', lower(privilege_type), c.oid::regclass)`,
    `aclexplode(relacl) where ${runtime}`,
  )},
  ${lines(
    `format('grant %s (%s) on %s to timesheet_runtime;', lower(privilege_type), names, c.oid::regclass)`,
    `(select privilege_type, string_agg(attname, ', ' order by attnum) as names from pg_attribute, aclexplode(attacl)
      where attrelid = c.oid and not attisdropped and ${runtime} group by privilege_type) granted`,
  )})`;

const columns = `(
  select string_agg(concat('  ', quote_ident(attname), ' ', format_type(atttypid, atttypmod),
    case when attnotnull then ' not null' end,
    case when attgenerated = '' then ' default ' || pg_get_expr(adbin, adrelid)
         else ' generated always as (' || pg_get_expr(adbin, adrelid) || ') stored' end), E',\\n' order by attnum)
  from pg_attribute left join pg_attrdef on adrelid = attrelid and adnum = attnum
  where attrelid = c.oid and attnum > 0 and not attisdropped)`;

const tables = `
  select oid::regclass::text as name, concat(
    format(E'create table %s (\\n%s\\n);\\n', oid::regclass, ${columns}),
    ${lines(
      `format('alter table %s add constraint %I %s;', conrelid::regclass, conname, pg_get_constraintdef(oid, true))`,
      `pg_constraint where conrelid = c.oid and contype <> 'n'`,
    )},
    ${lines(
      `(pg_get_indexdef(indexrelid) || ';')`,
      `pg_index where indrelid = c.oid and not exists (select from pg_constraint where conindid = indexrelid and conrelid = c.oid and contype <> 'f')`,
    )},
    ${lines(`(pg_get_triggerdef(oid, true) || ';')`, 'pg_trigger where tgrelid = c.oid and not tgisinternal')},
    case when relrowsecurity then format(E'alter table %s enable row level security;\\n', oid::regclass) end,
    ${lines(
      `concat(format('create policy %I on %s for %s', policyname, c.oid::regclass, lower(cmd)),
              ' using (' || qual || ')', ' with check (' || with_check || ')', ';')`,
      'pg_policies where schemaname = relnamespace::regnamespace::text and tablename = relname',
    )},
    ${grants}) as text
  from pg_class c where relkind = 'r' and relnamespace ${ours}`;

const views = `
  select oid::regclass::text as name,
         concat('create view ', oid::regclass, ' with (' || array_to_string(reloptions, ', ') || ')', E' as\\n',
                pg_get_viewdef(oid, true), E'\\n', ${grants}) as text
  from pg_class c where relkind = 'v' and relnamespace ${ours}`;

const routines = `
  select oid::regprocedure::text as name, rtrim(pg_get_functiondef(oid), E'\\n') || E';\\n' as text
  from pg_proc where pronamespace ${ours} and prokind in ('f', 'p')`;

/** The text of `server/schema.sql`. */
export async function describeSchema(query) {
  const parts = [
    '-- Written by `npm run schema`, to be read: it is never run. Edit `server/migrations` or `server/schema` instead.\n',
  ];
  for (const [title, objects] of Object.entries({ Tables: tables, Views: views, Routines: routines })) {
    const rows = await query(`select text from (${objects}) objects order by name collate "C"`);
    parts.push(`-- ${title}\n`, ...rows.map(({ text }) => text));
  }
  return parts.join('\n').replace(/ +$/gm, '');
}

/** The text of `server/src/db/relations.ts`. */
export async function describeRelations(query) {
  const rows = await query(`
    select format('  %s: %s;', relname, string_agg(quote_literal(attname), ' | ' order by attnum)) as line
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v') group by relname order by relname`);
  return [
    '// Written by `npm run schema`.',
    '',
    '/** The columns of each table and view. */',
    'export interface Relations {',
    ...rows.map(({ line }) => line),
    '}\n',
  ].join('\n');
}
