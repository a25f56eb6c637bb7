import type { CashAccount } from '@timesheet/domain/cash/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useBalanceNotes } from '@/screens/cash';
import { describeCare } from './describe-account';

/** What an account holds, low enough to leave the screen to its lines. `children` are the buttons beside it. */
export function BookBalance({ account, children }: { account: CashAccount; children: ReactNode }): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const { belowZero, waiting } = useBalanceNotes(account);
  const care = describeCare(locale, account);
  return (
    <Column gap="none">
      <Row wrap>
        <Column gap="none" style={styles.figure}>
          <Text variant="caption" color="muted">
            {t('cash.balance')}
          </Text>
          <Text variant="figure" color={belowZero ? 'orange' : 'text'} testID="balance">
            {money(account.balance)}
          </Text>
        </Column>
        {children}
      </Row>
      {!!care && (
        <Text variant="caption" color="muted">
          {care}
        </Text>
      )}
      {[belowZero, waiting].map(
        (note) =>
          !!note && (
            <Text key={note} variant="caption" color="orange">
              {note}
            </Text>
          ),
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, paddingRight: space.xs } });
