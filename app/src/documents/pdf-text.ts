import type { Content, Style } from 'pdfmake/interfaces';
import { drawText, line, needsBrowser, outsideRoboto, overhang, type DrawnLine } from './browser-text';
import { ink, typeSizes } from './layout';
import { widthOf } from './text-width';

// Roboto's "fi" has no dot, and so spells another Turkish letter. Only where needed: features bypass a layout cache.
const noLigatures = { liga: false } as unknown as Style['fontFeatures'];

/** Users' text in `room` points. Its whole style is given here, since a picture inherits none. */
export type WriteText = (text: string, room: number, style?: Style) => Content & object;

/** For one document, in which a name that stands on many lines is drawn and stored once. */
export function textWriter(): { write: WriteText; images: Record<string, string> } {
  const images: Record<string, string> = {};
  const drawn = new Map<string, DrawnLine[]>();

  function picturesOf(text: string, room: number, style: Style): Content[] {
    const { fontSize = typeSizes.body, bold, color = ink.text, alignment } = style;
    const key = JSON.stringify([text, room, fontSize, bold, color]);
    const lines = drawn.get(key) ?? drawText(text, room, { fontSize, bold, color });
    drawn.set(key, lines);
    return lines.map(({ text: words, image, width }, index) => {
      images[key + index] = image;
      const margins = { marginTop: -(line.height + overhang) * fontSize, marginBottom: -overhang * fontSize };
      // The unseen text holds the line's place, and lets a search find what Roboto can spell.
      const unseen = {
        text: words.replace(outsideRoboto, '') || '\u00a0',
        opacity: 0,
        noWrap: true,
        fontSize,
        lineHeight: 1,
      };
      return { stack: [unseen, { image: key + index, width, alignment, ...margins }] };
    });
  }

  const write: WriteText = (typed, room, style = {}) => {
    const text = typed.normalize().replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
    if (needsBrowser(text)) return { stack: picturesOf(text, room, style), fillColor: style.fillColor };
    return {
      // pdfmake lets a word that is wider than its column run off the page.
      text: text.replace(/\S{18,}/gu, (word) =>
        widthOf(word) * (style.fontSize ?? typeSizes.body) > 1.1 * room ? word.replace(/.{14}/gu, '$&\u200b') : word,
      ),
      ...(text.includes('fi') && { fontFeatures: noLigatures }),
      ...style,
    };
  };
  return { write, images };
}
