import type { Page } from '@timesheet/domain/api/route';
import pg from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import { Refusal } from '../refusal';
import type { Queries } from './database';
import { oldestFirst, pageOf, type Order, type PageRequest } from './paging';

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

/** A table that is written directly and read through a view that has the API's shape. Policies pick the company. */
export class Table<Row extends { id: string }> {
  private readonly table: Sql;
  private readonly view: Sql;

  constructor(
    table: string,
    view: string = table,
    private readonly order: Order = oldestFirst,
  ) {
    this.table = identifier(table);
    this.view = identifier(view);
  }

  list(db: Queries, { limit, cursor, ...filters }: PageRequest & Columns): Promise<Page<Row>> {
    return pageOf(db, sql`select * from ${this.view} where ${matching(filters)}`, this.order, { limit, cursor });
  }

  async get(db: Queries, id: string): Promise<Row> {
    const row = await db.first<Row>(sql`select * from ${this.view} where id = ${id}`);
    if (!row) throw new Refusal('not_found');
    return row;
  }

  /** In the order that they were first saved. */
  getMany(db: Queries, ids: readonly string[]): Promise<Row[]> {
    return db.all(sql`select * from ${this.view} where id = any (${ids}) order by seq`);
  }

  async insert(db: Queries, columns: Columns): Promise<string> {
    const values = given(columns);
    const { id } = await db.one<{ id: string }>(sql`
      insert into ${this.table} (${join(values.map(([name]) => identifier(name)))})
      values (${join(values.map(([, value]) => value))}) returning id`);
    return id;
  }

  async create(db: Queries, columns: Columns): Promise<Row> {
    return this.get(db, await this.insert(db, columns));
  }

  /** The row, unless it has changed since the sender saw `version`. The company's lock keeps it so until commit. */
  async getUnchanged(db: Queries, id: string, version: unknown): Promise<Row> {
    const current = await this.get(db, id);
    if (version !== undefined && 'version' in current && current.version !== version) {
      throw new Refusal('stale_version', { current });
    }
    return current;
  }

  async update(db: Queries, id: string, { version, ...columns }: Columns): Promise<Row> {
    await this.getUnchanged(db, id, version);
    const changes = given(columns).map(([name, value]) => sql`${identifier(name)} = ${value}`);
    const changed = await db.run(
      sql`update ${this.table} set ${join([...changes, sql`version = version`])} where id = ${id}`,
    );
    if (changed === 0) throw new Refusal('not_permitted');
    return this.get(db, id);
  }

  async remove(db: Queries, id: string): Promise<void> {
    await this.get(db, id);
    if ((await db.run(sql`delete from ${this.table} where id = ${id}`)) === 0) throw new Refusal('not_permitted');
  }
}
