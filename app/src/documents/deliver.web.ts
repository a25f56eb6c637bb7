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

export const deliver: typeof phone.deliver = async (printable, format) => {
  const href = URL.createObjectURL(await (format === 'pdf' ? pdfOf(printable) : spreadsheetOf(printable)));
  Object.assign(document.createElement('a'), { href, download: fileNameOf(printable, format) }).click();
  // Safari reads the file only after the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

/** A failure here is reported when the file is asked for, which loads it again. */
export const prepareExport: typeof phone.prepareExport = () => void import('./render-pdf').catch(() => undefined);

/** A browser keeps no files. */
export const sweepExportFiles: typeof phone.sweepExportFiles = () => undefined;
