import { addDays } from '@timesheet/domain/calendar/dates';
import { entriesOf } from '@timesheet/domain/timesheet/crew-draft';
import { fullDay } from '@timesheet/domain/timesheet/rules';
import { crewFromRoster, rosterOf, sitesOfCrew, withWaitingDays } from '@timesheet/domain/timesheet/waiting-days';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

const tick = fc.record({
  site: fc.nat(2),
  day_type: fc.constantFrom('full', 'full', 'half', 'absent'),
  isSplit: fc.boolean(),
});
/** Five days of four people. */
const weeks = fc.array(fc.array(fc.option(tick), { minLength: 4, maxLength: 4 }), { minLength: 5, maxLength: 5 });

test('a device without signal shows the crews and sites that the server will have once its days are sent', async () => {
  await fc.assert(
    fc.asyncProperty(weeks, async (week) => {
      const owner = await server.signUp();
      const sites = [];
      for (const name of 'ABC') sites.push((await owner.addProject({ name })).id);
      const first = addDays(owner.today, -4);
      const people = [];
      for (const [index, name] of ['Ali', 'Barış', 'Cem', 'Deniz'].entries()) {
        people.push(await owner.addStaff({ name }));
        const before = [-3, -2, -1].map((days) => addDays(first, days));
        if (index < 3) await owner.mark(people[index], before, { project_id: sites[index % 2] });
      }
      const crewOn = async (date) => (await owner.get(`/timesheet/crew?date=${date}`)).items;
      const roster = JSON.parse(JSON.stringify(rosterOf(first, await crewOn(first))));

      const waiting = [];
      for (const [offset, marks] of week.entries()) {
        const date = addDays(first, offset);
        for (const [place, site] of sites.entries()) {
          const own = marks.flatMap((mark, index) => {
            const second_project_id = mark?.isSplit ? sites[(place + 1) % 3] : undefined;
            return mark?.site === place
              ? [[people[index].id, { ...fullDay, day_type: mark.day_type, second_project_id }]]
              : [];
          });
          const day = { date, site, ticks: Object.fromEntries(own) };
          waiting.push(day);
          const entries = entriesOf(day.ticks, await crewOn(date), date, site);
          if (entries.length > 0) await owner.post('/timesheet/bulk', { entries });
        }

        const here = withWaitingDays(crewFromRoster(roster, date, new Map()), date, waiting, new Map());
        const facts = ({ id, usual_project_id, last_worked_on, entry }) => ({
          ...{ id, usual_project_id, last_worked_on },
          day: entry && [entry.day_type, entry.project_id, entry.second_project_id],
        });
        expect(here.map(facts)).toEqual((await crewOn(date)).map(facts));
        const counts = (rows) =>
          rows.map(({ project_id, entered, waiting }) => `${project_id} ${entered} ${waiting}`).sort();
        expect(counts(sitesOfCrew(here, date))).toEqual(
          counts((await owner.get(`/timesheet/sites?date=${date}`)).items),
        );
      }
    }),
    { seed: 21, numRuns: 5, endOnFailure: true },
  );
});

test('a roster holds no money', async () => {
  const owner = await server.signUp();
  await owner.mark(await owner.addStaff({ daily_wage: '7771.13' }));
  const { items } = await owner.get(`/timesheet/crew?date=${owner.today}`);
  expect(JSON.stringify(items)).toContain('7771.13');
  expect(JSON.stringify(rosterOf(owner.today, items))).not.toContain('7771.13');
});
