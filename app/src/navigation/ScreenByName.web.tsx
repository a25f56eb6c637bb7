import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { LoadState } from '@/components/Loaded';
import { useLocale } from '@/hooks/useLocale';
import { useOnline } from '@/hooks/useOnline';
import * as auth from '@/screens/auth/screens';
import * as home from '@/screens/home/screens';
import * as more from '@/screens/more/screens';
import { CrewScreen } from '@/screens/timesheet/crew/CrewScreen';
import { ApiError } from '@/services/api-error';
import { probeConnection } from '@/services/connection';
import type { ScreenName, ScreenProps } from './routes';
import type { screens } from './screens';

/** The first screen's own requests go first. */
const fetchAfter = 500;

// The crew form is among the first, so that it opens even if the signal goes right after Home.
const useScreens = create<{ loaded: Partial<typeof screens>; error: ApiError | null }>(() => ({
  loaded: { ...auth, ...home, ...more, Crew: CrewScreen },
  error: null,
}));

/** All in one file: Expo adds whatever two later files share to the first page. */
async function fetchTheRest(): Promise<void> {
  useScreens.setState({ error: null });
  try {
    useScreens.setState({ loaded: (await import('./screens')).screens });
  } catch {
    await probeConnection();
    useScreens.setState({ error: new ApiError('no_answer') });
  }
}

function Waiting(): ReactElement {
  const { t } = useLocale();
  const isOnline = useOnline();
  const error = useScreens((state) => state.error);
  // A newer release has no file of this name, so Retry loads the page afresh.
  const query = { data: undefined, error, isLoading: false, reload: () => location.reload() };
  return error || !isOnline ? <PendingScreen title={t('common.loading')} query={query} /> : <LoadState query={query} />;
}

export function ScreenByName(props: ScreenProps<ScreenName>): ReactElement {
  const Named = useScreens(({ loaded }) => loaded[props.route.name]) as ComponentType<typeof props> | undefined;
  const isOnline = useOnline();
  useEffect(() => {
    const timer = setTimeout(fetchTheRest, Named ? fetchAfter : 0);
    return () => clearTimeout(timer);
  }, [Named, isOnline]);
  return Named ? <Named {...props} /> : <Waiting />;
}
