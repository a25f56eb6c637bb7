import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { fillDemo } from '../demo/fill';

const server = useServer();

test("one person's advance does not hide another's wages", async () => {
  const owner = await server.signUp();
  const [owed, ahead, account] = [
    await owner.addStaff({ daily_wage: '20000' }),
    await owner.addStaff(),
    await owner.addAccount(),
  ];
  await owner.mark(owed);
  await owner.pay(account, ahead, '8000');
  expect(await owner.get('/home')).toMatchObject({
    staff_owed: '20000.00',
    staff_paid_ahead: '8000.00',
    crew_today: { entered: 1, people: 2 },
  });
});

test("the charts are zero-filled, end on the company's today, and leave transfers out", async () => {
  await server.setClock('2026-09-30T21:30:00Z');
  const owner = await server.signUp();
  const [person, till, bank] = [await owner.addStaff(), await owner.addAccount(), await owner.addAccount()];
  await owner.mark(person, '2026-10-01', { day_type: 'half' });
  await owner.mark(person, ['2026-09-01', '2026-09-02'], { day_type: 'double' });
  await owner.post('/transfers', {
    from_account_id: bank.id,
    to_account_id: till.id,
    amount: '10000',
    date: '2026-10-01',
  });
  await owner.pay(till, undefined, '500', { kind: 'other_expense' });
  await owner.pay(till, person, '100', { direction: 'in', date: '2026-05-01' });
  await owner.pay(till, person, '7', { date: '2026-04-30' });

  const { cash_chart, timesheet_chart } = await owner.get('/home');
  expect(cash_chart.map(Object.values).map(String)).toEqual([
    '2026-05,100.00,0.00',
    '2026-06,0.00,0.00',
    '2026-07,0.00,0.00',
    '2026-08,0.00,0.00',
    '2026-09,0.00,0.00',
    '2026-10,0.00,500.00',
  ]);
  expect(timesheet_chart.map(({ days }) => days)).toEqual([2, ...Array(28).fill(0), 0.5]);
  expect(timesheet_chart.at(-1).date).toBe('2026-10-01');
});

test('the latest entries are the ten written last, overwrites included', async () => {
  const owner = await server.signUp();
  const person = await owner.addStaff();
  await owner.mark(
    person,
    Array.from({ length: 12 }, (_, day) => `2024-03-${day + 10}`),
  );
  await owner.mark(person, '2023-01-01');
  await owner.post('/timesheet/bulk', {
    entries: [{ staff_id: person.id, date: '2024-03-10', day_type: 'half' }],
    overwrite: true,
  });

  const dates = (await owner.get('/home')).latest_entries.map(({ date }) => date);
  expect(dates).toHaveLength(10);
  expect(dates.slice(0, 3)).toEqual(['2024-03-10', '2023-01-01', '2024-03-21']);
});

test('the demo firm has six months of work, a login for each role, and a held box that was counted', async () => {
  const logins = await fillDemo(server.origin);
  const members = await Promise.all(
    logins.map(async ({ email, password }) =>
      server.client((await server.client().post('/auth/login', { email, password })).token),
    ),
  );
  expect(await Promise.all(members.map(async (member) => (await member.get('/me')).role))).toEqual([
    'owner',
    'subuser',
    'subuser',
    'staff_viewer',
  ]);

  const { cash_account_id } = await members[1].get('/me');
  expect((await members[1].get('/cash-counts')).items).toMatchObject([{ cash_account_id, difference: '-115.00' }]);

  const home = await members[0].get('/home');
  expect(home.cash_chart.slice(0, 5).filter(({ income, expense }) => income > 0 && expense > 0)).toHaveLength(5);
  for (const card of ['staff_owed', 'receivables', 'payables', 'open_offers', 'total_cash'])
    expect(Number(home[card])).toBeGreaterThan(0);
});
