import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const amountsAndBalances = ({ items }) => items.map(({ amount, balance }) => [amount, balance]);

/** 3,500 earned in September less 1,000 paid, then a mixed October. */
async function twoMonths() {
  const owner = await server.signUp();
  const [person, kasa, project] = [await owner.addStaff(), await owner.addAccount(), await owner.addProject()];
  const adjust = (kind, amount, date) => owner.post('/staff-adjustments', { staff_id: person.id, kind, amount, date });
  await owner.mark(person, ['2025-09-29', '2025-09-30']);
  await owner.mark(person, '2025-09-28', { overtime_hours: 2, overtime_rate: 2 });
  await owner.pay(kasa, person, '1000', { date: '2025-09-30' });
  await owner.mark(person, '2025-10-01', { day_type: 'half', overtime_hours: 1.5, project_id: project.id });
  await owner.mark(person, '2025-10-02', { day_type: 'double' });
  await owner.mark(person, '2025-10-03', { day_type: 'absent' });
  await adjust('bonus', '300', '2025-10-03');
  await adjust('deduction', '50', '2025-10-04');
  await owner.pay(kasa, person, '2000', { date: '2025-10-31', description: 'Ekim' });
  await owner.mark(person, '2025-11-01');
  return { owner, person, kasa, path: `/staff/${person.id}/statement` };
}

describe("a person's statement", () => {
  it('opens a period with the balance brought forward, and totals only that period', async () => {
    const { owner, path } = await twoMonths();
    const october = await owner.get(`${path}?from=2025-10-01&to=2025-10-31`);
    expect(october).toMatchObject({ opening_balance: '2500.00', closing_balance: '3437.50', next_cursor: null });
    expect(amountsAndBalances(october)).toEqual([
      ['687.50', '3187.50'],
      ['2000.00', '5187.50'],
      ['0.00', '5187.50'],
      ['300.00', '5487.50'],
      ['-50.00', '5437.50'],
      ['-2000.00', '3437.50'],
    ]);
    expect(october.totals).toEqual({
      earned: '2687.50',
      adjusted: '250.00',
      paid: '2000.00',
      full_days: 0,
      half_days: 1,
      double_days: 1,
      absent_days: 1,
      worked_days: 2.5,
      overtime_hours: 1.5,
    });
    expect(october.items[0]).toMatchObject({
      kind: 'entry',
      source: 'entry',
      project_name: 'Block A',
      movement: null,
      entry: { day_type: 'half', overtime_hours: 1.5, overtime_rate: 1, wage_snapshot: '1000.00' },
    });
  });

  it('runs from zero to the balance over all time, with the same totals as a period that covers it', async () => {
    const { owner, person, path } = await twoMonths();
    const whole = await owner.get(path);
    expect(whole).toMatchObject({ opening_balance: '0.00', closing_balance: '4437.50' });
    expect((await owner.get(`/staff/${person.id}`)).balance).toBe('4437.50');
    expect(await owner.get(`${path}?from=1900-01-01&to=2999-01-01`)).toEqual(whole);
    expect(await owner.get(`${path}?to=2025-09-30`)).toMatchObject({
      opening_balance: '0.00',
      closing_balance: '2500.00',
      totals: { earned: '3500.00', worked_days: 3, overtime_hours: 2 },
    });
  });

  it.each(['', '&from=2025-09-30&to=2025-10-03', '&kind=staff_payment,bonus,deduction'])(
    'gives the same lines and balances page by page, in both orders (%s)',
    async (filter) => {
      const { owner, path } = await twoMonths();
      const all = (await owner.get(path)).items;
      const { items: expected, next_cursor: _, ...figures } = await owner.get(`${path}?${filter}`);
      expect(expected.length).toBeGreaterThan(3);
      expect(all).toEqual(expect.arrayContaining(expected));
      for (const order of ['oldest', 'newest']) {
        const lines = [];
        let cursor = '';
        do {
          const page = await owner.get(`${path}?order=${order}&limit=2${filter}${cursor && `&cursor=${cursor}`}`);
          expect(page).toMatchObject(figures);
          lines.push(...page.items);
          cursor = page.next_cursor;
        } while (cursor);
        expect(order === 'oldest' ? lines : lines.reverse()).toEqual(expected);
      }
    },
  );

  it('keeps the order of one day when its first line is edited', async () => {
    const owner = await server.signUp();
    const [person, kasa] = [await owner.addStaff(), await owner.addAccount()];
    const bonus = await owner.post('/staff-adjustments', {
      staff_id: person.id,
      kind: 'bonus',
      amount: '2000',
      date: owner.today,
    });
    await owner.pay(kasa, person, '600');
    await owner.pay(kasa, person, '400');
    await owner.patch(`/staff-adjustments/${bonus.id}`, { description: 'Bayram' });
    const { items } = await owner.get(`/staff/${person.id}/statement`);
    expect(items.map(({ balance }) => balance)).toEqual(['2000.00', '1400.00', '1000.00']);
  });

  it('takes money that comes back off what was paid', async () => {
    const owner = await server.signUp();
    const [person, kasa] = [await owner.addStaff(), await owner.addAccount()];
    await owner.pay(kasa, person, '3000');
    await owner.pay(kasa, person, '1000', { direction: 'in' });
    const statement = await owner.get(`/staff/${person.id}/statement?from=${owner.today}`);
    expect(amountsAndBalances(statement)).toEqual([
      ['-3000.00', '-3000.00'],
      ['1000.00', '-2000.00'],
    ]);
    expect(statement.totals.paid).toBe('2000.00');
  });

  it('settles an opening balance, of which only the payment is in the cash book', async () => {
    const owner = await server.signUp();
    const [person, kasa] = [await owner.addStaff({ opening_balance: '12000' }), await owner.addAccount()];
    await owner.pay(kasa, person, '12000');
    expect(amountsAndBalances(await owner.get(`/staff/${person.id}/statement`))).toEqual([
      ['12000.00', '12000.00'],
      ['-12000.00', '0.00'],
    ]);
    expect(amountsAndBalances(await owner.get(`/cash-accounts/${kasa.id}/statement`))).toEqual([
      ['-12000.00', '-12000.00'],
    ]);
  });

  it.each([
    ['from=2025-10-02&to=2025-10-01', { to: 'ends_before_start' }],
    ['from=2025-02-30', { from: 'invalid_date' }],
    ['cursor=2025-10-01', { cursor: 'invalid_cursor' }],
    ['kind=entry,gift', { kind: 'invalid_value' }],
    ['search=%00', { search: 'invalid_text' }],
  ])('refuses %s', async (query, fields) => {
    const owner = await server.signUp();
    const answer = await owner.send('GET', `/staff/${(await owner.addStaff()).id}/statement?${query}`);
    expect(answer).toMatchObject({ status: 400, body: { fields } });
  });
});

it.each(['oldest', 'newest'])('reads only a page of a long history, %s first', async (order) => {
  const owner = await server.signUp();
  const [person, kasa] = [await owner.addStaff({ start_date: '2000-01-01' }), await owner.addAccount()];
  const [company, days] = [owner.me.company.id, 'generate_series(1, 1500) ago'];
  await server.asOwner(`
    insert into timesheet_entries (company_id, staff_id, date, day_type, wage_snapshot)
    select '${company}', '${person.id}', current_date - ago, 'full', 1000 from ${days};
    insert into cash_movements (company_id, cash_account_id, staff_id, date, kind, direction, amount)
    select '${company}', '${kasa.id}', '${person.id}', current_date - ago, 'staff_payment', 'out', 900 from ${days};
    analyze timesheet_entries, cash_movements`);
  for (const [module, { id }] of [
    ['staff', person],
    ['cash', kasa],
  ]) {
    const plan = await server.asRuntime(
      owner.token,
      `
      explain (analyze, format json)
      select * from ${module}_statement_${order}_first where subject_id = '${id}' limit 51`,
    );
    const rowsRead = [...JSON.stringify(plan).matchAll(/"Actual Rows":(\d+)/g)].map(([, rows]) => Number(rows));
    expect(rowsRead).toContain(51);
    expect(Math.max(...rowsRead)).toBeLessThan(150);
  }
});

describe('who reads it', () => {
  it('is whole with `staff` alone and for the person, without the account or a project name', async () => {
    const { owner, person, kasa, path } = await twoMonths();
    const whole = await owner.get(path);
    for (const member of [await owner.addSubuser({ staff: 'view' }), await owner.addViewer(person)]) {
      const seen = await member.get(path);
      expect(seen).toEqual({ ...whole, items: whole.items.map((line) => ({ ...line, project_name: null })) });
      expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${kasa.id}|Kasa`));
    }
  });

  it('is kept from a foreman, a colleague and another company, also without the route', async () => {
    const { owner, path } = await twoMonths();
    const foreman = await owner.addSubuser({ timesheet: 'edit' });
    const colleague = await owner.addViewer(await owner.addStaff({ name: 'Barış' }));
    for (const [member, status] of [
      [foreman, 403],
      [colleague, 404],
      [await server.signUp(), 404],
    ]) {
      expect((await member.send('GET', path)).status).toBe(status);
      for (const view of ['staff_statement', 'staff_statement_oldest_first', 'staff_statement_newest_first']) {
        expect(await server.asRuntime(member.token, `select * from ${view}`)).toEqual([]);
      }
    }
  });
});
