import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { buildHeader, buildIn } from '@timesheet/domain/api/build';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

const hashedName = /[.-][0-9a-f]{32}\./;

/** Not a service worker's own download, which would keep the answer for good. Over plain HTTP browsers do not say. */
const isPageAskingForScript = ({ url, headers }: FastifyRequest): boolean =>
  /^\/_expo\/[\w/.-]+-[0-9a-f]{32}\.js$/.test(url) && (headers['sec-fetch-dest'] ?? 'script') === 'script';

/** Lets an open tab see that it is from before an upgrade. */
export function nameWebBuild(api: FastifyInstance, root: string): void {
  const page = join(root, 'index.html');
  const build = existsSync(page) && buildIn(readFileSync(page, 'utf8'));
  if (!build) return;
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header(buildHeader, build);
    done();
  });
}

/** Serves the built web app, and its one page for every screen's URL. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(staticFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header('cache-control', hashedName.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  server.setNotFoundHandler((request, reply) => {
    // Only a tab of another release asks for a script that this one lacks.
    if (request.method === 'GET' && isPageAskingForScript(request)) return reply.sendFile('offer-update.js');
    if (request.method !== 'GET' || /^\/(api|_expo|assets)(\/|$)/.test(request.url)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
