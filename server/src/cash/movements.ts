import { randomUUID } from 'node:crypto';
import type { Received } from '@timesheet/domain/api/route';
import type { Movement, movementRoutes, NewMovement } from '@timesheet/domain/cash/contract';
import { isPaymentKind } from '@timesheet/domain/cash/rules';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { latestDateFirst } from '../db/paging';
import { namingRows } from '../db/refusals';
import { Table, type Columns } from '../db/table';
import { Refusal } from '../http/refusal';
import { checkExpectedBalances } from './expected-balances';

type Changes = Received<typeof movementRoutes.update>['body'];
type Transfer = Received<typeof movementRoutes.transfer>['body'];
type PathTo = (index: number, field: string) => string;

export interface SavedMovements {
  items: Movement[];
  change_id: string;
}

export const movements = new Table<Movement>('cash_movements', 'movement_rows', latestDateFirst);

const bareField: PathTo = (_, field) => field;

/** Spreads `ref_id` over the typed columns that carry the foreign keys. */
function partyColumns(
  { kind, ref_id, project_id, assignment_id }: Pick<NewMovement, 'kind' | 'ref_id' | 'project_id' | 'assignment_id'>,
  pathTo: (field: string) => string,
): Columns {
  if (kind === 'transfer') throw Refusal.at(pathTo('kind'), 'transfer_has_two_legs');
  if (isPaymentKind(kind) !== Boolean(ref_id))
    throw Refusal.at(pathTo('ref_id'), ref_id ? 'not_for_this_kind' : 'required');
  if (kind === 'collection' && project_id && project_id !== ref_id)
    throw Refusal.at(pathTo('project_id'), 'not_for_this_kind');
  return {
    staff_id: kind === 'staff_payment' ? ref_id : null,
    contractor_id: kind === 'contractor_payment' ? ref_id : null,
    project_id: (kind === 'collection' ? ref_id : project_id) ?? null,
    assignment_id: assignment_id ?? null,
  };
}

async function insertMovements(db: Queries, rows: Columns[]): Promise<SavedMovements> {
  const { ids, change_id } = await db.one<{ ids: string[]; change_id: string }>(sql`
    with added as (
      insert into cash_movements (cash_account_id, direction, amount, date, kind, staff_id, contractor_id, project_id,
                                  assignment_id, transfer_pair_id, description)
      select cash_account_id, direction, amount, date, kind, staff_id, contractor_id, project_id,
             assignment_id, transfer_pair_id, coalesce(description, '')
      from json_populate_recordset(null::cash_movements, ${JSON.stringify(rows)})
      returning id)
    select array_agg(id) as ids, current_change() as change_id from added`);
  return { items: await movements.getMany(db, ids), change_id };
}

async function checkedRows(db: Queries, added: NewMovement[], pathTo: PathTo): Promise<Columns[]> {
  const rows = added.map((movement, index) => ({
    ...movement,
    ...partyColumns(movement, (field) => pathTo(index, field)),
  }));
  await checkExpectedBalances(db, added, pathTo);
  return rows;
}

export async function addMovement(db: Queries, added: NewMovement): Promise<Movement> {
  const { items } = await insertMovements(db, await checkedRows(db, [added], bareField));
  return items[0] as Movement;
}

export async function addMovements(db: Queries, added: NewMovement[]): Promise<SavedMovements> {
  const rows = await checkedRows(db, added, (index, field) => `movements.${index}.${field}`);
  return namingRows('movements', added, insertMovements(db, rows));
}

export function addTransfer(
  db: Queries,
  { from_account_id, to_account_id, ...transfer }: Transfer,
): Promise<SavedMovements> {
  const leg = { ...transfer, kind: 'transfer', transfer_pair_id: randomUUID() };
  return insertMovements(db, [
    { ...leg, cash_account_id: from_account_id, direction: 'out' },
    { ...leg, cash_account_id: to_account_id, direction: 'in' },
  ]);
}

async function changeTransfer(db: Queries, leg: Movement, changes: Changes): Promise<Movement> {
  const next = { ...leg, ...changes };
  if (next.kind !== 'transfer') throw Refusal.at('kind', 'transfer_has_two_legs');
  const misplaced = (['ref_id', 'project_id', 'assignment_id'] as const).find((field) => changes[field]);
  if (misplaced) throw Refusal.at(misplaced, 'not_for_this_kind');
  await db.run(sql`
    update cash_movements
    set amount = ${next.amount}, date = ${next.date}, description = ${next.description},
        cash_account_id = case id when ${leg.id} then ${next.cash_account_id}::uuid else ${next.other_account_id} end,
        direction = case when (id = ${leg.id}) = ${next.direction === 'in'} then 'in' else 'out' end
    where transfer_pair_id = ${leg.transfer_pair_id}`);
  return movements.get(db, leg.id);
}

export async function changeMovement(db: Queries, id: string, changes: Changes): Promise<Movement> {
  const current = await movements.getUnchanged(db, id, changes.version);
  if (current.kind === 'transfer') return changeTransfer(db, current, changes);

  const { ref_id = current.ref_id, expected_balance, other_account_id, ...columns } = changes;
  if (other_account_id) throw Refusal.at('other_account_id', 'not_for_this_kind');
  // A collection's project is its party, and follows `ref_id` rather than staying behind.
  const kept =
    current.kind === 'collection' || changes.kind === 'collection' ? { ...current, project_id: null } : current;
  const party = partyColumns({ ...kept, ...columns, ref_id }, (field) => field);
  await checkExpectedBalances(db, [{ ref_id, expected_balance }], bareField);
  return movements.update(db, id, { ...columns, ...party });
}

export async function removeMovement(db: Queries, id: string): Promise<void> {
  const { transfer_pair_id } = await movements.get(db, id);
  if (transfer_pair_id) await db.run(sql`delete from cash_movements where transfer_pair_id = ${transfer_pair_id}`);
  else await movements.remove(db, id);
}
