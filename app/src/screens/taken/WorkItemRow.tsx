import { zero } from '@timesheet/domain/money/decimal';
import type { WorkItem } from '@timesheet/domain/taken/contract';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { describePricing } from '@/utils/describe-quantity';

export function WorkItemRow({ item, onPress }: { item: WorkItem; onPress?(): void }): ReactElement {
  const locale = useLocale().brief;
  return (
    <ListRow
      title={item.description}
      subtitle={describePricing(locale, item.quantity, item.unit, item.unit_price ?? zero)}
      remark={item.contractor_names?.join(', ')}
      value={locale.money(item.total ?? zero)}
      onPress={onPress}
    />
  );
}
