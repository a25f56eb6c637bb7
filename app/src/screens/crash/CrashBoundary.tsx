import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useNewRelease } from '@/hooks/useUpdateOffer';
import { reportCrash } from '@/services/crash-reports';

function CrashScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const canGoBack = navigation.canGoBack();
  const { update } = useNewRelease();
  function recover(): void {
    // If a cached answer caused the crash, it would do so again before it could be refreshed.
    if (onlineManager.isOnline()) queryClient.removeQueries({ type: 'inactive' });
    if (canGoBack) navigation.goBack();
    onRecover();
  }
  // A newer server may send what this release cannot draw.
  if (update) {
    return (
      <Screen title={t('updates.update')}>
        <ScreenScroll>
          <EmptyState
            icon="refresh-outline"
            message={t('updates.ready')}
            action={{ label: t('updates.update'), onPress: update }}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen title={t('crash.title')}>
      <ScreenScroll>
        <EmptyState
          icon="construct-outline"
          tone="red"
          message={t('crash.message')}
          action={{ label: t(canGoBack ? 'crash.goBack' : 'common.retry'), onPress: recover }}
        />
      </ScreenScroll>
    </Screen>
  );
}

/** Keeps one screen's crash from taking the tabs and the other screens with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRecover={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
