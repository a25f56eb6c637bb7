import { revisionRoutes } from '@timesheet/domain/revision/contract';
import { revisionEndpoint, type Endpoint } from '../http/endpoint';

export const revisionEndpoints: Endpoint[] = [
  revisionEndpoint(revisionRoutes.get, async ({ revision }) => ({ revision })),
];
