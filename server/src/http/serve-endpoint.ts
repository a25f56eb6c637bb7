import { allows } from '@timesheet/domain/access/permissions';
import { check } from '@timesheet/domain/api/field-errors';
import { id, limits } from '@timesheet/domain/api/fields';
import { statusOf, type Route } from '@timesheet/domain/api/route';
import { revisionHeader } from '@timesheet/domain/revision/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Database } from '../db/database';
import type { Admission } from './admission';
import type { Allowance } from './allowance';
import type { Endpoint } from './endpoint';
import { keyedRequest, onceForKey } from './idempotency';
import { describeRoute } from './openapi';
import { handleWithinPageBytes } from './page-bytes';
import { networkOf } from '../members/sign-in-guard';
import { Refusal } from '../refusal';
import { planAfreshIfLarge } from '../upkeep/tidy';

/** What all of a server's routes share. */
export interface Serving {
  database: Database;
  admission: Admission;
  allowance: Allowance;
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Compiled at its first use, which keeps the start quick. */
function compiled(schema: z.ZodType): z.ZodType {
  if (!compiledSchemas.has(schema)) compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as z.ZodType;
}

function checked(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = check(compiled(schema), input ?? {});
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

/** Parsing the answer drops every column that the contract does not name. */
async function answerOf(route: Route, handled: () => Promise<unknown>): Promise<string> {
  try {
    const answer = await handled();
    return route.response ? JSON.stringify(compiled(route.response).parse(answer)) : '';
  } catch (error) {
    if (error instanceof Refusal)
      error.details.current &&= (route.current ?? route.response)?.parse(error.details.current);
    throw error;
  }
}

const keyOf = ({ headers }: FastifyRequest): string | undefined => headers['idempotency-key']?.toString();

const rowsIn = (body: unknown): number =>
  Math.max(
    0,
    ...Object.values(body ?? {})
      .filter(Array.isArray)
      .map((rows) => rows.length),
  );

type Answerer = (endpoint: Endpoint, request: FastifyRequest, reply: FastifyReply, serving: Serving) => Promise<string>;

const answerStranger: Answerer = async ({ route, handle }, request, _reply, { database, admission }) => {
  const [input, key] = [inputOf(route, request), keyOf(request)];
  const keyed = key ? keyedRequest(key, route, input) : undefined;
  await admission.requireFormat();
  return answerOf(route, () => handle({ ...input, database, keyed, network: networkOf(request.ip) }));
};

const answerFromRevision: Answerer = async ({ route, handle }, request, reply, { admission }) => {
  const revision = await admission.readRevision(request);
  reply.header(revisionHeader, revision);
  return answerOf(route, () => handle({ revision }));
};

const answerMember: Answerer = (endpoint, request, reply, { admission, allowance }) => {
  const { route } = endpoint;
  return admission.transact(request, async (db, caller) => {
    reply.header(revisionHeader, caller.revision);
    if (!allows(caller, route.access)) throw new Refusal('not_permitted');
    const [input, key] = [inputOf(route, request), keyOf(request)];
    await planAfreshIfLarge(db, rowsIn(request.body));
    const perform = (): Promise<string> => {
      allowance.require(caller, route);
      return answerOf(route, () => handleWithinPageBytes(endpoint, { ...input, db, caller }));
    };
    if (route.method === 'GET' || !key) return perform();
    return onceForKey(db, key, route, input, perform, allowance.hasRoomForAnswer(caller));
  });
};

/** The path of every request: session, body, turn, permission, input, idempotency key, allowance, handler, answer. */
export function serveEndpoint(api: FastifyInstance, endpoint: Endpoint, serving: Serving): void {
  const { admission } = serving;
  const { route } = endpoint;
  const isPublic = route.access === 'public';
  const answerer = isPublic ? answerStranger : endpoint.needsOnlyRevision ? answerFromRevision : answerMember;
  api.route({
    method: route.method,
    url: route.path,
    schema: describeRoute(route),
    // The schema serves OpenAPI alone: input is checked after the session, so that a stranger learns nothing.
    validatorCompiler: () => () => true,
    serializerCompiler: () => JSON.stringify,
    ...(!isPublic && { bodyLimit: limits.bodyBytes, onRequest: (request, reply) => admission.admit(request, reply) }),
    handler: async (request, reply) => {
      const answer = await answerer(endpoint, request, reply, serving);
      return reply.code(statusOf(route)).header('cache-control', 'no-store').type('application/json').send(answer);
    },
  });
}
