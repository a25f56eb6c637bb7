import type { ErrorCode } from '@timesheet/domain/api/errors';
import type { PayLine } from '@timesheet/domain/cash/pay-day';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { NumberInput } from '@/components/form/NumberInput';
import { Row } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import type { PayLines } from './usePayLines';

interface Props {
  line: PayLine;
  problem?: ErrorCode;
  change: PayLines['change'];
}

export const PayRow = memo(function PayRow({ line, problem, change }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const isThis = ({ id }: PayLine): boolean => id === line.id;
  return (
    <Row style={styles.row}>
      <CheckRow
        grow
        label={line.name}
        caption={joinFacts(
          wordBalance(locale, line.balance).text,
          !line.active && t('staff.inactive'),
          line.hasMoved && t('payDay.changed'),
        )}
        checked={line.isTicked}
        onChange={(isTicked) => change(isThis, { isTicked, isTickChosen: true })}
      />
      {(line.isTicked || (line.hasMoved && line.isAmountTyped)) && (
        <View style={styles.amount}>
          <NumberInput
            compact
            label={t('payDay.amountFor', { name: line.name })}
            value={line.amount}
            onChange={(amount) => change(isThis, { amount, isAmountTyped: true, isTicked: true })}
            error={problem && locale.problem({ code: problem })}
          />
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', minHeight: 64, paddingHorizontal: space.m, paddingVertical: space.s },
  amount: { width: '42%', maxWidth: 180 },
});
