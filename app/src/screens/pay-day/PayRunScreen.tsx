import { payDayRoutes } from '@timesheet/domain/cash/contract';
import { payRunRoutes } from '@timesheet/domain/cash/pay-runs';
import { slipRoutes } from '@timesheet/domain/cash/slips';
import { signOf, sum } from '@timesheet/domain/money/decimal';
import { groupIban } from '@timesheet/domain/staff/iban';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card, RowsCard } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { IconTile } from '@/components/Icon';
import { PendingScreen } from '@/components/layout/PendingScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { useExport } from '@/documents/useExport';
import { useAction } from '@/hooks/useAction';
import { useAll, useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { nameOf, useSearch } from '@/hooks/useSearch';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigate } from '@/navigation/useNavigate';
import { useAccounts, useUndoBehindCount } from '@/screens/cash';
import { OpeningChecks } from '@/screens/statements';
import { call, send } from '@/services/api';
import { showToast } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { byAccount, listDocument, slipsDocument } from './run-documents';

const lists = [
  { name: 'listPdf', icon: 'document-text-outline', tone: 'red', format: 'pdf' },
  { name: 'listXlsx', icon: 'grid-outline', tone: 'green', format: 'xlsx' },
] as const;

/** What a pay day paid, and its files. Straight after paying it also offers Undo. */
export function PayRunScreen({ route, navigation }: ScreenProps<'PayRun'>): ReactElement {
  const { id, change_id } = route.params;
  const locale = useLocale();
  const { t, money, day } = locale.brief;
  const { canOpen } = useNavigate();
  const action = useAction();
  const behindCount = useUndoBehindCount();
  const exporter = useExport();
  const query = useApi(call(payRunRoutes.get, { id }));
  const run = query.data;
  const payments = useSearch(run?.payments, nameOf).found;
  const rows = useAll(run && canOpen('PayDay') && call(payDayRoutes.list, { query: { up_to: run.up_to } })).data;
  const banks = useAccounts().accounts.filter(({ type }) => type === 'bank');
  if (!run) return <PendingScreen title={t('payDay.title')} query={query} />;

  const owed = (rows ?? []).map(({ to_pay }) => to_pay).filter((amount) => signOf(amount) > 0);
  const accounts = byAccount(run);
  const isBank = (accountId: string): boolean => banks.some((bank) => bank.id === accountId);
  const slips = (staffId?: string) => () =>
    exporter.run('pdf', async () => slipsDocument(locale, await send(call(slipRoutes.ofRun, { id })), staffId));
  const files = [
    ...accounts.flatMap((account) =>
      lists.map(({ format, ...look }) => ({
        ...look,
        account,
        make: () => exporter.run(format, () => listDocument(locale, account, format)),
      })),
    ),
    { name: 'slips', icon: 'receipt-outline', tone: 'indigo', account: undefined, make: slips() } as const,
  ];
  const rest = {
    ...{ up_to: run.up_to, date: run.date, other_than: accounts[0]?.account_id },
    ...(run.payments.every(({ already_counted }) => already_counted) && ({ counted: 'yes' } as const)),
  };

  const undo = async (changeId: string): Promise<void> =>
    action.undo(
      { change_id: changeId },
      {
        question: {
          title: t('payDay.undoTitle'),
          message: [
            t('payDay.undoMessage', { count: run.count, amount: money(run.total), account: run.account_name }),
            ...(await behindCount(changeId, run.date)),
          ].join('\n\n'),
          confirmLabel: t('common.undo'),
          destructive: true,
        },
        onDone() {
          navigation.goBack();
          showToast({ message: t('common.undone') });
        },
      },
    );

  const header = (
    <>
      <Notice kind="success" message={t('payDay.paid', { count: run.count, amount: money(run.total) })}>
        {!!change_id && (
          <Button
            look="plain"
            tone="green"
            label={t('common.undo')}
            disabled={!action.canRun}
            onPress={() => undo(change_id)}
          />
        )}
      </Notice>
      <Card>
        <Facts
          facts={[
            { label: t('cash.account'), value: run.account_name },
            { label: t('common.date'), value: day(run.date) },
            { label: t('payDay.upTo'), value: day(run.up_to) },
          ]}
        />
      </Card>
      <OpeningChecks />
      {owed.length > 0 && (
        <Card>
          <Text>{t('payDay.stillOwed', { count: owed.length, amount: money(sum(owed)), date: day(run.up_to) })}</Text>
          <Button look="tinted" label={t('payDay.rest')} onPress={() => navigation.push('PayDay', rest)} />
        </Card>
      )}
      {exporter.canExport && (
        <RowsCard>
          {files.map(({ name, icon, tone, account, make }) => (
            <ListRow
              key={name + (account?.account_id ?? '')}
              leading={<IconTile name={icon} tone={tone} />}
              title={joinFacts(t(`payDay.${name}`), accounts.length > 1 && account?.account_name)}
              subtitle={t(`payDay.${name}Use`)}
              onPress={make}
            />
          ))}
        </RowsCard>
      )}
    </>
  );

  return (
    <Screen title={t('payDay.title')} actions={exporter.busyWith && <Spinner />}>
      <ScreenList
        {...{ query, header }}
        rows={payments}
        empty={null}
        renderRow={({ staff_id, name, iban, amount, account_name, cash_account_id }) => (
          <ListRow
            title={name}
            subtitle={joinFacts(
              accounts.length > 1 && account_name,
              isBank(cash_account_id) && (iban ? groupIban(iban) : t('payDay.noIban')),
            )}
            value={money(amount)}
            trailing={
              exporter.canExport && (
                <IconButton
                  look="plain"
                  icon="share-outline"
                  label={t('payDay.slipFor', { name })}
                  onPress={slips(staff_id)}
                />
              )
            }
          />
        )}
      />
      {exporter.nameSheet}
    </Screen>
  );
}
