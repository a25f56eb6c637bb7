// A write does what its screen showed, and a screen in view keeps up with the books.
import { Cash, movementsOf } from './pages/cash';
import { addCrew, Crew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test('a typed payment is refused after someone else has paid, but not after a new day', async ({ app, owner }) => {
  const cash = new Cash(app);
  const [ahmet, kasa] = [await owner.addStaff({ daily_wage: '12000' }), await owner.addAccount()];
  await owner.mark(ahmet, '2026-01-01');
  await app.open(owner, `/staff/${ahmet.id}`);
  await expect(cash.balance).toHaveText('₺12,000');
  await owner.pay(kasa, ahmet, '10000');

  await app.press('Pay');
  await expect(app.button('Account: Kasa')).toBeVisible();
  await cash.save({ Amount: '10000' });
  await expect(app.text('The balance is now: Owed ₺2,000.00')).toBeVisible();
  await expect(app.field('Amount')).toHaveValue('10,000.00');

  await owner.mark(ahmet, '2026-01-02');
  await cash.saveAndClose({ Amount: '2000' });
  expect(await movementsOf(owner)).toEqual(['out 10000.00 Ahmet', 'out 2000.00 Ahmet']);
});

test('a bonus that is changed after a lost reply stays one bonus', async ({ app, owner }) => {
  await app.open(owner, `/staff/${(await owner.addStaff()).id}?tab=payments`);
  await app.press('Add bonus or deduction');
  await owner.fault({ mode: 'lost-reply', method: 'POST', path: '/staff-adjustments' });
  await new Cash(app).save({ Amount: '500' });
  await expect(app.button('Retry')).toBeVisible();

  await new Cash(app).saveAndClose({ Description: 'Bayram' });
  expect((await owner.get('/staff-adjustments')).items).toMatchObject([{ amount: '500.00', description: 'Bayram' }]);
});

test('Delete spares an expense that has changed, and Put back asks again when a balance moves', async ({
  app,
  owner,
}) => {
  const cash = new Cash(app);
  const kasa = await owner.addAccount({ opening_balance: '10000' });
  const spend = (amount) => owner.pay(kasa, null, amount, { kind: 'other_expense', description: 'Nails' });
  const expense = await spend('50');
  await app.open(owner, `/cash/${kasa.id}`);
  await cash.openMovement('Nails');
  await owner.patch(`/cash-movements/${expense.id}`, { amount: '7000' });
  const remove = async (amount) => {
    await app.press('Delete');
    await expect(app.text(amount).first()).toBeVisible();
    await app.press('Delete');
  };
  await remove('₺50.00');
  await expect(app.text('Nothing was deleted')).toBeVisible();
  await remove('₺7,000.00');
  await expect(app.sheets).toHaveCount(0);

  await app.open(owner, '/history');
  await app.press('Put back');
  await expect(app.text('₺10,000.00 → ₺3,000.00')).toBeVisible();
  await spend('7000');
  await app.press('Put back');
  await expect(app.text('₺3,000.00 → −₺4,000.00')).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 7000.00']);
});

test('a screen in view refreshes each half minute, and by pulling down', async ({ app, owner }) => {
  const { balance } = new Cash(app);
  const ahmet = await owner.addStaff();
  await app.page.clock.install();
  await app.open(await owner.addViewer(ahmet));
  await expect(balance).toHaveText('₺0');

  await owner.mark(ahmet, '2026-01-01');
  await app.page.clock.fastForward(30_000);
  await expect(balance).toHaveText('₺1,000');

  await owner.mark(ahmet, '2026-01-02');
  const at = (clientY) => [{ identifier: 1, clientY }];
  await balance.dispatchEvent('touchstart', { touches: at(100), changedTouches: at(100) });
  await balance.dispatchEvent('touchend', { changedTouches: at(300) });
  await expect(balance).toHaveText('₺2,000', { timeout: 10_000 });
});

test("typing one chosen date leaves the other, and no figure stands under another period's name", async ({
  app,
  owner,
}) => {
  const kasa = await owner.addAccount();
  await owner.pay(kasa, null, '50', { kind: 'other_expense', description: 'Nails', date: '2026-01-01' });
  await app.open(owner, `/cash/${kasa.id}`);
  await expect(app.text('Nails')).toBeVisible();
  await owner.fault({ mode: 'timeout', method: 'GET', path: `/cash-accounts/${kasa.id}/statement?order=newest&from` });
  await app.press('Filters');
  await app.pick('Period', 'Chosen dates');
  await expect(app.text('Nails')).toHaveCount(0, { timeout: 5000 });

  const from = await app.field('From').inputValue();
  await app.fill({ To: '2020-01-01' });
  await expect(app.top.getByRole('progressbar')).toHaveCount(0);
  await expect(app.text('The end is before the start.')).toHaveCount(1);
  await expect(app.button('Retry')).toHaveCount(0);
  await expect(app.field('From')).toHaveValue(from);
});

test('Close the books saves again after a change elsewhere', async ({ app, owner }) => {
  await app.open(owner, '/settings');
  await app.press(/^Close the books/);
  await owner.patch('/company', { phone: '0224' });
  await app.press('Close the books');
  await expect(app.text('save again')).toBeVisible();
  await app.press('Close the books');
  await expect(app.sheets).toHaveCount(0);
  expect((await owner.get('/me')).company.closed_through).not.toBeNull();
});

test('a day that is deleted under its open form comes back only when it is saved again', async ({ app, owner }) => {
  const [ali] = await addCrew(owner, 'Ali');
  const { change_id } = await owner.mark(ali, '2024-03-02');
  await app.open(owner, '/timesheet/month?month=2024-03');
  await app.press('Ali, 2 Mar: Full day');
  await app.control('radio', 'Half day').click();
  await owner.post('/history/undo', { change_id });

  await app.press('Save');
  await expect(app.text('the entry of Ali for 2 Mar 2024 was deleted meanwhile.')).toBeVisible();
  expect(await savedEntries(owner)).toEqual([]);
  await app.press('Save');
  await expect.poll(() => savedEntries(owner)).toEqual([['Ali', '500.00']]);
});

test('a row that shows as skipped is not written when the day in its way is deleted', async ({ app, owner, page }) => {
  const [ali] = await addCrew(owner, 'Ali', 'Barış');
  const crew = new Crew(app);
  await page.clock.install();
  await app.openSettled(owner, '/timesheet');
  await crew.tick('Everyone');
  const { change_id } = await owner.mark(ali);
  await page.clock.fastForward(30_000);
  await expect(crew.row('Ali')).toContainText('Will be skipped');

  await owner.post('/history/undo', { change_id });
  await app.press('Save');
  await expect(crew.row('Ali')).toContainText('Nothing was saved');
  expect(await savedEntries(owner)).toEqual([]);
});
