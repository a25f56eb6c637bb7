import { useState } from 'react';
import type { Loadable } from '@/hooks/useApi';
import type { Saver } from '@/hooks/useSave';

/** Follows `value`, and stays at the last one while `isHeld`. The value must not be made afresh in each render. */
export function useHeld<Value>(value: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return isHeld ? held : value;
}

/** The write may have been made. A refreshed balance might then hold it already, and a preview would count it twice. */
export const isInDoubt = ({ isSaving, error }: Saver): boolean => isSaving || error?.isIndefinite === true;

/** The first answer that is not being refreshed. A form starts from it, and no later refresh moves it. */
export function useFirstFresh<Data>({ data, isLoading }: Loadable<Data>): [Data | undefined, retake: () => void] {
  const [first, setFirst] = useState<Data>();
  if (first === undefined && data !== undefined && !isLoading) setFirst(data);
  return [first, () => setFirst(undefined)];
}
