import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailable } from '../db/database';
import { refusalFrom } from '../db/refusals';
import { Refusal } from '../refusal';

function refusalFromFramework({ statusCode = 500 }: FastifyError): Refusal | undefined {
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode === 404) return new Refusal('not_found');
  return statusCode < 500 ? new Refusal('unreadable_request') : undefined;
}

/** Names what failed and where. A message can quote a wage, so its numbers and quoted values are masked. */
export function forLog({ code, message, stack = '' }: Error & { code?: string }): object {
  const masked = message
    .replace(/"[^"]*"/g, (quoted) => (/^"[a-z_.]+"$/.test(quoted) ? quoted : '"…"'))
    .replace(/\d+/g, '#');
  return { code, cause: masked, stack: stack.match(/^ {4}at .*/gm)?.join('\n') };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal =
    error instanceof DatabaseUnavailable
      ? new Refusal('database_unavailable')
      : (refusalFrom(error, request.method === 'DELETE') ?? refusalFromFramework(error));
  if (!refusal) request.log.error({ route: request.routeOptions.url, ...forLog(error) }, 'request failed');
  const { status, body } = refusal ?? new Refusal('server_error');
  // Closing on a client that is still sending would cost it this answer. The rest of its body is read and dropped.
  if (body.code === 'body_too_large') reply.removeHeader('connection');
  return reply.code(status).send(body);
}
