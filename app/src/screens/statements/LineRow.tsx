import { signOf } from '@timesheet/domain/money/decimal';
import type { StatementLine } from '@timesheet/domain/statements/contract';
import { memo, type ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { TableRow, type TableColumn } from '@/components/Table';
import { useLocale } from '@/hooks/useLocale';
import { useToday } from '@/hooks/useMe';
import { wordBalance } from '@/utils/balance';
import { joinFacts } from '@/utils/join-facts';
import { paymentKindOf, type Subject } from './subject';
import { wordLine } from './word-line';

interface Props {
  subject: Subject;
  line: StatementLine;
  columns: readonly TableColumn<StatementLine>[] | false;
  onOpen?(line: StatementLine): void;
}

export const LineRow = memo(function LineRow({ subject, line, columns, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const isThisYear = line.date.slice(0, 4) === useToday().slice(0, 4);
  const onPress = onOpen && (() => onOpen(line));
  if (columns) return <TableRow {...{ columns, onPress }} row={line} />;

  const { title, detail } = wordLine(locale, subject, line);
  const kind = paymentKindOf[subject.type];
  const isAdded = signOf(line.amount) > 0;
  const balance = kind && wordBalance(locale, line.balance, kind);
  return (
    <ListRow
      dense
      title={title}
      subtitle={joinFacts(locale.day(line.date, isThisYear ? 'short' : 'full'), detail)}
      value={(isAdded ? '+' : '') + locale.money(line.amount)}
      valueColor={!kind && isAdded ? 'green' : 'text'}
      valueNote={balance?.isAhead ? balance.text : `${locale.t('statement.balance')} ${locale.money(line.balance)}`}
      onPress={onPress}
    />
  );
});
