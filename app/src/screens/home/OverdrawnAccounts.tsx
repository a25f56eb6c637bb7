import { absolute, signOf } from '@timesheet/domain/money/decimal';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { describeDebt, useAccounts, useBox } from '@/screens/cash/first-page';

/** The total cash can hide an account that is below zero. */
export function OverdrawnAccounts(): ReactNode {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { open } = useNavigate();
  const box = useBox();
  return useAccounts()
    .accounts.filter(({ id, balance }) => signOf(balance) < 0 && id !== box)
    .map((account) => {
      const { id, name, balance } = account;
      const message =
        describeDebt(locale, account) ?? t('home.accountBelowZero', { name, amount: money(absolute(balance)) });
      return (
        <Notice key={id} kind="warning" message={message}>
          <Button look="plain" tone="orange" label={t('home.openAccount')} onPress={() => open('Account', { id })} />
        </Notice>
      );
    });
}
