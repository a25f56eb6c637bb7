import { isPaymentKind, usualDirection } from '@timesheet/domain/cash/rules';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import { wordDifference } from '@/screens/cash';
import { describeMark } from '@/utils/describe-mark';
import { describePricing } from '@/utils/describe-quantity';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import type { Subject } from './subject';

interface WordedLine {
  title: string;
  /** What else is known, without the date. */
  detail: string;
}

export function kindOf(
  locale: Locale,
  subject: Subject,
  { kind, entry, movement }: Pick<StatementLine, 'kind' | 'entry' | 'movement'>,
): string {
  const { t } = locale;
  switch (kind) {
    case 'entry':
      return entry ? describeMark(locale, entry) : '';
    case 'opening':
    case 'bonus':
    case 'deduction':
      return t(`adjustmentKinds.${kind}`);
    case 'count':
      return t('cash.count.name');
    case 'assignment':
    case 'revision':
    case 'work_item':
    case 'cancellation':
    case 'resumption':
      return t(`statement.kinds.${kind}`);
    default: {
      if (movement?.category) return joinFacts(t(`movementKinds.${kind}`), t(`cash.categories.${movement.category}`));
      if (!isPaymentKind(kind)) return t(`movementKinds.${kind}`);
      const isReturned = movement && movement.direction !== usualDirection(kind);
      if (isReturned) return t(kind === 'collection' ? 'statement.kinds.refund' : 'statement.kinds.returned');
      if (movement?.advance) return t('cash.advance');
      return t(
        subject.type === 'account' || kind === 'collection' ? `movementKinds.${kind}` : 'statement.kinds.payment',
      );
    }
  }
}

function wordFacts(locale: Locale, subject: Subject, line: StatementLine, hasFactColumns: boolean): WordedLine {
  const { description, movement, work_item: item } = line;
  const kind = hasFactColumns && !line.count ? '' : kindOf(locale, subject, line);
  const project = !hasFactColumns && subject.type !== 'project' && subject.type !== 'given' && line.project_name;
  const counted = movement?.already_counted && locale.t('cash.counted.short');

  if (line.count) {
    const found = wordDifference(locale, line.amount);
    return { title: `${kind}: ${locale.money(line.count.balance)}`, detail: found };
  }
  if (item) {
    const pricing = describePricing(locale, item.quantity, item.unit, item.unit_price);
    return {
      title: description,
      detail: joinFacts(line.kind === 'revision' && kind, pricing, project),
    };
  }
  if (line.source === 'assignment') return { title: description, detail: joinFacts(kind, project) };
  if (line.kind === 'transfer' && movement?.party_name) {
    const title = locale.t(`statement.transfer.${movement.direction}`, { account: movement.party_name });
    return { title, detail: joinFacts(counted, description) };
  }
  if (movement?.party_name) {
    return {
      title: movement.party_name,
      detail: joinFacts(kind, counted, line.kind !== 'collection' && project, description),
    };
  }
  if (subject.type === 'account' && description)
    return { title: description, detail: joinFacts(kind, counted, project) };
  return { title: kind, detail: joinFacts(counted, description, movement?.job, project) };
}

/**
 * A line in the user's language, the same on screen and on paper. In a held box it names who wrote it.
 * `hasFactColumns` leaves out the kind and the project, which then stand beside it.
 */
export function wordLine(
  locale: Locale,
  subject: Subject,
  line: StatementLine,
  { hasFactColumns = false } = {},
): WordedLine {
  const { title, detail } = wordFacts(locale, subject, line, hasFactColumns);
  const author = subject.type === 'account' && subject.isHeld && (line.movement ?? line.count)?.created_by_name;
  // Alone under Description, a bare name would pass for the party.
  const byLine = author && hasFactColumns ? locale.t('cash.enteredBy', { name: author }) : author;
  return { title, detail: joinFacts(detail, byLine) };
}
