import { daysOf } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { offlineBanner } from './pages/members';
import { exportAs, readPdf, readWorkbook } from './support/downloads';
import { expect, test } from './support/fixtures';

/** The writers still load, as they do from the service worker. */
async function loseServer(app) {
  await app.page.route('**/api/**', (route) => route.abort());
  await app.page.clock.fastForward('01:00');
  await expect(app.text(offlineBanner)).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install());

test('offline, a statement that is loaded whole is exported oldest first, and says so', async ({ app, owner }) => {
  const account = await owner.addAccount();
  await owner.pay(account, null, '4000', { kind: 'other_income', description: 'Scrap', date: '2025-01-02' });
  await owner.pay(account, null, '321', { kind: 'other_income', description: 'Pallets' });
  await app.open(owner, `/cash/${account.id}`);
  await expect(app.text('Scrap')).toBeVisible();
  await loseServer(app);
  expect(readPdf(await exportAs(app, 'PDF')).text).toMatch(wholeAmounts(/Made offline.*Scrap.*Pallets.*4,321\.00/s));
  expect(JSON.stringify(readWorkbook(await exportAs(app, 'Excel'))[0].rows)).toMatch(/Made offline.*\b4321[,\]]/);
});

test('offline, a statement of which only the newest lines are loaded is refused', async ({ app, owner }) => {
  const person = await owner.addStaff();
  await owner.mark(person, daysOf({ from: '2025-01-01', to: '2025-06-01' }));
  await app.open(owner, `/staff/${person.id}?tab=summary`);
  await expect(app.top.getByTestId('totals')).toBeVisible();
  await loseServer(app);
  await app.press('Export');
  await app.press(/^PDF/);
  await expect(app.text('The file could not be made. Check the connection')).toBeVisible();
});

test("offline, a site's costs are exported", async ({ app, owner }) => {
  const project = await owner.addProject({ status: 'active' });
  await owner.mark(await owner.addStaff({ daily_wage: '777' }), owner.today, { project_id: project.id });
  await app.open(owner, `/projects/${project.id}?tab=costs`);
  await expect(app.text(wholeAmounts('₺777')).first()).toBeVisible();
  await loseServer(app);
  expect(readPdf(await exportAs(app, 'PDF')).text).toMatch(/Made offline.*777/s);
});
