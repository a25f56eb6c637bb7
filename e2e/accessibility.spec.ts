import { AxeBuilder } from '@axe-core/playwright';
import { require } from 'tsx/cjs/api';
import { expect, test } from './support/fixtures';

// The app is not an ES module package, so its list of screens is read through tsx.
const { places } = require('../app/src/navigation/routes.ts', import.meta.url);

/** A row of every kind, with the states that have colours of their own. */
async function fill(owner) {
  const { today } = owner;
  const [person, account, contractor, project] = [
    await owner.addStaff(),
    await owner.addAccount(),
    await owner.addContractor(),
    await owner.addProject(),
  ];
  for (const day_type of ['half', 'double', 'absent'])
    await owner.mark(await owner.addStaff({ name: day_type }), today, { day_type });
  await owner.addStaff({ name: 'Unmarked' });
  await owner.mark(person, today, { overtime_hours: 2, project_id: project.id });
  await owner.pay(account, person, '5000');
  const job = await owner.assign(contractor, '3000', {
    description: 'Plaster',
    work_item_id: (await owner.addWorkItem(project)).id,
  });
  await owner.pay(account, contractor, '1000', { kind: 'contractor_payment', assignment_id: job.id });
  await owner.post('/notes', { body: 'A note' });
  return { person, account, contractor, project };
}

/** For each screen: its URL's parameters, and the controls to press on it, one after another. */
const toursOf = ({ person, account, contractor, project }) => ({
  Home: { press: [/Ahmet/, 'Delete'] },
  Crew: { press: ['Everyone', 'Add overtime', 'Set all…'] },
  PastDays: { query: `?staff_id=${person.id}` },
  StaffList: { press: ['Add staff member', 'Save'] },
  Person: { id: person.id, press: ['Payments', 'Summary', 'Notes', 'Pay', /^Account:/] },
  Accounts: { press: ['Add account'] },
  Account: { id: account.id, press: ['Transfer', 'Close', /Ahmet/, 'Close', 'Export'] },
  GivenProject: { contractor_id: contractor.id, project_id: project.id, press: [/^Plaster/, 'Close', 'Pay'] },
  Assign: { query: `?contractor_id=${contractor.id}&project_id=${project.id}` },
  Contractor: { id: contractor.id, press: ['Edit contractor'] },
  Project: {
    id: project.id,
    press: ['Edit project', 'Close', 'Add work item', 'Close', 'Offer letter', 'New offer letter'],
  },
  Client: { id: project.client_id },
  Notes: { press: [/A note/] },
  Members: { press: ['Invite a user', 'Create invitation code'] },
  Settings: { press: [/^Company details/, 'Close', /^Close the books/] },
});

async function seriousFindings(page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // A control that is fading in has less contrast than it ends with.
  await page.waitForTimeout(300);
  // The app has no frames, so axe needs no second page to gather their results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
    );
}

// Each theme at one width, so that the tab bar and the side rail are both seen.
for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 1280],
] as const) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ app, owner, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 844 });
    const rows = await fill(owner);
    const [tours, viewer] = [toursOf(rows), await owner.addViewer(rows.person)];

    const publicFirst = Object.entries(places).sort(
      ([, a], [, b]) => Number(b.access === 'public') - Number(a.access === 'public'),
    );
    for (const [name, { path, access }] of publicFirst) {
      const { press = [], query = '', ...params } = tours[name] ?? {};
      const url = `/${path.replace(/:(\w+)/g, (_, param) => params[param])}${query}`;
      await (access === 'public' ? page.goto(url) : app.open(name === 'MyAccount' ? viewer : owner, url));
      await expect(app.title).toBeVisible();
      expect.soft(await seriousFindings(page), name).toEqual([]);
      for (const control of press) {
        await app.button(control).or(app.control('tab', control)).or(app.control('checkbox', control)).first().click();
        if (control !== 'Close') expect.soft(await seriousFindings(page), `${name}, after ${control}`).toEqual([]);
      }
    }
  });
}
