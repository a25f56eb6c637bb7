import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Given } from './pages/given';
import { expect, test } from './support/fixtures';

test('a contractor is added, found, edited and deleted', async ({ app, owner }) => {
  const given = new Given(app);
  await owner.addContractor();
  await app.open(owner, '/contractors');
  await app.press('Add contractor');
  await app.fill({ Name: 'usta siva' });
  await expect(app.text('There is already a contractor called Usta Sıva')).toBeVisible();
  await app.fill({ Name: 'IŞIK Elektrik', Trade: 'Wiring', Phone: '+90 (532) 111 22 33 / 0212 444 55 66' });
  await given.saveSheet();

  await app.fill({ Search: 'isik wir' });
  await expect(given.row('Usta')).toBeHidden();
  await given.row('IŞIK').click();
  await expect(app.button(/^Call \+90/)).toBeVisible();

  await app.press('Edit contractor');
  await app.fill({ Trade: 'Electrics' });
  await given.saveSheet();
  await expect(app.text('Electrics')).toBeVisible();
  await app.press('Edit contractor');
  await given.confirmDelete();
  await expect(app.title).toHaveText('Contractors');
  expect((await owner.get('/contractors')).items).toMatchObject([{ name: 'Usta Sıva' }]);
});

test(
  "several items and a typed job are assigned at once, beside the client's prices",
  { tag: '@desktop' },
  async ({ app, owner }) => {
    const given = new Given(app);
    const project = await owner.addProject();
    const wall = await owner.addWorkItem(project, { quantity: '10', unit_price: '200' });
    await owner.addWorkItem(project, { description: 'Roof', unit_price: '5000' });
    await owner.addWorkItem(project, { description: 'Floor' });
    await owner.assign(await owner.addContractor({ name: 'Veli' }), '1500', { work_item_id: wall.id });
    await owner.addContractor();
    await app.open(owner, '/given');
    await app.press('Assign work');
    await app.pick('Contractor', 'Usta');
    await app.pick('Project', 'Block A');

    await expect(app.text(wholeAmounts('Already given to Veli for ₺1,500'))).toBeVisible();
    await expect(app.text(wholeAmounts("Client's price ₺5,000"))).toBeVisible();
    await given.tickItem('Floor', '77');
    await given.tickItem('Wall', '600');
    await expect(given.job('Wall')).toContainText('given for ₺100.00 more than it earns');
    await given.tickItem('Roof', '-4000');
    await app.control('checkbox', /^Floor,/).click();
    await app.press('Add another job');
    await given.typeJob(1, 'Scaffold', '250,5');

    await app.press('Save');
    await expect(given.job('Roof')).toContainText('This cannot be below zero.');
    expect((await owner.get('/assignments')).items).toHaveLength(1);
    await given.job('Roof').getByLabel('Agreed amount').fill('4000');
    await expect(app.text('₺4,850.50')).toBeVisible();
    await app.press('Save');

    for (const text of ['Wall, Roof, Scaffold', '0 of 3 done', wholeAmounts('₺4,850.50')])
      await expect(given.row('Block A.*Usta')).toContainText(text);
    expect((await owner.get('/assignments?limit=3')).items).toMatchObject([
      { agreed_amount: '250.50', work_item_id: null, taken_project_id: project.id },
      { agreed_amount: '4000.00', client_price: '5000.00' },
      { agreed_amount: '600.00', work_item_id: wall.id },
    ]);
  },
);

test('a contractor and a project are made on the spot, and a change of project loses no input', async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const project = await owner.addProject();
  for (let floor = 1; floor < 10; floor++) await owner.addWorkItem(project, { description: `Floor ${floor}` });
  await owner.addWorkItem(project);
  await app.open(owner, `/assign?project_id=${project.id}`);
  await given.tickItem('Wall', '80');
  await app.press('Save');
  await expect(app.text('This is needed.')).toBeInViewport({ ratio: 1 });

  await app.press(/^Contractor:/);
  await app.press('Add contractor');
  await app.fill({ Name: 'Volt' });
  await given.saveSheet();
  await app.press(/^Project:/);
  await app.press('Add project');
  await app.fill({ 'Project name': 'Villa' });
  await app.pick('Client', 'Deniz');
  await given.saveSheet();
  await expect(given.job('Job 1').getByLabel('Job', { exact: true })).toHaveValue('Wall');

  await app.press('Back');
  await app.press('Keep editing');
  await app.press('Save');
  await expect(app.text('1 job assigned to Volt.')).toBeVisible();
  expect((await owner.get('/assignments')).items).toMatchObject([
    { contractor_name: 'Volt', project_name: 'Villa', work_item_id: null, agreed_amount: '80.00' },
  ]);
});

test('status changes in one tap, and the list is filtered by it, by project and by contractor', async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const [usta, volt, project] = await Promise.all([
    owner.addContractor(),
    owner.addContractor({ name: 'Volt' }),
    owner.addProject(),
  ]);
  await owner.assign(usta, '1000', { taken_project_id: project.id });
  await owner.assign(volt, '500');
  await app.open(owner, '/given');
  await given.row('Block A').click();
  for (const [step, status] of [
    ['Start', 'In progress'],
    ['Finish', 'Done'],
  ]) {
    await app.press(`${step}: Plastering`);
    await expect(given.row('Plastering')).toContainText(status);
  }

  await app.press('Back');
  const rows = app.button(/Owed$/);
  await app.press('Filters');
  await app.pick('Status', 'Done');
  await expect(rows).toHaveText([/^Block AUsta/]);
  await app.pick('Contractor', 'Volt');
  await app.press('Clear filters');
  await app.pick('Project', 'No project');
  await expect(rows).toHaveText([/^No projectVolt/]);
});

test('a paid job is revised and moved with its payments; an unpaid one is deleted', async ({ app, owner }) => {
  const given = new Given(app);
  const [usta, kasa, project] = await Promise.all([owner.addContractor(), owner.addAccount(), owner.addProject()]);
  await owner.addContractor({ name: 'Volt' });
  const job = await owner.assign(usta, '300000', { date: '2024-03-01' });
  await owner.assign(usta, '700', { description: 'Painting' });
  await owner.pay(kasa, usta, '50000', { kind: 'contractor_payment', assignment_id: job.id });
  await app.open(owner, `/contractors/${usta.id}`);

  await given.row('Painting').click();
  await given.confirmDelete();
  await expect(given.balance).toHaveText('₺250,000');

  await given.row('Plastering').click();
  await app.fill({ 'Agreed amount': '80000' });
  await expect(app.button('Delete')).toBeHidden();
  await app.pick('Project', 'Block A');
  await app.pick('Contractor', 'Volt');
  await app.press('Save');
  await expect(app.text('A job with payments cannot be moved to another contractor.')).toBeVisible();
  await app.pick('Contractor', 'Usta');
  await given.saveSheet();
  await expect(given.balance).toHaveText('₺30,000');
  expect((await owner.get('/given-projects')).items).toMatchObject([
    { taken_project_id: project.id, paid: '50000.00' },
  ]);

  await given.row('Plastering').click();
  await app.press('History');
  await expect(app.text(/₺300,000.00.*₺80,000.00/)).toBeVisible();
});
