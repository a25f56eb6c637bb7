// Where a link leads. The navigator starts afresh at each sign-in, so this is kept outside it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readInvitation, type Invitation } from '@timesheet/domain/members/addresses';
import { Linking, Platform } from 'react-native';
import { create } from 'zustand';
import { useSession } from '@/services/session';
import { dropFragment } from './link-events';

interface Arrival {
  /** The page to open after signing in: the last link's, or the one in view when the server ended the session. */
  path: string;
  invitation?: Invitation;
  /** The invitation was used or declined before this launch. */
  isReplayed?: boolean;
}

export const useArrival = create<Arrival>(() => ({ path: '' }));

/** Without the scheme, the host, Expo Go's `/--` and the fragment. */
export const pathIn = (url: string): string => url.replace(/^(https?|exps?):\/\/[^/]*(\/--)?|^\w+:\/\/|#.*/g, '');

// From Recents, Android starts the app with the link that first opened it.
const replaysLinks = Platform.OS === 'android';
const answeredKey = 'answered-invitation';

export function receiveLink(url: string, answeredCode?: string | null): void {
  const invitation = readInvitation(url);
  useArrival.setState(
    invitation ? { invitation, isReplayed: invitation.code === answeredCode } : { path: pathIn(url) },
  );
}

export async function readLaunchLink(): Promise<void> {
  useArrival.setState({ path: '', invitation: undefined });
  receiveLink((await Linking.getInitialURL()) ?? '', replaysLinks ? await AsyncStorage.getItem(answeredKey) : null);
}

export function dropInvitation(): void {
  const { invitation } = useArrival.getState();
  if (replaysLinks && invitation) void AsyncStorage.setItem(answeredKey, invitation.code);
  useArrival.setState({ invitation: undefined });
  dropFragment();
}

// Whoever signs in after a sign-out starts at Home.
useSession.subscribe(({ me, wasEnded }, before) => {
  if (before.me && !me && !wasEnded) useArrival.setState({ path: '' });
});
