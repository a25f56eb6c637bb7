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

test('the workbook goes to the share sheet', async () => {
  const owner = await signUp();
  const person = await owner.addStaff({ start_date: owner.today });
  await owner.mark(person);
  const kasa = await owner.addAccount();
  await owner.pay(kasa, person, '300');
  await owner.post('/cash-counts', { cash_account_id: kasa.id, date: owner.today, balance: '20' });
  await openApp(owner, '/workbook');
  await press(/^Period/);
  await press(/^All time/);
  await press('Make the workbook');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await screen.findByText('Make the workbook');

  const { Sheets } = read(mockWrite.mock.lastCall[0]);
  expect(utils.sheet_to_json(Sheets.Days)).toMatchObject([{ Person: 'Ahmet', Amount: 1000 }]);
  expect(utils.sheet_to_json(Sheets.Movements)).toMatchObject([
    { Party: 'Ahmet', Balance: -300 },
    { Kind: 'Count', 'Money in': 320, Balance: 20 },
  ]);
  expect(Sheets['Staff balances'].B2.v).toBe(700);
});
