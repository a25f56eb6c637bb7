import { password } from './api-client';
import { keepSampleBooks } from './sample-books';

async function keepCrew(owner, { ahmet, ayse, blockA, blockB }) {
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  const day = { date: '2026-04-01', day_type: 'full', project_id: blockA.id };
  await foreman.post('/timesheet/bulk', {
    entries: [
      { ...day, staff_id: ahmet.id, second_project_id: blockB.id },
      { ...day, staff_id: ayse.id, note: 'Geç geldi' },
    ],
  });
  await owner.post('/wages/bulk', { from: '2026-04-02', wages: [{ staff_id: ahmet.id, amount: '1200' }] });
  await owner.mark(ahmet, '2026-04-02', { project_id: blockB.id });
  await owner.patch(`/staff/${ayse.id}`, { phone: '0532 000 00 00', iban: 'TR330006100519786457841326' });
}

const payDay = (owner, account, up_to, date, ...payments) =>
  owner.post('/cash-movements/bulk', {
    up_to,
    movements: payments.map(([person, amount, advance]) => ({
      cash_account_id: account.id,
      kind: 'staff_payment',
      direction: 'out',
      ref_id: person.id,
      amount,
      advance,
      date,
    })),
  });

async function keepCash(owner, { ahmet, ayse, kasa, bank, blockB }) {
  await payDay(owner, bank, '2026-03-31', '2026-04-03', [ahmet, '2000'], [ayse, '725.25']);
  await payDay(owner, kasa, '2026-04-15', '2026-04-16', [ahmet, '1500']);
  const { change_id } = await payDay(owner, kasa, '2026-04-18', '2026-04-18', [ayse, '900']);
  await owner.post('/history/undo', { change_id });

  await owner.pay(kasa, ayse, '300', { date: '2026-04-05', advance: true, already_counted: true });
  await owner.pay(kasa, null, '150', { kind: 'other_expense', category: 'fuel', project_id: blockB.id });
  await owner.patch(`/cash-accounts/${(await owner.addAccount({ name: 'Eski Kasa' })).id}`, { active: false });
}

/** Gives the work item that is revised later. */
async function keepProjects(owner, { bank, blockB, plasterer }) {
  const date = '2026-04-01';
  const item = await owner.addWorkItem(blockB, { description: 'Kalıp', quantity: '100', unit_price: '50', date });
  const carpenter = await owner.addContractor({ name: 'Demir Kalıp', trade: 'Formwork' });
  const measures = { quantity: '100', unit: 'm²', unit_price: '30', retention_percent: 10 };
  const job = await owner.assign(carpenter, '3000', { description: 'Kalıp', work_item_id: item.id, date, ...measures });
  await owner.post('/progress-entries', { assignment_id: job.id, date: '2026-04-10', amount: '1200' });
  await owner.pay(bank, carpenter, '500', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.assign(plasterer, '400', { description: 'Repairs', status: 'done', date });

  const offer = await owner.addProject({ name: 'Villa', client_id: blockB.client_id, status: 'offer' });
  await owner.addWorkItem(offer, { unit_price: '900' });
  await owner.post('/offer-letters', { project_id: offer.id, date, valid_until: '2026-05-01', terms: 'KDV hariç' });
  return item;
}

/** A held box with a count that changes behind it, and the people whose wages its holder left to the owner. */
async function keepBox(owner, { ahmet, kasa, blockB }) {
  await owner.patch('/company', { working_days: [1, 2, 3, 4, 5] });
  const box = await owner.addAccount({ name: 'Formen kasası', opening_balance: '500' });
  const holder = await owner.addHolder(box);
  const transfer = { from_account_id: kasa.id, to_account_id: box.id };
  await owner.post('/transfers', { ...transfer, amount: '1000', date: '2026-04-20' });
  await owner.post('/transfers', { ...transfer, amount: '50', date: '2026-04-06', already_counted: true });
  const spend = (fields) =>
    holder.post('/cash-movements', { cash_account_id: box.id, direction: 'out', date: '2026-04-20', ...fields });
  await spend({ kind: 'staff_payment', ref_id: ahmet.id, amount: '200', advance: true });
  await owner.post('/cash-counts', { cash_account_id: box.id, date: '2026-04-20', balance: '1200' });
  await spend({ kind: 'other_expense', amount: '60', project_id: blockB.id, before_count: true });

  const sinan = await holder.post('/staff', { name: 'Sinan', start_date: '2026-04-17', needs_wage: true });
  await owner.mark(sinan, '2026-04-17', { project_id: blockB.id });
  const leaver = await owner.addStaff({ name: 'Veli', start_date: '2026-04-10', opening_balance: '400' });
  const early = { staff_id: leaver.id, date: '2026-04-08', day_type: 'full' };
  await owner.post('/timesheet/bulk', { entries: [early], move_start_date: true });
  await owner.patch(`/staff/${leaver.id}`, { active: false });
  await holder.patch(`/staff/${leaver.id}`, { active: true });
}

/** Changes that reach back: a paid day that the next slip lists, a job's terms and Done, and a project's status. */
async function keepLateChanges(owner, { ahmet, ayse, kasa, blockB, plasterer }) {
  await owner.mark(ahmet, '2026-04-06');
  await payDay(owner, kasa, '2026-04-22', '2026-04-24', [ahmet, '700']);
  await payDay(owner, kasa, '2026-04-24', '2026-04-24', [ayse, '100', true]);

  const terms = { description: 'Şap', quantity: '50', unit: 'm²', unit_price: '20', date: '2026-04-01' };
  const job = await owner.assign(plasterer, '1000', { ...terms, taken_project_id: blockB.id });
  const change = (body, effective_date) => owner.patch(`/assignments/${job.id}`, { ...body, effective_date });
  await owner.post('/progress-entries', { assignment_id: job.id, date: '2026-04-08', amount: '400', quantity: '20' });
  await change({ agreed_amount: '1400', quantity: '70' }, '2026-04-15');
  await change({ status: 'done' }, '2026-04-16');
  await change({ status: 'in_progress' }, '2026-04-21');
  await change({ status: 'done' }, '2026-04-23');
  await change({ agreed_amount: '1200', quantity: '60' }, '2026-04-10');

  const fields = { name: 'Depo', client_id: blockB.client_id, status: 'offer', start_date: '2026-04-01' };
  const project = await owner.addProject(fields);
  const item = await owner.addWorkItem(project, { unit_price: '700' });
  await owner.patch(`/taken-projects/${project.id}`, { status: 'active', effective_date: '2026-04-12' });
  await owner.patch(`/work-items/${item.id}`, { quantity: '2', effective_date: '2026-04-14' });
  await owner.patch(`/taken-projects/${project.id}`, { status: 'cancelled', effective_date: '2026-04-22' });
}

/** The sample books, continued with all else that an upgrade must carry. A revision needs a later day, hence the clock. */
export async function keepFullBooks({ origin, setClock }, signUpFields) {
  await setClock('2026-04-20T09:00Z');
  const owner = await keepSampleBooks(origin, signUpFields);
  const list = async (path) => (await owner.get(path)).items;
  const [[ahmet, ayse], [kasa, bank], [blockA], [plasterer], [plastering]] = await Promise.all(
    ['/staff', '/cash-accounts', '/taken-projects', '/contractors', '/assignments'].map(list),
  );
  const blockB = await owner.addProject({ name: 'Block B', client_id: blockA.client_id, status: 'active' });
  const rows = { ahmet, ayse, kasa, bank, blockA, blockB, plasterer };
  await keepCrew(owner, rows);
  await keepCash(owner, rows);
  const item = await keepProjects(owner, rows);
  await keepBox(owner, rows);

  await setClock('2026-04-24T09:00Z');
  await owner.patch(`/work-items/${item.id}`, { quantity: '120' });
  await owner.patch(`/assignments/${plastering.id}`, { agreed_amount: '2000' });
  await keepLateChanges(owner, rows);
  await owner.post('/auth/recovery-code', { password });
  await owner.patch('/company', { closed_through: '2026-03-31' });
  await owner.delete(`/cash-movements/${(await owner.pay(kasa, ahmet, '250')).id}`);
  await setClock();
}
