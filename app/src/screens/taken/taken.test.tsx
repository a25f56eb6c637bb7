import { screen } from '@testing-library/react-native';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test("a client's project takes a work item and an offer letter", async () => {
  const owner = await signUp();
  await owner.addProject();
  await openApp(owner, '/clients');
  await press(/Deniz Konut/);
  await press(/Block A/);

  await press('Add work item');
  await type('Description', 'Wall');
  await type('Quantity', '10');
  await type('Unit price', '250');
  await press('Save');
  await screen.findByText('10 × ₺250');

  await press('Offer letter');
  await press('New offer letter');
  await press('Issue letter');
  expect(await screen.findByText(`${owner.today.slice(0, 4)}-001 · ₺2,500`)).toBeOnTheScreen();
});

test('the project list shows what was collected', async () => {
  const owner = await signUp();
  await owner.pay(await owner.addAccount(), await owner.addProject(), '400', { kind: 'collection' });
  await openApp(owner, '/projects');
  expect(await screen.findByRole('button', { name: /^Block A/ })).toHaveTextContent(/Collected₺400$/);
});

test('a note is added', async () => {
  const owner = await signUp();
  await owner.post('/notes', { body: 'Call the bank' });
  await openApp(owner, '/notes');
  await press('Add note');
  await type('Note', 'Order cement');
  await press('Save');
  expect(await screen.findByText('Order cement')).toBeOnTheScreen();
});

test('history puts a deleted account back', async () => {
  const owner = await signUp();
  await owner.delete(`/cash-accounts/${(await owner.addAccount()).id}`);
  await openApp(owner, '/history');
  await press('Put back');
  await screen.findByText('Put this back?');
  await press('Put back');
  expect(await screen.findByText('Cash account put back')).toBeOnTheScreen();
});

test("a project's Costs tab shows its margin, and opens the days behind it", async () => {
  const owner = await signUp();
  const project = await owner.addProject();
  await owner.addWorkItem(project, { unit_price: '5000' });
  await owner.mark(await owner.addStaff(), owner.today, { project_id: project.id });
  await openApp(owner, `/projects/${project.id}?tab=costs`);

  expect(await screen.findByTestId('margin')).toHaveTextContent(wholeAmounts(/^₺4,000/));
  await press(/^Labour/);
  expect(await screen.findByRole('button', { name: /^Ahmet/ })).toBeOnTheScreen();
});
