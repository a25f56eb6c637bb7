import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '@/services/overlays';
import { guardPageExit } from '@/services/page-exit';
import { useLocale } from './useLocale';
import type { Saver } from './useSave';

/** Asks before going back or reloading throws input away. A sheet closes through the function that it gives, which asks too. */
export function useDiscardGuard(hasUnsavedInput: () => boolean, saver?: Saver): (leave: () => void) => void {
  const { t } = useLocale();
  const navigation = useNavigation();

  const mayBeSaved = saver?.mayBeSaved === true;
  const needsQuestion = (): boolean => mayBeSaved || hasUnsavedInput();

  const mayDiscard = async (): Promise<boolean> =>
    !needsQuestion() ||
    confirm({
      title: t(mayBeSaved ? 'writes.closeTitle' : 'common.discardTitle'),
      message: t(mayBeSaved ? 'common.mayBeSaved' : 'common.discardMessage'),
      confirmLabel: t(mayBeSaved ? 'writes.close' : 'common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: !mayBeSaved,
    });

  const ifDiscarded = (leave: () => void): void => void mayDiscard().then((may) => may && leave());

  const isGuarded = needsQuestion();
  useEffect(() => (isGuarded ? guardPageExit() : undefined), [isGuarded]);
  usePreventRemove(isGuarded, ({ data }) => ifDiscarded(() => navigation.dispatch(data.action)));
  return ifDiscarded;
}
