import type { ReactElement } from 'react';
import type { Loadable } from '@/hooks/useApi';
import { LoadState } from '../Loaded';
import { Screen, ScreenScroll } from './Screen';

/** A detail page whose row is still loading, or could not be loaded. */
export function PendingScreen({ title, query }: { title: string; query: Loadable<unknown> }): ReactElement {
  return (
    <Screen wide title={title}>
      <ScreenScroll>
        <LoadState query={query} />
      </ScreenScroll>
    </Screen>
  );
}
