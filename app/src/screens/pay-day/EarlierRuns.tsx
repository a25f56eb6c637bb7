import { payRunRoutes } from '@timesheet/domain/cash/pay-runs';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';

export function EarlierRuns({ onClose }: { onClose(): void }): ReactElement {
  const { t, day, money } = useLocale().brief;
  const { open } = useNavigate();
  const runs = usePages(call(payRunRoutes.list));
  return (
    <Sheet list title={t('payDay.earlier')} onClose={onClose}>
      <LoadState query={runs} />
      <FlatList
        data={runs.data}
        onEndReached={runs.loadMore}
        ListEmptyComponent={runs.data && <EmptyState icon="receipt-outline" message={t('payDay.noneEarlier')} />}
        renderItem={({ item: run }) => (
          <ListRow
            title={day(run.date)}
            subtitle={joinFacts(
              t('payDay.upToDate', { date: day(run.up_to) }),
              run.account_name,
              t('payDay.payments', { count: run.count }),
            )}
            value={money(run.total)}
            onPress={() => {
              onClose();
              open('PayRun', { id: run.id });
            }}
          />
        )}
      />
    </Sheet>
  );
}
