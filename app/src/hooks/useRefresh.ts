import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshMe } from '@/services/api';
import { refreshScreen } from '@/services/refreshing';

/** Loads the screen in view again, because its user asked. */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const client = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      const loading = onlineManager.isOnline() ? [refreshScreen(client), refreshMe()] : [];
      void Promise.all(loading).then(() => setIsRefreshing(false));
    },
  };
}
