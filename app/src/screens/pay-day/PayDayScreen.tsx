import { payCheckRoutes } from '@timesheet/domain/cash/pay-checks';
import type { PayLine } from '@timesheet/domain/cash/pay-day';
import { signOf } from '@timesheet/domain/money/decimal';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { View } from '@/components/elements';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { SearchField } from '@/components/SearchField';
import { space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { holdingFigures } from '@/hooks/useHeldFigures';
import { useLocale } from '@/hooks/useLocale';
import { nameOf, useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { CountedChoice, useAccountPicker } from '@/screens/cash';
import { WageChecks } from '@/screens/staff';
import { OpeningChecks } from '@/screens/statements';
import { MissedDays } from '@/screens/timesheet';
import { call } from '@/services/api';
import { EarlierRuns } from './EarlierRuns';
import { PayFooter } from './PayFooter';
import { PayRow } from './PayRow';
import { PaySettings } from './PaySettings';
import { ReviewSheet } from './ReviewSheet';
import { usePayDay } from './usePayDay';

const searchableFrom = 12;

const isOwed = ({ to_pay }: PayLine): boolean => signOf(to_pay) > 0;

function PayDayForm({ route, navigation }: ScreenProps<'PayDay'>): ReactElement {
  const { t } = useLocale();
  const { open } = useNavigate();
  const payDay = usePayDay(route.params);
  const { lines, change, account, counting, isCounted, paid } = payDay;
  const { search, setSearch, found } = useSearch(lines, nameOf);
  const marks = new Map(useApi(call(payCheckRoutes.marks)).data?.items.map((mark) => [mark.staff_id, mark]));
  const accountPicker = useAccountPicker();
  const [sheet, setSheet] = useState<'account' | 'review' | 'earlier'>();
  const close = (): void => setSheet(undefined);

  useDiscardGuard(() => !paid && lines.some((line) => line.isAmountTyped || line.isTickChosen), payDay.saver);
  useEffect(() => {
    if (paid) navigation.replace('PayRun', paid);
  }, [paid, navigation]);

  const isAdvance = payDay.rule.way === 'advance';
  const isForEveryone = (line: PayLine): boolean => (isAdvance ? line.active : isOwed(line));
  const everyone = lines.filter(isForEveryone);

  function review(): void {
    payDay.saver.clearError();
    if (!account) setSheet('account');
    else if (payDay.isValid()) setSheet('review');
    else payDay.pay();
  }

  return (
    <Screen
      title={t('payDay.title')}
      actions={<IconButton icon="receipt-outline" label={t('payDay.earlier')} onPress={() => setSheet('earlier')} />}
      footer={<PayFooter payDay={payDay} onPay={review} />}
    >
      <ScreenList
        initialNumToRender={5}
        query={payDay.query}
        rows={found}
        renderRow={(line) => (
          <PayRow
            line={line}
            mark={marks.get(line.id)}
            upTo={payDay.upTo}
            problem={payDay.problems.get(line.id)}
            change={change}
          />
        )}
        header={
          <>
            <PaySettings payDay={payDay} onPickAccount={() => setSheet('account')} />
            {account && counting === 'ask' && (
              <Card>
                <CountedChoice {...{ account, counting }} value={isCounted} onChange={payDay.setIsCounted} />
              </Card>
            )}
            <WageChecks />
            <OpeningChecks />
            <MissedDays to={payDay.upTo} />
            {lines.length >= searchableFrom && <SearchField value={search} onChange={setSearch} />}
            {everyone.length > 1 && !search && (
              <View style={styles.everyone}>
                <CheckRow
                  label={t(isAdvance ? 'payDay.everyoneActive' : 'payDay.everyone')}
                  checked={everyone.every(({ isTicked }) => isTicked)}
                  onChange={(isTicked) =>
                    change((line) => !isTicked || isForEveryone(line), { isTicked, isTickChosen: true })
                  }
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
      {sheet === 'review' && !paid && <ReviewSheet payDay={payDay} onClose={close} />}
      {sheet === 'earlier' && <EarlierRuns onClose={close} />}
      {sheet === 'account' && (
        <PickerSheet
          {...accountPicker}
          title={t('cash.account')}
          value={account?.id}
          onPick={(id) => id && payDay.setAccountId(id)}
          onClose={close}
        />
      )}
    </Screen>
  );
}

export const PayDayScreen = holdingFigures(PayDayForm);

const styles = StyleSheet.create({ everyone: { paddingHorizontal: space.m, marginVertical: -space.s } });
