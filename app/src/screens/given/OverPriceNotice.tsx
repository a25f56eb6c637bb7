import { overClientPrice } from '@timesheet/domain/given/rules';
import { add, signOf, type Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { decimalIn } from '@/components/form/NumberInput';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';

interface Props {
  /** The amount field's value. */
  typed: string | undefined;
  /** What the item's other assignments add up to. */
  alreadyAgreed: Money;
  clientPrice: Money | null;
}

/** Warns, while an amount is typed, that the work item would be given for more than it earns. */
export function OverPriceNotice({ typed, alreadyAgreed, clientPrice }: Props): ReactElement | null {
  const { t, money } = useLocale();
  const amount = decimalIn(typed);
  const excess = amount && overClientPrice(add(amount, alreadyAgreed), clientPrice);
  if (!excess) return null;
  const text = signOf(alreadyAgreed) > 0 ? 'given.overPriceTogether' : 'given.overPrice';
  return <Notice kind="warning" message={t(text, { amount: money(excess) })} />;
}
