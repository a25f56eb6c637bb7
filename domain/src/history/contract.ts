import * as z from 'zod';
import { edit } from '../access/permissions';
import { out } from '../api/fields';
import { route } from '../api/route';

export const historyRoutes = {
  undo: route({
    method: 'POST',
    path: '/history/undo',
    summary: 'Take back a timesheet save or cash movements, or put back what was deleted',
    access: edit('timesheet', 'staff', 'cash', 'given'),
    body: z.strictObject({ change_id: z.string().regex(/^\d{1,18}$/) }),
    response: z.object({ undone: out.count }),
  }),
};
