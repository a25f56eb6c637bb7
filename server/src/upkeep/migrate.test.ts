import { appendFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { newFolder } from '../../testing/server-process';
import { openEmptyDatabase } from '../../testing/databases';
import { inTransaction } from '../db/database';
import { paths } from '../paths';
import { appliedScripts, applyMigrations, compareHistory, migrate } from './migrate';
import { readMigrations } from './sql-files';

const shipped = { ...paths };
let database;

// Each test edits its own copy of the release's files.
beforeEach(async () => {
  const root = newFolder();
  for (const name of ['migrations', 'schema', 'manifest'])
    cpSync(shipped[name], (paths[name] = join(root, name)), { recursive: true });
  onTestFinished(() => void Object.assign(paths, shipped));
  database = await openEmptyDatabase();
  onTestFinished(() => database.close());
});

const query = (text) => database.connect((db) => db.script(text));
const isCurrent = async () => (await compareHistory(await database.connect(appliedScripts))).isCurrent;
const addToSchema = (text) => appendFileSync(join(paths.schema, 'notes.sql'), text);
const addMigration = (name, text) => writeFileSync(join(paths.migrations, name), text);
const setVersion = (version) => writeFileSync(paths.manifest, JSON.stringify({ version }));

test('a view is added, changed and removed by editing one file, and stray files are passed over', async () => {
  for (const name of ['.DS_Store', '020_backups.sql~', '.#020_backups.sql']) {
    for (const folder of [paths.migrations, paths.schema]) writeFileSync(join(folder, name), 'not SQL');
  }
  await migrate(database);
  // The first release ran and recorded such a file.
  await query(`insert into private.migrations values ('.gitkeep', '')`);
  expect(await isCurrent()).toBe(true);

  const file = join(paths.schema, 'notes.sql');
  const text = readFileSync(file, 'utf8');
  for (const row of [{ answer: 1 }, { other_column: 2 }]) {
    writeFileSync(file, `${text} create view trial as select ${Object.entries(row)[0].reverse().join(' as ')};`);
    expect(await isCurrent()).toBe(false);
    await migrate(database);
    expect(await query('table trial')).toEqual([row]);
  }
  writeFileSync(file, text);
  await migrate(database);
  await expect(query('table trial')).rejects.toThrow('does not exist');
});

test('a migration may change a column that views use, and a fault in the schema folder takes it back', async () => {
  await migrate(database);
  addMigration('999_next.sql', 'alter table clients alter column name type varchar(500)');
  const typeOfName = () => query('select pg_typeof((null::client_rows).name)::text as type');
  addToSchema('select missing from clients;');
  await expect(migrate(database)).rejects.toThrow('missing');
  expect(await typeOfName()).toEqual([{ type: 'text' }]);

  cpSync(shipped.schema, paths.schema, { recursive: true });
  await migrate(database);
  expect(await typeOfName()).toEqual([{ type: 'character varying' }]);
});

test("an upgrade leaves an operator's own objects as they are, and names any that is in its way", async () => {
  await migrate(database);
  await query(`
    create table payroll (company_id text, day date default today());
    create view my_clients as select name, clock() from clients;
    create function private.my_sum(a int) returns int language sql return a + 1;
    create function my_audit() returns trigger language plpgsql as 'begin return null; end';
    create trigger my_audit after delete on notes for each statement execute function my_audit();
    create policy my_reports on notes for select using (current_user = 'reporter');
    grant select on payroll to timesheet_runtime`);
  const mine = `
    select pg_get_viewdef('my_clients') union all select private.my_sum(1)::text
    union all select pg_get_triggerdef(oid) from pg_trigger where tgname = 'my_audit' or tgrelid = 'payroll'::regclass
    union all select qual from pg_policies where policyname = 'my_reports'
    union all select relacl::text from pg_class where relname = 'payroll'`;
  const before = await query(mine);
  expect(before).toHaveLength(5);
  for (const name of ['998_next.sql', '999_next.sql']) {
    addMigration(name, 'select');
    await migrate(database);
    expect(await query(mine)).toEqual(before);
  }

  await query('create schema reports; create view reports.owed as select name from staff_rows');
  await query('create function my_rows() returns setof note_rows language sql as $$ table note_rows $$');
  addToSchema('\n');
  await expect(migrate(database)).rejects.toThrow(
    'in its way: function my_rows() uses view note_rows; view reports.owed uses view staff_rows\n',
  );
  await query('drop schema reports cascade; drop function my_rows');

  for (const [change, name] of [
    ['create view my_clients as select;', 'my_clients'],
    ['create or replace function private.my_sum(a int) returns int language sql return 0;', 'private.my_sum'],
  ]) {
    cpSync(shipped.schema, paths.schema, { recursive: true });
    addToSchema(change);
    await expect(migrate(database)).rejects.toThrow(new RegExp(`in its way: .*${name}`));
  }
  addMigration('999_other.sql', 'alter table clients alter column name type varchar(500)');
  await expect(migrate(database)).rejects.toThrow(/in its way: .*my_clients/);
  expect(await query(mine)).toEqual(before);
}, 180_000);

test('an older server refuses a database whose only news is in the schema folder', async () => {
  setVersion('0.10.0');
  await migrate(database);
  setVersion('0.9.0');
  await expect(migrate(database)).rejects.toThrow('newer release');
});

test('the schema folder leaves the functions behind stored columns and indexes as the migrations made them', async () => {
  const stored = `select pg_get_functiondef(oid) as text from pg_proc
                  where pronamespace in ('public'::regnamespace, 'private'::regnamespace) and provolatile = 'i'`;
  await inTransaction(database, async (db) => applyMigrations(db, await readMigrations()));
  const before = await query(stored);
  expect(before).toContainEqual({ text: expect.stringContaining('entry_amount') });
  await migrate(database);
  expect(await query(stored)).toEqual(expect.arrayContaining(before));
});
