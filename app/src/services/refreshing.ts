// Decides when server data is loaded again, and when an answer is drawn. docs/architecture.md has the rules.
import {
  focusManager,
  hashKey,
  onlineManager,
  type Query,
  type QueryClient,
  type QueryFunctionContext,
} from '@tanstack/react-query';
import { revisionRoutes } from '@timesheet/domain/revision/contract';
import { call, refreshMe, send } from './api';
import { ApiError } from './api-error';
import { dropWiderAnswers, isCurrentScope, scopeOf } from './query-cache';
import { useSession } from './session';

/** Leaves five seconds to load another user's save within half a minute. */
const checkInterval = 25_000;
/** How long something that could be drawn waits for an answer. */
export const longestWait = 500;

/** The company's revision when each query's answer was read. */
const revisions = new WeakMap<Query, string>();
let lastSeen: string | undefined;

function reload(client: QueryClient, predicate?: (query: Query) => boolean): Promise<void> {
  return client.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
}

/** Requests that overlap in time. Their answers are drawn together. */
interface Round {
  unanswered: number;
  hasCaughtUp: boolean;
  held: (() => void)[];
  deadline?: ReturnType<typeof setTimeout>;
}

let openRound: Round | undefined;
const drawers = new Set<() => void>();

/** Tells all listeners in one go that answers are in the cache, where TanStack gives each query a timer of its own. */
export function onAnswers(draw: () => void): () => void {
  drawers.add(draw);
  return () => void drawers.delete(draw);
}

function release(round: Round): void {
  if (openRound === round) openRound = undefined;
  clearTimeout(round.deadline);
  round.deadline = undefined;
  setTimeout(() => drawers.forEach((draw) => draw()));
  for (const letGo of round.held.splice(0)) letGo();
}

/**
 * Holds an answer for the others that are on their way, for half a second at most. If it shows that the rest of the screen
 * is out of date, the rest is asked for and joins them.
 */
export async function together<Answer>(
  { client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>,
  ask: (onRevision: (revision: string) => void) => Promise<Answer>,
): Promise<Answer> {
  const round = (openRound ??= { unanswered: 0, hasCaughtUp: false, held: [] });
  const query = client.getQueryCache().get(hashKey(queryKey));
  function onRevision(revision: string): void {
    lastSeen = revision;
    if (query) revisions.set(query, revision);
    const isBehind = (other: Query): boolean =>
      other.state.fetchStatus === 'idle' && !other.state.error && (revisions.get(other) ?? revision) !== revision;
    // Once, or a company that saves faster than it answers would be chased without end.
    if (round.hasCaughtUp) return;
    round.hasCaughtUp = client.getQueryCache().findAll({ type: 'active', predicate: isBehind }).length > 0;
    if (round.hasCaughtUp) void reload(client, isBehind);
  }

  round.unanswered++;
  try {
    // Starting a request takes time too, so what is known is drawn before it is refreshed.
    if (query?.state.data !== undefined) await new Promise((drawn) => setTimeout(drawn));
    return await ask(onRevision);
  } finally {
    await new Promise<void>((letGo) => {
      round.held.push(letGo);
      if (--round.unanswered === 0) release(round);
      else round.deadline ??= setTimeout(() => release(round), longestWait);
    });
  }
}

/** Loads everything in view, changed or not, because the user asked. */
export async function refreshScreen(client: QueryClient): Promise<void> {
  if (onlineManager.isOnline()) await Promise.all([reload(client), refreshMe()]);
}

const canAsk = (): boolean =>
  useSession.getState().token !== null && focusManager.isFocused() && onlineManager.isOnline();

/** Asks for the company's revision, and loads what in view was read at another or has failed. */
async function reloadChanged(client: QueryClient, onRevision?: (revision: string) => void): Promise<void> {
  if (!canAsk()) return;
  // Without an answer everything is tried, so that the screen says what could not be refreshed.
  const revision = (await send(call(revisionRoutes.get), { onRevision }).catch(() => undefined))?.revision;
  const hasChanged = revision !== lastSeen;
  lastSeen = revision;
  if (!canAsk()) return;
  await reload(client, (query) => {
    const { error } = query.state;
    return error ? hasChanged || !ApiError.from(error).isGone : revisions.get(query) !== revision;
  });
}

let isScreenDue = false;

/** For a screen that comes back into view. It is drawn first, since starting a request would hold up that frame. */
export function refreshWhenDrawn(client: QueryClient): void {
  if (isScreenDue) return;
  isScreenDue = true;
  requestAnimationFrame(() =>
    setTimeout(() => {
      isScreenDue = false;
      void reload(client, (query) => query.state.isInvalidated || revisions.get(query) !== lastSeen);
      // Any answer tells the revision too.
      if (client.isFetching({ type: 'active' }) === 0) void reloadChanged(client);
    }),
  );
}

function followRevision(client: QueryClient): () => void {
  // Permissions, settings and today come with the session.
  let revisionOfMe = canAsk() ? refreshMe() : undefined;
  const check = (): Promise<void> =>
    reloadChanged(client, async (revision) => {
      if (revision !== (await revisionOfMe)) revisionOfMe = refreshMe();
    });

  const timer = setInterval(check, checkInterval);
  const stops = [() => clearInterval(timer), focusManager.subscribe(check), onlineManager.subscribe(check)];
  return () => stops.forEach((stop) => stop());
}

function followPermissions(client: QueryClient): () => void {
  const scope = scopeOf(useSession.getState());
  return useSession.subscribe(({ me, narrowedAt }, before) => {
    if (!isCurrentScope(scope) || me?.permissions === before.me?.permissions) return;
    // A new permission can reveal amounts that were loaded as hidden.
    void (narrowedAt === before.narrowedAt ? client.invalidateQueries() : dropWiderAnswers(client));
  });
}

/** Keeps the session and the screen in view up with the company. Gives a way to stop. */
export function keepFresh(client: QueryClient): () => void {
  const stops = [followRevision(client), followPermissions(client)];
  return () => stops.forEach((stop) => stop());
}
