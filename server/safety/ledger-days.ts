// What members do to days and wages.
import { money } from './ledger-model';

export function dayActions({ ledger, random, write, owner, update, undoable }) {
  const { pick, chance, upTo, pastDay } = random;
  const any = (type) => pick(ledger.all(type));
  const closed = (...dates) => ledger.isClosed(...dates) && 'books_closed';

  function newMark() {
    const day_type = pick(['full', 'full', 'half', 'double', 'absent']);
    const [project_id, other] = [chance(75) ? any('project').id : null, any('project').id];
    const isSplit = project_id && other !== project_id && ['full', 'double'].includes(day_type) && chance(40);
    return {
      day_type,
      project_id,
      second_project_id: isSplit ? other : null,
      overtime_hours: day_type === 'absent' || chance(50) ? 0 : upTo(160) / 10,
      overtime_rate: pick([1, 2, 3]),
    };
  }

  return {
    async markDays() {
      const [date, overwrite] = [pastDay(), chance(40)];
      const entries = ledger
        .all('person')
        .filter(({ start_date }, index) => start_date <= date && (index === 0 || chance(50)))
        .map(({ id }) => ({ staff_id: id, date, ...newMark() }));
      const standing = (entry) => ledger.all('entry', { staff_id: entry.staff_id, date })[0];
      const written = entries.filter((entry) => overwrite || !standing(entry));
      const saved = await write('POST', '/timesheet/bulk', { entries, overwrite }, written.length > 0 && closed(date), {
        written: written.length,
        skipped: entries.length - written.length,
      });
      if (!saved || written.length === 0) return;
      const { items } = await owner.get(`/timesheet?from=${date}&to=${date}`);
      const pairs = written.map((entry) => {
        const { id } = items.find(({ staff_id }) => staff_id === entry.staff_id);
        return [
          standing(entry),
          {
            type: 'entry',
            id,
            wage: ledger.wageOn(ledger.rows.get(entry.staff_id), date),
            ...standing(entry),
            ...entry,
          },
        ];
      });
      undoable.push({ change: ledger.apply(pairs), change_id: saved.change_id });
    },

    async editEntry() {
      const entry = any('entry');
      if (entry) await update(entry, newMark(), closed(entry.date));
    },

    async changeWage() {
      const [person, wage_from, wage] = [any('person'), pastDay(), BigInt(1 + upTo(300_000))];
      const refusal = ledger.locksWage(person, wage_from) && 'books_closed';
      if (await write('PATCH', `/staff/${person.id}`, { daily_wage: money(wage), wage_from }, refusal))
        ledger.setWage(person, wage_from, wage);
    },

    async raise() {
      const from = chance(30) ? any('person').start_date : pastDay();
      const raised = ledger.all('person').map((person) => [person, BigInt(1 + upTo(300_000))]);
      const wages = raised.map(([{ id }, wage]) => ({ staff_id: id, amount: money(wage) }));
      if (!(await write('POST', '/wages/bulk', { from, wages }, closed(from), { written: wages.length }))) return;
      for (const [person, wage] of raised) ledger.setWage(person, from, wage, true);
    },

    async startEarlier() {
      const [person, start_date] = [any('person'), pastDay()];
      if (start_date >= person.start_date || !chance(10)) return;
      await write('PATCH', `/staff/${person.id}`, { start_date });
      const oldStart = person.start_date;
      person.start_date = start_date;
      // An opening balance from the old start date or before moves back with it, as far as the books are open.
      const date = [start_date, ledger.firstOpenDay].sort()[1];
      const moved = ledger
        .all('adjustment', { staff_id: person.id, kind: 'opening' })
        .filter((row) => row.date > date && row.date <= oldStart);
      ledger.apply(moved.map((row) => [row, { ...row, date }]));
    },

    async reprice() {
      const [person, [from, to]] = [any('person'), [pastDay(), pastDay()].sort()];
      const pairs = ledger
        .all('entry', { staff_id: person.id })
        .filter(({ date, wage }) => date >= from && date <= to && wage !== ledger.wageOn(person, date))
        .map((entry) => [entry, { ...entry, wage: ledger.wageOn(person, entry.date) }]);
      const refusal = closed(...pairs.map(([{ date }]) => date));
      if (await write('POST', `/staff/${person.id}/reprice`, { from, to }, refusal, { changed: pairs.length }))
        ledger.apply(pairs);
    },
  };
}
