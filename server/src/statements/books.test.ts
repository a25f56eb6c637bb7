import { describe, expect, it } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const brief = ({ items }) => items.map(({ date, kind, amount, balance }) => `${date} ${kind} ${amount} ${balance}`);

describe('the cash book', () => {
  async function filledBook() {
    const owner = await server.signUp();
    const kasa = await owner.addAccount({ opening_balance: '5000' });
    const [bank, project, contractor] = [
      await owner.addAccount({ name: 'Banka' }),
      await owner.addProject(),
      await owner.addContractor(),
    ];
    const job = await owner.assign(contractor, '900', { taken_project_id: project.id });
    await owner.pay(kasa, await owner.addStaff({ name: 'Ali IŞIK' }), '500', { date: '2025-01-01' });
    await owner.pay(kasa, null, '100', { date: '2025-01-02', kind: 'other_expense', description: 'Çimento %50 peşin' });
    await owner.pay(kasa, project, '2000', { date: '2025-01-03', kind: 'collection' });
    await owner.post('/transfers', {
      from_account_id: kasa.id,
      to_account_id: bank.id,
      amount: '1000',
      date: '2025-01-04',
    });
    await owner.pay(kasa, contractor, '300', { date: '2025-01-05', kind: 'contractor_payment', assignment_id: job.id });
    return { owner, kasa, path: `/cash-accounts/${kasa.id}/statement` };
  }

  it("runs from the account's opening balance to its balance", async () => {
    const { owner, kasa, path } = await filledBook();
    expect(await owner.get(path)).toMatchObject({
      opening_balance: '5000.00',
      closing_balance: (await owner.get(`/cash-accounts/${kasa.id}`)).balance,
      totals: { money_in: '2000.00', money_out: '1900.00' },
      items: ['4500.00', '4400.00', '6400.00', '5400.00', '5100.00'].map((balance) => ({ balance })),
    });
    expect(await owner.get(`${path}?from=2025-01-03&to=2025-01-04`)).toMatchObject({
      opening_balance: '4400.00',
      closing_balance: '5400.00',
      totals: { money_in: '2000.00', money_out: '1000.00' },
    });
  });

  it('keeps the true running balance under a kind or a search, in which typed signs are only text', async () => {
    const { owner, path } = await filledBook();
    const balances = async (filter) =>
      (await owner.get(`${path}?${new URLSearchParams({ order: 'newest', ...filter })}`)).items.map(
        ({ balance }) => balance,
      );
    expect(await balances({ kind: 'collection' })).toEqual(['6400.00']);
    expect(await balances({ search: 'isik' })).toEqual(['4500.00']);
    expect(await balances({ search: ' PEŞİN  cimento ' })).toEqual(['4400.00']);
    expect(await balances({ search: 'banka' })).toEqual(['5400.00']);
    expect(await balances({ search: '%' })).toEqual(['4400.00']);
    for (const search of ['_', '\\', "'", '{"}', 'plastering']) expect(await balances({ search })).toEqual([]);
  });

  it("shows `cash` alone the other party's name and nothing else about them", async () => {
    const { owner, path } = await filledBook();
    const cashier = await owner.addSubuser({ cash: 'view' });
    const { items } = await cashier.get(path);
    expect(items.map(({ movement }) => movement.party_name)).toEqual([
      'Ali IŞIK',
      null,
      'Block A',
      'Banka',
      'Usta Sıva',
    ]);
    expect(items[4]).toMatchObject({ project_name: null, movement: { job: null } });
    for (const book of ['staff', 'held', 'given', 'taken'])
      expect(await server.asRuntime(cashier.token, `select * from ${book}_statement`)).toEqual([]);
    expect((await (await owner.addSubuser({ staff: 'edit' })).send('GET', path)).status).toBe(403);
  });
});

describe("a contractor's statement", () => {
  it('has the first amount at its own date and a later revision as its own line, never before the assignment', async () => {
    await server.setClock('2025-03-10T09:00:00Z');
    const owner = await server.signUp();
    const [contractor, kasa] = [await owner.addContractor(), await owner.addAccount()];
    const job = await owner.assign(contractor, '300000', { date: '2025-03-01' });
    await owner.pay(kasa, contractor, '50000', {
      kind: 'contractor_payment',
      assignment_id: job.id,
      date: '2025-03-05',
    });
    await owner.patch(`/assignments/${job.id}`, { agreed_amount: '80000' });
    const path = `/contractors/${contractor.id}/statement`;
    const statement = await owner.get(path);
    expect(brief(statement)).toEqual([
      '2025-03-01 assignment 300000.00 300000.00',
      '2025-03-05 contractor_payment -50000.00 250000.00',
      '2025-03-10 revision -220000.00 30000.00',
    ]);
    expect(statement).toMatchObject({ closing_balance: '30000.00', totals: { agreed: '80000.00', paid: '50000.00' } });
    expect(statement.items[2]).toMatchObject({ source: 'assignment', source_id: job.id });
    expect((await owner.get(`${path}?to=2025-03-09`)).closing_balance).toBe('250000.00');

    await server.setClock('2025-03-20T09:00:00Z');
    await owner.patch(`/assignments/${job.id}`, { date: '2025-03-15' });
    expect(brief(await owner.get(path)).slice(1)).toEqual([
      '2025-03-15 assignment 300000.00 250000.00',
      '2025-03-15 revision -220000.00 30000.00',
    ]);
  });

  it("narrows to each given project, which add up to the whole, and never has the client's price", async () => {
    const owner = await server.signUp();
    const [contractor, kasa, project] = [
      await owner.addContractor(),
      await owner.addAccount(),
      await owner.addProject(),
    ];
    const item = await owner.addWorkItem(project, { unit_price: '7777.77' });
    const job = await owner.assign(contractor, '3000', { work_item_id: item.id });
    await owner.assign(contractor, '500');
    await owner.pay(kasa, contractor, '1000', { kind: 'contractor_payment', assignment_id: job.id });
    await owner.pay(kasa, contractor, '700', { kind: 'contractor_payment' });
    const path = `/contractors/${contractor.id}/statement`;
    const member = await owner.addSubuser({ given: 'view' });

    expect(await member.get(`${path}?project_id=${project.id}`)).toMatchObject({
      closing_balance: '2000.00',
      items: [{ project_name: 'Block A' }, { balance: '2000.00', movement: { job: 'Plastering' } }],
    });
    expect(await member.get(`${path}?project_id=none`)).toMatchObject({
      closing_balance: '-200.00',
      items: [{}, { balance: '-200.00' }],
    });
    expect(await member.get(`${path}?project_id=${(await owner.addProject()).id}`)).toMatchObject({
      closing_balance: '0.00',
      items: [],
    });
    const whole = await owner.get(path);
    expect(whole.closing_balance).toBe((await owner.get(`/contractors/${contractor.id}`)).balance);
    expect(JSON.stringify(whole)).not.toContain('7777.77');
  });
});

describe("a client's and a project's statement", () => {
  it('counts the work of active and done projects, and money collected on any', async () => {
    const owner = await server.signUp();
    const [client, kasa] = [await owner.addClient(), await owner.addAccount()];
    async function projectOf(status, unit_price, start_date) {
      const project = await owner.addProject({ client_id: client.id, status, start_date });
      await owner.addWorkItem(project, { unit_price });
      return project;
    }
    const active = await projectOf('active', '500000', '2025-01-10');
    const offer = await projectOf('offer', '900000', '2025-01-11');
    await projectOf('cancelled', '200000', null);
    await owner.pay(kasa, active, '100000', { kind: 'collection', date: '2025-02-01' });
    // What a contractor is paid on the project is none of the client's business.
    await owner.pay(kasa, await owner.addContractor(), '9', { kind: 'contractor_payment', project_id: active.id });
    const path = `/clients/${client.id}/statement`;
    expect(await owner.get(path)).toMatchObject({
      closing_balance: '400000.00',
      totals: { total: '500000.00', collected: '100000.00' },
    });

    await owner.pay(kasa, offer, '30000', { kind: 'collection', date: '2025-02-02' });
    await projectOf('done', '10', null);
    const member = await owner.addSubuser({ taken: 'view' });
    expect(brief(await member.get(path))).toEqual([
      '2025-01-10 work_item 500000.00 500000.00',
      '2025-02-01 collection -100000.00 400000.00',
      '2025-02-02 collection -30000.00 370000.00',
      `${owner.today} work_item 10.00 370010.00`,
    ]);
    expect((await owner.get(`/clients/${client.id}`)).balance).toBe('370010.00');
    expect(await member.get(`/taken-projects/${offer.id}/statement`)).toMatchObject({
      closing_balance: '-30000.00',
      totals: { total: '0.00', collected: '30000.00' },
      items: [{ balance: '-30000.00' }],
    });
    expect(await member.get(`/taken-projects/${active.id}/statement?from=2025-02-01`)).toMatchObject({
      opening_balance: '500000.00',
      closing_balance: '400000.00',
    });
    expect((await member.send('GET', `/taken-projects/${client.id}/statement`)).status).toBe(404);
    expect(
      (await (await owner.addSubuser({ given: 'edit' })).send('GET', `/taken-projects/${active.id}/statement`)).status,
    ).toBe(403);
  });
});
