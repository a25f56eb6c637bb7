import { Refusal } from '../src/refusal';

const refusals = { 401: 'not_signed_in', 403: 'not_permitted', 429: 'daily_limit', 500: 'server_error' };

/**
 * `POST /test/fault {token, mode, method?, path?, times?}` spoils that session's next matching requests.
 * Modes: '401', '403', '429', '500', 'timeout' (never answers), 'lost-reply' (commits, then cuts the reply short).
 */
export function addFaultSwitch(server) {
  const faults = new Map();

  server.post('/test/fault', async ({ body }) => {
    faults.set(`Bearer ${body.token}`, { times: 1, path: '', ...body });
    return {};
  });

  server.addHook('preHandler', async (request, reply) => {
    const fault = faults.get(request.headers.authorization);
    const matches = fault?.times > 0 && request.url.startsWith(`/api${fault.path}`);
    if (!matches || request.method !== (fault.method ?? request.method)) return;
    fault.times--;
    if (fault.mode === 'timeout') reply.hijack();
    else if (fault.mode === 'lost-reply') request.losesReply = true;
    else throw new Refusal(refusals[fault.mode]);
  });

  server.addHook('onSend', async (request) => {
    // A browser silently repeats a request that got no byte back, so the reply has to begin.
    if (request.losesReply) request.raw.socket.end('HTTP/1.1 200 OK\r\ncontent-length: 1000\r\n\r\n{');
  });
}
