import type { Database } from '../db/database';

interface Totals {
  table: string;
  /** With `company_id`, these name one row of totals. */
  keys: string;
  /** Rows to add up, each with what it adds to the totals' columns. */
  sources: { from: string; keys?: string; adds: Record<string, string> }[];
}

const countOf = (condition: string): string => `(${condition})::int`;
const movements = (kind: string): string => `cash_movements where kind = '${kind}'`;
const measured = `(
  select p.company_id, p.amount, a.contractor_id, a.taken_project_id as project_id
  from progress_entries p join assignments a on a.company_id = p.company_id and a.id = p.assignment_id) measured`;
// How payments are shared out over jobs is said only once, so here it is worked out again by the same routine.
const shares = `
  (select company_id, array_agg(id) as ids from contractors group by company_id) payees,
  private.share_payments(company_id, ids, 'infinity')`;
const sharedJobs = `${shares} where job_id is not null`;

// What a count found, less the one before it or the opening balance, less the movements between the two.
const counts = `(
  select c.company_id, c.id, c.cash_account_id, c.date,
         c.balance - coalesce(c.former_balance, a.opening_balance) - (
           select coalesce(sum(cash_effect), 0) from cash_movements m
           where m.company_id = c.company_id and m.cash_account_id = c.cash_account_id and not already_counted
             and m.date between c.former_date and c.date and (m.date, coalesce(early_seq, m.seq)) < (c.date, c.place)
             and (m.date, coalesce(early_seq, m.seq)) > (c.former_date, c.former_place)) as difference
  from (select *, lag(balance) over book as former_balance, lag(date, 1, '-infinity') over book as former_date,
               lag(place, 1, 0) over book as former_place
        from cash_counts window book as (partition by company_id, cash_account_id order by date)) c
  join cash_accounts a on a.company_id = c.company_id and a.id = c.cash_account_id) counts`;

/** Says again, apart from the triggers, what each stored total means. */
export const storedTotals: Totals[] = [
  {
    table: 'staff_totals',
    keys: 'staff_id',
    sources: [
      {
        from: 'timesheet_entries',
        adds: {
          earned: 'amount',
          full_days: countOf("day_type = 'full'"),
          half_days: countOf("day_type = 'half'"),
          double_days: countOf("day_type = 'double'"),
          absent_days: countOf("day_type = 'absent'"),
          overtime_hours: 'overtime_hours',
        },
      },
      { from: 'staff_adjustments', adds: { adjusted: 'effect' } },
      { from: movements('staff_payment'), adds: { paid: '-cash_effect' } },
    ],
  },
  {
    table: 'account_totals',
    keys: 'cash_account_id',
    sources: [
      { from: "cash_movements where direction = 'in'", adds: { money_in: 'amount' } },
      { from: "cash_movements where direction = 'out'", adds: { money_out: 'amount' } },
      { from: 'cash_movements where already_counted', adds: { counted: 'cash_effect' } },
      { from: counts, adds: { money_in: 'greatest(difference, 0)', money_out: 'greatest(-difference, 0)' } },
    ],
  },
  { table: 'count_totals', keys: 'id', sources: [{ from: counts, adds: { difference: 'difference' } }] },
  {
    table: 'book_totals',
    keys: 'cash_account_id, date, kind, direction',
    sources: [
      { from: 'cash_movements', adds: { lines: '1', amount: 'cash_effect' } },
      {
        from: counts,
        keys: "cash_account_id, date, 'count', case when difference < 0 then 'out' else 'in' end",
        adds: { lines: '1', amount: 'difference' },
      },
    ],
  },
  {
    table: 'project_totals',
    keys: 'project_id',
    sources: [
      { from: 'work_items', adds: { total: 'total' } },
      { from: movements('collection'), adds: { collected: 'cash_effect' } },
    ],
  },
  {
    table: 'cost_totals',
    keys: 'project_id, part',
    sources: [
      {
        from: 'timesheet_entries e, entry_shares(project_id, second_project_id, day_type, overtime_hours, amount) share',
        keys: "share.project_id, 'labour'",
        adds: { amount: 'share.amount' },
      },
      { from: "staff_adjustments where kind <> 'opening'", keys: "null, 'labour'", adds: { amount: 'effect' } },
      { from: movements('other_income'), keys: 'project_id, kind', adds: { amount: 'cash_effect' } },
      {
        from: movements('other_expense'),
        keys: "project_id, coalesce(category, 'expenses')",
        adds: { amount: '-cash_effect' },
      },
      {
        from: counts,
        keys: "null, case when difference < 0 then 'expenses' else 'other_income' end",
        adds: { amount: 'abs(difference)' },
      },
    ],
  },
  {
    table: 'contractor_totals',
    keys: 'contractor_id',
    sources: [
      { from: 'assignments', adds: { agreed: 'agreed_amount' } },
      { from: movements('contractor_payment'), adds: { paid: '-cash_effect' } },
      { from: measured, adds: { progress: 'amount' } },
      { from: sharedJobs, adds: { done: 'done', retention: 'retention' } },
    ],
  },
  {
    table: 'job_totals',
    keys: 'assignment_id',
    sources: [
      { from: 'cash_movements where assignment_id is not null', adds: { paid: '-cash_effect' } },
      { from: 'progress_entries', adds: { progress: 'amount' } },
      { from: sharedJobs, keys: 'job_id', adds: { left_to_pay: 'left_to_pay', done: 'done', retention: 'retention' } },
    ],
  },
  {
    table: 'given_item_totals',
    keys: 'work_item_id',
    sources: [{ from: 'assignments where work_item_id is not null', adds: { agreed: 'agreed_amount' } }],
  },
  {
    table: 'given_totals',
    keys: 'contractor_id, project_id',
    sources: [
      {
        from: 'assignments',
        keys: 'contractor_id, taken_project_id',
        adds: {
          agreed: 'agreed_amount',
          jobs: '1',
          jobs_done: countOf("status = 'done'"),
        },
      },
      { from: movements('contractor_payment'), adds: { paid: '-cash_effect', payments: '1' } },
      { from: measured, adds: { progress: 'amount' } },
      {
        from: shares,
        adds: {
          jobs_in_progress: countOf("status = 'in_progress'"),
          left_to_pay: 'left_to_pay',
          paid_ahead: 'paid_ahead',
          done: 'done',
          retention: 'retention',
        },
      },
    ],
  },
];

export const columnsOf = ({ sources }: Totals): string[] => [
  ...new Set(sources.flatMap(({ adds }) => Object.keys(adds))),
];

/** Takes every row away from its stored total. Whatever does not come to zero is a fault. */
function faultsIn(totals: Totals): string {
  const { table, keys, sources } = totals;
  const columns = columnsOf(totals);
  const takenAway = sources.map((source) => {
    const amounts = columns.map((column) => `-(${source.adds[column] ?? 0})`);
    return `union all select company_id, ${source.keys ?? keys}, ${amounts.join()} from ${source.from}`;
  });
  return `
    select concat_ws(' ', '${table}', ${keys}, 'of company', company_id) as fault
    from (select company_id, ${keys}, ${columns.join()} from ${table} ${takenAway.join(' ')}) amounts
    group by company_id, ${keys} having ${columns.map((column) => `sum(${column}) <> 0`).join(' or ')}`;
}

const halfTransfers = `
  select concat_ws(' ', 'transfer', transfer_pair_id, 'of company', company_id) from ${movements('transfer')}
  group by company_id, transfer_pair_id having count(*) <> 2 or sum(cash_effect) <> 0`;

/** Names each stored total that differs from its rows, and each transfer whose legs do not match. */
export async function recount(database: Database): Promise<string[]> {
  const query = [...storedTotals.map(faultsIn), halfTransfers].join(' union all ');
  const faults = await database.connect((db) => db.script<{ fault: string }>(query));
  return faults.map(({ fault }) => fault);
}
