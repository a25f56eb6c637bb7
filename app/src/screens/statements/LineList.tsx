import { view } from '@timesheet/domain/access/permissions';
import type { Statement, StatementLine } from '@timesheet/domain/statements/contract';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Amounts } from '@/components/Amounts';
import { ScreenList } from '@/components/layout/ScreenList';
import { space } from '@/constants/theme';
import type { PagedList } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan } from '@/hooks/useMe';
import { useProjectNamer } from '@/hooks/useProjects';
import { useIsWide } from '@/hooks/useTheme';
import { MovementSheet } from '@/screens/cash';
import { lineColumns, moneyColumns } from './line-columns';
import { LineRow } from './LineRow';
import type { Subject } from './subject';

export interface LineListProps {
  /** Scrolls away above the lines: the balance and the filters. */
  header?: ReactNode;
  /** The sheet for a line that is not a movement. A line for which it gives nothing cannot be pressed. */
  renderLineSheet?(line: StatementLine, close: () => void): ReactNode;
}

interface Props extends LineListProps {
  subject: Subject;
  lines: PagedList<Statement>;
  /** Shows the period's totals over the lines. No filter may hide any of them. */
  hasTotals?: boolean;
  /** Holds only some kinds of line, so the columns of the others are left out. */
  isExcerpt?: boolean;
  empty: ReactNode;
  footer?: ReactNode;
}

/** A statement's lines, newest first, each of which opens the row behind it. */
export function LineList({
  subject,
  lines,
  hasTotals = false,
  isExcerpt,
  header,
  footer,
  empty,
  renderLineSheet,
}: Props): ReactElement {
  const locale = useLocale();
  const isWide = useIsWide();
  const { firstPage, data: items } = lines;
  const amounts = useMemo(() => {
    if (!firstPage || !items) return [];
    const all = moneyColumns(locale, { ...firstPage, items });
    return isExcerpt ? all.filter(({ amountOf }) => items.some(amountOf)) : all;
  }, [locale, firstPage, items, isExcerpt]);
  const columns = useMemo(
    () => isWide && lineColumns(locale, subject, amounts, hasTotals),
    [isWide, locale, subject, amounts, hasTotals],
  );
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
        query={lines}
        rows={items}
        header={header}
        columns={columns}
        totals={
          hasTotals && (
            <Amounts
              testID="totals"
              amounts={amounts.map(({ label, value }) => ({ label, value: locale.money(value) }))}
              style={styles.totals}
            />
          )
        }
        empty={empty}
        footer={footer}
        renderRow={(line) => (
          <LineRow {...{ subject, columns }} line={named(line)} onOpen={sheetOf(line) ? setOpened : undefined} />
        )}
      />
      {opened && sheetOf(opened)}
    </>
  );
}

const styles = StyleSheet.create({ totals: { paddingHorizontal: space.m, paddingVertical: space.s - 2 } });
