// The books as plain rows in memory, recounted from nothing each time. It shares no code with the product.

export const cents = (money) => BigInt(money.replace('.', ''));
export const money = (amount) =>
  `${amount < 0n ? '-' : ''}${String(amount < 0n ? -amount : amount)
    .padStart(3, '0')
    .replace(/..$/, '.$&')}`;
export const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0n);
const roundHalfUp = (numerator, denominator) =>
  numerator / denominator + (2n * (numerator % denominator) >= denominator ? 1n : 0n);

export const halfDays = { full: 2, half: 1, double: 4, absent: 0 };
export const earned = ({ wage, day_type, overtime_hours, overtime_rate }) =>
  roundHalfUp(
    wage * BigInt(halfDays[day_type]) * 80n + wage * BigInt(Math.round(overtime_hours * 10) * overtime_rate) * 2n,
    160n,
  );
export const signed = ({ direction, amount }) => (direction === 'in' ? cents(amount) : -cents(amount));
export const itemTotal = ({ quantity, unit_price }) => roundHalfUp(cents(quantity) * cents(unit_price), 1000n);

export const isReceivable = (status) => ['active', 'done'].includes(status);

/** The first day from this one on which a project is receivable. */
export function bookedOn({ status, changes = [] }, day) {
  const next = changes.find(({ date }) => date >= day);
  if (next?.receivable) return next.date;
  return next || isReceivable(status) ? day : undefined;
}

export class Ledger {
  rows = new Map();
  runs = [];
  closedThrough = '';
  saves = 0;

  constructor(public today) {}

  all(type, matching = {}) {
    return [...this.rows.values()].filter(
      (row) => row.type === type && Object.entries(matching).every(([field, value]) => row[field] === value),
    );
  }

  isClosed(...dates) {
    return dates.some((date) => date <= this.closedThrough);
  }

  /** Applies `[before, after]` pairs as one change, and returns it for a later undo. */
  apply(pairs) {
    const save = this.saves;
    const change = pairs.map(([before, after]) => [before, after && { order: ++this.saves, save, ...after }]);
    for (const [before, after] of change) {
      if (after?.type === 'movement') this.place(before, after);
      const { id } = before ?? after;
      if (after) this.rows.set(id, after);
      else this.rows.delete(id);
    }
    return change;
  }

  /** One that is said to be before an earlier count of its day goes last among those. One that comes back keeps its place. */
  place(before, row) {
    if (before && before.kind !== row.kind) row.advance = false;
    const placing = ['cash_account_id', 'date', 'before_count', 'already_counted'];
    if (before && placing.every((field) => (before[field] || false) === (row[field] || false))) return;
    const sameDay = { cash_account_id: row.cash_account_id, date: row.date };
    const taken = this.all('movement', sameDay).flatMap(({ id, early }) => (id !== row.id && early ? early : []));
    if (!before && row.early && !taken.includes(row.early)) return;
    const count = this.all('count', sameDay).find(({ atEnd, order }) => !atEnd && order < row.order);
    row.early =
      count && (row.before_count || row.already_counted)
        ? Math.max(count.order - 0.5, ...taken.filter((early) => early < count.order).map((early) => early + 1 / 1024))
        : undefined;
  }

  isBefore(row, count) {
    return (
      row.date < count.date || (row.date === count.date && (count.atEnd || (row.early ?? row.order) < count.order))
    );
  }

  /** Each count's line: what it found, less all that the book held before it. */
  differencesOf(account) {
    const movements = this.all('movement', { cash_account_id: account.id }).filter((row) => !row.already_counted);
    let found = 0n;
    return this.all('count', { cash_account_id: account.id })
      .sort((a, b) => a.date.localeCompare(b.date))
      .map((count) => {
        const moved = total(movements.filter((row) => this.isBefore(row, count)).map(signed));
        const amount = cents(count.balance) - cents(account.opening_balance) - moved - found;
        found += amount;
        return { id: count.id, date: count.date, order: count.atEnd ? Number.MAX_VALUE : count.order, amount };
      });
  }

  /** What counts found over, or with a `sign` of -1n short, in a month or ever. */
  foundByCounts(sign, month = '') {
    const lines = this.all('account').flatMap((account) => this.differencesOf(account));
    return total(lines.map(({ date, amount }) => (date.startsWith(month) && amount * sign > 0n ? amount * sign : 0n)));
  }

  get firstOpenDay() {
    return this.closedThrough && new Date(Date.parse(this.closedThrough) + 86_400_000).toISOString().slice(0, 10);
  }

  /** The first wage stands under no date. A change on the start date replaces it, unless there is one by then. */
  setWage({ wages, start_date }, from, wage, keepsFirst = false) {
    const hasChanged = Object.keys(wages).some((date) => date !== '' && date <= from);
    wages[from === start_date && !hasChanged && !keepsFirst ? '' : from] = wage;
  }

  /** Only the first wage of someone with no closed day may be set from a closed date. */
  locksWage({ id, wages, start_date }, from) {
    const replacesFirst = from === start_date && !Object.keys(wages).some((date) => date !== '' && date <= from);
    return this.isClosed(...(replacesFirst ? this.all('entry', { staff_id: id }).map(({ date }) => date) : [from]));
  }

  wageOn({ wages }, date) {
    const dates = Object.keys(wages).sort();
    return wages[dates.findLast((from) => from <= date)];
  }

  workLinesOf(project) {
    const entered = this.all('item', { project_id: project.id }).flatMap((item) => [
      { ...item, amount: itemTotal(item) - total(item.revisions.map(({ amount }) => amount)) },
      ...item.revisions,
    ]);
    let cancelled = 0n;
    const changes = (project.changes ?? []).map((change) => {
      if (!change.receivable)
        cancelled = total(entered.filter(({ date }) => date <= change.date).map(({ amount }) => amount));
      return { ...change, amount: change.receivable ? cancelled : -cancelled };
    });
    const booked = entered.map((line) => ({ ...line, date: bookedOn(project, line.date) }));
    return [...booked.filter(({ date }) => date), ...changes.filter(({ amount }) => amount !== 0n)];
  }

  /** A party's lines, as `{date, order, amount}`, in a statement's order. */
  linesOf(party) {
    const at = (row, amount, date = row.date) => ({ date, order: row.order, amount });
    const paid = () =>
      this.all('movement', { ref_id: party.id }).map((row) =>
        at(row, party.type === 'project' ? -signed(row) : signed(row)),
      );
    const lines = {
      account: () => [
        ...this.all('movement', { cash_account_id: party.id }).map((row) => ({
          ...at(row, signed(row)),
          id: row.id,
          order: row.early ?? row.order,
        })),
        ...this.differencesOf(party),
      ],
      person: () => [
        ...this.all('entry', { staff_id: party.id }).map((row) => at(row, earned(row))),
        ...this.all('adjustment', { staff_id: party.id }).map((row) =>
          at(row, cents(row.amount) * (row.kind === 'deduction' ? -1n : 1n)),
        ),
        ...paid(),
      ],
      contractor: () => [
        ...this.all('job', { contractor_id: party.id }).flatMap((job) => [
          at(job, cents(job.agreed_amount) - total(job.revisions.map(({ amount }) => amount))),
          ...job.revisions.map((revision) =>
            at(revision, revision.amount, revision.date < job.date ? job.date : revision.date),
          ),
        ]),
        ...paid(),
      ],
      project: () => [...this.workLinesOf(party), ...paid()],
      client: () => this.all('project', { client_id: party.id }).flatMap((project) => this.linesOf(project)),
    }[party.type]();
    return lines.sort((a, b) => a.date.localeCompare(b.date) || a.order - b.order);
  }

  /** Whether `[before, after]` pairs count a movement after its account was added, or move a locked opening line. */
  barsCounting(pairs) {
    const counted = (row, account) => (row?.already_counted && row.cash_account_id === account.id ? signed(row) : 0n);
    return this.all('account').some((account) => {
      const moved = total(pairs.map(([before, after]) => counted(after, account) - counted(before, account)));
      const isLate = pairs.some(([, after]) => counted(after, account) !== 0n && after.date > account.added_on);
      return isLate || (moved !== 0n && this.closedThrough !== '');
    });
  }

  balanceOf(party, before = '9999') {
    return (
      cents(party.opening_balance ?? '0.00') -
      total(this.all('movement', { cash_account_id: party.id, already_counted: true }).map(signed)) +
      total(
        this.linesOf(party)
          .filter(({ date }) => date < before)
          .map(({ amount }) => amount),
      )
    );
  }

  statementOf(party, from, to) {
    let balance = this.balanceOf(party, from ?? '0000');
    const opening_balance = money(balance);
    const lines = this.linesOf(party)
      .filter(({ date, amount }) => amount !== 0n && date >= (from ?? '0000') && date <= (to ?? '9999'))
      .map(({ date, amount }) => `${date} ${money(amount)} ${money((balance += amount))}`);
    return { opening_balance, lines, closing_balance: money(balance) };
  }

  givenProjects() {
    const rows = new Map();
    const add = (contractor, project, agreed, paid) => {
      const [agreedSoFar, paidSoFar] = rows.get(`${contractor} ${project}`) ?? [0n, 0n];
      rows.set(`${contractor} ${project}`, [agreedSoFar + agreed, paidSoFar + paid]);
    };
    for (const job of this.all('job')) add(job.contractor_id, job.taken_project_id, cents(job.agreed_amount), 0n);
    for (const payment of this.all('movement', { kind: 'contractor_payment' }))
      add(payment.ref_id, payment.project_id, 0n, -signed(payment));
    return [...rows]
      .map(([key, [agreed, paid]]) => `${key} ${money(agreed)} ${money(paid)} ${money(agreed - paid)}`)
      .sort();
  }

  homeCards() {
    const balances = (type) => this.all(type).map((party) => this.balanceOf(party));
    const owed = (type) => money(total(balances(type).filter((balance) => balance > 0n)));
    const ahead = (type) => money(-total(balances(type).filter((balance) => balance < 0n)));
    const offered = this.all('project', { status: 'offer' }).flatMap(({ id }) => this.all('item', { project_id: id }));
    return {
      staff_owed: owed('person'),
      staff_paid_ahead: ahead('person'),
      receivables: owed('project'),
      received_ahead: ahead('project'),
      open_offers: money(total(offered.map(itemTotal))),
      payables: owed('contractor'),
      contractors_paid_ahead: ahead('contractor'),
      total_cash: money(total(balances('account'))),
    };
  }
}
