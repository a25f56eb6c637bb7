// Keeps the figures of the screen in view fresh, and in step with each other.
import { focusManager, notifyManager, type QueryClient } from '@tanstack/react-query';

const refreshInterval = 30_000;

let round: { requests: Promise<unknown>[]; settled: Promise<unknown> } | undefined;

/** Holds an answer back until the others that were asked for with it have come, so that they are drawn together. */
export function together<Answer>(request: Promise<Answer>): Promise<Answer> {
  if (!round) {
    const requests: Promise<unknown>[] = [];
    const settled = new Promise((resolve) => setTimeout(resolve)).then(() => {
      round = undefined;
      return Promise.all(requests);
    });
    round = { requests, settled };
  }
  round.requests.push(request.catch(() => undefined));
  return round.settled.then(() => request);
}

// By default each answer gets a timer, and so a drawing, of its own.
const notices: (() => void)[] = [];
notifyManager.setScheduler((notice) => {
  if (notices.push(notice) === 1) setTimeout(() => notices.splice(0).forEach((tell) => tell()));
});

export const refreshScreen = (client: QueryClient, stale?: true): Promise<void> =>
  client.refetchQueries({ type: 'active', stale }, { cancelRefetch: false });

/** Each half minute, and whenever any part of the screen loads. Gives a way to stop. */
export function keepScreenFresh(client: QueryClient): () => void {
  const timer = setInterval(() => void (focusManager.isFocused() && refreshScreen(client)), refreshInterval);
  let isDue = false;
  const unsubscribe = client.getQueryCache().subscribe((event) => {
    if (isDue || event.type !== 'updated' || event.action.type !== 'fetch' || event.action.meta?.fetchMore) return;
    isDue = true;
    queueMicrotask(() => {
      void refreshScreen(client, true);
      isDue = false;
    });
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
