import { runsOf } from '@timesheet/domain/text/direction';
import { partsOf, type Fact, type Printable } from './document';
import { dayLines, gridType } from './grid-layout';
import { heightOf, lineHeight, paginate, type Block } from './html-pages';
import { fitTable, type FittedColumn, ink, paperOf, typeSizes, type FittedTable, type RowKind } from './layout';
import { companyDetails, footerOf, wordCell } from './wording';

const { body } = typeSizes;
const footerHeight = 20;
const gridLineHeight = 1.15;
const labelWidth = 90;

// iOS prints a CSS point about 7% larger than Android does, so everything is drawn that much smaller to fit on both.
const pt = (length: number): string => `${(length * 0.93).toFixed(2)}pt`;
const escape = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const directed = (text: string): string =>
  runsOf(text)
    ?.map((run) => (run.isRightToLeft ? `<bdi>${escape(run.text)}</bdi>` : escape(run.text)))
    .join('') ?? escape(text);
const div = (className: string, text: string): string => `<div class="${className}">${directed(text)}</div>`;

const styleOf = ({ width, height, margin }: ReturnType<typeof paperOf>, setsPage: boolean): string => `
@page { ${setsPage ? `size: ${width}pt ${height}pt; margin: ${margin}pt` : 'margin: 0'} }
* { box-sizing: border-box }
body { margin: 0; font: ${pt(body)}/${lineHeight} Roboto, Helvetica, Arial, sans-serif; color: ${ink.text};
  text-align: left; font-variant-ligatures: none; white-space: pre-wrap; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
section { position: relative; min-height: ${pt(height - 2 * margin)}; padding-bottom: ${pt(footerHeight)} }
section + section { page-break-before: always }
header, footer, .pair, .signatures { display: flex; justify-content: space-between }
header { padding-bottom: ${pt(8)}; margin-bottom: ${pt(8)}; border-bottom: ${pt(1)} solid ${ink.accent} }
header > div { width: 48% }
footer { position: absolute; bottom: 0; width: 100%; font-size: ${pt(typeSizes.footer)}; color: ${ink.muted}; white-space: nowrap }
.origin { overflow: hidden; text-overflow: ellipsis; padding-right: ${pt(16)} }
table { width: 100%; margin-top: ${pt(8)}; border-collapse: collapse; table-layout: fixed }
tr { page-break-inside: avoid }
th, td { vertical-align: top; border: solid ${ink.line}; border-width: ${pt(0.5)} 0; padding: var(--padding) }
.grid th, .grid td { border-width: ${pt(0.5)} }
.grid { margin-top: ${pt(2)}; line-height: ${gridLineHeight} }
th { overflow-wrap: normal }
td.figure, .narrow { white-space: pre }
.grid .narrow { padding-inline: 0 }
th, .totals, .strong, .company, .title, .subject, .heading { font-weight: bold }
th, .totals, .shaded { background: ${ink.shade} }
.company { font-size: ${pt(typeSizes.company)} }
.title { font-size: ${pt(typeSizes.title)}; color: ${ink.accent} }
.subject { font-size: ${pt(typeSizes.subject)} }
.note { padding-top: ${pt(6)} }
.heading { padding: ${pt(12)} 0 ${pt(3)} }
.muted, .label, .signature { color: ${ink.muted} }
.left { text-align: left } .center { text-align: center } .right { text-align: right }
.pair { padding-bottom: ${pt(2)} } .label { width: ${pt(labelWidth)} } .value { flex: 1 }
.figures { width: ${pt(260)}; margin-left: auto; padding-top: ${pt(10)} }
.signatures { padding-top: ${pt(52)} }
.signature { flex: 0 1 ${pt(170)}; margin-right: ${pt(24)}; padding-top: ${pt(4)}; border-top: ${pt(0.6)} solid }`;

function tableBlocks(fitted: FittedTable, room: number): Block[] {
  const { heading, columns, rows, totals, fontSize, padding, isGrid } = fitted;
  function cellOf(column: FittedColumn, text: string, kind: RowKind): Block {
    const { type = 'text', align, shaded, width } = column;
    const size = isGrid && kind !== 'row' ? fontSize * gridType.smallShare : fontSize;
    const tag = kind === 'titles' ? 'th' : 'td';
    const classes = [align, shaded && 'shaded', type === 'narrow' ? type : type !== 'text' && 'figure'].filter(Boolean);
    const cell = (content: string, height: number): Block => ({
      html: `<${tag} class="${classes.join(' ')}"${size === fontSize ? '' : ` style="font-size: ${pt(size)}"`}>${content}</${tag}>`,
      height: isGrid ? (height * gridLineHeight) / lineHeight : height,
    });
    if (type === 'narrow' && kind === 'row') {
      const lines = dayLines(text, fontSize, width);
      return cell(
        lines.map((line) => `<div style="font-size: ${pt(line.fontSize)}">${escape(line.text)}</div>`).join(''),
        lines.reduce((height, line) => height + line.fontSize * lineHeight, 0),
      );
    }
    const wraps = kind === 'titles' ? type !== 'narrow' : type === 'text';
    return cell(directed(text), heightOf(text, size, wraps ? width - 2 * padding.x : Infinity));
  }
  function rowOf(texts: string[], kind: RowKind): Block {
    const cells = columns.map((column, index) => cellOf(column, texts[index] ?? '', kind));
    return {
      html: `<tr class="${kind}">${cells.map(({ html }) => html).join('')}</tr>`,
      height: Math.max(...cells.map(({ height }) => height)) + 2 * padding.y + (isGrid ? 0.8 : 1),
    };
  }
  const header = rowOf(
    columns.map(({ title }) => title),
    'titles',
  );
  const table = {
    html:
      (heading ? div('heading', heading) : '') +
      `<table class="${isGrid ? 'grid' : ''}" style="font-size: ${pt(fontSize)}; --padding: ${pt(padding.y)} ${pt(padding.x)}">` +
      columns.map(({ width }) => `<col style="width: ${((100 * width) / room).toFixed(3)}%">`).join('') +
      `<thead>${header.html}</thead><tbody>`,
    height: header.height + (isGrid ? 2 : 8) + (heading ? 15 + heightOf(heading, body, room) : 0),
  };
  const all = [...rows.map((row) => rowOf(row, 'row')), ...(totals ? [rowOf(totals, 'totals')] : [])];
  return all.map((row) => ({ ...row, table }));
}

function letterhead(document: Printable, room: number): Block {
  const { company, title, subject } = document;
  const details = companyDetails(document);
  const half = room * 0.48;
  const left = heightOf(company.name, typeSizes.company, half) + heightOf(details.join('\n'), body, half);
  const right = heightOf(title, typeSizes.title, half) + heightOf(subject, typeSizes.subject, half);
  return {
    html:
      `<header><div>${div('company', company.name)}${div('muted', details.join('\n'))}</div>` +
      `<div class="right">${div('title', title)}${div('subject', subject)}</div></header>`,
    height: Math.max(left, right) + 18,
  };
}

function blocksOf(document: Printable, room: number): Block[] {
  const { locale, opening, facts = [], figures = [], paragraphs = [], signatures = [] } = document;
  const valueOf = ({ value, type }: Fact): string => wordCell(locale, value, type);
  const figureRows = figures.map(
    (figure, index) =>
      `<div class="pair${index === figures.length - 1 ? ' strong' : ''}">${div('value', figure.label)}${div('right', valueOf(figure))}</div>`,
  );
  const figuresHeight = heightOf(figures.map(({ label }) => label).join('\n'), body, 170) + 2 * figures.length + 10;
  const signaturesHeight = 57 + Math.max(...signatures.map((text) => heightOf(text, body, 120)));

  return [
    letterhead(document, room),
    ...facts.map((fact) => ({
      html: `<div class="pair">${div('label', fact.label)}${div('value', valueOf(fact))}</div>`,
      height: Math.max(heightOf(fact.label, body, labelWidth), heightOf(valueOf(fact), body, room - labelWidth)) + 2,
    })),
    ...(opening ? [{ html: div('note', opening), height: heightOf(opening, body, room) + 6 }] : []),
    ...document.tables.flatMap((table) => tableBlocks(fitTable(document, table), room)),
    ...(figures.length > 0
      ? [{ html: `<div class="figures">${figureRows.join('')}</div>`, height: figuresHeight }]
      : []),
    ...paragraphs.flatMap(({ title = '', text }) =>
      text.split(/\r?\n/).map((line, index) => ({
        html: (index === 0 ? div(title ? 'heading' : 'note', title) : '') + div('left', line || ' '),
        height: heightOf(line, body, room) + (index > 0 ? 0 : title ? 15 + heightOf(title, body, room) : 6),
      })),
    ),
    ...(signatures.length > 0
      ? [
          {
            html: `<div class="signatures">${signatures.map((text) => div('signature', text)).join('')}</div>`,
            height: signaturesHeight,
          },
        ]
      : []),
  ];
}

/** A phone's PDF, as expo-print takes it. */
export function htmlOf(document: Printable, { setsPage = true } = {}): string {
  const { locale } = document;
  const paper = paperOf(document);
  const contents = partsOf(document).flatMap((part) =>
    paginate(blocksOf(part, paper.width - 2 * paper.margin), paper.height - 2 * paper.margin - footerHeight),
  );
  const pages = contents.map((content, index, { length }) => {
    const number = locale.t('documents.page', { page: index + 1, pages: length });
    return `<section>${content}<footer>${div('origin', footerOf(document))}${div('right', number)}</footer></section>`;
  });
  return (
    `<!doctype html><html lang="${locale.language}"><head><meta charset="utf-8"><title>${escape(document.title)}</title>` +
    `<style>${styleOf(paper, setsPage)}</style></head><body>${pages.join('')}</body></html>`
  );
}
