import cors from '@fastify/cors';
import { limits } from '@timesheet/domain/api/fields';
import fastify, { type FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { endpoints } from '../endpoints';
import { paths } from '../paths';
import { sendError } from './error-handler';
import { publishOpenApi } from './openapi';
import { serveEndpoint } from './serve-endpoint';
import { serveWebApp } from './web-app';

export interface ServerOptions {
  database: Database;
}

/** The API and the web app, not yet listening. */
export function buildServer({ database }: ServerOptions): FastifyInstance {
  const server = fastify({ bodyLimit: limits.bodyBytes, logger: { level: 'error' }, frameworkErrors: sendError });
  server.setErrorHandler(sendError);

  // Many clients name JSON as the content type of a request that has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  server.register(
    async (api) => {
      // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
      await api.register(cors, { methods: ['GET', 'POST', 'PATCH', 'DELETE'], maxAge: 86_400 });
      await publishOpenApi(api);
      for (const endpoint of endpoints) serveEndpoint(api, endpoint, database);
    },
    { prefix: '/api' },
  );
  server.register((root) => serveWebApp(root, paths.webApp));
  return server;
}
