import { costRoutes, type ProjectCosts } from '@timesheet/domain/costs/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, RowsCard } from '@/components/Card';
import { View } from '@/components/elements';
import { ListRow } from '@/components/ListRow';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { UnpricedDays } from '@/components/UnpricedDays';
import { radius, space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { call } from '@/services/api';
import { CostBar, costTones } from './CostBar';
import { costRows, type CostRow } from './cost-rows';
import { CostLinesSheet } from './CostLinesSheet';

function Margin({ costs }: { costs: ProjectCosts }): ReactElement {
  const { t, money } = useLocale().brief;
  if (costs.margin === null) return <Notice message={t('costs.hidden')} />;
  return (
    <Card>
      <Text variant="caption" color="muted">
        {t('costs.margin')}
      </Text>
      <Text variant="figure" color={costs.margin.startsWith('-') ? 'red' : 'text'} testID="margin">
        {money(costs.margin)}
      </Text>
      <CostBar costs={costs} />
      <Text variant="caption" color="muted">
        {t('costs.marginHint')}
      </Text>
    </Card>
  );
}

function Dot({ row: { part, category } }: { row: CostRow }): ReactElement {
  const theme = useTheme();
  if (category) return <View style={styles.indent} />;
  return (
    <View style={[styles.dot, { backgroundColor: theme[part === 'other_income' ? 'green' : costTones[part]].fill }]} />
  );
}

interface Props {
  /** `none` for what has no project, which has no contract and no margin to show. */
  projectId: string;
  onOpenContract?(): void;
}

export function Costs({ projectId, onOpenContract }: Props): ReactElement {
  const locale = useLocale().brief;
  const { t, money } = locale;
  const query = useApi(call(costRoutes.list, { query: { project_id: projectId } }));
  const [opened, setOpened] = useState<CostRow>();
  return (
    <Loaded query={{ ...query, data: query.data?.items[0] }}>
      {(costs) => (
        <>
          {onOpenContract && <Margin costs={costs} />}
          <UnpricedDays project_id={projectId} />
          <RowsCard>
            {onOpenContract && (
              <ListRow title={t('costs.contract')} value={money(costs.contract)} onPress={onOpenContract} />
            )}
            {costRows(locale, costs).map((row) => (
              <ListRow
                key={row.category ?? row.part}
                leading={<Dot row={row} />}
                title={row.label}
                value={money(row.amount)}
                valueColor={row.category && 'muted'}
                onPress={() => setOpened(row)}
              />
            ))}
          </RowsCard>
          {opened && <CostLinesSheet projectId={projectId} row={opened} onClose={() => setOpened(undefined)} />}
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  dot: { width: space.s + 2, height: space.s + 2, borderRadius: radius.pill },
  indent: { width: space.l },
});
