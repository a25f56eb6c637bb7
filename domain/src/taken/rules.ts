import { scale, toUnits, type Money } from '../money/decimal';
import type { Project } from './contract';

/** The live preview of a work item's stored total. */
export const lineTotal = (quantity: string, unitPrice: Money): Money => scale(unitPrice, toUnits(quantity, 3), 1000n);

export const isReceivable = (status: Project['status']): boolean => status === 'active' || status === 'done';

const statusOrder: Record<Project['status'], number> = { active: 0, offer: 1, done: 2, cancelled: 3 };

/** Running work first. Projects of one status keep their order. */
export const sortByStatus = (projects: readonly Project[]): Project[] =>
  [...projects].sort((a, b) => statusOrder[a.status] - statusOrder[b.status]);
