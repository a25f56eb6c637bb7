import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useLocale } from '@/hooks/useLocale';
import type { Summary } from './useSummary';

export function NoLines({ summary, isFiltered }: { summary: Summary; isFiltered?: boolean }): ReactElement {
  const { t } = useLocale();
  const { subject, period, choose } = summary;
  const isNarrowed = Boolean(period ?? isFiltered);
  return (
    <EmptyState
      icon={isNarrowed ? 'search' : 'receipt-outline'}
      message={t(
        isFiltered ? 'common.nothingFound' : period ? 'statement.nothingInPeriod' : `statement.empty.${subject.type}`,
      )}
      action={
        isNarrowed && {
          label: t('statement.showAll'),
          onPress: () =>
            choose({ when: 'allTime', kind: undefined, category: undefined, project: undefined, search: '' }),
        }
      }
    />
  );
}
