import type { FastifyInstance } from 'fastify';
import type { Log } from '../log';

/** Only a program on this machine can connect from here, so no visitor can make up an address. */
export const loopback = ['127.0.0.0/8', '::1'];

const forwardingHeaders = ['x-forwarded-for', 'x-real-ip', 'forwarded'];

/** Says once that visitors cannot be told apart, which would else show only when a stranger's guesses block an owner. */
export function reportUntrustedProxy(server: FastifyInstance, log: Log): void {
  let isReported = false;
  server.addHook('onRequest', (request, _reply, done) => {
    if (!isReported && forwardingHeaders.some((name) => name in request.headers) && request.ips?.length === 1) {
      isReported = true;
      log(
        `Requests are forwarded by ${request.ip}, and all count as coming from there. ` +
          'If that is your proxy, add it to TRUST_PROXY, and have it send X-Forwarded-For.',
      );
    }
    done();
  });
}
