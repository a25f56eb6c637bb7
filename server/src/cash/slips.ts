import { slipRoutes, type Slip, type SlipLine } from '@timesheet/domain/cash/slips';
import { add, subtract, sum, type Money } from '@timesheet/domain/money/decimal';
import sql from 'sql-template-tag';
import { newestFirst, pageOf, readCursor } from '../db/paging';
import { endpoint, type Endpoint } from '../http/endpoint';
import { Refusal } from '../refusal';

interface SlipRow extends Omit<Slip, 'brought_forward' | 'lines'> {
  brought_forward: Money | null;
  lines: (SlipLine & { presence: -1 | 0 | 1 | null })[];
}

const changes = { '1': 'added', '0': 'changed', '-1': 'deleted' } as const;

/** A slip that starts from no other brings forward all that lies before its lines. */
const slipOf = ({ lines, brought_forward, ...slip }: SlipRow): Slip => ({
  ...slip,
  brought_forward: brought_forward ?? subtract(add(slip.left, slip.amount), sum(lines.map(({ amount }) => amount))),
  lines: lines.map((line) => (line.presence === null ? line : { ...line, late: true, change: changes[line.presence] })),
});

export const slipEndpoints: Endpoint[] = [
  endpoint(slipRoutes.ofRun, async ({ db, id }) => {
    const items = (await db.all<SlipRow>(sql`select * from slips_of_run(${id})`)).map(slipOf);
    const [first] = items.toSorted((a, b) => a.from.localeCompare(b.from));
    if (!first) throw new Refusal('not_found');
    return { from: first.from, to: first.to, items };
  }),

  endpoint(slipRoutes.ofPerson, async ({ db, id, query }) => {
    if (!(await db.first(sql`select from staff where id = ${id}`))) throw new Refusal('not_found');
    const [before = null] = query.cursor ? readCursor(query.cursor, newestFirst) : [];
    const rows = sql`select * from slips_of_person(${id}, ${before}, ${query.limit + 1})`;
    const page = await pageOf<SlipRow>(db, rows, newestFirst, query);
    return { ...page, items: page.items.map(slipOf) };
  }),
];
