import { beforeAll, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
let owner, person, account;

/** Each text that stands somewhere in the company's history, with the modules that may show it. */
const secrets = {
  '1357.91': ['staff'], // the wage
  '2715.82': ['staff'], // a double day
  '1468.02': ['staff'], // the repriced wage
  '4242.42': ['staff'], // the opening adjustment
  '511.11': ['cash', 'staff'],
  '622.22': ['cash', 'given'],
  '733.33': ['cash', 'taken'],
  '844.44': ['cash'], // an expense, later turned into a staff payment
  '955.55': ['cash', 'staff'],
  '8080.80': ['cash'], // the account's opening balance
  '3003.03': ['given'],
  'Gizli Kasa': ['cash'],
  'Ahmet Gizli': ['timesheet', 'staff', 'cash'],
  'Usta Gizli': ['given', 'cash'],
  Plastering: ['given'],
  'Block Gizli': ['timesheet', 'given', 'taken'],
  'Villa Gizli': ['taken', 'cash'],
};

beforeAll(async () => {
  owner = await server.signUp();
  person = await owner.addStaff({ name: 'Ahmet Gizli', daily_wage: '1357.91', opening_balance: '4242.42' });
  account = await owner.addAccount({ name: 'Gizli Kasa', opening_balance: '8080.80' });
  const [block, villa] = [
    await owner.addProject({ name: 'Block Gizli' }),
    await owner.addProject({ name: 'Villa Gizli' }),
  ];
  const contractor = await owner.addContractor({ name: 'Usta Gizli' });
  const job = await owner.assign(contractor, '3003.03', { taken_project_id: block.id });

  await owner.mark(person, owner.today, { day_type: 'double', project_id: block.id });
  await owner.patch(`/staff/${person.id}`, { daily_wage: '1468.02' });
  await server.asRuntime(
    owner.token,
    `select reprice('{${person.id}}', '{${owner.today}}', '{${owner.today}}', false)`,
  );
  await owner.pay(account, person, '511.11');
  await owner.pay(account, contractor, '622.22', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.pay(account, villa, '733.33', { kind: 'collection' });
  const expense = await owner.pay(account, undefined, '844.44', { kind: 'other_expense' });
  await owner.patch(`/cash-movements/${expense.id}`, { kind: 'staff_payment', ref_id: person.id, amount: '955.55' });
});

test.each(['timesheet', 'staff', 'cash', 'given', 'taken'])(
  '%s alone shows its own part and no more',
  async (module) => {
    const member = await owner.addSubuser({ [module]: 'view' });
    const allowed = Object.keys(secrets).filter((text) => secrets[text].includes(module));
    for (const answer of [
      await member.get('/history'),
      await member.get('/history/changes'),
      await server.asRuntime(member.token, 'select before, after, names from history_rows'),
    ]) {
      const shown = JSON.stringify(answer);
      expect(Object.keys(secrets).filter((text) => shown.includes(text))).toEqual(allowed);
      expect(shown.includes(account.id)).toBe(module === 'cash');
    }
  },
);

test('hidden money is null, and a filter finds no hidden row', async () => {
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const { items } = await foreman.get('/history');
  expect(items.at(-1).after).toMatchObject({ day_type: 'double', wage_snapshot: null, amount: null });

  const [{ change_id }] = (await owner.get('/history?entity=wages')).items;
  for (const query of [`row_id=${person.id}`, `change_id=${change_id}`, 'entity=wages', 'entity=cash_movements']) {
    expect((await foreman.get(`/history?${query}`)).items).toEqual([]);
  }
  expect((await foreman.get(`/history/changes?row_id=${person.id}`)).items).toEqual([]);
});

test("an account's filter tells a member without cash nothing", async () => {
  const clerk = await owner.addSubuser({ staff: 'view' });
  const [{ row_id, change_id }] = (await clerk.get('/history?entity=cash_movements')).items;
  for (const also of ['', `staff_id=${person.id}`, `row_id=${row_id}`, `change_id=${change_id}`]) {
    const path = `/history?cash_account_id=${account.id}&${also}`;
    expect((await owner.get(path)).items).not.toEqual([]);
    expect((await clerk.get(path)).items).toEqual([]);
  }
});

test('a staff viewer, a member with only notes and another company see nothing', async () => {
  const [viewer, noteTaker] = [await owner.addViewer(person), await owner.addSubuser({ notes: 'edit' })];
  const stranger = await server.signUp();
  expect((await viewer.send('GET', '/history')).status).toBe(403);
  expect((await noteTaker.get('/history/changes')).items).toEqual([]);
  expect((await stranger.get(`/history?row_id=${person.id}`)).items).toEqual([]);
  for (const { token } of [viewer, noteTaker, stranger]) {
    expect(await server.asRuntime(token, 'select id from history_rows')).toEqual([]);
    expect(await server.asRuntime(token, 'select seq from history union all select seq from history_subjects')).toEqual(
      [],
    );
  }
});

test.each([
  'select before from history',
  'select after from history',
  `update history set user_id = null`,
  'delete from history',
  'truncate history',
  `insert into history (company_id, change_id, entity, row_id, action) values (my_company(), 1, 'staff', new_id(), 'create')`,
])('even the owner is refused: %s', async (statement) => {
  await expect(server.asRuntime(owner.token, statement)).rejects.toMatchObject({ code: '42501' });
});
