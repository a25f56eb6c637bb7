import { addCrew, Crew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

/** Taps a control, and then the same spot as soon as `arrival` has come up there. */
async function tapTwice({ page }, control, arrival) {
  // The page's clock stands still, so that a slow machine does not part the two taps.
  await page.clock.setFixedTime(Date.now());
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width * 0.4, y + height / 2] as const;
  await page.touchscreen.tap(...spot);
  await expect(arrival).toBeVisible();
  await page.touchscreen.tap(...spot);
}

test("a double tap on Save does not reach the toast's Undo", async ({ app, owner }) => {
  await addCrew(owner, 'Ali');
  await app.open(owner, '/timesheet');
  await new Crew(app).tick('Everyone');
  await expect(app.button('Save')).toBeEnabled();
  await tapTwice(app, app.button('Save'), app.button('Undo'));
  await app.page.waitForTimeout(500);
  await expect(app.button('Undo')).toBeVisible();
  expect(await savedEntries(owner)).toHaveLength(1);
});

test("a double tap on a raise's Save does not answer its question", async ({ app, owner }) => {
  // As in WebKit before 2025.
  await app.page.addInitScript(() =>
    addEventListener(
      'click',
      (event) => Object.defineProperties(event, { pointerType: { value: 'mouse' }, detail: { value: 1 } }),
      true,
    ),
  );
  await owner.mark(await owner.addStaff());
  await app.open(owner, '/raise');
  await expect(app.field('New wage of Ahmet')).toBeVisible();
  await app.fill({ 'Raise in percent': '10' });
  await tapTwice(app, app.button('Save'), app.button('Save and reprice'));
  await app.press('Save and reprice');
  await expect.poll(() => savedEntries(owner)).toEqual([['Ahmet', '1100.00']]);
});

test('a tap selects an amount although the caret is placed later, and the next press places it', async ({
  app,
  owner,
}) => {
  await owner.addAccount();
  await owner.mark(await owner.addStaff());
  await app.open(owner, '/pay-day');
  const amount = app.field('Amount for Ahmet');
  const selected = () => amount.evaluate((input) => input.value.slice(input.selectionStart, input.selectionEnd));
  await amount.tap();
  // As an iPhone does.
  await amount.evaluate((input) => input.setSelectionRange(0, 0));
  await expect.poll(selected).toBe('1,000.00');
  await amount.click({ position: { x: 4, y: 20 } });
  await expect.poll(selected).toBe('');
});
