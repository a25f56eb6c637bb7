import type { Page } from '@timesheet/domain/api/route';
import { add, subtract, zero, type Money } from '@timesheet/domain/money/decimal';
import type { MatchedTotals, Statement, StatementLine, StatementQuery } from '@timesheet/domain/statements/contract';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queries } from '../db/database';
import { readCursor } from '../db/paging';
import { matching } from '../db/table';
import { Refusal } from '../refusal';
import type { Book, Total } from './books';
import { matchesSearch } from './search';

type Figures<Totals> = Omit<Statement<Totals>, keyof Page<never>>;
type Line = Omit<StatementLine, 'balance' | keyof typeof noFacts> & { seq: string; facts: unknown };

/** A line's facts stand under the name of its source. */
const noFacts = { entry: null, movement: null, count: null, work_item: null };

const orders = {
  oldest: { view: '_oldest_first', by: raw('date, seq'), after: raw('>'), upTo: raw('<=') },
  newest: {
    view: '_newest_first',
    by: raw('date desc, seq desc'),
    after: raw('<'),
    upTo: raw('>='),
  },
};

/** A book's lines that meet a condition, or the first `most` of each subject's. The limit keeps the subject inside the view. */
const linesOf = (book: Book<unknown>, condition: Sql, view = '', most: number | null = null): Sql => sql`
  select line.* from (${book.subjects}) subject (id),
    lateral (select * from ${raw(`${book.module}_statement${view}`)} where subject_id = subject.id
             and ${book.only ?? sql`true`} and ${condition} limit ${most}) line`;

const countedLinesOf = (book: Book<unknown>, condition: Sql): Sql =>
  sql`select *, 1 as lines from (${linesOf(book, condition)}) line`;

/** Rows that add up to the same as the lines, in as few as the book allows. The condition names only dates and kinds. */
const summedLinesOf = (book: Book<unknown>, condition: Sql): Sql =>
  book.days ? sql`select * from (${book.days}) day where ${condition}` : countedLinesOf(book, condition);

/** Works back from the kept totals, so that nothing before the period is read. */
async function periodFigures<Totals>(
  db: Queries,
  book: Book<Totals>,
  { from, to }: StatementQuery,
): Promise<Figures<Totals>> {
  const totals = Object.entries<Total>(book.totals).map(([name, total]) =>
    'money' in total
      ? { name: raw(name), part: total.money, type: raw('numeric(30, 2)::text') }
      : { name: raw(name), part: total.count, type: raw('float8') },
  );
  const sums = (dates: Sql): Sql => sql`
    select coalesce(sum(amount), 0) as change, ${join(totals.map(({ name, part }) => sql`coalesce(sum(${part}), 0) as ${name}`))}
    from (${summedLinesOf(book, dates)}) line`;

  const figures = await db.first<Figures<Totals>>(sql`
    with kept as (${book.kept}),
         since as (${from ? sums(sql`date >= ${from}`) : sql`select *, balance - opening as change from kept`}),
         later as (${sums(to ? sql`date > ${to}` : sql`false`)})
    select (kept.balance - since.change)::numeric(30, 2) as opening_balance,
           (kept.balance - later.change)::numeric(30, 2) as closing_balance,
           json_build_object(${join(totals.map(({ name, type }) => sql`'${name}', (since.${name} - later.${name})::${type}`))}) as totals
    from kept, since, later`);
  if (!figures) throw new Refusal('not_found');
  return figures;
}

type Filters = Omit<StatementQuery, 'limit' | 'cursor' | 'order'>;

const keptBy = ({ from, to, kind, category, search, source_id, project_id }: Filters): Sql =>
  join(
    [
      matching({ from, to, source_id, project_id: project_id === 'none' ? undefined : project_id }),
      kind && sql`kind in (${join([...new Set(kind.split(','))])})`,
      category && sql`kind = 'other_expense' and facts ->> 'category' = ${category}`,
      search && matchesSearch(search),
    ].filter((condition) => typeof condition === 'object'),
    ' and ',
  );

/** Apart from the page, which would otherwise wait for every line of the period to be read. */
export async function readMatchedTotals(db: Queries, book: Book<unknown>, filters: Filters): Promise<MatchedTotals> {
  const { from, to, kind, ...others } = filters;
  const rowsOf = Object.values(others).some(Boolean) ? countedLinesOf : summedLinesOf;
  const totals = await db.first<MatchedTotals>(sql`
    select matched.* from (${book.kept}) kept, (
      select coalesce(sum(lines), 0)::int as count, coalesce(sum(amount) filter (where amount > 0), 0.00) as money_in,
             coalesce(-sum(amount) filter (where amount < 0), 0.00) as money_out
      from (${rowsOf(book, keptBy(filters))}) line) matched`);
  if (!totals) throw new Refusal('not_found');
  return totals;
}

/** The page's lines and one more, if there is one. */
function findLines(db: Queries, book: Book<unknown>, query: StatementQuery): Promise<Line[]> {
  const { cursor, limit } = query;
  const { view, by, after } = orders[query.order];
  const conditions = [
    keptBy(query),
    ...(cursor ? [sql`(date, seq) ${after} (${join(readCursor(cursor, { by: ['date', 'seq'] }))})`] : []),
  ];
  // A search passes over many lines, so it works out the facts of only those that it finds.
  const facts = query.search
    ? sql`(select facts from ${raw(book.module)}_statement where subject_id = line.subject_id
           and date = line.date and seq = line.seq and id = line.id limit 1)`
    : sql`facts`;
  return db.all(sql`
    select id, date, seq, kind, description, amount, source, source_id, project_id,
           (select name from taken_projects p where p.id = line.project_id) as project_name, ${facts} as facts
    from (${linesOf(book, join(conditions, ' and '), view, limit + 1)} order by ${by} limit ${limit + 1}) line
    order by ${by}`);
}

/** For each line, the sum of every line from the period's edge through it, also those that a filter hides. */
async function runningSums(db: Queries, book: Book<unknown>, query: StatementQuery, lines: Line[]): Promise<Money[]> {
  const last = lines.at(-1);
  if (!last) return [];
  const { from, to, limit: _limit, order: _order, ...hiding } = query;
  // A first page without filters has every such line itself.
  let sum = zero;
  if (!Object.values(hiding).some(Boolean)) return lines.map(({ amount }) => (sum = add(sum, amount)));

  const { by, upTo } = orders[query.order];
  const period = matching({ from, to });
  const dates = sql`select unnest(${[...new Set(lines.map(({ date }) => date))]}::date[])`;
  // Only a day that has a line on the page needs its own lines read.
  const amounts = book.days
    ? sql`select id, date, seq, amount from (${dates}) shown (day), lateral (${linesOf(book, sql`date = shown.day`)}) line
          union all
          select null, date, null, sum(amount) from (${book.days}) day
          where ${period} and date ${upTo} ${last.date} group by date having date not in (${dates})`
    : linesOf(book, sql`${period} and (date, seq) ${upTo} (${last.date}, ${last.seq})`);
  // `is true` makes it a look-up in a hash, where a join would compare every line with each on the page.
  const rows = await db.all<{ sum: Money }>(sql`
    select sum from (
      select id, date, seq, sum(amount) over (order by ${by} rows unbounded preceding) from (${amounts}) line) running
    where (id in (select unnest(${lines.map(({ id }) => id)}::uuid[]))) is true
    order by ${by}`);
  return rows.map(({ sum }) => sum);
}

export async function readStatement<Totals>(
  db: Queries,
  book: Book<Totals>,
  query: StatementQuery,
): Promise<Statement<Totals>> {
  if (query.from && query.to && query.to < query.from) throw Refusal.at('to', 'ends_before_start');
  const figures = await periodFigures(db, book, query);
  const found = await findLines(db, book, query);
  const lines = found.slice(0, query.limit);
  const sums = await runningSums(db, book, query, lines);

  const balanceAfter = ({ amount }: Line, sum: Money): Money =>
    query.order === 'oldest' ? add(figures.opening_balance, sum) : add(subtract(figures.closing_balance, sum), amount);
  const last = found.length > lines.length && lines.at(-1);
  return {
    ...figures,
    items: lines.map((line, index) =>
      Object.assign(line, noFacts, { [line.source]: line.facts, balance: balanceAfter(line, sums[index] as Money) }),
    ),
    next_cursor: last ? `${last.date}_${last.seq}` : null,
  };
}
