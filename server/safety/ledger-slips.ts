// Pay days, and what must hold of their slips whatever happens afterwards.
import { expect } from 'vitest';
import { cents, earned, money, signed, total } from './ledger-model';

const dayAfter = (date) => new Date(Date.parse(date) + 86_400_000).toISOString().slice(0, 10);
const byPlace = (a, b) => a.date.localeCompare(b.date) || a.order - b.order;

/** What each of a person's rows adds to their balance, by id, up to a cut-off and a payment. */
function countedBy(ledger, staff_id, up_to, lastPayment) {
  const dated = (type) => ledger.all(type, { staff_id }).filter(({ date }) => date <= up_to);
  const payments = ledger.all('movement', { ref_id: staff_id }).filter((row) => byPlace(row, lastPayment) <= 0);
  return new Map([
    ...dated('entry').map((row) => [row.id, earned(row)]),
    ...dated('adjustment').map((row) => [row.id, cents(row.amount) * (row.kind === 'deduction' ? -1n : 1n)]),
    ...payments.map((row) => [row.id, signed(row)]),
  ]);
}

const hasPayments = (ledger, run) => ledger.all('movement', { run }).length > 0;

/** Whether putting these rows back would revive a run whose people have been paid in another since. */
export function isPaidSince(ledger, restored) {
  const run = restored[0]?.run;
  if (!run?.undoneAt) return false;
  const isInTheWay = (other) => other?.since > run.undoneAt && !other.undoneAt && (run.advance || !other.advance);
  return restored.some(({ ref_id }) => ledger.all('movement', { ref_id }).some((row) => isInTheWay(row.run)));
}

/** Follows an undo, given as its `[before, after]` pairs. */
export function followRuns(ledger, pairs) {
  for (const [before, after] of pairs) {
    if (before?.run && !after && !hasPayments(ledger, before.run)) before.run.undoneAt = ++ledger.saves;
    if (!before && after.run?.undoneAt) Object.assign(after.run, { undoneAt: undefined, since: ++ledger.saves });
  }
}

const withoutNotes = ({ items }) => items.map(({ payment_now: _now, ...slip }) => slip);

function expectNewSlip(ledger, run, payment, slip) {
  const staff_id = payment.ref_id;
  const start = ledger.runs
    .filter((other) => other.up_to < run.up_to && !other.undoneAt && !other.advance && other.slips.has(staff_id))
    .toSorted((a, b) => a.up_to.localeCompare(b.up_to))
    .at(-1)
    ?.slips.get(staff_id);
  const lastPayment = [payment, start?.lastPayment ?? payment].toSorted(byPlace)[1];
  const counted = countedBy(ledger, staff_id, run.up_to, lastPayment);
  const amounts = slip.lines.map(({ amount }) => cents(amount));
  expect(slip.left).toBe(money(total([...counted.values()])));
  expect(money(cents(slip.brought_forward) + total(amounts) - cents(slip.amount))).toBe(slip.left);
  expect(slip.from).toBe(start ? dayAfter(start.slip.to) : `${run.up_to.slice(0, 7)}-01`);
  if (start) {
    expect(slip.brought_forward).toBe(start.slip.left);
    const differing = [...new Set([...counted.keys(), ...start.counted.keys()])].filter(
      (id) => id !== payment.id && (counted.get(id) ?? 0n) !== (start.counted.get(id) ?? 0n),
    );
    expect(amounts.length).toBeGreaterThanOrEqual(differing.length);
  }
  run.slips.set(staff_id, { slip, counted, lastPayment, paymentId: payment.id });
}

export function slipActions({ ledger, random, write, owner, undoable }) {
  const { pick, chance, amount, pastDay } = random;
  return {
    async payDay() {
      const up_to = chance(25) ? (ledger.runs.at(-1)?.up_to ?? pastDay()) : pastDay();
      const [date, advance] = [chance(60) ? ledger.today : pastDay(), chance(15)];
      const shared = { kind: 'staff_payment', direction: 'out', date, advance };
      const cash_account_id = pick(ledger.all('account')).id;
      const movements = ledger
        .all('person')
        .filter(() => chance(50))
        .map(({ id }) => ({ ...shared, cash_account_id, ref_id: id, amount: amount() }));
      if (movements.length === 0) return;
      const saved = await write('POST', '/cash-movements/bulk', { movements, up_to }, ledger.isClosed(date));
      if (!saved) return;
      const run = { id: saved.pay_run_id, up_to, advance, since: ++ledger.saves, slips: new Map() };
      const change = ledger.apply(
        movements.map((row, index) => [undefined, { ...row, type: 'movement', id: saved.items[index].id, run }]),
      );
      undoable.push({ change, change_id: saved.change_id });
      const slips = withoutNotes(await owner.get(`/pay-runs/${run.id}/slips`));
      change.forEach(([, payment], index) => expectNewSlip(ledger, run, payment, slips[index]));
      ledger.runs.push(run);
    },
  };
}

/** No slip has changed, and each notes its payment exactly when that has. */
export async function expectSlips(owner, ledger) {
  for (const run of ledger.runs) {
    const { status, body } = await owner.send('GET', `/pay-runs/${run.id}/slips`);
    expect(status).toBe(run.undoneAt ? 404 : 200);
    if (run.undoneAt) continue;
    const signedSlips = [...run.slips.values()];
    expect(withoutNotes(body)).toEqual(signedSlips.map(({ slip }) => slip));
    const isAsPaid = ({ slip, paymentId }) => {
      const now = ledger.rows.get(paymentId);
      return now?.ref_id === slip.staff_id && now.date === slip.date && signed(now) === -cents(slip.amount);
    };
    expect(body.items.map(({ payment_now }) => payment_now === null)).toEqual(signedSlips.map(isAsPaid));
  }
}
