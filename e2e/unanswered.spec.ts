import { Cash, movementsOf } from './pages/cash';
import { expect, test } from './support/fixtures';

/** Leaves a payment of 500 in its form, with Retry. */
async function payUnanswered(app, owner, mode) {
  const ahmet = await owner.addStaff();
  await owner.mark(ahmet);
  const kasa = await owner.addAccount({ opening_balance: '1000' });
  await new Cash(app).startPayment(owner, ahmet);
  await owner.fault({ mode, method: 'POST', path: '/cash-movements' });
  await new Cash(app).save({ Amount: '500' });
  await expect(app.button('Retry')).toBeVisible();
  return { ahmet, kasa };
}

function watchWrites(page) {
  const writes = [];
  page.on('request', (request) => request.method() !== 'GET' && writes.push(request.url()));
  return writes;
}

const said = (outcome) => new RegExp(`^Staff payment: Ahmet \\(₺500\\.00, \\d+ \\w+\\) ${outcome}`);

test('a payment whose reply is lost is recorded once across a reload, and the app says so @desktop', async ({
  app,
  owner,
  page,
}) => {
  await payUnanswered(app, owner, 'lost-reply');
  const writes = watchWrites(page);
  await page.reload();
  await expect(app.text(said('was saved'))).toBeVisible();
  await expect(new Cash(app).balance).toHaveText('₺500');
  await app.press('Done');
  await page.reload();
  await expect(new Cash(app).balance).toHaveText('₺500');
  await expect(app.text(/was saved/)).toHaveCount(0);
  expect(writes).toEqual([]);
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet']);
});

test('one that was not made outlasts its form, and is sent by Retry alone', async ({ app, owner, page }) => {
  const { ahmet, kasa } = await payUnanswered(app, owner, '500');
  await app.press('Close');
  await expect(app.text('The app will find out')).toBeVisible();
  await app.press('Close the form');
  await expect(app.text(said('was not saved'))).toBeVisible();
  await page.goto('/');
  await expect(app.text(said('was not saved'))).toBeVisible();
  expect(await movementsOf(owner)).toEqual([]);

  // One like it, which leaves the balance as it was, is pointed out once.
  for (const direction of ['out', 'in']) await owner.pay(kasa, ahmet, '500', { direction });
  await app.press('Retry');
  await expect(app.text(said('was not saved\\. One like it'))).toBeVisible();
  await app.press('Retry');
  await expect(app.text(said('was saved'))).toBeVisible();
  expect(await movementsOf(owner)).toEqual(['out 500.00 Ahmet', 'in 500.00 Ahmet', 'out 500.00 Ahmet']);
});

test('a Retry that is refused says why, and Discard drops it', async ({ app, owner, page }) => {
  const { ahmet, kasa } = await payUnanswered(app, owner, '500');
  await page.reload();
  const other = await owner.pay(kasa, ahmet, '1000');
  await app.press('Retry');
  await expect(app.text(said('was not saved\\. .*balance'))).toBeVisible();
  await owner.delete(`/cash-movements/${other.id}`);
  await owner.delete(`/cash-accounts/${kasa.id}`);
  // With its account gone, no Retry can help.
  await app.press('Retry');
  await expect(app.text(said('was not saved\\. .*not exist'))).toBeVisible();
  await expect(app.button('Retry')).toHaveCount(0);
  await app.press('Discard');
  await expect(app.sheets).toHaveCount(1);
  await app.press('Discard');
  await expect(app.sheets).toHaveCount(0);
  await expect(app.text(/was not saved/)).toHaveCount(0);
  expect(await movementsOf(owner)).toEqual([]);
});

test('an Undo whose reply is lost is found to be made', async ({ app, owner }) => {
  await owner.addStaff();
  await app.open(owner, '/timesheet');
  await app.control('checkbox', /^Everyone/).click();
  await app.press('Save');
  await expect(app.button('Undo')).toBeVisible();
  await owner.fault({ mode: 'lost-reply', method: 'POST', path: '/history/undo' });
  await app.press('Undo');
  await expect(app.text('Undo was saved.')).toBeVisible();
  expect((await owner.get('/timesheet')).items).toEqual([]);
});
