import type { ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { useRefresh } from '@/hooks/useRefresh';
import { useTheme } from '@/hooks/useTheme';

/** A scroll view's `refreshControl`. Android wraps the scroll view in it, and passes it the view's style. */
export function PullToRefresh({ top, ...wrapping }: ViewProps & { top: number }): ReactElement {
  const { isRefreshing, refresh } = useRefresh();
  const { muted } = useTheme();
  return (
    <RefreshControl
      {...wrapping}
      refreshing={isRefreshing}
      onRefresh={refresh}
      progressViewOffset={top}
      tintColor={muted}
    />
  );
}
