import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { forLog } from './error-handler';

const server = useServer({ proxies: ['127.0.0.1'], crashReportUrl: 'https://crashes.example.com/notify' });

test.each(['/', '/api/health', '/api/nothing'])('%s has security headers that allow plain HTTP', async (path) => {
  const { headers } = await fetch(server.origin + path);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(headers.get('content-security-policy')).toContain("connect-src 'self' blob: https://crashes.example.com;");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
});

test('only a long answer to another machine is compressed', async () => {
  const { token, post } = await server.signUp();
  await post('/notes', { body: 'x'.repeat(10_000) });
  async function encodingOf(path, address) {
    const headers = { authorization: `Bearer ${token}`, 'x-forwarded-for': address };
    const response = await fetch(`${server.origin}/api${path}`, { headers });
    await response.json();
    return response.headers.get('content-encoding');
  }
  expect(await encodingOf('/notes', '192.0.2.1')).toBe('gzip');
  expect(await encodingOf('/me', '192.0.2.1')).toBeNull();
  expect(await encodingOf('/notes', '127.0.0.1')).toBeNull();
});

test.each([`select '1234.56 Ahmet'::numeric`, `update wages set amount = -1234.56`])(
  'the log of a failure names no value: %s',
  async (statement) => {
    await (await server.signUp()).addStaff();
    const logged = forLog(await server.asOwner(statement).catch((error) => error));
    expect(logged.code).toMatch(/^2[23]/);
    expect(JSON.stringify(logged)).not.toMatch(/1234\.56|Ahmet/);
  },
);
