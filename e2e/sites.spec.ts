import { addDays } from '@timesheet/domain/calendar/dates';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { addCrew, Crew, openSite, sitesOn } from './pages/timesheet';
import { expect, test } from './support/fixtures';

/** Two people on each of three sites, last entered two days ago. */
async function threeSites(owner) {
  const sites = {};
  for (const name of ['Çınar', 'Lale', 'Meşe']) {
    sites[name] = await owner.addProject({ name });
    for (const person of await addCrew(owner, `${name} 1`, `${name} 2`))
      await owner.mark(person, addDays(owner.today, -2), { project_id: sites[name].id });
  }
  return sites;
}

for (const [daysLate, taps] of [
  [0, 9],
  [1, 10],
]) {
  test(`three sites take ${taps} taps`, async ({ app, owner, page }) => {
    await threeSites(owner);
    await app.open(owner);
    await page.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
    if (daysLate) await app.press('Previous day');
    for (const name of ['Çınar', 'Lale', 'Meşe']) {
      await openSite(app, name);
      await expect(app.button(`Project: ${name}`)).toBeVisible();
      await expect(app.button('Undo')).toBeHidden();
      await new Crew(app).tick('Everyone');
      await app.press('Save');
      await expect(app.text(`${name}: 2 written`)).toBeVisible();
    }
    expect(await page.evaluate(() => window.taps)).toBe(taps);
    const saved = await sitesOn(owner, addDays(owner.today, -daysLate));
    expect(saved.filter((line) => /^(\S+) \d full \1$/.test(line))).toHaveLength(6);
  });
}

test('a changed day stays on its site, and the other half of one is worked here', async ({ app, owner }) => {
  const sites = await threeSites(owner);
  const [first, second] = (await owner.get('/staff')).items;
  await owner.mark(first, owner.today, { project_id: sites.Çınar.id, day_type: 'half' });
  await owner.mark(second, owner.today, { project_id: sites.Çınar.id });
  await app.open(owner);
  await openSite(app, 'Lale');
  const crew = new Crew(app);
  await expect(crew.row('Meşe 1')).toBeHidden();
  await app.press(/^On other projects · 4 · 1 with a half day/);
  await crew.pressIn('Çınar 1', 'Other half here');
  await expect(crew.row('Çınar 1')).toContainText(wholeAmounts(/₺1,000.*Now: Full day · Çınar \+ Lale/s));
  await crew.pressIn('Çınar 2', 'Change');
  await crew.mark('Çınar 2', 'Half day');
  await app.press('Save');
  await expect.poll(() => sitesOn(owner, owner.today)).toEqual(['Çınar 1 full Çınar Lale', 'Çınar 2 half Çınar']);
});

test('a day under the wrong site is moved in one step, and back by Undo', async ({ app, owner }) => {
  const sites = await threeSites(owner);
  for (const person of (await owner.get('/staff')).items.slice(0, 2))
    await owner.mark(person, owner.today, { project_id: sites.Lale.id, day_type: 'half' });
  await app.open(owner);
  await openSite(app, 'Lale');
  await app.mainTab('Home').click();
  await app.press('Move the day of Lale');
  await app.press(/^Çınar/);
  await expect(app.text('Çınar: 2 moved here')).toBeVisible();
  expect(await sitesOn(owner, owner.today)).toEqual(['Çınar 1 half Çınar', 'Çınar 2 half Çınar']);
  await app.press('Undo');
  await expect.poll(() => sitesOn(owner, owner.today)).toEqual(['Çınar 1 half Lale', 'Çınar 2 half Lale']);
  await app.mainTab('Timesheet').click();
  await expect(app.button('Project: Çınar')).toBeVisible();
});

test('a day that someone else has moved meanwhile is left alone', async ({ app, owner }) => {
  const sites = await threeSites(owner);
  const [person] = (await owner.get('/staff')).items;
  await owner.mark(person, owner.today, { project_id: sites.Lale.id });
  await app.open(owner);
  await app.press('Move the day of Lale');
  await owner.mark(person, owner.today, { project_id: sites.Meşe.id, replaces_version: 1 });
  await app.press(/^Çınar/);
  await expect(app.text('Someone else has already moved')).toBeVisible();
  expect(await sitesOn(owner, owner.today)).toEqual(['Çınar 1 full Meşe']);
});

test("ticks for one site do not follow Home's link to another", async ({ app, owner }) => {
  await threeSites(owner);
  await app.open(owner);
  await openSite(app, 'Lale');
  await new Crew(app).tick('Everyone');
  await app.mainTab('Home').click();
  await openSite(app, 'Meşe');
  await expect(app.text('(Lale) was not saved')).toBeVisible();
  await expect(app.button('Project: Meşe')).toBeVisible();
  await new Crew(app).tick('Everyone');
  await app.press('Save');
  await expect(app.text('1 day waits on this phone.')).toBeVisible();
  expect(await sitesOn(owner, owner.today)).toEqual(['Meşe 1 full Meşe', 'Meşe 2 full Meşe']);
});

test('a change of site asks about the ticks that were made for another', async ({ app, owner }) => {
  await threeSites(owner);
  await app.open(owner, '/timesheet');
  const crew = new Crew(app);
  await crew.tick('Lale 1');
  await app.pick('Project', 'Çınar');
  await app.pick('Project', 'Lale');
  await expect(app.text('Çınar: 1 person')).toBeVisible();
  await app.press('Move them all to Lale');
  await crew.tick('Lale 2');
  await app.pick('Project', 'Meşe');
  await app.press('Leave them where they are');
  await crew.tick('Meşe 1');
  await app.press('Save');
  await expect(app.text('Lale, Meşe: 3 written')).toBeVisible();
  expect(await sitesOn(owner, owner.today)).toEqual(['Lale 1 full Lale', 'Lale 2 full Lale', 'Meşe 1 full Meşe']);
});

test('Home and pay day name a working day on which nobody was entered', async ({ app, owner }) => {
  await owner.mark(await owner.addStaff(), addDays(owner.today, -8));
  const last = (await owner.get('/timesheet/missed-days')).dates.at(-1);
  for (const path of ['/', '/pay-day']) {
    await app.open(owner, path);
    await app.top.getByRole('status').filter({ hasText: 'Nobody was entered' }).getByRole('button').first().click();
    await expect(app.field('Date')).toHaveValue(last);
  }
});
