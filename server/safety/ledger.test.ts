import { expect, test } from 'vitest';
import { recount } from '../src/upkeep/recount';
import { useServer } from '../testing/use-server';
import { actionsOn } from './ledger-actions';
import { expectCounts, holdersLines } from './ledger-cash';
import { expectGivenWork } from './ledger-given';
import { expectCosts } from './ledger-costs';
import { cents, halfDays, Ledger, money, total } from './ledger-model';
import { expectSlips } from './ledger-slips';
import { dayAt, randomFrom } from './seeded';

const server = useServer();
const [rounds, actionsPerRound] = [12, 240];

const lists = {
  person: '/staff',
  account: '/cash-accounts',
  contractor: '/contractors',
  project: '/taken-projects',
  client: '/clients',
};

async function addParties(owner, ledger) {
  const add = (type, { id }, fields = {}) => ledger.apply([[undefined, { type, id, ...fields }]]);
  const starts = { '333.33': -999, '1250.10': -40, '1000.00': -20, '1875.55': 0 };
  for (const [daily_wage, offset] of Object.entries(starts)) {
    const start_date = dayAt(offset);
    add('person', await owner.addStaff({ daily_wage, start_date }), { start_date, wages: { '': cents(daily_wage) } });
  }
  for (const opening_balance of ['0.00', '5000.50', '-120.00'])
    add('account', await owner.addAccount({ opening_balance }), { opening_balance, added_on: ledger.today });
  for (let count = 0; count < 3; count++) add('contractor', await owner.addContractor());
  for (let count = 0; count < 2; count++) {
    const client = await owner.addClient();
    add('client', client);
    for (const start_date of [null, dayAt(-30)]) {
      const fields = { client_id: client.id, start_date, status: 'active' };
      add('project', await owner.addProject(fields), fields);
    }
  }
}

async function readStatement(owner, party, from = '', to = '') {
  const pageAt = (cursor) =>
    owner.get(`${lists[party.type]}/${party.id}/statement?from=${from}&to=${to}&limit=45&cursor=${cursor}`);
  const pages = [await pageAt('')];
  while (pages.at(-1).next_cursor) pages.push(await pageAt(encodeURIComponent(pages.at(-1).next_cursor)));
  const lines = pages.flatMap(({ items }) => items).filter(({ amount }) => amount !== '0.00');
  return {
    opening_balance: pages.at(-1).opening_balance,
    lines: lines.map(({ date, amount, balance }) => `${date} ${amount} ${balance}`),
    closing_balance: pages[0].closing_balance,
  };
}

async function expectRecount(owner, ledger, random) {
  for (const [type, path] of Object.entries(lists)) {
    const { items } = await owner.get(path);
    for (const party of ledger.all(type)) {
      expect(items.find(({ id }) => id === party.id).balance, type).toBe(money(ledger.balanceOf(party)));
      expect(await readStatement(owner, party), type).toEqual(ledger.statementOf(party));
      const [from, to] = [random.pastDay(), random.pastDay()].sort();
      expect(await readStatement(owner, party, from, to), `${type} ${from} ${to}`).toEqual(
        ledger.statementOf(party, from, to),
      );
    }
  }

  const given = (await owner.get('/given-projects')).items;
  expect(
    given.map((row) => `${row.contractor_id} ${row.taken_project_id} ${row.agreed} ${row.paid} ${row.balance}`).sort(),
  ).toEqual(ledger.givenProjects());
  await expectGivenWork(owner, ledger);

  await expectCosts(owner, ledger);
  await expectSlips(owner, ledger);
  await expectCounts(owner, ledger);

  const home = await owner.get('/home');
  expect(home).toMatchObject(ledger.homeCards());
  const moved = (month, direction) =>
    money(
      total(
        ledger
          .all('movement', { direction })
          .filter((row) => !row.pair && row.date.startsWith(month))
          .map((row) => cents(row.amount)),
      ) + ledger.foundByCounts(direction === 'in' ? 1n : -1n, month),
    );
  const worked = (date) =>
    ledger.all('entry', { date }).reduce((days, { day_type }) => days + halfDays[day_type] / 2, 0);
  expect(home.cash_chart).toEqual(
    home.cash_chart.map(({ month }) => ({ month, income: moved(month, 'in'), expense: moved(month, 'out') })),
  );
  expect(home.timesheet_chart).toEqual(home.timesheet_chart.map(({ date }) => ({ date, days: worked(date) })));
}

test(
  'after thousands of writes, edits, deletes, undos and retries, every figure equals a recount',
  { timeout: 600_000 },
  async () => {
    let round = 0;
    await server.setClock(`${dayAt(0)}T09:00Z`);
    const [owner, ledger, random] = [await server.signUp(), new Ledger(dayAt(0)), randomFrom(() => round * 2)];
    await addParties(owner, ledger);
    const [box] = ledger.all('account');
    const holder = await owner.addHolder(box);
    const outcomes = { keys: 0, saved: 0, refused: 0, undone: 0 };

    /** `refusal` is the code that the model expects, or true for any conflict. */
    async function write(method, path, body, refusal, answered = {}, member = owner) {
      const headers = { 'idempotency-key': `key-${outcomes.keys++}` };
      const answer = await member.send(method, path, body, headers);
      const request = `${method} ${path} ${JSON.stringify(body)} → ${JSON.stringify(answer.body)}`;
      if (random.chance(15)) expect(await member.send(method, path, body, headers), request).toEqual(answer);
      expect(answer.status >= 400, request).toBe(Boolean(refusal));
      outcomes[refusal ? 'refused' : path === '/history/undo' ? 'undone' : 'saved']++;
      if (typeof refusal === 'string') expect(answer.body.code, request).toBe(refusal);
      expect(answer.status, request).toBeLessThan(500);
      if (refusal) return undefined;
      expect(answer.body ?? {}, request).toMatchObject(answered);
      return answer.body ?? true;
    }

    const actions = actionsOn({ ledger, random, write, owner, holder });
    const common = [actions.markDays, actions.pay, actions.remove, actions.undo];
    const onSite = [actions.spendOnSite, actions.mendOnSite, actions.count];
    for (; round < rounds; round++) {
      ledger.today = dayAt(round * 2);
      await server.setClock(`${ledger.today}T09:00Z`);
      for (let step = 0; step < actionsPerRound; step++)
        await random.pick([...Object.values(actions), ...common, ...common, ...onSite])();
      await expectRecount(owner, ledger, random);
      expect((await readStatement(holder, box)).lines).toEqual(holdersLines(ledger, ledger.rows.get(box.id)));
    }
    expect(await recount(server.database)).toEqual([]);
    expect(ledger.all('count').length).toBeGreaterThan(10);
    expect(outcomes.saved).toBeGreaterThan(1200);
    expect(outcomes.refused).toBeGreaterThan(100);
    expect(outcomes.undone).toBeGreaterThan(80);
  },
);
