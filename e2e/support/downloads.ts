import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { read, utils } from 'xlsx';

/** Does what starts a download, and gives the file. */
export async function downloadFrom(page: Page, start: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), start()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

/** Presses the header's Export button and takes a format. */
export async function exportAs(app, format: 'PDF' | 'Excel', label = 'Export') {
  await app.press(label);
  return downloadFrom(app.page, () => app.press(new RegExp(`^${format}`)));
}

/** A PDF's text, a table row to a line, with single spaces. Needs `pdftotext`, from poppler-utils. */
export function readPdf({ path }: { path: string }) {
  const laidOut = execFileSync('pdftotext', ['-layout', '-enc', 'UTF-8', path, '-'], { encoding: 'utf8' });
  const pages = laidOut.replace(/ +/g, ' ').replace(/^ | $/gm, '').split('\f').slice(0, -1);
  return { text: pages.join('\n'), pages };
}

/** Each sheet's name, its rows of stored values (a date is its serial number, a gap is `null`) and its cells. */
export function readWorkbook({ path }: { path: string }) {
  const book = read(readFileSync(path), { cellNF: true });
  return book.SheetNames.map((name) => ({
    name,
    rows: utils.sheet_to_json<unknown[]>(book.Sheets[name], { header: 1, raw: true, defval: null, blankrows: false }),
    cells: book.Sheets[name],
  }));
}

/** A day as a spreadsheet stores it. */
export const serialOf = (day: string) => (Date.parse(day) - Date.parse('1899-12-30')) / 86_400_000;
