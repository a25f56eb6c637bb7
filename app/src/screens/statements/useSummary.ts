import type { Period } from '@timesheet/domain/calendar/dates';
import type { MovementKind } from '@timesheet/domain/cash/rules';
import { useState } from 'react';
import { useToday } from '@/hooks/useMe';
import { periodOf, type When } from '@/utils/periods';
import type { Subject } from './subject';

export type { Subject };

interface Choices {
  when: When;
  kind?: MovementKind;
  search: string;
}

/** What the user is looking at, shared by the list and the export button. It loads nothing itself. */
export interface Summary extends Choices {
  subject: Subject;
  /** Nothing for all time. */
  period: Period | undefined;
  choose(changes: Partial<Choices>): void;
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
