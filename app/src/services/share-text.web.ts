import type { shareText as onPhones } from './share-text';

// Many desktop browsers have no share sheet, and the others reject when it is cancelled.
export const shareText: typeof onPhones =
  'share' in navigator ? (text) => void navigator.share({ text }).catch(() => undefined) : undefined;
