import { accountEffects, type FlowChange } from '@timesheet/domain/cash/effects';
import { absolute } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useAccounts } from './useAccounts';

/** Warns of each account that saving would take below zero, which is allowed. */
export function BelowZero({ change }: { change: FlowChange }): ReactElement {
  const { t, money } = useLocale();
  const { accounts } = useAccounts();
  return (
    <>
      {accountEffects(accounts, change)
        .filter(({ overdraws }) => overdraws)
        .map(({ account: { id, name }, after }) => (
          <Notice
            key={id}
            kind="warning"
            message={t('cash.willBeBelowZero', { name, amount: money(absolute(after)) })}
          />
        ))}
    </>
  );
}
