import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useEffect, useId, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View as NativeView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from '@/components/elements';
import { size, space } from '@/constants/theme';
import { themedStyles, useIsWide } from '@/hooks/useTheme';
import { InFooter } from '../Button';
import { desktopStyles } from '../desktop-styles';
import { FailureScope } from '../failures';
import { useScreenFocus } from '../keyboard';
import { ToastHost } from '../overlays/ToastHost';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { PullToRefresh } from './PullToRefresh';
import { SkipToFooter } from './SkipToFooter';
import { Column } from './Stack';
import { UnresolvedWrites } from './UnresolvedWrites';

/** How much of the screen's bottom the tab bar covers, not counting the home bar. */
export const TabBarHeight = createContext(0);

const UnderBars = createContext<{ top: number; bottom: number; maxWidth: number }>({
  top: 0,
  bottom: 0,
  maxWidth: size.content,
});

interface Props {
  title: string;
  /** Round buttons on the right of the header. */
  actions?: ReactNode;
  /** The views of a page. They stay in the header, so that they keep their place. */
  tabs?: ReactNode;
  /** A list's main actions: at the bottom of a phone, and in the header of a wide window, whose height the rows need. */
  buttons?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** Uses more of a wide window, for columns. */
  wide?: boolean;
  fullWidth?: boolean;
  /** For a page that is narrower than the rest: keeps the title over it. */
  headerWidth?: number;
  /** One `ScreenScroll` or `ScreenList`, and any open sheets. */
  children: ReactNode;
}

export function Screen(props: Props): ReactElement {
  const { title, actions, tabs, buttons, wide, fullWidth, headerWidth, children } = props;
  const id = useId();
  const isWide = useIsWide();
  const footer = props.footer || (!isWide && buttons);
  const themed = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = useContext(TabBarHeight) + insets.bottom;
  // In a wide window the side rail, or the empty margin, already clears the notch.
  const sides = { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right };
  const focus = useScreenFocus();
  const hasFooter = Boolean(footer);
  const footerBox = useRef<NativeView>(null);
  const maxWidth = wide ? size.wideContent : size.content;
  const underBars = useMemo(
    () => ({ top: size.header, bottom: hasFooter ? 0 : bottom, maxWidth }),
    [hasFooter, bottom, maxWidth],
  );
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <View role="main" {...focus} style={[styles.fill, styles.noRing, sides, { paddingBottom: bottom }]}>
        <Header
          {...{ title, actions, tabs }}
          buttons={isWide && buttons}
          maxWidth={fullWidth ? undefined : (headerWidth ?? maxWidth)}
        />
        {hasFooter && <SkipToFooter footer={footerBox} />}
        <OfflineBanner />
        <UnresolvedWrites />
        <View style={styles.fill}>
          <UnderBars value={underBars}>
            <FailureScope value={id}>{children}</FailureScope>
          </UnderBars>
        </View>
        <ToastHost />
        {hasFooter && (
          <NativeView ref={footerBox} style={themed.footer}>
            <Column style={[styles.readable, styles.footerContent, { maxWidth }]}>
              <InFooter value>{footer}</InFooter>
            </Column>
          </NativeView>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Lets a screen's scroll view run under the translucent bars, and keeps its content clear of them. */
export function useScreenScrolling(): Pick<
  ScrollViewProps,
  'style' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
> {
  const { top, bottom, maxWidth } = useContext(UnderBars);
  const isWide = useIsWide();
  return useMemo(
    () => ({
      style: [isWide && desktopStyles.steadyWidth, { marginTop: -top, marginBottom: -bottom }],
      contentContainerStyle: [
        styles.readable,
        { maxWidth, paddingTop: top + space.m - space.xs, paddingBottom: bottom + space.m },
      ],
      keyboardShouldPersistTaps: 'handled',
      refreshControl: <PullToRefresh top={top} />,
    }),
    [top, bottom, maxWidth, isWide],
  );
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView {...useScreenScrolling()}>
      <Blocks>{children}</Blocks>
    </ScrollView>
  );
}

/** The cards and controls of a screen, evenly spaced. */
export function Blocks({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.blocks}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  noRing: { outlineStyle: 'solid', outlineWidth: 0 },
  readable: { width: '100%', alignSelf: 'center', paddingHorizontal: space.m },
  footerContent: { paddingVertical: space.s },
  blocks: { gap: space.m - space.xs },
});

const useStyles = themedStyles((theme) => ({
  footer: { backgroundColor: theme.card, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: theme.line },
}));
