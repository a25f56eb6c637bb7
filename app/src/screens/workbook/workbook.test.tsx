import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { read, utils } from 'xlsx';
import { openApp, signUp } from '../../../testing/open-app';
import { press } from '../../../testing/user';

const mockWrite = jest.fn();

jest.mock('expo-file-system', () => {
  class Entry {
    write = mockWrite;
    create() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function allTimeSheets(owner) {
  shareAsync.mockClear();
  await openApp(owner, '/workbook');
  await press(/^Period/);
  await press(/^All time/);
  await press('Make the workbook');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await screen.findByText('Make the workbook');
  return read(mockWrite.mock.lastCall[0]).Sheets;
}

test('the workbook goes to the share sheet', async () => {
  const owner = await signUp();
  const person = await owner.addStaff({ start_date: owner.today });
  await owner.mark(person);
  const kasa = await owner.addAccount();
  await owner.pay(kasa, person, '300');
  await owner.post('/cash-counts', { cash_account_id: kasa.id, date: owner.today, balance: '20' });

  const sheets = await allTimeSheets(owner);
  expect(utils.sheet_to_json(sheets.Days)).toMatchObject([{ Person: 'Ahmet', Amount: 1000 }]);
  expect(utils.sheet_to_json(sheets.Movements)).toMatchObject([
    { Party: 'Ahmet', Balance: -300 },
    { Kind: 'Count', 'Money in': 320, Balance: 20 },
  ]);
  expect(sheets['Staff balances'].B2.v).toBe(700);
});

test('two projects of one name are told apart in every sheet', async () => {
  const owner = await signUp();
  const [kasa, person, usta] = [
    await owner.addAccount(),
    await owner.addStaff({ start_date: owner.today }),
    await owner.addContractor(),
  ];
  await owner.addProject({ name: 'Villa' });
  const villa = await owner.addProject({ name: 'Villa', client_id: (await owner.addClient({ name: 'Ege' })).id });
  await owner.addWorkItem(villa);
  await owner.assign(usta, '50', { taken_project_id: villa.id });
  await owner.mark(person, owner.today, { project_id: villa.id });
  await owner.pay(kasa, villa, '30', { kind: 'collection' });

  const sheets = await allTimeSheets(owner);
  const column = (sheet, heading) => utils.sheet_to_json(sheets[sheet]).map((row) => row[heading]);
  expect(column('Project balances', 'Name')).toEqual(['Villa · Deniz Konut', 'Villa · Ege']);
  expect(column('Days', 'Project')).toEqual(['Villa · Ege']);
  for (const sheet of ['Work items', 'Given jobs', 'Movements'])
    expect(column(sheet, 'Project')).toEqual(['Villa · Ege']);
});
