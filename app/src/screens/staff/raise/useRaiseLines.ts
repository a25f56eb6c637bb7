import type { Day } from '@timesheet/domain/calendar/dates';
import { groupBy } from '@timesheet/domain/group-by';
import { staffRoutes, wageRoutes, type Wage } from '@timesheet/domain/staff/contract';
import { raised, wagesAround, type RaiseKind, type WagesAround } from '@timesheet/domain/staff/raise';
import { useMemo, useState } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { useAll, type Loadable } from '@/hooks/useApi';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useToday } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';

export interface RaiseLine extends WagesAround {
  id: string;
  name: string;
  active: boolean;
  start_date: Day;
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

const byPerson = (wages: readonly Wage[] = []): Map<string, Wage[]> => groupBy(wages, ({ staff_id }) => staff_id);

/** A raise is worked out from the wages that the form opened with, so a refresh never raises a raise. */
export function useRaiseLines(): RaiseLines {
  const staff = useAll(call(staffRoutes.list));
  const query = useAll(call(wageRoutes.list));
  const [wages, refill] = useFirstFresh(query);
  const [firstWages] = useFirstFresh(query);
  const [settings, setSettings] = useState<RaiseSettings>({ from: useToday(), kind: 'percent', by: '' });
  const [changed, setChanged] = useState<Record<string, Partial<RaiseLine>>>({});
  const [now, atFirst] = useMemo(() => [byPerson(wages), byPerson(firstWages)] as const, [wages, firstWages]);
  const { from, kind } = settings;
  const by = decimalIn(settings.by);

  const lines = useSearch(staff.data, nameOf).found.flatMap(({ id, name, active, start_date }) => {
    const own = now.get(id) ?? [];
    const around = wagesAround(own, from);
    const hasDays = own.some(({ last_entry }) => last_entry !== null && last_entry >= from);
    if (!around || !(active || hasDays)) return [];
    // Someone else may just have changed this wage.
    const isTicked = start_date <= from && around.standing === wagesAround(atFirst.get(id) ?? [], from)?.standing;
    const amount = by ? (raised(around.base, kind, by) ?? '') : around.standing;
    return { ...around, id, name, active, start_date, isTicked, amount, ...changed[id] };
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
