import type { ProjectCosts } from '@timesheet/domain/costs/contract';
import { signOf } from '@timesheet/domain/money/decimal';
import { useState, type ReactElement } from 'react';
import { RowsCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { useLocale } from '@/hooks/useLocale';
import { totalCosts } from './cost-rows';
import { Costs } from './Costs';

/** The costs that no project carries. They stand under the projects, whose costs would otherwise pass for all. */
export function UnplacedCosts({ costs }: { costs: ProjectCosts }): ReactElement | null {
  const { t, money } = useLocale().brief;
  const [isOpen, setIsOpen] = useState(false);
  const total = totalCosts(costs);
  if (!total || signOf(total) === 0) return null;
  return (
    <>
      <RowsCard>
        <ListRow title={t('costs.unplaced')} value={money(total)} onPress={() => setIsOpen(true)} />
      </RowsCard>
      {isOpen && (
        <Sheet title={t('costs.unplaced')} onClose={() => setIsOpen(false)}>
          <Costs projectId="none" />
        </Sheet>
      )}
    </>
  );
}
