import { Cash } from '../pages/cash';
import { expect, test } from '../support/fixtures';

test('5. Staff payment', { tag: '@desktop' }, async ({ app, owner }) => {
  const cash = new Cash(app);
  const a = await owner.addStaff({ name: 'A' });
  await owner.mark(a, owner.today, { overtime_hours: 2, overtime_rate: 2 });
  await owner.addAccount({ name: 'Bank', type: 'bank' });
  await owner.addAccount({ name: 'Kasa', opening_balance: '2000' });
  await app.open(owner, `/staff/${a.id}`);
  await expect(cash.balance).toHaveText('₺1,500');

  await app.press('Pay');
  await app.pick('Account', 'Kasa');
  await cash.saveAndClose({ Amount: '500' });
  await expect(cash.balance).toHaveText('₺1,000');

  await app.mainTab('Cash').click();
  await app.press(/^Kasa/);
  await expect(cash.balance).toHaveText('₺1,500');
  await expect(cash.line('Staff payment')).toContainText('₺500.00');
});
