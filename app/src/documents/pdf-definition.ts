import type { Content, ContentText, Style, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { Fact, Printable } from './document';
import { fitTable, fittedLines, ink, paperOf, typeSizes, type FittedTable } from './layout';
import { companyDetails, footerOf, shorten, wordCell } from './wording';

const hairline = 0.4;
/** A row with more text than this may be taller than a page, and so has to be allowed to break. */
const longestUnbrokenText = 1000;

// Roboto's "fi" has no dot, and so spells another Turkish letter. Only where needed: features bypass a layout cache.
const noLigatures = { liga: false } as unknown as Style['fontFeatures'];

const textOf = (text: string): ContentText => ({
  // pdfmake lets a word that is wider than its column run off the page.
  text: text.replace(/\S{18}(?=\S)/gu, '$&\u200b').replace(/\t/g, ' '),
  ...(text.includes('fi') && { fontFeatures: noLigatures }),
});

function tableOf(table: FittedTable): Content {
  const { heading, columns, rows, totals, fontSize, padding, isGrid } = table;
  const titles = columns.map(({ title }) => title);
  const rowOf = (texts: string[], isStrong = false): TableCell[] =>
    columns.map((column, index) => {
      const text = texts[index] ?? '';
      const isText = (column.type ?? 'text') === 'text';
      return {
        ...(isGrid && !isText ? { stack: fittedLines(table, column, text) } : textOf(text)),
        alignment: column.align,
        // A figure is never broken over two lines.
        noWrap: column.align !== 'left' && texts !== titles,
        bold: isStrong,
        fillColor: isStrong || column.shaded ? ink.shade : undefined,
      };
    });
  const rule = isGrid ? hairline : 0;
  return [
    heading ? { text: heading, bold: true, marginTop: 12 } : [],
    {
      fontSize,
      marginTop: 8,
      table: {
        headerRows: 1,
        dontBreakRows: rows.every(
          (row) => row.join('').length < longestUnbrokenText && row.join('').split('\n').length < 40,
        ),
        widths: columns.map(({ width }) => width - 2 * padding.x - rule),
        body: [rowOf(titles, true), ...rows.map((row) => rowOf(row)), ...(totals ? [rowOf(totals, true)] : [])],
      },
      layout: {
        hLineWidth: () => hairline,
        vLineWidth: () => rule,
        hLineColor: ink.line,
        vLineColor: ink.line,
        paddingLeft: () => padding.x,
        paddingRight: () => padding.x,
        paddingTop: () => padding.y,
        paddingBottom: () => padding.y,
      },
    },
  ];
}

/** The web's PDF, as pdfmake takes it. */
export function pdfDefinitionOf(document: Printable): TDocumentDefinitions {
  const { locale, facts = [], figures = [], paragraphs = [], signatures = [] } = document;
  const { width, height, margin } = paperOf(document);
  const room = width - 2 * margin;
  const valueOf = ({ value, type }: Fact): ContentText => textOf(wordCell(locale, value, type));

  const letterhead: Content = {
    columnGap: 16,
    columns: [
      [
        { ...textOf(document.company.name), bold: true, fontSize: typeSizes.company },
        ...companyDetails(document).map((text) => ({ ...textOf(text), color: ink.muted })),
      ],
      {
        alignment: 'right',
        stack: [
          { ...textOf(document.title), bold: true, fontSize: typeSizes.title, color: ink.accent },
          { ...textOf(document.subject), bold: true, fontSize: typeSizes.subject },
        ],
      },
    ],
  };
  const figureRows = figures.map((figure, index): Content => ({
    bold: index === figures.length - 1,
    marginTop: index === 0 ? 10 : 3,
    marginLeft: room - 260,
    columns: [figure.label, { ...valueOf(figure), alignment: 'right', width: 'auto' }],
  }));
  const signatureLines = signatures.map((text): Content => [
    {
      canvas: [{ type: 'line', x1: 0, y1: 0, x2: Math.min(170, room / signatures.length - 24), y2: 0, lineWidth: 0.6 }],
    },
    { ...textOf(text), marginTop: 4, color: ink.muted },
  ]);

  return {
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
      columns: [
        textOf(shorten(footerOf(document), document.landscape ? 190 : 120)),
        { text: locale.t('documents.page', { page, pages }), width: 'auto' },
      ],
    }),
    content: [
      letterhead,
      { margin: [0, 8, 0, 8], canvas: [{ type: 'line', x1: 0, y1: 0, x2: room, y2: 0, lineColor: ink.accent }] },
      facts.map((fact) => ({
        marginBottom: 2,
        columns: [{ text: fact.label, color: ink.muted, width: 90 }, valueOf(fact)],
      })),
      document.tables.map((table) => tableOf(fitTable(document, table))),
      figures.length > 0 ? { unbreakable: true, stack: figureRows } : [],
      paragraphs.map(({ title = '', text }) => [
        { text: title, bold: true, margin: [0, 14, 0, 3] },
        { ...textOf(text), lineHeight: 1.15 },
      ]),
      signatures.length > 0
        ? { unbreakable: true, stack: [{ marginTop: 52, columnGap: 24, columns: signatureLines }] }
        : [],
    ],
  };
}
