import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalFrom } from '../db/refusals';
import { Refusal } from './refusal';

function refusalFromFramework({ statusCode = 500 }: FastifyError): Refusal | undefined {
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode === 404) return new Refusal('not_found');
  return statusCode < 500 ? new Refusal('unreadable_request') : undefined;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalFrom(error, request.method === 'DELETE') ?? refusalFromFramework(error);
  // Only these parts: a database error's other fields can hold a wage.
  if (!refusal) request.log.error({ code: error.code, stack: error.stack }, 'request failed');
  const { status, body } = refusal ?? new Refusal('server_error');
  return reply.code(status).send(body);
}
