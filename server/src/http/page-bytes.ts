import { limits } from '@timesheet/domain/api/fields';
import { PastBound, type Bound } from '../db/bounded-query';
import type { PageRequest } from '../db/paging';
import type { Endpoint, MemberContext } from './endpoint';

/** Two long texts of three bytes a letter, as an edit has in History. */
const usualRowBytes = 6 * limits.text;

/**
 * Runs a handler, and for a list whose rows outgrow a page runs it again with a lower `limit`, in the same snapshot.
 * So every list ends early with a true cursor, and no handler has to see to it.
 */
export async function handleWithinPageBytes(
  endpoint: Endpoint,
  request: MemberContext & { query?: Partial<PageRequest> },
): Promise<unknown> {
  const { db, query } = request;
  const limit = query?.limit ?? 1;
  if (limit === 1) return endpoint.handle(request);

  const bound: Bound = {
    step: Math.floor((4 * limits.pageBytes) / (endpoint.route.rowBytes ?? usualRowBytes)),
    // A query with more rows than a page has does not follow the limit, and short rows must not shrink the page for it.
    allows: (bytes, rows) => bytes <= limits.pageBytes * Math.max(1, rows / limits.page),
  };
  try {
    return await endpoint.handle({ ...request, db: { ...db, all: (rows) => db.all(rows, bound) } } as MemberContext);
  } catch (error) {
    if (!(error instanceof PastBound)) throw error;
    // A handler reads one row more than its limit, or several rows for each item.
    const fewer = Math.max(1, Math.min(error.rowsAllowed - 1, Math.floor(limit / 2)));
    return handleWithinPageBytes(endpoint, { ...request, query: { ...query, limit: fewer } });
  }
}
