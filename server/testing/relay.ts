import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** The stand-in under a second address, which one test may watch, stop and start again without disturbing the others. */
export async function startRelay(standIn) {
  const server = createServer((asked, reply) => {
    const { url, method, headers } = asked;
    relay.received.push({ url, token: headers.authorization });
    const { rewrite } = relay;
    const sent = rewrite ? { ...headers, 'accept-encoding': 'identity', 'if-none-match': '"none"' } : headers;
    const onward = request(`${standIn}${url}`, { method, headers: sent }, async (answer) => {
      const body = await buffer(answer);
      const changed = rewrite?.(url, body) ?? body;
      const { 'transfer-encoding': _chunked, ...kept } = answer.headers;
      reply
        .writeHead(answer.statusCode, { ...kept, ...relay.headers, 'content-length': Buffer.byteLength(changed) })
        .end(changed);
    });
    asked.pipe(onward).on('error', () => reply.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  const relay = {
    origin: `http://127.0.0.1:${port}`,
    received: [],
    /** Given a URL and its answer, it may return another answer. */
    rewrite: undefined,
    /** Set on every answer. */
    headers: {},
    stop() {
      server.close();
      server.closeAllConnections();
    },
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
  return relay;
}
