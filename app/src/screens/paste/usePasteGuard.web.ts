import { useEffect } from 'react';
import type * as phone from './usePasteGuard';

// A browser takes seconds to put many thousands of lines into a box.
export const usePasteGuard: typeof phone.usePasteGuard = (refuses) =>
  useEffect(() => {
    function guard(event: ClipboardEvent): void {
      if (refuses(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
    }
    document.addEventListener('paste', guard);
    return () => document.removeEventListener('paste', guard);
  });
