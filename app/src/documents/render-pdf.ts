import pdfMake from 'pdfmake/build/pdfmake';
import fonts from 'pdfmake/build/vfs_fonts';
import type { Printable } from './document';
import { pdfDefinitionOf } from './pdf-definition';

pdfMake.addVirtualFileSystem(fonts);

/** Only for the web, which loads this module when the first PDF is asked for. */
export const renderPdf = (document: Printable): Promise<Blob> => pdfMake.createPdf(pdfDefinitionOf(document)).getBlob();
