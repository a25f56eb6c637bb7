import { matchesSearch } from '@timesheet/domain/text/search';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { useServer } from '../../testing/use-server';
import { hasWords } from './search';

const server = useServer();
const finds = (db, text, search) => db.one(sql`select ${hasWords(sql`${text}::text`, search)} as found`);

test('the database finds what the app finds, and takes typed signs as text', async () => {
  const alphabets = ['iIıİî\u0307 ', 'sSşŞ\u0327cÇ', 'σΣςάΑ ', 'йЙиəƏøØ', 'მგ字😀بم', '.*[]^\\%_-( ', 'ệỆeE\u0301'];
  const samples = alphabets.flatMap((alphabet) => {
    const typed = (maxLength) => fc.string({ unit: fc.constantFrom(...alphabet), maxLength });
    return fc.sample(fc.tuple(typed(8), typed(3)), { seed: 1, numRuns: 80 });
  });
  await server.database.connect(async (db) => {
    for (const [text, search] of samples) {
      expect(await finds(db, text, search), `${search} in ${text}`).toEqual({ found: matchesSearch(text, search) });
    }
  });
});

test('a search of the longest length is answered', async () => {
  const word = 'aeiouşçğαй'.repeat(20);
  expect(await server.database.connect((db) => finds(db, word.toUpperCase(), word))).toEqual({ found: true });
});
