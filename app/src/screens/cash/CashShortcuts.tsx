import { view } from '@timesheet/domain/access/permissions';
import { zero } from '@timesheet/domain/money/decimal';
import { staffRoutes, type Person } from '@timesheet/domain/staff/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { PickerSheet } from '@/components/overlays/PickerSheet';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import { afterDismissal } from '@/services/overlays';
import { useRoster } from '@/services/roster';
import { wordBalance } from '@/utils/balance';
import { NewMovementSheet } from './NewMovementSheet';
import { PaymentSheet } from './PaymentSheet';
import { useBox } from './useBox';
import { useCanPay } from './useCanPay';
import { useLastSite } from './useLastSite';

type Recipient = Pick<Person, 'id' | 'name' | 'active'> & Partial<Person>;

/** The two things that leave the cash every day. A holder's come from their own box. */
export function CashShortcuts(): ReactElement | null {
  const locale = useLocale().brief;
  const { t } = locale;
  const box = useBox();
  const site = useLastSite(box !== undefined);
  const [canSpend, canPay, seesNames] = [
    useCanPay('other_expense'),
    useCanPay('staff_payment'),
    useCan(view('timesheet', 'staff')),
  ];
  const listed = useAll((box ? seesNames : canPay) && call(staffRoutes.list)).data;
  // A holder's advance shows no balance, so without a list the last known crew will do.
  const known = useRoster(({ roster }) => (box ? roster?.people : undefined));
  const people = useSearch<Recipient>(listed ?? known, nameOf).found;
  const [sheet, setSheet] = useState<'expense' | 'people'>();
  const [personId, setPersonId] = useState<string>();
  const person = people.find(({ id }) => id === personId);
  const active = people.filter((one) => one.active);
  const close = (): void => setSheet(undefined);
  const closeAdvance = (): void => setPersonId(undefined);
  if (!canSpend && !box) return null;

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
      {sheet === 'expense' && (
        <NewMovementSheet kind="other_expense" accountId={box} start={{ project_id: site }} onClose={close} />
      )}
      {sheet === 'people' && (
        <PickerSheet
          title={t('home.advanceTo')}
          options={active.map(({ id, name, balance }) => ({
            value: id,
            label: name,
            detail: balance ? wordBalance(locale, balance).text : undefined,
          }))}
          value={undefined}
          onPick={(id) => afterDismissal(() => setPersonId(id))}
          onClose={close}
        />
      )}
      {person && box && (
        <NewMovementSheet kind="staff_payment" accountId={box} person={person} onClose={closeAdvance} />
      )}
      {person && !box && (
        <PaymentSheet
          advance
          kind="staff_payment"
          party={{ ...person, balance: person.balance ?? zero }}
          onClose={closeAdvance}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 128 } });
