import type { NavigationContainerProps } from '@react-navigation/native';
import { readInvitation } from '@timesheet/domain/members/addresses';
import type { Me } from '@timesheet/domain/members/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { useSignOut } from '@/hooks/useSignOut';
import { whileUnstacked } from '@/services/overlays';
import { useSession } from '@/services/session';
import { dropInvitation, pathIn, receiveLink, useArrival } from './arrival';
import { onLink } from './link-events';
import { pageAt, pathOf, stateOf } from './linking';
import { pageInView, showPage } from './pages';
import { places } from './routes';
import type { Trail } from './trail';

function useInvitationWhileSignedIn(me: Me | null): void {
  const { t } = useLocale();
  const invitation = useArrival((arrival) => arrival.invitation);
  const signOutAfter = useSignOut();
  const askToSignOut = useEffectEvent(async () => {
    if (!me) return;
    if (useArrival.getState().isReplayed) return dropInvitation();
    const message = t('auth.signedInMessage', { email: me.email });
    // The question also closes when the session turns out to have ended, and Join then opens.
    if (!(await signOutAfter({ title: t('auth.signedInTitle'), message })) && useSession.getState().me)
      dropInvitation();
  });
  useEffect(() => void (invitation && askToSignOut()), [invitation]);
}

type LinkProps = Pick<NavigationContainerProps, 'initialState' | 'onReady' | 'onStateChange'>;

/** The navigator's props that make links work, before and after signing in. */
export function useLinks(me: Me | null, trail: Trail): LinkProps {
  const [initialState] = useState(() => {
    const { path, invitation } = useArrival.getState();
    return stateOf(pageAt(invitation && !me ? places.Join.path : path, me));
  });
  const follow = useEffectEvent((url: string) => {
    receiveLink(url);
    // Someone who is signed in is asked about an invitation, and stays where they are.
    if (me && readInvitation(url)) return;
    if (Platform.OS !== 'web') void whileUnstacked(() => showPage(pageAt(pathIn(url), me)));
  });
  useEffect(() => onLink((url) => follow(url)), []);
  useEffect(() => trail.follow(), [trail]);
  useInvitationWhileSignedIn(me);

  function notePage(): void {
    const page = pageInView();
    if (!page) return;
    trail.notePage(page);
    if (me) useArrival.setState({ path: pathOf(page) });
  }
  return { initialState, onReady: notePage, onStateChange: notePage };
}
