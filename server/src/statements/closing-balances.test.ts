import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('closing balances leave out what came later, and whatever the member may not see', async () => {
  const owner = await server.signUp();
  const account = await owner.addAccount({ opening_balance: '9000' });
  const [person, contractor, project] = [await owner.addStaff(), await owner.addContractor(), await owner.addProject()];
  for (const date of ['2021-03-31', '2021-04-01']) {
    await owner.mark(person, date);
    await owner.pay(account, person, '400', { date });
    await owner.assign(contractor, '5000', { date });
    await owner.pay(account, contractor, '2000', { date, kind: 'contractor_payment' });
    await owner.addWorkItem(project, { unit_price: '8000', date });
    await owner.pay(account, project, '1000', { date, kind: 'collection' });
  }
  const only = ({ id, name }, balance, more = {}) => [{ id, name, balance, in_books: true, ...more }];
  expect(await owner.get('/closing-balances?date=2021-03-31')).toEqual({
    staff: only(person, '600.00', { daily_wage: '1000.00' }),
    contractors: only(contractor, '3000.00'),
    projects: only(project, '7000.00'),
    accounts: only(account, '7600.00'),
  });
  const clerk = await owner.addSubuser({ given: 'view', timesheet: 'edit' });
  expect(await clerk.get('/closing-balances')).toEqual({
    staff: null,
    contractors: only(contractor, '6000.00'),
    projects: null,
    accounts: null,
  });
});
