import { authRoutes, companyRoutes } from '@timesheet/domain/members/contract';
import { useEffect } from 'react';
import { call, send } from '@/services/api';
import { companiesWithDrafts, discardCompanyDrafts } from '@/services/drafts';
import { dropLooseEnd, looseEnds } from '@/services/loose-ends';
import { useSession } from '@/services/session';
import { useOnline } from './useOnline';

const tryAgainAfter = 10_000;

async function endSessions(): Promise<void> {
  for (const session_id of await looseEnds('session')) {
    await send(call(authRoutes.endSession, { body: { session_id } }), { token: null });
    await dropLooseEnd('session', session_id);
  }
}

/** Drafts outlast a sign-in, but not their company. */
async function clearDeletedCompanies(asked: Set<string>): Promise<void> {
  const ended = await looseEnds('company');
  const others = (await companiesWithDrafts()).filter(
    (id) => id !== useSession.getState().me?.company.id && !asked.has(id),
  );
  for (const company_id of new Set([...ended, ...others])) {
    const { deleted } = await send(call(companyRoutes.wasDeleted, { query: { company_id } }), { token: null });
    if (deleted) await discardCompanyDrafts(company_id);
    if (deleted && !useSession.getState().token) useSession.setState({ companyWasDeleted: true });
    await dropLooseEnd('company', company_id);
    asked.add(company_id);
  }
}

/** Finishes what ended sign-ins have left, as soon as the server answers. */
export function useLooseEnds(): void {
  const isOnline = useOnline();
  const wasEnded = useSession((session) => session.wasEnded);
  useEffect(() => {
    if (!isOnline) return undefined;
    const asked = new Set<string>();
    // A phone that is signed out always counts as online, and so hears of no reconnection.
    const timer = setInterval(finish, tryAgainAfter);
    function finish(): void {
      Promise.all([endSessions(), clearDeletedCompanies(asked)]).then(
        () => clearInterval(timer),
        () => undefined,
      );
    }
    finish();
    return () => clearInterval(timer);
  }, [isOnline, wasEnded]);
}
