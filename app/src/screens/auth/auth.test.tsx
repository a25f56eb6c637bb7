import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { appInvitationLink } from '@timesheet/domain/members/addresses';
import { newEmail, password } from '@timesheet/server/testing/api-client';
import { startRelay } from '@timesheet/server/testing/relay';
import Constants from 'expo-constants';
import * as Localization from 'expo-localization';
import { Platform } from 'react-native';
import { usePreferences } from '@/services/preferences';
import { useSession } from '@/services/session';
import { launch, openApp, signUp } from '../../../testing/open-app';
import { press, type } from '../../../testing/user';

jest.mock('expo-localization', () => ({ ...jest.requireActual('expo-localization'), getCalendars: jest.fn() }));

const { extra } = Constants.expoConfig;
const builtFor = extra.apiUrl;
const atHome = () => screen.findByRole('heading', { name: 'Home' });
/** Another firm's server, as far as the phone can tell. */
let other;

beforeEach(async () => {
  other = await startRelay(process.env.STAND_IN);
  extra.apiUrl = builtFor;
  usePreferences.setState({ server: undefined });
  await AsyncStorage.clear();
});
afterEach(() => other.stop());

async function signIn({ email }) {
  await type('E-mail', email);
  await type('Password', password);
  await press('Sign in');
}

test('the Server field is folded away, names what is wrong with an address, and is remembered', async () => {
  const owner = await signUp();
  await openApp();
  expect(screen.queryByLabelText('Server')).toBeNull();
  await press('Change');
  await type('Server', 'our server');
  await signIn(owner);
  await screen.findByText(/^Enter the server's address/);

  other.stop();
  await type('Server', other.origin.replace('http://', ' '));
  await press('Sign in');
  await screen.findByText(Platform.OS === 'ios' ? /^Nothing answers.*Local Network/ : /^Nothing answers.*connection/);
  await other.start();
  other.rewrite = () => '"Welcome to our Wi-Fi"';
  await press('Sign in');
  await screen.findByText(/is not a Timesheet server/);
  expect(other.received.map(({ url }) => url)).toEqual(['/api/health']);

  other.rewrite = undefined;
  await press('Sign in');
  await screen.findByText('Owed to staff');
  await screen.unmountAsync();
  other.received.length = 0;
  await launch();
  await waitFor(() => expect(other.received.map(({ url }) => url)).toContain('/api/home'));
});

test('a build for another server sends it no token, and keeps nothing from the last one', async () => {
  const owner = await signUp();
  await owner.addAccount({ opening_balance: '4321' });
  await openApp(owner, '/cash');
  await waitFor(async () => expect(await AsyncStorage.getItem('user/cache')).toContain('4321.00'));
  await screen.unmountAsync();

  extra.apiUrl = `${other.origin}/api`;
  await launch();
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
  await signIn(owner);
  await screen.findByText('Owed to staff');
  expect(other.received.map(({ token }) => token)).toContain(`Bearer ${useSession.getState().token}`);
  expect(JSON.stringify(other.received)).not.toContain(owner.token);
});

test("a store build without API_URL asks for the server, which an invitation's link fills in", async () => {
  const owner = await signUp();
  const { invite_code: code } = await owner.post('/invites', { role: 'subuser' });
  extra.apiUrl = undefined;
  await openApp();
  expect(screen.getByLabelText('Server')).toHaveDisplayValue('');
  await screen.unmountAsync();

  await launch(appInvitationLink({ server: `${other.origin}/api`, code }));
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(code);
  expect(screen.getByLabelText('Server')).toHaveDisplayValue(other.origin.replace('http://', ''));
  await type('E-mail', newEmail());
  await type('Password', password);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  await press('Join');
  await atHome();
  expect(useSession.getState().me.company.id).toBe(owner.me.company.id);
  expect(JSON.stringify(other.received)).not.toContain(code);
});

test('a phone whose zone is only an offset signs up, and its owner deletes the company again', async () => {
  jest.mocked(Localization.getCalendars).mockReturnValue([{ timeZone: 'GMT+03:00' }]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-180);
  const email = newEmail();
  await openApp(undefined, '/sign-up');
  await type('Your name', 'Kemal');
  await type('E-mail', email);
  await type('Password', password);
  await press('Create company');
  await atHome();
  expect(useSession.getState().me.company.time_zone).toBe('Etc/GMT-3');

  await press('Settings');
  await press('Delete the company');
  await type('Password', password);
  await press('Delete the company');
  await press('Delete');
  await screen.findByText(/has been deleted\./);
  await signIn({ email });
  await screen.findByText('The e-mail or password is wrong.');
});
