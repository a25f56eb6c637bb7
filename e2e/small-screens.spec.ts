import { addDays } from '@timesheet/domain/calendar/dates';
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
  await page.keyboard.type('1250750');
  await expect(app.text('= ₺1,250,750.00')).toBeVisible();
  expect(await app.field('Amount').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
  await app.pick('Project', 'Block A');
  await app.control('checkbox', 'Food').click();
  await cash.saveAndClose();
  expect(await page.evaluate(() => window.taps)).toBe(5);
  const [food] = (await owner.get('/cash-movements')).items;
  expect(food).toMatchObject({ amount: '1250750.00', category: 'food', project_id: site.id });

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

test('every list shows 5 lines on a small phone and 10 on a laptop, where buttons keep their width', async ({
  app,
  owner,
  page,
}) => {
  const [kasa, site, ahmet, usta] = await Promise.all([
    owner.addAccount(),
    owner.addProject(),
    owner.addStaff(),
    owner.addContractor(),
  ]);
  for (let number = 1; number <= 12; number++) {
    await owner.addStaff({ name: `İşçi ${number}`, active: number > 1 });
    await owner.assign(await owner.addContractor({ name: `Usta ${number}` }), '45000');
    await owner.assign(usta, '120000', { taken_project_id: site.id });
    await owner.mark(ahmet, addDays(owner.today, -number), { project_id: site.id, overtime_hours: 2 });
    await owner.pay(kasa, ahmet, '500');
    await owner.pay(kasa, usta, '25000', { kind: 'contractor_payment', project_id: site.id });
    await owner.pay(kasa, site, '150000', { kind: 'collection' });
  }
  const lines = app.top.getByRole('button').filter({ hasText: /₺|added/ });
  const pages = {
    '/staff': [],
    [`/staff/${ahmet.id}?tab=payments`]: ['Summary'],
    '/given': [],
    [`/given/${usta.id}/${site.id}`]: ['Payments', 'Summary'],
    [`/contractors/${usta.id}`]: ['Payments', 'Summary'],
    [`/projects/${site.id}?tab=collections`]: ['Summary'],
    [`/clients/${site.client_id}?tab=summary`]: [],
    '/history': [],
  };

  for (const [path, tabs] of Object.entries(pages)) {
    await app.open(owner, path);
    const widths = new Set();
    for (const tab of [undefined, ...tabs]) {
      if (tab) await app.control('tab', tab).click();
      for (const [width, height, least] of [
        [360, 640, 5],
        [1366, 680, 10],
      ]) {
        await page.setViewportSize({ width, height });
        await expect(page.getByRole('navigation').getByRole('tab', { name: 'More' })).toHaveCount(width > 900 ? 0 : 1);
        await expect.poll(() => inSight(lines), `${path} ${tab} at ${width}`).toBeGreaterThanOrEqual(least);
      }
      widths.add(
        (
          await app
            .text(/^(Date|Paid ahead)$/)
            .first()
            .locator('..')
            .boundingBox()
        ).width,
      );
    }
    expect(widths.size).toBe(1);
  }

  await app.open(owner, `/staff/${ahmet.id}`);
  await app.press('Pay');
  for (const button of [page.getByRole('button', { name: 'Enter past days', includeHidden: true }), app.button('Save')])
    expect((await button.boundingBox()).width).toBeLessThan(200);
});

test.describe('in Turkish at 320 px', () => {
  test.use({ locale: 'tr-TR', viewport: { width: 320, height: 568 } });

  test('no title is cut', async ({ app, owner }) => {
    const person = await owner.addStaff({ name: 'Abdurrahman Karaosmanoğlu' });
    for (const path of ['/timesheet', '/timesheet/month', '/given', '/users', '/history', `/staff/${person.id}`]) {
      await app.open(owner, path);
      await expect(app.top.getByRole('progressbar')).toHaveCount(0);
      const hidden = await app.title.evaluate(
        (title) => title.scrollWidth - title.clientWidth + title.scrollHeight - title.clientHeight,
      );
      expect(hidden, path).toBeLessThan(3);
    }
  });
});
