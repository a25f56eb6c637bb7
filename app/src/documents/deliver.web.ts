import { showToast } from '@/services/overlays';
import type * as phone from './deliver';
import type { Printable } from './document';
import { fileNameOf, mediaTypes } from './wording';

async function pdfOf(printable: Printable): Promise<Blob> {
  const { renderPdf } = await import('./render-pdf');
  return renderPdf(printable);
}

async function spreadsheetOf(printable: Printable): Promise<Blob> {
  const { workbookOf } = await import('./workbook');
  return new Blob([workbookOf(printable)], { type: mediaTypes.xlsx });
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  // Safari reads the file only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser shares only just after a tap, so a file that took longer waits for another. */
async function share(file: File, locale: Printable['locale']): Promise<void> {
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    if ((error as Error).name === 'AbortError') return;
    const onPress = (): void => void share(file, locale);
    showToast({ message: locale.t('documents.ready'), action: { label: locale.t('documents.share'), onPress } });
  }
}

/** An app on an iPhone's home screen has no downloads: it drops the file, or shows it with no way back. */
const mustShare = (file: File): boolean =>
  Reflect.get(navigator, 'standalone') === true && navigator.canShare?.({ files: [file] });

export const deliver: typeof phone.deliver = async (printable, format) => {
  const content = await (format === 'pdf' ? pdfOf(printable) : spreadsheetOf(printable));
  const file = new File([content], fileNameOf(printable, format), { type: mediaTypes[format] });
  if (mustShare(file)) await share(file, printable.locale);
  else download(file);
};

/** A failure here is reported when the file is asked for, which loads it again. */
export const prepareExport: typeof phone.prepareExport = () => void import('./render-pdf').catch(() => undefined);

/** A browser keeps no files. */
export const sweepExportFiles: typeof phone.sweepExportFiles = () => undefined;
