import { password } from '@timesheet/server/testing/api-client';
import { Staff } from '../pages/staff';
import { expect, test } from '../support/fixtures';

test(
  '9. A staff viewer sees only their own calendar and balance',
  { tag: '@desktop' },
  async ({ app, owner, page }) => {
    const staff = new Staff(app);
    const [a, b] = [await owner.addStaff({ name: 'Ahmet' }), await owner.addStaff({ name: 'Barış' })];
    await owner.mark(a, owner.today, { overtime_hours: 2, overtime_rate: 2 });
    await owner.mark(b, owner.today, { day_type: 'double' });
    await owner.pay(await owner.addAccount(), a, '400');
    const viewer = await owner.addViewer(a);

    await page.goto('/');
    await app.fill({ 'E-mail': viewer.email, Password: password });
    await app.press('Sign in');

    await expect(app.title).toHaveText('My account');
    await expect(staff.balance).toHaveText('₺1,100');
    await expect(staff.figure('Earned')).toHaveText('₺1,500');
    await expect(staff.figure('Paid')).toHaveText('₺400');
    await expect(app.text('₺400.00').last()).toBeVisible();
    await expect(page.getByText(/Barış|Kasa/)).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveCount(0);
    const controls = await page.getByRole('button').evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
    expect(controls).toEqual(['Settings', 'Previous month', 'Next month', expect.stringMatching(/^Today, .*Full day/)]);

    await staff.day(owner.today).click();
    await expect(app.text('₺1,500.00')).toBeVisible();
    await expect(app.top.getByRole('button')).toHaveAccessibleName('Close');

    await page.goto(`/staff/${b.id}`);
    await expect(app.title).toHaveText('My account');
  },
);
