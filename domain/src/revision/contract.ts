import * as z from 'zod';
import { out } from '../api/fields';
import { route } from '../api/route';

/** On every answer to a member: the revision that its request found. */
export const revisionHeader = 'revision';

export const revisionRoutes = {
  get: route({
    method: 'GET',
    path: '/revision',
    summary: 'Read a value that changes when anything in the company does, and with each new day',
    access: 'member',
    response: z.object({ revision: out.text }),
  }),
};
