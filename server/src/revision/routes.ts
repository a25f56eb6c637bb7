import { revisionRoutes } from '@timesheet/domain/revision/contract';
import { endpoint, type Endpoint } from '../http/endpoint';

export const revisionEndpoints: Endpoint[] = [
  endpoint(revisionRoutes.get, async ({ caller }) => ({ revision: caller.revision })),
];
