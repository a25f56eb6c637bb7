import { screen, waitFor } from '@testing-library/react-native';
import { daysOf } from '@timesheet/domain/calendar/dates';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { read, utils } from 'xlsx';
import { sweepExportFiles } from '@/documents/deliver';
import { openApp, signUp } from '../../../testing/open-app';
import { fire, press } from '../../../testing/user';

/** The phone's cache: each file's content by its address. */
const mockCache = new Map();

jest.mock('expo-file-system', () => {
  const under = (uri) => [...mockCache.keys()].filter((file) => file.startsWith(`${uri}/`));
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return under(this.uri).length > 0;
    }
    create() {}
    delete() {
      under(this.uri).forEach((file) => mockCache.delete(file));
    }
    write(content) {
      mockCache.set(this.uri, content);
    }
    async move(target) {
      target.write(mockCache.get(this.uri));
      mockCache.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async ({ html }) => {
    mockCache.set('cache/Print/1.pdf', html);
    return { uri: 'cache/Print/1.pdf' };
  }),
}));

async function exportAs(format) {
  await press('Export');
  jest.mocked(shareAsync).mockClear();
  await fire(await screen.findByText(format), 'press');
  // An iPhone freezes if our sheet closes under the share sheet.
  expect(screen.queryByText(format)).toBeNull();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
}

test("a person's Summary goes to the share sheet as a PDF and a workbook, and leaves no file", async () => {
  const owner = await signUp();
  const person = await owner.addStaff({ name: '<b>A/B</b> [2] usta' });
  await owner.mark(person, daysOf({ from: '2025-01-01', to: '2025-03-01' }));
  const shared = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => void shared.push({ uri, content: mockCache.get(uri) }));
  const later = [];
  const { setTimeout } = global;
  // Not a spy, which the testing library would take for fake timers.
  global.setTimeout = (run, delay, ...rest) => (delay === 300_000 ? later.push(run) : setTimeout(run, delay, ...rest));
  await openApp(owner, `/staff/${person.id}?tab=summary`);
  await screen.findByText('Earned');

  await exportAs('PDF');
  await exportAs('Excel');
  const [pdf, workbook] = shared;
  expect(pdf.uri).toMatch(/\/Staff statement - -b-A-B--b- -2- usta\.pdf$/);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }));
  expect(pdf.content).toMatch(Platform.OS === 'ios' ? '@page { margin: 0 }' : /@page { size: .* margin: \d+pt }/);
  expect(pdf.content).not.toContain('<b>');
  expect(pdf.content.match(/Full day · wage ₺1,000\.00/g)).toHaveLength(60);
  expect(pdf.content.match(/<thead>|Page \d of \d/g)).toEqual(['<thead>', 'Page 1 of 2', '<thead>', 'Page 2 of 2']);
  const rows = utils.sheet_to_json(read(workbook.content).Sheets.Timesheet);
  expect(rows).toHaveLength(61);
  expect(rows.at(-1)).toMatchObject({ Date: 'Total', Days: 60, Earned: 60_000 });

  // The receiver gets five minutes to read them.
  expect(mockCache.size).toBe(2);
  global.setTimeout = setTimeout;
  later.forEach((run) => run());
  expect(mockCache.size).toBe(0);
});

test('a share sheet that fails is reported and leaves no file', async () => {
  const owner = await signUp();
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));
  await openApp(owner, `/cash/${(await owner.addAccount()).id}`);
  await screen.findByText(/No movements yet/);
  await exportAs('PDF');
  await screen.findByText(/The file could not be made/);
  expect(mockCache.size).toBe(0);
});

test("the sweep deletes what an interrupted export left, and nobody else's files", () => {
  ['cache/exports/1/a.xlsx', 'cache/Print/2.pdf', 'cache/fonts/a.ttf'].forEach((uri) => mockCache.set(uri, ''));
  sweepExportFiles();
  expect([...mockCache.keys()]).toEqual(['cache/fonts/a.ttf']);
});
