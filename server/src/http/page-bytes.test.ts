import { limits } from '@timesheet/domain/api/fields';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { PastBound } from '../db/bounded-query';
import { inTransaction } from '../db/database';

const server = useServer();
const longest = '₺'.repeat(limits.text);
const bytesOf = (answer) => Buffer.byteLength(JSON.stringify(answer));

/** Every row, from pages that each keep to the bound. */
async function readInPages(owner, path) {
  const pages = [];
  for (let cursor = ''; cursor !== null; cursor = pages.at(-1).next_cursor) {
    pages.push(await owner.get(`${path}${path.includes('?') ? '&' : '?'}limit=1000&cursor=${cursor}`));
  }
  expect(Math.max(...pages.map(bytesOf)), path).toBeLessThan(1.1 * limits.pageBytes);
  const rows = pages.flatMap(({ items }) => items);
  expect(new Set(rows.map(({ id }) => id)).size, path).toBe(rows.length);
  return rows;
}

test('lists, statements and History end a page at about 4 MB, and lose no row or balance', async () => {
  const owner = await server.signUp();
  const [project, account] = [await owner.addProject({ status: 'active' }), await owner.addAccount()];
  for (let count = 0; count < 120; count++) {
    await owner.addWorkItem(project, { description: longest, unit_price: '1' });
    await owner.pay(account, null, '1', { kind: 'other_income', description: longest });
  }
  const counting = Array.from({ length: 120 }, (_, index) => `${index + 1}.00`);
  const balancesIn = async (path) => (await readInPages(owner, path)).map(({ balance }) => balance);

  expect(await readInPages(owner, '/work-items')).toHaveLength(120);
  expect(await readInPages(owner, '/cash-movements')).toHaveLength(120);
  expect(await balancesIn(`/taken-projects/${project.id}/statement?order=oldest`)).toEqual(counting);
  expect(await balancesIn(`/cash-accounts/${account.id}/statement?order=newest`)).toEqual(counting.toReversed());
  expect(await readInPages(owner, '/history?entity=work_items')).toHaveLength(120);
  expect(await readInPages(owner, '/history/changes?entity=cash_movements')).toHaveLength(120);
});

test('the largest offer letters come a few to a page', async () => {
  const owner = await server.signUp();
  const { id: project_id } = await owner.addProject();
  const items = Array(33).fill({ description: longest, unit: '', quantity: '1', unit_price: '1' });
  await owner.post('/work-items/bulk', { project_id, items });
  for (let count = 0; count < 10; count++) {
    await owner.post('/offer-letters', { project_id, date: owner.today, valid_until: owner.today });
  }
  expect(await readInPages(owner, '/offer-letters')).toHaveLength(10);
});

test('an answer that is longer than a page is not stored, and its repeat still writes nothing', async () => {
  const owner = await server.signUp();
  const name = '₺'.repeat(limits.name);
  const [contractor, project] = [await owner.addContractor({ name }), await owner.addProject({ name })];
  const jobs = Array(3000).fill({ description: 'Wall', agreed_amount: '1' });
  const work = { contractor_id: contractor.id, taken_project_id: project.id, jobs };
  const send = () => owner.send('POST', '/assignments/bulk', work, { 'idempotency-key': 'k' });

  expect(bytesOf((await send()).body)).toBeGreaterThan(limits.pageBytes);
  expect(await send()).toMatchObject({ status: 409, body: { code: 'already_saved' } });
  expect((await owner.get(`/contractors/${contractor.id}`)).agreed).toBe('3000.00');
  expect(await server.asOwner('select from private.answers where length(body) > 1000')).toEqual([]);
});

test('rows past the bound are never worked out, and an error in a later step leaves the connection usable', async () => {
  const failsAtRow50 = sql`select 1 / (50 - number) from generate_series(1, 100) number`;
  const readUpTo = (most) =>
    inTransaction(server.database, (db) => db.all(failsAtRow50, { step: 10, allows: (_, rows) => rows <= most }));

  await expect(readUpTo(25)).rejects.toEqual(new PastBound(25));
  await expect(readUpTo(100)).rejects.toThrow('division by zero');
  expect(await server.asOwner('select 1 as one')).toEqual([{ one: 1 }]);
});
