import { allows, view } from '@timesheet/domain/access/permissions';
import { accountRoutes } from '@timesheet/domain/cash/contract';
import { historyEntities, historyTables, type HistoryEntity } from '@timesheet/domain/history/tables';
import { staffRoutes } from '@timesheet/domain/staff/contract';
import type { ReactElement } from 'react';
import { Chip } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { PeriodFilter } from '@/components/PeriodFilter';
import { PickerChip } from '@/components/PickerChip';
import { useAll } from '@/hooks/useApi';
import { useLocale } from '@/hooks/useLocale';
import { useCan, useMe } from '@/hooks/useMe';
import { nameOf, useSearch } from '@/hooks/useSearch';
import { call } from '@/services/api';
import type { When } from '@/utils/periods';

export interface Filters {
  /** When the change was made, whatever date its rows bear. */
  when: When;
  entity?: HistoryEntity;
  staff_id?: string;
  cash_account_id?: string;
  action?: 'delete';
}

export const noFilters: Filters = { when: 'allTime' };

interface Props {
  filters: Filters;
  onChange(filters: Filters): void;
}

function WhoseFilter({ filters, onChange }: Props): ReactElement | null {
  const { t } = useLocale();
  const people = useSearch(useAll(useCan(staffRoutes.list.access) && call(staffRoutes.list)).data, nameOf).found;
  const accounts = useSearch(useAll(useCan(accountRoutes.list.access) && call(accountRoutes.list)).data, nameOf).found;
  const value = filters.staff_id ?? filters.cash_account_id ?? null;
  if (people.length + accounts.length === 0 && !value) return null;

  return (
    <PickerChip
      title={t('history.whose')}
      options={[
        { value: null, label: t('history.anyone') },
        ...accounts.map(({ id, name }) => ({ value: id, label: name, detail: t('history.fields.account') })),
        ...people.map(({ id, name }) => ({ value: id, label: name, detail: t('notes.types.staff') })),
      ]}
      value={value}
      onPick={(picked) =>
        onChange({
          ...filters,
          staff_id: people.find(({ id }) => id === picked)?.id,
          cash_account_id: accounts.find(({ id }) => id === picked)?.id,
        })
      }
    />
  );
}

export function HistoryFilters({ filters, onChange }: Props): ReactElement {
  const { t } = useLocale();
  const me = useMe();
  const kinds = historyEntities
    .filter(
      (entity) =>
        allows(me, view(...historyTables[entity].readers)) || (entity === 'cash_movements' && me.cash_account_id),
    )
    .map((value) => ({ value, label: t(`history.filters.${value}`) }));

  return (
    <Column>
      <PeriodFilter when={filters.when} onChange={(when) => onChange({ ...filters, when })}>
        <PickerChip
          title={t('history.filter')}
          options={[{ value: null, label: t('history.everything') }, ...kinds]}
          value={filters.entity ?? null}
          onPick={(entity) => onChange({ ...filters, entity: entity ?? undefined })}
        />
        <WhoseFilter filters={filters} onChange={onChange} />
        <Chip
          label={t('history.deletions')}
          selected={!!filters.action}
          onPress={() => onChange({ ...filters, action: filters.action ? undefined : 'delete' })}
        />
      </PeriodFilter>
    </Column>
  );
}
