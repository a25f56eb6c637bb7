import type { Permissions } from './permissions';

/** Starting points for a sub-user's permissions. A foreman marks days and sees no money. */
export const presets = {
  foreman: {
    timesheet: 'edit',
    staff: 'none',
    taken: 'none',
    given: 'none',
    cash: 'none',
    notes: 'edit',
    export: 'none',
  },
  accountant: {
    timesheet: 'view',
    staff: 'edit',
    taken: 'edit',
    given: 'edit',
    cash: 'edit',
    notes: 'edit',
    export: 'edit',
  },
} as const satisfies Record<string, Permissions>;

export type Preset = keyof typeof presets;
