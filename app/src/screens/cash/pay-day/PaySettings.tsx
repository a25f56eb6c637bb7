import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RowsCard } from '@/components/Card';
import { DatePicker } from '@/components/form/DatePicker';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { joinFacts } from '@/utils/join-facts';
import { useAccounts } from '../useAccounts';
import type { PayDay } from './usePayDay';

function Setting({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row style={styles.setting}>
      <Text color="muted">{label}</Text>
      <Text variant="strong" align="right" numberOfLines={2} style={styles.value}>
        {value}
      </Text>
      <Icon name="caret-down" size={12} color="text" />
    </Row>
  );
}

function DateSetting(props: { label: string; value: Day; onChange(day: Day): void }): ReactElement {
  const { t, day } = useLocale();
  const today = useToday();
  return (
    <DatePicker {...props} max={today}>
      <Setting label={props.label} value={props.value === today ? t('common.today') : day(props.value)} />
    </DatePicker>
  );
}

export function PaySettings({ payDay, onPickAccount }: { payDay: PayDay; onPickAccount(): void }): ReactElement {
  const { t, money } = useLocale();
  const account = useAccounts().accounts.find(({ id }) => id === payDay.accountId);
  const from = account ? joinFacts(account.name, money(account.balance)) : t('common.choose');
  return (
    <RowsCard>
      <Touchable aria-label={`${t('payDay.from')}: ${from}`} onPress={onPickAccount}>
        <Setting label={t('payDay.from')} value={from} />
      </Touchable>
      <DateSetting label={t('common.date')} value={payDay.date} onChange={payDay.setDate} />
      <DateSetting label={t('payDay.upTo')} value={payDay.upTo} onChange={payDay.setUpTo} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  setting: { minHeight: space.xxl, paddingHorizontal: space.m },
  value: { flex: 1 },
});
