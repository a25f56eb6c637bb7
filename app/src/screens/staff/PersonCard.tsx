import { zero } from '@timesheet/domain/money/decimal';
import type { Person, Wage } from '@timesheet/domain/staff/contract';
import { groupIban } from '@timesheet/domain/staff/iban';
import { wageOn } from '@timesheet/domain/staff/rules';
import type { ReactElement, ReactNode } from 'react';
import { BalanceCard } from '@/components/BalanceCard';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { joinFacts } from '@/utils/join-facts';
import { useWages } from './wages';

interface Props {
  person: Person;
  action?: ReactNode;
  children?: ReactNode;
}

/** The balance, over the present wage and any that is still to come. */
export function PersonCard({ person, action, children }: Props): ReactElement {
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
  const caption = [present, coming && dated('perDayFrom', coming), contacts].filter(Boolean).join('\n');
  return (
    <BalanceCard kind="staff_payment" balance={person.balance ?? zero} caption={caption} action={action}>
      {children}
    </BalanceCard>
  );
}
