import type { haptics as phoneHaptics } from './haptics';

export const haptics: typeof phoneHaptics = { saved: () => undefined, selected: () => undefined };
