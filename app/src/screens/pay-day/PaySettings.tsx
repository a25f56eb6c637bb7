import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowsCard } from '@/components/Card';
import { DatePicker } from '@/components/form/DatePicker';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { useAccounts } from '@/screens/cash';
import { joinFacts } from '@/utils/join-facts';
import type { PayDay } from './usePayDay';

function Setting({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row style={styles.setting}>
      <Text color="muted">{label}</Text>
      {children}
    </Row>
  );
}

function Value({ text, caption }: { text: string; caption?: string }): ReactElement {
  return (
    <Row style={styles.value}>
      <Column grow gap="none">
        <Text variant="strong" align="right" numberOfLines={1}>
          {text}
        </Text>
        {!!caption && (
          <Text variant="caption" color="muted" align="right">
            {caption}
          </Text>
        )}
      </Column>
      <Icon name="caret-down" size={12} color="text" />
    </Row>
  );
}

/** The label stays outside the picker, so that it can be read while a date is typed. */
function DateSetting(props: { label: string; value: Day; onChange(day: Day): void }): ReactElement {
  const { t, day } = useLocale();
  const today = useToday();
  return (
    <Setting label={props.label}>
      <DatePicker {...props} max={today} style={styles.control}>
        <Value text={props.value === today ? t('common.today') : day(props.value)} />
      </DatePicker>
    </Setting>
  );
}

export function PaySettings({ payDay, onPickAccount }: { payDay: PayDay; onPickAccount(): void }): ReactElement {
  const { t, money } = useLocale();
  const account = useAccounts().accounts.find(({ id }) => id === payDay.accountId);
  const name = account?.name ?? t('common.choose');
  const balance = account && money(account.balance);
  return (
    <RowsCard>
      <Setting label={t('payDay.from')}>
        <Touchable
          aria-label={`${t('payDay.from')}: ${joinFacts(name, balance)}`}
          onPress={onPickAccount}
          style={styles.control}
        >
          <Value text={name} caption={balance} />
        </Touchable>
      </Setting>
      <DateSetting label={t('common.date')} value={payDay.date} onChange={payDay.setDate} />
      <DateSetting label={t('payDay.upTo')} value={payDay.upTo} onChange={payDay.setUpTo} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  setting: { padding: space.xs, paddingLeft: space.m },
  control: { flex: 1, minWidth: 0, borderRadius: radius.m },
  value: { minHeight: size.touch, paddingHorizontal: space.m - space.xs },
});
