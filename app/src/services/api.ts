import { buildHeader } from '@timesheet/domain/api/build';
import { limits } from '@timesheet/domain/api/fields';
import { pathOf, type AnswerOf, type Page, type Route, type Sent } from '@timesheet/domain/api/route';
import { authRoutes } from '@timesheet/domain/members/contract';
import { revisionHeader } from '@timesheet/domain/revision/contract';
import { create } from 'axios';
import { ApiError } from './api-error';
import { apiUrl } from './api-url';
import { probeConnection } from './connection';
import { discardAllDrafts } from './drafts';
import { dropLooseEnd, noteLooseEnd } from './loose-ends';
import { noteServedBuild } from './releases';
import { forgetSession, rememberMe, useSession } from './session';
import { writesFirst } from './traffic';
import type { Request } from './write';

/** A request that has not been sent yet. */
export interface Call<Answer = unknown> extends Request {
  route: Route;
  /** Never set: it carries the answer's type. */
  answer?: Answer;
}

type SentIfNeeded<R extends Route> = Record<never, never> extends Sent<R> ? [sent?: Sent<R>] : [sent: Sent<R>];

export const call = <R extends Route>(route: R, ...[sent]: SentIfNeeded<R>): Call<AnswerOf<R>> => ({
  route,
  ...(sent as object | undefined),
});

export const requestTimeout = 15_000;

// There are no cookies, and looking for an XSRF one would hold up every request in a browser.
const client = create({ timeout: requestTimeout, withXSRFToken: false, transitional: { clarifyTimeoutError: true } });

interface SendOptions {
  idempotencyKey?: string;
  token?: string | null;
  server?: string;
  /** Hears at which revision of the company the answer was read. */
  onRevision?(revision: string): void;
}

/** Rejects only with an `ApiError`. */
export async function send<Answer>(
  { route, id, query, body }: Request & Pick<Call<Answer>, 'answer'>,
  { idempotencyKey, token = useSession.getState().token, server = apiUrl(), onRevision }: SendOptions = {},
): Promise<Answer> {
  try {
    const { data, status, headers } = await writesFirst(idempotencyKey !== undefined, (signal) =>
      client.request<Answer>({
        signal,
        baseURL: server,
        method: route.method,
        url: pathOf(route, { id }),
        params: query,
        data: route.method === 'POST' ? (body ?? {}) : body,
        headers: { Authorization: token ? `Bearer ${token}` : undefined, 'Idempotency-Key': idempotencyKey },
      }),
    );
    // A Wi-Fi network's sign-in page answers every address with 200.
    if (status !== 204 && typeof data !== 'object') throw new ApiError('no_answer');
    noteServedBuild(headers[buildHeader]);
    onRevision?.(String(headers[revisionHeader]));
    return data;
  } catch (cause) {
    const error = ApiError.from(cause);
    const isCurrentSession = token !== null && token === useSession.getState().token;
    if (error.isIndefinite) void probeConnection();
    if (isCurrentSession && error.code === 'not_signed_in') await forgetSession({ wasEnded: true });
    if (isCurrentSession && error.code === 'not_permitted' && route !== authRoutes.me) void refreshMe();
    throw error;
  }
}

export const pageCall = <Answer>(list: Call<Answer>, cursor: string | null, limit?: number): Call<Answer> => ({
  ...list,
  query: { limit, ...list.query, cursor: cursor ?? undefined },
});

/** The first page's answer, with the items of every page. */
export async function sendForAllPages<Answer extends Page<unknown>>(
  list: Call<Answer>,
  first?: SendOptions,
): Promise<Answer> {
  const whole = await send(pageCall(list, null, limits.page), first);
  while (whole.next_cursor) {
    const page = await send(pageCall(list, whole.next_cursor, limits.page));
    whole.items.push(...page.items);
    whole.next_cursor = page.next_cursor;
  }
  return whole;
}

/** Picks up changed permissions and settings, and gives their revision. When it fails, the last known ones stay. */
export async function refreshMe(): Promise<string | undefined> {
  const { token } = useSession.getState();
  let revision: string | undefined;
  const onRevision = (read: string): void => void (revision = read);
  const me = token ? await send(call(authRoutes.me), { onRevision }).catch(() => undefined) : undefined;
  if (me && token === useSession.getState().token) await rememberMe(me);
  return revision;
}

export async function signOut(): Promise<void> {
  const { token, me } = useSession.getState();
  const server = apiUrl();
  // The token goes at once, connection or none. The session's id is kept until the server has heard.
  const id = me?.session_id;
  if (id) await noteLooseEnd('session', id);
  await discardAllDrafts();
  await forgetSession();
  const failure = await send(call(authRoutes.signOut), { token, server }).catch((error: ApiError) => error);
  if (id && !(failure instanceof ApiError && failure.isIndefinite)) await dropLooseEnd('session', id);
}
