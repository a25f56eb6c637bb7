// What is left on contractors' jobs, and what is due, handed out one job at a time as a clerk would.
import { expect } from 'vitest';
import { cents, money, total } from './ledger-model';

const least = (a, b) => (a < b ? a : b);
const aboveZero = (amount) => (amount > 0n ? amount : 0n);

const progressOf = (ledger, job, day = '9999') =>
  total(
    ledger.all('progress', { assignment_id: job.id }).map(({ date, amount }) => (date <= day ? cents(amount) : 0n)),
  );

const agreedOn = (job, day) =>
  cents(job.agreed_amount) - total(job.revisions.filter(({ date }) => date > day).map(({ amount }) => amount));

/** Whether progress, with `more` of it, passes the agreed amount on `since` or any later day. */
export const passesAgreed = (ledger, job, since, more = 0n) =>
  [since, ...[...job.revisions, ...ledger.all('progress', { assignment_id: job.id })].map(({ date }) => date)].some(
    (day) => day >= since && progressOf(ledger, job, day) + more > agreedOn(job, day),
  );

/** The job once it holds an amount from a day until its next revision. */
export function revisedJob(ledger, job, amount, day) {
  const change = cents(amount) - agreedOn(job, day);
  const next = job.revisions.find(({ date }) => date > day);
  const isLine = day > job.date || job.revisions.some(({ date }) => date <= day);
  const revisions = [
    ...job.revisions.map((revision) => (revision === next ? { ...next, amount: next.amount - change } : revision)),
    ...(isLine ? [{ date: day, amount: change, order: ++ledger.saves }] : []),
  ];
  revisions.sort((a, b) => a.date.localeCompare(b.date) || a.order - b.order);
  return { ...job, revisions, agreed_amount: next ? job.agreed_amount : amount };
}

function jobsOf(ledger, contractor) {
  const payments = ledger.all('movement', { ref_id: contractor.id });
  const net = (matches) =>
    total(payments.filter(matches).map((row) => cents(row.amount) * (row.direction === 'out' ? 1n : -1n)));
  const jobs = ledger
    .all('job', { contractor_id: contractor.id })
    .sort((a, b) => a.date.localeCompare(b.date) || a.order - b.order)
    .map((job) => ({ ...job, agreed: cents(job.agreed_amount), left: cents(job.agreed_amount) }));

  /** Answers what it could not use. */
  function cover(covered, amount) {
    for (const job of covered) {
      const used = least(job.left, aboveZero(amount));
      job.left -= used;
      amount -= used;
    }
    return amount;
  }

  let onAccount = net((row) => !row.assignment_id && !row.project_id);
  for (const job of jobs)
    onAccount += cover(
      [job],
      net((row) => row.assignment_id === job.id),
    );
  for (const job of jobs) job.paidFor = job.agreed - job.left;
  for (const { id } of ledger.all('project')) {
    const onProject = jobs.filter((job) => job.taken_project_id === id);
    onAccount += cover(
      onProject,
      net((row) => !row.assignment_id && row.project_id === id),
    );
    if (!onProject.some((job) => progressOf(ledger, job)))
      for (const job of onProject) job.paidFor = job.agreed - job.left;
  }
  if (cover(jobs, onAccount) < 0n && jobs.length > 0) jobs.at(-1).left -= onAccount;

  return jobs.map((job) => {
    const progress = progressOf(ledger, job);
    if (job.status === 'done') return { ...job, progress, done: job.agreed, retention: 0n };
    const retention = (progress * BigInt(Math.round((job.retention_percent ?? 0) * 100)) + 5000n) / 10_000n;
    return { ...job, progress, done: progress || job.paidFor, retention };
  });
}

/** Jobs and projects add up to each contractor, and Unpaid to Home. */
export async function expectGivenWork(owner, ledger) {
  const sumOf = (rows, field) => total(rows.map((row) => cents(row[field])));
  for (const contractor of ledger.all('contractor')) {
    const [jobs, balance] = [jobsOf(ledger, contractor), ledger.balanceOf(contractor)];
    const listed = (await owner.get(`/assignments?contractor_id=${contractor.id}&limit=1000`)).items;
    expect(listed.map((job) => `${job.id} ${job.left_to_pay} ${job.done} ${job.retention}`).sort()).toEqual(
      jobs.map((job) => [job.id, ...[job.left, job.done, job.retention].map(money)].join(' ')).sort(),
    );
    if (jobs.length > 0) expect(sumOf(listed, 'left_to_pay')).toBe(aboveZero(balance));

    const projects = (await owner.get(`/given-projects?contractor_id=${contractor.id}`)).items;
    expect(sumOf(projects, 'left_to_pay')).toBe(aboveZero(balance));
    expect(sumOf(projects, 'paid_ahead')).toBe(aboveZero(-balance));

    const paid = total(jobs.map(({ agreed }) => agreed)) - balance;
    const due = jobs.some(({ progress }) => progress)
      ? money(total(jobs.map(({ done, retention }) => done - retention)) - paid)
      : null;
    expect((await owner.get(`/contractors/${contractor.id}`)).due).toBe(due);
    if (due) expect(money(sumOf(projects, 'due'))).toBe(due);
  }

  const [unpaid, { payables }] = [await owner.get('/given-projects?unpaid=true'), await owner.get('/home')];
  expect([unpaid.totals.owed, money(sumOf(unpaid.items, 'left_to_pay'))]).toEqual([payables, payables]);
}
