export const modules = ['timesheet', 'staff', 'taken', 'given', 'cash', 'notes', 'export'] as const;
export const levels = ['none', 'view', 'edit'] as const;
export const roles = ['owner', 'subuser', 'staff_viewer'] as const;

export type Module = (typeof modules)[number];
export type Level = (typeof levels)[number];
export type Role = (typeof roles)[number];
export type Permissions = Record<Module, Level>;

export interface Rights {
  role: Role;
  permissions: Permissions;
  /** The cash box that the member holds. */
  cash_account_id?: string | null;
}

/** Who may call a route or open a screen. The database decides which rows they then get. */
export type Access =
  | 'public'
  | 'member'
  | 'owner'
  | { allOf: readonly Access[] }
  | { level: 'view' | 'edit'; anyOf: readonly Module[]; staffViewer?: boolean; holder?: boolean };

export const view = (...anyOf: Module[]): Access => ({ level: 'view', anyOf });
export const edit = (...anyOf: Module[]): Access => ({ level: 'edit', anyOf });
/** As `view`, and also a staff viewer, who gets only their own rows. */
export const viewOrOwn = (...anyOf: Module[]): Access => ({ level: 'view', anyOf, staffViewer: true });

/** Also the holder of a cash box, who gets only what belongs to it. */
export const orHolder = (level: 'view' | 'edit', ...anyOf: Module[]): Access => ({ level, anyOf, holder: true });

export function allows(rights: Rights, access: Access): boolean {
  const { role, permissions } = rights;
  if (access === 'public' || access === 'member') return true;
  if (access === 'owner') return role === 'owner';
  if ('allOf' in access) return access.allOf.every((part) => allows(rights, part));
  if (role === 'staff_viewer') return access.staffViewer === true;
  if (access.holder && rights.cash_account_id) return true;
  return access.anyOf.some((module) => permissions[module] === 'edit' || permissions[module] === access.level);
}

/** The modules that could be seen before a change of permissions, and cannot after it. */
export const hiddenModules = (before: Permissions, after: Permissions): Module[] =>
  modules.filter((module) => before[module] !== 'none' && after[module] === 'none');

export const hasLostBox = (before: Rights, after: Rights): boolean =>
  Boolean(before.cash_account_id) && before.cash_account_id !== after.cash_account_id;
