import type { ExpenseCategory, MovementKind } from '@timesheet/domain/cash/rules';
import type { TextKey } from '@/locales';
import type { Request } from '@/services/write';
import type { Locale } from './locale';

/** By the first part of a route's path. */
const nouns: Partial<Record<string, TextKey>> = {
  assignments: 'history.entities.assignments',
  'cash-accounts': 'history.entities.cash_accounts',
  'cash-counts': 'history.entities.cash_counts',
  'cash-movements': 'history.entities.cash_movements',
  clients: 'history.entities.clients',
  company: 'history.entities.companies',
  contractors: 'history.entities.contractors',
  history: 'common.undo',
  invites: 'more.Members',
  members: 'more.Members',
  notes: 'history.entities.notes',
  'offer-letters': 'writes.offerLetter',
  'progress-entries': 'history.entities.progress_entries',
  staff: 'history.entities.staff',
  'staff-adjustments': 'history.entities.staff_adjustments',
  'taken-projects': 'history.entities.taken_projects',
  timesheet: 'timesheet.title',
  transfers: 'movementKinds.transfer',
  wages: 'history.entities.wages',
  'work-items': 'history.entities.work_items',
};

const longestText = 40;

/** "Expense (Nails, ₺750.00, 6 Jan)", from a body that has passed its contract. */
export function describeWrite({ t, money, day }: Locale, { route, body }: Request, title?: string): string {
  const { kind, name, description, category, amount, date } = (body ?? {}) as Partial<Record<string, string>>;
  const resource = route.path.split('/')[1] ?? '';
  const key =
    resource === 'cash-movements' && kind ? (`movementKinds.${kind as MovementKind}` as const) : nouns[resource];
  const noun = title ?? t(key ?? 'writes.change', { count: 1 });
  if (route.method === 'DELETE') return t('writes.deletion', { what: noun });
  const what =
    (name ?? description)?.slice(0, longestText) || (category && t(`cash.categories.${category as ExpenseCategory}`));
  const facts = [what, amount && money(amount), date && day(date, 'short')];
  return facts.some(Boolean) ? `${noun} (${facts.filter(Boolean).join(', ')})` : noun;
}
