import * as z from 'zod';
import { view } from '../access/permissions';
import { balance, bulkRows, id, out, signedMoney, version } from '../api/fields';
import { route } from '../api/route';

const openingCheck = z.object({
  id: out.id.meta({ description: "The opening balance's id among the adjustments" }),
  staff_id: out.id,
  name: out.text,
  amount: out.money,
  given_for: out.day,
  earlier: out.money.meta({
    description: 'What the days, payments and adjustments before `given_for` add to the balance, since any correction',
  }),
  version: out.count,
});
export type OpeningCheck = z.output<typeof openingCheck>;

export const openingCheckRoutes = {
  list: route({
    method: 'GET',
    path: '/opening-checks',
    summary: 'List the opening balances that may already include something that was entered before them',
    access: view('staff'),
    response: z.object({ items: z.array(openingCheck) }),
  }),
  answer: route({
    method: 'POST',
    path: '/opening-checks',
    summary: 'Keep or correct opening balances, and so close their questions. A correction needs `staff` edit',
    access: view('staff'),
    body: z.strictObject({
      answers: bulkRows(
        z.strictObject({
          id,
          amount: signedMoney.optional(),
          version: version.optional(),
          earlier: balance
            .optional()
            .meta({ description: 'As it was listed. If it no longer is, the answer gets 409' }),
        }),
      ),
    }),
    response: z.object({ corrected: out.count }),
  }),
};
