import { paymentKinds } from '@timesheet/domain/cash/rules';
import { adjustmentKinds } from '@timesheet/domain/staff/contract';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { LineList, type LineListProps } from './LineList';
import { paymentKindOf, statementCall, type Subject } from './subject';

const kind = [...paymentKinds, ...adjustmentKinds].join();

/** A party's payments, and a person's adjustments. They come from the statement, which needs no `cash` permission. */
export function PartyPayments({ subject, ...list }: LineListProps & { subject: Subject }): ReactElement {
  const { t } = useLocale();
  const lines = usePages(statementCall(subject, { order: 'newest', kind }));
  const message = t(paymentKindOf[subject.type] === 'collection' ? 'statement.noCollections' : 'statement.noPayments');
  return (
    <LineList
      isExcerpt
      {...list}
      subject={subject}
      lines={lines}
      empty={<EmptyState icon="cash-outline" tone="green" message={message} />}
    />
  );
}
