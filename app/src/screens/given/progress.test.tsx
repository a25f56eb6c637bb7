import { screen } from '@testing-library/react-native';
import { addDays } from '@timesheet/domain/calendar/dates';
import { openApp, signUp } from '../../../testing/open-app';
import { pickDate, press, type } from '../../../testing/user';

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

test('History does not say that a measured job was only Assigned before Done', async () => {
  const owner = await signUp();
  const job = await owner.assign(await owner.addContractor(), '1000');
  await owner.post('/progress-entries', { assignment_id: job.id, date: owner.today, amount: '400' });
  await owner.patch(`/assignments/${job.id}`, { status: 'done' });
  await openApp(owner, '/history');

  await screen.findByText(/Status: Done/);
  expect(screen.queryByText(/Assigned/)).toBeNull();
});

test('the warnings about an agreed amount follow it when a price fills it', async () => {
  const owner = await signUp();
  const usta = await owner.addContractor();
  const item = await owner.addWorkItem(await owner.addProject(), { quantity: '1000', unit_price: '240' });
  await owner.assign(usta, '200000', { description: 'Formwork', work_item_id: item.id, unit_price: '200' });
  await openApp(owner, `/contractors/${usta.id}`);

  await press(/^Formwork/);
  await type("Contractor's unit price", '250');
  await screen.findByText(/^This revises the agreed/);
  expect(screen.getByText('Given for ₺10,000.00 more than it earns.')).toBeTruthy();
  expect(screen.queryByText(/^Quantity × price is/)).toBeNull();
});

test('a total for an earlier day waits for the entries that it is worked out from', async () => {
  const owner = await signUp();
  const usta = await owner.addContractor();
  const daysAgo = (days) => addDays(owner.today, -days);
  const job = await owner.assign(usta, '5000', { description: 'Plaster', date: daysAgo(30) });
  const measure = (date, amount) => owner.post('/progress-entries', { assignment_id: job.id, date, amount });
  await measure(daysAgo(20), '400');
  await measure(daysAgo(5), '300');
  await openApp(owner, `/contractors/${usta.id}`);
  await owner.fault({ mode: '500', method: 'GET', path: '/progress-entries', times: 99 });

  await press('Progress of Plaster');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await owner.fault({ times: 0 });
  await press('Retry');
  await press('In total', 'radio');
  await type('Work done in total (₺)', '1000');
  await pickDate(/^Date/, daysAgo(10));
  await press('Save');
  await screen.findByText(/^Plaster: /);
  expect((await owner.get(`/assignments/${job.id}`)).progress).toBe('1300.00');
});
