import type { Period } from '@timesheet/domain/calendar/dates';
import type { MovementKind } from '@timesheet/domain/cash/rules';
import { useState } from 'react';
import { useToday } from '@/hooks/useMe';
import { periodOfPreset, type Preset } from './periods';
import type { Subject } from './subject';

export type { Subject };

interface Choices {
  /** A preset moves on with today; chosen dates stay. */
  when: Preset | Period;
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
  const { when } = choices;
  return {
    ...choices,
    subject,
    period: typeof when === 'string' ? periodOfPreset(when, today) : when,
    choose: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
