import type { NewMovement } from '@timesheet/domain/cash/contract';
import type { Money } from '@timesheet/domain/money/decimal';
import { useState } from 'react';
import type { ApiError } from '@/services/api-error';

/** The other party's figures. Only a person has `earned`. */
export interface Standing {
  balance: Money;
  earned?: Money | null;
}

interface CheckedBalance {
  /** What the server checks before it saves this amount. New days stop only an amount that the app filled in. */
  fieldsFor(amount: string): Pick<NewMovement, 'expected_balance' | 'expected_earned'>;
  /** The user took this amount from the figures that are on screen. */
  fillIn(shown: Standing, amount: Money): void;
  onRefused(error: ApiError): void;
}

/** Holds the balance that a form opened with, or that its user last confirmed. A refresh never replaces it. */
export function useCheckedBalance(party: Standing | undefined): CheckedBalance {
  const [seen, setSeen] = useState<Standing & { filledIn?: Money }>();
  if (party && !seen) setSeen(party);
  return {
    fieldsFor: (amount) => ({
      expected_balance: seen?.balance,
      expected_earned: amount === seen?.filledIn ? undefined : (seen?.earned ?? undefined),
    }),
    fillIn: (shown, filledIn) => setSeen({ ...shown, filledIn }),
    onRefused({ code, params: { balance, earned } }) {
      // The form now shows the fresh balance, so saving again is a decision made on it.
      if (code === 'balance_moved' && balance) setSeen({ balance, earned });
    },
  };
}
