import type { PaymentKind } from '@timesheet/domain/cash/rules';
import { statementRoutes, type Statement, type StatementQuery } from '@timesheet/domain/statements/contract';
import type { Call } from '@/services/api';

/** Whose statement it is. A given project is one contractor's work on one project, or on none. */
export type Subject =
  | { type: 'account'; id: string; name: string; isHeld?: boolean }
  | { type: 'staff' | 'contractor' | 'client'; id: string; name: string }
  | { type: 'project'; id: string; name: string; client?: string | null }
  | { type: 'given'; id: string; projectId: string | null; name: string };

/** A cash account has no other party, and so no words for its balance. */
export const paymentKindOf: Record<Subject['type'], PaymentKind | undefined> = {
  staff: 'staff_payment',
  account: undefined,
  contractor: 'contractor_payment',
  given: 'contractor_payment',
  client: 'collection',
  project: 'collection',
};

export const statementCall = (subject: Subject, query: Partial<StatementQuery>): Call<Statement> =>
  subject.type === 'given'
    ? {
        route: statementRoutes.contractor,
        id: subject.id,
        query: { ...query, project_id: subject.projectId ?? 'none' },
      }
    : { route: statementRoutes[subject.type], id: subject.id, query };
