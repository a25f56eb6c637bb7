import { movementRoutes } from '@timesheet/domain/cash/contract';
import { authRoutes } from '@timesheet/domain/members/contract';
import { timesheetRoutes } from '@timesheet/domain/timesheet/contract';
import { password, signIn, signUp } from '@timesheet/server/testing/api-client';
import fc from 'fast-check';
import { Device } from '../../testing/windows';

const origin = process.env.STAND_IN;
const day = 24 * 60 * 60 * 1000;

let now = Date.now();
const pass = (milliseconds) => (now += milliseconds);
beforeAll(() => jest.spyOn(Date, 'now').mockImplementation(() => ++now));

async function firm() {
  const owner = await signUp(origin);
  const account = await owner.addAccount();
  const device = new Device();
  async function open(member = owner) {
    const window = await device.open();
    await window.signIn(member);
    return window;
  }
  const expense = (description, amount = '500') => ({
    route: movementRoutes.create,
    body: {
      kind: 'other_expense',
      direction: 'out',
      cash_account_id: account.id,
      date: owner.today,
      description,
      amount,
    },
  });
  /** Gives the answer or the error. */
  function save(window, request, fate?, about = {}) {
    device.fate = fate;
    const label = request.body.description ?? 'A write';
    const saving = window.submit(request, { subject: label, label, input: '', isOfDraft: false, ...about });
    return Promise.race([saving.catch((error) => error), device.hanging()]);
  }
  const books = async () =>
    (await owner.get('/cash-movements')).items.map(({ description, amount }) => `${description} ${amount}`).sort();
  return { owner, device, open, expense, save, books };
}

const states = (window) => window.listed().map(({ label, state }) => `${label} ${state}`);

test('after a restart the app finds out which writes were made, and sends the other only when told to', async () => {
  const { device, open, expense, save, books } = await firm();
  const first = await open();
  await save(first, expense('Nails'), 'lost-reply');
  await save(first, expense('Sand'), 'lost-request');
  expect(states(first)).toEqual([]);
  first.close();

  const second = await open();
  await second.findOutAll();
  expect(states(second)).toEqual(['Nails saved', 'Sand unsaved']);
  expect(device.sent).toHaveLength(2);
  await second.retry(second.listed()[1]);
  expect(states(second)).toEqual(['Nails saved', 'Sand saved']);
  expect(await books()).toEqual(['Nails 500.00', 'Sand 500.00']);
});

test('a second window does not send what the first is sending, and takes over when the first has gone', async () => {
  const { device, open, expense, save, books } = await firm();
  const [one, other] = [await open(), await open()];
  await save(one, expense('Nails'), 'hangs-before');
  expect(states(other)).toEqual([]);
  expect(await save(other, expense('Nails'))).toMatchObject({ code: 'being_sent' });
  expect(device.sent).toHaveLength(1);

  one.close();
  pass(20_000);
  await other.findOutAll();
  expect(states(other)).toEqual(['Nails unsaved']);
  await other.retry(other.listed()[0]);
  expect(await books()).toEqual(['Nails 500.00']);
});

test('a refusal of a repeat does not hide that the first try was made', async () => {
  const { owner, open, expense, save, books } = await firm();
  const cashier = await owner.addSubuser({ cash: 'edit' });
  const window = await open(cashier);
  await save(window, expense('Nails'), 'lost-reply');
  await owner.patch(`/members/${cashier.member.id}`, { permissions: { cash: 'none' } });
  expect(await save(window, expense('Nails'))).toMatchObject({ code: 'already_saved' });
  expect(await books()).toEqual(['Nails 500.00']);
});

test('a repeat that the server reads as another request, as after a release, still gets its answer', async () => {
  const { owner, device, open, expense, save, books } = await firm();
  const window = await open();
  await save(window, expense('Nails'), 'lost-request');
  const [{ data, headers }] = device.sent;
  await owner.post(
    '/cash-movements',
    { ...data, category: 'materials' },
    { 'idempotency-key': headers['Idempotency-Key'] },
  );
  expect(await save(window, expense('Nails'))).toMatchObject({ description: 'Nails', amount: '500.00' });
  expect(await books()).toEqual(['Nails 500.00']);
});

test('a write that is older than the server remembers is never called unsaved, nor sent again', async () => {
  const { device, open, expense, save } = await firm();
  const window = await open();
  await save(window, expense('Nails'), 'lost-request');
  pass(14 * day);
  expect(await save(window, expense('Nails'))).toMatchObject({ code: 'too_old_to_tell' });
  await window.findOutAll();
  expect(states(window)).toEqual(['Nails unknown']);
  await window.retry(window.listed()[0]);
  expect(device.sent).toHaveLength(1);
});

test('a draft goes once its write is found to be made, and the days that were skipped are named', async () => {
  const { owner, open, save } = await firm();
  const people = [await owner.addStaff({ name: 'Ali' }), await owner.addStaff({ name: 'Can' })];
  await owner.mark(people[0]);
  const window = await open();
  const [subject, draft] = [`crew/${owner.today}`, { ticks: {}, projectId: null }];
  window.setDraft(subject, draft);
  const entries = people.map(({ id }) => ({ staff_id: id, date: owner.today, day_type: 'full' }));
  const about = { subject, input: JSON.stringify(draft), isOfDraft: true };
  await save(window, { route: timesheetRoutes.save, body: { entries } }, 'lost-reply', about);
  window.letGo(subject);
  await window.findOutAll();
  expect(window.listed()).toMatchObject([{ state: 'saved', skipped: [{ staff_name: 'Ali', date: owner.today }] }]);
  expect(window.useDrafts.getState().drafts[subject]).toBeUndefined();
});

test('no password or code reaches the storage', async () => {
  const { device, open, save } = await firm();
  const window = await open();
  const secrets = Object.values(authRoutes).flatMap((route) =>
    Object.keys(route.body?.shape ?? {}).flatMap((field) => (/password|code/.test(field) ? { route, field } : [])),
  );
  expect(secrets.length).toBeGreaterThan(5);
  for (const { route, field } of secrets) await save(window, { route, body: { [field]: password } }, 'lost-request');
  expect([...device.storage].join()).not.toContain(password);
});

test('signing out leaves no write behind', async () => {
  const { device, open, expense, save } = await firm();
  const window = await open();
  await save(window, expense('Nails'), 'lost-request');
  expect([...device.storage].join()).toContain('Nails');
  await window.signOut();
  expect([...device.storage].join()).not.toContain('Nails');
});

const fate = fc.constantFrom(undefined, 'lost-reply', 'lost-request', 'late', 'hangs-before', 'hangs-after');
const action = fc.constantFrom(
  ...['enter', 'enter', 'saveAgain', 'saveAgain', 'closeForm', 'restart', 'findOut', 'findOut'],
  ...['retry', 'dismiss', 'endSignIn', 'wait', 'arrive'],
);
const steps = fc.array(fc.record({ action, fate, pick: fc.nat(99), isChanged: fc.boolean(), tab: fc.nat(1) }), {
  minLength: 25,
  maxLength: 40,
});

test('under lost replies, restarts, two tabs and ended sign-ins, each write is made once or its user is told', async () => {
  const stranger = await signUp(origin);
  const property = fc.asyncProperty(steps, async (sequence) => {
    const { owner, device, open, expense, save, books } = await firm();
    const signInAgain = async () => ({ ...(await signIn(origin, owner.email)), me: owner.me });
    let session = await signInAgain();
    const tabs = [await open(session), await open(session)];
    /** Each thing entered: its last amount, the tab whose form is open, and what its user was last told. */
    const things = [];
    const thingOf = ({ label }) => things.find(({ name }) => name === label);
    let taps = 0;

    async function closeForms(tab, some = things) {
      await device.deliverLate();
      for (const thing of some.filter((one) => one.tab === tab)) {
        tabs[tab].letGo(thing.name);
        thing.tab = undefined;
      }
    }
    async function restart(tab) {
      await closeForms(tab);
      tabs[tab].close();
      tabs[tab] = await open(session);
    }
    async function tapSave(thing, fate) {
      const { tab } = thing;
      taps++;
      const result = await save(tabs[tab], expense(thing.name, thing.amount), fate);
      if (!result) return restart(tab);
      if (result.id) Object.assign(thing, { told: 'saved', savedAmount: thing.amount });
      else if (result.code === 'key_reused') thing.told = 'saved';
      else return expect(['no_answer', 'being_sent', 'not_signed_in']).toContain(result.code);
      await closeForms(tab, [thing]);
    }
    async function read(window, write) {
      await device.deliverLate();
      const thing = thingOf(write);
      await window.dismiss(write);
      if (write.state === 'saved') {
        thing.told = 'saved';
        if (!write.wasChanged) thing.savedAmount ??= write.body.amount;
      } else if (!window.listed().some(({ key }) => key === write.key)) thing.told ??= 'discarded';
    }
    const enter = (tab) => things[things.push({ name: `Thing ${things.length}`, amount: '500', tab }) - 1];

    for (const { action, fate, pick, isChanged, tab } of sequence) {
      const window = tabs[tab];
      const among = (some) => some[pick % some.length];
      const form = among(things.filter((thing) => thing.tab === tab));
      const listed = among(window.listed().filter(({ state }) => state !== 'sending'));
      if (action === 'enter') await tapSave(enter(tab), fate);
      if (action === 'saveAgain' && form) {
        if (isChanged) form.amount = String(Number(form.amount) + 1);
        if (form.told === 'discarded') form.told = undefined;
        await tapSave(form, fate);
      }
      if (action === 'closeForm' && form) await closeForms(tab, [form]);
      if (action === 'restart') await restart(tab);
      if (action === 'findOut') await window.findOutAll();
      if (action === 'wait') pass(20_000);
      if (action === 'arrive') await device.deliverLate();
      if (action === 'dismiss' && listed) await read(window, listed);
      if (action === 'retry' && listed) {
        taps++;
        device.fate = fate;
        if (await Promise.race([window.retry(listed), device.hanging().then(() => true)])) await restart(tab);
      }
      if (action === 'endSignIn') {
        await device.deliverLate();
        await session.post('/auth/logout');
        await tapSave(enter(tab));
        await window.signIn(stranger);
        expect(window.listed()).toEqual([]);
        session = await signInAgain();
        for (const each of [0, 1]) {
          await closeForms(each);
          await tabs[each].signIn(session);
        }
      }
      device.fate = undefined;
      expect(device.sent.length).toBeLessThanOrEqual(taps);
    }

    await restart(1);
    await restart(0);
    pass(20_000);
    const [window] = tabs;
    await window.findOutAll();
    for (const write of window.listed()) await (write.state === 'unsaved' && window.retry(write));
    for (const write of window.listed()) {
      expect(write.state).toBe('saved');
      await read(window, write);
    }
    expect(states(window)).toEqual([]);
    const rows = await books();
    for (const { name, told, savedAmount } of things) {
      const own = rows.filter((row) => row.startsWith(`${name} `));
      expect(own).toHaveLength(told === 'discarded' ? 0 : 1);
      expect(told).toBeDefined();
      if (savedAmount) expect(own).toEqual([`${name} ${savedAmount}.00`]);
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 7),
    numRuns: Number(process.env.RUNS ?? 12),
    endOnFailure: true,
  });
});
