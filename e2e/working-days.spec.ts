import { addDays, addMonths, daysOf, monthOf, periodOfMonth, weekdayOf } from '@timesheet/domain/calendar/dates';
import { addCrew, savedEntries } from './pages/timesheet';
import { expect, test } from './support/fixtures';

test("a firm that rests on Friday pays none for the month that a person's calendar showed", async ({
  app,
  owner,
  page,
}) => {
  const person = await owner.addStaff();
  await app.open(owner, '/settings');
  await app.press(/^Working days/);
  for (const day of ['Fri', 'Sun']) await app.control('checkbox', day).click();
  await app.press('Save');
  await expect(app.text('Mon, Tue, Wed, Thu, Sat, Sun')).toBeVisible();

  await page.goto(`/staff/${person.id}`);
  await app.press('Previous month');
  await app.press('Enter past days');
  await expect(app.control('radio', 'Last month')).toBeChecked();
  await app.press('Save');
  await expect
    .poll(async () => (await savedEntries(owner, 'date')).map(([date]) => date))
    .toEqual(daysOf(periodOfMonth(addMonths(monthOf(owner.today), -1))).filter((day) => weekdayOf(day) !== 5));
});

test("a missing site is named on Home, in pay day's review and in Close the books", async ({ app, owner, page }) => {
  await owner.patch('/company', { working_days: [1, 2, 3, 4, 5, 6, 7] });
  await owner.addAccount();
  const [ali, cem, zeki] = await addCrew(owner, 'Ali', 'Cem', 'Zeki');
  const [depo, okul] = [await owner.addProject({ name: 'Depo' }), await owner.addProject({ name: 'Okul' })];
  const days = daysOf({ from: addDays(owner.today, -4), to: addDays(owner.today, -1) });
  await owner.mark(zeki, days, { project_id: okul.id });
  for (const person of [ali, cem]) await owner.mark(person, days[0], { project_id: depo.id });
  const missing = /^Depo: \d.*–.*, 2 people not entered$/;

  await app.open(owner, `/pay-day?up_to=${owner.today}`);
  await app.press(/^Pay/);
  await expect(app.sheets.getByText(missing)).toBeVisible();
  await page.goto('/settings');
  await app.press(/^Close the books/);
  await app.fill({ 'Close through': days.at(-1) });
  await expect(app.text(missing)).toBeVisible();

  await app.open(owner);
  await expect(app.text(missing)).toBeVisible();
  await app.press('Enter');
  await expect(page).toHaveURL(new RegExp(`date=${days[1]}`));
  await expect(app.button('Project: Depo')).toBeVisible();
});
