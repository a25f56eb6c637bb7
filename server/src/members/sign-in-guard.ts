import { authRoutes, companyRoutes, email } from '@timesheet/domain/members/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';
import { hashSecret } from './secrets';
import { Throttle, type Attempt } from './throttle';

const { signUp, signIn, acceptInvite, changePassword, makeRecoveryCode, deleteLogin } = authRoutes;
const memberPaths: string[] = [changePassword, makeRecoveryCode, deleteLogin, companyRoutes.remove].map(
  ({ path }) => path,
);
// Each of these tells whether a password or a code is right.
const guardedPaths: string[] = [signUp.path, signIn.path, acceptInvite.path, ...memberPaths];

const oneDay = 24 * 60 * 60;

/** One subscriber has a whole IPv6 /64, so that counts as one address. */
export function networkOf(ip: string): string {
  const address = ipaddr.isValid(ip) ? ipaddr.process(ip) : ip;
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counted beforehand, so that sign-ups sent together cannot pass the limit. One that fails is given back. */
async function countingSignUp<Result>(
  made: RateLimiterMemory,
  address: string,
  run: () => Promise<Result>,
): Promise<Result> {
  try {
    await made.consume(address).catch(() => Promise.reject(new Refusal('too_many_sign_ups')));
    return await run();
  } catch (error) {
    await made.reward(address);
    throw error;
  }
}

function attemptOf(kind: string, { ip, body, headers }: FastifyRequest): Attempt {
  if (memberPaths.includes(kind)) {
    // Counted by session alone: a borrowed phone gets no more guesses by changing network.
    const session = hashSecret(headers.authorization?.split(' ').at(-1) ?? '');
    return { kind: changePassword.path, address: session, account: session };
  }
  return {
    kind,
    address: networkOf(ip),
    account: email.safeParse((body as { email?: unknown } | null)?.email).data ?? '',
  };
}

/** Throttles guessing on the routes that are added after this, and limits or closes sign-up. */
export function guardSignIn(api: FastifyInstance, signUpIsOpen: boolean, signUpsADay: number): void {
  const throttle = new Throttle(guardedPaths);
  const signUps = new RateLimiterMemory({ points: signUpsADay, duration: oneDay });
  api.addHook('onRoute', (route) => {
    const { routePath, handler } = route;
    if (!guardedPaths.includes(routePath)) return;
    route.handler = async (request, reply) => {
      const attempt = attemptOf(routePath, request);
      const handle = async (): Promise<unknown> => handler.call(api, request, reply);
      if (routePath !== signUp.path) return throttle.run(attempt, handle);
      if (!signUpIsOpen) throw new Refusal('signup_closed');
      return throttle.run(attempt, () => countingSignUp(signUps, attempt.address, handle));
    };
  });
}
