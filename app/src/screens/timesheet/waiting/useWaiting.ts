import { useListedWrites } from '@/hooks/useListedWrites';
import type { CrewDraft } from '@/services/drafts';
import type { Write } from '@/services/write';
import { useWaitingDays } from '../crew/drafts';

export interface Waiting {
  days: CrewDraft[];
  /** Other forms that were kept, and are still to be sent. */
  kept: Write[];
  /** What the review has sent and could not close: skipped in part, or too old to tell. */
  results: Write[];
  /** The last try at each day that is still a draft. */
  triesAtDays: Write[];
}

/** All that waits on this device. */
export function useWaiting(): Waiting {
  const writes = useListedWrites().filter(({ isKept }) => isKept);
  const isResult = ({ state }: Write): boolean => state === 'saved' || state === 'unknown';
  return {
    days: useWaitingDays(),
    kept: writes.filter((write) => !isResult(write) && !write.isOfDraft),
    results: writes.filter(isResult),
    triesAtDays: writes.filter((write) => !isResult(write) && write.isOfDraft),
  };
}
