import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  addMonths,
  dayIn,
  daysOf,
  isTimeZone,
  lengthInDays,
  periodOfMonth,
  weekdayOf,
  zoneOfDevice,
} from './dates';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Europe/Istanbul', 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  test('days step over month ends, leap days and clock changes', () => {
    vi.stubEnv('TZ', zone);
    expect([addDays('2024-02-28', 1), addDays('2025-03-01', -1), addDays('2025-12-31', 1)]).toEqual([
      '2024-02-29',
      '2025-02-28',
      '2026-01-01',
    ]);
    expect(daysOf({ from: '2025-03-08', to: '2025-03-10' })).toEqual(['2025-03-08', '2025-03-09', '2025-03-10']);
    expect(daysOf({ from: '2025-03-10', to: '2025-03-01' })).toEqual([]);
    expect(lengthInDays({ from: '2024-01-01', to: '2024-12-31' })).toBe(366);
  });

  test('weeks start on Monday, and months know their ends', () => {
    vi.stubEnv('TZ', zone);
    expect(['2025-09-01', '2025-09-07'].map(weekdayOf)).toEqual([1, 7]);
    expect([addMonths('2025-01', -1), addMonths('2025-08', 6)]).toEqual(['2024-12', '2026-02']);
    expect(['2024-02', '1900-02', '2025-12'].map((month) => periodOfMonth(month).to)).toEqual([
      '2024-02-29',
      '1900-02-28',
      '2025-12-31',
    ]);
  });
});

test.each([
  ['Europe/Istanbul', '2026-09-30T21:00:00Z'],
  ['America/Los_Angeles', '2026-10-01T07:00:00Z'],
  ['Pacific/Kiritimati', '2026-09-30T10:00:00Z'],
])('1 October begins in %s at %s', (zone, midnight) => {
  const days = [-1, 0].map((offset) => dayIn(zone, new Date(Date.parse(midnight) + offset)));
  expect(days).toEqual(['2026-09-30', '2026-10-01']);
});

test('a time zone is a name, not an offset', () => {
  expect(['Europe/Istanbul', 'UTC', '+03:00', 'Mars/Base', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});

test("a zone that this device lacks gives the device's own day", () => {
  const noon = new Date(2026, 9, 1, 12);
  expect(dayIn('Europe/Nowhere', noon)).toBe('2026-10-01');
});

test.each([
  ['Europe/Istanbul', 180, 'Europe/Istanbul'],
  ['GMT+03:00', 180, 'Etc/GMT-3'],
  ['GMT-0500', -300, 'Etc/GMT+5'],
  ['+05:30', 330, 'Asia/Kolkata'],
  ['Etc/Unknown', 60, 'Etc/GMT-1'],
  [null, 0, 'Etc/GMT+0'],
])('a device in %s, %i minutes ahead, is in %s', (name, minutes, zone) => {
  expect(zoneOfDevice(name, minutes)).toBe(zone);
  expect(isTimeZone(zone)).toBe(true);
});
