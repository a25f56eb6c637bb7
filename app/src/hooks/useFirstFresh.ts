import { useCallback, useState } from 'react';
import type { Loadable } from './useApi';

/** The first answer that is not being refreshed. A form starts from it, and no later refresh moves it. */
export function useFirstFresh<Data>({ data, isLoading }: Loadable<Data>): [Data | undefined, retake: () => void] {
  const [first, setFirst] = useState<Data>();
  if (first === undefined && data !== undefined && !isLoading) setFirst(data);
  return [first, useCallback(() => setFirst(undefined), [])];
}
