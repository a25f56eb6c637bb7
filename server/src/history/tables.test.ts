import { modules } from '@timesheet/domain/access/permissions';
import { movementKinds } from '@timesheet/domain/cash/rules';
import { historyTables } from '@timesheet/domain/history/tables';
import { linkTypes } from '@timesheet/domain/notes/contract';
import { expect, test } from 'vitest';
import { lastChange, undo } from '../../testing/api-client';
import { useServer } from '../../testing/use-server';

const server = useServer();

const undescribedColumns = () =>
  server.asOwner(`
    select entity, name
    from (select entity, attname::text as name from private.tracked_tables join pg_attribute on attrelid = entity::regclass
          where attnum > 0 and not attisdropped and attname not in ('company_id', 'seq', 'version', 'created_at')) actual
    full join private.tracked_columns using (entity, name)
    where actual.name is null or form is null`);

async function withColumn(table, work) {
  await server.asOwner(`alter table ${table} add column rating int not null default 3`);
  await work().finally(() => server.asOwner(`alter table ${table} drop column rating`));
}

test('every column of a tracked table is shown, or hidden on purpose', async () => {
  expect(await undescribedColumns()).toEqual([]);
  await withColumn('clients', async () => {
    expect(await undescribedColumns()).toEqual([{ entity: 'clients', name: 'rating' }]);
  });
});

test('money and quantities never come out as numbers', async () => {
  const floats = await server.asOwner(`
    select entity, name from private.tracked_columns
    join information_schema.columns on (table_schema, table_name, column_name) = ('public', entity, name)
    where form = 'plain' and numeric_scale > 1 and name not like '%percent'`);
  expect(floats).toEqual([]);
});

test("the domain's list of tables, readers and fields is the schema's", async () => {
  const described = await server.asOwner(`
    select entity, array(select name from private.tracked_columns c where c.entity = t.entity and form <> 'hidden' and name <> 'id') as fields,
           readers || array(select party from private.topics p where p.entity = t.entity and party_reads) as readers
    from private.tracked_tables t where readers <> '{}'`);
  const tidy = ([entity, { readers, fields }]) => [
    entity,
    { readers: modules.filter((module) => readers.includes(module)), fields: fields.toSorted() },
  ];
  expect(Object.fromEntries(Object.entries(historyTables).map(tidy))).toEqual(
    Object.fromEntries(described.map((table) => tidy([table.entity, table]))),
  );
});

test('every kind of movement and note has a topic', async () => {
  const tables = await server.asOwner(`select entity, kinds from private.tracked_tables where kind_column is not null`);
  expect(Object.fromEntries(tables.map(({ entity, kinds }) => [entity, kinds.toSorted()]))).toEqual({
    cash_movements: movementKinds.toSorted(),
    notes: linkTypes.toSorted(),
  });
});

test('a row deleted before a column was added comes back with its default', async () => {
  const owner = await server.signUp();
  const contractor = await owner.addContractor();
  await owner.delete(`/contractors/${contractor.id}`);
  await withColumn('contractors', async () => {
    await owner.post('/history/undo', { change_id: (await lastChange(owner)).id });
    expect(await server.asOwner(`select name, rating from contractors where id = '${contractor.id}'`)).toEqual([
      { name: contractor.name, rating: 3 },
    ]);
    expect(JSON.stringify(await owner.get('/history'))).not.toContain('rating');
  });
});

test('an edit made before a column was added is undone, and the column keeps its value', async () => {
  const owner = await server.signUp();
  const payment = await owner.pay(await owner.addAccount(), await owner.addStaff(), '500');
  await owner.patch(`/cash-movements/${payment.id}`, { amount: '700' });
  await withColumn('cash_movements', async () => {
    await server.asOwner('alter table cash_movements alter column rating set default 5');
    await owner.post('/history/undo', { change_id: (await lastChange(owner)).id });
    expect(await server.asOwner(`select amount, rating from cash_movements where id = '${payment.id}'`)).toEqual([
      { amount: '500.00', rating: 3 },
    ]);
  });
});

test('adding a person can be undone, and what was built on it since is never taken along', async () => {
  const owner = await server.signUp();
  await owner.addStaff({ opening_balance: '500' });
  expect((await undo(owner, await lastChange(owner))).body).toEqual({ undone: 3 });
  expect((await owner.get('/staff')).items).toEqual([]);

  const person = await owner.addStaff();
  const hiring = await lastChange(owner);
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: owner.today });
  expect((await undo(owner, hiring)).body.code).toBe('changed_since');
});
