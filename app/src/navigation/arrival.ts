// Where a link leads. The navigator starts afresh at each sign-in, so this is kept outside it.
import { readInvitation, type Invitation } from '@timesheet/domain/members/addresses';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { useSession } from '@/services/session';
import { dropFragment } from './link-events';

interface Arrival {
  /** The page to open after signing in: the last link's, or the one in view when the server ended the session. */
  path: string;
  invitation?: Invitation;
}

export const useArrival = create<Arrival>(() => ({ path: '' }));

/** Without the scheme, the host, Expo Go's `/--` and the fragment. */
const pathIn = (url: string): string => url.replace(/^(https?|exps?):\/\/[^/]*(\/--)?|^\w+:\/\/|#.*/g, '');

export function receiveLink(url: string): void {
  const invitation = readInvitation(url);
  useArrival.setState(invitation ? { invitation } : { path: pathIn(url) });
}

export async function readLaunchLink(): Promise<void> {
  useArrival.setState({ path: '', invitation: undefined });
  receiveLink((await Linking.getInitialURL()) ?? '');
}

export function dropInvitation(): void {
  useArrival.setState({ invitation: undefined });
  dropFragment();
}

// Whoever signs in after a sign-out starts at Home.
useSession.subscribe(({ me, wasEnded }, before) => {
  if (before.me && !me && !wasEnded) useArrival.setState({ path: '' });
});
