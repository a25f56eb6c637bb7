// What members do, each as a request with the outcome that the model expects of it.
import { isDeepStrictEqual } from 'node:util';
import { cashActions } from './ledger-cash';
import { dayActions } from './ledger-days';
import { followRuns, isPaidSince, slipActions } from './ledger-slips';
import { passesAgreed, revisedJob } from './ledger-given';
import { bookedOn, cents, isReceivable, itemTotal, money } from './ledger-model';

const paths = {
  progress: '/progress-entries',
  entry: '/timesheet',
  adjustment: '/staff-adjustments',
  movement: '/cash-movements',
  job: '/assignments',
  item: '/work-items',
  project: '/taken-projects',
  account: '/cash-accounts',
};

export function actionsOn({ ledger, random, write, owner, holder }) {
  const { pick, chance, upTo, amount, pastDay } = random;
  const any = (type, matching?) => pick(ledger.all(type, matching));
  const closed = (...dates) => ledger.isClosed(...dates) && 'books_closed';
  const undoable = [];

  async function create(type, fields, refusal, hidden = {}) {
    const row = await write('POST', paths[type], fields, refusal);
    if (row) ledger.apply([[undefined, { ...fields, ...hidden, type, id: row.id }]]);
  }

  async function update(row, changes, refusal, after = [[row, { ...row, ...changes }]]) {
    if (Object.entries(changes).every(([field, value]) => row[field] === value)) return;
    if (await write('PATCH', `${paths[row.type]}/${row.id}`, changes, refusal)) ledger.apply(after);
  }

  const legsOf = (row) => (row.pair ? ledger.all('movement', { pair: row.pair }) : [row]);

  const hangingOn = ({ id }) => ['movement', 'progress'].flatMap((type) => ledger.all(type, { assignment_id: id }));
  const datesOf = (job) => [job, ...hangingOn(job)].map(({ date }) => date);

  const isPastAgreed = ({ assignment_id, amount, date }) =>
    passesAgreed(ledger, ledger.rows.get(assignment_id), date, cents(amount));

  function startJobBy({ assignment_id, date }) {
    const job = ledger.rows.get(assignment_id);
    if (date < job.date) ledger.apply([[job, { ...job, date }]]);
  }

  function newMovement(
    kind = pick([
      'staff_payment',
      'contractor_payment',
      'contractor_payment',
      'collection',
      'other_income',
      'other_expense',
    ]),
  ) {
    const party = any({ staff_payment: 'person', contractor_payment: 'contractor', collection: 'project' }[kind]);
    const isIncoming = (kind === 'collection' || kind === 'other_income') !== chance(15);
    const job = kind === 'contractor_payment' && chance(60) ? any('job', { contractor_id: party.id }) : undefined;
    const project = /contractor|other/.test(kind) && chance(50) ? any('project') : undefined;
    return {
      kind,
      ref_id: party?.id ?? null,
      assignment_id: job?.id ?? null,
      project_id: job ? job.taken_project_id : (project?.id ?? null),
      cash_account_id: any('account').id,
      direction: isIncoming ? 'in' : 'out',
      already_counted: chance(20),
      amount: amount(),
      date: pastDay(),
    };
  }

  async function saveMovements(path, body, rows, refusal) {
    const saved = await write('POST', path, body, refusal);
    if (!saved) return;
    const change = ledger.apply(
      rows.map((row, index) => [undefined, { ...row, type: 'movement', id: saved.items[index].id }]),
    );
    undoable.push({ change, change_id: saved.change_id });
  }

  function whyNotUndone(change) {
    const rows = change.flat().filter(Boolean);
    const restored = change.filter(([, after]) => !after).map(([before]) => before);
    const isGone = ({ assignment_id }) => assignment_id && !ledger.rows.has(assignment_id);
    const isTaken = ({ type, staff_id, cash_account_id, date }) =>
      ['entry', 'count'].includes(type) && ledger.all(type, { staff_id, cash_account_id, date }).length > 0;
    return (
      change.isUndone ||
      change.some(([before, after]) => !isDeepStrictEqual(ledger.rows.get((before ?? after).id), after)) ||
      isPaidSince(ledger, restored) ||
      ledger.isClosed(...rows.map(({ date }) => date)) ||
      ledger.barsCounting(change.map(([before, after]) => [after, before])) ||
      restored.some((row) => isGone(row) || isTaken(row) || (row.type === 'progress' && isPastAgreed(row)))
    );
  }

  return {
    ...dayActions({ ledger, random, write, owner, update, undoable }),
    ...slipActions({ ledger, random, write, owner, undoable }),
    ...cashActions({ ledger, random, write, owner, holder, undoable }),

    async adjust() {
      const fields = {
        staff_id: any('person').id,
        date: pastDay(),
        kind: pick(['opening', 'bonus', 'deduction']),
        amount: amount(),
      };
      const row = chance(30) && any('adjustment');
      await (row
        ? update(row, fields, closed(row.date, fields.date))
        : create('adjustment', fields, closed(fields.date)));
    },

    async pay() {
      const fields = newMovement();
      await create('movement', fields, ledger.barsCounting([[undefined, fields]]) || closed(fields.date));
    },

    async payMany() {
      const movements = Array.from({ length: 1 + upTo(3) }, () => newMovement('staff_payment'));
      const isStale = chance(15);
      const seen = (movement) => ({
        ...movement,
        expected_balance: money(ledger.balanceOf(ledger.rows.get(movement.ref_id)) + BigInt(isStale)),
      });
      const refusal = isStale
        ? 'balance_moved'
        : ledger.barsCounting(movements.map((row) => [undefined, row])) || closed(...movements.map(({ date }) => date));
      await saveMovements('/cash-movements/bulk', { movements: movements.map(seen) }, movements, refusal);
    },

    async transfer() {
      const [from, to, shared] = [any('account').id, any('account').id, { amount: amount(), date: pastDay() }];
      const leg = { ...shared, kind: 'transfer', pair: {} };
      const legs = [
        { ...leg, cash_account_id: from, direction: 'out' },
        { ...leg, cash_account_id: to, direction: 'in' },
      ];
      await saveMovements(
        '/transfers',
        { ...shared, from_account_id: from, to_account_id: to },
        legs,
        from === to ? 'same_account' : closed(shared.date),
      );
    },

    async editMovement() {
      const row = any('movement');
      if (!row) return;
      const changes = row.pair || chance(50) ? { amount: amount(), date: pastDay() } : newMovement();
      await update(
        row,
        changes,
        ledger.barsCounting([[row, { ...row, ...changes }]]) || closed(row.date, changes.date),
        legsOf(row).map((leg) => [leg, { ...leg, ...changes }]),
      );
    },

    async assign() {
      const fields = {
        contractor_id: any('contractor').id,
        taken_project_id: chance(70) ? any('project').id : null,
        description: 'Work',
        retention_percent: pick([0, 5, 7.35]),
        agreed_amount: amount(),
        date: pastDay(),
      };
      await create('job', fields, closed(fields.date), { revisions: [] });
    },

    async revise() {
      const [job, agreed_amount, effective_date] = [any('job'), amount(), chance(50) ? pastDay() : undefined];
      if (!job) return;
      const day = effective_date ?? ledger.today;
      const revised = revisedJob(ledger, job, agreed_amount, day);
      const refusal =
        (day < job.date && 'dated_too_early') ||
        closed(day) ||
        (passesAgreed(ledger, revised, day) && 'agreed_below_progress');
      await update(job, { agreed_amount, effective_date }, refusal, [[job, revised]]);
    },

    async measure() {
      const job = any('job');
      if (!job) return;
      const fields = { assignment_id: job.id, date: pastDay(), amount: money(BigInt(1 + upTo(150_000))) };
      const refusal = isPastAgreed(fields) || closed(fields.date);
      await create('progress', fields, refusal);
      if (!refusal) startJobBy(fields);
    },

    async redateJob() {
      const [job, date, status] = [any('job'), pastDay(), pick(['assigned', 'in_progress', 'done'])];
      if (!job) return;
      const isAfterProgress = ledger.all('progress', { assignment_id: job.id }).some((entry) => entry.date < date);
      await update(job, { date, status }, date !== job.date && (isAfterProgress || closed(job.date, date)));
    },

    async moveJob() {
      const [job, taken_project_id] = [any('job'), chance(80) ? any('project').id : null];
      if (!job) return;
      const payments = ledger.all('movement', { assignment_id: job.id });
      const moved = [
        [job, { ...job, taken_project_id }],
        ...payments.map((payment) => [payment, { ...payment, project_id: taken_project_id }]),
      ];
      await update(job, { taken_project_id }, closed(...datesOf(job)), moved);
    },

    async priceWork() {
      const prices = { quantity: `${upTo(50)}.${String(upTo(999)).padStart(3, '0')}`, unit_price: amount() };
      const item = chance(50) && any('item');
      const project = item ? ledger.rows.get(item.project_id) : any('project');
      const refusal = project.status !== 'offer' && closed(bookedOn(project, ledger.today) ?? ledger.today);
      if (item) {
        const amount = itemTotal(prices) - itemTotal(item);
        const isRevised = item.added < ledger.today || ledger.isClosed(item.date);
        const revisions = isRevised ? [{ amount, date: ledger.today, order: ++ledger.saves }] : [];
        return update(item, prices, refusal, [
          [item, { ...item, ...prices, revisions: [...item.revisions, ...revisions] }],
        ]);
      }
      const isFirstDay = ledger.all('item', { project_id: project.id }).every(({ added }) => added === ledger.today);
      const date =
        isFirstDay && project.start_date && !ledger.isClosed(project.start_date) ? project.start_date : ledger.today;
      const fields = { project_id: project.id, description: 'Wall', unit: 'm²', ...prices };
      await create('item', fields, refusal, { added: ledger.today, date, revisions: [] });
    },

    async changeStatus() {
      const [project, status] = [any('project'), pick(['offer', 'active', 'active', 'done', 'cancelled'])];
      const receivable = isReceivable(status);
      let [changes, refusal] = [project.changes ?? [], false];
      if (status === 'offer') {
        [changes, refusal] = [[], closed(...ledger.linesOf(project).map(({ date }) => date))];
      } else if (receivable !== isReceivable(project.status)) {
        const date = [ledger.today, ledger.firstOpenDay, changes.at(-1)?.date ?? ''].sort().at(-1);
        changes = [...changes, { date, receivable, order: ++ledger.saves }];
      }
      await update(project, { status }, refusal, [[project, { ...project, status, changes }]]);
    },

    async changeOpeningBalance() {
      const account = any('account');
      await update(account, { opening_balance: amount() }, closed('0000'));
    },

    async remove() {
      const row = any(pick(['entry', 'adjustment', 'movement', 'movement', 'job', 'progress']));
      if (!row) return;
      const isPaid = hangingOn(row).length > 0;
      if (
        !(await write(
          'DELETE',
          `${paths[row.type]}/${row.id}`,
          undefined,
          isPaid || ledger.barsCounting([[row, undefined]]) || closed(row.date),
        ))
      )
        return;
      const [{ change_id }] = (await owner.get(`/history?row_id=${row.id}&limit=1`)).items;
      undoable.push({ change: ledger.apply(legsOf(row).map((leg) => [leg, undefined])), change_id });
    },

    async undo() {
      const { change, change_id } = pick(undoable.slice(-12)) ?? {};
      if (!change || !(await write('POST', '/history/undo', { change_id }, whyNotUndone(change)))) return;
      const followsItsJob = (row) =>
        row?.assignment_id ? { ...row, project_id: ledger.rows.get(row.assignment_id).taken_project_id } : row;
      const undoing = ledger.apply(change.map(([before, after]) => [after, followsItsJob(before)]));
      change.isUndone = true;
      for (const [, restored] of undoing) if (restored?.type === 'progress') startJobBy(restored);
      followRuns(ledger, undoing);
      if (!undoing.every(([before, after]) => (before ?? after).run)) return;
      undoable.push({ change: undoing, change_id: (await owner.get('/history?limit=1')).items[0].change_id });
    },

    async closeBooks() {
      const closed_through = chance(70) ? null : pastDay();
      await write('PATCH', '/company', { closed_through });
      ledger.closedThrough = closed_through ?? '';
    },
  };
}
