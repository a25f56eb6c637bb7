import { expect, test } from 'vitest';
import { signUp } from '../testing/api-client';
import { builtCommand, newFolder, startServer } from '../testing/server-process';

test('input past each limit is refused, under a cap on memory and time', { timeout: 60_000 }, async () => {
  const [node, cli] = builtCommand;
  const server = await startServer({ DATA_DIR: newFolder() }, { command: [node, '--max-old-space-size=256', cli] });
  const owner = await signUp(server.origin);
  const account = { name: 'Kasa', type: 'cash' };

  for (const [path, body, code] of [
    ['/notes', { body: 'x'.repeat(2.2e6) }, 'body_too_large'],
    ['/notes', { body: 'x'.repeat(1.9e6) }, 'text_too_long'],
    ['/timesheet/bulk', { entries: Array(600_000).fill({}) }, 'too_many_rows'],
    ['/cash-movements/bulk', { movements: Array(900_000).fill(0) }, 'too_many_rows'],
    ['/cash-accounts', { ...account, name: 'x'.repeat(1.9e6) }, 'name_too_long'],
    ['/cash-accounts', { ...account, opening_balance: '9'.repeat(1.9e6) }, 'amount_too_large'],
  ]) {
    const answers = await Promise.all(Array.from({ length: 4 }, () => owner.send('POST', path, body)));
    expect(new Set(answers.map((answer) => answer.body.code))).toEqual(new Set([code]));
  }
  expect([(await owner.get('/notes')).items, (await owner.get('/cash-accounts')).items]).toEqual([[], []]);
});
