import { addDays } from '@timesheet/domain/calendar/dates';
import { Cash } from './pages/cash';
import { exportAs, readPdf } from './support/downloads';
import { expect, test } from './support/fixtures';

test('an expense and an advance are one tap from Home, which flags an account below zero', async ({ app, owner }) => {
  const cash = new Cash(app);
  const [site] = [
    await owner.addProject(),
    await owner.addAccount({ opening_balance: '1000' }),
    await owner.addStaff(),
  ];
  await app.open(owner);
  await app.press('Expense');
  await expect(app.button('Account: Kasa')).toBeVisible();
  await app.pick('Project', 'Block A');
  await app.control('checkbox', 'Fuel').click();
  await cash.saveAndClose({ Amount: '750' });
  await app.press('Advance');
  await app.press(/^Ahmet/);
  await expect(app.button('Account: Kasa')).toBeVisible();
  await cash.saveAndClose({ Amount: '500' });

  await expect(app.text(/Kasa is ₺250(.00)? below zero/)).toBeVisible();
  expect((await owner.get('/cash-movements')).items).toMatchObject([
    { kind: 'staff_payment', advance: true },
    { kind: 'other_expense', category: 'fuel', project_id: site.id },
  ]);
});

test('what a client paid before the account was added needs an answer, and then counts once', async ({
  app,
  owner,
}) => {
  const [site] = [await owner.addProject(), await owner.addAccount({ opening_balance: '50000' })];
  await owner.addWorkItem(site, { unit_price: '5000000' });
  await app.open(owner, `/projects/${site.id}`);
  await app.press(/^Collect/);
  await expect(app.button('Account: Kasa')).toBeVisible();
  await new Cash(app).save({ Amount: '3.000.000', Date: addDays(owner.today, -40) });
  await expect(app.top.getByRole('alert').first()).toBeInViewport();
  await app.control('radio', /^Yes/).click();
  await new Cash(app).saveAndClose();
  expect(await owner.get('/home')).toMatchObject({ total_cash: '50000.00', receivables: '2000000.00' });
});

test('a filtered book finds an amount, and its total is the same on screen and in its file', async ({ app, owner }) => {
  const kasa = await owner.addAccount({ opening_balance: '9000' });
  for (const amount of ['1250', '300.50']) await owner.pay(kasa, undefined, amount, { kind: 'other_expense' });
  await owner.pay(kasa, undefined, '70', { kind: 'other_income' });
  await app.open(owner, `/cash/${kasa.id}`);
  await app.press('Filters');
  await app.pick('Kind', 'Expense');
  await expect(app.top.getByTestId('totals')).toContainText('Total of 2 lines−₺1,550.50');
  expect(readPdf(await exportAs(app, 'PDF')).text).toContain('Total of 2 lines −₺1,550.50');
  await app.control('searchbox', 'Search').fill('1.250,00');
  await expect(app.top.getByTestId('totals')).toContainText('1 line−₺1,250.00');
});

test('an empty account is closed, leaves the pickers and is reopened; a namesake gets a warning', async ({
  app,
  owner,
}) => {
  const [old] = [await owner.addAccount({ name: 'Old' }), await owner.addAccount()];
  await app.open(owner, `/cash/${old.id}`);
  await app.press('Edit account');
  await app.fill({ Name: 'KASA' });
  await expect(app.text(/already/)).toBeVisible();
  await app.control('checkbox', /^Closed/).click();
  await new Cash(app).saveAndClose({ Name: 'Old' });
  await app.mainTab('Home').click();
  await app.press('Expense');
  await app.press('Account: Kasa');
  await expect(app.button(/^Old/)).toHaveCount(0);

  await app.open(owner, `/cash/${old.id}`);
  await app.press('Reopen');
  await expect(app.button('Transfer')).toBeVisible();
});
