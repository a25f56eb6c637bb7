import { newEmail, password } from '@timesheet/server/testing/api-client';
import { expect, test } from '../support/fixtures';

test(
  '1. Sign-up: the empty Home shows its set-up prompts, and all summaries read 0',
  { tag: '@desktop' },
  async ({ app, page }) => {
    await page.goto('/');
    await app.press('Sign up');
    await app.fill({ 'Company name': 'Yıldız Yapı', 'E-mail': newEmail(), Password: password });
    await app.press('Create company');

    await expect(app.title).toHaveText('Home');
    await expect(app.button(/^Add your first staff member/)).toBeVisible();
    await expect(app.button(/^Add your first cash account/)).toBeVisible();
    for (const card of ['Owed to staff', 'Total cash', 'From clients', 'To contractors']) {
      await expect(app.button(`${card} ₺0`)).toBeVisible();
    }
  },
);
