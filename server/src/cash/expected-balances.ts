import type { NewMovement } from '@timesheet/domain/cash/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';

/** Refuses payments whose amounts were filled in from a balance that has moved since. */
export async function checkExpectedBalances(
  db: Queries,
  movements: readonly Pick<NewMovement, 'ref_id' | 'expected_balance'>[],
  pathTo: (index: number, field: string) => string,
): Promise<void> {
  const parties = movements.flatMap(({ ref_id, expected_balance }) => (ref_id && expected_balance ? [ref_id] : []));
  if (parties.length === 0) return;

  const rows = await db.all<{ id: string; balance: Money | null }>(sql`
    select staff_id as id, balance from staff_totals where staff_id = any (${parties})
    union all select contractor_id, balance from contractor_totals where contractor_id = any (${parties})
    union all select id, balance from taken_project_rows where id = any (${parties})`);
  const balances = new Map(rows.map(({ id, balance }) => [id, balance]));

  const moved = movements.flatMap(({ ref_id, expected_balance }, index) => {
    // A party that is unknown or hidden is refused by the write itself.
    const balance = balances.get(ref_id ?? '');
    return balance && expected_balance && balance !== expected_balance ? [{ index, balance }] : [];
  });
  if (moved.length > 0) {
    throw new Refusal('balance_moved', {
      fields: Object.fromEntries(moved.map(({ index }) => [pathTo(index, 'expected_balance'), 'balance_moved'])),
      params: Object.fromEntries(moved.map(({ index, balance }) => [pathTo(index, 'balance'), balance])),
    });
  }
}
