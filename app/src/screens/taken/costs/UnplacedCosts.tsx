import type { ProjectCosts } from '@timesheet/domain/costs/contract';
import { signOf, sum } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { Costs } from './Costs';

/** The costs that no project carries. They stand under the margins, which would otherwise flatter. */
export function UnplacedCosts({ costs }: { costs: ProjectCosts }): ReactElement | null {
  const { t, money } = useLocale().brief;
  const [isOpen, setIsOpen] = useState(false);
  const total = sum([costs.labour, costs.contractors, costs.expenses].filter((amount) => amount !== null));
  if (costs.margin === null || signOf(total) === 0) return null;
  return (
    <>
      <RowsCard>
        <ListRow
          title={t('costs.unplaced')}
          subtitle={t('costs.unplacedHint')}
          value={money(total)}
          onPress={() => setIsOpen(true)}
        />
      </RowsCard>
      {isOpen && (
        <Sheet title={t('costs.unplaced')} onClose={() => setIsOpen(false)}>
          <Costs projectId="none" />
        </Sheet>
      )}
    </>
  );
}
