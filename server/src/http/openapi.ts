import swagger from '@fastify/swagger';
import { errors } from '@timesheet/domain/api/errors';
import { out } from '@timesheet/domain/api/fields';
import { statusOf, type Route } from '@timesheet/domain/api/route';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

const errorBody = z.object({
  code: out.text,
  message: out.text,
  fields: z.record(out.text, out.text).optional(),
  params: z.record(out.text, out.text).optional(),
  current: z.unknown().optional(),
});

const writeHeaders = z.object({ 'idempotency-key': out.text.optional() });

export function describeRoute(route: Route): FastifySchema {
  const signedIn = route.access !== 'public';
  return {
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: signedIn ? [{ session: [] }] : [],
    ...(route.path.includes(':id') && { params: z.object({ id: out.id }) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(signedIn && route.method !== 'GET' && { headers: writeHeaders }),
    response: { [statusOf(route)]: route.response ?? z.undefined(), default: errorBody },
  };
}

export async function publishOpenApi(api: FastifyInstance): Promise<void> {
  const codes = Object.entries(errors).map(([code, [status, message]]) => `- \`${code}\` (${status}): ${message}`);
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Timesheet Project Accounting', version: '1', description: `Error codes:\n\n${codes.join('\n')}` },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { hide: true } }, () => api.swagger());
}
