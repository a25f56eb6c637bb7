import { useEffect } from 'react';
import type { SaveForm } from '@/hooks/useSaveForm';
import type { MovementValues } from './movement-values';

/** Fills a field that is still empty, without counting as the user's input. It offers again on each `occasion`. */
export function useOffer(
  form: SaveForm<MovementValues>,
  name: 'cash_account_id' | 'from_account_id' | 'work',
  offer: string | undefined,
  occasion?: string,
): void {
  const { getValues, register, resetField } = form;
  useEffect(() => {
    if (!offer || getValues(name)) return;
    // The sheet may not have drawn the field yet, and only a registered one can be reset.
    register(name);
    resetField(name, { defaultValue: offer });
  }, [getValues, register, resetField, name, offer, occasion]);
}
