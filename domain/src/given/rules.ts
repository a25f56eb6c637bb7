import { lesser, signOf, subtract, type Money } from '../money/decimal';
import type { Assignment, GivenProject } from './contract';

/** By how much a work item is given for more than the client pays, if it is and the price may be seen. */
export function overClientPrice(agreedForItem: Money, clientPrice: Money | null): Money | undefined {
  if (clientPrice === null) return undefined;
  const excess = subtract(agreedForItem, clientPrice);
  return signOf(excess) > 0 ? excess : undefined;
}

/** Payments for the project as a whole name no job, so a job can have no more left than its project has. */
export const leftToPay = (job: Assignment, project: GivenProject): Money => lesser(job.balance, project.balance);
