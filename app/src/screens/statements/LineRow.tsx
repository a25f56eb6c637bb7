import { signOf } from '@timesheet/domain/money/decimal';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import type { LineKind } from '@timesheet/domain/statements/rules';
import { memo, type ReactElement } from 'react';
import { DayMark } from '@/components/DayMark';
import { IconTile, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { TableRow } from '@/components/Table';
import type { Tone } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import { bookCells } from './book-table';
import { lineCells } from './line-columns';
import { paymentKindOf, type Subject } from './subject';
import { wordLine } from './word-line';

const icons: Partial<Record<LineKind, { name: IconName; tone: Tone }>> = {
  opening: { name: 'flag-outline', tone: 'grey' },
  bonus: { name: 'gift-outline', tone: 'indigo' },
  deduction: { name: 'remove-circle-outline', tone: 'orange' },
  assignment: { name: 'hammer-outline', tone: 'orange' },
  revision: { name: 'create-outline', tone: 'orange' },
  cancellation: { name: 'remove-circle-outline', tone: 'orange' },
  resumption: { name: 'construct-outline', tone: 'indigo' },
  work_item: { name: 'construct-outline', tone: 'indigo' },
};
const cashIcons = { in: { name: 'arrow-down', tone: 'green' }, out: { name: 'arrow-up', tone: 'red' } } as const;

interface Props {
  subject: Subject;
  line: StatementLine;
  hasColumns: boolean;
  hasTable: boolean;
  onOpen?(line: StatementLine): void;
}

export const LineRow = memo(function LineRow({ subject, line, hasColumns, hasTable, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const isThisYear = line.date.slice(0, 4) === useToday().slice(0, 4);
  const onPress = onOpen && (() => onOpen(line));
  if (hasTable) return <TableRow cells={bookCells(locale, subject, line)} onPress={onPress} />;

  const isBook = subject.type === 'account';
  const { title, detail } = wordLine(locale, subject, line);
  const kind = paymentKindOf[subject.type];
  const isAdded = signOf(line.amount) > 0;
  const icon = icons[line.kind] ?? cashIcons[line.movement?.direction ?? 'out'];
  const balance = kind && wordBalance(locale, line.balance, kind);
  return (
    <ListRow
      dense={isBook}
      leading={line.entry ? <DayMark dayType={line.entry.day_type} /> : !isBook && <IconTile {...icon} />}
      title={title}
      subtitle={joinFacts(locale.day(line.date, isThisYear ? 'short' : 'full'), detail)}
      value={(isAdded ? '+' : '') + locale.money(line.amount)}
      cells={hasColumns && lineCells(locale, subject, line)}
      valueColor={!kind && isAdded ? 'green' : 'text'}
      valueNote={balance?.isAhead ? `${balance.word}\n${balance.amount}` : locale.money(line.balance)}
      onPress={onPress}
    />
  );
});
