import pg from 'pg';

/** How much of a query's result may be read. */
export interface Bound {
  /** How many rows are asked for at a time, and so how far past the bound the reading can go. */
  step: number;
  allows(bytes: number, rows: number): boolean;
}

export class PastBound extends Error {
  constructor(readonly rowsAllowed: number) {
    super(`A result outgrew its bound after ${rowsAllowed} rows.`);
  }
}

interface DataRow {
  fields: unknown[];
  length: number;
}

/** What `pg` calls on a query as the server's messages arrive, which its types leave out. */
interface Listener extends pg.Submittable {
  handleDataRow(row: DataRow): void;
  handlePortalSuspended(connection: pg.Connection): void;
  handleError(error: Error, connection: pg.Connection): void;
}
type Done = (error: Error | null, result: pg.QueryResult) => void;
const Query = pg.Query as unknown as new (config: pg.QueryConfig & { rows: number }, done: Done) => Listener;

/** Like `pg-cursor`, which cannot use a prepared statement. Rows that are never asked for are never worked out. */
class SteppedQuery extends Query {
  rowsAllowed = 0;
  isCut = false;
  private bytes = 0;

  constructor(
    config: pg.QueryConfig,
    private readonly bound: Bound,
    done: Done,
  ) {
    super({ ...config, rows: bound.step }, done);
  }

  override handleDataRow(row: DataRow): void {
    if (this.isCut) return;
    // JSON can make a text six times as long, which a page of short rows still has room for.
    this.bytes += row.length < 500 ? row.length : Buffer.byteLength(JSON.stringify(row.fields));
    this.isCut = !this.bound.allows(this.bytes, this.rowsAllowed + 1);
    if (this.isCut) return;
    this.rowsAllowed++;
    super.handleDataRow(row);
  }

  override handlePortalSuspended(connection: pg.Connection): void {
    if (this.isCut) connection.sync();
    else super.handlePortalSuspended(connection);
  }

  override handleError(error: Error, connection: pg.Connection): void {
    // After an error the server waits for this, and `pg` leaves it out when it reads in steps.
    if (error instanceof pg.DatabaseError) connection.sync();
    super.handleError(error, connection);
  }
}

/** For use in a transaction, which goes on after a `PastBound`. */
export const queryWithin = (client: pg.ClientBase, config: pg.QueryConfig, bound: Bound): Promise<pg.QueryResult> =>
  new Promise((resolve, reject) => {
    const query: SteppedQuery = new SteppedQuery(config, bound, (error, result) => {
      if (error || query.isCut) reject(error ?? new PastBound(query.rowsAllowed));
      else resolve(result);
    });
    client.query(query);
  });
