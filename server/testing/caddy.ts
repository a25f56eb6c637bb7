import { spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort } from './postgres';
import { newFolder } from './server-process';

const name = 'books.test';

/** Caddy on loopback with a shipped site file. Its own authority signs, and is trusted only by `browserOptions`. */
export async function startCaddy(siteFile, upstream) {
  const [folder, httpPort, port] = [newFolder(), await freePort(), await freePort()];
  const site = readFileSync(siteFile, 'utf8')
    .replace('books.example.com', name)
    .replace('127.0.0.1:3000', new URL(upstream).host);
  const options = [
    'admin off',
    'local_certs',
    'skip_install_trust',
    'default_bind 127.0.0.1',
    `http_port ${httpPort}`,
    `https_port ${port}`,
  ];
  writeFileSync(join(folder, 'Caddyfile'), `{\n${options.join('\n')}\n}\n${site}`);
  const caddy = spawn('caddy', ['run', '--config', 'Caddyfile'], {
    cwd: folder,
    env: { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let output = '';
  caddy.stderr.on('data', (text) => (output += text));
  const ended = once(caddy, 'close');
  const stop = () => (caddy.kill('SIGKILL'), ended);
  onTestFinished(stop);
  await expect.poll(() => output, { timeout: 60_000 }).toContain('certificate obtained successfully');

  const certificate = readdirSync(folder, { recursive: true }).find((path) => path.endsWith(`${name}.crt`));
  const key = new X509Certificate(readFileSync(join(folder, certificate))).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  return {
    origin: `https://${name}:${port}`,
    browserOptions: [
      `--host-resolver-rules=MAP ${name} 127.0.0.1`,
      `--ignore-certificate-errors-spki-list=${createHash('sha256').update(key).digest('base64')}`,
    ],
    stop,
  };
}
