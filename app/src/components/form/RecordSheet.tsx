import type { Day } from '@timesheet/domain/calendar/dates';
import type { ReactElement, ReactNode } from 'react';
import type { Loadable } from '@/hooks/useApi';
import { describeClosedBooks } from '@/hooks/useClosedBooks';
import { useFirstFresh } from '@/hooks/useFirstFresh';
import { useHeld } from '@/hooks/useHeld';
import { useIsOverdue } from '@/hooks/useIsOverdue';
import { useLocale } from '@/hooks/useLocale';
import { useMe } from '@/hooks/useMe';
import { HistoryButton } from '../HistoryButton';
import { LoadState } from '../Loaded';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';

interface Props<Data> {
  query: Loadable<Data>;
  title(record: Data | undefined): string;
  /** The row whose history the sheet leads to. */
  rowId?: string;
  canEdit: boolean;
  /** For a record that closed books lock. */
  dateOf?(record: Data): Day;
  form(record: Data): ReactElement;
  facts(record: Data): ReactNode;
  onClose(): void;
}

/** Waits for a fresh answer, then opens its form. It shows the facts while that is slow, or when no change is allowed. */
export function RecordSheet<Data>(props: Props<Data>): ReactElement {
  const { query, title, rowId, canEdit, dateOf, form, facts, onClose } = props;
  const [opened] = useFirstFresh(query);
  const isOverdue = useIsOverdue(opened === undefined);
  // A form that is already open keeps its input when the books are closed, and hears of it on saving.
  const closedThrough = useHeld(useMe().company.closed_through, opened !== undefined);
  const closedBooks = describeClosedBooks(useLocale(), closedThrough, opened && dateOf?.(opened));

  if (opened && canEdit && !closedBooks) return form(opened);
  const latest = opened || isOverdue ? query.data : undefined;
  return (
    <Sheet title={title(latest)} actions={rowId && <HistoryButton rowId={rowId} />} onClose={onClose}>
      <LoadState query={{ ...query, data: latest }} />
      {latest && facts(latest)}
      {canEdit && !!closedBooks && <Notice message={closedBooks} />}
    </Sheet>
  );
}
