import type { CashAccount, Movement } from '@timesheet/domain/cash/contract';
import { countedBy, countingFor, type Counting } from '@timesheet/domain/cash/counting';
import type { MovementValues } from './movement-values';
import { useAccounts } from './useAccounts';

interface Counted {
  account: CashAccount | undefined;
  counting: Counting;
  /** The form's values with `already_counted` as it would be saved. */
  values: MovementValues;
}

/** Applies the rule to a movement form. A saved movement is asked only if the edit takes it before its account. */
export function useCounting(saved?: Movement): (values: MovementValues) => Counted {
  const { accounts } = useAccounts();
  return (values) => {
    const account = accounts.find(({ id }) => id === values.cash_account_id);
    if (!account || values.kind === 'transfer') {
      return { account, counting: 'none', values: { ...values, already_counted: values.already_counted ?? false } };
    }
    const counting = countingFor(account, values.date);
    const wasAnswered = saved?.cash_account_id === account.id && countingFor(account, saved.date) === 'ask';
    const answer = values.already_counted ?? (wasAnswered ? false : null);
    return { account, counting, values: { ...values, already_counted: countedBy(counting, answer) } };
  };
}
