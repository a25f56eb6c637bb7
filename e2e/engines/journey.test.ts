// One firm's first day, in each engine besides Chromium. Each step builds on the ones before it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newEmail, password, signIn } from '@timesheet/server/testing/api-client';
import { startRelay } from '@timesheet/server/testing/relay';
import { startStandIn } from '@timesheet/server/testing/stand-in';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readPdf, readWorkbook } from '../support/downloads';
import { engineNames, startBrowser } from './browsers';
import { eventually, User } from './user';

const files = mkdtempSync(join(tmpdir(), 'timesheet-exports-'));
let standIn;
beforeAll(async () => void (standIn = await startStandIn()));
afterAll(async () => {
  await standIn.stop();
  rmSync(files, { recursive: true });
});

describe.each(engineNames)('%s', (engine) => {
  let server, browser, user: User, owner;
  beforeAll(async () => {
    server = await startRelay(standIn.origin);
    browser = await startBrowser(engine);
    user = new User(browser.driver);
  });
  afterAll(async () => {
    await browser?.stop();
    server.stop();
  });

  const open = (path) => user.driver.get(server.origin + path);
  const staff = async () => (await owner.get('/staff')).items;
  const expectBalances = (balances) =>
    eventually(async () =>
      expect(Object.fromEntries((await staff()).map(({ name, balance }) => [name, balance]))).toEqual(balances),
    );

  test('sign-up', async () => {
    const email = newEmail();
    await open('/');
    await user.press('Sign up');
    await user.type({ 'Company name': 'Kaya Insaat', 'E-mail': email, Password: password });
    await user.press('Create company');
    await user.find('title', 'Home');
    owner = await signIn(standIn.origin, email);
    await owner.post('/cash-accounts', { name: 'Kasa', type: 'cash', opening_balance: '9000' });
  });

  test('a crew is pasted', async () => {
    await user.press('Staff', 'tab');
    await user.copy('Ad Soyad\tYevmiye\r\nAli Işık\t1.200,00\r\nBarış\t800');
    await user.press('Paste from a spreadsheet');
    await user.find('field', 'Rows');
    await user.withControl('v');
    await user.press('Save');
    await expectBalances({ 'Ali Işık': '0.00', Barış: '0.00' });
    await user.find('button', /^Ali Işık/);
  });

  test("a day with overtime, typed over the form's own hour", async () => {
    await user.press('Timesheet', 'tab');
    await user.press(/^Everyone/, 'checkbox');
    await user.press('Add overtime');
    await user.press(/^Full day/, 'radio');
    expect(await user.valueOf('Overtime hours')).toBe('1');
    await user.type({ 'Overtime hours': '2' });
    await user.press('Save');
    await expectBalances({ 'Ali Işık': '1200.00', Barış: '1000.00' });
    await user.find('button', 'Undo');
  });

  test('a payment, whose sheet Back closes only after a question', async () => {
    await user.press('Staff', 'tab');
    await user.press(/^Barış/);
    await user.press('Pay');
    await user.find('button', 'Account: Kasa');
    await user.type({ Amount: '250' });
    await user.back();
    await user.press('Keep editing');
    await user.press('Save');
    await expectBalances({ 'Ali Işık': '1200.00', Barış: '750.00' });
  });

  test('both exports', async () => {
    await user.press('Summary', 'tab');
    const pdf = await user.export('PDF', join(files, `${engine}.pdf`));
    expect(pdf.name).toMatch(/Barış.*\.pdf$/);
    expect(readPdf(pdf).text).toMatch(wholeAmounts(/Barış[^]*750\.00/));
    const sheets = readWorkbook(await user.export('Excel', join(files, `${engine}.xlsx`)));
    expect(sheets.flatMap(({ rows }) => rows.flat())).toEqual(expect.arrayContaining([1000, 250, 750]));
  });

  test('pay day, with an amount typed over what is owed', async () => {
    await user.press('Cash', 'tab');
    await user.press('Pay day');
    await eventually(async () => expect(await user.valueOf('Amount for Ali Işık')).toBe('1,200.00'));
    await user.type({ 'Amount for Ali Işık': '900' });
    await user.press('Pay');
    await user.press(/^Pay ₺1,650(\.00)?$/);
    await expectBalances({ 'Ali Işık': '300.00', Barış: '0.00' });
    await user.find('button', 'Undo');
  });

  test('Back retraces the pages that were seen', async () => {
    const trail = ['Home', 'Notes', 'Clients', 'Cash', 'Notes'];
    await open('/');
    for (const title of trail) {
      await user.press(title, 'tab');
      await user.find('title', title);
    }
    for (const title of trail.toReversed().slice(1)) {
      await user.back();
      await user.find('title', title);
    }
  });

  test('Paint', async () => {
    for (const { id, version } of await staff())
      await owner.patch(`/staff/${id}`, { start_date: '2024-01-01', version });
    await open('/timesheet/paint/2024-03');
    await user.drag(/^Barış, 4 Mar:/, /^Barış, 6 Mar:/);
    await user.press('Save');
    await expectBalances({ 'Ali Işık': '300.00', Barış: '2400.00' });
  });

  test('an offline launch shows what was last loaded', async () => {
    const inPage = (script) => user.driver.executeScript(`return ${script}`);
    await open('/cash');
    await user.find('button', /^Kasa/);
    await eventually(async () => expect(await inPage('navigator.serviceWorker.controller !== null')).toBe(true));
    await eventually(async () => expect(await inPage('Object.values(localStorage).join()')).toContain('7100.00'));
    server.stop();
    await open('/cash');
    await user.find('button', /^Kasa.*₺7,100(\.00)?$/);
    await eventually(async () => expect(await user.pageText()).toContain('No connection'));
  });
});
