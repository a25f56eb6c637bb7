import type { Endpoint } from '../http/endpoint';

export const statementEndpoints: Endpoint[] = [];
