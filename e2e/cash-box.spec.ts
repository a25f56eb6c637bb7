import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { App } from './pages/app';
import { Cash } from './pages/cash';
import { offlineBanner } from './pages/members';
import { addCrew, Crew, openSite } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test('a foreman and an owner work a week side by side, part of it offline', async ({
  app,
  owner,
  browser,
  baseURL,
}) => {
  test.slow();
  const week = [6, 5, 4, 3, 2, 1, 0].map((days) => addDays(owner.today, -days));
  const [ali, veli] = await addCrew(owner, 'Ali', 'Veli');
  const depo = await owner.addProject({ name: 'Depo' });
  await owner.addAccount({ name: 'Ziraat', type: 'bank', opening_balance: '100000' });
  const cemil = await owner.addSubuser({ timesheet: 'edit' });
  for (const person of [ali, veli]) await owner.mark(person, week.slice(0, 6), { project_id: depo.id });
  const office = new Cash(app);

  await app.open(owner, '/users');
  await app.press(new RegExp(`^${cemil.email}`));
  await app.fill({ Name: 'Cemil' });
  await app.pick('Cash box', 'Add account');
  await office.save({ Name: 'Site box' });
  await expect(app.button('Cash box: Site box')).toBeVisible();
  await office.saveAndClose();
  await app.mainTab('Cash').click();
  await app.press(/^Site box.*Held by Cemil/);
  await app.press('Top up');
  await expect(app.button('From account: Ziraat')).toBeVisible();
  await app.fill({ Amount: '2000', Date: week[0] });
  await app.control('radio', 'No, change the cash').click();
  await office.saveAndClose();

  const phone = await browser.newContext({ baseURL, viewport: { width: 390, height: 844 } });
  const foreman = new App(await phone.newPage());
  const site = new Cash(foreman);
  async function enter(button, values, person?) {
    await foreman.press(person ? 'Advance' : 'Expense');
    if (person) await foreman.press(person);
    await foreman.fill(values);
    await foreman.press(button);
  }
  await foreman.open(cemil);
  await expect(site.balance).toHaveText('₺2,000');
  await openSite(foreman, 'Depo');
  await new Crew(foreman).tick('Everyone');
  await foreman.press('Save');
  await enter('Save', { Amount: '150,50', Description: 'Nails', Date: week[1] });
  await expect(site.balance).toHaveText('₺1,849.50');
  await enter('Save', { Amount: '500', Date: week[2] }, 'Ali');
  await expect(site.balance).toHaveText('₺1,349.50');

  await phone.setOffline(true);
  await expect(foreman.text(offlineBanner)).toBeVisible();
  await enter('Keep', { Amount: '700', Date: week[3] }, 'Veli');
  await enter('Keep', { Amount: '300', Description: 'Lunch' });
  await expect(foreman.text(/^2 cash movements wait/)).toBeVisible();
  await expect(foreman.text('This leaves out ₺1,000 that waits to be saved.')).toBeVisible();

  // The office hears of the advance and enters it too, and counts the box before the lunch has arrived.
  const box = (await owner.get('/cash-accounts')).items[1];
  await owner.pay(box, veli, '700', { advance: true, date: week[3] });
  await app.page.reload();
  await app.press('Count');
  await app.fill({ 'Really there': '340' });
  await expect(app.text('₺309.50 short')).toBeVisible();
  await office.saveAndClose();
  await expect(office.balance).toHaveText('₺340');

  await phone.setOffline(false);
  await foreman.press('Review');
  await foreman.press('Save');
  await expect(foreman.text(/Advance · Veli · ₺700.00 .* entered by/)).toBeVisible();
  await foreman.press('Discard');
  await expect(foreman.sheets).toHaveCount(0);
  await expect(site.balance).toHaveText('₺340');

  await enter('Save', { Amount: '690', Description: 'Cement' });
  await foreman.press('After the count');
  await expect(foreman.text(wholeAmounts('The company owes Cemil ₺350'))).toBeVisible();
  await enter('Save', { Amount: '690' });
  await expect(foreman.text(/Cement · entered by Cemil/)).toBeVisible();
  await foreman.press('Cancel');
  await foreman.page.goto('/cash');
  await site.line('Nails').click();
  await expect(foreman.text(/This stands before the count of/)).toBeVisible();
  await phone.close();

  await app.page.reload();
  await office.line('Count: ₺340.00').click();
  await expect(app.text('₺9.50 short')).toBeVisible();
  await expect(app.text(/^Cemil · /)).toBeVisible();

  const balances = async (path) => (await owner.get(path)).items.map(({ balance }) => Number(balance));
  expect(await balances('/cash-accounts')).toEqual([100_000 - 2000, 340 - 690]);
  expect(await balances('/staff')).toEqual([7 * 1000 - 500, 7 * 1000 - 700]);
  expect(
    (await owner.get('/project-costs')).items.map(({ labour, expenses }) => [labour, expenses].map(Number)),
  ).toEqual([
    [14 * 1000, 150.5 + 300 + 690],
    [0, 2000 - 150.5 - 500 - 700 - 300 - 340],
  ]);
});

test('a counted balance is kept out of the opening balance, and earlier or far dates are asked about', async ({
  app,
  owner,
}) => {
  const kasa = await owner.addAccount({ opening_balance: '400000' });
  await owner.addAccount({ name: 'Banka', type: 'bank', opening_balance: '120000' });
  await owner.pay(kasa, undefined, '151620', { kind: 'other_expense', description: 'Iron' });
  const cash = new Cash(app);
  await app.open(owner, `/cash/${kasa.id}`);

  await app.press('Transfer');
  await app.pick('To account', 'Banka');
  await app.fill({ Amount: '20000', Date: '2006-12-20' });
  await app.control('radio', 'Yes, already included').click();
  await app.press('Save');
  await expect(app.text(/^That is 2\d years ago/)).toBeVisible();
  await app.press('Keep editing');
  await cash.saveAndClose({ Date: addDays(owner.today, -30) });
  await expect(app.text(/Its book opens at ₺420,000.00/)).toBeVisible();
  await expect(cash.balance).toHaveText('₺248,380');

  await app.press('Edit account');
  await app.fill({ 'Opening balance': '248000' });
  await expect(app.text(/₺248,380.00 → ₺96,380.00/)).toBeVisible();
  await app.press('Count');
  await cash.saveAndClose({ 'Really there': '248.000,00' });
  await expect(cash.balance).toHaveText('₺248,000');

  await cash.openMovement('Iron');
  await app.fill({ Amount: '151920' });
  await expect(app.text(/₺380.00 short → ₺80.00 short/)).toBeVisible();
  await cash.saveAndClose();
  await expect(cash.line('Count: ₺248,000.00')).toContainText('₺80.00 short');

  await owner.pay(kasa, undefined, '80', { kind: 'other_expense', description: 'Tea' });
  await app.page.reload();
  for (const balance of ['₺248,000', '₺247,920']) {
    await cash.openMovement('Tea');
    await app.control('checkbox', 'Before the count').click();
    await cash.saveAndClose();
    await expect(cash.balance).toHaveText(balance);
  }
});
