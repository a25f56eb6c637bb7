// For the web's PDFs. The browser draws what the bundled font lacks, and so also joins letters and sets their direction.
import { isOneRun, runsOf, withDirectionMarks } from '@timesheet/domain/text/direction';
import fonts from 'pdfmake/build/vfs_fonts';

/** What Roboto has of Latin, Greek, Cyrillic, punctuation and currency signs. A test holds this to the font. */
export const outsideRoboto =
  /[^\n\u0020-\u007e\u00a0-\u017fƏəȘ-ț\u038e-\u03a1\u03a3-\u03ce\u0400-\u045f\u1ea0-\u1ef9\u2000-\u200b–—‘’“”•…€₺₽₼−≈≤≥№]/gu;

export const needsBrowser = (text: string): boolean => text.search(outsideRoboto) >= 0;

const family = 'Printed Roboto';
const pixelsInPoint = 5;
/** Roboto's, as pdfmake sets it, in ems. */
export const line = { height: 1.172, ascent: 0.928 };
/** Tall scripts reach this far outside their line. */
export const overhang = 0.25;

/** Lets the Latin letters of a drawn text match those around it. */
export async function loadRoboto(): Promise<void> {
  if ([...document.fonts].some((face) => face.family.includes(family))) return;
  for (const [name, weight] of [
    ['Regular', '400'],
    ['Medium', '700'],
  ]) {
    const source = `url(data:font/ttf;base64,${fonts[`Roboto-${name}.ttf`]})`;
    document.fonts.add(await new FontFace(family, source, { weight }).load());
  }
}

export interface Look {
  fontSize: number;
  bold?: boolean;
  color: string;
}

export interface DrawnLine {
  text: string;
  /** A PNG as a data URL. */
  image: string;
  width: number;
}

/** Breaks between words where it can, and else between letters. */
function wrap(paragraph: string, fits: (text: string) => boolean): string[] {
  const pieces = (paragraph.match(/\s*\S+/g) ?? []).flatMap((word) =>
    fits(word) ? [word] : Array.from(new Intl.Segmenter().segment(word), ({ segment }) => segment),
  );
  const lines = [''];
  for (const piece of pieces) {
    const longer = lines.at(-1) + piece;
    if (fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(piece.trimStart());
  }
  return lines;
}

function isRightToLeft(paragraph: string): boolean {
  const runs = runsOf(paragraph) ?? [];
  return isOneRun(runs) && runs.some((run) => run.isRightToLeft);
}

/** A picture for each line of the text, wrapped to `room` points. */
export function drawText(text: string, room: number, { fontSize, bold, color }: Look): DrawnLine[] {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  const em = fontSize * pixelsInPoint;
  const font = `${bold ? 700 : 400} ${em}px "${family}", sans-serif`;
  const pixelsOf = (words: string): number => Object.assign(pen, { font }).measureText(words).width;

  return text.split('\n').flatMap((paragraph) =>
    wrap(paragraph, (words) => pixelsOf(words) <= room * pixelsInPoint).map((words) => {
      canvas.width = Math.ceil(pixelsOf(words)) + 1;
      canvas.height = Math.ceil(em * (line.height + 2 * overhang));
      const direction = isRightToLeft(paragraph) ? 'rtl' : 'ltr';
      Object.assign(pen, { font, direction, fillStyle: color, textAlign: 'left' });
      pen.fillText(direction === 'rtl' ? words : withDirectionMarks(words), 0, em * (overhang + line.ascent));
      return { text: words, image: canvas.toDataURL(), width: canvas.width / pixelsInPoint };
    }),
  );
}
