import { Cash } from './pages/cash';
import { Members } from './pages/members';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 360, height: 640 } });

/** How many of these are in view from top to bottom, and not under a bar. */
const inSight = (locator) =>
  locator.evaluateAll(
    (elements) =>
      elements.filter((element) => {
        const { top, bottom, left, width } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
      }).length,
  );

test('money forms and the cash book fit a small screen, and an expense takes five taps', async ({
  app,
  owner,
  page,
}) => {
  const cash = new Cash(app);
  const [site, kasa, ahmet] = [
    await owner.addProject(),
    await owner.addAccount({ opening_balance: '90000' }),
    await owner.addStaff(),
  ];
  await owner.mark(ahmet);
  const diesel = { kind: 'other_expense', category: 'fuel', project_id: site.id, description: 'Diesel' };
  for (let amount = 1; amount <= 12; amount++) await owner.pay(kasa, undefined, String(amount), diesel);
  async function expectToFit() {
    await expect(app.button('Account: Kasa')).toBeVisible();
    await expect.poll(() => inSight(app.button('More').or(app.field('Amount')))).toBe(2);
    await expect(app.control('radio', 'Came back')).toBeHidden();
  }

  await app.open(owner);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.press('Expense');
  await expectToFit();
  await expect(app.field('Amount')).toBeFocused();
  await page.keyboard.type('750');
  await app.pick('Project', 'Block A');
  await app.control('checkbox', 'Food').click();
  await cash.saveAndClose();
  expect(await page.evaluate(() => window.taps)).toBe(5);
  const [food] = (await owner.get('/cash-movements')).items;
  expect(food).toMatchObject({ amount: '750.00', category: 'food', project_id: site.id });

  await app.press('Advance');
  await app.press(/^Ahmet/);
  await expectToFit();
  await cash.startPayment(owner, ahmet);
  await expectToFit();

  await app.open(owner, `/cash/${kasa.id}`);
  await expect.poll(() => inSight(cash.line('Expense').filter({ hasText: '₺' }))).toBeGreaterThanOrEqual(5);
  await page.setViewportSize({ width: 1366, height: 680 });
  await expect.poll(() => inSight(cash.line('Block A'))).toBeGreaterThanOrEqual(10);
  await expect(cash.line('Diesel').first()).toContainText('DieselExpenseBlock AFuel₺12.00₺89,922.00');

  // A fold opens for someone else's change, and for a value that is not the usual one.
  await cash.openMovement('Food');
  await owner.patch(`/cash-movements/${food.id}`, { direction: 'in' });
  await cash.save({ Amount: '700' });
  await expect(app.control('radio', 'Came back')).toBeChecked();
  await cash.saveAndClose();
  await cash.openMovement('Food');
  await expect(app.control('radio', 'Came back')).toBeChecked();

  await app.open(owner, '/users');
  await new Members(app).startInvitation('Cemil');
  await expect(app.text('Edit: Timesheet, Notes')).toBeVisible();
  await expect(app.top.getByRole('radio')).toHaveCount(0);
});
