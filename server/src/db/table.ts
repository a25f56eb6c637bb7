import type { AnswerOf, Only, Page, Route } from '@timesheet/domain/api/route';
import pg from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Refusal } from '../refusal';
import type { Queries } from './database';
import { oldestFirst, pageOf, type Order, type PageRequest } from './paging';
import type { Relations } from './relations';

/** Column names with their values. One that is `undefined` is left out. */
export type Columns = Record<string, unknown>;

const identifier = (name: string): Sql => raw(pg.escapeIdentifier(name));
const given = (columns: Columns): [string, unknown][] =>
  Object.entries(columns).filter(([, value]) => value !== undefined);

/** Each filter matches the column of its name, except that `from` and `to` bound `date`. */
export function matching(filters: Columns): Sql {
  const conditions = given(filters).map(([name, value]) =>
    name === 'from'
      ? sql`date >= ${value}`
      : name === 'to'
        ? sql`date <= ${value}`
        : sql`${identifier(name)} = ${value}`,
  );
  return join([sql`true`, ...conditions], ' and ');
}

/** A filter where `none` asks for the rows that have no value, such as those with no project. */
export const holds = (column: string, value: unknown): Sql =>
  value === undefined ? sql`true` : value === 'none' ? sql`${raw(column)} is null` : sql`${raw(column)} = ${value}`;

export type RowOf<R> = AnswerOf<R> extends Page<infer Row> ? Row : AnswerOf<R>;
export type ViewWith<Field> = {
  [Name in keyof Relations]: [Field] extends [Relations[Name]] ? Name : never;
}[keyof Relations];

export type Filter<View extends keyof Relations> =
  Relations[View] | keyof PageRequest | ('date' extends Relations[View] ? 'from' | 'to' : never);

/**
 * A table that is written directly and read through a view that has the API's shape. Policies pick the company.
 * The route gives the type of a row: its answer, or an item of its page.
 */
export class Table<R extends Route, Name extends keyof Relations, View extends ViewWith<keyof RowOf<R>>> {
  private readonly table: Sql;
  private readonly view: Sql;

  constructor(
    _route: R,
    table: Name,
    view: View,
    private readonly order: Order = oldestFirst,
  ) {
    this.table = identifier(table);
    this.view = identifier(view);
  }

  list<Query extends PageRequest>(db: Queries, query: Only<Query, Filter<View>>): Promise<Page<RowOf<R>>> {
    const { limit, cursor, ...filters }: PageRequest = query;
    return pageOf(db, sql`select * from ${this.view} where ${matching(filters)}`, this.order, { limit, cursor });
  }

  async get(db: Queries, id: string): Promise<RowOf<R>> {
    const row = await db.first<RowOf<R>>(sql`select * from ${this.view} where id = ${id}`);
    if (!row) throw new Refusal('not_found');
    return row;
  }

  /** In the order that they were first saved. */
  getMany(db: Queries, ids: readonly string[]): Promise<RowOf<R>[]> {
    return db.all(sql`select * from ${this.view} where id = any (${ids}) order by seq`);
  }

  async insert<Given extends Columns>(db: Queries, columns: Only<Given, Relations[Name]>): Promise<string> {
    const values = given(columns);
    const { id } = await db.one<{ id: string }>(sql`
      insert into ${this.table} (${join(values.map(([name]) => identifier(name)))})
      values (${join(values.map(([, value]) => value))}) returning id`);
    return id;
  }

  async create<Given extends Columns>(db: Queries, columns: Only<Given, Relations[Name]>): Promise<RowOf<R>> {
    return this.get(db, await this.insert<Given>(db, columns));
  }

  /** The row, unless it has changed since the sender saw `version`. The company's lock keeps it so until commit. */
  async getUnchanged(db: Queries, id: string, version: unknown): Promise<RowOf<R>> {
    const current = await this.get(db, id);
    if (version !== undefined && (current as Columns).version !== version) {
      throw new Refusal('stale_version', { current });
    }
    return current;
  }

  /** An `effective_date` is not written: it tells the triggers from which day the other columns hold. */
  async update<Given extends Columns>(
    db: Queries,
    id: string,
    changed: Only<Given, Relations[Name]>,
  ): Promise<RowOf<R>> {
    const { version, effective_date, ...columns }: Columns = changed;
    await this.getUnchanged(db, id, version);
    if (effective_date)
      await db.run(sql`select date_changes(${effective_date}, ${given(columns).map(([name]) => name)})`);
    const changes = given(columns).map(([name, value]) => sql`${identifier(name)} = ${value}`);
    const count = await db.run(
      sql`update ${this.table} set ${join([...changes, sql`version = version`])} where id = ${id}`,
    );
    if (count === 0) throw new Refusal('not_permitted');
    return this.get(db, id);
  }

  async remove(db: Queries, id: string, version?: number): Promise<void> {
    await this.getUnchanged(db, id, version);
    if ((await db.run(sql`delete from ${this.table} where id = ${id}`)) === 0) throw new Refusal('not_permitted');
  }
}
