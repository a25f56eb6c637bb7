import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { invitationLink } from '@timesheet/domain/members/addresses';
import { password } from '@timesheet/server/testing/api-client';
import { refreshMe } from '@/services/api';
import { draftShelf } from '@/services/drafts';
import { launch, openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

const keysLike = async (pattern) => (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key));

beforeEach(() => AsyncStorage.clear());

test("a removed foreman's drafts stay, until the company is deleted", async () => {
  const owner = await signUp();
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  await openApp(foreman, '/settings');
  await act(() => draftShelf().set('site', 'a site'));
  await owner.patch(`/members/${foreman.member.id}`, { status: 'revoked' });
  await act(refreshMe);
  await screen.findByText(/^Your session has ended/);
  await waitFor(async () => expect(await keysLike(/^ended/)).toEqual([]));
  expect(await keysLike(/^drafts/)).toHaveLength(1);
  await screen.unmountAsync();

  await owner.post('/company/delete', { password });
  await launch();
  await screen.findByText('The company has been deleted.');
  expect(await keysLike(/^drafts/)).toEqual([]);
});

test('an owner who never got the reply is told that the company is gone', async () => {
  const owner = await signUp();
  await openApp(owner, '/settings');
  await owner.post('/company/delete', { password });
  await act(refreshMe);
  await screen.findByText('The company has been deleted.');
});

test("a password code's link asks for a new password", async () => {
  const owner = await signUp();
  const foreman = await owner.addSubuser({});
  const { invite_code: code } = await owner.post(`/members/${foreman.member.id}/code`);
  await openApp();
  await screen.unmountAsync();
  await launch(invitationLink({ server: `${process.env.STAND_IN}/api`, code, isForPassword: true }));
  await type('E-mail', foreman.email);
  await type('New password', 'a new password');
  await press('Save and sign in');
  await screen.findByRole('heading', { name: 'Home' });
});
