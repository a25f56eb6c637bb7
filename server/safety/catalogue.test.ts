// What every table must have, read from the database's catalogue. A table that does without is named here, with the reason.
import { expect, test } from 'vitest';
import { reasonsInUse } from '../src/db/refusals';
import { useServer } from '../testing/use-server';

const server = useServer();

const all = (reason, ...tables) => Object.fromEntries(tables.map((table) => [table, reason]));

/** Written by triggers alone, from rows that have the guards themselves. */
const derived = {
  ...all(
    'A sum that triggers keep',
    'account_totals',
    'book_totals',
    'contractor_totals',
    'cost_totals',
    'count_totals',
    'given_item_totals',
    'given_totals',
    'job_totals',
    'project_totals',
    'staff_totals',
  ),
  ...all('History itself', 'history', 'history_parts', 'history_subjects'),
  count_changes: 'Triggers note here what has changed behind a count',
  opening_balances: 'Triggers note here which day an opening balance was given for',
};

const withoutVersions = {
  assignment_revisions: 'Written by a trigger of its job, which has the version',
  offer_letters: 'Never edited',
  pay_runs: 'Never edited',
  project_changes: 'Written by a trigger of its project, which has the version',
  work_item_revisions: 'Written by a trigger of its item, which has the version',
};

const withoutDateGuard = {
  assignment_revisions: "Its job's trigger checks the day that it is written for",
  assignments: 'Guarded on insert. Its own trigger checks an edit, since a job in closed books may still be revised',
  cash_accounts: '`added_on` is set by a trigger, and `guard_opening_balance` checks closed books',
  companies: '`closed_through` is the limit itself',
  offer_letters: 'Changes no balance, and may be dated ahead',
  pay_runs: 'A cut-off changes no balance. Its payments are guarded',
  project_changes: "Its project's trigger checks the day that it is written for",
  staff: 'A start date changes no balance, and may lie ahead',
  taken_projects: 'A start date changes no balance, and may lie ahead',
  wages: 'May be dated ahead, and the first has no date. `guard_wages` checks closed books',
  work_item_revisions: "Its item's trigger checks the day that it is written for",
  work_items: "Its own trigger checks dates, since an offer's items are not yet in the books",
};

const withoutHistory = {
  members: 'Holds no figure, and only the owner sees or changes it',
  offer_letters: 'Never edited or deleted, so the list is its own history',
  pay_runs: 'Never edited or deleted, and shows only while it has payments, which are tracked',
};

/** Tables that can block a deletion and need no reason of their own. None does today. */
const withoutReasonInUse = {};

const runs = (handler) =>
  `(select count(*) from pg_trigger where tgrelid = c.oid and tgfoid::regproc::text = ${handler})`;

async function tablesWhere(condition) {
  const rows = await server.asOwner(`
    select relname from pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace and ${condition}`);
  return rows.map(({ relname }) => relname).sort();
}

const enteredTablesWhere = async (condition) => (await tablesWhere(condition)).filter((table) => !(table in derived));
const namesIn = (...lists) => lists.flatMap(Object.keys).sort();

test('no member can write a table that is exempt as derived', async () => {
  const readOnly = await tablesWhere(`not has_any_column_privilege('timesheet_runtime', oid, 'insert, update')
                                      and not has_table_privilege('timesheet_runtime', oid, 'delete')`);
  expect(readOnly).toEqual(expect.arrayContaining(namesIn(derived)));
});

test('every table calls `private.keep_versions`, so that no edit overwrites another unseen', async () => {
  expect(await enteredTablesWhere(`${runs("'private.bump_version'")} = 0`)).toEqual(namesIn(withoutVersions));
  const editable = await tablesWhere(`has_any_column_privilege('timesheet_runtime', oid, 'update')`);
  expect(editable.filter((table) => table in withoutVersions)).toEqual([]);
});

test('every table with a date calls `private.after_changes` with `guard_dates`, so that closed books stay closed', async () => {
  const hasDate = `exists (select from pg_attribute where attrelid = c.oid and atttypid = 'date'::regtype)`;
  expect(await enteredTablesWhere(`${hasDate} and ${runs("'private.guard_dates'")} < 3`)).toEqual(
    namesIn(withoutDateGuard),
  );
});

test('every table calls `private.track`, so that its changes are in history', async () => {
  expect(await enteredTablesWhere('relname not in (select entity from private.tracked_tables)')).toEqual(
    namesIn(withoutHistory),
  );
});

test('every table that can block a deletion has a reason in `reasonsInUse`', async () => {
  const blocking = await tablesWhere(`exists (
    select from pg_constraint where conrelid = c.oid and contype = 'f' and confdeltype in ('a', 'r')
                                and has_table_privilege('timesheet_runtime', confrelid, 'delete'))`);
  expect(blocking).toEqual(namesIn(reasonsInUse, withoutReasonInUse));
});
