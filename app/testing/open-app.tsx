import { act, configure, renderAsync, screen } from '@testing-library/react-native';
import { signUp as signUpAt } from '@timesheet/server/testing/api-client';
import { Linking } from 'react-native';
import { App } from '@/App';
import { beginSession, forgetSession, useSession } from '@/services/session';

configure({ asyncUtilTimeout: 20_000 });

/** The open app goes on receiving answers while a test waits for the API, so a member's calls run inside `act`. */
function acting(member) {
  const inAct =
    (send) =>
    async (...args) => {
      const answer = await act(() => send(...args));
      return answer?.token ? acting(answer) : answer;
    };
  return Object.fromEntries(
    Object.entries(member).map(([name, value]) => [name, typeof value === 'function' ? inAct(value) : value]),
  );
}

/** A new company's owner on the real server. */
export const signUp = async () => acting(await signUpAt(process.env.STAND_IN));

/** Launches the whole app at a path, signed in as `member` if there is one. */
export async function openApp(member?, path = '') {
  await (member ? beginSession(member.token, await member.get('/me')) : forgetSession());
  await launch(`timesheet://${path.replace(/^\//, '')}`);
}

/** Launches the app from a link, with whatever the phone has stored. */
export async function launch(link = 'timesheet://') {
  useSession.setState(useSession.getInitialState());
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  await renderAsync(<App />);
  await screen.findAllByRole('heading');
}
