import { useState } from 'react';

/** Follows `value`, and stays at the last one while `isHeld`. The value must not be made afresh in each render. */
export function useHeld<Value>(value: Value, isHeld: boolean): Value {
  const [held, setHeld] = useState(value);
  if (!isHeld && held !== value) setHeld(value);
  return isHeld ? held : value;
}
