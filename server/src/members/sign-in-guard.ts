import { authRoutes, companyRoutes, email } from '@timesheet/domain/members/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import { hashSecret } from './secrets';
import { Throttle, type Attempt } from './throttle';

const { signUp, signIn, acceptInvite, changePassword, deleteLogin } = authRoutes;
const memberPaths: string[] = [changePassword, deleteLogin, companyRoutes.remove].map(({ path }) => path);
// Each of these tells whether a password or a code is right.
const guardedPaths: string[] = [signUp.path, signIn.path, acceptInvite.path, ...memberPaths];

function attemptOf(kind: string, { ip, body, headers }: FastifyRequest): Attempt {
  if (memberPaths.includes(kind)) {
    // Counted by session alone: a borrowed phone gets no more guesses by changing network.
    const session = hashSecret(headers.authorization?.split(' ').at(-1) ?? '');
    return { kind: changePassword.path, address: session, account: session };
  }
  return { kind, address: ip, account: email.safeParse((body as { email?: unknown } | null)?.email).data ?? '' };
}

/** Throttles guessing on the routes that are added after this, and closes sign-up if asked. */
export function guardSignIn(api: FastifyInstance, signUpIsOpen: boolean): void {
  const throttle = new Throttle(guardedPaths);
  api.addHook('onRoute', (route) => {
    const { routePath, handler } = route;
    if (!guardedPaths.includes(routePath)) return;
    route.handler = async (request, reply) => {
      if (routePath === signUp.path && !signUpIsOpen) throw new Refusal('signup_closed');
      return throttle.run(attemptOf(routePath, request), async () => handler.call(api, request, reply));
    };
  });
}
