import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshScreen } from '@/services/refreshing';

/** Loads the screen in view again, because its user asked. */
export function useRefresh(): { isRefreshing: boolean; refresh(): void } {
  const client = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      void refreshScreen(client).then(() => setIsRefreshing(false));
    },
  };
}
