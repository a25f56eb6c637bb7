import { zero } from '@timesheet/domain/money/decimal';
import type { WorkItem } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';

export function WorkItemRow({ item, onPress }: { item: WorkItem; onPress?(): void }): ReactElement {
  const { money, quantity } = useLocale().brief;
  const howMuch = `${quantity(item.quantity)} ${item.unit}`.trim();
  return (
    <ListRow
      title={item.description}
      subtitle={`${howMuch} × ${money(item.unit_price ?? zero)}`}
      remark={item.contractor_names?.join(', ')}
      value={money(item.total ?? zero)}
      onPress={onPress}
    />
  );
}
