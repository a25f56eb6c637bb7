import { partyBalanceAfter, type FlowChange } from '@timesheet/domain/cash/effects';
import type { PaymentKind } from '@timesheet/domain/cash/rules';
import type { Money } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { radius, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import type { ApiError } from '@/services/api-error';
import { wordBalance } from '@/utils/balance';

interface Props {
  kind: PaymentKind;
  balance: Money;
  change: FlowChange;
  /** Why the last save failed. */
  error: ApiError | undefined;
}

/** The other party's balance now, beside what it will be once the form is saved. */
export function PartyBalance({ kind, balance, change, error }: Props): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const side = (when: 'now' | 'after', amount: Money): ReactElement => {
    const { text, isAhead } = wordBalance(locale, amount, kind);
    const align = when === 'after' ? 'right' : undefined;
    return (
      <Column grow gap="none">
        <Text variant="caption" color="muted" align={align}>
          {locale.t(`payment.${when}`)}
        </Text>
        <Text variant="strong" color={isAhead ? 'orange' : 'text'} align={align} testID={`balance-${when}`}>
          {text}
        </Text>
      </Column>
    );
  };
  const fresh = error?.code === 'balance_moved' && error.params.balance;
  return (
    <>
      {!!fresh && (
        <Notice
          kind="warning"
          message={locale.t('payment.fresh', { balance: wordBalance(locale, fresh, kind).text })}
        />
      )}
      <Row style={styles.box}>
        {side('now', balance)}
        <Icon name="arrow-forward" size={16} />
        {side('after', change.after ? partyBalanceAfter(balance, change) : balance)}
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { backgroundColor: theme.track, borderRadius: radius.m, padding: space.m - space.xs },
}));
