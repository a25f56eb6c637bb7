import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** A browser draws text that stands outside `Text`, and a phone does not. */
function looseTextsIn(element) {
  if (element.type === 'Text') return [];
  return element.children.flatMap((child) => (typeof child === 'string' ? [child] : looseTextsIn(child)));
}

/** Fires an event, and lets the promises that it starts (a form's checks, a navigation) run inside `act` too. */
export async function fire(element, event, ...data) {
  expect(looseTextsIn(screen.root)).toEqual([]);
  await act(async () => void fireEvent(element, event, ...data));
}

/** Waits for an enabled control and presses it. Of several, the last is on the topmost sheet. */
export async function press(name, role = 'button') {
  await fire((await screen.findAllByRole(role, { name, disabled: false })).at(-1), 'press');
}

export const type = async (label, text) => fire(await screen.findByLabelText(label), 'changeText', text);

/** Opens the date picker with this label, and chooses a day as the platform has it done. */
export async function pickDate(label, day) {
  await press(label);
  const date = new Date(`${day}T12:00:00`);
  if (Platform.OS === 'android') {
    await act(async () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date));
    return;
  }
  await fire(await screen.findByTestId('date-picker'), 'valueChange', {}, date);
  await press('Done');
}
