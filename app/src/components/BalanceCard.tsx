import type { PaymentKind } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import { Card } from './Card';
import { View } from './elements';
import { Row } from './layout/Stack';
import { Text } from './Text';

interface Props {
  balance: Money;
  /** Whose balance it is, which picks its words. Without it, the signed amount stands under `label`. */
  kind?: PaymentKind;
  label?: string;
  caption?: string;
  /** The main button. */
  action?: ReactNode;
  children?: ReactNode;
}

/** The large figure at the top of a person's, contractor's, project's or account's page. */
export function BalanceCard({ balance, kind, label, caption, action, children }: Props): ReactElement {
  const locale = useLocale().brief;
  const worded = kind && wordBalance(locale, balance, kind);
  return (
    <Card>
      <Row wrap>
        <View style={styles.figure}>
          <Text variant="caption" color="muted">
            {worded?.word ?? label}
          </Text>
          <Text variant="figure" color={balance.startsWith('-') ? 'orange' : 'text'} testID="balance">
            {worded?.amount ?? locale.money(balance)}
          </Text>
        </View>
        {action}
      </Row>
      {!!caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
