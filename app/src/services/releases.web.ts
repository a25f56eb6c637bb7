import { buildIn } from '@timesheet/domain/api/build';
import { create } from 'zustand';
import { useOverlays } from './overlays';
import type * as phone from './releases';

// Browsers offer service workers only over HTTPS and on localhost.
const workers =
  window.isSecureContext && !__DEV__ ? (navigator.serviceWorker as ServiceWorkerContainer | undefined) : undefined;

/** The first screen's own requests go first. */
const startAfter = 3000;
const checkEvery = 60 * 60_000;

const ownBuild = buildIn(Array.from(document.scripts, ({ src }) => src).join());
const useServed = create(() => ({ build: ownBuild }));

export const noteServedBuild: typeof phone.noteServedBuild = (build) => {
  if (ownBuild && typeof build === 'string' && build !== useServed.getState().build) useServed.setState({ build });
};

/** What a reload would open. A worker that was first installed after an upgrade is newer than its page. */
const keptBuild = (): Promise<string | undefined> =>
  fetch('/index.html').then(
    async (page) => buildIn(await page.text()),
    () => undefined,
  );

function switchTo(waiting: ServiceWorker | null | undefined, signal?: AbortSignal): void {
  if (!waiting) return location.reload();
  workers?.addEventListener('controllerchange', () => location.reload(), { signal });
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

export const openNewestRelease: typeof phone.openNewestRelease = async () => {
  const waiting = workers?.controller && (await workers.getRegistration())?.waiting;
  if (!waiting) return;
  // The reload ends this wait. Should it not come, the old release opens, and must not be reloaded while in use.
  const patience = AbortSignal.timeout(2000);
  switchTo(waiting, patience);
  await new Promise((resolve) => patience.addEventListener('abort', resolve));
};

export const watchReleases: typeof phone.watchReleases = (onReady) => {
  const stop = new AbortController();
  const { signal } = stop;
  let servedBy = workers?.controller;

  const offer = async (): Promise<void> => {
    const registration = await workers?.getRegistration();
    servedBy ??= workers?.controller;
    // A worker would serve the old page again until the new one is downloaded. Another tab may have switched already.
    const isDownloaded = registration?.waiting || servedBy !== workers?.controller;
    const isBehind = useServed.getState().build !== ownBuild;
    if (servedBy ? isDownloaded || (isBehind && (await keptBuild()) === useServed.getState().build) : isBehind)
      onReady(() => switchTo(registration?.waiting));
  };

  const check = async (): Promise<void> => {
    if (document.hidden) return;
    // These fail offline, and the next check tries again.
    await workers?.register('/service-worker.js').catch(() => undefined);
    const registration = await workers?.getRegistration();
    await registration?.update().catch(() => undefined);
    registration?.installing?.addEventListener('statechange', offer, { signal });
    await offer();
  };

  const first = setTimeout(check, startAfter);
  const later = setInterval(check, checkEvery);
  document.addEventListener('visibilitychange', check, { signal });
  workers?.addEventListener('controllerchange', offer, { signal });
  signal.addEventListener('abort', useServed.subscribe(check));
  // A release is not offered over a form, so the offer is made again when the last one closes.
  const unsubscribe = useOverlays.subscribe(({ sheets }, before) => {
    if (sheets.length === 0 && before.sheets.length > 0) void offer();
  });
  return () => {
    unsubscribe();
    clearTimeout(first);
    clearInterval(later);
    stop.abort();
  };
};
