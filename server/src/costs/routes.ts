import { allows, view } from '@timesheet/domain/access/permissions';
import type { Received } from '@timesheet/domain/api/route';
import {
  costModules,
  costRoutes,
  type CostLine,
  type CostPart,
  type ProjectCosts,
} from '@timesheet/domain/costs/contract';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { latestDateFirst, oldestFirst, pageOf, readCursor } from '../db/paging';
import { holds } from '../db/table';
import { endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

type LinesQuery = Received<typeof costRoutes.lines>['query'];

const staffName = sql`(select name from staff s where s.id = staff_id) as name`;

// Each branch has its own limit, or every day of the project would be sorted and priced for one page.
const daysOn = ({ project_id, party_id, limit, cursor }: LinesQuery, column: string): Sql => sql`
  select id, date, seq, staff_id as party_id, ${staffName},
         coalesce((select n.note from entry_notes n where n.id = e.id), '') as description,
         (select share.amount
          from priced_entries p, entry_shares(p.project_id, p.second_project_id, p.day_type, p.overtime_hours, p.amount) share
          where p.id = e.id and ${holds('share.project_id', project_id)}) as amount
  from (select id, date, seq, staff_id from timesheet_entries
        where ${holds(column, project_id)} and ${holds('staff_id', party_id)}
          and ${cursor ? sql`(date, seq) < (${join(readCursor(cursor, latestDateFirst))})` : sql`true`}
        order by date desc, seq desc limit ${limit + 1}) e`;

const bonuses = sql`
  select id, date, seq, staff_id, ${staffName}, description, effect from staff_adjustments where kind <> 'opening'`;

const movements = (kind: string, amount: string, { project_id, category }: LinesQuery): Sql => sql`
  select id, date, seq, null::uuid as party_id, null as name, description, ${raw(amount)} as amount from cash_movements
  where kind = '${raw(kind)}' and ${holds('project_id', project_id)} and ${holds('category', category)}`;

/** What counts found over, or with a `sign` of -1 short, has no project and no category. */
const differences = (sign: 1 | -1, { project_id, category = 'none' }: LinesQuery): Sql => sql`
  select id, date, count_seq, null, (select name from cash_accounts a where a.id = cash_account_id), '', abs(difference)
  from count_totals where sign(difference) = ${sign} and ${project_id === 'none' && category === 'none'}`;

const linesOf: Record<CostPart, (query: LinesQuery) => Sql> = {
  labour: (query) =>
    sql`${daysOn(query, 'project_id')} union all ${query.project_id === 'none' ? bonuses : daysOn(query, 'second_project_id')}`,
  contractors: ({ project_id }) => sql`
    select id, date, seq, contractor_id as party_id, (select name from contractors c where c.id = contractor_id) as name,
           description, agreed_amount as amount
    from assignments where ${holds('taken_project_id', project_id)}`,
  other_income: (query) => sql`${movements('other_income', 'cash_effect', query)} union all ${differences(1, query)}`,
  expenses: (query) => sql`${movements('other_expense', '-cash_effect', query)} union all ${differences(-1, query)}`,
};

export const costEndpoints: Endpoint[] = [
  endpoint(costRoutes.list, ({ db, query }) =>
    pageOf<ProjectCosts>(
      db,
      sql`select * from project_cost_rows where ${holds('project_id', query.project_id)}`,
      oldestFirst,
      query,
    ),
  ),
  endpoint(costRoutes.lines, async ({ db, caller, query }) => {
    if (!allows(caller, view(costModules[query.part]))) throw new Refusal('not_permitted');
    const lines = sql`select * from (${linesOf[query.part](query)}) lines where ${holds('party_id', query.party_id)}`;
    return pageOf<CostLine>(db, lines, latestDateFirst, query);
  }),
];
