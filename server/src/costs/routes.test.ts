import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { recount } from '../upkeep/recount';

const server = useServer();

async function site() {
  const owner = await server.signUp();
  const [project, kasa, usta] = [await owner.addProject(), await owner.addAccount(), await owner.addContractor()];
  const ahmet = await owner.addStaff({ daily_wage: '30000' });
  const project_id = project.id;
  await owner.addWorkItem(project, { unit_price: '500000' });
  await owner.mark(ahmet, ['2026-01-01', '2026-01-02'], { project_id });
  await owner.assign(usta, '150000', { taken_project_id: project_id });
  const expense = { kind: 'other_expense', project_id, category: 'materials' };
  await owner.pay(kasa, null, '40000', expense);
  await owner.pay(kasa, null, '5000', { ...expense, direction: 'in' });
  const costs = async (member = owner, id = project_id) =>
    (await member.get(`/project-costs?project_id=${id}`)).items[0];
  return { owner, project, kasa, usta, ahmet, costs };
}

test('the margin is the contract less costs, whatever has been paid or collected', async () => {
  const { owner, project, kasa, usta, ahmet, costs } = await site();
  await owner.pay(kasa, ahmet, '1000');
  await owner.pay(kasa, usta, '2000', { kind: 'contractor_payment', project_id: project.id });
  await owner.pay(kasa, project, '3000', { kind: 'collection' });
  expect(await costs()).toEqual({
    project_id: project.id,
    contract: '500000.00',
    other_income: '0.00',
    labour: '60000.00',
    contractors: '150000.00',
    expenses: '35000.00',
    categories: [{ category: 'materials', amount: '35000.00' }],
    margin: '255000.00',
  });
  await owner.patch(`/taken-projects/${project.id}`, { status: 'offer' });
  expect(await costs()).toMatchObject({ contract: '0.00', margin: '-245000.00' });
});

test('a split day is shared, and what has no project has a row, with bonuses but no opening balance', async () => {
  const { owner, project, kasa, costs } = await site();
  const other = await owner.addProject();
  const can = await owner.addStaff({ daily_wage: '1000.01', opening_balance: '7000' });
  await owner.mark(can, '2026-01-03', { project_id: project.id, second_project_id: other.id });
  await owner.mark(can, '2026-01-04');
  for (const [kind, amount] of Object.entries({ bonus: '300', deduction: '100' }))
    await owner.post('/staff-adjustments', { staff_id: can.id, date: owner.today, kind, amount });
  await owner.pay(kasa, null, '80', { kind: 'other_income' });

  expect((await owner.get('/project-costs')).items).toMatchObject([
    { labour: '60500.01' },
    { labour: '500.00' },
    { project_id: null, contract: '0.00', labour: '1200.01', other_income: '80.00', margin: '-1120.01' },
  ]);
  const amounts = async (id, part) =>
    (await owner.get(`/project-costs/lines?project_id=${id}&part=${part}`)).items.map(({ amount }) => amount);
  expect(await amounts(project.id, 'labour')).toEqual(['500.01', '30000.00', '30000.00']);
  expect(await amounts(other.id, 'labour')).toEqual(['500.00']);
  expect(await amounts('none', 'labour')).toEqual(['-100.00', '300.00', '1000.01']);
  expect(await amounts(project.id, 'expenses&category=materials')).toEqual(['-5000.00', '40000.00']);
  expect(await amounts(project.id, 'contractors')).toEqual(['150000.00']);
  expect((await costs(owner, 'none')).project_id).toBeNull();
  expect(await recount(server.database)).toEqual([]);
});

test('a part that the member may not see is hidden, and the margin with it', async () => {
  const { owner, project, costs } = await site();
  const member = await owner.addSubuser({ taken: 'view', given: 'view', timesheet: 'edit' });
  expect(await costs(member)).toMatchObject({
    contractors: '150000.00',
    labour: null,
    expenses: null,
    categories: null,
    margin: null,
  });
  expect((await member.send('GET', `/project-costs/lines?project_id=${project.id}&part=labour`)).status).toBe(403);
});
