import { addDays } from '@timesheet/domain/calendar/dates';
import { startRelay } from '@timesheet/server/testing/relay';
import { offlineBanner } from './pages/members';
import { addCrew, Crew, openSite, sitesOn } from './pages/timesheet';
import { expect, test } from './support/fixtures';

/** Two people on each of two sites, last entered some days ago. */
async function twoSites(owner, daysAgo) {
  const [sites, people] = [{}, {}];
  for (const name of ['Depo', 'Okul']) {
    sites[name] = await owner.addProject({ name });
    for (const person of await addCrew(owner, `${name} 1`, `${name} 2`)) {
      people[person.name] = person;
      await owner.mark(person, addDays(owner.today, -daysAgo), { project_id: sites[name].id });
    }
  }
  return { sites, people };
}

const hasRoster = (page) => page.waitForFunction(() => localStorage['user/roster']);
const item = (app, pattern) => app.control('group', pattern);

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('two sites are marked for five days with the server stopped, and one review sends them', async ({
    app,
    owner,
    page,
  }) => {
    test.slow();
    const { sites, people } = await twoSites(owner, 5);
    const foreman = await owner.addSubuser({ timesheet: 'edit' });
    const dates = [4, 3, 2, 1, 0].map((days) => addDays(owner.today, -days));
    const server = await startRelay(owner.origin);
    const crew = new Crew(app);
    await page.clock.setFixedTime(`${dates[0]}T09:00:00Z`);
    await app.open(foreman, `${server.origin}/`);
    await hasRoster(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    server.stop();
    // The device's clock has to be taken for right, and a new release throws the cache away.
    await page.evaluate(() => {
      localStorage['user/session'] = JSON.stringify({ ...JSON.parse(localStorage['user/session']), clockError: 0 });
    });

    for (const [index, date] of dates.entries()) {
      await page.clock.setFixedTime(`${date}T09:00:00Z`);
      await page.addInitScript(() => localStorage.removeItem('user/cache'));
      await page.goto(`${server.origin}/`);
      await expect(app.text(offlineBanner)).toBeVisible();
      for (const site of ['Depo', 'Okul']) {
        await openSite(app, site);
        await crew.tick('Everyone');
        if (index === 2 && site === 'Depo') await crew.mark('Depo 2', 'Half day');
        if (index === 2 && site === 'Okul') {
          await app.press(/^On other projects · 2 · 1 with a half day/);
          await crew.pressIn('Depo 2', 'Other half here');
          await expect(crew.row('Depo 2')).toContainText('Full day · Depo + Okul');
        }
        if (index === 3 && site === 'Depo') {
          await app.press(/^On other projects/);
          await crew.tick('Okul 2');
        }
        await expect(app.button('Save')).toBeDisabled();
        await app.press('Keep');
        await expect(app.button(new RegExp(`^${site}.*waiting to be saved`))).toBeVisible();
      }
    }
    await expect(app.text('5 days wait on this phone.')).toBeVisible();

    await owner.mark(people['Depo 1'], dates[1], { project_id: sites.Depo.id, day_type: 'double' });
    await server.start();
    await expect(app.text(offlineBanner)).toHaveCount(0);
    expect(await sitesOn(owner, dates[0])).toEqual([]);
    await app.press('Review');
    await expect(app.text(/^Usually on another project/)).toHaveText('Usually on another project: Okul 2');
    await expect(app.text(/^Already entered/)).toHaveText('Already entered, and will be skipped: Depo 1');
    await app.press('Save');
    await expect(app.text(/\(Depo\) was saved\. Depo 1 was already entered\.$/)).toBeVisible({ timeout: 60_000 });
    await app.press('Done');
    await expect(app.sheets).toHaveCount(0);
    await expect(app.text(/on this phone/)).toHaveCount(0);

    const usual = ['Depo 1 full Depo', 'Depo 2 full Depo', 'Okul 1 full Okul', 'Okul 2 full Okul'];
    expect(await Promise.all(dates.map((date) => sitesOn(owner, date)))).toEqual([
      usual,
      usual.with(0, 'Depo 1 double Depo'),
      usual.with(1, 'Depo 2 full Depo Okul'),
      usual.with(3, 'Okul 2 full Depo'),
      usual,
    ]);
    expect((await owner.get('/staff')).items.map(({ balance }) => balance)).toEqual([
      '7000.00',
      '6000.00',
      '6000.00',
      '6000.00',
    ]);
    server.stop();
  });
});

test('the review asks about a start date, and keeps what closed books or a lost reply hold up', async ({
  app,
  owner,
  page,
  context,
}) => {
  await twoSites(owner, 5);
  const [closed, early, lost] = [3, 2, 1].map((days) => addDays(owner.today, -days));
  await owner.addStaff({ name: 'Sinan', start_date: lost });
  const crew = new Crew(app);
  await app.open(await owner.addSubuser({ timesheet: 'edit' }));
  await hasRoster(page);
  await context.setOffline(true);
  for (const date of [lost, early, closed]) {
    await app.press('Previous day');
    await openSite(app, 'Depo');
    await crew.tick('Everyone');
    if (date === early) await crew.tick('Sinan');
    await app.press('Keep');
  }
  await owner.patch('/company', { closed_through: closed });
  await context.setOffline(false);
  await app.press('Review');
  await expect(item(app, /Depo/).first()).toContainText(/Depo 1, Depo 2.*books are closed.*owner/);

  await page.route('**/timesheet/bulk', async (route) => (await route.fetch(), route.abort()), { times: 1 });
  await app.press('Save');
  await app.press('Move the start date');
  await expect(app.text(/\(Depo\) was saved\.$/)).toBeVisible();
  await expect(item(app, /Depo/)).toHaveCount(1);
  await expect(app.button('Save')).toBeDisabled();
  expect(await sitesOn(owner, early)).toEqual(['Depo 1 full Depo', 'Depo 2 full Depo', 'Sinan full Depo']);
  expect(await sitesOn(owner, lost)).toHaveLength(2);
  expect(await sitesOn(owner, closed)).toEqual([]);
});

test("0.2.0's draft and crew are there when this release first opens, and a day is saved while every read hangs", async ({
  app,
  owner,
  page,
}) => {
  const { sites, people } = await twoSites(owner, 2);
  const yesterday = addDays(owner.today, -1);
  const answer = async (path, query) => ({
    queryKey: [path, 'all', null, query],
    state: { data: (await owner.get(`${path}?${new URLSearchParams(query)}`)).items },
  });
  const queries = [await answer('/timesheet/crew', { date: yesterday }), await answer('/taken-projects', {})];
  const { id } = people['Okul 1'];
  const stored = {
    token: owner.token,
    'user/session': JSON.stringify({ me: owner.me }),
    'user/cache': JSON.stringify({ buster: '0.2.0', timestamp: Date.now(), clientState: { queries, mutations: [] } }),
    [`drafts/${owner.me.company.id}/${owner.me.user_id}/crew/${yesterday}`]: JSON.stringify({
      ticks: { [id]: { day_type: 'half', overtime_hours: 0, overtime_rate: 1 } },
      projectId: sites.Okul.id,
      names: { [id]: 'Okul 1' },
    }),
  };
  await page.goto('/api/health');
  await page.evaluate((values) => Object.assign(localStorage, values), stored);
  await page.route('**/api/**', (route) => route.request().method() === 'POST' && route.continue());
  // The stored crew does not know of this day, which must stand.
  await owner.mark(people['Okul 2'], owner.today, { day_type: 'double', project_id: sites.Okul.id });
  await page.goto('/');
  await expect(app.text('1 day waits on this phone.')).toBeVisible();
  await openSite(app, 'Depo');
  await new Crew(app).tick('Everyone');
  await expect(app.text(offlineBanner)).toHaveCount(0);
  await app.press('Keep');
  await openSite(app, 'Okul');
  await new Crew(app).tick('Everyone');
  await app.press('Save');
  await expect(app.text(/^Okul: 1 written/)).toBeVisible();
  await expect(app.text(offlineBanner)).toHaveCount(0);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await app.press('Review');
  await app.press('Save');
  await expect(app.text('2 of 2 saved.')).toBeVisible();
  expect(await sitesOn(owner, yesterday)).toEqual(['Okul 1 half Okul']);
  expect(await sitesOn(owner, owner.today)).toEqual([
    'Depo 1 full Depo',
    'Depo 2 full Depo',
    'Okul 1 full Okul',
    'Okul 2 double Okul',
  ]);
});

test('a save that is refused for a lost permission says that it was not saved, and the day stays listed', async ({
  app,
  owner,
}) => {
  await addCrew(owner, 'Ali');
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  await app.open(foreman, '/timesheet');
  await new Crew(app).tick('Everyone');
  await app.page.route('**/timesheet/bulk', async (route) => {
    await owner.patch(`/members/${foreman.member.id}`, { permissions: { timesheet: 'none' } });
    await route.continue();
  });
  await app.press('Save');
  await expect(app.text(/^The timesheet for .* was not saved\. Not permitted\./)).toBeVisible();
  await app.press('Review');
  await expect(app.top).toContainText(/Ali.*Not permitted/);
});
