import { signUp } from './api-client';

export const awkwardText = 'Şantiye\t"A"\\N\r\n\\.\n\u2028😀 \\';

/** A company with something of every kind, all in one past month. Gives its owner. */
export async function keepSampleBooks(origin, signUpFields = {}) {
  const owner = await signUp(origin, signUpFields);
  const date = '2026-03-10';
  const [ahmet, ayse] = [await owner.addStaff(), await owner.addStaff({ name: 'Ayşe', daily_wage: '1250.50' })];
  const kasa = await owner.addAccount({ opening_balance: '10000' });
  const bank = await owner.addAccount({ name: 'Banka', type: 'bank' });
  const [project, contractor] = [await owner.addProject({ status: 'active' }), await owner.addContractor()];

  await owner.mark(ahmet, ['2026-03-02', '2026-03-03'], { project_id: project.id });
  await owner.mark(ahmet, '2026-03-04', { overtime_hours: 2, overtime_rate: 2 });
  await owner.mark(ayse, '2026-03-02', { day_type: 'half' });
  await owner.post('/staff-adjustments', { staff_id: ayse.id, date, kind: 'bonus', amount: '100' });
  await owner.pay(kasa, ahmet, '1200', { date });
  await owner.post('/transfers', { from_account_id: kasa.id, to_account_id: bank.id, amount: '3000', date });
  await owner.addWorkItem(project, { quantity: '12.5', unit_price: '400' });
  await owner.post('/offer-letters', { project_id: project.id, date, valid_until: '2026-04-10', terms: '' });
  await owner.pay(bank, project, '2000', { kind: 'collection', date });
  const job = await owner.assign(contractor, '1800', { taken_project_id: project.id, date });
  await owner.pay(bank, contractor, '700', { kind: 'contractor_payment', assignment_id: job.id, date });
  await owner.post('/notes', { body: awkwardText });
  await owner.addViewer(ahmet);
  return owner;
}

export const sampleBalances = {
  Ahmet: '2300.00',
  Ayşe: '725.25',
  Kasa: '5800.00',
  Banka: '4300.00',
  'Block A': '3000.00',
  'Usta Sıva': '1100.00',
};

export async function balancesOf(api) {
  const lists = await Promise.all(
    ['/staff', '/cash-accounts', '/taken-projects', '/contractors'].map((path) => api.get(path)),
  );
  return Object.fromEntries(lists.flatMap(({ items }) => items).map(({ name, balance }) => [name, balance]));
}
