import { widthOf } from './text-width';

export const lineHeight = 1.25;

/** A piece of a page that is never split, with an estimate of its height in points that errs on the tall side. */
export interface Block {
  html: string;
  height: number;
  /** For a row: what opens its table, header row and all, on each page that it runs over. */
  table?: { html: string; height: number };
}

/** How tall a text is once it has wrapped. */
export function heightOf(text: string, fontSize: number, width: number): number {
  const room = width / fontSize;
  let lines = 0;
  for (const line of text.split('\n')) {
    let used = 0;
    lines += 1;
    for (const word of line.split(' ')) {
      const length = widthOf(word);
      if (used > 0 && used + length > room) [lines, used] = [lines + 1, 0];
      for (used += length; used > room + 0.01; used -= room) lines += 1;
      used += widthOf(' ');
    }
  }
  return lines * fontSize * lineHeight;
}

/** Deals the blocks out to pages. iOS neither repeats a table's header nor counts pages by itself. */
export function paginate(blocks: Block[], pageHeight: number): string[] {
  const pages: string[] = [];
  let html = '';
  let used = 0;
  let openTable: Block['table'];

  function enter(table: Block['table']): void {
    if (table === openTable) return;
    html += (openTable ? '</tbody></table>' : '') + (table?.html ?? '');
    used += table?.height ?? 0;
    openTable = table;
  }
  function endPage(): void {
    enter(undefined);
    pages.push(html);
    [html, used] = ['', 0];
  }

  for (const block of blocks) {
    const opening = block.table === openTable ? 0 : (block.table?.height ?? 0);
    if (used > 0 && used + opening + block.height > pageHeight) endPage();
    enter(block.table);
    html += block.html;
    used += block.height;
  }
  endPage();
  return pages;
}
