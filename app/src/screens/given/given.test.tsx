import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('a contractor is called, given a work item and paid for it', async () => {
  const owner = await signUp();
  const usta = await owner.addContractor({ phone: '+90 (532) 111 22 33 / 0212 444 55 66' });
  await owner.addAccount();
  await owner.addWorkItem(await owner.addProject(), { unit_price: '4000' });
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(owner, '/contractors');

  await press(/Usta Sıva/);
  await press(/^Call/);
  expect(dial).toHaveBeenCalledWith('tel:+905321112233');

  await press('Assign work');
  await press(/^Project:/);
  await press(/Block A/);
  await press(/^Wall/, 'checkbox');
  await type('Agreed amount', '3000');
  await press('Save');
  await screen.findByText('Agreed ₺3,000 · Paid ₺0');

  await press('Pay');
  await press('Pay it all: ₺3,000.00');
  await screen.findByRole('button', { name: /^Account: Kasa/ });
  await press('Save');
  await screen.findByText('Agreed ₺3,000 · Paid ₺3,000');
  expect((await owner.get(`/assignments?contractor_id=${usta.id}`)).items).toMatchObject([{ paid: '3000.00' }]);
});

test('a given project opens from the list, and its job is done in one tap', async () => {
  const owner = await signUp();
  const job = await owner.assign(await owner.addContractor(), '500');
  await openApp(owner, '/given');

  await press(/Usta Sıva · Assigned/);
  await press('Finish: Plastering');
  await waitFor(async () => expect((await owner.get(`/assignments/${job.id}`)).status).toBe('done'));
  expect(await screen.findByText('Done')).toBeOnTheScreen();
  await press('Undo');
  await waitFor(async () => expect((await owner.get(`/assignments/${job.id}`)).status).toBe('assigned'));
});
