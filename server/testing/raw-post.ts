import { once } from 'node:events';
import { connect } from 'node:net';

/** Sends a POST but for its body's last `heldBack` bytes. The test decides when the client leaves. */
export function rawPost(origin, path, body, { token = '', heldBack = 0 } = {}) {
  const socket = connect(Number(new URL(origin).port), '127.0.0.1');
  let received = '';
  socket.on('data', (text) => (received += text)).on('error', () => undefined);
  socket.write(
    `POST /api${path} HTTP/1.1\r\nhost: localhost\r\ncontent-type: application/json\r\n` +
      `authorization: Bearer ${token}\r\ncontent-length: ${body.length}\r\n\r\n`,
  );
  socket.write(body.subarray(0, body.length - heldBack));
  const closed = once(socket, 'close').catch(() => undefined);
  return { socket, closed, status: () => Number(received.split(' ')[1]) };
}
