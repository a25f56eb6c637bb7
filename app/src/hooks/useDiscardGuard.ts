import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/services/overlays';
import { useLocale } from './useLocale';

/** Asks before going back throws input away. Gives the same question for other ways of closing. */
export function useDiscardGuard(hasUnsavedInput: () => boolean): () => Promise<boolean> {
  const { t } = useLocale();
  const navigation = useNavigation();

  const mayDiscard = async (): Promise<boolean> =>
    !hasUnsavedInput() ||
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });

  usePreventRemove(hasUnsavedInput(), async ({ data }) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });
  return mayDiscard;
}
