import { describe, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const september = { from: '2025-09-01', to: '2025-09-30' };
const on = (...days) => days.map((day) => `2025-09-${String(day).padStart(2, '0')}`);

async function hire(fields = {}) {
  await server.setClock('2025-09-25T09:00:00Z');
  const owner = await server.signUp();
  const person = await owner.addStaff({ start_date: '2025-09-01', ...fields });
  const path = `/staff/${person.id}`;
  const wages = async () => (await owner.get(`/wages?staff_id=${person.id}`)).items;
  const entries = async () =>
    (await owner.get(`/timesheet?staff_id=${person.id}`)).items.sort((a, b) => a.date.localeCompare(b.date));
  return {
    owner,
    person,
    path,
    wages,
    entries,
    setWage: (daily_wage, wage_from?) => owner.patch(path, { daily_wage, wage_from }),
    periods: async () => (await wages()).map((wage) => [wage.amount, wage.from_date, wage.to_date]),
    amounts: async () => (await entries()).map((entry) => entry.amount),
  };
}

describe('a wage from a date', () => {
  test('prices new entries by their own dates', async () => {
    const { owner, person, setWage, amounts, periods } = await hire();
    expect((await setWage('1200', '2025-09-15')).daily_wage).toBe('1200.00');
    await owner.mark(person, on(14, 15));

    expect(await amounts()).toEqual(['1000.00', '1200.00']);
    expect(await periods()).toEqual([
      ['1000.00', '2025-09-01', '2025-09-14'],
      ['1200.00', '2025-09-15', null],
    ]);
  });

  test('applies from the start date until there are entries, and from today after that', async () => {
    const { owner, person, setWage, periods, amounts, wages } = await hire();
    await setWage('1100');
    expect(await periods()).toEqual([['1100.00', '2025-09-01', null]]);

    await owner.mark(person, on(2));
    await setWage('1300');
    expect((await periods()).at(-1)).toEqual(['1300.00', '2025-09-25', null]);
    expect((await wages()).map((wage) => wage.has_entries)).toEqual([true, false]);
    expect(await amounts()).toEqual(['1100.00']);
  });

  test('holds until the next change, and replaces a change of the same date', async () => {
    const { setWage, periods } = await hire();
    await setWage('1500', '2025-09-20');
    await setWage('1200', '2025-09-10');
    expect((await setWage('1250', '2025-09-10')).daily_wage).toBe('1500.00');
    expect(await periods()).toEqual([
      ['1000.00', '2025-09-01', '2025-09-09'],
      ['1250.00', '2025-09-10', '2025-09-19'],
      ['1500.00', '2025-09-20', null],
    ]);
  });

  test("becomes the daily wage at the company's midnight", async () => {
    const { owner, path, setWage } = await hire();
    await owner.patch('/company', { time_zone: 'Europe/Istanbul' });
    await setWage('1200', '2025-10-01');
    await server.setClock('2025-09-30T20:59:00Z');
    expect((await owner.get(path)).daily_wage).toBe('1000.00');
    await server.setClock('2025-09-30T21:00:00Z');
    expect((await owner.get(path)).daily_wage).toBe('1200.00');
  });

  test('the first one covers the days before it once the start date moves back', async () => {
    const { owner, person, path, setWage, amounts, periods } = await hire({ start_date: '2025-09-10' });
    await setWage('1200', '2025-09-15');
    await owner.patch(path, { start_date: '2025-09-01' });
    await owner.mark(person, on(1));
    expect(await amounts()).toEqual(['1000.00']);

    await setWage('1100', '2025-09-05');
    expect(await periods()).toEqual([
      ['1000.00', '2025-09-01', '2025-09-04'],
      ['1100.00', '2025-09-05', '2025-09-14'],
      ['1200.00', '2025-09-15', null],
    ]);
  });

  test('dated before the start, it leaves the first wage the days before it', async () => {
    const { setWage, periods } = await hire();
    await setWage('1200', '2025-01-01');
    expect(await periods()).toEqual([
      ['1000.00', '2024-12-31', '2024-12-31'],
      ['1200.00', '2025-01-01', null],
    ]);
  });

  test('dated on an earlier change, it replaces that one, also after the start date has moved past it', async () => {
    const { owner, path, setWage, periods } = await hire();
    await setWage('1200', '2025-09-05');
    await setWage('1300', '2025-09-08');
    await owner.patch(path, { start_date: '2025-09-10' });

    expect((await setWage('1250', '2025-09-05')).daily_wage).toBe('1300.00');
    expect((await periods()).map(([amount]) => amount)).toEqual(['1000.00', '1250.00', '1300.00']);
  });

  test('of someone who starts later, it prices the days that are then entered before that start', async () => {
    const { owner, person, setWage, amounts } = await hire({ start_date: '2025-10-01' });
    expect((await setWage('1200')).daily_wage).toBe('1200.00');
    const entries = [{ staff_id: person.id, date: '2025-09-24', day_type: 'full' }];
    await owner.post('/timesheet/bulk', { entries, move_start_date: true });
    expect(await amounts()).toEqual(['1200.00']);
  });

  test('a date without a wage is refused, and the same wage again adds nothing', async () => {
    const { owner, person, path, setWage, periods } = await hire();
    const refused = await owner.send('PATCH', path, { wage_from: '2025-09-15' });
    expect([refused.status, refused.body.fields]).toEqual([400, { daily_wage: 'required' }]);

    await owner.mark(person, on(2));
    await setWage('1000');
    expect(await periods()).toHaveLength(1);
  });
});

test('an entry keeps its wage when it is edited or overwritten', async () => {
  const { owner, person, setWage, entries, amounts } = await hire();
  await owner.mark(person, on(3));
  await setWage('1200', '2025-09-01');
  const [entry] = await entries();

  expect((await owner.patch(`/timesheet/${entry.id}`, { day_type: 'half' })).amount).toBe('500.00');
  const overwrite = { entries: [{ staff_id: person.id, date: entry.date, day_type: 'double' }], overwrite: true };
  expect(await owner.post('/timesheet/bulk', overwrite)).toMatchObject({ written: 1, skipped: 0 });
  expect(await amounts()).toEqual(['2000.00']);
  for (const change of [{ date: '2025-09-04' }, { staff_id: person.id }, { wage_snapshot: '1' }]) {
    expect((await owner.send('PATCH', `/timesheet/${entry.id}`, change)).status).toBe(400);
  }
});

describe('correcting and removing a wage', () => {
  test('a correction covers its whole period and no other', async () => {
    const { owner, setWage, wages, periods } = await hire();
    await setWage('12000', '2025-09-10');
    await setWage('1500', '2025-09-20');
    await owner.patch(`/wages/${(await wages())[1].id}`, { amount: '1200' });
    expect((await periods()).map(([amount]) => amount)).toEqual(['1000.00', '1200.00', '1500.00']);
  });

  test('a neighbour takes over a removed wage, and the last one stays', async () => {
    const { owner, setWage, wages, periods } = await hire();
    await setWage('1200', '2025-09-10');
    await setWage('1500', '2025-09-20');
    const [first, second, third] = await wages();

    await owner.delete(`/wages/${second.id}`);
    expect((await periods())[0]).toEqual(['1000.00', '2025-09-01', '2025-09-19']);
    await owner.delete(`/wages/${first.id}`);
    expect(await periods()).toEqual([['1500.00', '2025-09-01', null]]);
    const refused = await owner.send('DELETE', `/wages/${third.id}`);
    expect([refused.status, refused.body.code]).toEqual([409, 'only_wage']);
  });

  test("every change moves the person's version by one, so an open form is stale", async () => {
    const { owner, person, path, setWage, wages } = await hire();
    const versions = [person.version, (await setWage('1200', '2025-09-10')).version];
    const { id } = (await wages())[1];
    versions.push(
      await owner.patch(`/wages/${id}`, { amount: '1250' }).then(async () => (await owner.get(path)).version),
    );
    await owner.delete(`/wages/${id}`);
    versions.push((await owner.get(path)).version);
    expect(versions).toEqual([1, 2, 3, 4]);

    const stale = await owner.send('PATCH', path, { daily_wage: '900', version: 3 });
    expect([stale.status, stale.body.current.daily_wage]).toEqual([409, '1000.00']);
  });
});

describe('reprice', () => {
  async function mistype() {
    const scene = await hire({ daily_wage: '10000' });
    await scene.owner.mark(scene.person, on(1, 2, 3));
    await scene.setWage('1000', '2025-09-01');
    return { ...scene, reprice: (body) => scene.owner.send('POST', `${scene.path}/reprice`, body) };
  }

  test('previews without writing, then copies the corrected wage, and can be undone', async () => {
    const { owner, path, reprice } = await mistype();
    const totals = { changed: 3, old_total: '30000.00', new_total: '3000.00' };
    expect(await reprice({ ...september, preview: true })).toEqual({ status: 200, body: totals });
    expect((await owner.get(path)).balance).toBe('30000.00');

    const { body } = await reprice(september);
    expect(body).toMatchObject(totals);
    expect((await owner.get(path)).balance).toBe('3000.00');
    expect((await reprice(september)).body).toEqual({ changed: 0, old_total: '3000.00', new_total: '3000.00' });

    await owner.post('/history/undo', { change_id: body.change_id });
    expect((await owner.get(path)).balance).toBe('30000.00');
  });

  test('touches only that person and period, with the wage of each day and one rounding', async () => {
    const { owner, person, setWage, reprice, amounts } = await mistype();
    const other = await owner.addStaff({ daily_wage: '700' });
    await owner.mark(other, on(2));
    await owner.patch(`/staff/${other.id}`, { daily_wage: '800', wage_from: '2025-09-01' });
    await owner.mark(person, on(4), { overtime_hours: 3, overtime_rate: 2 });
    await setWage('1250.10', '2025-09-03');

    expect((await reprice({ from: '2025-09-02', to: '2025-09-04' })).body.new_total).toBe('4437.78');
    expect(await amounts()).toEqual(['10000.00', '1000.00', '1250.10', '2187.68']);
    expect((await owner.get(`/staff/${other.id}`)).balance).toBe('700.00');
  });

  test('is refused whole when a day in closed books would change', async () => {
    const { owner, reprice, amounts } = await mistype();
    await owner.patch('/company', { closed_through: '2025-09-01' });

    const refused = await reprice(september);
    expect([refused.status, refused.body.code]).toEqual([409, 'books_closed']);
    expect(refused.body.message).toContain('2025-09-01');
    expect(await amounts()).toEqual(['10000.00', '10000.00', '10000.00']);

    await reprice({ ...september, from: '2025-09-02' });
    expect(await amounts()).toEqual(['10000.00', '1000.00', '1000.00']);
  });

  test('names a bad period, and knows no person of another company', async () => {
    const { path, reprice } = await mistype();
    expect((await reprice({ from: '2025-09-05', to: '2025-09-04' })).body.fields).toEqual({ to: 'ends_before_start' });
    expect((await reprice({ from: '2025-02-30' })).body.fields).toEqual({ from: 'invalid_date', to: 'required' });
    expect((await (await server.signUp()).send('POST', `${path}/reprice`, september)).status).toBe(404);
  });
});
