import type { Page } from './pages';

/** The browser's history. A phone has none, and its Back closes the topmost sheet by itself. */
export interface Trail {
  /** Call it whenever the navigator has changed. */
  notePage(page: Page): void;
  /** Call it when an action is about to remove a screen. */
  noteRemoval(routeKey: string | undefined, actionType: string): void;
  /** Answers Back and Forward, until the returned function is called. */
  follow(): (() => void) | undefined;
}

export const createTrail = (): Trail => ({
  notePage: () => undefined,
  noteRemoval: () => undefined,
  follow: () => undefined,
});
