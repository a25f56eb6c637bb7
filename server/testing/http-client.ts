// The one HTTP client of the tests, the demo and the benchmark. It is lighter than `fetch`, which timings would show.
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

type Headers = Record<string, string>;

export interface Reply<Body> {
  status: number;
  body: Body;
}

export function sendJson<Body>(method: string, url: string, body?: unknown, headers?: Headers): Promise<Reply<Body>> {
  return new Promise((resolve, reject) => {
    request(url, { method, headers: { 'content-type': 'application/json', ...headers } }, (response) => {
      text(response)
        .then((answer) =>
          resolve({ status: Number(response.statusCode), body: answer ? JSON.parse(answer) : undefined }),
        )
        .catch(reject);
    })
      .on('error', reject)
      .end(body === undefined ? undefined : JSON.stringify(body));
  });
}

/** Gives the answer's body, and throws on a refusal. */
type Verb = <Body>(path: string, body?: unknown, headers?: Headers) => Promise<Body>;

export interface HttpClient extends Record<'get' | 'post' | 'patch' | 'delete', Verb> {
  origin: string;
  token: string | undefined;
  send<Body>(method: string, path: string, body?: unknown, headers?: Headers): Promise<Reply<Body>>;
}

export function httpClient(origin: string, token?: string): HttpClient {
  const send: HttpClient['send'] = (method, path, body, headers) =>
    sendJson(method, `${origin}/api${path}`, body, { ...(token && { authorization: `Bearer ${token}` }), ...headers });
  const verb =
    (method: string): Verb =>
    async <Body>(path: string, body?: unknown, headers?: Headers) => {
      const reply = await send<Body>(method, path, body, headers);
      if (reply.status >= 400) throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  return { origin, token, send, get: verb('GET'), post: verb('POST'), patch: verb('PATCH'), delete: verb('DELETE') };
}
