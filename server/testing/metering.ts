// Index entries and table rows that the connection has read. Unlike a time, it does not depend on how busy the machine is.
const rowsRead = `
  select (select sum(seq_tup_read) from pg_stat_user_tables) + (select sum(idx_tup_read) from pg_stat_user_indexes) as count`;

export interface Cost {
  rows: number;
  /** The longest that a connection was held, which on the embedded engine is everyone's wait. */
  milliseconds: number;
}

/** Gives a function that answers what some requests cost the database. They must run one after another. */
export function meter(database) {
  const connect = database.connect;
  let longest = 0;
  database.connect = (work) =>
    connect(async (db) => {
      const start = performance.now();
      try {
        return await work(db);
      } finally {
        longest = Math.max(longest, performance.now() - start);
        await db.script('select pg_stat_force_next_flush()');
      }
    });
  const countSoFar = async () => Number((await connect((db) => db.script(rowsRead)))[0].count);

  return async (requests): Promise<Cost> => {
    const before = await countSoFar();
    longest = 0;
    await requests();
    return { milliseconds: Math.round(longest), rows: (await countSoFar()) - before };
  };
}
