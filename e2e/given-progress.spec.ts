import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Given } from './pages/given';
import { exportAs, readPdf } from './support/downloads';
import { expect, test } from './support/fixtures';

async function scene(owner) {
  const [kasa, usta, project] = await Promise.all([
    owner.addAccount({ opening_balance: '500000' }),
    owner.addContractor(),
    owner.addProject(),
  ]);
  const item = await owner.addWorkItem(project, {
    description: 'Plaster',
    quantity: '850',
    unit: 'm²',
    unit_price: '260',
  });
  const pay = (amount, fields = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...fields });
  return { usta, project, item, pay };
}

const pdfText = async (app) => readPdf(await exportAs(app, 'PDF')).text.replace(/\s+/g, ' ');

test('measured work is priced, recorded, paid for and signed', async ({ app, owner }) => {
  const given = new Given(app);
  const { usta, project, item, pay } = await scene(owner);
  await app.open(owner, `/assign?contractor_id=${usta.id}&project_id=${project.id}&work_item_id=${item.id}`);
  await expect(given.job('Plaster')).toBeVisible();
  await app.press('Unit price, retention');
  await expect(app.top.getByLabel("Contractor's unit price")).toHaveValue('');
  await app.fill({ "Contractor's unit price": '190', 'Retention (%)': '5' });
  await expect(app.top.getByLabel('Agreed amount')).toHaveValue(wholeAmounts(/^161,500/));
  await app.press('Save');
  await expect(app.text('1 job assigned to Usta Sıva.')).toBeVisible();
  await pay('70000');

  await app.open(owner, `/contractors/${usta.id}`);
  await expect(given.row('Plaster')).toContainText(wholeAmounts('Owed ₺91,500'));
  await expect(app.top.getByText(/221,000|Due now/)).toHaveCount(0);
  await app.press('Progress of Plaster');
  await app.fill({ 'Work done (m²)': '400' });
  await given.saveSheet();
  await expect(app.top.getByTestId('work-done')).toHaveText(
    'Work done in all₺76,000Retention₺3,800Paid in all₺70,000Due now₺2,200',
  );
  await expect(given.balance).toHaveText('₺91,500');

  const text = await pdfText(app);
  expect(text).toContain('Balance (Owed) ₺91,500.00');
  expect(text).toContain('Due now ₺2,200.00');
  expect(text).toContain('m² ₺190.00 0 400 400 ₺76,000.00 ₺3,800.00');
  expect(text).not.toContain('221,000');

  await app.press('Pay');
  await app.press('Pay what is due now: ₺2,200.00');
  await expect(app.button(/^Pay it all/)).toHaveCount(0);
  await given.saveSheet();
  await expect(app.top.getByTestId('work-done')).toHaveText(/Due now₺0$/);

  await app.press('Progress of Plaster');
  await app.control('radio', 'In total').click();
  await app.fill({ 'Work done in total (m²)': '900' });
  await app.press('Revise the agreed amount to ₺171,000.00');
  await expect(app.text(/^Saving also revises/)).toBeVisible();
  expect((await owner.get('/assignments')).items).toMatchObject([{ agreed_amount: '161500.00' }]);
  await given.saveSheet();
  expect((await owner.get('/assignments')).items).toMatchObject([
    { agreed_amount: '171000.00', quantity: '900.000', progress: '171000.00' },
  ]);
});

test('a month is measured afterwards and closed at that, and a second contractor is offered the rest', async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const { usta, project, item } = await scene(owner);
  const [measured, done] = [addDays(owner.today, -30), addDays(owner.today, -25)];
  const job = await owner.assign(usta, '170000', { description: 'Plaster', work_item_id: item.id, unit_price: '200' });
  await app.open(owner, `/contractors/${usta.id}`);
  await app.press('Progress of Plaster');
  await app.fill({ 'Work done (m²)': '650', Date: measured });
  await expect(app.text(/Saving moves it back to this day/)).toBeVisible();
  await given.saveSheet();
  await expect(given.row('Plaster')).toContainText('In progress');

  await app.press('Finish: Plaster');
  await expect(app.text('The agreed amount becomes ₺130,000.00, which is ₺40,000.00 less.')).toBeVisible();
  await app.fill({ Date: done });
  await given.saveSheet();
  expect(await owner.get(`/assignments/${job.id}`)).toMatchObject({
    status: 'done',
    quantity: '650.000',
    date: measured,
  });
  expect((await owner.get(`/contractors/${usta.id}/statement?to=${done}`)).closing_balance).toBe('130000.00');

  await app.open(owner, `/assign?project_id=${project.id}&work_item_id=${item.id}`);
  await expect(given.job('Plaster').getByLabel('Quantity')).toHaveValue('200');
});

test("a colleague's measurement is shown before a second is saved, and an entry can be corrected", async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const { usta } = await scene(owner);
  const job = await owner.assign(usta, '10000', { description: 'Roof' });
  await app.open(owner, `/contractors/${usta.id}`);
  await given.row('Roof').click();
  await app.press('Progress');
  await app.control('radio', 'Percent').click();
  await app.fill({ 'Work done (%)': '25' });
  await owner.post('/progress-entries', {
    assignment_id: job.id,
    date: owner.today,
    amount: '2500',
    description: 'Tiles',
  });
  await app.press('Save');
  await expect(app.text(/₺2,500.00 is now recorded/)).toBeVisible();

  await app.press(/Tiles/);
  await app.fill({ 'Work done': '1000' });
  await app.press('Save');
  await expect(app.sheets).toHaveCount(1);
  await given.saveSheet();
  expect((await owner.get(`/assignments/${job.id}`)).progress).toBe('3500.00');
});

test('work paid on account is settled on its page and on paper, and warns before it changes hands', async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const { usta, project, item, pay } = await scene(owner);
  await owner.addContractor({ name: 'Volt' });
  const job = await owner.assign(usta, '70000', { description: 'Plaster', taken_project_id: project.id });
  await pay('70000');
  await app.open(owner, `/given/${usta.id}/${project.id}`);
  await expect(given.balance).toHaveText('₺0');
  expect(await pdfText(app)).toContain('From other payments ₺70,000.00 Balance ₺0.00');

  await given.row('Plaster').click();
  await app.pick('Contractor', 'Volt');
  await expect(app.text(/₺70,000.00 of this job is covered by payments to Usta Sıva/)).toBeVisible();
  await app.pick('Contractor', 'Usta Sıva');
  await app.pick('Work item', 'Plaster');
  await expect(app.text("Client's price ₺221,000.00")).toBeVisible();
  await given.saveSheet();
  expect(await owner.get(`/assignments/${job.id}`)).toMatchObject({ work_item_id: item.id, quantity: '850.000' });
});

test('money comes back on the job that was overpaid', async ({ app, owner }) => {
  const given = new Given(app);
  const { usta, pay } = await scene(owner);
  const wall = await owner.assign(usta, '3000', { description: 'Wall' });
  await owner.assign(usta, '5000', { description: 'Gate' });
  await pay('3000', { assignment_id: wall.id });
  await owner.patch(`/assignments/${wall.id}`, { agreed_amount: '2600' });
  await app.open(owner, `/contractors/${usta.id}`);
  await app.press('Pay');
  await expect(app.button('For: Gate')).toBeVisible();
  await app.press('More');
  await app.control('radio', /back|returned/i).click();
  await expect(app.button('For: Wall')).toBeVisible();
  await app.press('All of it back: ₺400.00');
  await given.saveSheet();
  expect((await owner.get(`/assignments/${wall.id}`)).paid).toBe('2600.00');
});
