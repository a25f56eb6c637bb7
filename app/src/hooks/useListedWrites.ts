import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDrafts } from '@/services/drafts';
import { listedWrites, useHeldWrites } from '@/services/unresolved-writes';
import type { Write } from '@/services/write';
import { findOutAll } from '@/services/writes';
import { useOnline } from './useOnline';

const askAgainAfter = 10_000;

/** The writes that no open form answers for. */
export function useListedWrites(): Write[] {
  const held = useHeldWrites();
  return useDrafts(useShallow(({ drafts }) => listedWrites(drafts, held)));
}

/** Finds out what became of the writes in doubt, and refreshes the screen for those that were made. */
export function useFindingOut(): void {
  const client = useQueryClient();
  const isOnline = useOnline();
  const listed = useListedWrites();
  const keysOf = (...states: Write['state'][]): string =>
    listed.flatMap(({ key, state }) => (states.includes(state) ? key : [])).join();
  const [inDoubt, saved] = [keysOf('sending', 'unanswered'), keysOf('saved')];

  useEffect(() => {
    if (!isOnline) return undefined;
    void findOutAll();
    // Also while nothing is listed, for a write whose window closed in the middle of sending it.
    const timer = setInterval(findOutAll, askAgainAfter);
    return () => clearInterval(timer);
  }, [inDoubt, isOnline]);
  useEffect(() => void (saved && client.invalidateQueries()), [saved, client]);
}
