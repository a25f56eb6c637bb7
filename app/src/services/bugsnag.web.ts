import type { startBugsnag as onPhones } from './bugsnag';

// Loaded on demand, so that an app with no key never downloads it.
export const startBugsnag: typeof onPhones = async (config) => {
  const { default: Bugsnag } = await import('@bugsnag/browser');
  return Bugsnag.start({ ...config, generateAnonymousId: false, trackInlineScripts: false });
};
