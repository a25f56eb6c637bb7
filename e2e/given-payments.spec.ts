import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Given } from './pages/given';
import { exportAs, readPdf, readWorkbook } from './support/downloads';
import { expect, test } from './support/fixtures';

/** Usta has a wall of 3,000 on Block A, for which the client pays 98,765.43. */
async function scene(owner) {
  const [kasa, usta, project] = await Promise.all([
    owner.addAccount({ opening_balance: '10000' }),
    owner.addContractor(),
    owner.addProject(),
  ]);
  const item = await owner.addWorkItem(project, { unit_price: '98765.43' });
  const wall = await owner.assign(usta, '3000', { description: 'Wall', work_item_id: item.id });
  const pay = (amount, fields = {}) => owner.pay(kasa, usta, amount, { kind: 'contractor_payment', ...fields });
  return { kasa, usta, project, wall, pay };
}

test("the payment form asks which work is meant, and pays no more than the contractor's balance", async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const { usta, wall, pay } = await scene(owner);
  const gate = await owner.assign(usta, '500', { description: 'Gate' });
  const villa = await owner.addProject({ name: 'Villa' });
  await owner.assign(usta, '900', { taken_project_id: villa.id });
  await pay('2100', { project_id: villa.id });
  await app.open(owner, `/contractors/${usta.id}`);
  await expect(given.balance).toHaveText('₺2,300');

  await app.press('Pay');
  await app.fill({ Amount: '2500' });
  await app.press('Save');
  await expect(app.text('This is needed.')).toBeVisible();
  await app.press(/^For:/);
  await expect(app.button(/Owed|No particular/)).toHaveText([/^Gate/, /^Wall · Block A/, /^No particular job/]);
  await app.press(/^Wall/);
  // What the villa was overpaid covers the oldest job.
  await expect(app.text('This is ₺700.00 more than is owed.')).toBeVisible();
  await expect(app.button('Pay it all: ₺1,800.00')).toBeVisible();
  await app.pick('For', 'Gate');
  await app.press('Pay it all: ₺500.00');
  await given.saveSheet();

  await app.press('Pay');
  await expect(app.button('For: Wall · Block A')).toBeVisible();
  await app.fill({ Amount: '3000' });
  await given.saveSheet();
  await expect(app.text('Paid ahead')).toBeVisible();
  await expect(given.balance).toHaveText('₺1,200');
  expect((await owner.get('/cash-movements?limit=2')).items).toMatchObject([
    { assignment_id: wall.id, amount: '3000.00' },
    { assignment_id: gate.id, amount: '500.00' },
  ]);
});

test('a project with several jobs is paid as a whole from its page', async ({ app, owner }) => {
  const given = new Given(app);
  const { usta, project } = await scene(owner);
  await owner.assign(usta, '1000', { description: 'Ceiling', taken_project_id: project.id });
  await owner.assign(usta, '500', { description: 'Gate' });
  await app.open(owner, `/given/${usta.id}/${project.id}`);
  await app.press('Pay');
  await expect(app.button('For: Block A, as a whole')).toBeVisible();
  await app.press('Pay it all: ₺4,000.00');
  await given.saveSheet();

  await expect(app.text(/^Settled$/)).toBeVisible();
  await expect(given.row('Usta')).toContainText(wholeAmounts('All projects: Owed ₺500'));
  expect((await owner.get('/cash-movements')).items).toMatchObject([{ project_id: project.id, assignment_id: null }]);
});

test('editing or deleting a payment updates the given project, the contractor, the cash book and Home', async ({
  app,
  owner,
}) => {
  const given = new Given(app);
  const { wall, pay } = await scene(owner);
  await pay('1000', { assignment_id: wall.id });
  await app.open(owner, '/given');
  await given.row('Block A').click();
  await given.showTab('Payments');

  async function expectEverywhere(left, cash, movements) {
    await expect(given.balance).toHaveText(left);
    await given.showTab('Jobs');
    await expect(given.row('Usta')).toContainText(wholeAmounts(left));
    await given.showTab('Payments');
    await app.mainTab('Home').click();
    await expect(app.button(/To contractors/)).toContainText(wholeAmounts(left));
    await app.mainTab('Cash').click();
    await given.row('Kasa').click();
    await expect(given.balance).toHaveText(cash);
    await expect(app.button(/Usta Sıva/)).toHaveCount(movements);
    await app.press('Back');
    await app.mainTab('More').click();
  }
  await expectEverywhere('₺2,000', '₺9,000', 1);

  await given.row('Payment').click();
  await app.fill({ Amount: '1250' });
  await given.saveSheet();
  await expectEverywhere('₺1,750', '₺8,750', 1);

  await given.row('Payment').click();
  await given.confirmDelete();
  await expect(app.sheets).toHaveCount(0);
  await expectEverywhere('₺3,000', '₺10,000', 0);
});

test('a member with given but not taken never receives a client price', async ({ app, owner, page }) => {
  const given = new Given(app);
  const { wall, pay } = await scene(owner);
  await pay('1000', { assignment_id: wall.id });
  const member = await owner.addSubuser({ given: 'edit' });
  const answers = [];
  await page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    answers.push(await response.text());
    await route.fulfill({ response });
  });

  await app.open(member, '/given');
  await given.row('Block A').click();
  await expect(given.balance).toHaveText('₺2,000');
  await expect(app.button('Pay')).toBeHidden();
  await app.press('Assign work');
  await given.tickItem('Wall', '200000');
  await expect(app.text('Already given to Usta Sıva')).toBeVisible();
  await expect(app.text(/Client|earns/)).toHaveCount(0);
  await app.press('Save');
  await expect(given.balance).toHaveText('₺202,000');
  await given.showTab('Summary');
  await expect(app.text('Payment').first()).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  expect(answers.join()).toContain('"description":"Wall"');
  expect(answers.join()).not.toMatch(/\b98765\b/);
});

test("a contractor's and a given project's summaries are exported without the client's price", async ({
  app,
  owner,
}) => {
  const { usta, project, wall, pay } = await scene(owner);
  await owner.assign(usta, '500', { description: 'Gate' });
  await pay('1000', { assignment_id: wall.id });

  for (const [path, closing, hasGate] of [
    [`/contractors/${usta.id}`, 2500, true],
    [`/given/${usta.id}/${project.id}`, 2000, false],
  ] as const) {
    await app.open(owner, path);
    await expect(app.text('Wall')).toBeVisible();
    await expect(app.top).not.toContainText('98,765');
    const { text } = readPdf(await exportAs(app, 'PDF'));
    await expect(app.sheets).toHaveCount(0);
    const cells = readWorkbook(await exportAs(app, 'Excel')).flatMap(({ rows }) => rows.flat());

    expect(text).toMatch(wholeAmounts(`${closing.toLocaleString('en')}.00`));
    expect(cells).toContain(closing);
    for (const content of [text, cells.join()]) {
      expect(content).toContain('Usta Sıva');
      expect(content.includes('Gate')).toBe(hasGate);
      expect(content).not.toMatch(/98,?765/);
    }
  }
});
