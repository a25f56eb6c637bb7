import { foldText } from '../text/search';

// Words only say where to look: the sheet's arithmetic or the user has the last say. The patterns take folded text.

export const otherPeriod =
  /\b(ay|ayda|hr|yil|yillik|ot|fm)\b|\b(aylik|maas|hafta|saat|mesai|month|salary|week|hour|overtime|year)/;
const currencies = /\b(tl|try|usd|eur|gbp|lira)\b/g;

/** Without case, accents, spacing and punctuation, and without a currency or a remark in brackets. */
export const keyOf = (text: string): string =>
  foldText(text.slice(0, 200))
    .replace(/[([][^)\]]*[)\]]/g, (remark) => (otherPeriod.test(remark) ? remark : ''))
    .replace(currencies, '')
    .replace(/[^\p{L}\p{N}]/gu, '');

export const isFigure = (cell = ''): boolean =>
  /^(tl|try|usd|eur|gbp)?[^\p{L}\d]*\d\P{L}*((tl|try|usd|eur|gbp|lira)\.?)?$/iu.test(cell);
/** A dash is how a sheet shows nothing. */
export const isBlank = (cell = ''): boolean => /^[₺$€£]? ?[-–—]? ?(₺|TL)?$/.test(cell);

const totalWords = 'toplam|toplami|toplamlar|yekun|yekunu|total|totals|subtotal';
const onlyTotal = new RegExp(
  `^(g|gen|genel|ara|sayfa|nakli|grand|sub|net)?(${totalWords}|top|sum)(tutar|amount)?$|^\\d+(kisi|personel|isci|people)$|^kdv(dahil|haric|li|siz)(tutar|fiyat)?$`,
);
const namesTotal = new RegExp(`\\b(${totalWords}|(carried|brought) (to|forward|from)|to (collection|summary))\\b`);
const tax =
  /^[\W\d]*((toplam|total|hesaplanan|add|plus|less)\W+)?(k\.?d\.?v|v\.?a\.?t|tax|katma deger|stopaj|tevkifat)\b(?!.*\b(dahil|haric|li|siz|incl|excl))/;
const discount = /\b(iskonto|iskontosu|indirim|indirimi|tenzilat|discount)\b(?!.*\b(sonra|dahil))/;
const statistic = /^(ortalama|average|avg|mean|count|headcount|(kisi|personel|isci)sayisi)(yevmiye|wage)?$/;

export const isOnlyTotal = (cell: string): boolean => onlyTotal.test(keyOf(cell));
/** Such as "Walls, total". */
export const mentionsTotal = (cell: string): boolean => namesTotal.test(foldText(cell));
/** "VAT 20%", and not "Haulage, VAT included". */
export const isTax = (cell: string): boolean => tax.test(foldText(cell));
export const isDiscount = (cell: string): boolean => discount.test(foldText(cell)) && !/\bafter\b/i.test(cell);
export const isStatistic = (cell: string): boolean => statistic.test(keyOf(cell));
