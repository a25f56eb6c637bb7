import { accountEffects, type FlowChange } from '@timesheet/domain/cash/effects';
import { absolute } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { isInDoubt, type Saver } from '@/hooks/useSave';
import { useAccounts } from './useAccounts';
import { useHeld } from '@/hooks/useHeld';

/** Warns of each account that saving would take below zero, which is allowed. */
export function BelowZero({ change, saver }: { change: FlowChange; saver: Saver }): ReactElement {
  const { t, money } = useLocale();
  const accounts = useHeld(useAccounts().accounts, isInDoubt(saver));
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
