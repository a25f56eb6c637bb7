import { daysOf } from '@timesheet/domain/calendar/dates';
import { expect, test } from 'vitest';
import { backupsToDelete } from './thinning';

const after = (names) =>
  names.reduce((kept, name) => {
    const deleted = backupsToDelete([...kept, name], name);
    return [...kept, name].filter((other) => !deleted.includes(other));
  }, []);

test('daily backups thin out to 14 days, 12 months and one a year', () => {
  const monthEnds = [
    '2025-11-30',
    '2025-12-31',
    '2026-01-31',
    '2026-02-28',
    '2026-03-31',
    '2026-04-30',
    '2026-05-31',
    '2026-06-30',
    '2026-07-31',
    '2026-08-31',
    '2026-09-30',
  ];
  expect(after(daysOf({ from: '2024-06-01', to: '2026-10-20' }))).toEqual([
    '2024-12-31',
    ...monthEnds,
    ...daysOf({ from: '2026-10-07', to: '2026-10-20' }),
  ]);
});

test('many backups in one day, or a clock that jumps ahead, push out no earlier day', () => {
  const days = daysOf({ from: '2026-10-01', to: '2026-10-10' });
  const burst = Array.from({ length: 20 }, (_, index) => `2031-01-01T${10 + index}`);
  expect(after([...days, ...burst])).toEqual([...days, ...burst.slice(-5)]);
});

test('backups from a clock that was ahead take no place from those made since', () => {
  const ahead = daysOf({ from: '2031-01-01', to: '2031-01-14' });
  const since = [...daysOf({ from: '2026-10-01', to: '2026-10-09' }), '2026-10-10T06', '2026-10-10T07'];
  expect(after([...ahead, ...since])).toEqual([...ahead, ...since]);
});
