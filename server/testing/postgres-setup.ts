import { startPostgres } from './postgres';

export async function setup(project) {
  const postgres = await startPostgres({ fsync: 'off' });
  project.config.env = { TEST_DATABASE_URL: postgres.url };
  return postgres.stop;
}
