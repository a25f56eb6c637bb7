const escaped = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** As a pattern spells it: with the sign of the lira, with thousands, or with cents. */
const amount = /(−?₺\d+(?:,\d{3})*|\d+(?:,\d{3})+|\d+(?=\\\.\d\d))(\\?\.\d\d)?/g;

/**
 * Finds a text or pattern as a part of a longer text, but each amount in it only whole: ₺3,000 is also ₺3,000.00, and
 * never ₺3,000,000, ₺3,000.50 or −₺3,000.
 */
export function wholeAmounts(part) {
  const { source, flags } = typeof part === 'string' ? new RegExp(escaped(part)) : part;
  const guarded = source.replace(amount, (written, lira, cents) => {
    const before = lira.includes('₺') ? '(?<!−)' : '(?<!−₺?|\\d[.,]?)';
    return before + written + (cents ? '' : '(?:\\.00|(?![.,]?\\d))');
  });
  return new RegExp(guarded, flags);
}
