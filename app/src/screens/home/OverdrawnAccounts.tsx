import { absolute, signOf } from '@timesheet/domain/money/decimal';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { useAccounts } from '@/screens/cash';

/** The total cash can hide an account that is below zero. */
export function OverdrawnAccounts(): ReactNode {
  const { t, money } = useLocale().brief;
  const { open } = useNavigate();
  return useAccounts()
    .accounts.filter(({ balance }) => signOf(balance) < 0)
    .map(({ id, name, balance }) => (
      <Notice key={id} kind="warning" message={t('home.accountBelowZero', { name, amount: money(absolute(balance)) })}>
        <Button look="plain" tone="orange" label={t('home.openAccount')} onPress={() => open('Account', { id })} />
      </Notice>
    ));
}
