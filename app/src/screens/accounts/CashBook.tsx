import { accountRoutes } from '@timesheet/domain/cash/contract';
import { subtract, zero } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Balance } from '@/components/Balance';
import { Button, IconButton } from '@/components/Button';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import {
  AccountSheet,
  CashShortcuts,
  CountSheet,
  holderOf,
  NewMovementSheet,
  SavedCountSheet,
  useBalanceNotes,
  useBox,
  type OwnKind,
} from '@/screens/cash';
import { BookList, SummaryExport, useSummary } from '@/screens/statements';
import { call } from '@/services/api';
import { afterDismissal } from '@/services/overlays';
import { describeCare } from './describe-account';

const newMovements = [
  { kind: 'other_income', tone: 'green' },
  { kind: 'other_expense', tone: 'red' },
  { kind: 'transfer', tone: 'blue' },
] as const;

export function CashBook({ id, onDeleted }: { id: string; onDeleted?(): void }): ReactElement {
  const locale = useLocale();
  const { t, money, day } = locale;
  const query = useApi(call(accountRoutes.get, { id }));
  const account = query.data;
  const isHeld = account !== undefined && holderOf(locale, account) !== undefined;
  const summary = useSummary({ type: 'account', id, name: account?.name ?? '', isHeld });
  const canEdit = useCan(accountRoutes.update.access);
  const { belowZero, waiting } = useBalanceNotes(account);
  const isOwn = useBox() === id;
  const [sheet, setSheet] = useState<OwnKind | 'account' | 'count' | 'topUp'>();
  const action = useAction();
  const reopen = (): void => void action.run(call(accountRoutes.update, { id, body: { active: true } }));
  const close = (): void => setSheet(undefined);

  function countInstead(): void {
    close();
    afterDismissal(() => setSheet('count'));
  }

  if (!account) return <PendingScreen title={t('cash.account')} query={query} />;
  const workedBack = {
    opening: money(subtract(account.opening_balance, account.already_counted ?? zero)),
    amount: money(account.opening_balance),
    date: day(account.added_on),
  };
  const buttons = canEdit && account.active && (
    <Row wrap>
      {newMovements.map(({ kind, tone }) => (
        <Button
          key={kind}
          look="tinted"
          tone={tone}
          label={t(`movementKinds.${kind}`)}
          onPress={() => setSheet(kind)}
          style={styles.button}
        />
      ))}
    </Row>
  );

  return (
    <Screen
      wide
      title={account.name}
      actions={
        <>
          {canEdit && (
            <IconButton icon="create-outline" label={t('cash.editAccount')} onPress={() => setSheet('account')} />
          )}
          <SummaryExport summary={summary} />
        </>
      }
      buttons={!isOwn && buttons}
      footer={isOwn && account.active && <CashShortcuts />}
    >
      <BookList
        summary={summary}
        openingNote={workedBack.opening === workedBack.amount ? undefined : t('cash.counted.workedBack', workedBack)}
        renderLineSheet={(line, closeLine) => line.count && <SavedCountSheet id={line.source_id} onClose={closeLine} />}
        head={(tools) => (
          <>
            {!account.active && (
              <Notice message={t('cash.isClosed')}>
                {canEdit && <Button look="plain" label={t('cash.reopen')} disabled={!action.canRun} onPress={reopen} />}
              </Notice>
            )}
            <Balance
              label={t('cash.balance')}
              balance={account.balance}
              caption={describeCare(locale.brief, account)}
              warnings={[belowZero, waiting]}
              tools={tools}
              action={
                canEdit &&
                account.active && (
                  <Row>
                    {isHeld && <Button look="tinted" label={t('cash.box.topUp')} onPress={() => setSheet('topUp')} />}
                    <Button look="tinted" label={t('cash.count.action')} onPress={() => setSheet('count')} />
                  </Row>
                )
              }
            />
          </>
        )}
      />
      {sheet === 'account' && <AccountSheet {...{ account, onDeleted }} onCount={countInstead} onClose={close} />}
      {sheet === 'count' && <CountSheet account={account} onClose={close} />}
      {sheet === 'topUp' && <NewMovementSheet kind="transfer" start={{ to_account_id: id }} onClose={close} />}
      {newMovements.map(
        ({ kind }) => sheet === kind && <NewMovementSheet key={kind} kind={kind} accountId={id} onClose={close} />,
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
