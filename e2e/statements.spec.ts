import { addDays, daysOf } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Summary } from './pages/statements';
import { downloadFrom } from './support/downloads';
import { expect, test } from './support/fixtures';

const expense = (account, date, amount, description) => ({
  cash_account_id: account.id,
  kind: 'other_expense',
  direction: 'out',
  date,
  amount,
  description,
});

test('a period opens with the balance brought forward, and a line opens the row behind it', async ({ app, owner }) => {
  const summary = new Summary(app);
  const person = await owner.addStaff();
  await owner.mark(person, ['2025-09-30', '2025-11-01']);
  await owner.mark(person, '2025-10-01', { day_type: 'double' });
  await owner.pay(await owner.addAccount(), person, '3400', { date: '2025-10-15' });
  await app.open(owner, `/staff/${person.id}?tab=summary`);
  await expect(summary.totals).toHaveText('Earned₺4,000.00Paid₺3,400.00');

  await summary.choosePeriod('2025-10-01', '2025-10-31');
  await expect(summary.totals).toHaveText(
    'Brought forward (Owed)₺1,000.00Earned₺2,000.00Paid₺3,400.00Closing balance (Paid ahead)₺400.00',
  );
  await summary.line('−₺3,400.00').click();
  await app.fill({ Amount: '3000' });
  await app.press('Save');
  await expect(summary.totals).toContainText('Closing balance₺0.00');
  expect((await summary.exportPdf()).text).toContain('01/10/2025 Brought forward ₺1,000.00');
});

test(
  "a person's figures have the same names and totals on screen and in every file",
  { tag: '@desktop' },
  async ({ app, owner }) => {
    const summary = new Summary(app);
    const [person, kasa] = [await owner.addStaff(), await owner.addAccount()];
    await owner.mark(person, ['2025-10-01', '2025-10-02', '2025-10-03']);
    for (const [kind, amount] of [
      ['bonus', '1500'],
      ['deduction', '250.50'],
    ])
      await owner.post('/staff-adjustments', { staff_id: person.id, date: '2025-10-04', kind, amount });
    await owner.pay(kasa, person, '900', { date: '2025-10-05' });
    await owner.pay(kasa, person, '200', { date: '2025-10-06', direction: 'in' });
    const [names, totals] = [
      ['Earned', 'Adjustments', 'Paid'],
      [3000, 1249.5, 700],
    ];
    const amounts = ['₺3,000.00', '₺1,249.50', '₺700.00'];
    const from = (row, first) => row.slice(row.indexOf(first), row.indexOf(first) + 3);

    await app.open(owner, `/staff/${person.id}?tab=summary`);
    await expect(summary.totals.getByText('₺')).toHaveText(amounts);
    await expect(summary.totals.locator('..').getByText(/^(Earned|Adjustments|Paid)$/)).toHaveText(names);

    const { text } = await summary.exportPdf();
    expect(text).toContain(`Description ${names.join(' ')} Balance`);
    expect(text).toContain(`Total ${amounts.join(' ')} ₺3,549.50`);
    expect(text.replace(/\n+/g, ' ')).toContain(names.map((name, index) => `${name} ${amounts[index]}`).join(' '));

    const [days, { rows }] = (await summary.exportWorkbook()).sheets;
    expect([days.rows[0].at(-1), days.rows.at(-1).at(-1)]).toEqual([names[0], totals[0]]);
    expect(
      from(
        rows.find(([cell]) => cell === 'Date'),
        names[0],
      ),
    ).toEqual(names);
    expect(
      from(
        rows.find(([cell]) => cell === 'Total'),
        totals[0],
      ),
    ).toEqual(totals);

    await summary.choosePeriod('2025-10-01', '2025-10-31');
    await expect(summary.totals).toContainText(names.map((name, index) => name + amounts[index]).join(''));

    await app.open(owner, '/timesheet/month?month=2025-10');
    const [month] = (await summary.exportWorkbook()).sheets;
    const headings = month.rows.find((row) => row.includes('Earned'));
    const line = month.rows.find(([name]) => name === 'Ahmet');
    expect([...names, 'Closing balance'].map((name) => line[headings.indexOf(name)])).toEqual([...totals, 3549.5]);
  },
);

test('the cash book keeps its true balance under a kind and a search, and pages back', async ({ app, owner }) => {
  const summary = new Summary(app);
  const kasa = await owner.addAccount({ opening_balance: '10000' });
  await owner.pay(kasa, await owner.addStaff({ name: 'Ali IŞIK' }), '500', { date: '2024-01-01' });
  await owner.post('/cash-movements/bulk', {
    movements: Array.from({ length: 60 }, (_, index) =>
      expense(kasa, addDays('2024-02-01', index), '10', `Sand ${index}`),
    ),
  });
  await app.open(owner, `/cash/${kasa.id}`);
  await expect(summary.line('Sand 59')).toContainText('₺8,900.00');
  await expect(async () => {
    await summary.line('Sand').last().scrollIntoViewIfNeeded();
    await expect(summary.line('Ali IŞIK')).toContainText('₺9,500.00', { timeout: 300 });
  }).toPass();

  await summary.search('isik');
  await expect(summary.line('Sand')).toHaveCount(0);
  await expect(summary.line('Ali IŞIK')).toContainText('₺9,500.00');
  await app.press('Filters');
  await app.pick('Kind', 'Expense');
  await expect(app.text('Nothing matches this search.')).toBeVisible();
  await app.press('Show everything');
  await expect(summary.totals).toContainText('Money out₺1,100.00');
});

test.describe('in Turkish', () => {
  test.use({ locale: 'tr-TR' });

  test("a year's PDF has every line, and on each page the headers and its number", async ({ app, owner }) => {
    const person = await owner.addStaff({ name: 'İsmail Çağrı Işık', daily_wage: '1250.10' });
    await owner.mark(person, daysOf({ from: '2025-01-01', to: '2025-12-31' }));
    await app.open(owner, `/staff/${person.id}?tab=summary`);

    const { name, text, pages } = await new Summary(app).exportPdf('Dışa aktar');
    expect(name).toBe('Personel hesap özeti - İsmail Çağrı Işık.pdf');
    expect(pages[0]).toMatch(/Yıldız Yapı[^]*İsmail Çağrı Işık[^]*Dönem Tüm zamanlar/);
    expect(text.match(/2025 Tam gün · yevmiye ₺1\.250,10/g)).toHaveLength(365);
    expect(text).toContain('Bakiye (Alacağı) ₺456.286,50');
    expect(pages.length).toBeGreaterThan(5);
    pages.forEach((page, index) => {
      if (page.includes('Tam gün · ')) expect(page).toContain('Tarih Açıklama Hakediş Ödenen Bakiye');
      expect(page).toContain(`Sayfa ${index + 1} / ${pages.length}`);
    });
  });
});

test.describe('far west of the company', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a workbook holds the whole period, with dates and money as numbers and typed text as text', async ({
    app,
    owner,
  }) => {
    const summary = new Summary(app);
    const account = await owner.addAccount({ name: 'A/B Yapı' });
    const typed = ['=1+1', '<b>A</b>', '_x0041_', '007'];
    const sand = Array.from({ length: 1100 }, () => expense(account, '2025-01-01', '0.10', 'Sand'));
    await owner.post('/cash-movements/bulk', {
      movements: [...sand, ...typed.map((text) => expense(account, '2026-10-01', '1', text))],
    });
    await app.open(owner, `/cash/${account.id}`);

    const {
      name,
      sheets: [{ rows, cells }],
    } = await summary.exportWorkbook();
    expect(name).toBe('Cash book - A-B Yapı.xlsx');
    expect(rows.filter(([, text]) => text === 'Sand · Expense')).toHaveLength(1100);
    expect(rows.filter(([date]) => date === 46296)).toEqual(
      typed.map((text, index) => [46296, `${text} · Expense`, null, 1, -111 - index]),
    );
    expect(Object.values(cells).filter((cell) => cell.f)).toEqual([]);

    await summary.search('<b>');
    expect((await summary.exportPdf()).text).toContain('01/10/2026 <b>A</b> · Expense ₺1.00\nTotal ₺0.00 ₺1.00');
  });
});

test("a given project's PDF has that project alone and no client's price; the client's has no contractor", async ({
  app,
  owner,
}) => {
  const summary = new Summary(app);
  const [contractor, project, kasa] = [await owner.addContractor(), await owner.addProject(), await owner.addAccount()];
  const item = await owner.addWorkItem(project, { quantity: '10', unit_price: '777.70' });
  const job = await owner.assign(contractor, '3000', { work_item_id: item.id });
  await owner.assign(contractor, '555', { description: 'Fence' });
  await owner.pay(kasa, contractor, '1000', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.pay(kasa, project, '2000', { kind: 'collection' });

  await app.open(owner, `/given/${contractor.id}/${project.id}?tab=summary`);
  const given = (await summary.exportPdf()).text;
  expect(given).toContain('Balance (Owed) ₺2,000.00');
  expect(given).not.toMatch(/777|Fence|Kasa/);

  await app.open(owner, `/clients/${project.client_id}?tab=summary`);
  const taken = (await summary.exportPdf()).text;
  expect(taken).toContain('Wall · 10 m² × ₺777.70 · Block A ₺7,777.00');
  expect(taken).toContain('Balance (To collect) ₺5,777.00');
  expect(taken).not.toMatch(/Usta|3,000|Kasa/);

  await app.open(owner, `/projects/${project.id}?tab=summary`);
  await expect(app.control('heading', 'Block A')).toBeVisible();
  expect((await summary.exportPdf()).text).toContain(project.client_name);
});

test('an export that fails says so, and Retry makes the file', async ({ app, owner }) => {
  const kasa = await owner.addAccount();
  await app.openSettled(owner, `/cash/${kasa.id}`);
  await expect(app.text('No movements yet.')).toBeVisible();
  await owner.fault({ mode: '500', path: `/cash-accounts/${kasa.id}/statement` });
  await app.press('Export');
  await app.press(/^Excel/);
  await expect(app.sheets).toHaveCount(0);
  await expect(app.text('The file could not be made.')).toBeVisible();
  expect((await downloadFrom(app.page, () => app.press('Retry'))).name).toBe('Cash book - Kasa.xlsx');
});

test('`staff` alone shows payments, which do not open, and no Export', async ({ app, owner }) => {
  const person = await owner.addStaff();
  await owner.pay(await owner.addAccount(), person, '500', { description: 'Advance' });
  await app.open(await owner.addSubuser({ staff: 'view' }), `/staff/${person.id}?tab=payments`);
  await expect(app.text(/Advance/)).toBeVisible();
  await expect(new Summary(app).line('Advance')).toHaveCount(0);
  await expect(app.button('Export')).toHaveCount(0);
});

test('the total of a search that could not be loaded says so', async ({ app, owner }) => {
  const account = await owner.addAccount();
  const income = { kind: 'other_income', direction: 'in', amount: '70', description: 'Scrap' };
  await owner.post('/cash-movements', { ...income, cash_account_id: account.id, date: owner.today });
  await app.openSettled(owner, `/cash/${account.id}`);
  await owner.fault({ mode: '500', path: `/cash-accounts/${account.id}/total` });
  await app.fill({ Search: 'scrap' });
  await app.press('Retry');
  await expect(app.top.getByTestId('totals')).toContainText(wholeAmounts('70.00'));
});
