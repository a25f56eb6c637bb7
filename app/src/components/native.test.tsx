// Each test holds what we do about a fault that was read in a library's native source.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshMe } from '@/services/api';
import { useOverlays } from '@/services/overlays';
import { rememberMe } from '@/services/session';
import { openApp, signUp } from '../../testing/open-app';
import { fire, press, type } from '../../testing/user';

const isIos = Platform.OS === 'ios';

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
  const openModals = () => screen.UNSAFE_queryAllByType(Modal).length;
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
