import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';

const server = useServer();
const iban = 'TR330006100519786457841326';

test('an IBAN is taken as people paste it, and a mistyped one is refused', async () => {
  const owner = await server.signUp();
  const path = `/staff/${(await owner.addStaff()).id}`;
  for (const typed of [
    ' tr33 0006 1005 1978 6457 8413 26\n',
    'TR33-0006-1005-1978-6457-8413-26',
    `IBAN: ${iban}`,
    `İban No: ${iban}`,
    `\u202aTR33\u00a0${iban.slice(4)}`,
  ])
    expect((await owner.patch(path, { iban: typed })).iban, typed).toBe(iban);
  for (const typed of [iban.replace('26', '62'), iban.slice(0, -1), iban.slice(2)])
    expect((await owner.send('PATCH', path, { iban: typed })).body.fields, typed).toEqual({ iban: 'invalid_iban' });
  expect(await owner.patch(path, { iban: ' ', phone: '' })).toMatchObject({ iban: null, phone: null });
});

test('a foreman gets no phone or IBAN, and a staff viewer gets their own', async () => {
  const owner = await server.signUp();
  const contacts = { phone: '0532 111 22 33', iban };
  const person = await owner.addStaff(contacts);
  const foreman = await owner.addSubuser({ timesheet: 'edit' });
  expect((await foreman.get('/staff')).items).toMatchObject([{ phone: null, iban: null }]);
  expect(JSON.stringify(await foreman.get('/history'))).not.toMatch(/TR33|0532/);
  expect(JSON.stringify(await owner.get('/history'))).toContain(iban);
  expect((await (await owner.addViewer(person)).get('/staff')).items).toMatchObject([contacts]);
});
