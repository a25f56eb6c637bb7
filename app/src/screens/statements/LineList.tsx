import { view } from '@timesheet/domain/access/permissions';
import type { Statement, StatementLine } from '@timesheet/domain/statements/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScreenList } from '@/components/layout/ScreenList';
import { TableHeadings, useHasTable } from '@/components/Table';
import type { PagedList } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjectNamer } from '@/hooks/useProjects';
import { useIsWide } from '@/hooks/useTheme';
import { MovementSheet } from '@/screens/cash';
import { bookHeadings } from './book-table';
import { lineColumns } from './line-columns';
import { LineRow } from './LineRow';
import type { Subject } from './subject';

export interface LineListProps {
  /** Scrolls away above the lines: the balance card and the tabs. */
  header?: ReactNode;
  /** The sheet for a line that is not a movement. A line for which it gives nothing cannot be pressed. */
  renderLineSheet?(line: StatementLine, close: () => void): ReactNode;
}

interface Props extends LineListProps {
  subject: Subject;
  lines: PagedList<Statement>;
  /** No filter hides any line of the period. */
  isWhole?: boolean;
  empty: ReactNode;
  footer?: ReactNode;
}

/** A statement's lines, newest first, each of which opens the row behind it. */
export function LineList({
  subject,
  lines,
  isWhole = false,
  header,
  footer,
  empty,
  renderLineSheet,
}: Props): ReactElement {
  const locale = useLocale();
  const hasColumns = useIsWide();
  const hasTable = useHasTable() && subject.type === 'account';
  const [opened, setOpened] = useState<StatementLine>();
  const canSeeMovements = useCan(view('cash')) || subject.type === 'account';
  const named = useProjectNamer(lines.data?.some((line) => line.project_name) ?? false);
  const close = (): void => setOpened(undefined);
  const sheetOf = (line: StatementLine): ReactNode =>
    line.source === 'movement'
      ? canSeeMovements && !line.movement?.withheld && <MovementSheet id={line.source_id} onClose={close} />
      : renderLineSheet?.(line, close);

  return (
    <>
      <ScreenList
        // As many as show at first: a party's cards leave room for few.
        initialNumToRender={hasTable ? 12 : subject.type === 'account' ? 7 : 5}
        query={lines}
        rows={lines.data}
        header={header}
        columns={hasColumns && lines.firstPage && lineColumns(locale, lines.firstPage, isWhole)}
        tableHeadings={
          hasTable && lines.firstPage && <TableHeadings {...bookHeadings(locale, lines.firstPage, isWhole)} />
        }
        empty={empty}
        footer={footer}
        renderRow={(line) => (
          <LineRow
            {...{ subject, hasColumns, hasTable }}
            line={named(line)}
            onOpen={sheetOf(line) ? setOpened : undefined}
          />
        )}
      />
      {opened && sheetOf(opened)}
    </>
  );
}
