import { countRoutes, type CashCount, type CountChange } from '@timesheet/domain/cash/counts';
import { signOf, subtract } from '@timesheet/domain/money/decimal';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/Card';
import { Facts } from '@/components/Facts';
import { HistoryButton } from '@/components/HistoryButton';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { describeClosedBooks } from '@/hooks/useClosedBooks';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe } from '@/hooks/useMe';
import { call } from '@/services/api';
import { showToast } from '@/services/overlays';
import { joinFacts } from '@/utils/join-facts';
import { wordDifference } from './describe-movement';
import { useAccounts } from './useAccounts';

function ChangeRow({
  change: { action, kind, date, amount, changed_by_name, at },
}: {
  change: CountChange;
}): ReactElement {
  const { t, day, money, instant } = useLocale();
  const what = t(kind === 'count' ? 'cash.count.name' : kind === 'opening' ? 'cash.opening' : `movementKinds.${kind}`);
  return (
    <ListRow
      title={joinFacts(t(`history.done.${action}`, { what }), date && day(date, 'short'))}
      subtitle={joinFacts(changed_by_name, instant(at))}
      value={(signOf(amount) > 0 ? '+' : '') + money(amount)}
    />
  );
}

/** A count, with what has changed behind it since. */
export function SavedCountSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t, money, day, instant } = locale;
  const query = useApi(call(countRoutes.get, { id }));
  const count = query.data;
  const account = useAccounts().accounts.find((one) => one.id === count?.cash_account_id);
  const canDelete = useCan(countRoutes.remove.access);
  const closed = describeClosedBooks(locale, useMe().company.closed_through, count?.date);
  const action = useAction();

  function remove({ version, date, difference }: CashCount): void {
    const message =
      account?.last_count?.date === date
        ? t('cash.goes', {
            name: account.name,
            before: money(account.balance),
            after: money(subtract(account.balance, difference)),
          })
        : t('cash.count.passesOn');
    void action.run(call(countRoutes.remove, { id, query: { version } }), {
      question: { title: t('cash.count.deleteTitle'), message, confirmLabel: t('common.delete'), destructive: true },
      onDone() {
        showToast({ message: t('cash.deleted') });
        onClose();
      },
    });
  }

  return (
    <Sheet title={t('cash.count.name')} actions={canDelete && <HistoryButton rowId={id} />} onClose={onClose}>
      <LoadState query={query} />
      {count && (
        <>
          <Facts
            facts={[
              { label: t('common.date'), value: count.at_day_end ? day(count.date) : instant(count.created_at) },
              { label: t('cash.count.by'), value: count.created_by_name ?? '' },
              { label: t('cash.count.really'), value: money(count.balance) },
              count.first_difference !== count.difference && {
                label: t('cash.count.firstDifference'),
                value: wordDifference(locale, count.first_difference),
              },
              { label: t('cash.count.difference'), value: wordDifference(locale, count.difference) },
            ]}
          />
          {count.changes.length > 0 && <SectionTitle title={t('cash.count.changes')} />}
          {count.changes.map((change, index) => (
            <ChangeRow key={index} change={change} />
          ))}
          {canDelete && !!closed && <Notice message={closed} />}
          {canDelete && !closed && (
            <Button
              look="plain"
              tone="red"
              icon="trash-outline"
              label={t('common.delete')}
              disabled={!action.canRun}
              onPress={() => remove(count)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
