import { limits } from '@timesheet/domain/api/fields';
import { afterEach, expect, test, vi } from 'vitest';
import { useHeavily } from '../testing/heavy-use';
import { usePostgres } from '../testing/inspect';

const postgres = usePostgres();
afterEach(() => vi.unstubAllEnvs());

// Work that grew with the square of a save would read thousands of rows for each of its own.
test.each(postgres.engines)(
  'on %s, no route at its limits reads more than 100 rows for each row of the largest save',
  { timeout: 400_000 },
  async (_, newPlace) => {
    vi.stubEnv('TEST_DATABASE_URL', (await newPlace()).DATABASE_URL);
    const costs = [...(await useHeavily(limits.bulkRows))];
    expect(costs.filter(([, { rows }]) => rows > 100 * limits.bulkRows)).toEqual([]);
    expect(costs.filter(([, { rows }]) => rows > limits.bulkRows).length).toBeGreaterThan(30);
  },
);
