import { allows, edit, type Rights } from '@timesheet/domain/access/permissions';
import type { NewMovement } from '@timesheet/domain/cash/contract';
import { hasMoved } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';

type Expectation = Pick<NewMovement, 'ref_id' | 'expected_balance' | 'expected_earned'>;

interface Standing {
  id: string;
  balance: Money;
  earned: Money | null;
}

/** Refuses payments that were decided on a balance that has moved since. */
export async function checkExpectedBalances(
  db: Queries,
  rights: Rights,
  movements: readonly Expectation[],
  pathTo: (index: number, field: string) => string,
): Promise<void> {
  // A refusal would tell a holder whether their guess was right.
  const isChecked = movements.some((movement) => movement.expected_balance ?? movement.expected_earned);
  if (isChecked && !allows(rights, edit('cash'))) throw new Refusal('not_permitted');

  const parties = movements.flatMap(({ ref_id, expected_balance }) => (ref_id && expected_balance ? [ref_id] : []));
  if (parties.length === 0) return;

  const rows = await db.all<Standing>(sql`
    select staff_id as id, balance, earned from staff_totals where staff_id = any (${parties})
    union all select contractor_id, balance, null from contractor_totals where contractor_id = any (${parties})
    union all select id, balance, null from taken_project_rows where id = any (${parties}) and balance is not null`);
  const standings = new Map(rows.map((row) => [row.id, row]));

  const moved = movements.flatMap((movement, index) => {
    // A party that is unknown or hidden is refused by the write itself.
    const standing = standings.get(movement.ref_id ?? '');
    return standing && hasMoved(movement, standing) ? [{ index, ...standing }] : [];
  });
  if (moved.length === 0) return;
  const figures = moved.flatMap(({ index, balance, earned }) => [
    [pathTo(index, 'balance'), balance],
    ...(earned && movements[index]?.expected_earned ? [[pathTo(index, 'earned'), earned]] : []),
  ]);
  throw new Refusal('balance_moved', {
    fields: Object.fromEntries(moved.map(({ index }) => [pathTo(index, 'expected_balance'), 'balance_moved'])),
    params: Object.fromEntries(figures),
  });
}
