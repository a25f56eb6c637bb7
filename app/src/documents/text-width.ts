/** Generous for Roboto and Helvetica, in ems. Chinese, Japanese and Korean letters are square. */
export const widthOf = (text: string): number =>
  0.57 * text.length -
  0.28 * (text.match(/[ .,:'iıjlIİtfr]/g)?.length ?? 0) +
  0.2 * (text.match(/[A-HJ-ZÇĞÖŞÜmw½]/g)?.length ?? 0) +
  0.45 * (text.match(/[\u2190-\ud7af]/g)?.length ?? 0);

export const widest = (texts: string[]): number => texts.reduce((most, text) => Math.max(most, widthOf(text)), 0);

/** How much wider a bold text is. */
export const boldShare = 1.1;
