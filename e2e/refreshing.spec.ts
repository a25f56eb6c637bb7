import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Members } from './pages/members';
import { addCrew, Crew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

const screens = { Home: '/', 'The crew form': '/timesheet', 'The month sheet': '/timesheet/month' };

for (const [name, path] of Object.entries(screens)) {
  test(`${name}, left idle, sends at most 4 requests and receives at most 3 kB a minute`, async ({
    app,
    owner,
    page,
  }) => {
    await addCrew(owner, 'Ali', 'Barış');
    await page.clock.install();
    await app.openSettled(owner, path);
    await page.clock.runFor(5000);
    await page.waitForLoadState('networkidle');

    const requests = [];
    page.on('request', (request) => requests.push(request));
    for (let seconds = 0; seconds < 60; seconds += 5) {
      await page.clock.runFor(5000);
      await Promise.all(requests.map((request) => request.response()));
    }
    const sizes = await Promise.all(requests.map((request) => request.sizes()));
    expect([...new Set(requests.map((request) => new URL(request.url()).pathname))]).toEqual(['/api/revision']);
    expect(requests.length).toBeLessThanOrEqual(4);
    // A minute can hold three questions.
    expect(3 * Math.max(...sizes.map((size) => size.responseHeadersSize + size.responseBodySize))).toBeLessThanOrEqual(
      3000,
    );
  });
}

test('while every request hangs, a day that was never loaded opens from the stored staff list', async ({
  app,
  owner,
  page,
}) => {
  await addCrew(owner, 'Ali', 'Barış');
  await app.openSettled(owner, '/');
  await expect.poll(() => new Members(app).storedText()).toContain('Barış');
  const hanging = [];
  await page.route('**/api/**', (route) => void hanging.push(route));

  await page.goto('/timesheet?date=2026-01-05');
  const crew = new Crew(app);
  // Well before the requests give up, at 15 seconds.
  await expect(crew.row('Barış')).toBeVisible({ timeout: 8000 });
  await crew.tick('Everyone');

  await page.route('**/api/**', (route) => route.continue());
  await Promise.all(hanging.map((route) => route.continue()));
  await app.press('Save');
  await expect.poll(() => savedEntries(owner)).toHaveLength(2);
});

test('an answer that hangs does not hold back the rest of its screen', async ({ app, owner, page }) => {
  await owner.addAccount({ opening_balance: '4321' });
  await page.route('**/api/timesheet/**', () => undefined);
  await app.open(owner, '/');
  await expect(app.text(wholeAmounts('₺4,321')).first()).toBeVisible({ timeout: 8000 });
});
