import { startPostgres } from './postgres';

export async function setup() {
  const postgres = await startPostgres({ fsync: 'off' });
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.stop;
}
