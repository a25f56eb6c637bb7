import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { password } from '@timesheet/server/testing/api-client';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { globalAgent } from 'node:http';
import { wholeAmounts } from '@timesheet/server/testing/whole-amounts';
import { Share } from 'react-native';
import { App } from '@/App';
import { useSession } from '@/services/session';
import { startBugsnagMock } from '@timesheet/server/testing/bugsnag-mock';
import { openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

test('a wrong password is named, the right one signs in, and signing out leaves nothing', async () => {
  const owner = await signUp();
  await openApp();
  await type('E-mail', ` ${owner.email.toUpperCase()} `);
  await type('Password', 'not the password');
  await press('Sign in');
  await screen.findByText('The e-mail or password is wrong.');
  await type('Password', password);
  await press('Sign in');

  await press('More', 'tab');
  await press('Settings');
  await press(/^Sign out/);
  await screen.findByText('Sign out?');
  await press('Sign out');
  await screen.findByLabelText('E-mail');
  expect(await SecureStore.getItemAsync('token')).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key !== 'preferences')).toEqual([]);
});

test("an invitation's code goes to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(await signUp(), '/users');
  await press('Invite a user');
  await press('Create invitation code');
  await press('Share');
  const code = screen.getByTestId('code').props.children;
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(`^Yıldız Yapı invites you.* ${process.env.STAND_IN}/join#code=${code}$`),
  });
});

test('the time zone is picked from a list that needs no help from the engine', async () => {
  const owner = await signUp();
  await openApp(owner, '/settings');
  await press(/^Company details/);
  await press(/^Time zone:/);
  await type('Search', 'berlin');
  await press('Europe/Berlin');
  await press('Save');
  await screen.findByText('Yıldız Yapı · TRY · Europe/Berlin');
  expect((await owner.get('/me')).company.time_zone).toBe('Europe/Berlin');
});

test('the last loaded data is readable after a restart offline, and the app recovers by itself', async () => {
  const owner = await signUp();
  await owner.addAccount({ opening_balance: '4321' });
  await openApp(owner, '/cash');
  await waitFor(async () => expect(await AsyncStorage.getItem('user/cache')).toContain('4321.00'));
  await screen.unmountAsync();
  useSession.setState(useSession.getInitialState());
  await owner.addAccount({ name: 'Ziraat' });

  globalAgent.destroy();
  const network = jest
    .spyOn(globalAgent, 'createConnection')
    .mockImplementation((_, done) => done(new Error('No network')));
  await renderAsync(<App />);
  await screen.findByText("No connection — changes can't be saved");
  expect(screen.getByRole('button', { name: 'Kasa' })).toHaveTextContent(wholeAmounts(/4,321/));
  expect(screen.queryByText('Ziraat')).toBeNull();

  network.mockRestore();
  await screen.findByText('Ziraat');
  expect(onlineManager.isOnline()).toBe(true);
});

test('a fatal error is reported once, with ids only, even when Bugsnag refuses it', async () => {
  const bugsnag = await startBugsnagMock();
  bugsnag.status = 500;
  Constants.expoConfig.extra.bugsnag = bugsnag.settings;
  Object.assign(SecureStore, { getItem: () => null, setItem: () => undefined });
  const queued = jest.spyOn(jest.requireActual('@bugsnag/delivery-expo/queue').prototype, 'enqueue');
  const closeApp = jest.fn();
  ErrorUtils.setGlobalHandler(closeApp);
  const owner = await signUp();
  await openApp(owner, '/settings');

  act(() => ErrorUtils.getGlobalHandler()(new RangeError('Ahmet is owed 1250.50'), true));
  await waitFor(() => expect(closeApp).toHaveBeenCalled());
  bugsnag.stop();
  expect(bugsnag.received.flatMap((report) => report.events)).toMatchObject([
    {
      unhandled: true,
      exceptions: [{ errorClass: 'RangeError' }],
      user: { id: owner.me.user_id },
      metaData: { company: { id: owner.me.company.id } },
    },
  ]);
  expect(JSON.stringify(bugsnag.received)).not.toMatch(/Ahmet|1250\.50|example\.com/);
  expect(queued).not.toHaveBeenCalled();
});
