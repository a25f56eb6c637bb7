import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Format, Printable } from './document';
import { htmlOf } from './html';
import { paperOf } from './layout';
import { fileNameOf, mediaTypes } from './wording';

const typeIdentifiers: Record<Format, string> = {
  pdf: 'com.adobe.pdf',
  xlsx: 'org.openxmlformats.spreadsheetml.sheet',
};

/** The share sheet answers before its file has been read: Android when an app is picked, an iPhone when one is cancelled. */
const receiverWait = 5 * 60_000;

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Deletes what an export left when the app was closed in the middle of it. expo-print writes to `Print`. */
export function sweepExportFiles(): void {
  [exportsFolder(), new Directory(Paths.cache, 'Print')].forEach(remove);
}

/** Lets the web load its PDF renderer while the user chooses a format. A phone has all that it needs. */
export const prepareExport = (): void => undefined;

async function writeFile(file: File, printable: Printable, format: Format): Promise<void> {
  if (format === 'xlsx') {
    const { workbookOf } = await import('./workbook');
    return file.write(workbookOf(printable));
  }
  const { width, height, margin } = paperOf(printable);
  // Android takes the margins from the page's CSS. iOS takes them from here, and newer WebKit would add the CSS ones.
  const html = htmlOf(printable, { setsPage: Platform.OS !== 'ios' });
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Android would print at the phone's font size, and the pages are measured for ours.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  await new File(uri).move(file);
}

/** Opens the share sheet. It does not report a cancel, so the file is deleted either way. */
export async function deliver(printable: Printable, format: Format): Promise<void> {
  const folder = new Directory(exportsFolder(), String(Date.now()));
  folder.create({ intermediates: true, idempotent: true });
  let mayBeRead = false;
  try {
    const file = new File(folder, fileNameOf(printable, format));
    await writeFile(file, printable, format);
    await shareAsync(file.uri, {
      mimeType: mediaTypes[format],
      UTI: typeIdentifiers[format],
      dialogTitle: printable.title,
    });
    mayBeRead = true;
  } finally {
    if (mayBeRead) setTimeout(() => remove(folder), receiverWait);
    else remove(folder);
  }
}
