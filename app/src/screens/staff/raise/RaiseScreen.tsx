import { sum, zero } from '@timesheet/domain/money/decimal';
import { raisedLater } from '@timesheet/domain/staff/raise';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '@/components/AmountRow';
import { Button, Buttons } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { View } from '@/components/elements';
import { EmptyState } from '@/components/EmptyState';
import { Facts } from '@/components/Facts';
import { DateInput } from '@/components/form/DateField';
import { decimalIn, NumberInput } from '@/components/form/NumberInput';
import { SaveBar } from '@/components/form/SaveBar';
import { SaveError } from '@/components/form/SaveError';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { space } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from '@/navigation/routes';
import { PaidNotice } from '@/screens/timesheet';
import { joinFacts } from '@/utils/join-facts';
import { repricingFacts } from '../wages';
import { useRaiseLines, type RaiseLine } from './useRaiseLines';
import { useRaiseSave } from './useRaiseSave';

const kinds = ['percent', 'amount'] as const;

export function RaiseScreen({ navigation }: ScreenProps<'Raise'>): ReactElement {
  const locale = useLocale().brief;
  const { t, money, day } = locale;
  const raise = useRaiseLines();
  const { lines, settings, setSettings, change } = raise;
  const form = useRaiseSave(raise);
  const { saver, raisedLines, preview, isSaved } = form;

  useDiscardGuard(() => raise.hasInput && !isSaved, saver);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  /** The wage that the raise replaces, and what becomes of later ones. */
  function otherWages(line: RaiseLine): string {
    const amount = line.isTicked && decimalIn(line.amount);
    const rising = amount ? raisedLater(line, amount, settings.kind, decimalIn(settings.by)) : [];
    return joinFacts(
      line.hasOwn && t('raise.hasOwn', { wage: money(line.standing) }),
      ...line.later.map(({ amount: before, from_date }, index) => {
        const after = rising[index]?.amount ?? before;
        const wage = after === before ? money(before) : `${money(before)} → ${money(after)}`;
        return t('staff.perDayFrom', { wage, date: day(from_date) });
      }),
    );
  }

  const header = (
    <>
      <Card>
        <DateInput
          future
          label={t('wages.appliesFrom')}
          value={settings.from}
          onChange={(from) => setSettings({ from })}
        />
        <Segmented
          label={t('raise.kind')}
          segments={kinds.map((value) => ({ value, label: t(`raise.${value}`) }))}
          value={settings.kind}
          onChange={(kind) => setSettings({ kind, by: '' })}
        />
        <NumberInput
          key={settings.kind}
          kind={settings.kind === 'percent' ? 'percent' : 'money'}
          label={t(settings.kind === 'percent' ? 'raise.byPercent' : 'raise.byAmount')}
          value={settings.by}
          onChange={(by) => setSettings({ by })}
        />
      </Card>
      {lines.length > 1 && (
        <View style={styles.everyone}>
          <CheckRow
            label={t('timesheet.crew.everyone')}
            checked={lines.every(({ isTicked }) => isTicked)}
            onChange={(isTicked) =>
              change(
                lines.map(({ id }) => id),
                { isTicked },
              )
            }
          />
        </View>
      )}
    </>
  );
  const summary = {
    title: t('marks.people', { count: raisedLines.length }),
    caption: t('raise.perDay', {
      before: money(sum(raisedLines.map(({ base }) => base))),
      after: money(sum(raisedLines.map(({ amount }) => decimalIn(amount) ?? zero))),
    }),
  };
  const wrongLine = raisedLines.find(form.problemOf);

  return (
    <Screen
      title={t('raise.title')}
      footer={
        <>
          {wrongLine && <Notice kind="warning" message={t('raise.check', { name: wrongLine.name })} />}
          <SaveBar form={form} summary={summary} disabled={raisedLines.length === 0 || isSaved} />
        </>
      }
    >
      <ScreenList
        query={raise.query}
        rows={lines}
        header={header}
        empty={<EmptyState icon="people-outline" message={t('raise.nobody')} />}
        renderRow={(line) => (
          <AmountRow
            name={line.name}
            caption={joinFacts(
              t('staff.perDay', { wage: money(line.base) }),
              !line.active && t('staff.inactive'),
              line.start_date > settings.from && t('raise.started', { date: day(line.start_date) }),
            )}
            warning={otherWages(line)}
            isTicked={line.isTicked}
            onTick={(isTicked) => change([line.id], { isTicked })}
            amount={
              line.isTicked && {
                label: t('raise.wageFor', { name: line.name }),
                value: line.amount,
                onChange: (amount) => change([line.id], { amount }),
                error: form.problemOf(line),
              }
            }
          />
        )}
      />
      {preview && !isSaved && (
        <Sheet
          title={t('reprice.title')}
          onClose={form.closePreview}
          footer={
            <>
              <SaveError saver={saver} onRetry={form.submit} />
              <Buttons>
                <Button
                  look="tinted"
                  label={t('raise.keep')}
                  disabled={!saver.canSave}
                  onPress={() => form.save(false)}
                />
                <Button label={t('raise.reprice')} disabled={!saver.canSave} onPress={() => form.save(true)} />
              </Buttons>
            </>
          }
        >
          <Text color="muted">{t('raise.savedDays', { date: day(settings.from) })}</Text>
          <Facts facts={repricingFacts(locale, preview)} />
          <PaidNotice
            days={raisedLines.map(({ id }) => ({ staff_id: id, date: settings.from }))}
            from={settings.from}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ everyone: { paddingHorizontal: space.m, marginVertical: -space.s } });
