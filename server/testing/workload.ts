import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addDays } from '@timesheet/domain/calendar/dates';
import { apiClient, signUp } from './api-client';

const crewSize = 10;

/** A company that makes transfers, crew saves and pay days, and knows which of them were confirmed. */
export async function busyCompany(origin) {
  const owner = await signUp(origin);
  const [from, to] = [await owner.addAccount(), await owner.addAccount({ name: 'Banka' })];
  const crew = [];
  while (crew.length < crewSize) crew.push(await owner.addStaff({ start_date: '1900-01-01', daily_wage: '100' }));
  const writes = [];

  function nextWrite() {
    // Each write has a day of its own, by which its rows are found again.
    const date = addDays('1900-01-01', writes.length);
    const payment = { cash_account_id: from.id, direction: 'out', amount: '7', date, kind: 'staff_payment' };
    const [path, rows, body] = [
      ['/transfers', 2, { from_account_id: from.id, to_account_id: to.id, amount: '5', date }],
      ['/timesheet/bulk', crewSize, { entries: crew.map(({ id }) => ({ staff_id: id, date, day_type: 'full' })) }],
      ['/cash-movements/bulk', crewSize, { movements: crew.map(({ id }) => ({ ...payment, ref_id: id })) }],
    ][writes.length % 3];
    writes.push({ path, rows, body, date, key: randomUUID(), confirmed: false });
    return writes.at(-1);
  }

  async function send(at, write) {
    const answer = await apiClient(at, owner.token).send('POST', write.path, write.body, {
      'idempotency-key': write.key,
    });
    write.confirmed ||= answer.status < 300;
    return answer;
  }

  async function rowsByDate(api, since) {
    const counts = {};
    for (const path of ['/timesheet', '/cash-movements']) {
      let cursor = '';
      while (cursor !== null) {
        const page = await api.get(`${path}?limit=1000&from=${since}&cursor=${cursor}`);
        for (const { date } of page.items) counts[date] = (counts[date] ?? 0) + 1;
        cursor = page.next_cursor;
      }
    }
    return counts;
  }

  let settled = 0;
  return {
    owner,
    writes,
    nextWrite,
    send,
    /** Gives the answer that ended the run, if there was one. */
    async writeUntilFailure(at) {
      for (;;) {
        const answer = await send(at, nextWrite()).catch(() => undefined);
        if (!answer || answer.status >= 300) return answer;
      }
    },
    /** Confirmed writes are whole, the others whole or absent, and once those are retried each stands exactly once. */
    async settle(at) {
      const api = apiClient(at, owner.token);
      const recent = writes.slice(settled);
      const found = await rowsByDate(api, recent[0].date);
      for (const write of recent) {
        expect(write.confirmed ? [write.rows] : [0, write.rows]).toContain(found[write.date] ?? 0);
        if (!write.confirmed) expect((await send(at, write)).status).toBeLessThan(300);
      }
      settled = writes.length;

      const made = (path) => writes.filter((write) => write.path === path).length;
      const [moved, earned, paid] = [
        5 * made('/transfers'),
        100 * made('/timesheet/bulk'),
        7 * made('/cash-movements/bulk'),
      ];
      const balances = async (path) => (await api.get(path)).items.map(({ balance }) => Number(balance));
      expect(await balances('/staff')).toEqual(crew.map(() => earned - paid));
      expect(await balances('/cash-accounts')).toEqual([0 - moved - crewSize * paid, moved]);
    },
  };
}
