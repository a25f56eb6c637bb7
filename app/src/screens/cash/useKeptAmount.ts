import { movementRoutes, type NewMovement } from '@timesheet/domain/cash/contract';
import { absolute, negate, sum, type Money } from '@timesheet/domain/money/decimal';
import { useListedWrites } from '@/hooks/useListedWrites';

/** What the movements that wait on this device come to in an account. One that may have been saved is left out. */
export function useKeptAmount(accountId: string | undefined): Money {
  const amounts = useListedWrites()
    .filter(({ isKept, route }) => isKept && route.path === movementRoutes.create.path)
    .filter(({ state }) => state === 'waiting' || state === 'unsaved')
    .map(({ body }) => body as NewMovement)
    .filter(({ cash_account_id }) => cash_account_id === accountId)
    .map(({ direction, amount }) => (direction === 'in' ? amount : negate(amount)));
  return absolute(sum(amounts));
}
