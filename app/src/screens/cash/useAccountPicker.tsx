import type { PickerProps } from '@/components/overlays/PickerSheet';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import { AccountSheet } from './AccountSheet';
import { useAccounts } from './useAccounts';

/** The accounts to pick from, and a way to make one on the spot. */
export function useAccountPicker(): Pick<PickerProps<string | null>, 'options' | 'add'> {
  const { t, money } = useLocale();
  return {
    options: useAccounts().accounts.map(({ id, name, type, balance }) => ({
      value: id,
      label: name,
      detail: joinFacts(t(`cash.types.${type}`), money(balance)),
    })),
    add: { label: t('cash.addAccount'), sheet: (done) => <AccountSheet onClose={(saved) => done(saved?.id)} /> },
  };
}
