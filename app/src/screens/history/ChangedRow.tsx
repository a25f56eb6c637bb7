import type { HistoryRow } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { describeRow } from './describe-change';

/** Which row it was, and what it held or its old and new values. */
export function ChangedRow({ row }: { row: HistoryRow }): ReactElement {
  const locale = useLocale();
  const { subject, details, differences } = describeRow(locale, row);
  return (
    <Column gap="none">
      {!!subject && <Text numberOfLines={2}>{subject}</Text>}
      {!!details && (
        <Text variant="caption" color="muted" numberOfLines={4}>
          {details}
        </Text>
      )}
      {differences.map(({ label, before, after }) => (
        <Text key={label} variant="caption" color="muted">
          {label}: {before && `${before} → `}
          <Text variant="label">{after}</Text>
        </Text>
      ))}
    </Column>
  );
}
