import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { BarChart } from 'react-native-gifted-charts';
import { openApp, signUp } from '../../../testing/open-app';
import { press } from '../../../testing/user';

test('Home shows the cards, both charts and the latest entries, and More leads on', async () => {
  const owner = await signUp();
  const [person, account] = [await owner.addStaff(), await owner.addAccount()];
  await owner.mark(person, owner.today, { day_type: 'double' });
  await owner.pay(account, person, '500');
  await openApp(owner);

  expect(await screen.findByRole('button', { name: 'Owed to staff' })).toHaveTextContent(wholeAmounts(/₺1,500/));
  expect(screen.getByRole('button', { name: /Ahmet/ })).toHaveTextContent(wholeAmounts(/₺2,000/));

  // The charts wait for a quiet moment, as the other tabs do.
  await screen.findByText('Given projects', { includeHiddenElements: true });
  // A chart starts timers that it never cancels, and they must not outlive the test.
  jest.useFakeTimers();
  for (const name of [wholeAmounts(/Out ₺500/), /Last 30 days · 2 days/]) {
    fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  expect(screen.UNSAFE_getAllByType(BarChart).map(({ props }) => props.data.at(-1).value)).toEqual([500, 2]);
  jest.useRealTimers();

  await press('More', 'tab');
  expect(await screen.findByRole('button', { name: 'Given projects' })).toBeOnTheScreen();
});

test("a crew's first day starts from any active project, and later ones from those that are worked", async () => {
  const owner = await signUp();
  await owner.addStaff();
  for (const name of ['Depo', 'Okul']) await owner.addProject({ name });
  await owner.addProject({ name: 'Villa', status: 'offer' });
  await openApp(owner);

  await screen.findByRole('button', { name: /Okul/ });
  expect(screen.queryByRole('button', { name: /Villa/ })).toBeNull();
  await press('Previous day');
  await press(/Depo/);
  await press('Everyone', 'checkbox');
  await press('Save');
  await screen.findByText(/^Depo: 1 written/);
  await press('Next day');
  await waitFor(() => expect(screen.queryByRole('button', { name: /Okul/ })).toBeNull());
});
