import { startTransition, useEffect, useState } from 'react';
import { wasTappedSince } from '@/components/stray-taps';
import { isLinkQuiet } from '@/services/traffic';

const isQuiet = (): boolean => isLinkQuiet() && !wasTappedSince(Date.now() - 1000);

/**
 * Turns true once nothing is being loaded, saved or tapped, which it looks at after each `pause`. What can wait is then drawn
 * in slices that a tap can interrupt.
 */
export function useAfterQuiet(pause: number): boolean {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    if (isDue) return undefined;
    const timer = setInterval(() => isQuiet() && startTransition(() => setIsDue(true)), pause);
    return () => clearInterval(timer);
  }, [isDue, pause]);
  return isDue;
}
