/** The ones that the app offers. The API takes any three-letter code. */
export const usualCurrencies = ['TRY', 'EUR', 'USD', 'GBP'];
