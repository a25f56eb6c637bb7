import type { HistoryRow } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLocale } from '@/hooks/useLocale';
import { describeRow, leadTo } from './describe-change';

/** Which row it was, and what it held or its old and new values. */
export function ChangedRow({ row }: { row: HistoryRow }): ReactElement {
  const locale = useLocale();
  const { subject, details, differences } = describeRow(locale, row);
  return (
    <Column gap="none">
      {!!subject && <Text>{subject}</Text>}
      {!!details && (
        <Text variant="caption" color="muted">
          {details}
        </Text>
      )}
      {differences.map((difference) => (
        <Text key={difference.label} variant="caption" color="muted">
          {leadTo(difference)}
          <Text variant="label">{difference.after}</Text>
        </Text>
      ))}
    </Column>
  );
}
