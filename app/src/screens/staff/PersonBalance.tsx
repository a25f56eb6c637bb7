import { zero } from '@timesheet/domain/money/decimal';
import type { Person, Wage } from '@timesheet/domain/staff/contract';
import { groupIban } from '@timesheet/domain/staff/iban';
import { wageOn } from '@timesheet/domain/staff/rules';
import type { ReactElement, ReactNode } from 'react';
import { Balance } from '@/components/Balance';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { joinFacts } from '@/utils/join-facts';
import { useWages } from './wages';

interface Props {
  person: Person;
  action?: ReactNode;
  tools?: ReactNode;
  /** Leaves out all but the present wage. */
  isBrief?: boolean;
}

/** The balance, over the present wage and any that is still to come. */
export function PersonBalance({ person, action, tools, isBrief }: Props): ReactElement {
  const { t, day, money } = useLocale().brief;
  const today = useToday();
  const wages = useWages(person.id).data ?? [];
  const current = wageOn(wages, today);
  const coming = wages.find(({ from_date }) => from_date > today);
  const dated = (key: 'perDaySince' | 'perDayFrom', { amount, from_date }: Wage): string =>
    t(`staff.${key}`, {
      wage: money(amount),
      date: day(from_date, from_date.startsWith(today.slice(0, 4)) ? 'short' : 'full'),
    });

  const present = joinFacts(
    !person.active && t('staff.inactive'),
    current
      ? current !== coming && dated('perDaySince', current)
      : person.needs_wage
        ? t('wageCheck.needsWage')
        : t('staff.perDay', { wage: money(person.daily_wage ?? zero) }),
  );
  const contacts = joinFacts(person.phone, person.iban && groupIban(person.iban));
  const caption = isBrief
    ? present
    : [present, coming && dated('perDayFrom', coming), contacts].filter(Boolean).join('\n');
  return <Balance kind="staff_payment" balance={person.balance ?? zero} {...{ caption, action, tools }} />;
}
