import { isPaymentKind, usualDirection } from '@timesheet/domain/cash/rules';
import type { StatementLine } from '@timesheet/domain/statements/contract';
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
    case 'assignment':
    case 'revision':
    case 'work_item':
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

/** A line in the user's language, the same on screen and on paper. */
export function wordLine(locale: Locale, subject: Subject, line: StatementLine): WordedLine {
  const { description, movement, work_item: item } = line;
  const kind = kindOf(locale, subject, line);
  const project = subject.type !== 'project' && subject.type !== 'given' && line.project_name;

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
    return { title, detail: description };
  }
  const counted = movement?.already_counted && locale.t('cash.counted.short');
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
