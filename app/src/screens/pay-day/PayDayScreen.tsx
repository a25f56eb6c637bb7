import type { PayLine } from '@timesheet/domain/cash/pay-day';
import { signOf } from '@timesheet/domain/money/decimal';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/CheckRow';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { SearchField } from '@/components/SearchField';
import { space } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { useNavigate } from '@/navigation/useNavigate';
import { useAccountPicker } from '@/screens/cash';
import { PayFooter } from './PayFooter';
import { PayRow } from './PayRow';
import { PaySettings } from './PaySettings';
import { usePayDay } from './usePayDay';

const searchableFrom = 12;

const isOwed = ({ to_pay }: PayLine): boolean => signOf(to_pay) > 0;

export function PayDayScreen(): ReactElement {
  const { t } = useLocale();
  const { open, back } = useNavigate();
  const payDay = usePayDay();
  const { lines, change, accountId, isPaid } = payDay;
  const { search, setSearch, found } = useSearch(lines, nameOf);
  const accountPicker = useAccountPicker();
  const [isPicking, setIsPicking] = useState(false);

  useDiscardGuard(() => !isPaid && lines.some((line) => line.isAmountTyped || line.isTickChosen), payDay.saver);
  useEffect(() => {
    if (isPaid) back();
  }, [isPaid, back]);

  const owed = lines.filter(isOwed);
  const pay = (): void => (accountId ? payDay.pay(accountId) : setIsPicking(true));

  return (
    <Screen title={t('payDay.title')} footer={<PayFooter payDay={payDay} onPay={pay} />}>
      <ScreenList
        query={payDay.query}
        rows={found}
        renderRow={(line) => <PayRow line={line} problem={payDay.problems.get(line.id)} change={change} />}
        header={
          <>
            <PaySettings payDay={payDay} onPickAccount={() => setIsPicking(true)} />
            {lines.length >= searchableFrom && <SearchField value={search} onChange={setSearch} />}
            {owed.length > 1 && !search && (
              <View style={styles.everyone}>
                <CheckRow
                  label={t('payDay.everyone')}
                  checked={owed.every(({ isTicked }) => isTicked)}
                  onChange={(isTicked) => change((line) => !isTicked || isOwed(line), { isTicked, isTickChosen: true })}
                />
              </View>
            )}
          </>
        }
        search={search}
        empty={
          <EmptyState
            icon="people-outline"
            message={t('payDay.nobody')}
            action={{ label: t('payDay.toStaff'), onPress: () => open('StaffList') }}
          />
        }
      />
      {isPicking && (
        <PickerSheet
          {...accountPicker}
          title={t('cash.account')}
          value={accountId}
          onPick={(id) => id && payDay.setAccountId(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ everyone: { paddingHorizontal: space.m, marginVertical: -space.s } });
