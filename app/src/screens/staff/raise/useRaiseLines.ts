import type { Day } from '@timesheet/domain/calendar/dates';
import type { Money } from '@timesheet/domain/money/decimal';
import { staffRoutes, wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { raised, type RaiseKind } from '@timesheet/domain/staff/raise';
import { useState } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useToday } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';

export interface RaiseLine {
  id: string;
  name: string;
  /** The wage that applies on the raise's date. */
  wage: Money;
  amount: string;
  isTicked: boolean;
}

interface RaiseSettings {
  from: Day;
  kind: RaiseKind;
  by: string;
}

export interface RaiseLines {
  query: Loadable<unknown>;
  lines: RaiseLine[];
  settings: RaiseSettings;
  setSettings(changes: Partial<RaiseSettings>): void;
  change(ids: string[], changes: Partial<Pick<RaiseLine, 'amount' | 'isTicked'>>): void;
  hasInput: boolean;
  /** Takes the wages as they now stand. */
  refill(): void;
}

function wagesOn(wages: readonly Wage[] | undefined, day: Day): Map<string, Money> {
  const covering = (wages ?? []).filter(({ to_date }) => to_date === null || day <= to_date);
  // They are in date order, so a person's earliest is set last.
  return new Map(covering.reverse().map(({ staff_id, amount }) => [staff_id, amount]));
}

/** A raise is worked out from the wages that the form opened with, so a refresh never raises a raise. */
export function useRaiseLines(): RaiseLines {
  const staff = useAll(call(staffRoutes.list));
  const query = useAll(call(wageRoutes.list));
  const [wages, refill] = useFirstFresh(query);
  const [firstWages] = useFirstFresh(query);
  const [settings, setSettings] = useState<RaiseSettings>({ from: useToday(), kind: 'percent', by: '' });
  const [changed, setChanged] = useState<Record<string, Partial<RaiseLine>>>({});
  const [now, atFirst] = [wagesOn(wages, settings.from), wagesOn(firstWages, settings.from)];
  const by = decimalIn(settings.by);

  const lines = useSearch(staff.data, nameOf).found.flatMap(({ id, name, active }) => {
    const wage = now.get(id);
    if (!active || !wage) return [];
    // Someone else may just have given this very raise.
    const isTicked = wage === atFirst.get(id);
    return { id, name, wage, isTicked, amount: by ? (raised(wage, settings.kind, by) ?? '') : wage, ...changed[id] };
  });

  return {
    query: staff.data ? { ...query, data: wages } : staff,
    ...{ lines, settings, refill },
    setSettings: (changes) => setSettings({ ...settings, ...changes }),
    change: (ids, changes) =>
      setChanged({ ...changed, ...Object.fromEntries(ids.map((id) => [id, { ...changed[id], ...changes }])) }),
    hasInput: settings.by !== '' || Object.keys(changed).length > 0,
  };
}
