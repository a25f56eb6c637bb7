import { zero } from '@timesheet/domain/money/decimal';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { NewMovementSheet, PaymentSheet, useCanPay } from '@/screens/cash';
import { call } from '@/services/api';
import { afterDismissal } from '@/services/overlays';
import { wordBalance } from '@/utils/balance';

/** The two things that leave the cash every day. */
export function CashShortcuts(): ReactElement | null {
  const locale = useLocale().brief;
  const { t } = locale;
  const canSpend = useCanPay('other_expense');
  const people = useSearch(useAll(useCanPay('staff_payment') && call(staffRoutes.list)).data, nameOf).found;
  const [sheet, setSheet] = useState<'expense' | 'people'>();
  const [personId, setPersonId] = useState<string>();
  const person = people.find(({ id }) => id === personId);
  const active = people.filter((one) => one.active);
  const close = (): void => setSheet(undefined);
  if (!canSpend) return null;

  return (
    <Row wrap>
      <Button
        look="tinted"
        tone="red"
        icon="receipt-outline"
        label={t('movementKinds.other_expense')}
        onPress={() => setSheet('expense')}
        style={styles.button}
      />
      {active.length > 0 && (
        <Button
          look="tinted"
          icon="cash-outline"
          label={t('cash.advance')}
          onPress={() => setSheet('people')}
          style={styles.button}
        />
      )}
      {sheet === 'expense' && <NewMovementSheet kind="other_expense" onClose={close} />}
      {sheet === 'people' && (
        <PickerSheet
          title={t('home.advanceTo')}
          options={active.map(({ id, name, balance }) => ({
            value: id,
            label: name,
            detail: wordBalance(locale, balance ?? zero).text,
          }))}
          value={undefined}
          onPick={(id) => afterDismissal(() => setPersonId(id))}
          onClose={close}
        />
      )}
      {person && (
        <PaymentSheet
          advance
          kind="staff_payment"
          party={{ ...person, balance: person.balance ?? zero }}
          onClose={() => setPersonId(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
