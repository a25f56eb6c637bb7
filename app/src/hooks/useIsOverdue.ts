import { useEffect, useState } from 'react';
import { longestWait } from '@/services/refreshing';

/** Whether an answer has been awaited for so long that stored data should stand in for it. */
export function useIsOverdue(isAwaited: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  if (isOverdue && !isAwaited) setIsOverdue(false);
  useEffect(() => {
    if (!isAwaited) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), longestWait);
    return () => clearTimeout(timer);
  }, [isAwaited]);
  return isAwaited && isOverdue;
}
