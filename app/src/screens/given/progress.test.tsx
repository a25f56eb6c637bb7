import { screen } from '@testing-library/react-native';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('work is measured on site, and what is due for it is paid', async () => {
  const owner = await signUp();
  const usta = await owner.addContractor();
  await owner.addAccount();
  const terms = { description: 'Plaster', quantity: '850', unit: 'm²', unit_price: '190', retention_percent: 5 };
  const job = await owner.assign(usta, '161500', terms);
  await openApp(owner, `/contractors/${usta.id}`);

  await press('Progress of Plaster');
  await type('Work done (m²)', '400');
  await press('Save');
  await screen.findByText('₺72,200');

  await press('Pay');
  await press('Pay what is due now: ₺72,200.00');
  await screen.findByRole('button', { name: /^Account: Kasa/ });
  await press('Save');
  await screen.findByText('₺89,300');
  expect(await owner.get(`/assignments/${job.id}`)).toMatchObject({ paid: '72200.00', due: '0.00' });
});
