import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MeContext } from '@/hooks/useMe';
import { refreshMe } from '@/services/api';
import { closeOverlays } from '@/services/overlays';
import { createQueryClient, persistenceFor, scopeOf } from '@/services/query-cache';
import { useSession } from '@/services/session';

const refreshInterval = 60_000;

/** Notices changed permissions, a revocation and a new day while the app is in use. */
function keepSessionFresh(): () => void {
  const refresh = (): void => void (focusManager.isFocused() && onlineManager.isOnline() && refreshMe());
  const timer = setInterval(refresh, refreshInterval);
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const subscriptions = [focusManager.subscribe(refresh), onlineManager.subscribe(refresh)];
  refresh();
  return () => {
    clearInterval(timer);
    appState.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

function Cache({ scope, children }: { scope: string; children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(scope));
  useEffect(
    () => () => {
      client.clear();
      closeOverlays();
    },
    [client],
  );
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Starts afresh, with an empty cache, whenever the user or what they may see changes. */
export function SessionScope({ children }: { children: ReactNode }): ReactElement {
  const me = useSession((session) => session.me);
  const scope = me ? scopeOf(me) : 'signed out';
  useEffect(keepSessionFresh, []);
  return (
    <MeContext value={me}>
      <Cache key={scope} scope={scope}>
        {children}
      </Cache>
    </MeContext>
  );
}
