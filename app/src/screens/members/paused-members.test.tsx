import { screen, waitFor } from '@testing-library/react-native';
import { password } from '@timesheet/server/testing/api-client';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('after a restore a member is told to ask, and the owner lets the ticked ones back in with one save', async () => {
  const owner = await signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  await owner.addViewer(await owner.addStaff());
  await owner.pauseMembers();
  await openApp();
  await type('E-mail', foreman.email);
  await type('Password', password);
  await press('Sign in');
  await screen.findByText('The books were restored from a backup. Ask the owner to let you back in.');

  await type('E-mail', owner.email);
  await press('Sign in');
  await screen.findByText(/restored from the backup of .*Oct.*2026/);
  await press('Choose who comes back');
  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);
  await press(new RegExp(`^${foreman.email}`), 'checkbox');
  await press('Let 1 back in');
  await waitFor(() => expect(screen.queryByText(/restored from the backup/)).not.toBeOnTheScreen());
  expect((await owner.get('/members')).items.map(({ status }) => status)).toEqual(['active', 'active', 'revoked']);
});
