import type { MovementKind } from '@timesheet/domain/cash/rules';
import type { Change, ChangePart, HistoryRow, HistorySide } from '@timesheet/domain/history/contract';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { datingFields, fieldNamed, layoutOf, type FieldName } from './fields';

interface DescribedRow {
  /** "Ahmet · 6 Jan 2027". */
  subject: string;
  /** What an added or deleted row held. */
  details: string;
  differences: { label: string; before?: string; after: string }[];
}

/** What stands before the new value: "Amount: ₺500.00 → ". */
export const leadTo = ({ label, before }: DescribedRow['differences'][number]): string =>
  before ? `${label}: ${before} → ` : `${label}: `;

export function describeRow(locale: Locale, row: HistoryRow): DescribedRow {
  const { subject, details, others } = layoutOf(row);
  const labelOf = (field: FieldName): string => locale.t(fieldNamed(field).label);

  function valueOf(field: FieldName, side: HistorySide | null): string {
    const value = side?.[field] ?? null;
    return side && value !== null ? fieldNamed(field).write(String(value), { locale, row, side }) : '';
  }

  function factOf(field: FieldName): string {
    const value = valueOf(field, row.after ?? row.before);
    return value && fieldNamed(field).needsLabel ? `${labelOf(field)}: ${value}` : value;
  }

  const compared = row.before && row.after ? [...others, ...subject, ...details] : [];
  // Two people or accounts may share a name, so a changed id counts even when it reads the same.
  const differences = compared.flatMap((field) => {
    const [before, after] = [valueOf(field, row.before), valueOf(field, row.after)];
    const differs = before !== after || (before !== '' && String(row.before?.[field]) !== String(row.after?.[field]));
    // A job that is stored as assigned reads In progress once it is measured, and its row does not tell which it was.
    const isKnown = field !== 'status' || row.before?.status !== 'assigned';
    return differs ? [{ label: labelOf(field), ...(isKnown && { before: before || '–' }), after: after || '–' }] : [];
  });

  const isDated =
    compared.length > 0 &&
    !row.undoes &&
    [...datingFields, 'agreed_amount', 'total'].some((field) => row.before?.[field] !== row.after?.[field]);
  const facts = isDated ? datingFields : differences.length > 0 ? [] : details;

  return {
    subject: joinFacts(...subject.map(factOf)),
    details: joinFacts(...facts.map(factOf)),
    differences,
  };
}

function closingOf({ before, after }: HistoryRow): 'closed' | 'reopened' | undefined {
  const [old, now] = [before?.closed_through ?? '', after?.closed_through ?? ''];
  if (old === now) return undefined;
  return now > old ? 'closed' : 'reopened';
}

/** "Staff payment deleted", or "25 timesheet entries added". */
function describePart({ t }: Locale, { entity, action, count, rows: [first] }: ChangePart): string {
  const closing = first && closingOf(first);
  if (closing) return t(`history.books.${closing}`);

  const kind = entity === 'cash_movements' && ((first?.after ?? first?.before)?.kind as MovementKind);
  const isOneMovement = kind && count === (kind === 'transfer' ? 2 : 1);
  const what = isOneMovement ? t(`movementKinds.${kind}`) : t(`history.entities.${entity}`, { count });
  return t(`history.${first?.undoes ? 'undone' : 'done'}.${action}`, { what });
}

export const describeChange = (locale: Locale, { parts }: Change): string =>
  joinFacts(...parts.map((part) => describePart(locale, part)));

export const rowCount = ({ parts }: Change): number => parts.reduce((rows, part) => rows + part.count, 0);

const puttingBack = {
  button: 'history.putBack',
  title: 'history.putBackTitle',
  message: 'history.putBackMessage',
  done: 'history.wasPutBack',
  since: 'history.putBackSince',
} as const;

const undoing = {
  button: 'common.undo',
  title: 'history.undoTitle',
  message: 'history.undoMessage',
  done: 'common.undone',
  since: 'history.undoneSince',
} as const;

/** A deletion is put back, and any other save is undone. */
export const undoWording = (change: Change): typeof puttingBack | typeof undoing =>
  change.put_back ? puttingBack : undoing;

export const describeSince = ({ t }: Locale, change: Change): string | false =>
  change.undo === 'done' && t(undoWording(change).since);

export const describeAuthor = (locale: Locale, change: Change): string =>
  joinFacts(describeSince(locale, change), locale.instant(change.at), change.changed_by_name);

/** The rows that came with a change, in one line that may be cut. */
export const outlineRows = (locale: Locale, { parts }: Change): string =>
  parts
    .flatMap((part) => part.rows)
    .map((row) => {
      const { subject, details, differences } = describeRow(locale, row);
      return joinFacts(subject, ...differences.map((difference) => leadTo(difference) + difference.after), details);
    })
    .filter(Boolean)
    .join('; ');
