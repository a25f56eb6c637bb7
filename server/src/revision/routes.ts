import { revisionRoutes } from '@timesheet/domain/revision/contract';
import { endpoint, type Endpoint } from '../http/endpoint';

/** Its request opens no transaction, so it has no `db`, and of the caller only the revision. */
export const revisionEndpoints: Endpoint[] = [
  endpoint(revisionRoutes.get, async ({ caller }) => ({ revision: caller.revision })),
];
