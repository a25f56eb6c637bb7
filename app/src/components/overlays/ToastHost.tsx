import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { radius, size, typeScale } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { showToast, useOverlays } from '@/services/overlays';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Shows the toast if this is the topmost screen or sheet. */
export function ToastHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { t } = useLocale();
  const theme = useTheme();
  const styles = useStyles();
  const toast = useOverlays((overlays) => (overlays.sheets.at(-1) === sheetId ? overlays.toast : undefined));
  // An Undo from before a sheet opened is not about that sheet, and waits until it has closed.
  const [earlier] = useState(() => sheetId && useOverlays.getState().toast);
  const isShown = useIsFocused() && toast !== undefined && toast !== earlier;

  // A toast is about the screen that it came up on, and goes when the user leaves that screen.
  const navigation = useNavigation();
  useEffect(() => {
    if (!isShown || sheetId) return undefined;
    // A save that leads to another screen shows its toast on the way there.
    const settlesAt = Date.now() + 150;
    return () => {
      if (Date.now() > settlesAt && !navigation.isFocused() && useOverlays.getState().toast === toast)
        showToast(undefined);
    };
  }, [isShown, sheetId, navigation, toast]);

  if (!isShown) return null;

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
      action={toast.action && { ...toast.action, textColor: theme.onSolid, labelStyle: typeScale.strong }}
      icon={() => <Icon name="close" color="onSolid" />}
      iconAccessibilityLabel={t('common.close')}
      onIconPress={dismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Text color="onSolid">{toast.message}</Text>
    </Snackbar>
  );
}

const useStyles = themedStyles((theme) => ({
  // It takes its own room under the content, and so covers no row.
  wrapper: { position: 'relative', maxWidth: size.sheet, alignSelf: 'center', paddingBottom: 0 },
  toast: { borderRadius: radius.m, backgroundColor: theme.grey.solid },
}));
