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
  /** For an offer, which a collection may make active: the balance that it would then start from. */
  onceActive?: Money;
  /** Why the last save failed. */
  error: ApiError | undefined;
}

/** The other party's balance now, beside what it will be once the form is saved. */
export function PartyBalance({ kind, balance, change, onceActive, error }: Props): ReactElement {
  const locale = useLocale();
  const styles = useStyles();
  const side = (when: 'now' | 'after' | 'asOffer' | 'asActive', amount: Money): ReactElement => {
    const { text, isAhead } = wordBalance(locale, amount, kind);
    const align = when === 'now' ? undefined : 'right';
    return (
      <Column grow={!onceActive || when === 'now'} gap="none">
        <Text variant="caption" color="muted" align={align}>
          {locale.t(`payment.${when}`)}
        </Text>
        <Text variant="strong" color={isAhead ? 'orange' : 'text'} align={align} testID={`balance-${when}`}>
          {text}
        </Text>
      </Column>
    );
  };
  const after = (start: Money): Money => (change.after ? partyBalanceAfter(start, change) : start);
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
        {onceActive ? (
          <Column grow>
            {side('asActive', after(onceActive))}
            {side('asOffer', after(balance))}
          </Column>
        ) : (
          side('after', after(balance))
        )}
      </Row>
    </>
  );
}

const useStyles = themedStyles((theme) => ({
  box: { backgroundColor: theme.track, borderRadius: radius.m, padding: space.m - space.xs },
}));
