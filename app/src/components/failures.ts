// A screen or sheet loads several things, and one outage fails them all. It is told once, and one Retry loads them all.
import { createContext, useContext, useEffectEvent, useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** Names the screen or sheet around. */
export const FailureScope = createContext('');

/** Who is best placed to tell: the field at fault, then the gap where data is missing, then data that is only old. */
const places = ['field', 'gap', 'data'] as const;

interface Failure {
  id: string;
  key: string;
  place: (typeof places)[number];
  reload(): void;
}

const useFailures = create<{ all: Failure[] }>(() => ({ all: [] }));

/** Of all that fail for one `cause`, only one `tells` it. Without a cause, nothing has failed. */
export function useFailure(
  cause: string | undefined,
  place: Failure['place'],
  onReload?: () => void,
): { tells: boolean; reloadAll(): void } {
  const id = useId();
  const scope = useContext(FailureScope);
  const key = cause && `${scope} ${cause}`;
  const reload = useEffectEvent(() => onReload?.());
  useLayoutEffect(() => {
    if (!key) return undefined;
    useFailures.setState(({ all }) => ({ all: [...all, { id, key, place, reload: () => reload() }] }));
    return () => useFailures.setState(({ all }) => ({ all: all.filter((failure) => failure.id !== id) }));
  }, [id, key, place]);

  const alike = (all: Failure[]): Failure[] => all.filter((failure) => failure.key === key);
  const rank = (failure: Failure): number => places.indexOf(failure.place);
  return {
    tells: useFailures(({ all }) => alike(all).sort((a, b) => rank(a) - rank(b))[0]?.id === id),
    reloadAll: () => alike(useFailures.getState().all).forEach((failure) => failure.reload()),
  };
}
