import cors from '@fastify/cors';
import { limits } from '@timesheet/domain/api/fields';
import { revisionHeader } from '@timesheet/domain/revision/contract';
import fastify, { type FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { keepPlansFresh } from '../upkeep/tidy';
import { endpoints } from '../endpoints';
import { guardSignIn } from '../members/sign-in-guard';
import { paths } from '../paths';
import { readFormatCheck } from '../upkeep/format-check';
import { Admission } from './admission';
import { Allowance, defaultDailyWriteMb } from './allowance';
import { compressLargeAnswers } from './compression';
import { sendError } from './error-handler';
import { publishOpenApi } from './openapi';
import { loopback } from './proxies';
import { addSecurityHeaders } from './security-headers';
import { serveEndpoint } from './serve-endpoint';
import { nameWebBuild, serveWebApp } from './web-app';

export interface ServerOptions {
  database: Database;
  signUpIsOpen?: boolean;
  /** From one address. */
  signUpsADay?: number;
  /** What one company may store in a day. */
  dailyWriteMb?: number;
  /** Addresses and ranges whose X-Forwarded-For is believed. */
  proxies?: string[];
  /** The one other place that the web app may send to. */
  crashReportUrl?: string;
}

/** The API and the web app, not yet listening. */
export function buildServer({
  database,
  signUpIsOpen = true,
  signUpsADay = 100,
  dailyWriteMb = defaultDailyWriteMb,
  proxies = loopback,
  crashReportUrl,
}: ServerOptions): FastifyInstance {
  const server = fastify({
    // A member's routes raise this.
    bodyLimit: limits.publicBodyBytes,
    logger: { level: 'error', timestamp: () => `,"time":"${new Date().toISOString()}"` },
    frameworkErrors: sendError,
    trustProxy: proxies,
    // The first is for a request to arrive whole, and the second for a client that has stopped reading.
    requestTimeout: 30_000,
    connectionTimeout: 120_000,
    http: { headersTimeout: 10_000, connectionsCheckingInterval: 1000 },
    return503OnClosing: false,
  });
  server.setErrorHandler(sendError);
  addSecurityHeaders(server, crashReportUrl);
  keepPlansFresh(server, database);

  // Many clients name JSON as the content type of a request that has no body.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  server.register(
    async (api) => {
      // Sessions are bearer tokens, never cookies, so another origin gains nothing by calling.
      await api.register(cors, {
        methods: ['GET', 'POST', 'PATCH', 'DELETE'],
        exposedHeaders: [revisionHeader],
        maxAge: 86_400,
      });
      await compressLargeAnswers(api);
      nameWebBuild(api, paths.webApp);
      await publishOpenApi(api);
      guardSignIn(api, signUpIsOpen, signUpsADay);
      const admission = new Admission(database, await readFormatCheck());
      const serving = { database, admission, allowance: new Allowance(dailyWriteMb) };
      for (const endpoint of endpoints) serveEndpoint(api, endpoint, serving);
    },
    { prefix: '/api' },
  );
  server.register((root) => serveWebApp(root, paths.webApp));
  return server;
}
