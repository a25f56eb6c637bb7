import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { hiddenModules } from '@timesheet/domain/access/permissions';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { MeContext } from '@/hooks/useMe';
import { useUpdateOffer } from '@/hooks/useUpdateOffer';
import { closeOverlays, showToast } from '@/services/overlays';
import { createQueryClient, isCurrentScope, persistenceFor, scopeOf } from '@/services/query-cache';
import { keepFresh } from '@/services/refreshing';
import { followOtherWindows, useSession } from '@/services/session';

/** Says why tabs and buttons have come or gone. */
function usePermissionsNotice(): void {
  const { t } = useLocale();
  const me = useSession((session) => session.me);
  const seen = useRef(me);
  useEffect(() => {
    const before = seen.current;
    seen.current = me;
    if (!me || before?.user_id !== me.user_id || before.permissions === me.permissions) return;
    const hidden = hiddenModules(before.permissions, me.permissions);
    const modules = hidden.map((module) => t(`members.modules.${module}.name`)).join(', ');
    showToast({ message: modules ? t('members.takenAway', { modules }) : t('members.permissionsChanged') });
  }, [me, t]);
}

/** The first screen is drawn once, with the stored answers. */
function Restored({ children }: { children: ReactNode }): ReactNode {
  return useIsRestoring() ? null : children;
}

function Cache({ scope, children }: { scope: string; children: ReactNode }): ReactElement {
  const [client] = useState(createQueryClient);
  const [persistence] = useState(() => persistenceFor(scope));
  useEffect(() => {
    const stop = keepFresh(client);
    return () => {
      stop();
      closeOverlays();
      // Android also unmounts the app when it is left with Back, and clearing then would empty the stored cache.
      if (!isCurrentScope(scope)) client.clear();
    };
  }, [client, scope]);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistence}>
      <Restored>{children}</Restored>
    </PersistQueryClientProvider>
  );
}

/** Starts afresh, with an empty cache, for another user. A change of permissions keeps open forms. */
export function SessionScope({ children }: { children: ReactNode }): ReactElement {
  const me = useSession((session) => session.me);
  const scope = useSession(scopeOf);
  useEffect(() => followOtherWindows(), []);
  usePermissionsNotice();
  useUpdateOffer();
  return (
    <MeContext value={me}>
      <Cache key={scope} scope={scope}>
        {children}
      </Cache>
    </MeContext>
  );
}
