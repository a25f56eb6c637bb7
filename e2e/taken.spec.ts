import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Taken } from './pages/taken';
import { exportAs, readPdf, readWorkbook, serialOf } from './support/downloads';
import { expect, test } from './support/fixtures';

test('a first project is made with its client on the spot, and its items add up', async ({ app, owner }) => {
  const taken = new Taken(app);
  await app.open(owner, '/projects');
  await app.button('Add project').first().click();
  await app.fill({ 'Project name': 'Block A' });
  await app.press('Save');
  await expect(app.text('This is needed.')).toBeVisible();
  await app.press(/^Client:/);
  await app.press('Add client');
  await app.fill({ Name: 'Deniz Konut' });
  await app.press('Save');
  await expect(app.button('Client: Deniz Konut')).toBeVisible();
  await taken.saveAndClose();
  await expect(app.title).toHaveText('Block A');

  await taken.addItem('Wall', '12,5', '1.250,50');
  await taken.addItem('Paint', '5', '100');
  await expect(taken.balance).toHaveText('₺16,131.25');
  await app.press(/^Paint/);
  await app.fill({ Quantity: '6' });
  await expect(app.text('₺600.00')).toBeVisible();
  await taken.saveAndClose();
  await app.press(/^Wall/);
  await app.press('Delete');
  await expect(app.text('the contract total goes down by ₺15,631.25')).toBeVisible();
  await app.press('Delete');
  await expect(taken.balance).toHaveText('₺600');

  await app.press('Back');
  await expect(app.button(/^Block A/)).toContainText(wholeAmounts(/Deniz Konut.*₺600.*Collected₺0/));
});

test('collecting on an offer asks to activate it', async ({ app, owner }) => {
  const taken = new Taken(app);
  const project = await owner.addProject({ status: 'offer' });
  await owner.addWorkItem(project, { unit_price: '9000' });
  await owner.addAccount();
  await app.open(owner, `/projects/${project.id}?tab=collections`);

  await taken.collect('1000');
  await app.press('Keep as offer');
  await expect(app.sheets).toHaveCount(0);
  await expect(app.text('Received ahead').first()).toBeVisible();
  await expect(taken.balance).toHaveText('₺1,000');

  await taken.collect('2000');
  await app.press('Make active');
  await expect(taken.balance).toHaveText('₺6,000');
  expect(await owner.get(`/taken-projects/${project.id}`)).toMatchObject({ status: 'active', collected: '3000.00' });
});

test('an issued letter exports again as it was, and uses no number', async ({ app, owner }) => {
  const taken = new Taken(app);
  const project = await owner.addProject();
  const item = await owner.addWorkItem(project, { description: '=1+1', quantity: '2.5', unit_price: '200' });
  await owner.post('/offer-letters', { project_id: project.id, date: '2025-03-01', valid_until: '2025-04-01' });
  await owner.patch(`/work-items/${item.id}`, { unit_price: '999' });
  await app.open(await owner.addSubuser({ taken: 'view', export: 'view' }), `/projects/${project.id}`);
  await expect(app.button(/^=1\+1/)).toBeVisible();
  await expect(app.button(/Add work item|Edit project|Collect/)).toHaveCount(0);

  await app.press('Offer letter');
  const [{ rows }] = readWorkbook(await taken.exportLetter('2025-001', 'Excel'));
  expect(rows).toContainEqual([1, '=1+1', 2.5, 'm²', 200, 500]);
  expect(rows.flat()).toContain(serialOf('2025-04-01'));
  await expect(app.button('New offer letter')).toHaveCount(0);
  expect((await owner.get('/offer-letters')).items).toHaveLength(1);
});

test("a client's and a project's Summary export their figures", async ({ app, owner }) => {
  const client = await owner.addClient();
  const [block, villa] = [
    await owner.addProject({ client_id: client.id }),
    await owner.addProject({ client_id: client.id, name: 'Villa' }),
  ];
  await owner.addWorkItem(block, { unit_price: '5000' });
  await owner.addWorkItem(villa, { unit_price: '700' });
  await owner.pay(await owner.addAccount(), block, '1200', { kind: 'collection' });

  await app.open(owner, '/clients');
  await app.press(wholeAmounts(/^Deniz Konut.*₺4,500/));
  await app.control('tab', 'Summary').click();
  expect(readPdf(await exportAs(app, 'PDF')).text).toMatch(wholeAmounts('4,500.00'));

  await app.control('tab', 'Projects').click();
  await app.press(/^Block A/);
  await app.control('tab', 'Summary').click();
  expect(readWorkbook(await exportAs(app, 'Excel'))[0].rows.flat()).toContain(3800);
});

test('a project with a collection is not deleted, and one without is', async ({ app, owner }) => {
  const project = await owner.addProject();
  const collection = await owner.pay(await owner.addAccount(), project, '1', { kind: 'collection' });
  await app.open(owner, `/projects/${project.id}`);
  await app.press('Edit project');
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.text('it has payments or cash movements')).toBeVisible();

  await owner.delete(`/cash-movements/${collection.id}`);
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.title).not.toHaveText(/Block A|^Project$/);
  expect((await owner.get('/taken-projects')).items).toEqual([]);
});

test("a note is tied to a project, shows on the project's tab, and is deleted there", async ({ app, owner }) => {
  const taken = new Taken(app);
  const project = await owner.addProject();
  await owner.post('/notes', { body: 'Call the bank' });
  await app.open(owner, '/notes');
  await app.press('Add note');
  await app.pick('Tied to', 'Block A');
  await taken.saveAndClose({ Note: '<b>Concrete</b> on Monday' });
  await expect(app.button(/^<b>Concrete<\/b> on Monday/)).toContainText('Block A');

  await app.open(owner, `/projects/${project.id}?tab=notes`);
  await app.press(/Concrete/);
  await app.press('Delete');
  await app.press('Delete');
  await expect(app.text('No notes yet')).toBeVisible();
});
