import { costRoutes, type CostLine } from '@timesheet/domain/costs/contract';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { LoadState } from '@/components/Loaded';
import { Sheet } from '@/components/overlays/Sheet';
import { usePages } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useNavigate } from '@/navigation/useNavigate';
import { MovementSheet } from '@/screens/cash';
import { call } from '@/services/api';
import { joinFacts } from '@/utils/join-facts';
import type { CostRow } from './cost-rows';

interface Props {
  projectId: string;
  row: CostRow;
  onClose(): void;
}

/** A count's difference is named after its account. */
const isCount = ({ party_id, name }: CostLine): boolean => !party_id && name !== null;

/** The days, jobs or movements behind one line of a project's costs. */
export function CostLinesSheet({ projectId, row: { label, part, category }, onClose }: Props): ReactElement {
  const { t, day, money } = useLocale().brief;
  const { open } = useNavigate();
  const lines = usePages(call(costRoutes.lines, { query: { project_id: projectId, part, category } }));
  const [movementId, setMovementId] = useState<string>();

  function show({ id, party_id }: CostLine): void {
    if (!party_id) return setMovementId(id);
    onClose();
    if (part === 'labour') open('Person', { id: party_id });
    else open('GivenProject', { contractor_id: party_id, project_id: projectId });
  }

  return (
    <Sheet list title={label} onClose={onClose}>
      <FlatList
        data={lines.data}
        onEndReached={lines.loadMore}
        ListHeaderComponent={<LoadState query={lines} />}
        ListEmptyComponent={lines.data && <EmptyState icon="receipt-outline" message={t('costs.noLines')} />}
        renderItem={({ item }) => (
          <ListRow
            title={item.name ?? (item.description || label)}
            subtitle={joinFacts(day(item.date), isCount(item) ? t('cash.count.name') : item.name && item.description)}
            value={money(item.amount)}
            onPress={isCount(item) ? undefined : () => show(item)}
          />
        )}
      />
      {!!movementId && <MovementSheet id={movementId} onClose={() => setMovementId(undefined)} />}
    </Sheet>
  );
}
