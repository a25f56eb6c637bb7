import type { CashAccount, Movement } from '@timesheet/domain/cash/contract';
import { countedBy, countingFor, type Counting } from '@timesheet/domain/cash/counting';
import type { MovementValues } from './movement-values';
import { useAccounts } from './useAccounts';
import { useBox } from './useBox';

interface Counted {
  /** The account that the question is about. */
  account: CashAccount | undefined;
  /** A transfer's other account, if the answer holds for it too. */
  alsoIn?: CashAccount;
  counting: Counting;
  /** The form's values with `already_counted` as it would be saved. */
  values: MovementValues;
}

/** Applies the rule to a movement form. A saved movement is asked only if the edit takes it before one of its accounts. */
export function useCounting(saved?: Movement): (values: MovementValues) => Counted {
  const { accounts } = useAccounts();
  const isHolder = useBox() !== undefined;
  return (values) => {
    const ids = values.kind === 'transfer' ? [values.from_account_id, values.to_account_id] : [values.cash_account_id];
    const named = isHolder ? [] : accounts.filter(({ id }) => ids.includes(id));
    const asking = (way: Counting): CashAccount[] => named.filter((one) => countingFor(one, values.date) === way);
    const [account = named[0], alsoIn] = [...asking('ask'), ...asking('offer')];
    if (!account) {
      return { account, counting: 'none', values: { ...values, already_counted: values.already_counted ?? false } };
    }
    const counting = countingFor(account, values.date);
    const wasAnswered =
      saved &&
      asking('ask').every(
        (one) =>
          [saved.cash_account_id, saved.other_account_id].includes(one.id) && countingFor(one, saved.date) === 'ask',
      );
    const answer = values.already_counted ?? (wasAnswered ? false : null);
    return { account, alsoIn, counting, values: { ...values, already_counted: countedBy(counting, answer) } };
  };
}
