import { expect, test } from 'vitest';
import { daysOf } from '../calendar/dates';
import { workingDaysOf } from './painting';
import { usualRanges } from './past-days';
import { fallsOn, mondayToSaturday, runsOf, weekdaysFor } from './working-days';

const offered = (period) => daysOf(period).filter((day) => fallsOn(weekdaysFor(period, mondayToSaturday), day));

test('Past days offers last month without its Sundays, and all of six days or fewer', () => {
  expect(offered(usualRanges('2024-04-10').lastMonth)).toHaveLength(26);
  expect(offered({ from: '2024-03-01', to: '2024-03-05' })).toHaveLength(5);
  expect(offered({ from: '2024-03-01', to: '2024-03-06' })).toContain('2024-03-03');
  expect(offered({ from: '2024-03-01', to: '2024-03-07' })).not.toContain('2024-03-03');
});

test("Paint fills the company's working days", () => {
  const dates = daysOf({ from: '2024-03-01', to: '2024-03-03' });
  const cells = workingDaysOf({ start_date: '2020-01-01' }, dates, [1, 2, 3, 4, 6, 7]);
  expect(cells.map(({ date }) => date)).toEqual(['2024-03-02', '2024-03-03']);
});

test('a day off does not break a run of missing days, and a working day does', () => {
  expect(runsOf(['2027-01-11', '2027-01-15', '2027-01-16', '2027-01-18'], mondayToSaturday)).toEqual([
    { from: '2027-01-11', to: '2027-01-11' },
    { from: '2027-01-15', to: '2027-01-18' },
  ]);
});
