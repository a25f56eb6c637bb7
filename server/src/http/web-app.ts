import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../refusal';

const hashedName = /[.-][0-9a-f]{32}\./;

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
    if (request.method !== 'GET' || /^\/(api|_expo|assets)(\/|$)/.test(request.url)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
