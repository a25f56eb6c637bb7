import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Given } from '../pages/given';
import { expect, test } from '../support/fixtures';

test(
  '7. Paying 1,000 of 3,000 leaves the contractor and Home at 2,000',
  { tag: '@desktop' },
  async ({ app, owner }) => {
    const given = new Given(app);
    await owner.addAccount({ opening_balance: '5000' });
    await owner.assign(await owner.addContractor({ name: 'C' }), '3000');
    await app.open(owner);
    const payables = app.button(/To contractors/);
    await expect(payables).toContainText(wholeAmounts('₺3,000'));

    await payables.click();
    await given.row('C ').click();
    await given.pay('1000');
    await expect(given.balance).toHaveText('₺2,000');

    await app.press('Back');
    await expect(given.row('C ')).toContainText(wholeAmounts('₺2,000'));
    await app.press('Back');
    await expect(payables).toContainText(wholeAmounts('₺2,000'));
  },
);
