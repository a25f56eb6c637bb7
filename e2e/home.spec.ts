import { expect, test } from './support/fixtures';

test('the set-up prompts lead to a first person and account, and then go', async ({ app, owner }) => {
  await app.open(owner);
  await app.press(/^Add your first staff member/);
  await app.fill({ Name: 'Ahmet', 'Daily wage': '1 250,50' });
  await app.press('Save');
  await app.press(/^Add your first cash account/);
  await app.fill({ Name: 'Kasa', 'Opening balance': '₺5,000' });
  await app.press('Save');

  await expect(app.button('Total cash ₺5,000')).toBeVisible();
  await expect(app.button("Enter today's timesheet 0 of 1 entered")).toBeVisible();
  await expect(app.text('Add your first')).toHaveCount(0);
  expect((await owner.get('/staff')).items[0].daily_wage).toBe('1250.50');
});

test('each card opens its list, and the browser goes back and reloads in place', async ({ app, owner, page }) => {
  await app.open(owner);
  const lists = {
    'Owed to staff': 'staff',
    'Total cash': 'cash',
    'From clients': 'projects',
    'To contractors': 'contractors',
  };
  for (const [card, path] of Object.entries(lists)) {
    await app.press(new RegExp(`^${card}`));
    await expect(page).toHaveURL(`/${path}`);
    await page.goBack();
    await expect(app.title).toHaveText('Home');
  }
  await page.goForward();
  await page.reload();
  await expect(app.title).toHaveText('Contractors');
});

test('the first page stays within 600 kB of gzipped JavaScript, cached for good', async ({ request }) => {
  const scripts = (await (await request.get('/')).text()).match(/(?<=<script src=")[^"]+/g);
  let bytes = 0;
  for (const script of scripts) {
    const headers = (await request.get(script, { headers: { 'accept-encoding': 'gzip' } })).headers();
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
    bytes += Number(headers['content-length']);
  }
  expect(bytes).toBeLessThanOrEqual(600_000);
});
