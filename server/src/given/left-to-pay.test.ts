import { addDays } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

async function scene() {
  const owner = await server.signUp();
  const [kasa, usta, site] = await Promise.all([owner.addAccount(), owner.addContractor(), owner.addProject()]);
  return {
    ...{ owner, usta, site },
    onSite: (amount, fields = {}) => owner.assign(usta, amount, { taken_project_id: site.id, ...fields }),
    pay: (amount, fields = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...fields }),
    left: async (query = '') =>
      (await owner.get(`/assignments?${query}`)).items.map((job) => job.left_to_pay).reverse(),
    standing: async (query) => (await owner.get(`/contractors/${usta.id}/statement?${query}`)).standing,
  };
}

test("a project's money covers its jobs and money on account the rest, oldest first, under any filter", async () => {
  const { owner, usta, site, onSite, pay, left } = await scene();
  await onSite('40000');
  const second = await onSite('45000');
  await owner.assign(usta, '8500.50');
  await pay('20000', { assignment_id: second.id });
  await pay('30000', { project_id: site.id });
  await pay('12000');

  expect(await left()).toEqual(['0.00', '23000.00', '8500.50']);
  expect(await left('unpaid=true')).toEqual(['23000.00', '8500.50']);
  expect(await left('taken_project_id=none')).toEqual(['8500.50']);
  expect((await owner.get('/assignments?paid=true')).items).toMatchObject([{ id: second.id, paid: '20000.00' }]);
  expect((await owner.get('/given-projects?unpaid=true')).totals.owed).toBe('31500.50');
  expect((await owner.get('/home')).payables).toBe('31500.50');
});

test('a project that was paid on account is not unpaid, and its statement says so from that day', async () => {
  const { owner, site, onSite, pay, standing } = await scene();
  const daysAgo = (days) => addDays(owner.today, -days);
  const job = await onSite('60000', { date: daysAgo(9) });
  await owner.patch(`/assignments/${job.id}`, { agreed_amount: '70000' });
  await pay('70000', { date: daysAgo(3) });

  expect(await owner.get('/given-projects?unpaid=true')).toMatchObject({ items: [], totals: { owed: '0.00' } });
  expect(await standing(`project_id=${site.id}`)).toMatchObject({ left_to_pay: '0.00', paid_ahead: '0.00', due: null });
  expect(await standing(`project_id=${site.id}&to=${daysAgo(4)}`)).toMatchObject({ left_to_pay: '60000.00' });
  expect(await standing(`to=${daysAgo(1)}`)).toMatchObject({ left_to_pay: '0.00', paid_ahead: '10000.00' });
});

test("a job's excess joins the money on account, and an earlier date puts a job first", async () => {
  const { owner, usta, onSite, pay, left } = await scene();
  const overpaid = await onSite('1000');
  await onSite('500');
  await owner.assign(usta, '500', { date: addDays(owner.today, -1) });
  await pay('1000', { assignment_id: overpaid.id });
  await owner.patch(`/assignments/${overpaid.id}`, { agreed_amount: '700' });
  expect(await left()).toEqual(['0.00', '500.00', '200.00']);

  await pay('300', { assignment_id: overpaid.id, direction: 'in' });
  expect(await left()).toEqual(['0.00', '500.00', '500.00']);
});

test('money that came back beyond what was paid stands on the newest job, or by itself while there is none', async () => {
  const { owner, site, onSite, pay, left } = await scene();
  await pay('250', { project_id: site.id, direction: 'in' });
  await pay('50');
  expect(await owner.get('/given-projects?unpaid=true')).toMatchObject({
    items: [{ taken_project_id: site.id, left_to_pay: '200.00' }],
    totals: { owed: '200.00' },
  });

  await onSite('100');
  await onSite('100');
  expect(await left()).toEqual(['100.00', '300.00']);
});

test("a job that left its work item can be linked again, and the item's total follows", async () => {
  const { owner, usta, site } = await scene();
  const wall = await owner.addWorkItem(site);
  const stays = await owner.assign(usta, '300', { work_item_id: wall.id });
  const path = `/assignments/${(await owner.assign(usta, '1000', { work_item_id: wall.id })).id}`;
  await owner.patch(path, { taken_project_id: null });
  expect((await owner.get(`/assignments/${stays.id}`)).item_agreed).toBe('300.00');
  expect(await owner.patch(path, { taken_project_id: site.id, work_item_id: wall.id })).toMatchObject({
    work_item_id: wall.id,
    item_agreed: '1300.00',
  });
});

test("a project's excess that covers other work is not paid ahead, also in a filter's totals", async () => {
  const { owner, usta, site, onSite, pay } = await scene();
  await onSite('40000');
  await owner.assign(usta, '60000');
  await pay('50000', { project_id: site.id });
  expect((await owner.get(`/given-projects?taken_project_id=${site.id}`)).totals.paid_ahead).toBe('0.00');
});
