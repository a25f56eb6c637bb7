import type { NavigationContainerProps } from '@react-navigation/native';
import type { Me } from '@timesheet/domain/members/contract';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useSignOut } from '@/hooks/useSignOut';
import { useSession } from '@/services/session';
import { dropInvitation, receiveLink, useArrival } from './arrival';
import { closeOverlaysOnBack } from './browser-back';
import { onLink } from './link-events';
import { linkingFor, type Linking } from './linking';
import { places } from './routes';

function useInvitationWhileSignedIn(me: Me | null): void {
  const { t } = useLocale();
  const invitation = useArrival((arrival) => arrival.invitation);
  const signOutAfter = useSignOut();
  const askToSignOut = useEffectEvent(async () => {
    if (!me) return;
    const message = t('auth.signedInMessage', { email: me.email });
    // The question also closes when the session turns out to have ended, and Join then opens.
    if (!(await signOutAfter({ title: t('auth.signedInTitle'), message })) && useSession.getState().me)
      dropInvitation();
  });
  useEffect(() => void (invitation && askToSignOut()), [invitation]);
}

type LinkProps = Pick<NavigationContainerProps, 'initialState' | 'onStateChange'> & { linking: Linking };

/** The navigator's props that make links work, before and after signing in. */
export function useLinks(me: Me | null): LinkProps {
  const linking = useMemo(() => linkingFor(me), [me]);
  const [initialState] = useState(() => {
    const { path, invitation } = useArrival.getState();
    return linking.getStateFromPath(invitation && !me ? places.Join.path : path);
  });
  useEffect(() => onLink(receiveLink), []);
  // A layout effect, so that it hears of a Back before the navigator does.
  useLayoutEffect(() => closeOverlaysOnBack(), []);
  useInvitationWhileSignedIn(me);
  return {
    linking,
    initialState,
    onStateChange(state) {
      if (me && state) useArrival.setState({ path: linking.getPathFromState(state) });
    },
  };
}
