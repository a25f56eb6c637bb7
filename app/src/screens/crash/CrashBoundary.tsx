import { useNavigation } from '@react-navigation/native';
import { Component, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenScroll } from '@/components/layout/Screen';
import { useLocale } from '@/hooks/useLocale';

function CrashScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const canGoBack = navigation.canGoBack();
  function recover(): void {
    if (canGoBack) navigation.goBack();
    onRecover();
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

  override render(): ReactNode {
    return this.state.hasCrashed ? (
      <CrashScreen onRecover={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
