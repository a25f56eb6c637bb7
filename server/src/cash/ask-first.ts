import type { NewMovement } from '@timesheet/domain/cash/contract';
import sql from 'sql-template-tag';
import type { Queries } from '../db/database';
import { Refusal } from '../refusal';

type Added = Pick<NewMovement, 'kind' | 'amount' | 'date' | 'ref_id'>;

/**
 * Refuses a movement that a form may have to ask about, as far as the member can see: one like it, or a count of its day
 * that found a difference. Whether there is a question is the form's to say, so this may refuse too much and never too little.
 */
export async function refuseIfInQuestion(db: Queries, added: Added, accounts: string[]): Promise<void> {
  const { kind, amount, date, ref_id } = added;
  const whose = ref_id ? sql`ref_id = ${ref_id}` : sql`cash_account_id = any (${accounts})`;
  const found = await db.first(sql`
    select from cash_movements where ${whose} and kind = ${kind} and amount = ${amount} and date = ${date}
    union all
    select from cash_count_rows where cash_account_id = any (${accounts}) and date = ${date} and difference <> 0
    limit 1`);
  if (found) throw new Refusal('needs_answer');
}
