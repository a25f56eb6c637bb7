const marks = {
  TRY: /₺|(^|[^a-z])(tl|try)\b/i,
  USD: /\$|(^|[^a-z])(usd|dolar|dollars?)\b/i,
  EUR: /€|(^|[^a-z])(eur|euros?|avro)\b/i,
  GBP: /£|(^|[^a-z])(gbp|sterlin)\b/i,
};

/** The codes of the currencies that these cells name. */
export const currenciesIn = (cells: string[]): string[] =>
  Object.entries(marks).flatMap(([code, mark]) => (cells.some((cell) => mark.test(cell)) ? [code] : []));
