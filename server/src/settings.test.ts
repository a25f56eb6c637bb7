import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('by default the server is on loopback, and backups follow the data folder', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    DATA_DIR: resolve('data'),
    SIGNUP: 'open',
    DAILY_WRITE_MB: 1000,
    TRUST_PROXY: ['127.0.0.0/8', '::1'],
  });
  expect(readSettings({ TRUST_PROXY: 'None' }).TRUST_PROXY).toEqual([]);
  expect(readSettings({ DATA_DIR: 'a' }).BACKUP_DIR).toBe(resolve('a/backups'));
  expect(readSettings({ SIGNUP: 'Closed', TRUST_PROXY: '::1, 10.0.0.0/8' })).toMatchObject({
    SIGNUP: 'closed',
    TRUST_PROXY: ['::1', '10.0.0.0/8'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['SIGNUP', 'no'],
  ['DAILY_WRITE_MB', '0'],
  ['DAILY_WRITE_MB', '1 GB'],
  ['TRUST_PROXY', 'true'],
  ['DATABASE_URL', 'localhost/books'],
  ['DATABASE_URL', 'postgres://ali:10%ab@localhost/books'],
  ['DATABASE_URL', 'postgres://localhost/books?sslrootcert=missing.crt'],
])('a wrong %s is named', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});
