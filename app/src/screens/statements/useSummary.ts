import type { Period } from '@timesheet/domain/calendar/dates';
import type { ExpenseCategory, MovementKind } from '@timesheet/domain/cash/rules';
import type { Statement, StatementQuery } from '@timesheet/domain/statements/contract';
import { useState } from 'react';
import { usePages, type PagedList } from '@/hooks/useApi';
import { useToday } from '@/hooks/useMe';
import { useSettled } from '@/hooks/useSettled';
import { periodOf, type When } from '@/utils/periods';
import { statementCall, type Subject } from './subject';

export type { Subject };

interface Choices {
  when: When;
  kind?: MovementKind;
  category?: ExpenseCategory;
  project?: { id: string; name: string };
  search: string;
}

/** What the user is looking at, shared by the list and the export button. It loads nothing itself. */
export interface Summary extends Choices {
  subject: Subject;
  /** Nothing for all time. */
  period: Period | undefined;
  choose(changes: Partial<Choices>): void;
}

export type LineFilters = Pick<StatementQuery, 'kind' | 'category' | 'project_id' | 'search'>;

/** What hides lines of the period, if anything does. */
export function filtersOf({ kind, category, project, search }: Choices): LineFilters | undefined {
  const filters = { kind, category, project_id: project?.id, search: search.trim() || undefined };
  return Object.values(filters).some(Boolean) ? filters : undefined;
}

/** The chosen lines, newest first, with the filters that they were asked for by. */
export function useLines(summary: Summary): { lines: PagedList<Statement>; filters: LineFilters | undefined } {
  const filters = filtersOf({ ...summary, search: useSettled(summary.search.trim()) });
  return {
    filters,
    lines: usePages(statementCall(summary.subject, { order: 'newest', ...summary.period, ...filters })),
  };
}

export function useSummary(subject: Subject): Summary {
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({ when: 'allTime', search: '' });
  return {
    ...choices,
    subject,
    period: periodOf(choices.when, today),
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
