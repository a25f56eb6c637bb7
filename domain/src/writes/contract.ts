import * as z from 'zod';
import { route } from '../api/route';

export const writeRoutes = {
  find: route({
    method: 'GET',
    path: '/writes',
    summary: "Find out, without writing, whether one's own write with this Idempotency-Key was made",
    access: 'member',
    query: z.object({ key: z.string().min(1).max(1000) }),
    /** `answer` is `null` where a repeat would get none, or `already_saved`. */
    response: z.object({ saved: z.boolean(), answer: z.unknown() }),
  }),
};
