// Counts, and the box that a foreman holds: what they do, and what the model expects of it.
import { expect } from 'vitest';
import { cents, money, signed, total } from './ledger-model';

const isPetty = ({ kind, advance }) => kind === 'other_expense' || (kind === 'staff_payment' && advance === true);
const isWithheld = (row) => row?.ref_id && !isPetty(row);

export function cashActions({ ledger, random, write, owner, holder, undoable }) {
  const { pick, chance, upTo, amount, pastDay } = random;
  const box = ledger.rows.get(holder.me.cash_account_id);
  const closed = (...dates) => ledger.isClosed(...dates) && 'books_closed';
  const recentDay = () => (chance(60) ? ledger.today : pastDay());
  const lastChange = async ({ id }) => (await owner.get(`/history?row_id=${id}&limit=1`)).items[0].change_id;

  return {
    async count() {
      const [account, date, balance] = [pick(ledger.all('account')), recentDay(), amount()];
      const book = ledger.statementOf(account, '0000', date).closing_balance;
      const isStale = chance(10);
      const body = {
        cash_account_id: account.id,
        date,
        balance,
        expected_balance: money(cents(book) + BigInt(isStale)),
      };
      const saved = await write('POST', '/cash-counts', body, isStale || date < account.added_on || closed(date));
      if (!saved) return;
      const [replaced] = ledger.all('count', { cash_account_id: account.id, date });
      const row = {
        type: 'count',
        id: saved.id,
        cash_account_id: account.id,
        date,
        balance,
        atEnd: date < ledger.today,
      };
      undoable.push({ change: ledger.apply([[replaced, row]]), change_id: saved.change_id });
    },

    async removeCount() {
      const row = chance(40) && pick(ledger.all('count'));
      if (!row || !(await write('DELETE', `/cash-counts/${row.id}`, undefined, closed(row.date)))) return;
      undoable.push({ change: ledger.apply([[row, undefined]]), change_id: await lastChange(row) });
    },

    async spendOnSite() {
      const what = chance(50)
        ? { kind: 'other_expense', project_id: pick(ledger.all('project')).id, ref_id: null }
        : { kind: 'staff_payment', advance: chance(90), ref_id: pick(ledger.all('person')).id, project_id: null };
      const cash_account_id = chance(90) ? box.id : pick(ledger.all('account')).id;
      const fields = {
        ...what,
        cash_account_id,
        direction: 'out',
        amount: amount(),
        date: recentDay(),
        before_count: chance(40),
      };
      const refusal = cash_account_id === box.id && isPetty(fields) ? closed(fields.date) : 'not_permitted';
      const saved = await write('POST', '/cash-movements', fields, refusal, {}, holder);
      if (saved) ledger.apply([[undefined, { ...fields, type: 'movement', id: saved.id, isHolders: true }]]);
    },

    async mendOnSite() {
      const row = pick(ledger.all('movement', { cash_account_id: box.id }).slice(-1 - upTo(8)));
      if (!row) return;
      const isCounted = ledger.all('count', { cash_account_id: box.id }).some((count) => ledger.isBefore(row, count));
      const refusal = !row.isHolders || !isPetty(row) || row.already_counted || isCounted || closed(row.date);
      const changes = chance(60) ? { amount: amount(), date: recentDay(), before_count: chance(30) } : undefined;
      const path = `/cash-movements/${row.id}`;
      if (
        !(await write(
          changes ? 'PATCH' : 'DELETE',
          path,
          changes,
          refusal || (changes && closed(changes.date)),
          {},
          holder,
        ))
      )
        return;
      const change = ledger.apply([[row, changes && { ...row, ...changes }]]);
      if (!changes) undoable.push({ change, change_id: await lastChange(row) });
    },
  };
}

export async function expectCounts(owner, ledger) {
  const counts = ledger.all('account').flatMap((account) => ledger.differencesOf(account));
  expect((await owner.get('/cash-counts?limit=1000')).items).toHaveLength(counts.length);
  for (const { id, amount } of counts) {
    const { difference, first_difference, changes } = await owner.get(`/cash-counts/${id}`);
    expect(difference).toBe(money(amount));
    expect(cents(first_difference) + total(changes.map((change) => cents(change.amount)))).toBe(amount);
  }
}

/** The holder's book is the owner's, with each save's payments as one line. */
export function holdersLines(ledger, box) {
  const lines = new Map();
  for (const line of ledger.linesOf(box)) {
    const row = ledger.rows.get(line.id);
    const key = isWithheld(row) ? [row.save, row.date, row.direction, row.early === undefined].join() : line;
    lines.set(key, lines.has(key) ? { ...lines.get(key), amount: lines.get(key).amount + signed(row) } : line);
  }
  let balance = ledger.balanceOf(box, '0000');
  return [...lines.values()]
    .filter(({ amount }) => amount !== 0n)
    .map(({ date, amount }) => `${date} ${money(amount)} ${money((balance += amount))}`);
}
