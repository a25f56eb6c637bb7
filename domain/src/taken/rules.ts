import { scale, toUnits, type Money } from '../money/decimal';

/** The live preview of a work item's stored total. */
export const lineTotal = (quantity: string, unitPrice: Money): Money => scale(unitPrice, toUnits(quantity, 3), 1000n);
