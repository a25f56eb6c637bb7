import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function firmWithOffer() {
  const owner = await server.signUp();
  const project = await owner.addProject({ status: 'offer' });
  const item = await owner.addWorkItem(project, { quantity: '10', unit_price: '200' });
  await owner.addWorkItem(project, { description: 'Paint', quantity: '5', unit_price: '100' });
  const letter = (fields = {}) => ({
    project_id: project.id,
    date: '2025-03-01',
    valid_until: '2099-12-31',
    terms: '',
    ...fields,
  });
  return { owner, project, item, letter, issue: (fields?) => owner.post('/offer-letters', letter(fields)) };
}

test('a letter past 2 MB or 5,000 items is refused, and takes no number', async () => {
  const owner = await server.signUp();
  async function issueWith(...saves) {
    const { id: project_id } = await owner.addProject();
    for (const [count, description] of saves) {
      const items = Array(count).fill({ description, unit: 'm', quantity: '1', unit_price: '1' });
      await owner.post('/work-items/bulk', { project_id, items });
    }
    return (await owner.send('POST', '/offer-letters', { project_id, date: '2026-01-01', valid_until: '2026-01-01' }))
      .body;
  }
  const long = 'x'.repeat(20_000);

  expect((await issueWith([100, long], [10, long])).code).toBe('letter_too_long');
  expect((await issueWith([5000, 'Wall'], [1, 'Wall'])).code).toBe('letter_too_long');
  expect(await issueWith([100, long])).toMatchObject({ number: '2026-001', total: '100.00' });
});

test('a letter keeps its number, client, lines and total when the project changes', async () => {
  const { owner, project, item, issue } = await firmWithOffer();
  const issued = await issue({ terms: 'Half in advance' });
  expect(issued).toMatchObject({
    number: '2025-001',
    total: '2500.00',
    terms: 'Half in advance',
    client: { name: 'Deniz Konut' },
    lines: [
      { description: 'Wall', unit: 'm²', quantity: '10.000', unit_price: '200.00', total: '2000.00' },
      { description: 'Paint', total: '500.00' },
    ],
  });

  await owner.patch(`/work-items/${item.id}`, { unit_price: '300' });
  await owner.patch(`/clients/${project.client_id}`, { name: 'Deniz Yapı' });
  const second = await issue();
  expect(second).toMatchObject({ number: '2025-002', total: '3500.00' });
  expect((await owner.get(`/offer-letters?project_id=${project.id}`)).items).toEqual([second, issued]);
  await expect(server.asRuntime(owner.token, 'delete from offer_letters')).rejects.toMatchObject({ code: '42501' });
});

test("numbers restart with the year of the letter's date, which may lie ahead, and with each company", async () => {
  const [ours, theirs] = [await firmWithOffer(), await firmWithOffer()];
  const numbers = [];
  for (const date of ['2025-12-31', '2090-01-01', '2025-01-01']) numbers.push((await ours.issue({ date })).number);
  expect(numbers).toEqual(['2025-001', '2090-001', '2025-002']);
  expect((await theirs.issue()).number).toBe('2025-001');
});

test('letters issued at once get different numbers, and a repeated request uses one', async () => {
  const { owner, letter, issue } = await firmWithOffer();
  const keyed = async () => (await owner.send('POST', '/offer-letters', letter(), { 'idempotency-key': 'once' })).body;
  const letters = await Promise.all([keyed(), issue(), issue(), keyed(), issue()]);
  expect([...new Set(letters.map(({ number }) => number))].sort()).toEqual([
    '2025-001',
    '2025-002',
    '2025-003',
    '2025-004',
  ]);
});

test('a refused letter names the cause and uses no number', async () => {
  const { owner, letter, issue } = await firmWithOffer();
  const refusal = async (fields, member = owner) => (await member.send('POST', '/offer-letters', letter(fields))).body;
  const theirProject = await (await server.signUp()).addProject();

  expect((await refusal({ valid_until: '2025-02-28' })).fields).toEqual({ valid_until: 'ends_before_start' });
  expect((await refusal({ project_id: (await owner.addProject()).id })).code).toBe('no_work_items');
  expect((await refusal({ project_id: theirProject.id })).fields).toEqual({ project_id: 'not_found' });
  expect((await refusal({}, await owner.addSubuser({ taken: 'view' }))).code).toBe('not_permitted');
  expect((await issue()).number).toBe('2025-001');
});
