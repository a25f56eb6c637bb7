import type { PaymentKind } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useIsDesktop } from '@/hooks/useTheme';
import { wordBalance } from '@/utils/balance';
import { View } from './elements';
import { Column, Row } from './layout/Stack';
import { Text } from './Text';

/** Draws the top of a page around the controls of the list under it. */
export type Head = (tools?: ReactNode) => ReactNode;

interface Props {
  /** Nothing while it loads. */
  balance: Money | undefined;
  /** Whose balance it is, which picks its words. Without it, the signed amount stands under `label`. */
  kind?: PaymentKind;
  label?: string;
  caption?: string | false;
  warnings?: (string | false | undefined)[];
  /** The buttons that change it. */
  action?: ReactNode;
  /** The controls of the list: under the balance on a phone, and beside it on a desktop. */
  tools?: ReactNode;
}

/** The large figure at the top of a page, low enough to leave the screen to its lines. */
export function Balance({ balance, kind, label, caption, warnings = [], action, tools }: Props): ReactElement {
  const locale = useLocale().brief;
  const isDesktop = useIsDesktop();
  const worded = kind && balance ? wordBalance(locale, balance, kind) : undefined;
  const shownWarnings = warnings.filter(Boolean);
  const hasNotes = !!caption || shownWarnings.length > 0;
  return (
    <Column gap={isDesktop ? 'l' : 'none'} style={isDesktop && styles.beside}>
      <Row wrap>
        <View style={styles.figure}>
          <Text variant="caption" color="muted">
            {worded?.word ?? label}
          </Text>
          <Text variant="figure" color={balance?.startsWith('-') ? 'orange' : 'text'} testID="balance">
            {worded?.amount ?? (balance ? locale.money(balance) : '…')}
          </Text>
        </View>
        {action}
      </Row>
      <Row wrap grow={isDesktop} style={styles.rest}>
        {(hasNotes || isDesktop) && (
          <View style={styles.notes}>
            {!!caption && (
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            )}
            {shownWarnings.map((warning, index) => (
              <Text key={index} variant="caption" color="orange">
                {warning}
              </Text>
            ))}
          </View>
        )}
        {!!tools && <View style={[styles.tools, !isDesktop && styles.under]}>{tools}</View>}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', alignItems: 'center' },
  figure: { flexGrow: 1, paddingRight: space.s },
  rest: { rowGap: 0 },
  // A small tool stands beside the notes, and a large one fills a line of its own.
  notes: { flexGrow: 1000, flexShrink: 1, flexBasis: 170 },
  tools: { flexGrow: 1, maxWidth: '100%' },
  under: { marginTop: space.xs },
});
