import { execFileSync } from 'node:child_process';
import { downloadFrom, exportAs, readPdf } from './support/downloads';
import { expect, test } from './support/fixtures';

const picturesIn = ({ path }) =>
  execFileSync('pdfimages', ['-list', path], { encoding: 'utf8' }).match(/^[ \d]+ image /gm) ?? [];

test('25 people with overtime on most days fit one page, whatever script their names are in', async ({
  app,
  owner,
}) => {
  const names = [
    'محمد الأحمد',
    'გიორგი',
    'Abdurrahman Küçükkaramehmetoğlu',
    ...Array.from({ length: 22 }, (_, n) => `Usta ${n}`),
  ];
  const days = Array.from({ length: 31 }, (_, index) => `2024-03-${String(index + 1).padStart(2, '0')}`);
  const kasa = await owner.addAccount();
  for (const name of names) {
    const person = await owner.addStaff({ name, daily_wage: '1750', opening_balance: '12000' });
    await owner.mark(person, days, { overtime_hours: 2, overtime_rate: 3 });
    await owner.post('/staff-adjustments', { staff_id: person.id, date: days[3], kind: 'bonus', amount: '1500' });
    for (const date of [days[9], '2024-04-02']) await owner.pay(kasa, person, '15000', { date });
  }
  const answers = (await owner.get('/opening-checks')).items.map(({ id }) => ({ id }));
  await owner.post('/opening-checks', { answers });
  await app.open(owner, '/timesheet/month?month=2024-03');
  const file = await exportAs(app, 'PDF');

  const { pages, text } = readPdf(file);
  expect(pages).toHaveLength(1);
  expect(text).toContain(days.map((_, index) => index + 1).join(' '));
  expect(picturesIn(file)).toHaveLength(2);
});

test('a long description breaks no date, and a sign that the font lacks is drawn', async ({ app, owner }) => {
  const project = await owner.addProject({ start_date: '2024-03-28' });
  await owner.addWorkItem(project, { description: 'Reinforced concrete with formwork and curing. '.repeat(12) });
  await owner.addWorkItem(project, { description: 'Rebar ⌀12 → ✓' });
  await app.open(owner, `/projects/${project.id}`);
  const file = await exportAs(app, 'PDF');

  expect(readPdf(file).text.match(/^28\/03\/2024 /gm)).toHaveLength(2);
  expect(readPdf(file).text).toContain('Rebar 12');
  expect(picturesIn(file)).toHaveLength(1);
});

test('one long name in the bank list wraps no IBAN', async ({ app, owner }) => {
  const iban = 'TR33 0006 1005 1978 6457 8413 26';
  const kasa = await owner.addAccount();
  const movements = [];
  for (const name of ['Ali', 'Abdurrahman Küçükkaramehmetoğlu (kalıpçı ustası, Hasan ustanın yeğeni, Sivaslı)']) {
    const { id } = await owner.addStaff({ name, iban });
    movements.push({
      kind: 'staff_payment',
      direction: 'out',
      cash_account_id: kasa.id,
      ref_id: id,
      date: owner.today,
      amount: '100',
    });
  }
  const { pay_run_id } = await owner.post('/cash-movements/bulk', { movements, up_to: owner.today });
  await app.open(owner, `/pay-day/${pay_run_id}`);
  const { text } = readPdf(await downloadFrom(app.page, () => app.press(/^List as PDF/)));
  expect(text.split(iban)).toHaveLength(3);
});
