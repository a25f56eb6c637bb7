import { addDays, daysOf } from '@timesheet/domain/calendar/dates';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const refusal = ({ status, body }) => [status, body.code];
const balanceOf = async (member, person) => (await member.get(`/staff/${person.id}`)).balance;
const adjustment = (person, fields = {}) => ({
  staff_id: person.id,
  date: '2025-09-29',
  kind: 'bonus',
  amount: '500',
  ...fields,
});

describe('people', () => {
  test('bad fields are named, and two people may share a name', async () => {
    const owner = await server.signUp();
    const refused = await owner.send('POST', '/staff', { name: ' ', daily_wage: '-1', start_date: '2025-02-30' });
    expect(refused.body.fields).toEqual({
      name: 'required',
      daily_wage: 'must_not_be_negative',
      start_date: 'invalid_date',
    });

    await Promise.all([owner.addStaff(), owner.addStaff()]);
    expect((await owner.get('/staff')).items.map(({ name }) => name)).toEqual(['Ahmet', 'Ahmet']);
  });

  test('no entry lies before the start date, whichever of the two moves', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff({ start_date: '2025-09-04' });
    const foreman = await owner.addSubuser({ timesheet: 'edit' });
    const entries = daysOf({ from: '2025-09-01', to: '2025-09-05' }).map((date) => ({
      staff_id: person.id,
      date,
      day_type: 'full',
    }));

    expect(refusal(await foreman.send('POST', '/timesheet/bulk', { entries }))).toEqual([400, 'before_start_date']);
    expect((await foreman.post('/timesheet/bulk', { entries, move_start_date: true })).written).toBe(5);
    expect(await owner.get(`/staff/${person.id}`)).toMatchObject({ start_date: '2025-09-01', balance: '5000.00' });

    const later = await owner.send('PATCH', `/staff/${person.id}`, { start_date: '2025-09-02' });
    expect(later.body).toMatchObject({ fields: { start_date: 'start_after_entries' }, params: { date: '2025-09-01' } });
  });

  test('someone inactive leaves the crew form, stays owed, and can be marked and paid', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff();
    await owner.mark(person, daysOf({ from: '2025-09-01', to: '2025-09-10' }));

    expect((await owner.patch(`/staff/${person.id}`, { active: false })).balance).toBe('10000.00');
    expect((await owner.get(`/timesheet/crew?date=${owner.today}`)).items).toEqual([]);
    expect((await owner.get('/staff')).items).toMatchObject([{ active: false }]);
    expect((await owner.get('/home')).staff_owed).toBe('10000.00');

    await owner.mark(person, '2025-09-11');
    await owner.pay(await owner.addAccount(), person, '4000');
    expect(await balanceOf(owner, person)).toBe('7000.00');
  });

  test.each([
    ['has_entries', (owner, person) => owner.mark(person)],
    ['has_movements', async (owner, person) => owner.pay(await owner.addAccount(), person, '1')],
    ['has_adjustments', (owner, person) => owner.post('/staff-adjustments', adjustment(person))],
    ['has_login', (owner, person) => owner.addViewer(person)],
  ])('deleting is refused with %s', async (code, pointAt) => {
    const owner = await server.signUp();
    const person = await owner.addStaff();
    await pointAt(owner, person);
    expect(refusal(await owner.send('DELETE', `/staff/${person.id}`))).toEqual([409, code]);
  });

  test('someone that nothing points at is deleted with their wages', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff();
    await owner.patch(`/staff/${person.id}`, { daily_wage: '1200', wage_from: '2025-01-01' });
    await owner.delete(`/staff/${person.id}`);
    expect([(await owner.get('/staff')).items, (await owner.get('/wages')).items]).toEqual([[], []]);
  });
});

describe('adjustments', () => {
  test('an opening balance is owed and moves no cash', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff({ opening_balance: '12000' });
    expect(person.balance).toBe('12000.00');

    await owner.pay(await owner.addAccount(), person, '12000');
    expect(await balanceOf(owner, person)).toBe('0.00');
    expect((await owner.get('/cash-movements')).items).toMatchObject([{ kind: 'staff_payment', amount: '12000.00' }]);
  });

  test('an opening balance stands on the nearest day to the start that may be written', async () => {
    const owner = await server.signUp();
    await owner.patch('/company', { closed_through: '2025-09-30' });
    const dates = [];
    for (const start_date of ['2025-10-15', '2025-01-01', addDays(owner.today, 7)]) {
      const { id } = await owner.addStaff({ start_date, opening_balance: '-300' });
      dates.push((await owner.get(`/staff-adjustments?staff_id=${id}`)).items[0].date);
    }
    expect(dates).toEqual(['2025-10-15', '2025-10-01', owner.today]);
  });

  test('adding, changing, moving and deleting one keeps both balances right', async () => {
    const owner = await server.signUp();
    const [ahmet, baris] = [await owner.addStaff(), await owner.addStaff({ name: 'Barış' })];
    const balances = async () => [await balanceOf(owner, ahmet), await balanceOf(owner, baris)];

    const path = `/staff-adjustments/${(await owner.post('/staff-adjustments', adjustment(ahmet))).id}`;
    expect(await balances()).toEqual(['500.00', '0.00']);
    await owner.patch(path, { kind: 'deduction', amount: '120.50' });
    expect(await balances()).toEqual(['-120.50', '0.00']);
    await owner.patch(path, { staff_id: baris.id });
    expect(await balances()).toEqual(['0.00', '-120.50']);
    await owner.delete(path);
    expect(await balances()).toEqual(['0.00', '0.00']);
  });

  test('only an opening amount may be negative, and none is dated after today', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff();
    const problems = async (fields) =>
      (await owner.send('POST', '/staff-adjustments', adjustment(person, fields))).body.fields;

    expect(await problems({ amount: '-5' })).toEqual({ amount: 'must_be_positive' });
    expect(await problems({ kind: 'deduction', amount: '0' })).toEqual({ amount: 'must_be_positive' });
    expect(await problems({ date: addDays(owner.today, 1) })).toEqual({ date: 'future_date' });
    await owner.post('/staff-adjustments', adjustment(person, { kind: 'opening', amount: '-5' }));
    expect(await balanceOf(owner, person)).toBe('-5.00');
  });

  test('closed books refuse adding, changing, moving in or out, and deleting, until they are reopened', async () => {
    const owner = await server.signUp();
    const person = await owner.addStaff();
    const add = async (date) =>
      `/staff-adjustments/${(await owner.post('/staff-adjustments', adjustment(person, { date }))).id}`;
    const [closed, open] = [await add('2025-09-29'), await add('2025-10-01')];
    await owner.patch('/company', { closed_through: '2025-09-30' });

    for (const [method, path, body] of [
      ['POST', '/staff-adjustments', adjustment(person, { date: '2025-09-30' })],
      ['PATCH', closed, { amount: '1' }],
      ['PATCH', closed, { date: '2025-10-02' }],
      ['PATCH', open, { date: '2025-09-30' }],
      ['DELETE', closed],
    ]) {
      expect(refusal(await owner.send(method, path, body))).toEqual([409, 'books_closed']);
    }
    await owner.patch('/company', { closed_through: null });
    await owner.delete(closed);
    expect(await balanceOf(owner, person)).toBe('500.00');
  });
});

describe('who sees and changes what', () => {
  async function company() {
    const owner = await server.signUp();
    const person = await owner.addStaff({ daily_wage: '1234.56' });
    await owner.mark(person);
    const bonus = await owner.post('/staff-adjustments', adjustment(person));
    const [wage] = (await owner.get('/wages')).items;
    const writes = [
      ['POST', '/staff', { name: 'Cemal', daily_wage: '1', start_date: owner.today }],
      ['PATCH', `/staff/${person.id}`, { daily_wage: '1' }],
      ['DELETE', `/staff/${person.id}`],
      ['PATCH', `/wages/${wage.id}`, { amount: '1' }],
      ['DELETE', `/wages/${wage.id}`],
      ['POST', `/staff/${person.id}/reprice`, { from: owner.today, to: owner.today, preview: true }],
      ['POST', '/staff-adjustments', adjustment(person)],
      ['PATCH', `/staff-adjustments/${bonus.id}`, { amount: '1' }],
      ['DELETE', `/staff-adjustments/${bonus.id}`],
    ];
    const writeStatuses = async (member) =>
      new Set(await Promise.all(writes.map(async (write) => (await member.send(...write)).status)));
    return { owner, person, wage, writeStatuses };
  }

  test('timesheet alone gives names and no money', async () => {
    const { owner, person, wage, writeStatuses } = await company();
    const foreman = await owner.addSubuser({ timesheet: 'edit' });

    expect((await foreman.get('/staff')).items).toMatchObject([{ name: 'Ahmet', daily_wage: null, balance: null }]);
    for (const path of ['/wages', `/wages/${wage.id}`, '/staff-adjustments', `/staff/${person.id}/statement`]) {
      expect((await foreman.send('GET', path)).status).toBe(403);
    }
    expect(await writeStatuses(foreman)).toEqual(new Set([403]));
  });

  test('the database itself hides wages and refuses repricing', async () => {
    const { owner, person } = await company();
    const { token } = await owner.addSubuser({ timesheet: 'edit' });

    expect(await server.asRuntime(token, 'select * from wage_rows')).toEqual([]);
    expect(await server.asRuntime(token, 'update wages set amount = 1 returning id')).toEqual([]);
    await expect(
      server.asRuntime(token, `select * from reprice('{${person.id}}', '{2020-01-01}', '{2100-01-01}', true)`),
    ).rejects.toThrow('not_permitted');
  });

  test('wages, repricing and adjustments need edit on staff, and nothing else', async () => {
    const { owner, person, writeStatuses } = await company();
    const reader = await owner.addSubuser({ staff: 'view', timesheet: 'edit', cash: 'edit' });
    expect(await balanceOf(reader, person)).toBe('1734.56');
    expect(await writeStatuses(reader)).toEqual(new Set([403]));

    const clerk = await owner.addSubuser({ staff: 'edit' });
    await clerk.patch(`/staff/${person.id}`, { daily_wage: '1000' });
    await clerk.post(`/staff/${person.id}/reprice`, { from: owner.today, to: owner.today });
    await clerk.post('/staff-adjustments', adjustment(person));
    expect(await balanceOf(clerk, person)).toBe('2000.00');
    expect((await clerk.get('/wages')).items).toHaveLength(2);
  });

  test('a staff viewer reads their own rows, and changes nothing', async () => {
    const { owner, person, writeStatuses } = await company();
    const other = await owner.addStaff({ name: 'Barış', opening_balance: '900' });
    await owner.mark(other);
    await owner.pay(await owner.addAccount(), person, '234.56');
    const viewer = await owner.addViewer(person);

    expect((await viewer.get('/staff')).items).toMatchObject([{ id: person.id, balance: '1500.00' }]);
    for (const list of ['/wages', '/staff-adjustments', '/timesheet']) {
      expect((await viewer.get(list)).items).toMatchObject([{ staff_id: person.id }]);
      expect((await viewer.get(`${list}?staff_id=${other.id}`)).items).toEqual([]);
    }
    expect((await viewer.send('GET', `/staff/${other.id}`)).status).toBe(404);
    expect(await writeStatuses(viewer)).toEqual(new Set([403]));
  });
});
