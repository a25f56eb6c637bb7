import { movementKinds } from '../cash/rules';
import { adjustmentKinds } from '../staff/contract';

export const lineSources = ['entry', 'movement', 'adjustment', 'assignment', 'work_item'] as const;
export const lineKinds = [
  'entry',
  ...adjustmentKinds,
  ...movementKinds,
  'assignment',
  'revision',
  'work_item',
] as const;

export type LineKind = (typeof lineKinds)[number];

export const isLineKind = (kind: string): kind is LineKind => lineKinds.some((known) => known === kind);
