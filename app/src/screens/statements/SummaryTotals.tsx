import type { Period } from '@timesheet/domain/calendar/dates';
import { bookRoutes, type Statement } from '@timesheet/domain/statements/contract';
import type { ReactElement } from 'react';
import { Card, Figures } from '@/components/Card';
import { View } from '@/components/elements';
import { LoadState } from '@/components/Loaded';
import { MoneyLines } from '@/components/MoneyLines';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useIsWide } from '@/hooks/useTheme';
import { call } from '@/services/api';
import type { MoneyFigure } from '@/utils/work-figures';
import { matchedFigures, moneyFigures } from './figures';
import type { LineFilters, Summary } from './useSummary';

/** Figures that lead to the last one: under each other, or in one line where the window is wide. */
function Totals({ figures }: { figures: MoneyFigure[] }): ReactElement {
  const { money } = useLocale();
  return (
    <View testID="totals">
      {useIsWide() ? (
        <Figures figures={figures.map(({ label, value }) => ({ label, value: money(value) }))} />
      ) : (
        <Card>
          <MoneyLines figures={figures} />
        </Card>
      )}
    </View>
  );
}

export function SummaryTotals({ summary, statement }: { summary: Summary; statement: Statement }): ReactElement {
  return <Totals figures={moneyFigures(useLocale(), summary.subject, statement, !summary.period)} />;
}

export function MatchedTotals({
  id,
  query,
}: {
  id: string;
  query: Partial<Period> & LineFilters;
}): ReactElement | null {
  const locale = useLocale();
  const matched = useApi(call(bookRoutes.total, { id, query }));
  if (matched.error && !matched.data) return <LoadState query={matched} />;
  if (!matched.data?.count) return null;
  return <Totals figures={matchedFigures(locale, matched.data)} />;
}
