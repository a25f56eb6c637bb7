import type { Day } from '@timesheet/domain/calendar/dates';
import { paysTheSame, payWays, type PayRule } from '@timesheet/domain/cash/pay-day';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowsCard } from '@/components/Card';
import { View } from '@/components/elements';
import { DatePicker } from '@/components/form/DatePicker';
import { decimalIn, NumberInput } from '@/components/form/NumberInput';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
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

function Amounts({ rule, onChange }: { rule: PayRule; onChange(rule: PayRule): void }): ReactElement {
  const { t } = useLocale();
  const [isPicking, setIsPicking] = useState(false);
  const [each, setEach] = useState('');
  const [label, way] = [t('payDay.amounts'), t(`payDay.ways.${rule.way}`)];
  return (
    <>
      <Setting label={label}>
        <Touchable aria-label={`${label}: ${way}`} onPress={() => setIsPicking(true)} style={styles.control}>
          <Value text={way} />
        </Touchable>
      </Setting>
      {paysTheSame(rule) && (
        <View style={styles.each}>
          <NumberInput
            label={t('payDay.each')}
            value={each}
            onChange={(typed) => {
              setEach(typed);
              onChange({ ...rule, each: decimalIn(typed) });
            }}
          />
        </View>
      )}
      {isPicking && (
        <PickerSheet
          title={label}
          options={payWays.map((value) => ({ value, label: t(`payDay.ways.${value}`) }))}
          value={rule.way}
          onPick={(picked) => onChange({ ...rule, way: picked })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function PaySettings({ payDay, onPickAccount }: { payDay: PayDay; onPickAccount(): void }): ReactElement {
  const { t, money } = useLocale().brief;
  const { account } = payDay;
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
      <Amounts rule={payDay.rule} onChange={payDay.setRule} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  setting: { padding: space.xs, paddingLeft: space.m },
  each: { padding: space.m, paddingTop: 0 },
  control: { flex: 1, minWidth: 0, borderRadius: radius.m },
  value: { minHeight: size.touch, paddingHorizontal: space.m - space.xs },
});
