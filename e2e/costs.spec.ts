import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Taken } from './pages/taken';
import { exportAs, readPdf, readWorkbook } from './support/downloads';
import { expect, test } from './support/fixtures';

test(
  'a site shows its margin, opens the rows behind it, and keeps it off the statement',
  { tag: '@desktop' },
  async ({ app, owner }) => {
    const [project, kasa, usta] = [await owner.addProject(), await owner.addAccount(), await owner.addContractor()];
    const ahmet = await owner.addStaff({ daily_wage: '30000' });
    const item = await owner.addWorkItem(project, { unit_price: '500000' });
    await owner.mark(ahmet, ['2026-01-01', '2026-01-02'], { project_id: project.id });
    await owner.mark(ahmet, '2026-01-03');
    await owner.assign(usta, '150000', { work_item_id: item.id });
    await owner.pay(kasa, null, '35000', {
      kind: 'other_expense',
      project_id: project.id,
      category: 'materials',
      description: 'Cement',
    });

    await app.open(owner, '/projects');
    await expect(app.button(/^Costs with no project/)).toContainText(wholeAmounts('₺30,000'));
    await app.press(wholeAmounts(/^Block A.*₺500,000.*₺245,000/));
    await expect(app.button(/^Wall/)).toContainText('Usta Sıva');
    expect(readPdf(await exportAs(app, 'PDF')).text).not.toMatch(/255,000|60,000|Labour/);

    await app.control('tab', 'Costs').click();
    await expect(app.top.getByTestId('margin')).toContainText(wholeAmounts('₺255,000'));
    const [{ rows }] = readWorkbook(await exportAs(app, 'Excel'));
    const amounts = rows.slice(rows.findIndex(([label]) => label === 'Contract')).map(([, amount]) => amount);
    expect(amounts.slice(0, 5)).toEqual([500000, -60000, -150000, -35000, 255000]);

    await app.press(/^Materials/);
    await app.press(/^Cement/);
    await app.fill({ Amount: '40000' });
    await app.press('Save');
    await expect(app.button(/^Cement/)).toContainText(wholeAmounts('₺40,000'));
    await app.page.keyboard.press('Escape');
    await expect(app.top.getByTestId('margin')).toContainText(wholeAmounts('₺250,000'));
  },
);

test('a first letter asks whether it is still an offer, and a refused collection leaves it one', async ({
  app,
  owner,
}) => {
  const taken = new Taken(app);
  const [project, kasa] = [await owner.addProject(), await owner.addAccount()];
  const statusOf = async () => (await owner.get(`/taken-projects/${project.id}`)).status;
  await owner.addWorkItem(project, { unit_price: '80000' });
  await app.open(owner, `/projects/${project.id}`);
  await taken.issueLetter();
  await app.press('Still an offer');
  await expect.poll(statusOf).toBe('offer');

  await app.open(owner, `/projects/${project.id}`);
  await app.press('Collect');
  await expect(app.button('Account: Kasa')).toBeVisible();
  await app.fill({ Amount: '30000' });
  await expect(app.text(/more than/)).toHaveCount(0);
  await owner.pay(kasa, project, '50000', { kind: 'collection' });
  await app.press('Save');
  await app.press('Make active');
  await expect(app.text('The balance is now')).toBeVisible();
  expect(await statusOf()).toBe('offer');
});

test('a client with money on both sides shows both, and namesake projects are told apart', async ({ app, owner }) => {
  const active = await owner.addProject();
  await owner.addWorkItem(active, { unit_price: '80000' });
  const offer = await owner.addProject({ client_id: active.client_id, status: 'offer', name: 'Depot' });
  await owner.pay(await owner.addAccount(), offer, '80000', { kind: 'collection' });
  await app.open(owner, '/clients');
  await expect(app.button(/^Deniz Konut/)).toHaveText(wholeAmounts(/Received ahead ₺80,000.*₺80,000.*To collect/));

  await owner.addProject({ client_id: (await owner.addClient({ name: 'Ege' })).id, start_date: '2026-03-01' });
  await owner.addStaff();
  await app.open(await owner.addSubuser({ timesheet: 'edit' }), '/timesheet');
  await app.press(/^Project:/);
  await expect(app.button(/^Block A · 1 Mar 2026/)).toBeVisible();

  await app.open(owner, '/timesheet');
  await app.press(/^Project:/);
  await expect(app.button(/^Block A · Ege/)).toBeVisible();
  await app.press('Add project');
  await app.fill({ 'Project name': 'Çınar' });
  await app.pick('Client', 'Add client');
  await app.fill({ Name: 'Can Yapı' });
  await app.press('Save');
  await expect(app.button('Client: Can Yapı')).toBeVisible();
  await app.press('Save');
  await expect(app.button('Project: Çınar')).toBeVisible();
});

test('notes are searched, and a long one is edited whole', async ({ app, owner }) => {
  await owner.post('/notes', { body: Array.from({ length: 20 }, (_, line) => `Çimento ${line}`).join('\n') });
  await owner.post('/notes', { body: 'Kum' });
  await app.open(owner, '/notes');
  await app.fill({ Search: 'cimento' });
  await expect(app.text('Kum')).toHaveCount(0);
  await app.press(/^Çimento/);
  expect(await app.field('Note').evaluate((box) => box.scrollHeight - box.clientHeight)).toBeLessThan(2);
});
