import type { Movement, NewMovement } from '@timesheet/domain/cash/contract';
import { partyBalanceAfter } from '@timesheet/domain/cash/effects';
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
  /** `edited` is the saved payment as the form showed it. */
  onRefused(error: ApiError, edited?: Movement): void;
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
    onRefused({ code, params: { balance, earned }, current }, edited) {
      // The form now shows the fresh balance, so saving again is a decision made on it.
      if (code === 'balance_moved' && balance) setSeen({ balance, earned });
      // It also shows someone else's edit of this payment, which explains that much of the balance's change.
      if (code === 'stale_version' && seen && edited) {
        setSeen({ ...seen, balance: partyBalanceAfter(seen.balance, { before: edited, after: current as Movement }) });
      }
    },
  };
}
