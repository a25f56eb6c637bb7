// Every table and view, queried directly as the runtime role with no route in between.
import { modules } from '@timesheet/domain/access/permissions';
import { beforeAll, expect, test } from 'vitest';
import { hashSecret } from '../src/members/secrets';
import { useServer } from '../testing/use-server';
import {
  anyMember,
  both,
  castOf,
  edits,
  nobody,
  orHolder,
  orViewer,
  ownerOnly,
  sees,
  seesHistory,
  setScene,
} from './scene';

const staffMoney = orViewer(sees('staff'));
const names = orViewer(sees('staff', 'timesheet'));
const projectNames = sees('taken', 'given', 'timesheet');
const writtenBy = (rule) => ({ insert: rule, update: rule, delete: rule });
const each = (relations, rules) => Object.fromEntries(relations.split(' ').map((relation) => [relation, rules]));
const statement = (book, select) => ({
  ...each(`${book}_statement ${book}_statement_oldest_first ${book}_statement_newest_first`, { select }),
  [`private.${book}_statement`]: {},
});

/** What is not named here is refused to everyone. */
const matrix = {
  companies: { select: anyMember, update: ownerOnly },
  members: { select: ownerOnly, insert: ownerOnly, update: ownerOnly },
  ...each('member_rows member_logins', { select: ownerOnly }),
  ...each('private.recovery_prompts private.deleted_companies', {}),
  author_names: { select: orHolder(sees(...modules)) },
  ...each('member_pauses paused_member_rows', { select: ownerOnly }),
  staff: { select: names, ...writtenBy(edits('staff')) },
  ...each('staff_rows entry_rows', { select: names }),
  ...each('wages staff_adjustments', { select: staffMoney, ...writtenBy(edits('staff')) }),
  ...each('staff_totals priced_entries', { select: staffMoney }),
  entry_notes: { select: sees('timesheet', 'staff') },
  timesheet_entries: { select: names, update: edits('timesheet'), delete: edits('timesheet') },
  ...each('cash_accounts cash_counts', { select: orHolder(sees('cash')), ...writtenBy(edits('cash')) }),
  cash_movements: {
    select: orHolder(sees('cash')),
    ...writtenBy(both(edits('cash'), sees('staff'))),
    only: `kind = 'staff_payment'`,
  },
  ...each('account_totals account_holders cash_account_rows movement_rows count_totals cash_count_rows', {
    select: orHolder(sees('cash')),
  }),
  account_openings: { select: orHolder(sees('cash')) },
  ...each('book_totals count_changes count_change_rows', { select: sees('cash') }),
  movement_parties: { select: (who) => sees('cash')(who) || (who.isHolder === true && sees('timesheet')(who)) },
  ...each('private.count_lines private.held_lines private.opening_lines', {}),
  opening_balances: {},
  opening_check_rows: { select: sees('staff') },
  staff_contacts: { select: staffMoney },
  pay_runs: { select: both(sees('cash'), sees('staff')), insert: both(edits('cash'), sees('staff')) },
  ...each('run_payments run_payment_rows pay_run_rows', { select: both(sees('cash'), sees('staff')) }),
  ...each('private.slips private.paid_changes private.pay_lines private.slip_rows private.pay_mark_rows', {}),
  payments: { select: orViewer(sees('staff', 'given', 'taken')) },
  ...each('contractors assignments progress_entries', { select: sees('given'), ...writtenBy(edits('given')) }),
  ...each('job_totals given_item_totals progress_rows', { select: sees('given') }),
  ...each('contractor_totals given_totals assignment_revisions contractor_rows assignment_rows given_project_rows', {
    select: sees('given'),
  }),
  clients: { select: sees('taken'), ...writtenBy(edits('taken')) },
  taken_projects: { select: projectNames, ...writtenBy(edits('taken')) },
  taken_project_rows: { select: projectNames },
  work_items: { select: sees('taken', 'given'), ...writtenBy(edits('taken')) },
  work_item_rows: { select: sees('taken', 'given') },
  ...each('client_rows project_totals priced_work_items', { select: sees('taken') }),
  work_item_revisions: {},
  'private.project_change_lines': {},
  project_changes: { select: sees('taken') },
  cost_totals: { select: sees('staff', 'cash') },
  project_cost_rows: { select: sees('taken') },
  offer_letters: { select: sees('taken'), insert: edits('taken') },
  notes: { select: sees('notes'), ...writtenBy(edits('notes')), only: 'linked_id is null' },
  note_rows: { select: sees('notes') },
  wage_rows: { select: staffMoney },
  ...statement('staff', staffMoney),
  ...statement('cash', sees('cash')),
  ...statement('held', orHolder(nobody)),
  ...statement('given', sees('given')),
  ...statement('taken', sees('taken')),
  ...each('private.named_movements private.movement_lines', {}),
  ...each('history history_rows', { select: seesHistory }),
  history_parts: { select: seesHistory },
  history_subjects: { select: sees('timesheet', 'staff', 'cash') },
  ...each('private.revisions', {}),
  ...each('private.allowances private.paused_members', {}),
  ...each('private.tracked_tables private.tracked_columns private.undo_rules private.topics private.names', {}),
  ...each(
    'private.users private.sessions private.codes private.me private.answers private.migrations private.backups',
    {},
  ),
};

const server = useServer();
let scene, cast, relations;

beforeAll(async () => {
  scene = await setScene(server);
  cast = await castOf(server, scene);
  const granted = (privilege) =>
    `coalesce(array_agg(attname::text order by attnum) filter (where has_column_privilege('timesheet_runtime', c.oid, attnum, '${privilege}')), '{}')`;
  relations = await server.asOwner(`
    select c.oid::regclass::text as name, relkind = 'r' as is_table, relrowsecurity, reloptions,
           has_table_privilege('timesheet_runtime', c.oid, 'select') as is_granted_whole,
           has_table_privilege('timesheet_runtime', c.oid, 'insert, update') as is_written_whole,
           ${granted('select')} as readable, ${granted('insert')} as insertable, ${granted('update')} as updatable
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0
    where relkind in ('r', 'v', 'm', 'p') and relnamespace::regnamespace::text in ('public', 'private') group by c.oid`);
});

/** Runs a statement and takes it back. It got through if it reached a row, or got as far as a constraint. */
function attempt(who, statement, sabotage = '') {
  return server.database.connect(async (db) => {
    try {
      await db.script(
        `begin; ${sabotage}; set local role timesheet_runtime; set local app.token_hash = '${hashSecret(who.api.token ?? '')}'`,
      );
      const rows = await db.script(statement);
      return { gotThrough: rows.length > 0, rows };
    } catch (error) {
      if (!/^(42501|23|TS000)/.test(error.code)) throw error;
      return { gotThrough: error.code !== '42501' };
    } finally {
      await db.script('rollback');
    }
  });
}

async function breachesOf(name, sabotage?) {
  const { is_table, readable, insertable, updatable } = relations.find((relation) => relation.name === name);
  const { only = 'true', ...rules } = matrix[name];
  const statements = { select: `select ${readable} from ${name}` };
  if (is_table && !name.startsWith('private.')) {
    const ours = `company_id = '${scene.owner.me.company.id}' and ${only}`;
    const [{ sample }] = await server.asOwner(
      `select to_json(t)::text as sample from ${name} t where ${ours} order by xmin::text::bigint desc limit 1`,
    );
    const [columns, column] = [
      insertable.length > 0 ? insertable : (readable[0] ?? 'company_id'),
      updatable[0] ?? 'company_id',
    ];
    statements.insert = `insert into ${name} (${columns}) select ${columns} from json_populate_record(null::${name}, $row$${sample}$row$) returning 1`;
    statements.update = `update ${name} set ${column} = ${column === 'company_id' ? 'default' : column} where ${ours} returning 1`;
    statements.delete = `delete from ${name} where ${ours} returning 1`;
  }

  const breaches = [];
  for (const who of cast) {
    for (const [action, statement] of Object.entries(statements)) {
      // Another company reads and adds rows of its own. That they hold nothing of ours is checked here and by the keys.
      if (who.isStranger && action === 'insert') continue;
      const { gotThrough, rows } = await attempt(who, statement, sabotage);
      const isOwnRead =
        who.isStranger && action === 'select' && !JSON.stringify(rows ?? []).includes(scene.owner.me.company.id);
      if (!isOwnRead && gotThrough !== (rules[action] ?? nobody)(who))
        breaches.push(`${who.name} ${gotThrough ? 'can' : 'cannot'} ${action}`);
      breaches.push(...scene.leaksTo(who, rows).map((secret) => `${who.name} sees ${secret}`));
    }
  }
  return breaches;
}

test('every table and view has a row in the matrix', () => {
  expect(Object.keys(matrix).sort()).toEqual(relations.map(({ name }) => name).sort());
});

test.each(Object.keys(matrix))('%s', async (name) => {
  expect(await breachesOf(name)).toEqual([]);
});

test.each([
  ['notes', 'drop policy linked_module on notes', '{"notes":"view"} sees Hiddenstaffnote'],
  ['wages', 'drop policy reading on wages', 'the owner cannot select'],
  ['wages', 'alter table wages disable row level security', 'no session sees 7771.13'],
  ['clients', 'alter policy changing on clients using (true)', '{"taken":"view"} can update'],
])('the matrix notices when %s loses a guard: %s', async (name, sabotage, breach) => {
  expect(await breachesOf(name, sabotage)).toContain(breach);
});

test('tables have row security, and each view either reads as the member or is a barrier', () => {
  const isGuarded = ({ name, is_table, relrowsecurity, reloptions }) =>
    name.startsWith('private.') ||
    (is_table ? relrowsecurity : /security_(invoker|barrier)=true/.test(String(reloptions)));
  expect(relations.filter((relation) => !isGuarded(relation))).toEqual([]);
});

test('a table that several modules read is granted by column, so that a new column reaches no one by itself', () => {
  const readersOf = ({ name }) => modules.filter((module) => matrix[name].select?.({ levels: { [module]: 'view' } }));
  const tables = relations.filter(({ is_table }) => is_table);
  const tooOpen = tables.filter(
    (table) => table.is_written_whole || (table.is_granted_whole && readersOf(table).length > 1),
  );
  expect(tooOpen.map(({ name }) => name)).toEqual([]);
  expect(tables.filter((table) => readersOf(table).length > 1).map(({ name }) => name)).toContain('staff');
});

test("a foreign key between companies' tables includes the company", async () => {
  const loose = await server.asOwner(`
    select conname from pg_constraint
    where contype = 'f' and confrelid::regclass::text not in ('companies', 'private.users')
      and pg_get_constraintdef(oid) !~ '^FOREIGN KEY \\(company_id, '`);
  expect(loose).toEqual([]);
});

test('no function is open to other roles, and those that run as the owner fix their search path', async () => {
  const loose = await server.asOwner(`
    select proname from pg_proc where pronamespace::regnamespace::text in ('public', 'private')
      and (has_function_privilege('public', oid, 'execute') or prosecdef and coalesce(proconfig::text, '') !~ 'search_path')`);
  expect(loose).toEqual([]);
});
