import * as z from 'zod';
import { edit, orHolder, view } from '../access/permissions';
import { balance, bulkRows, day, description, fails, id, name, out, positiveMoney, signedMoney } from '../api/fields';
import { changesTo, crudRoutes, idFilters, pageOf, paging, period, route, shortRows } from '../api/route';
import { accountTypes, directions, expenseCategories, movementKinds } from './rules';

/** Where a count stands in its book. */
export const countPlace = z.object({
  date: out.day,
  place: out.count.meta({ description: "The day's movements with a lower `place` stand before it" }),
  at_day_end: z.boolean().meta({ description: 'It was entered on a later day, and stands after all of its own' }),
  difference: out.money.meta({ description: "Today's difference from the book, negative when cash is short" }),
});
export type CountPlace = z.output<typeof countPlace>;

const account = z.object({
  id: out.id,
  name: out.text,
  type: z.enum(accountTypes),
  opening_balance: out.money,
  active: z.boolean().meta({ description: 'False for a closed account' }),
  added_on: out.day,
  balance: out.money,
  already_counted: out.money.meta({ description: 'What the movements that the opening balance includes come to' }),
  holder_name: out.text.nullable().meta({ description: 'Who holds it. Empty for an invitation without a name' }),
  last_count: countPlace.nullable(),
  version: out.count,
});
export type CashAccount = z.output<typeof account>;

const accountFields = {
  name,
  type: z.enum(accountTypes),
  opening_balance: signedMoney.optional(),
  active: z.boolean().optional(),
};

export const accountRoutes = crudRoutes({
  path: '/cash-accounts',
  noun: 'a cash account',
  readers: orHolder('view', 'cash'),
  writers: edit('cash'),
  row: account,
  filters: {},
  create: z.strictObject(accountFields),
  update: changesTo(accountFields),
});

const movement = z.object({
  id: out.id,
  cash_account_id: out.id,
  direction: z.enum(directions),
  amount: out.money,
  date: out.day,
  kind: z.enum(movementKinds),
  ref_id: out.id.nullable(),
  party_name: out.text.nullable(),
  project_id: out.id.nullable(),
  assignment_id: out.id.nullable(),
  transfer_pair_id: out.id.nullable(),
  other_account_id: out.id.nullable(),
  description: out.text,
  already_counted: z.boolean(),
  advance: z.boolean(),
  category: z.enum(expenseCategories).nullable(),
  other_counted: z.boolean().meta({ description: "For a transfer: the other leg's `already_counted`" }),
  before_count: z.boolean(),
  place: out.count.meta({ description: "Its order among the day's lines of its cash book" }),
  created_by: out.id.nullable(),
  created_by_name: out.text.nullable(),
  version: out.count,
});
export type Movement = z.output<typeof movement>;

const beforeCount = z
  .boolean()
  .optional()
  .meta({ description: 'Stands before a count of its own day that was saved earlier' });

const askFirst = z
  .boolean()
  .optional()
  .meta({ description: 'Refuses it if one like it stands, or if a count of its day found a difference' });

const movementFields = {
  cash_account_id: id,
  direction: z.enum(directions),
  amount: positiveMoney,
  date: day,
  kind: z.enum(movementKinds),
  ref_id: id.nullish().meta({ description: 'The person, the contractor or, for a collection, the taken project' }),
  project_id: id.nullish(),
  assignment_id: id.nullish(),
  description,
  already_counted: z.boolean().optional().meta({ description: "The account's opening balance already includes it" }),
  advance: z.boolean().optional().meta({ description: 'Labels a payment or collection, and changes no figure' }),
  category: z.enum(expenseCategories).nullish(),
  before_count: beforeCount,
  expected_balance: balance.optional().meta({ description: "The party's whole balance as the form saw it" }),
  expected_earned: balance
    .optional()
    .meta({ description: "With `expected_balance`: the person's `earned` then. New days then refuse nothing" }),
};
const newMovement = z.strictObject({
  ...movementFields,
  kept_at: z.iso
    .datetime({ offset: true })
    .optional()
    .meta({ description: 'When it was kept on a device. It stands before a count of its day that was made since' }),
});
export type NewMovement = z.output<typeof newMovement>;

const savedMovements = z.object({
  items: z.array(movement),
  change_id: out.text.meta({ description: 'Undoes this save' }),
});

export const movementRoutes = {
  ...crudRoutes({
    path: '/cash-movements',
    noun: 'a cash movement',
    readers: orHolder('view', 'cash'),
    writers: orHolder('edit', 'cash'),
    row: movement,
    filters: {
      ...idFilters('cash_account_id', 'ref_id', 'project_id', 'assignment_id', 'transfer_pair_id', 'other_account_id'),
      kind: z.enum(movementKinds).optional(),
      amount: positiveMoney.optional(),
      ...period,
    },
    create: newMovement.extend({ ask_first: askFirst }),
    update: changesTo({
      ...movementFields,
      other_account_id: id.meta({ description: "For a transfer: the other leg's account" }),
    }),
  }),
  createMany: route({
    method: 'POST',
    path: '/cash-movements/bulk',
    summary: 'Add many movements, all or nothing',
    access: orHolder('edit', 'cash'),
    body: z.strictObject({
      movements: bulkRows(newMovement),
      up_to: day.optional().meta({ description: 'Makes these staff payments a pay day with this cut-off' }),
    }),
    response: savedMovements.extend({ pay_run_id: out.id.optional() }),
    creates: true,
  }),
  transfer: route({
    method: 'POST',
    path: '/transfers',
    summary: 'Move money between two accounts',
    access: edit('cash'),
    body: z
      .strictObject({
        from_account_id: id,
        to_account_id: id,
        amount: positiveMoney,
        date: day,
        description,
        already_counted: z
          .boolean()
          .optional()
          .meta({ description: 'In the opening balance of each account that was added on or after its date' }),
        before_count: beforeCount,
        ask_first: askFirst,
      })
      .refine(
        (transfer) => transfer.from_account_id !== transfer.to_account_id,
        fails('same_account', 'to_account_id'),
      ),
    response: savedMovements,
    creates: true,
  }),
};

const payDayRow = z.object({
  id: out.id.meta({ description: "The person's id" }),
  name: out.text,
  active: z.boolean(),
  balance: out.money,
  to_pay: out.money.meta({
    description: "Earned and adjusted up to the day, less every payment so far, between zero and today's balance",
  }),
});
export type PayDayRow = z.output<typeof payDayRow>;

export const payDayRoutes = {
  list: route({
    method: 'GET',
    path: '/pay-day',
    summary: 'List what to pay each active person, and each inactive one who is still owed',
    access: view('staff'),
    query: z.object({ ...paging, up_to: day.optional().meta({ description: 'Today, if left out' }) }),
    response: pageOf(payDayRow),
    rowBytes: shortRows,
  }),
};
