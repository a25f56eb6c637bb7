import { allows } from '@timesheet/domain/access/permissions';
import { check } from '@timesheet/domain/api/field-errors';
import { id } from '@timesheet/domain/api/fields';
import { statusOf, type Route } from '@timesheet/domain/api/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { asMember } from '../db/as-member';
import type { Database } from '../db/database';
import type { Endpoint } from './endpoint';
import { keyedRequest, onceForKey } from './idempotency';
import { describeRoute } from './openapi';
import { Refusal } from '../refusal';

function checked(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = check(schema, input ?? {});
  if (!result.fields) return result.value;
  const [code = 'invalid_input', ...otherCodes] = new Set(Object.values(result.fields));
  const isVague = otherCodes.length > 0 || code === 'required' || code === 'invalid_value';
  throw new Refusal(isVague ? 'invalid_input' : code, { fields: result.fields });
}

function inputOf(route: Route, request: FastifyRequest): object {
  const rowId = id.optional().safeParse((request.params as { id?: string }).id);
  if (!rowId.success) throw new Refusal('not_found');
  // A filter that is left empty, as in `?from=&to=`, is no filter.
  const query = Object.fromEntries(Object.entries(request.query as object).filter(([, value]) => value !== ''));
  return { id: rowId.data, query: checked(route.query, query), body: checked(route.body, request.body) };
}

async function answerTo(request: FastifyRequest, { route, handle }: Endpoint, database: Database): Promise<string> {
  // Parsing the answer drops every column that the contract does not name.
  const run = async (context: object): Promise<string> => {
    try {
      const answer = await handle(context);
      return route.response ? JSON.stringify(route.response.parse(answer)) : '';
    } catch (error) {
      if (error instanceof Refusal)
        error.details.current &&= (route.current ?? route.response)?.parse(error.details.current);
      throw error;
    }
  };
  const key = request.headers['idempotency-key'];
  if (route.access === 'public') {
    const input = inputOf(route, request);
    return run({ ...input, database, keyed: key ? keyedRequest(String(key), route, input) : undefined });
  }

  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('not_signed_in');
  const mode = route.method === 'GET' ? 'read' : 'write';

  return asMember(database, token, mode, (db, caller) => {
    if (!allows(caller, route.access)) throw new Refusal('not_permitted');
    const input = inputOf(route, request);
    const perform = (): Promise<string> => run({ ...input, db, caller });
    return mode === 'write' && key ? onceForKey(db, String(key), route, input, perform) : perform();
  });
}

/** The path of every request: session, permission, input, idempotency key, handler, answer. */
export function serveEndpoint(api: FastifyInstance, endpoint: Endpoint, database: Database): void {
  const { route } = endpoint;
  api.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    // The schema serves OpenAPI alone: input is checked after the session, so that a stranger learns nothing.
    validatorCompiler: () => () => true,
    serializerCompiler: () => JSON.stringify,
    handler: async (request, reply) => {
      const answer = await answerTo(request, endpoint, database);
      return reply.code(statusOf(route)).header('cache-control', 'no-store').type('application/json').send(answer);
    },
  });
}
