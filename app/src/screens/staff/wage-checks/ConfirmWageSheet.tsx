import type { Period } from '@timesheet/domain/calendar/dates';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import type { WageCheck } from '@timesheet/domain/staff/wage-checks';
import { useState, type ReactElement } from 'react';
import { FormSheet } from '@/components/form/FormSheet';
import { NumberField } from '@/components/form/NumberField';
import { useLocale } from '@/hooks/useLocale';
import { useMe, useToday } from '@/hooks/useMe';
import { useSaveForm, type SaveForm } from '@/hooks/useSaveForm';
import { call } from '@/services/api';
import { periodToReprice } from '../wages';

interface Props {
  check: WageCheck;
  /** With the period whose saved days now differ from the wage. */
  onSaved(person: Person, toReprice: Period | undefined): void;
  onClose(): void;
}

/** A returned leaver's old wage stays, or another applies from their first open day back. */
export function ConfirmWageSheet({ check, onSaved, onClose }: Props): ReactElement {
  const { t, day } = useLocale();
  const today = useToday();
  const closedThrough = useMe().company.closed_through ?? '';
  const from = check.days.find(({ date }) => date > closedThrough)?.date ?? today;
  const [seen, setSeen] = useState<Person>(check);
  const form: SaveForm<{ daily_wage: string }> = useSaveForm({
    defaults: { daily_wage: check.daily_wage ?? '' },
    title: `${t('staff.dailyWage')}: ${check.name}`,
    request({ daily_wage }) {
      const change = daily_wage === seen.daily_wage ? {} : { daily_wage, wage_from: from };
      return call(staffRoutes.update, {
        id: seen.id,
        body: { ...change, confirm_wage_from: null, version: seen.version },
      });
    },
    async onSaved(person) {
      const isNew = person.daily_wage !== seen.daily_wage;
      onSaved(person, await periodToReprice(person.id, isNew ? { from, to: today } : undefined));
    },
    onRefused({ code, current }) {
      if (code !== 'stale_version') return;
      setSeen(current as Person);
      if (!form.formState.isDirty) form.reset({ daily_wage: (current as Person).daily_wage ?? '' });
    },
  });
  return (
    <FormSheet form={form} title={check.name} saveLabel={t('wageCheck.backAction')} onClose={onClose}>
      <NumberField
        form={form}
        name="daily_wage"
        label={t('staff.dailyWage')}
        hint={t('wageCheck.backHint', { date: day(from) })}
      />
    </FormSheet>
  );
}
