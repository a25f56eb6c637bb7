import type { Content, Style, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import { partsOf, type Fact, type Printable } from './document';
import { dayLines, gridType } from './grid-layout';
import { fitTable, ink, paperOf, typeSizes, type FittedTable, type RowKind } from './layout';
import { textWriter, type WriteText } from './pdf-text';
import { companyDetails, footerOf, shorten, wordCell } from './wording';

const hairline = 0.4;
/** A row with more text than this may be taller than a page, and so has to be allowed to break. */
const longestUnbrokenText = 1000;

function tableOf(table: FittedTable, write: WriteText, room: number): Content {
  const { heading, columns, rows, totals, fontSize, padding, isGrid } = table;
  const paddingOf = (index: number): number => (columns[index]?.type === 'narrow' ? 0 : padding.x);
  const rowOf = (texts: string[], kind: RowKind): TableCell[] =>
    columns.map(({ type = 'text', align, shaded, width }, index) => {
      const text = texts[index] ?? '';
      const style: Style = {
        alignment: align,
        // A figure or a date is never broken over two lines.
        noWrap: kind === 'titles' ? type === 'narrow' : type !== 'text',
        bold: kind !== 'row',
        fontSize: isGrid && kind !== 'row' ? fontSize * gridType.smallShare : fontSize,
        fillColor: kind !== 'row' || shaded ? ink.shade : undefined,
      };
      return type === 'narrow' && kind === 'row'
        ? { ...style, stack: dayLines(text, fontSize, width) }
        : write(text, width - 2 * padding.x, style);
    });
  const rule = isGrid ? gridType.rule : 0;
  return [
    heading ? { marginTop: 12, stack: [write(heading, room, { bold: true })] } : [],
    {
      fontSize,
      marginTop: isGrid ? 2 : 8,
      table: {
        headerRows: 1,
        dontBreakRows: rows.every(
          (row) => row.join('').length < longestUnbrokenText && row.join('').split('\n').length < 40,
        ),
        widths: columns.map(({ width }, index) => width - 2 * paddingOf(index) - rule),
        body: [
          rowOf(
            columns.map(({ title }) => title),
            'titles',
          ),
          ...rows.map((row) => rowOf(row, 'row')),
          ...(totals ? [rowOf(totals, 'totals')] : []),
        ],
      },
      layout: {
        hLineWidth: () => hairline,
        vLineWidth: () => rule,
        hLineColor: ink.line,
        vLineColor: ink.line,
        paddingLeft: paddingOf,
        paddingRight: paddingOf,
        paddingTop: () => padding.y,
        paddingBottom: () => padding.y,
      },
    },
  ];
}

function contentOf(document: Printable, write: WriteText, room: number): Content[] {
  const { locale, opening, facts = [], figures = [], paragraphs = [], signatures = [] } = document;
  const half = (room - 16) / 2;
  const valueOf = ({ value, type }: Fact): string => wordCell(locale, value, type);

  const letterhead: Content = {
    columnGap: 16,
    columns: [
      [
        write(document.company.name, half, { bold: true, fontSize: typeSizes.company }),
        ...companyDetails(document).map((text) => write(text, half, { color: ink.muted })),
      ],
      {
        alignment: 'right',
        stack: [
          write(document.title, half, { bold: true, fontSize: typeSizes.title, color: ink.accent, alignment: 'right' }),
          write(document.subject, half, { bold: true, fontSize: typeSizes.subject, alignment: 'right' }),
        ],
      },
    ],
  };
  const figureRows = figures.map((figure, index): Content => ({
    bold: index === figures.length - 1,
    marginTop: index === 0 ? 10 : 3,
    marginLeft: room - 260,
    columns: [figure.label, { text: valueOf(figure), alignment: 'right', width: 'auto' }],
  }));
  const signatureLines = signatures.map((text): Content => [
    {
      canvas: [{ type: 'line', x1: 0, y1: 0, x2: Math.min(170, room / signatures.length - 24), y2: 0, lineWidth: 0.6 }],
    },
    { marginTop: 4, stack: [write(text, room / signatures.length - 24, { color: ink.muted })] },
  ]);

  return [
    letterhead,
    { margin: [0, 6, 0, 6], canvas: [{ type: 'line', x1: 0, y1: 0, x2: room, y2: 0, lineColor: ink.accent }] },
    facts.map((fact) => ({
      marginBottom: 2,
      columns: [{ text: fact.label, color: ink.muted, width: 90 }, write(valueOf(fact), room - 90)],
    })),
    opening ? { marginTop: 10, stack: [write(opening, room)] } : [],
    document.tables.map((table) => tableOf(fitTable(document, table), write, room)),
    figures.length > 0 ? { unbreakable: true, stack: figureRows } : [],
    paragraphs.map(({ title, text }) => [
      title ? { text: title, bold: true, marginTop: 14 } : [],
      { marginTop: title ? 3 : 6, stack: [write(text, room, { lineHeight: 1.15 })] },
    ]),
    signatures.length > 0
      ? { unbreakable: true, stack: [{ marginTop: 52, columnGap: 24, columns: signatureLines }] }
      : [],
  ];
}

/** The web's PDF, as pdfmake takes it. */
export function pdfDefinitionOf(document: Printable): TDocumentDefinitions {
  const { locale } = document;
  const { width, height, margin } = paperOf(document);
  const room = width - 2 * margin;
  const { write, images } = textWriter();

  // Drawn before the pages are, so that its pictures are among the document's.
  const footer = (): Content =>
    write(shorten(footerOf(document), document.landscape ? 190 : 110), room - 50, {
      fontSize: typeSizes.footer,
      color: ink.muted,
    });
  footer();

  return {
    images,
    info: { title: `${document.title} - ${document.subject}`, author: document.company.name },
    language: locale.language,
    pageSize: { width, height },
    pageOrientation: document.landscape ? 'landscape' : 'portrait',
    pageMargins: [margin, margin, margin, margin + 14],
    defaultStyle: { fontSize: typeSizes.body, color: ink.text },
    footer: (page, pages) => ({
      margin: [margin, 8, margin, 0],
      fontSize: typeSizes.footer,
      color: ink.muted,
      columns: [footer(), { text: locale.t('documents.page', { page, pages }), width: 'auto' }],
    }),
    content: partsOf(document).map((part, index): Content => ({
      stack: contentOf(part, write, room),
      pageBreak: index > 0 ? 'before' : undefined,
    })),
  };
}
