import type { GivenTotals } from '@timesheet/domain/given/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { BalanceCard } from '@/components/BalanceCard';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';

interface Props {
  totals: GivenTotals;
  /** Only all of a contractor's work can tell whether they are paid ahead. */
  withAdvances: boolean;
}

/** What the listed work adds up to. Advances stand apart, so that they hide nothing that is owed. */
export function Totals({ totals: { agreed, paid, owed, paid_ahead }, withAdvances }: Props): ReactElement {
  const { t, money } = useLocale().brief;
  const caption = joinFacts(
    t('given.agreedAndPaid', { agreed: money(agreed), paid: money(paid) }),
    withAdvances && signOf(paid_ahead) > 0 && `${t('balance.payee.ahead')}\u00a0${money(paid_ahead)}`,
  );
  return <BalanceCard label={t('given.owed')} balance={owed} caption={caption} />;
}
