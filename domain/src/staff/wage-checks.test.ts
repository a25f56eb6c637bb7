import { expect, test } from 'vitest';
import { nameFromSearch, namesakesOf } from './namesakes';
import { unpricedIn } from './wage-checks';

test.each([
  [{}, 1],
  [{ to: '2024-03-03' }, 0],
  [{ from: '2024-03-04', to: '2024-03-04', project_id: 'second' }, 1],
  [{ project_id: 'none' }, 0],
  [{ staff_id: 'back' }, 0],
])('the total %j holds the unpriced days of %i', (total, count) => {
  const days = [{ date: '2024-03-04', project_id: 'first', second_project_id: 'second' }];
  const checks = [
    { id: 'new', needs_wage: true, days },
    { id: 'back', needs_wage: false, days },
  ];
  expect(unpricedIn(checks, total)).toHaveLength(count);
});

test('a typed name finds its namesakes, the closest first, and gets its capitals', () => {
  const people = ['Ali Kaya', 'SİNAN', 'Cem', 'Sinan Kaya'].map((name) => ({ name }));
  expect(namesakesOf('sinan kaya', people).map(({ name }) => name)).toEqual(['Sinan Kaya', 'SİNAN', 'Ali Kaya']);
  expect(nameFromSearch(' ismail  McKay ', 'tr')).toBe('İsmail McKay');
});
