import { randomUUID } from 'node:crypto';
import type { Rights } from '@timesheet/domain/access/permissions';
import type { Received } from '@timesheet/domain/api/route';
import type { Day } from '@timesheet/domain/calendar/dates';
import { movementRoutes, type Movement, type NewMovement } from '@timesheet/domain/cash/contract';
import { isPaymentKind, type PaymentKind } from '@timesheet/domain/cash/rules';
import sql from 'sql-template-tag';
import type { Caller } from '../db/as-member';
import type { Queries } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { namingUnknownIds, type Link } from '../db/links';
import { latestDateFirst } from '../db/paging';
import { namingRows } from '../db/refusals';
import { Table } from '../db/table';
import { Refusal } from '../refusal';
import { refuseIfInQuestion } from './ask-first';
import { placeKept } from './counts';
import { checkExpectedBalances } from './expected-balances';
import { payRuns } from './pay-runs';

type Single = Received<typeof movementRoutes.create>['body'];
type Changes = Received<typeof movementRoutes.update>['body'];
type Bulk = Received<typeof movementRoutes.createMany>['body'];
type Transfer = Received<typeof movementRoutes.transfer>['body'];
type Party = Pick<NewMovement, 'kind' | 'ref_id' | 'project_id' | 'assignment_id'>;
type PartyColumns = Record<'staff_id' | 'contractor_id' | 'project_id' | 'assignment_id', string | null>;
type MovementRow = Omit<NewMovement, 'ref_id' | 'expected_balance' | 'expected_earned' | 'kept_at'> &
  Partial<Record<keyof PartyColumns | 'transfer_pair_id' | 'pay_run_id', string | null>>;
type PathTo = (index: number, field: string) => string;

export interface SavedMovements {
  items: Movement[];
  change_id: string;
  pay_run_id?: string;
}

export const movements = new Table(movementRoutes.list, 'cash_movements', 'movement_rows', latestDateFirst);

const bareField: PathTo = (_, field) => field;

const partyColumnOf = {
  staff_payment: 'staff_id',
  contractor_payment: 'contractor_id',
  collection: 'project_id',
} as const satisfies Record<PaymentKind, string>;

function linksOf(movement: Party & { cash_account_id: string }, pathTo: (field: string) => string): Link[] {
  const { kind, ref_id } = movement;
  const party = isPaymentKind(kind) ? partyColumnOf[kind] : undefined;
  const links = (['cash_account_id', 'project_id', 'assignment_id'] as const)
    .filter((column) => column !== party)
    .map((column): Link => ({ column, id: movement[column], path: pathTo(column) }));
  return party ? [...links, { column: party, id: ref_id, path: pathTo('ref_id') }] : links;
}

/** Spreads `ref_id` over the typed columns that carry the foreign keys. */
function partyColumns(
  { kind, ref_id, project_id, assignment_id }: Party,
  pathTo: (field: string) => string,
): PartyColumns {
  if (kind === 'transfer') throw Refusal.at(pathTo('kind'), 'transfer_has_two_legs');
  if (isPaymentKind(kind) !== Boolean(ref_id))
    throw Refusal.at(pathTo('ref_id'), ref_id ? 'not_for_this_kind' : 'required');
  if (kind === 'collection' && project_id && project_id !== ref_id)
    throw Refusal.at(pathTo('project_id'), 'not_for_this_kind');
  if (assignment_id && kind !== 'contractor_payment') throw Refusal.at(pathTo('assignment_id'), 'not_for_this_kind');
  return {
    staff_id: null,
    contractor_id: null,
    project_id: project_id ?? null,
    assignment_id: assignment_id ?? null,
    ...(isPaymentKind(kind) && { [partyColumnOf[kind]]: ref_id }),
  };
}

/** The database refuses these too, but cannot tell which row of a bulk save it was. */
function checkLabels({ kind, advance, category }: NewMovement, pathTo: (field: string) => string): void {
  if (advance && !isPaymentKind(kind)) throw Refusal.at(pathTo('advance'), 'not_for_this_kind');
  if (category && kind !== 'other_expense') throw Refusal.at(pathTo('category'), 'not_for_this_kind');
}

async function insertMovements(db: Queries, rows: MovementRow[]): Promise<SavedMovements> {
  const { ids, change_id } = await insertRows(db, 'cash_movements', rows);
  return { items: await movements.getMany(db, ids), change_id };
}

async function checkAndInsert(
  db: Queries,
  rights: Rights,
  added: NewMovement[],
  pathTo: PathTo,
  insert: (rows: MovementRow[]) => Promise<SavedMovements>,
): Promise<SavedMovements> {
  const rows = (await placeKept(db, added)).map((movement, index) => {
    checkLabels(movement, (field) => pathTo(index, field));
    const { ref_id: _party, expected_balance: _balance, expected_earned: _earned, ...columns } = movement;
    return Object.assign(
      columns,
      partyColumns(movement, (field) => pathTo(index, field)),
    );
  });
  await checkExpectedBalances(db, rights, added, pathTo);
  const links = added.flatMap((movement, index) => linksOf(movement, (field) => pathTo(index, field)));
  return namingUnknownIds(db, links, () => insert(rows));
}

export async function addMovement(db: Queries, rights: Rights, { ask_first, ...added }: Single): Promise<Movement> {
  const { items } = await checkAndInsert(db, rights, [added], bareField, async (rows) => {
    // After the balance's check, or its user would be asked again with the fresh one.
    if (ask_first) await refuseIfInQuestion(db, added, [added.cash_account_id]);
    return insertMovements(db, rows);
  });
  return items[0] as Movement;
}

export async function addMovements(
  db: Queries,
  caller: Caller,
  { movements: added, up_to }: Bulk,
): Promise<SavedMovements> {
  const pathTo: PathTo = (index, field) => `movements.${index}.${field}`;
  const stray = added.findIndex(({ kind, direction }) => kind !== 'staff_payment' || direction !== 'out');
  if (up_to && stray >= 0) throw Refusal.at(pathTo(stray, 'kind'), 'not_for_this_kind');
  if (up_to && up_to > caller.today) throw Refusal.at('up_to', 'future_date');
  const pay_run_id = up_to && (await payRuns.insert(db, { up_to }));
  const saved = await checkAndInsert(db, caller, added, pathTo, (rows) =>
    namingRows(
      'movements',
      added,
      insertMovements(
        db,
        rows.map((row) => Object.assign(row, { pay_run_id })),
      ),
    ),
  );
  return { ...saved, pay_run_id };
}

const accountLinks = (ids: Record<string, string | undefined>): Link[] =>
  Object.entries(ids).map(([path, id]) => ({ column: 'cash_account_id', id, path }));

/** The accounts that a transfer is already counted in. If it can be in neither, the database says why. */
async function countedIn(db: Queries, isCounted: boolean | undefined, ids: string[], date: Day): Promise<string[]> {
  if (!isCounted) return [];
  const newer = await db.all<{ id: string }>(
    sql`select id from cash_accounts where id = any (${ids}) and added_on >= ${date}`,
  );
  return newer.length > 0 ? newer.map(({ id }) => id) : ids;
}

export async function addTransfer(
  db: Queries,
  { from_account_id, to_account_id, already_counted, ask_first, ...transfer }: Transfer,
): Promise<SavedMovements> {
  const counted = await countedIn(db, already_counted, [from_account_id, to_account_id], transfer.date);
  const leg = { ...transfer, kind: 'transfer', transfer_pair_id: randomUUID() } as const;
  if (ask_first) await refuseIfInQuestion(db, leg, [from_account_id, to_account_id]);
  const legs: MovementRow[] = [
    { ...leg, cash_account_id: from_account_id, direction: 'out', already_counted: counted.includes(from_account_id) },
    { ...leg, cash_account_id: to_account_id, direction: 'in', already_counted: counted.includes(to_account_id) },
  ];
  return namingUnknownIds(db, accountLinks({ from_account_id, to_account_id }), () => insertMovements(db, legs));
}

/** What an edit of a transfer may hold. Any other field is refused rather than passed over. */
const transferFields: string[] = [
  'kind',
  'amount',
  'date',
  'description',
  'direction',
  'cash_account_id',
  'other_account_id',
  'already_counted',
  'before_count',
  'version',
  'expected_balance',
  'expected_earned',
] satisfies (keyof Changes)[];

async function changeTransfer(db: Queries, leg: Movement, changes: Changes): Promise<Movement> {
  const next = { ...leg, ...changes };
  if (next.kind !== 'transfer') throw Refusal.at('kind', 'transfer_has_two_legs');
  const [misplaced] = Object.entries(changes).find(([field, value]) => value && !transferFields.includes(field)) ?? [];
  if (misplaced) throw Refusal.at(misplaced, 'not_for_this_kind');
  const { cash_account_id, other_account_id } = changes;
  const isCounted = changes.already_counted ?? (leg.already_counted || leg.other_counted);
  const accounts = [next.cash_account_id, next.other_account_id].filter((id) => id !== null);
  const counted = await countedIn(db, isCounted, accounts, next.date);
  const account = sql`case id when ${leg.id} then ${next.cash_account_id}::uuid else ${next.other_account_id} end`;
  const update = sql`
    update cash_movements
    set amount = ${next.amount}, date = ${next.date}, description = ${next.description},
        cash_account_id = ${account}, already_counted = ${account} = any (${counted}), before_count = ${next.before_count},
        direction = case when (id = ${leg.id}) = ${next.direction === 'in'} then 'in' else 'out' end
    where transfer_pair_id = ${leg.transfer_pair_id}`;
  const changed = await namingUnknownIds(db, accountLinks({ cash_account_id, other_account_id }), () => db.run(update));
  if (changed === 0) throw new Refusal('not_permitted');
  return movements.get(db, leg.id);
}

export async function changeMovement(db: Queries, rights: Rights, id: string, changes: Changes): Promise<Movement> {
  const current = await movements.getUnchanged(db, id, changes.version);
  if (current.kind === 'transfer') return changeTransfer(db, current, changes);

  const { ref_id = current.ref_id, expected_balance, expected_earned, other_account_id, ...columns } = changes;
  if (other_account_id) throw Refusal.at('other_account_id', 'not_for_this_kind');
  // A collection's project is its party, and follows `ref_id` rather than staying behind.
  const kept =
    current.kind === 'collection' || changes.kind === 'collection' ? { ...current, project_id: null } : current;
  const next = { ...kept, ...columns, ref_id };
  const party = partyColumns(next, (field) => field);
  await checkExpectedBalances(db, rights, [{ ref_id, expected_balance, expected_earned }], bareField);
  const links = linksOf(next, (field) => field);
  // Labels stay behind when the kind changes.
  const unlabelled = next.kind !== current.kind && { advance: false, category: null };
  return namingUnknownIds(db, links, () => movements.update(db, id, { ...unlabelled, ...columns, ...party }));
}

export async function removeMovement(db: Queries, id: string, version?: number): Promise<void> {
  const { transfer_pair_id } = await movements.getUnchanged(db, id, version);
  if (!transfer_pair_id) return movements.remove(db, id);
  const deleted = await db.run(sql`delete from cash_movements where transfer_pair_id = ${transfer_pair_id}`);
  if (deleted === 0) throw new Refusal('not_permitted');
}
