import type { Change } from '@timesheet/domain/history/contract';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/Button';
import { View } from '@/components/elements';
import { ListRow } from '@/components/ListRow';
import { TableRow, type TableColumn } from '@/components/Table';
import { useLocale } from '@/hooks/useLocale';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';
import { describeAuthor, describeChange, describeSince, outlineRows, undoWording } from './describe-change';

export const changeColumns = (locale: Locale): TableColumn<Change>[] => [
  { kind: 'time', title: locale.t('common.date'), text: ({ at }) => locale.instant(at) },
  {
    kind: 'main',
    title: locale.t('history.change'),
    text: (change) => joinFacts(describeChange(locale, change), describeSince(locale, change)),
  },
  { kind: 'wordy', title: locale.t('common.description'), text: (change) => outlineRows(locale, change) },
  { kind: 'time', title: locale.t('history.by'), text: (change) => change.changed_by_name },
  { kind: 'controls', title: '' },
];

interface Props {
  change: Change;
  columns: TableColumn<Change>[] | false;
  canUndo: boolean;
  onUndo(): void;
  onOpen(): void;
}

/** Everything that one request did, at the same height whether it saved three rows or five hundred. */
export function ChangeItem({ change, columns, canUndo, onUndo, onOpen }: Props): ReactElement {
  const locale = useLocale();
  const undo =
    change.undo === 'possible' &&
    ({
      icon: 'arrow-undo',
      tone: 'orange',
      look: 'plain',
      label: locale.t(undoWording(change).button),
      disabled: !canUndo,
      onPress: onUndo,
    } as const);
  return (
    <View role="article">
      {columns ? (
        <TableRow columns={columns} row={change} controls={undo && <Button {...undo} />} onPress={onOpen} />
      ) : (
        <ListRow
          dense
          title={describeChange(locale, change)}
          subtitle={outlineRows(locale, change)}
          remark={describeAuthor(locale, change)}
          controls={undo && <IconButton {...undo} />}
          onPress={onOpen}
        />
      )}
    </View>
  );
}
