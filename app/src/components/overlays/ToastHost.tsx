import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { Row } from '@/components/layout/Stack';
import { wasTappedSince } from '@/components/stray-taps';
import { Touchable } from '@/components/Touchable';
import { radius, size } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { showToast, useOverlays } from '@/services/overlays';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Shows the toast if this is the topmost screen or sheet. */
export function ToastHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const toast = useOverlays((overlays) => (overlays.sheets.at(-1) === sheetId ? overlays.toast : undefined));
  // An Undo from before a sheet opened is not about that sheet, and waits until it has closed.
  const [earlier] = useState(() => sheetId && useOverlays.getState().toast);
  const isShown = useIsFocused() && toast !== undefined && toast !== earlier;

  // A toast is about the screen that it came up on, and goes when the user leaves that screen.
  const navigation = useNavigation();
  useEffect(() => {
    if (!isShown || sheetId) return undefined;
    const shownAt = Date.now();
    return () => {
      // A save that leads on by itself takes its toast along.
      const hasLeft = !navigation.isFocused() && (wasTappedSince(shownAt) || Date.now() > shownAt + 3000);
      if (hasLeft && useOverlays.getState().toast === toast) showToast(undefined);
    };
  }, [isShown, sheetId, navigation, toast]);

  if (!isShown) return null;

  const { action } = toast;
  const dismiss = (): void => {
    if (useOverlays.getState().toast === toast) showToast(undefined);
  };
  return (
    <Snackbar
      key={toast.message}
      visible
      role="status"
      onDismiss={dismiss}
      duration={toast.action ? 15_000 : 6000}
      icon={() => <Icon name="close" color="onSolid" />}
      iconAccessibilityLabel={t('common.close')}
      onIconPress={dismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Row>
        <Text color="onSolid" style={styles.message}>
          {toast.message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              dismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="strong" color="onSolid">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Snackbar>
  );
}

const useStyles = themedStyles((theme) => ({
  // It takes its own room under the content, and so covers no row.
  wrapper: { position: 'relative', maxWidth: size.sheet, alignSelf: 'center', paddingBottom: 0 },
  message: { flex: 1 },
  action: { minHeight: size.touch, minWidth: size.touch, marginVertical: -12, justifyContent: 'center' },
  toast: { borderRadius: radius.m, backgroundColor: theme.grey.solid },
}));
