// A phone's app holds its own code, and is updated by its store. The web's versions are in releases.web.ts.

/** Before anything is drawn: moves to a release that was downloaded earlier. */
export const openNewestRelease = async (): Promise<void> => undefined;

/** Keeps the app on the device for offline use, and calls back with a way to switch whenever a new release is ready. */
export const watchReleases: (onReady: (update: () => void) => void) => (() => void) | undefined = () => undefined;

/** Hears which build of the web app the server serves. */
export const noteServedBuild: (build: unknown) => void = () => undefined;
