import { password, signUp } from '@timesheet/server/testing/api-client';
import { Members } from './pages/members';
import { downloadFrom, exportAs, readPdf, readWorkbook } from './support/downloads';
import { expect, test } from './support/fixtures';

test('Home offers a recovery code after the first day, and it replaces a forgotten password', async ({
  app,
  owner,
  page,
  context,
}) => {
  const members = new Members(app);
  const person = await owner.addStaff();
  await app.open(owner);
  await expect(app.text('Owed to staff')).toBeVisible();
  await expect(app.button('Make a code')).toHaveCount(0);
  await owner.mark(person);
  await page.reload();
  await app.press('Make a code');
  await app.fill({ Password: password });
  await app.press('Make a code');
  const code = await members.shownCode();
  await app.press('Done');
  await expect(app.button('Make a code')).toHaveCount(0);
  expect(await members.storedText()).not.toContain(code);

  await app.press('Settings');
  await expect(app.text('You have one')).toBeVisible();
  await context.setOffline(true);
  await members.signOut();
  await expect.poll(() => members.storedText()).not.toContain(owner.token);
  expect((await owner.send('GET', '/me')).status).toBe(200);
  await context.setOffline(false);
  await expect.poll(async () => (await owner.send('GET', '/me')).status).toBe(401);

  await app.press('Forgot your password?');
  await members.setPassword(code, owner.email, 'a new password');
  await expect(app.text('No earlier recovery code works any more.')).toBeVisible();
  await app.press('No, thanks');
  await expect(app.button('Make a code')).toHaveCount(0);
});

test('the first export asks for a missing company name, and an Arabic name turns no date', async ({
  app,
  page,
  baseURL,
}) => {
  const owner = await signUp(baseURL, { company_name: '' });
  const name = 'محمد الأحمد';
  const project = await owner.addProject({ name });
  await owner.mark(await owner.addStaff(), '2024-03-12', { project_id: project.id });
  await app.open(owner, `/timesheet/month?month=2024-03&project_id=${project.id}`);
  await app.press('Export');
  await app.press(/^PDF/);
  await app.fill({ 'Company name': 'Kaya Yapı' });
  expect(readPdf(await downloadFrom(page, () => app.press('Save and export'))).text).toContain('Kaya Yapı');
  const workbook = await exportAs(app, 'Excel');
  const everything = workbook.name + JSON.stringify(readWorkbook(workbook).map(({ rows }) => rows));
  expect(everything).toContain(name);
  expect(everything).not.toMatch(/\p{Cf}/u);

  await owner.mark(await owner.addStaff({ name }), '2024-03-12');
  await page.goto('/history');
  const line = page.getByText(`${name} · 12 Mar 2024`).first();
  const places = await line.evaluate((element) =>
    [...element.childNodes].flatMap((node) => {
      const range = document.createRange();
      range.selectNodeContents(node);
      return [...range.getClientRects()].map(({ x }) => x);
    }),
  );
  expect(places.length).toBeGreaterThan(1);
  expect(places).toEqual([...places].sort((one, other) => one - other));
});
