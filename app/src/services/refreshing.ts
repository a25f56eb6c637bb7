// Keeps the figures of the screen in view fresh, and in step with each other.
import { focusManager, notifyManager, type QueryClient, type QueryFunctionContext } from '@tanstack/react-query';

const refreshInterval = 30_000;

interface Round {
  requests: Promise<unknown>[];
  start(): void;
  started: Promise<void>;
  settled: Promise<unknown>;
}

let round: Round | undefined;

function openRound(): Round {
  const requests: Promise<unknown>[] = [];
  let start!: () => void;
  const started = new Promise<void>((resolve) => (start = resolve));
  const settled = new Promise((resolve) => setTimeout(resolve)).then(() => {
    round = undefined;
    start();
    return Promise.all(requests);
  });
  return { requests, start, started, settled };
}

/** For a screen that cannot be drawn from what it has. */
export const askAtOnce = (): void => round?.start();

/**
 * Holds an answer back until the others that were asked for with it have come, so that they are drawn together.
 * Sending takes time too, so a screen that has all its data is drawn before it is refreshed.
 */
export function together<Answer>(
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  ask: () => Promise<Answer>,
): Promise<Answer> {
  round ??= openRound();
  if (client.getQueryData(queryKey) === undefined) askAtOnce();
  const request = round.started.then(ask);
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
