import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();

test('only an owner reads the state of the backups', async () => {
  const owner = await server.signUp();
  const subuser = await owner.addSubuser({ cash: 'edit' });

  expect(await owner.get('/backups/status')).toEqual({ last_good_at: null, failed_at: null });
  expect((await subuser.send('GET', '/backups/status')).status).toBe(403);
  expect(await server.asRuntime(subuser.token, 'select * from backup_status()')).toEqual([]);
});
