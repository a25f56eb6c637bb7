import pdfMake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import { loadRoboto } from './browser-text';
import type { Printable } from './document';
import { pdfDefinitionOf } from './pdf-definition';

pdfMake.addVirtualFileSystem(fonts);

/** Only for the web, which loads this module when the first PDF is asked for. */
export async function renderPdf(document: Printable): Promise<Blob> {
  await loadRoboto();
  return pdfMake.createPdf(pdfDefinitionOf(document)).getBlob();
}
