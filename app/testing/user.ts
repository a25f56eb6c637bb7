import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires an event, and lets the promises that it starts (a form's checks, a navigation) run inside `act` too. */
export const fire = (element, event, ...data) => act(async () => void fireEvent(element, event, ...data));

/** Waits for an enabled control and presses it. Of several, the last is on the topmost sheet. */
export async function press(name, role = 'button') {
  await fire((await screen.findAllByRole(role, { name, disabled: false })).at(-1), 'press');
}

export const type = async (label, text) => fire(await screen.findByLabelText(label), 'changeText', text);
