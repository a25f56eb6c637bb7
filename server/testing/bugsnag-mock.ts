import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Takes Bugsnag's place on loopback, and keeps what is posted to it. */
export async function startBugsnagMock() {
  const mock = { status: 202, received: [], settings: { apiKey: 'a'.repeat(32), notifyUrl: '' }, stop };
  const server = createServer(async (request, response) => {
    const isReport = request.method === 'POST';
    if (isReport) mock.received.push(JSON.parse(await text(request)));
    const anyOrigin = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' };
    response.writeHead(isReport ? mock.status : 204, anyOrigin).end();
  });
  function stop() {
    server.close().closeAllConnections();
  }
  await once(server.listen(0, '127.0.0.1'), 'listening');
  mock.settings.notifyUrl = `http://127.0.0.1:${server.address().port}`;
  return mock;
}
