import { addMonths, monthOf } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { recount } from '../src/upkeep/recount';
import { useServer } from '../testing/use-server';
import { readReports } from './closed-reports';
import { writeRoutes, writerFor } from './closed-writes';
import { dayAt, randomFrom } from './seeded';

const server = useServer();

const passesPerStage = 8;
/** Where most of the figures come from, or most can go wrong. */
const common =
  /^(POST \/(timesheet\/bulk|cash-movements|progress-entries|history\/undo)|PATCH \/(assignments|work-items|taken-projects).*)$/;

const joining =
  'No random request to these routes ever succeeded. In closed-writes.ts, give each a line in `shapes` that makes its body ' +
  'valid, or in `lists` for a new kind of id, or in `leftOut` if it writes nothing that a report reads';
const changed =
  'A figure of closed books has changed. Date the change later or refuse it. Only if the figure is about today, name its ' +
  'route in `aboutToday` or its field in `keepsMoving`, in closed-reports.ts. The writes since the last look:';

test(
  'whatever is written or undone, every figure of a closed period stays the same',
  { timeout: 900_000 },
  async () => {
    let daysPassed = 0;
    await server.setClock(`${dayAt(0)}T09:00Z`);
    const [owner, random] = [await server.signUp(), randomFrom(() => daysPassed)];
    const writer = writerFor(owner, random);
    const neverSaved = new Map(writeRoutes.map(({ name }) => [name, undefined]));
    const outcomes = { saved: 0, undone: 0, books_closed: 0 };

    /** Tries each route once or more in a random order, and gives the requests that were saved. */
    async function pass() {
      await server.setClock(`${dayAt(++daysPassed)}T09:00Z`);
      await writer.lookAround();
      const often = writeRoutes.filter(({ name }) => common.test(name));
      // More tries for a route that seldom succeeds, so that none fails to join by chance.
      const wanting = writeRoutes.filter(({ name }) => neverSaved.get(name));
      const saved = [];
      for (const routes = [writeRoutes, often, often, often, ...Array(8).fill(wanting)].flat(); routes.length > 0;) {
        const [route] = routes.splice(random.upTo(routes.length - 1), 1);
        const { status, body, request } = await writer.write(route);
        expect(status, request).toBeLessThan(500);
        if (body?.code === 'books_closed') outcomes.books_closed++;
        if (status >= 400) {
          if (neverSaved.has(route.name)) neverSaved.set(route.name, `${request} → ${JSON.stringify(body)}`);
          continue;
        }
        neverSaved.delete(route.name);
        outcomes[route.path === '/history/undo' ? 'undone' : 'saved']++;
        saved.push(request);
      }
      return saved;
    }

    for (let count = 0; count < passesPerStage; count++, daysPassed += 5) await pass();
    // The second closing also locks what was dated later to spare the first.
    for (const daysBack of [30, 20]) {
      const to = dayAt(daysPassed - daysBack);
      const month = addMonths(monthOf(to), -1);
      const period = { from: dayAt(daysPassed - daysBack - 15), to, month };
      for (const { id, needs_wage } of (await owner.get('/staff?limit=1000')).items) {
        if (needs_wage) await owner.patch(`/staff/${id}`, { daily_wage: '1000' });
      }
      await owner.patch('/company', { closed_through: to });
      const closed = await readReports(owner, period);
      expect(Object.keys(closed).length).toBeGreaterThan(20);
      for (let count = 0; count < passesPerStage / 4; count++) {
        const saved = [...(await pass()), ...(await pass()), ...(await pass())];
        expect(await readReports(owner, period), `${changed}\n${saved.join('\n')}\n`).toEqual(closed);
      }
    }

    expect(Object.fromEntries(neverSaved), joining).toEqual({});
    expect(await recount(server.database)).toEqual([]);
    expect(outcomes.saved).toBeGreaterThan(500);
    expect(outcomes.books_closed).toBeGreaterThan(100);
    expect(outcomes.undone).toBeGreaterThan(10);
  },
);
