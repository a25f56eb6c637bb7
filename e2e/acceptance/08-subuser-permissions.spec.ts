import { newEmail, password, apiClient } from '@timesheet/server/testing/api-client';
import { Members } from '../pages/members';
import { expect, test } from '../support/fixtures';

test(
  '8. A sub-user with cash at none has no Cash tab, and a direct request is refused',
  { tag: '@desktop' },
  async ({ app, owner, baseURL }) => {
    const account = await owner.addAccount({ opening_balance: '4321' });
    const members = new Members(app);
    await app.open(owner, '/users');
    await members.startInvitation('Ayşe');
    await app.control('checkbox', 'Accountant').click();
    await app.press('Customise');
    await members.level('Cash', 'None').click();
    await app.press('Create invitation code');
    const code = await members.shownCode();

    await app.page.goto('/settings');
    await members.signOut();
    await app.press('I have an invitation code');
    await members.join(code, newEmail(), password);
    await expect(app.mainTab('Staff')).toBeVisible();
    await expect(app.mainTab('Cash')).toHaveCount(0);

    await app.page.goto(`/cash/${account.id}`);
    await expect(app.title).toHaveText('Home');
    await expect(app.text('Owed to staff')).toBeVisible();
    await expect(app.text(/Total cash|4,321/)).toHaveCount(0);

    const subuser = apiClient(baseURL, (await members.stored()).token);
    for (const path of ['/cash-accounts', `/cash-accounts/${account.id}`, '/cash-movements']) {
      expect(await subuser.send('GET', path)).toMatchObject({ status: 403, body: { code: 'not_permitted' } });
    }
  },
);
