import type { PickerProps } from '@/components/overlays/PickerSheet';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { AccountSheet } from './AccountSheet';
import { useAccounts } from './useAccounts';

/** The open accounts, with any closed one that the form already `names`, and a way to make one on the spot. */
export function useAccountPicker(
  names: readonly (string | null | undefined)[] = [],
): Pick<PickerProps<string | null>, 'options' | 'add'> {
  const { t, money } = useLocale().brief;
  const accounts = useAccounts().accounts.filter(({ id, active }) => active || names.includes(id));
  return {
    options: accounts.map(({ id, name, type, balance }) => ({
      value: id,
      label: name,
      detail: joinFacts(t(`cash.types.${type}`), money(balance)),
    })),
    add: { label: t('cash.addAccount'), sheet: (done) => <AccountSheet onClose={(saved) => done(saved?.id)} /> },
  };
}
