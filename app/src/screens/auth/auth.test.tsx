import { fireEvent, screen } from '@testing-library/react-native';
import { password } from '@timesheet/server/testing/api-client';
import { openApp, signUp } from '../../../testing/open-app';

test('a wrong password is named and keeps the e-mail; the right one signs in', async () => {
  const owner = await signUp();
  await openApp();
  const signIn = (typed) => {
    fireEvent.changeText(screen.getByLabelText('Password'), typed);
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  };

  fireEvent.changeText(screen.getByLabelText('E-mail'), ` ${owner.email.toUpperCase()} `);
  signIn('not the password');
  await screen.findByText('The e-mail or password is wrong.');

  signIn(password);
  expect(await screen.findByRole('tab', { name: 'Timesheet' })).toBeOnTheScreen();
});
