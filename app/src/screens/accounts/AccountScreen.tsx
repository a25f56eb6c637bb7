import { accountRoutes } from '@timesheet/domain/cash/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BalanceCard } from '@/components/BalanceCard';
import { Button, IconButton } from '@/components/Button';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import type { ScreenProps } from '@/navigation/routes';
import { AccountSheet, NewMovementSheet, type OwnKind } from '@/screens/cash';
import { SummaryExport, SummaryList, useSummary } from '@/screens/statements';
import { call } from '@/services/api';

const newMovements = [
  { kind: 'other_income', tone: 'green' },
  { kind: 'other_expense', tone: 'red' },
  { kind: 'transfer', tone: 'blue' },
] as const;

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>): ReactElement {
  const { id } = route.params;
  const { t } = useLocale();
  const query = useApi(call(accountRoutes.get, { id }));
  const account = query.data;
  const summary = useSummary({ type: 'account', id, name: account?.name ?? '' });
  const canEdit = useCan(accountRoutes.update.access);
  const [sheet, setSheet] = useState<OwnKind | 'account'>();
  const action = useAction();
  const reopen = (): void => void action.run(call(accountRoutes.update, { id, body: { active: true } }));
  const close = (): void => setSheet(undefined);

  if (!account) return <PendingScreen title={t('cash.account')} query={query} />;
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
      footer={
        canEdit &&
        account.active && (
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
        )
      }
    >
      <SummaryList
        summary={summary}
        header={
          <BalanceCard label={t('cash.balance')} balance={account.balance}>
            {signOf(account.balance) < 0 && <Notice kind="warning" message={t('cash.isBelowZero')} />}
            {!account.active && (
              <Notice message={t('cash.isClosed')}>
                {canEdit && <Button look="plain" label={t('cash.reopen')} disabled={!action.canRun} onPress={reopen} />}
              </Notice>
            )}
          </BalanceCard>
        }
      />
      {sheet === 'account' ? (
        <AccountSheet account={account} onClose={close} onDeleted={navigation.goBack} />
      ) : (
        sheet && <NewMovementSheet kind={sheet} accountId={id} onClose={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
