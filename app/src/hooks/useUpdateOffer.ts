import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { showToast, useOverlays } from '@/services/overlays';
import { isPageExitGuarded } from '@/services/page-exit';
import { watchReleases } from '@/services/releases';
import { useLocale } from './useLocale';

/** Set once a new release is ready, for a screen that the old one cannot draw. */
export const useNewRelease = create<{ update?(): void }>(() => ({}));

const isAtWork = (): boolean => isPageExitGuarded() || useOverlays.getState().sheets.length > 0;

/** Offers a new release, and never reloads by itself. One that is passed over opens at the next launch. */
export function useUpdateOffer(): void {
  const { t } = useLocale();
  const offer = useEffectEvent((update: () => void) => {
    const onPress = (): void => (isAtWork() ? showToast({ message: t('updates.finishFirst') }) : update());
    useNewRelease.setState({ update: onPress });
    if (isAtWork() || useOverlays.getState().toast) return;
    showToast({ message: t('updates.ready'), action: { label: t('updates.update'), onPress } });
  });
  useEffect(() => watchReleases((update) => offer(update)), []);
}
