import * as z from 'zod';
import { orHolder } from '../access/permissions';
import { balance, bulkRows, changeId, id, out } from '../api/fields';
import { idFilters, pageOf, paging, period, route } from '../api/route';
import { repricing } from '../staff/contract';
import { historyEntities } from './tables';

export { historyEntities, type HistoryEntity } from './tables';

const entity = z.enum(historyEntities);
const action = z.enum(['create', 'update', 'delete']);

const side = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.number()), z.null()]))
  .meta({ description: "The row's fields. Money is a decimal string, or null when the member may not see it" });
export type HistorySide = z.output<typeof side>;

const whoAndWhen = {
  at: out.instant,
  changed_by: out.id.nullable(),
  changed_by_name: out.text.nullable(),
  undoes: out.text.nullable().meta({ description: 'The change that this one took back' }),
};

const historyRow = z.object({
  id: out.text,
  change_id: out.text.meta({ description: 'Shared by every row that one request changed' }),
  ...whoAndWhen,
  entity,
  row_id: out.id,
  action,
  before: side.nullable(),
  after: side.nullable(),
  names: z.record(z.string(), out.text).meta({ description: 'The names of the ids in `before` and `after`' }),
});
export type HistoryRow = z.output<typeof historyRow>;

const changePart = z.object({
  entity,
  action,
  count: out.count,
  rows: z.array(historyRow).meta({ description: 'The first two' }),
});
export type ChangePart = z.output<typeof changePart>;

const undoState = z.enum(['possible', 'done']).nullable();

const change = z.object({
  id: out.text,
  ...whoAndWhen,
  parts: z.array(changePart),
  undo: undoState.meta({ description: 'For a change that this member may undo: whether that has been done' }),
  in_the_way: historyRow
    .optional()
    .meta({ description: 'Where a row is no longer as this change left it, which rules out Undo: its latest change' }),
  put_back: undoState.meta({ description: 'The same as `undo` for a deletion, and null for any other change' }),
});
export type Change = z.output<typeof change>;

const balanceMove = z.object({
  type: z.enum(['staff', 'contractor', 'project', 'account', 'count']),
  date: out.day.nullish().meta({ description: "For a count, whose difference moves. Its `name` is the account's" }),
  id: out.id,
  name: out.text,
  before: out.money,
  after: out.money,
});
export type BalanceMove = z.output<typeof balanceMove>;

const repeat = z.object({ name: out.text, date: out.day, amount: out.money });

const staleDays = repricing.omit({ change_id: true });

const undoPreview = z.object({
  items: z.array(balanceMove),
  repeats: z
    .array(repeat)
    .optional()
    .meta({ description: 'Standing payments and expenses that it would repeat, by party or account' }),
  to_reprice: staleDays.optional().meta({ description: 'Saved days that it would leave at another wage' }),
});
export type UndoPreview = z.output<typeof undoPreview>;

const undone = z.object({
  undone: out.count,
  to_reprice: staleDays
    .extend({ change_id: out.text })
    .optional()
    .meta({ description: 'Saved days that are now at another wage. `POST /wages/reprice` takes the `change_id`' }),
});
export type Undone = z.output<typeof undone>;

const undoers = orHolder('edit', 'timesheet', 'staff', 'cash', 'given', 'taken', 'notes');
const readers = orHolder('view', 'timesheet', 'staff', 'cash', 'given', 'taken', 'notes');
const filters = {
  ...paging,
  ...period,
  ...idFilters('row_id', 'staff_id', 'cash_account_id'),
  change_id: changeId.optional(),
  entity: entity.optional(),
  action: z.literal('delete').optional(),
};

export const historyRoutes = {
  list: route({
    method: 'GET',
    path: '/history',
    summary: 'List every changed row, newest first',
    access: readers,
    query: z.object(filters),
    response: pageOf(historyRow),
  }),
  changes: route({
    method: 'GET',
    path: '/history/changes',
    summary: "List one item for each request that changed something, newest first. A person's include their wages",
    access: readers,
    query: z.object(filters),
    response: pageOf(change),
  }),
  undo: route({
    method: 'POST',
    path: '/history/undo',
    summary: 'Take back a save, or put back what was deleted',
    access: undoers,
    body: z.strictObject({
      change_id: changeId,
      expected_balances: bulkRows(z.strictObject({ id, balance })).optional(),
    }),
    response: undone,
  }),
  previewUndo: route({
    method: 'POST',
    path: '/history/undo/preview',
    summary: 'List the balances that an undo would change, without changing them',
    access: undoers,
    body: z.strictObject({ change_id: changeId }),
    response: undoPreview,
  }),
};
