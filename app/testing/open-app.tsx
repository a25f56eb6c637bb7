import { configure, render, screen } from '@testing-library/react-native';
import { signUp as signUpAt } from '@timesheet/server/testing/api-client';
import { Linking } from 'react-native';
import { App } from '@/App';
import { beginSession, forgetSession } from '@/services/session';

configure({ asyncUtilTimeout: 20_000 });

// The charts leave timers running, which would otherwise throw inside the worker's next test file.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => {
  const timer = startTimer(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

/** A new company's owner on the real server. */
export const signUp = () => signUpAt(process.env.STAND_IN);

/** Launches the whole app at a path, signed in as `member` if there is one. */
export async function openApp(member?, path = '') {
  await (member ? beginSession(member.token, await member.get('/me')) : forgetSession());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`timesheet://${path.replace(/^\//, '')}`);
  render(<App />);
  await screen.findAllByRole('heading');
}
