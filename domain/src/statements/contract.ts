import * as z from 'zod';
import { orHolder, view, viewOrOwn, type Access } from '../access/permissions';
import { fails, out, shortText } from '../api/fields';
import { idFilters, pageOf, paging, period, route } from '../api/route';
import { directions, expenseCategories } from '../cash/rules';
import { projectOrNone, projectShare, workDone } from '../given/contract';
import { dayTypes, overtimeRates } from '../timesheet/rules';
import { isLineKind, lineKinds, lineSources } from './rules';

export const statementLine = z.object({
  id: out.id,
  date: out.day,
  kind: z.enum(lineKinds),
  description: out.text,
  amount: out.money.meta({ description: 'What the line adds to the balance' }),
  balance: out.money.meta({ description: 'The whole balance after this line, whatever the filters hide' }),
  source: z.enum(lineSources),
  source_id: out.id.meta({ description: 'The row behind the line; for a revision, its assignment or work item' }),
  project_id: out.id.nullable(),
  project_name: out.text.nullable(),
  entry: z
    .object({
      day_type: z.enum(dayTypes),
      overtime_hours: out.count,
      overtime_rate: z.literal(overtimeRates),
      wage_snapshot: out.money,
    })
    .nullable(),
  movement: z
    .object({
      direction: z.enum(directions),
      advance: z.boolean(),
      category: z.enum(expenseCategories).nullable(),
      already_counted: z.boolean().nullable().meta({ description: 'In a cash book' }),
      party_name: out.text.nullable().meta({ description: 'In a cash book: the other party or the other account' }),
      job: out.text.nullable().meta({ description: "In a contractor's statement: the assignment that was paid for" }),
      created_by_name: out.text.nullish().meta({ description: 'In a cash book' }),
      withheld: z
        .boolean()
        .optional()
        .meta({ description: "For its holder: one save's payments, with no party or text, and no row to open" }),
    })
    .nullable(),
  count: z.object({ balance: out.money, created_by_name: out.text.nullable() }).nullable(),
  work_item: z.object({ quantity: out.text, unit: out.text, unit_price: out.money }).nullable(),
});
export type StatementLine = z.output<typeof statementLine>;

const filters = {
  ...paging,
  ...period,
  ...idFilters('source_id', 'project_id'),
  order: z.enum(['oldest', 'newest']).default('oldest'),
  kind: shortText
    .refine((kinds) => kinds.split(',').every(isLineKind), fails('invalid_value'))
    .optional()
    .meta({ description: 'One kind of line, or several with commas between them' }),
  category: z.enum(expenseCategories).optional(),
  search: shortText.optional().meta({
    description: "Words in the description, the other party's name, the project's or the kind's, or an amount",
  }),
};
const query = z.object(filters);
const contractorQuery = z.object({
  ...filters,
  project_id: projectOrNone
    .optional()
    .meta({ description: 'The statement of one given project; `none` for work with no project' }),
});
export type StatementQuery = z.output<typeof contractorQuery>;

const staffTotals = z.object({
  earned: out.money,
  adjusted: out.money,
  paid: out.money,
  full_days: out.count,
  half_days: out.count,
  double_days: out.count,
  absent_days: out.count,
  worked_days: out.count,
  overtime_hours: out.count,
});
const accountTotals = z.object({ money_in: out.money, money_out: out.money });
const contractorTotals = z.object({ agreed: out.money, paid: out.money });
const clientTotals = z.object({ total: out.money, collected: out.money });

export type StaffTotals = z.output<typeof staffTotals>;
export type AccountTotals = z.output<typeof accountTotals>;
export type ContractorTotals = z.output<typeof contractorTotals>;
export type ClientTotals = z.output<typeof clientTotals>;
export type StatementTotals = StaffTotals | AccountTotals | ContractorTotals | ClientTotals;

const standing = z.object({ ...projectShare, ...workDone });
export type Standing = z.output<typeof standing>;

const sides = z.object({ receivable: out.money, received_ahead: out.money });
export type ClientSides = z.output<typeof sides>;

const page = pageOf(statementLine).extend({ opening_balance: out.money, closing_balance: out.money });

/** The balances and `totals` are the whole period's, on every page and under every filter. */
export type Statement<Totals = StatementTotals> = z.output<typeof page> & {
  totals: Totals;
  standing?: Standing | null;
  sides?: ClientSides | null;
};

export interface StatementRoute<Totals = StatementTotals, Query = typeof query> {
  method: 'GET';
  path: `${string}/:id/statement`;
  summary: string;
  access: Access;
  query: Query;
  response: z.ZodType<Statement<Totals>>;
}

const statementOf = <Totals>(
  path: string,
  noun: string,
  access: Access,
  totals: z.ZodType<Totals>,
): StatementRoute<Totals> => ({
  method: 'GET',
  path: `${path}/:id/statement`,
  summary: `Read the statement of ${noun}`,
  access,
  query,
  response: page.extend({ totals }) as z.ZodType<Statement<Totals>>,
});

export const statementRoutes = {
  staff: statementOf('/staff', 'a staff member', viewOrOwn('staff'), staffTotals),
  account: statementOf('/cash-accounts', 'a cash account', orHolder('view', 'cash'), accountTotals),
  contractor: {
    ...statementOf('/contractors', 'a contractor', view('given'), contractorTotals),
    query: contractorQuery,
    response: page.extend({
      totals: contractorTotals,
      standing: standing
        .nullable()
        .meta({ description: 'Of all the work up to the end of the period, on the first page' }),
    }),
  },
  client: {
    ...statementOf('/clients', 'a client', view('taken'), clientTotals),
    response: page.extend({
      totals: clientTotals,
      sides: sides.nullable().meta({
        description:
          'The closing balance as the projects that have money to collect, and the others, on the first page',
      }),
    }),
  },
  project: statementOf('/taken-projects', 'a taken project', view('taken'), clientTotals),
};

const matched = accountTotals.extend({ count: out.count });
export type MatchedTotals = z.output<typeof matched>;

export const bookRoutes = {
  total: route({
    method: 'GET',
    path: '/cash-accounts/:id/total',
    summary: 'Add up the lines of a cash book that its filters keep',
    access: orHolder('view', 'cash'),
    query: query.omit({ limit: true, cursor: true, order: true }),
    response: matched,
  }),
};
