import { view } from '@timesheet/domain/access/permissions';
import type { Statement, StatementLine } from '@timesheet/domain/statements/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScreenList } from '@/components/layout/ScreenList';
import type { PagedList } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjectNamer } from '@/hooks/useProjects';
import { useIsWide } from '@/hooks/useTheme';
import { MovementSheet } from '@/screens/cash';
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
}

/** A statement's lines, newest first, each of which opens the row behind it. */
export function LineList({ subject, lines, isWhole = false, header, empty, renderLineSheet }: Props): ReactElement {
  const locale = useLocale();
  const hasColumns = useIsWide();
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
        // The cards above them leave room for few on a phone.
        initialNumToRender={5}
        query={lines}
        rows={lines.data}
        header={header}
        columns={hasColumns && lines.firstPage && lineColumns(locale, lines.firstPage, isWhole)}
        empty={empty}
        renderRow={(line) => (
          <LineRow {...{ subject, hasColumns }} line={named(line)} onOpen={sheetOf(line) ? setOpened : undefined} />
        )}
      />
      {opened && sheetOf(opened)}
    </>
  );
}
