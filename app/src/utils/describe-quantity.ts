import type { Money } from '@timesheet/domain/money/decimal';
import type { Locale } from './locale';

/** "850 m²". */
export const describeQuantity = (locale: Locale, quantity: string, unit: string | null): string =>
  `${locale.quantity(quantity)} ${unit ?? ''}`.trim();

/** "850 m² × ₺190.00". */
export const describePricing = (locale: Locale, quantity: string, unit: string | null, unitPrice: Money): string =>
  `${describeQuantity(locale, quantity, unit)} × ${locale.money(unitPrice)}`;
