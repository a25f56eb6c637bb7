import { createContext, useCallback, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealContext } from '@/components/form/useReveal';
import { isStrayTap } from '@/components/stray-taps';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles, useIsTight, useIsWide } from '@/hooks/useTheme';
import { showToast, useOverlays } from '@/services/overlays';
import { IconButton, InFooter } from '../Button';
import { FailureScope } from '../failures';
import { focusMark } from '../keyboard';
import { OfflineBanner } from '../layout/OfflineBanner';
import { Row } from '../layout/Stack';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { QuestionHost } from './QuestionHost';
import { ToastHost } from './ToastHost';
import { useIsInFront } from './useIsInFront';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Round buttons beside the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
  children: ReactNode;
}

/** Whether there is a sheet around. Its content is dropped while another screen is in front. */
export const InSheetContext = createContext(false);

/** Open for as long as it is rendered. A sheet that opens over another must be rendered inside it, for iOS. */
export function Sheet({ title, onClose, actions, footer, list, children }: SheetProps): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isTight = useIsTight();
  const isInFront = useIsInFront();
  const id = useId();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((field: View) => {
    if (content.current) field.measureLayout(content.current, (_, y) => scroll.current?.scrollTo({ y: y - space.m }));
  }, []);

  useEffect(() => {
    if (!isInFront) return undefined;
    useOverlays.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
    return () => useOverlays.setState(({ sheets }) => ({ sheets: sheets.filter((open) => open !== id) }));
  }, [id, isInFront]);

  // Shown again after this sheet, an earlier save's message would seem to be about it.
  useEffect(() => {
    if (!useOverlays.getState().toast?.action) showToast(undefined);
  }, []);

  if (!isInFront) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + space.l }, isWide && styles.centred]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => !isStrayTap(id, event) && onClose()}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }, isWide && styles.floating]}>
          <Row style={styles.header}>
            <Text
              variant={isTight ? 'heading' : 'title'}
              role="heading"
              aria-level={2}
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
            <IconButton tone="grey" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <OfflineBanner />
          <View {...focusMark('fields')} style={styles.body}>
            <InSheetContext value>
              <InFooter value={false}>
                <FailureScope value={id}>
                  {list ? (
                    children
                  ) : (
                    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled">
                      <View ref={content} collapsable={false} style={styles.content}>
                        <RevealContext value={reveal}>{children}</RevealContext>
                      </View>
                    </ScrollView>
                  )}
                </FailureScope>
              </InFooter>
            </InSheetContext>
            <ToastHost sheetId={id} />
          </View>
          {!!footer && (
            <View {...focusMark('fields')} style={styles.footer}>
              <InFooter value>{footer}</InFooter>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      <QuestionHost sheetId={id} />
    </Overlay>
  );
}

const useStyles = themedStyles((theme) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: theme.backdrop },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: size.sheet,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: theme.card,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  floating: { marginBottom: space.l, borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  header: { padding: space.m, paddingBottom: space.s },
  title: { flex: 1 },
  body: { flexShrink: 1 },
  content: { gap: space.m, padding: space.m, paddingTop: space.s },
  footer: { gap: space.s, padding: space.m, paddingTop: space.s },
}));
