// Each test holds what we do about a fault that was read in a library's native source.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { appInvitationLink } from '@timesheet/domain/members/addresses';
import { Dimensions, Linking, Modal, Platform, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useArrival } from '@/navigation/arrival';
import { refreshMe } from '@/services/api';
import { useOverlays } from '@/services/overlays';
import { rememberMe } from '@/services/session';
import { launch, openApp, signUp } from '../../testing/open-app';
import { fire, press, type } from '../../testing/user';

const isIos = Platform.OS === 'ios';

const openModals = () => screen.UNSAFE_queryAllByType(Modal).length;

function openLink(url) {
  const { calls, results } = jest.mocked(Linking.addEventListener).mock;
  const listening = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  return act(async () => listening.forEach(([, listener]) => listener({ url })));
}

async function openExpense() {
  const owner = await signUp();
  await openApp(owner, `/cash/${(await owner.addAccount()).id}`);
  await press('Expense');
  return owner;
}

test('an amount is selected as its field takes focus, and on Android never at a later layout', async () => {
  await openExpense();
  const amount = await screen.findByLabelText('Amount');
  const setSelection = jest.fn();
  await fire(amount, 'focus', { currentTarget: { setSelection } });
  await type('Amount', '1');
  await screen.findByText('= ₺1.00');
  expect(Boolean(amount.props.selectTextOnFocus)).toBe(isIos);
  expect(setSelection.mock.calls).toEqual(isIos ? [] : [[0, 10_000]]);
});

test('a field is focused by a command, and only once its sheet has shown', async () => {
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  await openExpense();
  expect((await screen.findByLabelText('Amount')).props.autoFocus).toBeUndefined();
  await waitFor(() => expect(focus).toHaveBeenCalledTimes(1));
  expect(focus.mock.contexts[0].props['aria-label']).toBe('Amount');
  expect(focus.mock.invocationCallOrder[0]).toBeGreaterThan(Modal.shown.mock.invocationCallOrder.at(-1));
});

test('an open calendar outlasts a redraw, and only its own button picks the day', async () => {
  await openExpense();
  await press('Date');
  const day = new Date('2025-03-04T12:00:00');
  const shownDay = () => screen.getByRole('button', { name: 'Date' });
  if (isIos) await fire(await screen.findByTestId('date-picker'), 'valueChange', {}, day);
  await type('Description', 'Cement');
  expect(shownDay()).toHaveTextContent(/Today/);

  if (isIos) await press('Done');
  else {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    await act(async () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, day));
  }
  expect(shownDay()).toHaveTextContent(/4 Mar 2025/);
});

test('when the session ends under stacked sheets, an iPhone closes them from the top', async () => {
  const owner = await openExpense();
  await type('Amount', '250');
  await press('Close');
  await screen.findByText('Keep editing');
  const seen = [openModals()];
  await owner.fault({ mode: '401', path: '/me' });

  void refreshMe();
  await waitFor(
    () => {
      if (seen.at(-1) !== openModals()) seen.push(openModals());
      expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
    },
    { interval: 5 },
  );
  expect(seen).toEqual(isIos ? [2, 1, 0] : [2, 0]);
  await waitFor(() => expect(useOverlays.getState().mostLayers).toBe(Infinity));
});

test('when a screen is left under stacked sheets, an iPhone closes them from the top, and they come back', async () => {
  const owner = await signUp();
  const project = await owner.addProject();
  const cost = { kind: 'other_expense', project_id: project.id, category: 'materials', description: 'Cement' };
  await owner.pay(await owner.addAccount(), null, '350', cost);
  await openApp(owner, `/projects/${project.id}?tab=costs`);
  await press(/^Materials/);
  await press(/^Cement/);
  await screen.findByLabelText('Amount');
  Modal.closed.mockClear();

  await press('History');
  await waitFor(() => expect(openModals()).toBe(0));
  // React removes a parent before its child, so the lower one is last only if it went in a later pass.
  expect(Modal.closed.mock.calls.findIndex(([title]) => title === 'Materials')).toBe(isIos ? 1 : 0);
  await press('Back');
  await screen.findByLabelText('Amount');
  expect(openModals()).toBe(2);
});

test('only a swipe from the edge leaves Paint', async () => {
  await openApp(await signUp(), '/timesheet/paint/2024-03');
  const screens = screen.root.findAll(({ type }) => type === 'RNSScreen');
  expect(screens.at(-1).props.fullScreenSwipeEnabled).toBe('false');
});

test('Android does not ask again about an invitation that comes back from Recents, but does when it is tapped', async () => {
  const link = appInvitationLink({ server: `${process.env.STAND_IN}/api`, code: 'ABCD-1234' });
  await openApp(await signUp());
  await screen.unmountAsync();
  await launch(link);
  await press('Cancel');
  await waitFor(() => expect(useArrival.getState().invitation).toBeUndefined());
  await screen.unmountAsync();

  await launch(link);
  expect(useOverlays.getState().question !== undefined).toBe(isIos);
  await openLink(link);
  await screen.findByRole('button', { name: 'Sign out' });
});

test('a link or a sign-out asks about a form that it would close', async () => {
  const owner = await signUp();
  await openApp(owner, '/assign');
  await type('Job', 'Plaster');
  await openLink(appInvitationLink({ server: `${process.env.STAND_IN}/api`, code: 'EFGH-5678' }));
  await screen.findByText(/will be lost: what you entered in an open form/);
  await press('Cancel');
  await waitFor(() => expect(useArrival.getState().invitation).toBeUndefined());
  await openLink('timesheet://notes');
  await press('Discard');
  await screen.findByRole('heading', { name: 'Notes' });
});

test('a screen keeps clear of a notch at its side, and opens in a time zone that the phone lacks', async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 0, right: 47, bottom: 21, left: 47 });
  const owner = await signUp();
  await owner.post('/invites', { role: 'subuser' });
  await openApp(owner, '/users');
  await screen.findByText(/Code valid until/);
  await act(() => rememberMe({ ...owner.me, company: { ...owner.me.company, time_zone: 'Europe/Atlantis' } }));

  expect(screen.getByText(/Code valid until/)).toBeOnTheScreen();
  const page = screen.root.findAll(({ props }) => props.role === 'main').at(-1);
  expect(page).toHaveStyle({ paddingLeft: 47, paddingRight: 47 });
});

// `adjustsFontSizeToFit` is no help: an iPhone ignores `minimumFontScale`, and goes down to 4 points.
test('with large text a title is set smaller and capped, and the words beside it give way', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 390, fontScale: 1.5 } });
  await openApp(await signUp(), '/timesheet');
  const title = await screen.findByRole('heading', { name: 'Timesheet' });
  expect(title).toHaveStyle({ fontSize: 17 });
  expect(title.props).toMatchObject({ numberOfLines: 3, maxFontSizeMultiplier: 1.2 });
  expect(screen.getByRole('button', { name: 'Month sheet' })).not.toHaveTextContent(/Month/);
  await act(() => Dimensions.set({ window }));
});

test('a minus in a sentence is joined to its amount', async () => {
  const owner = await signUp();
  const kasa = await owner.addAccount();
  await owner.pay(kasa, undefined, '750', { kind: 'other_expense' });
  await openApp(owner, `/cash/${kasa.id}`);
  expect(await screen.findByText('Balance −\u2060₺750.00')).toBeOnTheScreen();
});
